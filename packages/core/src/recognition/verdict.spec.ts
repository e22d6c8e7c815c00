import * as fc from 'fast-check';

import { MATCH_CONFIDENCE, POSSIBLE_CONFIDENCE } from './confidence';
import { selectRouteCodes } from './select-route-codes';
import {
  buildAgreeingViews,
  buildLine,
  buildViews,
  DESTINATION,
  getReportedCodes,
  STOP_ROUTE_CODES,
} from './test-support/views';

type SignReading = [text: string, score?: number];

/** Returns one view for each reading of the same destination sign. */
function buildSignViews(...readings: SignReading[]) {
  return buildViews(...readings.map(([text, score]) => [buildLine(text, { score }), DESTINATION]));
}

describe('one view', () => {
  it('matches a very legible code of three characters', () => {
    expect(getReportedCodes(buildSignViews(['720']))).toEqual(['720']);
  });

  it.each<[string, SignReading, string]>([
    ['a short code', ['14'], '14'],
    ['a less legible code', ['720', 0.85], '720'],
    ['a corrected code', ['72O'], '720'],
  ])('leaves %s doubtful', (_name, reading, code) => {
    expect(getReportedCodes(buildSignViews(reading))).toEqual([`possibly ${code}`]);
  });

  it('ignores an illegible code', () => {
    expect(getReportedCodes(buildSignViews(['720', 0.5]))).toEqual([]);
  });
});

describe('several views', () => {
  it('match a short code that two of them agree on', () => {
    expect(getReportedCodes(buildSignViews(['7', 0.85], ['7', 0.7]))).toEqual(['7']);
  });

  it('count a reading that runs into the destination as agreement', () => {
    expect(getReportedCodes(buildSignViews(['14'], ['14HAS']))).toEqual(['14']);
  });

  it('drop a code that a close-up shows to be part of a longer one', () => {
    expect(getReportedCodes(buildSignViews(['720'], ['720A', 0.9]))).toEqual([]);
  });

  it('drop a code that a close-up shows with a detached suffix', () => {
    expect(getReportedCodes(buildSignViews(['720'], ['720 A']))).toEqual([]);
  });

  it('never outvote a suffix', () => {
    const views = buildSignViews(['720'], ['720'], ['720'], ['720A']);

    expect(getReportedCodes(views)).toEqual(['possibly 720']);
  });

  it('report the longer code when the frame dropped a digit', () => {
    expect(getReportedCodes(buildSignViews(['40'], ['401'], ['401']))).toEqual(['401']);
  });

  it("match neither of two of the stop's codes that are read at one position", () => {
    const views = buildSignViews(['168'], ['160', 0.95]);

    expect(getReportedCodes(views, ['160', '168'])).toEqual(['possibly 168']);
  });

  it('outvote a single misreading', () => {
    const views = buildSignViews(['168'], ['168'], ['168'], ['160']);

    expect(getReportedCodes(views, ['160', '168'])).toEqual(['168']);
  });
});

describe("a variant among the stop's codes", () => {
  it('leaves a number doubtful when the variant has letters that the model may not read', () => {
    const views = buildSignViews(['12'], ['12']);

    expect(getReportedCodes(views, ['12', '마포12'])).toEqual(['possibly 12']);
  });

  it("leaves a number doubtful when the variant's letters are read close by", () => {
    const letters = buildLine('SBS', { top: 355, height: 20 });
    const views = buildAgreeingViews(buildLine('M15'), letters, DESTINATION);

    expect(getReportedCodes(views, ['M15', 'M15-SBS'])).toEqual(['possibly M15']);
  });

  it('does not prevent a match on the plain code', () => {
    expect(getReportedCodes(buildSignViews(['M15'], ['M15']), ['M15', 'M15-SBS'])).toEqual(['M15']);
  });
});

describe('with no stop known', () => {
  it('matches a very legible code that two views agree on', () => {
    expect(getReportedCodes(buildSignViews(['720A'], ['720A']), [])).toEqual(['720A']);
  });

  it('leaves a code from one view doubtful', () => {
    expect(getReportedCodes(buildSignViews(['720']), [])).toEqual(['possibly 720']);
  });

  it('ignores a less legible code', () => {
    expect(getReportedCodes(buildSignViews(['H80', 0.89], ['H80', 0.75]), [])).toEqual([]);
  });

  it('ignores a fleet number', () => {
    expect(getReportedCodes(buildSignViews(['8412'], ['8412']), [])).toEqual([]);
  });

  it('ignores a lone number', () => {
    const views = buildAgreeingViews(buildLine('720', { top: 560, height: 18 }));

    expect(getReportedCodes(views, [])).toEqual([]);
  });

  it('does not take the digit that ends a destination for a route', () => {
    const views = buildAgreeingViews(buildLine('Terminus 2'));

    expect(getReportedCodes(views, [])).toEqual(['possibly 2']);
  });
});

describe('selectRouteCodes', () => {
  it('reports no code for a frame without text', () => {
    expect(selectRouteCodes(buildViews([]), ['720'])).toEqual({ code: null, confidence: 0 });
  });

  it('finds a bus after thousands of lines of small print', () => {
    const smallPrint = Array.from({ length: 5000 }, () =>
      buildLine('12:45', { top: 1100, height: 8 }),
    );
    const views = buildViews([...smallPrint, buildLine('720'), DESTINATION]);

    expect(getReportedCodes(views)).toEqual(['720']);
  });

  it('keeps doubtful evidence in the "Possibly" band at a perfect score', () => {
    const { confidence } = selectRouteCodes(buildSignViews(['14', 1]), ['14']);

    expect(confidence).toBeGreaterThanOrEqual(POSSIBLE_CONFIDENCE);
    expect(confidence).toBeLessThan(MATCH_CONFIDENCE);
  });

  it("reports only the stop's codes, whatever their order", () => {
    const texts = fc.constantFrom('720', '14', '720A', '401 Airport', 'AB12 CDE', 'Central', '');
    const layouts = fc.record({
      left: fc.nat(600),
      top: fc.nat(1200),
      height: fc.nat(80),
      score: fc.double({ min: 0, max: 1, noNaN: true }),
    });
    const lines = fc.array(
      fc.tuple(texts, layouts).map(([text, layout]) => buildLine(text, layout)),
    );

    fc.assert(
      fc.property(lines, (frameLines) => {
        const views = buildAgreeingViews(...frameLines);
        const result = selectRouteCodes(views, STOP_ROUTE_CODES);

        expect([null, ...STOP_ROUTE_CODES]).toContain(result.code);
        expect(selectRouteCodes(views, [...STOP_ROUTE_CODES].reverse())).toEqual(result);
      }),
      { seed: 720 },
    );
  });
});
