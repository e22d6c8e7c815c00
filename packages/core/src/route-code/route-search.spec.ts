import * as fc from 'fast-check';

import { buildRoute } from '../test-support/builders';
import { searchRoutes } from './route-search';

/** Returns the search result with each route reduced to its code. */
function searchCodes(text: string, codes: string[]) {
  const result = searchRoutes(
    text,
    codes.map((code) => buildRoute({ code })),
  );
  if (result.kind === 'invalid') return result;
  const routes = result.kind === 'no-match' ? result.alternatives : result.routes;
  return { kind: result.kind, codes: routes.map(({ code }) => code) };
}

describe('searchRoutes', () => {
  it('lists all routes in natural order for blank text', () => {
    expect(searchCodes('  ', ['10', '9'])).toEqual({ kind: 'all', codes: ['9', '10'] });
  });

  it('lists the exact match before prefix matches', () => {
    expect(searchCodes('0', ['00', '10', '0'])).toEqual({ kind: 'matches', codes: ['0', '00'] });
  });

  it.each([' 7 20 ', '７２０', '٧٢٠', '۷۲۰', '७२०', '\u200f720'])('reads %p as 720', (text) => {
    expect(searchCodes(text, ['720'])).toEqual({ kind: 'matches', codes: ['720'] });
  });

  it.each(['к–17', 'К—17', 'К‑17', 'К−17'])('reads the dash of %p as a hyphen', (text) => {
    expect(searchCodes(text, ['К-17'])).toEqual({ kind: 'matches', codes: ['К-17'] });
  });

  it.each(['C Line', 'M15-SBS', '1012-10', '215*', 'First Hill Streetcar'])(
    'finds the feed code %s although it breaks the input rule',
    (code) => {
      expect(searchCodes(code.toLowerCase(), [code])).toEqual({ kind: 'matches', codes: [code] });
    },
  );

  it('treats punctuation as part of a code', () => {
    expect(searchCodes('215*', ['215', '215*'])).toEqual({ kind: 'matches', codes: ['215*'] });
  });

  it.each([
    ['1234567', 'up to 6 characters'],
    ['7'.repeat(100_000), 'up to 6 characters'],
    ['72!', 'only letters, digits and hyphens'],
    ['--', 'a letter or a digit'],
  ])('names the cause of invalid input, case %#', (text, cause) => {
    expect(searchCodes(text, ['720'])).toEqual({
      kind: 'invalid',
      message: expect.stringContaining(cause),
    });
  });

  it('reports the normalised input when nothing matches', () => {
    expect(searchRoutes(' ٧2o', [])).toEqual({ kind: 'no-match', code: '72O', alternatives: [] });
  });

  it.each([
    ['72O', ['72', '721', '722', '720'], ['720', '72', '721']],
    ['IO', ['1', 'IA', '10'], ['10', '1', 'IA']],
  ])('ranks the O/0 and I/1 substitutions of %s first', (text, codes, expected) => {
    const result = searchCodes(text, codes);
    expect(result).toEqual({ kind: 'no-match', codes: expect.arrayContaining(expected) });
    expect(result).toHaveProperty(['codes', 0], expected[0]);
  });

  it('offers no code beyond an edit distance of 2', () => {
    expect(searchCodes('720', ['401', '799'])).toEqual({ kind: 'no-match', codes: ['799'] });
  });

  it('offers three codes, each with all of its destinations', () => {
    expect(searchCodes('729', ['720', '720', '721', '722', '723'])).toEqual({
      kind: 'no-match',
      codes: ['720', '720', '721', '722'],
    });
  });

  it('finds any code that is typed in full', () => {
    const codeArbitrary = fc.string({ unit: 'grapheme', maxLength: 8 }).map((text) => `7${text}`);
    fc.assert(
      fc.property(codeArbitrary, fc.array(codeArbitrary), (code, otherCodes) => {
        expect(searchCodes(code, [...otherCodes, code])).toEqual({
          kind: 'matches',
          codes: expect.arrayContaining([code]),
        });
      }),
      { seed: 1 },
    );
  });
});
