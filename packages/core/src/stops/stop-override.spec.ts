import { buildStop } from '../test-support/builders';
import { createOverrideProgress, updateOverrideProgress } from './stop-override';
import type { OverrideProgress } from './stop-override';
import { buildFixAt } from './test-support/offsets';

const stop = buildStop();

/** The first distance is the one at choosing; null stands for no fix. */
function isExpiredAfter(initialDistanceM: number | null, ...distancesM: number[]): boolean {
  const initialFix = initialDistanceM === null ? null : buildFixAt(initialDistanceM);
  const finalProgress = distancesM.reduce<OverrideProgress | null>(
    (progress, distanceM) =>
      progress && updateOverrideProgress(progress, stop, buildFixAt(distanceM)),
    createOverrideProgress(stop, initialFix),
  );
  return finalProgress === null;
}

describe('a chosen stop', () => {
  it('persists at 300 m', () => {
    expect(isExpiredAfter(40, 300)).toBe(false);
  });

  it('expires when the rider was near and is over 300 m away', () => {
    expect(isExpiredAfter(40, 301)).toBe(true);
  });

  it('persists when it was chosen from 400 m away', () => {
    expect(isExpiredAfter(400, 400, 650)).toBe(false);
  });

  it('expires when the rider moves 300 m further than when choosing', () => {
    expect(isExpiredAfter(400, 701)).toBe(true);
  });

  it('expires when the rider comes from afar and leaves again', () => {
    expect(isExpiredAfter(400, 200, 350)).toBe(true);
  });

  it('persists on the first fix when it was chosen without one', () => {
    expect(isExpiredAfter(null, 2000, 2100)).toBe(false);
  });

  it('measures from the first fix when it was chosen without one', () => {
    expect(isExpiredAfter(null, 2000, 2400)).toBe(true);
  });

  it('records no distance from an inaccurate fix', () => {
    expect(createOverrideProgress(stop, buildFixAt(10, { accuracyM: 500 }))).toEqual({
      initialDistanceM: null,
      hasBeenNear: false,
    });
  });

  it.each([
    ['an inaccurate fix', buildFixAt(5000, { accuracyM: 500 })],
    ['a fix that changes nothing', buildFixAt(80)],
  ])('keeps the same progress object after %s', (_, fix) => {
    const progress = createOverrideProgress(stop, buildFixAt(40));
    expect(updateOverrideProgress(progress, stop, fix)).toBe(progress);
  });
});
