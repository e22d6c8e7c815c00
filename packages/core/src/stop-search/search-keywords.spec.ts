import { selectSearchKeywords } from './search-keywords';

describe('selectSearchKeywords', () => {
  it.each([
    ['Pine Street and Third Avenue.', ['pine', '3rd', 'pin']],
    ['north east forty second street', ['42nd', 'forty']],
    ['Eleventh Avenue', ['11th', 'eleventh']],
    ['University Street', ['university', 'uni']],
    ['Głogowska', ['głogowska', 'gło']],
    ['４５', ['45']],
    [' ?! ', []],
  ])('selects keywords for %j', (text, expected) => {
    expect(selectSearchKeywords(text)).toEqual(expected);
  });
});
