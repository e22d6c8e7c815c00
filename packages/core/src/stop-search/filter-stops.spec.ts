import * as fc from 'fast-check';

import { filterStopsByName } from './filter-stops';
import { selectSearchKeywords } from './search-keywords';
import { buildStop } from './test-support/stop-builder';

function isMatch(text: string, name: string): boolean {
  return filterStopsByName([buildStop({ name })], text).length === 1;
}

describe('filterStopsByName', () => {
  it.each([
    ['  PINE   st ', 'Pine St & 3rd Ave'],
    ['Pine Street and Third Avenue.', 'Pine St & 3rd Ave'],
    ['third at pine', 'Pine St & 3rd Ave'],
    ['pin', 'Pine St & 3rd Ave'],
    ['pine stre', 'Pine St & 3rd Ave'],
    ['Ｐｉｎｅ　３ｒｄ', 'Pine St & 3rd Ave'],
    ['3 av', 'Third Avenue'],
    ['north east forty-fifth street', 'NE 45th St'],
    ['N.E. 45th', 'Northeast 45th Street'],
    ['NE 45', 'North East 45th Street'],
    ['east road', 'North East Road'],
    ['one hundred and eighth', '108th / Bridgeport'],
    ['one twenty fifth street', 'W 125 St'],
    ['saint johns', "St. John's Rd"],
    ['O’Brien', "O'Brien Way"],
    ['brien', "O'Brien Way"],
    ['o brien', "O'Brien Way"],
    ['eglise', "Place de l'Église"],
    ['cote des neiges', 'Côte-des-Neiges'],
    ['Café', 'Cafe Corner'],
    ['glogowska', 'Głogowska'],
    ['hauptstrasse', 'Hauptstraße'],
    ['north gate transit centre', 'Northgate TC'],
    ['northgate transit', 'Northgate TC'],
    ['northgate tc', 'Northgate Transit Center'],
    ['westlake', 'West Lake Dr'],
    ['and', 'Andover Park'],
    ['bay 2', 'Central Station - Bay 2'],
    ['улица ленина', 'Улица Ленина'],
    ['강남 역', '신분당선강남역'],
    ['新宿。', '西新宿駅前'],
    ['ｼﾌﾞﾔ', 'シブヤ'],
    ['चौक', 'चांदनी चौक'],
    ['constructor', 'Constructor Rd'],
  ])('finds %j in %j', (text, name) => {
    expect(isMatch(text, name)).toBe(true);
  });

  it.each([
    ['pine', 'Alpine Way'],
    ['pine and fourth', 'Pine St & 3rd Ave'],
    ['third', '35th Ave'],
    ['3', '35th Ave'],
    ['north east 45th', 'NW 45th St'],
    ['pine avenue', 'Pine St'],
    ['', 'Pine St'],
    [' .*& ', 'Pine St & 3rd Ave'],
  ])('does not find %j in %j', (text, name) => {
    expect(isMatch(text, name)).toBe(false);
  });

  it('keeps opposite stops that share a name, in their given order', () => {
    const stops = [buildStop({ id: 'south' }), buildStop({ id: 'north' })];
    expect(filterStopsByName(stops, 'elm')).toEqual(stops);
  });

  it('finds any name that has a word by that name', () => {
    const names = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }));
    fc.assert(
      fc.property(names, (name) => isMatch(name, name) === selectSearchKeywords(name).length > 0),
      { seed: 1, numRuns: 500 },
    );
  });
});
