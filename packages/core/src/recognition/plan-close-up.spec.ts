import * as fc from 'fast-check';

import { MAX_CLOSE_UP_COUNT, planCloseUp } from './plan-close-up';
import {
  buildAgreeingViews,
  buildLine,
  buildViews,
  DESTINATION,
  FRAME_SIZE,
  getReportedCodes,
  PLATE,
  STOP_ROUTE_CODES,
} from './test-support/views';
import type { Crop, TextLine } from './view';

const NUMBER_CENTRE = { x: 190, y: 325 };

/** Returns every close-up that is planned for a frame when no close-up shows any text. */
function planEmptyCloseUps(lines: TextLine[]): Crop[] {
  const views = buildViews(lines);
  let crop = planCloseUp(views, STOP_ROUTE_CODES);
  while (crop) {
    views.push({ ...crop, lines: [] });
    crop = planCloseUp(views, STOP_ROUTE_CODES);
  }
  return views.slice(1);
}

function containsPoint(crop: Crop | undefined, { x, y }: { x: number; y: number }): boolean {
  if (!crop) return false;
  const { region } = crop;
  return (
    x > region.x && x < region.x + region.width && y > region.y && y < region.y + region.height
  );
}

function getStretch({ region, outputSize }: Crop): number {
  return outputSize.width / region.width / (outputSize.height / region.height);
}

describe('planCloseUp', () => {
  it('plans nothing for a frame without text', () => {
    expect(planEmptyCloseUps([buildLine('')])).toEqual([]);
  });

  it('plans nothing once two views confirm a bus', () => {
    const views = buildAgreeingViews(buildLine('720'), DESTINATION);

    expect(planCloseUp(views, STOP_ROUTE_CODES)).toBeNull();
  });

  it.each([
    ['a code that only the frame shows', [buildLine('720'), DESTINATION]],
    ['a number that may have lost a digit', [buildLine('20'), DESTINATION]],
    ['a code that runs into unreadable text', [buildLine('720C3N')]],
    ['the side of a destination', [DESTINATION]],
    ['the sign above a plate', [PLATE]],
  ])('aims first at %s', (_name, lines) => {
    expect(containsPoint(planEmptyCloseUps(lines)[0], NUMBER_CENTRE)).toBe(true);
  });

  it('prefers the name above a plate to a shop sign', () => {
    const shopSign = buildLine('Bakery', { left: 320, top: 560, height: 30 });

    const [crop] = planEmptyCloseUps([shopSign, DESTINATION, PLATE]);

    expect(containsPoint(crop, NUMBER_CENTRE)).toBe(true);
  });

  it("aims at the road when the only text is the stop's sign", () => {
    const stopSign = [
      buildLine('Elm Road', { left: 600, top: 100, height: 16 }),
      buildLine('72040114', { left: 600, top: 130, height: 18 }),
    ];

    const [crop] = planEmptyCloseUps(stopSign);

    expect(containsPoint(crop, { x: 360, y: 560 })).toBe(true);
  });

  it('widens every close-up of a single character, so that it is not read rotated', () => {
    const crops = planEmptyCloseUps([buildLine('7'), DESTINATION]);

    expect(Math.min(...crops.map(getStretch))).toBeGreaterThan(1.5);
  });

  it('scales a near bus down, which merges the dots of its sign', () => {
    const crops = planEmptyCloseUps([buildLine('Citybus', { left: 250, top: 900, height: 60 })]);

    expect(crops.some(({ region, outputSize }) => outputSize.height < region.height)).toBe(true);
  });

  it("maps a close-up's text back to the frame", () => {
    const closeUp = {
      region: { x: 100, y: 250, width: 200, height: 150 },
      outputSize: { width: 800, height: 600 },
      lines: [buildLine('14', { left: 200, top: 200, height: 200 })],
    };
    const views = [...buildViews([buildLine('14'), DESTINATION]), closeUp];

    expect(getReportedCodes(views)).toEqual(['14']);
  });

  it('plans a bounded number of crops, each in whole pixels inside the frame', () => {
    const texts = fc.constantFrom('720', '7', '20', 'Central', 'AB12 CDE', '3162', '720CENTRAL');
    const layouts = fc.record({ left: fc.nat(720), top: fc.nat(1280), height: fc.nat(400) });
    const lines = fc.array(
      fc.tuple(texts, layouts).map(([text, layout]) => buildLine(text, layout)),
    );

    fc.assert(
      fc.property(lines, (frameLines) => {
        const crops = planEmptyCloseUps(frameLines);

        expect(crops.length).toBeLessThanOrEqual(MAX_CLOSE_UP_COUNT);
        for (const { region, outputSize } of crops) {
          const sides = [region.width, region.height, outputSize.width, outputSize.height];
          expect(sides.every((side) => Number.isInteger(side) && side > 0)).toBe(true);
          expect(Math.min(region.x, region.y)).toBeGreaterThanOrEqual(0);
          expect(region.x + region.width).toBeLessThanOrEqual(FRAME_SIZE.width);
          expect(region.y + region.height).toBeLessThanOrEqual(FRAME_SIZE.height);
        }
      }),
      { seed: 720 },
    );
  });
});

describe('a code that has run into the start of its destination', () => {
  it('gets a close-up stretched over three times, at which the detector splits the line', () => {
    const stretches = planEmptyCloseUps([buildLine('720CEN', { left: 250 }), PLATE]).map(
      ({ region, outputSize }) =>
        outputSize.width / region.width / (outputSize.height / region.height),
    );

    expect(Math.max(...stretches)).toBeGreaterThan(3);
  });
});
