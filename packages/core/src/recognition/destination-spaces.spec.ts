import { restoreDestinationSpaces } from './destination-spaces';
import type { TextLine } from './view';

const POLYGON: TextLine['polygon'] = [
  [0, 0],
  [90, 0],
  [90, 20],
  [0, 20],
];

function restoreText(text: string, destinations = ['Central Station', 'Via Airport']) {
  return restoreDestinationSpaces([{ text, score: 1, polygon: POLYGON }], destinations)[0]?.text;
}

describe('restoreDestinationSpaces', () => {
  it.each([
    ['720CENTRAL', '720 CENTRAL'],
    ['720CENTRALSTATION', '720 CENTRALSTATION'],
    ['720AIRP', '720 AIRP'],
  ])('separates a code from a known destination in %s', (text, expected) => {
    expect(restoreText(text)).toBe(expected);
  });

  it('keeps a suffix with its code', () => {
    expect(restoreText('720ACENTRAL')).toBe('720A CENTRAL');
  });

  it.each(['720HARBOUR', '720AIR', '720VIADUCT', '720A'])('leaves %s joined', (text) => {
    expect(restoreText(text)).toBe(text);
  });

  it('leaves text joined when a destination fits with and without a suffix', () => {
    expect(restoreText('720EASTON', ['Easton', 'Aston'])).toBe('720EASTON');
  });
});
