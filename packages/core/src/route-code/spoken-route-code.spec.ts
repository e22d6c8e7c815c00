import * as fc from 'fast-check';

import { getRouteCodeError } from './route-code-input';
import { formatSpokenRouteCode } from './route-code-speech';
import { parseSpokenRouteCode } from './spoken-route-code';

const FORMS_OF_720 = [
  '720.',
  ' Bus 720.\n',
  '7:20',
  '7.20',
  '7-20',
  '7 20',
  '7, 2, 0',
  'Seven twenty.',
  'seven hundred and twenty',
  'Seven-twenty',
  'seven two oh',
  '٧٢٠',
  'Oh, 720.',
  'Oh, seven twenty.',
  'Is it the one going downtown, the 720?',
  "I'm waiting for the 720 to downtown, please.",
  'I need a 720',
  '720. Thank you.',
];

describe.each([
  ['the code is at the stop', (code: string) => ['7', '20', '40', '29', 'U', code]],
  ['the code is not at the stop', () => ['7', '20', '40', '29', 'U']],
])('parseSpokenRouteCode, when %s', (_, getStopCodes) => {
  it.each([
    ...FORMS_OF_720.map((transcript) => [transcript, '720']),
    ['seven oh two', '702'],
    ['one forty five', '145'],
    ['seventy sixteen', '7016'],
    ['double seven', '77'],
    ['double oh seven', '007'],
    ['oh seven', '07'],
    ['twenty-one', '21'],
    ['a hundred and one', '101'],
    ['twelve hundred', '1200'],
    ['one thousand two hundred and five', '1205'],
    ['N twenty nine', 'N29'],
    ['A twenty one', 'A21'],
    ['forty A', '40A'],
    ['forty bee', '40B'],
    ['Route 40a.', '40A'],
    ['thirty one dash thirty three', '31-33'],
    ['К 17', 'К17'],
    ['The C.', 'C'],
  ])('reads %p as %s', (transcript, expected) => {
    expect(parseSpokenRouteCode(transcript, getStopCodes(expected))).toBe(expected);
  });
});

describe('parseSpokenRouteCode', () => {
  it.each([
    ['C line', 'C Line'],
    ['C', 'C Line'],
    ['see line', 'C Line'],
    ['M fifteen S B S', 'M15-SBS'],
    ['B X twelve', 'Bx12'],
    ['ten twelve ten', '1012-10'],
    ['the valley shuttle please', 'Valley Shuttle'],
    ['Dash.', 'DASH'],
    ['마포 12', '마포12'],
  ])("returns the feed's spelling for %p", (transcript, expected) => {
    expect(parseSpokenRouteCode(transcript, ['1', 'M15', expected])).toBe(expected);
  });

  it.each([
    ['twenty one', ['201'], '201'],
    ['twenty one', ['201', '21'], '21'],
    ['7-20', ['720', '7-20'], '7-20'],
    ['seven twenty', ['7-20', '720'], '720'],
    ['two fifteen star', ['215', '215*'], '215*'],
    ['two fifteen', ['215*', '215'], '215'],
    ['for twenty', ['20', '420'], '420'],
    ['waiting for twenty', ['20', '420'], '20'],
    ['72 to downtown', ['722', '72'], '72'],
  ])('chooses the reading of %p among %j', (transcript, stopCodes, expected) => {
    expect(parseSpokenRouteCode(transcript, stopCodes)).toBe(expected);
  });

  it.each([
    '',
    'you',
    'Oh.',
    'Hmm.',
    'Thank you.',
    'Thanks for watching!',
    'See you next time.',
    '[BLANK_AUDIO]',
    '(2 beeps)',
    '*cough*',
    'Bus',
    '1 2 3 4 5 6 7',
  ])('hears no code in %p', (transcript) => {
    expect(parseSpokenRouteCode(transcript, ['U', 'C', '0', '2', '4'])).toBeNull();
  });

  it('hears no code in an oversized transcript', () => {
    expect(parseSpokenRouteCode('bus 7 '.repeat(10_000), ['7'])).toBeNull();
  });

  it('returns only null, a code at the stop or a valid code', () => {
    const stopCodes = ['720', 'C Line', 'M15-SBS'];
    const wordArbitrary = fc.oneof(
      fc.constantFrom('seven', 'twenty', 'hundred', 'and', 'double', 'oh', 'a', 'dash', 'C', '15'),
      fc.string({ unit: 'grapheme', maxLength: 3 }),
    );
    fc.assert(
      fc.property(fc.array(wordArbitrary), (words) => {
        const code = parseSpokenRouteCode(words.join(' '), stopCodes);
        return code === null || stopCodes.includes(code) || getRouteCodeError(code) === null;
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('recovers any code at the stop from its spoken form', () => {
    const codeArbitrary = fc.stringMatching(/^[A-Z]{0,2}\d{1,4}[A-Z]?(-\d{1,2}|\*)?$/);
    fc.assert(
      fc.property(codeArbitrary, fc.array(codeArbitrary), (code, otherCodes) => {
        const transcript = formatSpokenRouteCode(code);
        expect(parseSpokenRouteCode(transcript, [...otherCodes, code])).toBe(code);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
