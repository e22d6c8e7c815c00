import { buildFix, NOW_MS } from '../test-support/builders';
import { isAccurateFix, shouldRecomputeNearestStop } from './location-fix';
import { buildFixAt } from './test-support/offsets';

describe('isAccurateFix', () => {
  it.each([0, 50])('accepts an accuracy of %d m', (accuracyM) => {
    expect(isAccurateFix(buildFix({ accuracyM }))).toBe(true);
  });

  it.each([51, Infinity, NaN, -1])('rejects an accuracy of %d m', (accuracyM) => {
    expect(isAccurateFix(buildFix({ accuracyM }))).toBe(false);
  });
});

describe('shouldRecomputeNearestStop', () => {
  const anchor = buildFixAt(0);
  const inaccurateAnchor = buildFixAt(0, { accuracyM: 200 });

  it('recomputes on the first fix, whatever its accuracy', () => {
    expect(shouldRecomputeNearestStop(null, inaccurateAnchor)).toBe(true);
  });

  it('keeps the stop after a movement of 50 m', () => {
    expect(shouldRecomputeNearestStop(anchor, buildFixAt(50))).toBe(false);
  });

  it('recomputes after a movement of more than 50 m', () => {
    expect(shouldRecomputeNearestStop(anchor, buildFixAt(51))).toBe(true);
  });

  it('recomputes when an accurate fix replaces an inaccurate anchor', () => {
    expect(shouldRecomputeNearestStop(inaccurateAnchor, buildFixAt(0))).toBe(true);
  });

  it('keeps an accurate recent anchor against an inaccurate fix', () => {
    expect(shouldRecomputeNearestStop(anchor, buildFixAt(900, { accuracyM: 200 }))).toBe(false);
  });

  it('replaces an old anchor with an inaccurate fix that is clearly elsewhere', () => {
    const fix = buildFixAt(900, { accuracyM: 200, timestampMs: NOW_MS + 600_000 });
    expect(shouldRecomputeNearestStop(anchor, fix)).toBe(true);
  });

  it('ignores a movement within the error of an inaccurate fix', () => {
    const fix = buildFixAt(150, { accuracyM: 200 });
    expect(shouldRecomputeNearestStop(inaccurateAnchor, fix)).toBe(false);
  });
});
