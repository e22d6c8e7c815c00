import { fitFontSize, scaleFontSize } from './typography';

it.each([16, 18])('doubles %i pt text at 200%%', (size) => {
  expect(scaleFontSize(size, 2)).toBe(2 * size);
});

it('adds to a title as many points as to body text', () => {
  expect(scaleFontSize(28, 2)).toBe(28 + 18);
});

it('keeps the size of a title whose words fit', () => {
  expect(fitFontSize('Market St & 5th Ave', 28, 2, 320)).toBe(46);
});

it('shrinks a title until its longest word fits', () => {
  expect(fitFontSize('Northbound', 28, 2, 320)).toBe(39);
});

it('never shrinks a title below the smallest text', () => {
  expect(fitFontSize('Llanfairpwllgwyngyll', 28, 2, 320)).toBe(32);
});

it('never shrinks body text', () => {
  expect(fitFontSize('Llanfairpwllgwyngyll', 18, 2, 320)).toBe(36);
});
