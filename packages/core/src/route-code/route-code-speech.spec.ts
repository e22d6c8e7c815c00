import { formatSpokenRouteCode } from './route-code-speech';

describe('formatSpokenRouteCode', () => {
  it.each(['720', '0', 'C Line', 'First Hill Streetcar', '5th Street Shuttle'])(
    'leaves %s unchanged',
    (code) => {
      expect(formatSpokenRouteCode(code)).toBe(code);
    },
  );

  it.each([
    ['4M', '4, M'],
    ['40a', '40, A'],
    ['N29', 'N 29'],
    ['Bx12-SBS', 'B X 12 dash S B S'],
    ['USCT', 'U S C T'],
  ])('spells the letters of %s apart from its number', (code, expected) => {
    expect(formatSpokenRouteCode(code)).toBe(expected);
  });

  it.each([
    ['1012-10', '1012 dash 10'],
    ['215*', '215 star'],
    ['10/', '10 slash'],
    ['114+990', '114 plus 990'],
  ])('names the punctuation of %s', (code, expected) => {
    expect(formatSpokenRouteCode(code)).toBe(expected);
  });

  it('keeps leading zeros', () => {
    expect(formatSpokenRouteCode('007')).toBe('0 0 7');
  });

  it.each([
    ['DASH', 'Dash'],
    ['FIRST HILL STREETCAR', 'First Hill Streetcar'],
    ['Vine-Green', 'Vine Green'],
    ['108DOWN', '108 Down'],
    ['마포12', '마포 12'],
  ])('speaks the words of %s as words', (code, expected) => {
    expect(formatSpokenRouteCode(code)).toBe(expected);
  });
});
