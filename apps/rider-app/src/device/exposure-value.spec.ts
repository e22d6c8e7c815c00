import { computeExposureValue } from './exposure-value';

describe('computeExposureValue', () => {
  it.each([
    ['sunlight', { FNumber: 16, ExposureTime: 1 / 128, ISOSpeedRatings: 100 }, 15],
    ['night with an ISO array', { FNumber: 2, ExposureTime: 1 / 16, ISOSpeedRatings: [1600] }, 2],
    ['a brightness value alone', { BrightnessValue: -2 }, 3],
  ])('reads %s', (_description, exif, expected) => {
    expect(computeExposureValue(exif)).toBeCloseTo(expected);
  });

  it.each([
    undefined,
    {},
    { FNumber: 0, ExposureTime: 0, ISOSpeedRatings: 0, BrightnessValue: 0 },
    { FNumber: 2, ExposureTime: -1, ISOSpeedRatings: 100 },
  ])('returns null for %j', (exif) => {
    expect(computeExposureValue(exif)).toBeNull();
  });
});
