// Runs inside the page, so it can import only types.
import type {
  Box,
  ColorMeasurement,
  LayoutMeasurement,
  Rgba,
  TextMeasurement,
} from './measurement.types';

const TARGET_SELECTOR = '[role="button"], [role="switch"], [role="checkbox"], input, textarea';
const ICON_GLYPH = /^\p{Co}$/u;
/** A line may break after a hyphen or a slash. */
const WORD = /[^\s/-]+[/-]?/gu;
/** A font's line box is taller than its glyphs, which take about this many ems. */
const GLYPH_HEIGHT_EM = 0.8;

/** A dialog covers the screen behind it. */
function getRoot(): Element {
  return document.querySelector('[aria-modal]') ?? document.body;
}

function listVisible<Match extends HTMLElement>(selector: string): Match[] {
  return [...getRoot().querySelectorAll<Match>(selector)].filter((match) =>
    match.checkVisibility(),
  );
}

function listTextNodes(): { node: Text; element: HTMLElement }[] {
  return listVisible('*').flatMap((element) =>
    [...element.childNodes]
      .filter((node): node is Text => node instanceof Text && node.data.trim() !== '')
      .map((node) => ({ node, element })),
  );
}

function listSelfAndAncestors(element: Element | null): Element[] {
  return element ? [element, ...listSelfAndAncestors(element.parentElement)] : [];
}

function parseColor(cssColor: string): Rgba {
  const [red = 0, green = 0, blue = 0, alpha = 1] = cssColor.match(/[\d.]+/g)?.map(Number) ?? [];
  return [red, green, blue, alpha];
}

function isScrollView(element: Element): boolean {
  return ['auto', 'scroll'].includes(getComputedStyle(element).overflowY);
}

function isRotated(element: Element): boolean {
  return listSelfAndAncestors(element).some(
    (ancestor) => Math.abs(new DOMMatrix(getComputedStyle(ancestor).transform).b) > 0.99,
  );
}

function measureRange(node: Text, start: number, end: number): DOMRect[] {
  const range = document.createRange();
  range.setStart(node, start);
  range.setEnd(node, end);
  return [...range.getClientRects()].filter(({ width }) => width > 0);
}

function shrinkToGlyphs(rect: DOMRect, element: Element): Box {
  const { left, top, right, bottom, width, height } = rect;
  const glyphHeight = parseFloat(getComputedStyle(element).fontSize) * GLYPH_HEIGHT_EM;
  const [insetX, insetY] = isRotated(element)
    ? [(width - glyphHeight) / 2, 0]
    : [0, (height - glyphHeight) / 2];
  return { left: left + insetX, top: top + insetY, right: right - insetX, bottom: bottom - insetY };
}

function listContainers(ancestors: Element[]): Box[] {
  const ownBlock = ancestors.find((element) => getComputedStyle(element).display !== 'inline');
  return ancestors
    .filter((element) => {
      const { overflowY, backgroundColor } = getComputedStyle(element);
      return element === ownBlock || overflowY === 'hidden' || parseColor(backgroundColor)[3] > 0;
    })
    .map((element) => element.getBoundingClientRect().toJSON());
}

function measureText(node: Text, element: Element, scrollViews: Element[]): TextMeasurement {
  const ancestors = listSelfAndAncestors(element);
  const scrollView = ancestors.find(isScrollView);
  const words = [...node.data.matchAll(WORD)].map(({ 0: word, index }) => {
    return { word, rects: measureRange(node, index, index + word.length) };
  });
  const lengthSide = isRotated(element) ? 'height' : 'width';
  return {
    text: node.data,
    // Measured by word, because a space at the end of a line hangs outside the box.
    lines: words.flatMap(({ rects }) => rects.map((rect) => shrinkToGlyphs(rect, element))),
    // A turned icon's bounding box is larger than the icon.
    containers: ICON_GLYPH.test(node.data)
      ? []
      : listContainers(scrollView ? ancestors.slice(0, ancestors.indexOf(scrollView)) : ancestors),
    layer: scrollView ? scrollViews.indexOf(scrollView) : -1,
    brokenWords: words
      .filter(({ rects }) => rects.length > 1)
      .map(({ word, rects }) => ({
        word,
        width: rects.reduce((sum, rect) => sum + rect[lengthSide], 0),
      })),
  };
}

function measurePlaceholder(input: HTMLInputElement) {
  const context = new OffscreenCanvas(1, 1).getContext('2d');
  if (!context) throw new Error('The 2d canvas context is unavailable');
  const { fontSize, fontFamily } = getComputedStyle(input);
  context.font = `${fontSize} ${fontFamily}`;
  const { width } = context.measureText(input.placeholder);
  return { text: input.placeholder, width, availableWidth: input.clientWidth };
}

export function measureLayout(): LayoutMeasurement {
  const scrollViews = listVisible('div').filter(isScrollView);
  const overflows = [document.documentElement, ...scrollViews].map(
    ({ scrollWidth, clientWidth }) => scrollWidth - clientWidth,
  );
  return {
    viewportWidth: window.innerWidth,
    horizontalOverflow: Math.max(...overflows),
    texts: listTextNodes().map(({ node, element }) => measureText(node, element, scrollViews)),
    placeholders: listVisible<HTMLInputElement>('input:placeholder-shown').map(measurePlaceholder),
    targets: listVisible(TARGET_SELECTOR).map((target) => {
      const { width, height } = target.getBoundingClientRect();
      return { label: target.ariaLabel ?? '', width, height };
    }),
  };
}

function measureColor(
  element: HTMLElement,
  text: string,
  pseudoElement?: string,
): ColorMeasurement {
  element.scrollIntoView({ block: 'center' });
  const [rect = new DOMRect()] = element.getClientRects();
  const stack = document.elementsFromPoint(rect.x + rect.width / 2, rect.y + rect.height / 2);
  const [red, green, blue, alpha] = parseColor(getComputedStyle(element, pseudoElement).color);
  const opacity = listSelfAndAncestors(element).reduce(
    (product, ancestor) => product * Number(getComputedStyle(ancestor).opacity),
    alpha,
  );
  return {
    text,
    color: [red, green, blue, opacity],
    backgrounds: stack
      .slice(Math.max(0, stack.indexOf(element)))
      .map((layer) => parseColor(getComputedStyle(layer).backgroundColor)),
  };
}

/** Scrolls each text into view, to find what is painted under it. Icons are not text. */
export function measureColors(): ColorMeasurement[] {
  return [
    ...listTextNodes()
      .filter(({ node }) => !ICON_GLYPH.test(node.data))
      .map(({ node, element }) => measureColor(element, node.data)),
    ...listVisible<HTMLInputElement>('input, textarea').map((input) =>
      input.value || !input.placeholder
        ? measureColor(input, input.value)
        : measureColor(input, input.placeholder, '::placeholder'),
    ),
  ];
}
