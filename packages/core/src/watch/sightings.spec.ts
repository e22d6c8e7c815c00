import type { RecognitionResult } from '@buscue/types';

import { classifyRecognition, EMPTY_SIGHTING_HISTORY } from './sightings';

const BUS = { code: '720', confidence: 0.9 };
const NO_BUS = { code: null, confidence: 0 };

/** Returns the sightings of the last of `results`, which are `intervalMs` apart. */
function classifyFrames(results: RecognitionResult[], intervalMs = 2_000) {
  const initial = classifyRecognition(EMPTY_SIGHTING_HISTORY, NO_BUS, -intervalMs);
  return results.reduce(
    ({ history }, result, index) => classifyRecognition(history, result, index * intervalMs),
    initial,
  ).sightings;
}

describe('classifyRecognition', () => {
  it.each([
    [0.7, ['certain']],
    [0.699, ['possible']],
    [0.4, ['possible']],
    [0.399, []],
    [NaN, []],
  ])('puts confidence %d in the bands %j', (confidence, expectedBands) => {
    const sightings = classifyFrames([{ code: '720', confidence }]);
    expect(sightings.map(({ band }) => band)).toEqual(expectedBands);
  });

  it('marks a code seen again within 4 s as a repeat', () => {
    expect(classifyFrames([BUS, NO_BUS, BUS])).toMatchObject([{ isRepeat: true }]);
  });

  it('announces a code again after more than 4 s out of view', () => {
    expect(classifyFrames([BUS, NO_BUS, NO_BUS, BUS])).toMatchObject([{ isRepeat: false }]);
  });

  it('does not repeat a bus that stays in view of a slow server', () => {
    expect(classifyFrames([BUS, BUS, BUS], 5_000)).toMatchObject([{ isRepeat: true }]);
  });

  it('announces a certain sighting after a possible one', () => {
    expect(classifyFrames([{ ...BUS, confidence: 0.5 }, BUS])).toMatchObject([{ isRepeat: false }]);
  });

  it('lists each code of a frame once, the most confident first', () => {
    const otherDetections = [
      { code: '401', confidence: 0.95 },
      { ...BUS, confidence: 0.5 },
    ];
    expect(classifyFrames([{ ...BUS, otherDetections }])).toMatchObject([{ code: '401' }, BUS]);
  });
});
