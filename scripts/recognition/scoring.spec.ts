import type { RecognitionResult } from '@buscue/types';

import { formatReport } from './report';
import { getPercentile, scoreTrials, type Trial } from './scoring';
import { selectTallestToken } from './tallest-token';

function buildTrial(
  routeCodes: string[],
  result: RecognitionResult | null,
  conditions = ['night'],
) {
  const label = { file: 'bus.jpg', routeCodes, conditions, stopRouteCodes: [] };
  return { label, result, durationMs: 100, sentBytes: 2000, requestCount: 1 } satisfies Trial;
}

describe('scoreTrials', () => {
  it('counts a right code as correct from a confidence of 0.7', () => {
    const trials = [0.7, 0.69, 0.39].map((confidence) =>
      buildTrial(['720'], { code: '720', confidence }),
    );

    expect(scoreTrials(trials)).toMatchObject({ correctCount: 1, possibleCount: 1, wrongCount: 0 });
  });

  it('counts a wrong second bus even when the first is right', () => {
    const otherDetections = [{ code: '401', confidence: 0.8 }];
    const trial = buildTrial(['720'], { code: '720', confidence: 0.9, otherDetections });

    expect(scoreTrials([trial])).toMatchObject({ correctCount: 1, wrongCount: 1 });
  });

  it('counts a doubtful code on a photo with no bus as a wrong "Possibly"', () => {
    expect(scoreTrials([buildTrial([], { code: '40', confidence: 0.5 })])).toMatchObject({
      busPhotoCount: 0,
      wrongCount: 0,
      wrongPossibleCount: 1,
    });
  });

  it('counts a failed recognition as a miss', () => {
    expect(scoreTrials([buildTrial(['720'], null)])).toMatchObject({
      busPhotoCount: 1,
      correctCount: 0,
    });
  });

  it('does not score an unlabelled photo', () => {
    const trial = buildTrial([], { code: '720', confidence: 0.9 }, []);

    expect(scoreTrials([trial])).toMatchObject({ photoCount: 0, wrongCount: 0 });
  });
});

describe('getPercentile', () => {
  it('sorts by value and returns the nearest rank', () => {
    expect(getPercentile([100, 9, 20], 0.5)).toBe(20);
  });
});

describe('formatReport', () => {
  it('has a table only for the conditions that occur', () => {
    const run = { name: 'Method', trials: [buildTrial(['720'], null)] };

    const report = formatReport(run, [run]);

    expect(report).toContain('night');
    expect(report).not.toContain('rider-view');
  });
});

describe('selectTallestToken', () => {
  it('skips a taller word for the tallest token with a digit', () => {
    const result = selectTallestToken({
      rec_texts: ['CITY', '8412', '720 Centre'],
      rec_scores: [1, 1, 0.9],
      rec_boxes: [
        [0, 0, 200, 90],
        [0, 300, 80, 330],
        [0, 100, 300, 160],
      ],
    });

    expect(result).toEqual({ code: '720', confidence: 0.9 });
  });
});
