import {
  buildAgreeingViews,
  buildLine,
  buildViews,
  DESTINATION,
  getReportedCodes,
  PLATE,
} from './test-support/views';

/** Returns what is reported for `text` on the destination sign of a bus. */
function readSign(text: string, stopRouteCodes?: string[]): string[] {
  const sign = buildLine(text, { height: 36 });
  return getReportedCodes(buildAgreeingViews(sign, PLATE), stopRouteCodes);
}

describe("the stop's codes", () => {
  it.each([
    ['C LINE Westwood', 'C Line'],
    ['M15-SBS', 'M15-SBS'],
    ['M15 SBS', 'M15-SBS'],
    ['마포12', '마포12'],
    ['７２０', '720'],
    ['74e', '74E'],
    ['3-26E', '3-26E'],
    ['1012-10', '1012-10'],
    ['12路', '12'],
  ])('reads "%s" and reports it as the feed writes it: %s', (text, code) => {
    expect(readSign(text, [code, '401'])).toEqual([code]);
  });

  it('prefers the longest code', () => {
    expect(readSign('M15 SBS', ['M15', 'M15-SBS'])).toEqual(['M15-SBS']);
  });

  it.each([
    ['72O', '720'],
    ['NI3', 'N13'],
  ])('corrects "%s" to %s', (text, code) => {
    expect(readSign(text, [code])).toEqual([code]);
  });

  it("does not take a sign's edge for a final 1", () => {
    expect(readSign('2I', ['21'])).toEqual([]);
  });

  it('keeps a hyphen between digits', () => {
    expect(readSign('1-50', ['150'])).toEqual([]);
  });
});

describe('a longer number', () => {
  it.each(['720A', '1720', '7201', 'X720', '720 A', '720-1', '720ACentral', 'M720-SBS'])(
    'is not read as 720: "%s"',
    (text) => {
      expect(readSign(text)).toEqual([]);
    },
  );

  it.each([
    '£7.20',
    '$14',
    '14%',
    '7:40',
    '401-555-0199',
    '40 km',
    'Gate 14',
    '14 Street',
    'ABC 720',
  ])('is not a route: "%s"', (text) => {
    expect(readSign(text)).toEqual([]);
  });

  it.each([
    ['suffix', buildLine('A', { left: 228, top: 320, height: 28 })],
    ['first digit', buildLine('1', { left: 120 })],
  ])('is not read as 720 when its %s has a separate box', (_name, character) => {
    const views = buildAgreeingViews(buildLine('720'), character, DESTINATION);

    expect(getReportedCodes(views)).toEqual([]);
  });

  it("may continue beyond the frame's side", () => {
    const views = buildAgreeingViews(buildLine('720 Central', { left: 0 }));

    expect(getReportedCodes(views)).toEqual([]);
  });
});

describe('a code joined to its destination', () => {
  it.each(['720Bridge', 'Station720', 'Hill Road720Dale'])(
    'matches by letter case: "%s"',
    (text) => {
      expect(readSign(text)).toEqual(['720']);
    },
  );

  it.each(['720ACENTRAL', '720Acentral'])('is doubtful when it may hide a suffix: "%s"', (text) => {
    expect(readSign(text)).toEqual(['possibly 720']);
  });

  it('matches once another view shows the space', () => {
    const views = buildViews([buildLine('720CENTRAL')], [buildLine('720 CENTRAL')]);

    expect(getReportedCodes(views)).toEqual(['720']);
  });

  it('is ignored when it is a single character, which may be a misread letter', () => {
    expect(readSign('7ERMINAL')).toEqual([]);
  });
});
