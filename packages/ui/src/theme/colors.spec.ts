import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './colors';
import { getContrastRatio, parseHexColor } from './test-support/contrast';

function getHexContrast(foreground: string, background: string): number {
  return getContrastRatio(parseHexColor(foreground), parseHexColor(background));
}

/** Returns the name, text colour and background of each pair that a component can draw. */
function listTextPairs(palette: Palette): string[][] {
  const { canvas, card, text, supportingText, signText, signSupportingText, tones } = palette;
  return [
    ['text on the canvas', text, canvas],
    ['text on a card', text, card],
    ['supporting text on the canvas', supportingText, canvas],
    ['supporting text on a card', supportingText, card],
    ['text on the sign', signText, tones.sign.background],
    ['supporting text on the sign', signSupportingText, tones.sign.background],
    ['a route code over the camera', tones.sign.foreground, tones.overlay.background],
    ['an outline button', tones.action.background, card],
    ['a danger button', tones.failure.foreground, card],
    ...Object.entries(tones).map(([name, pair]) => [
      `the ${name} tone`,
      pair.foreground,
      pair.background,
    ]),
  ];
}

it('measures black on white as 21:1', () => {
  expect(getHexContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('the %s palette', (_, palette) => {
  it.each(listTextPairs(palette))('gives %s at least 7:1', (_name, foreground, background) => {
    expect(getHexContrast(foreground, background)).toBeGreaterThanOrEqual(7);
  });

  it.each(['canvas', 'card'] as const)('gives an outline on the %s at least 3:1', (surface) => {
    expect(getHexContrast(palette.outline, palette[surface])).toBeGreaterThanOrEqual(3);
  });
});
