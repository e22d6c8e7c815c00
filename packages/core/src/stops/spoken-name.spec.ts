import * as fc from 'fast-check';

import { formatSpokenName } from './spoken-name';

describe('formatSpokenName', () => {
  it.each([
    ['Market St & 5th Ave', 'Market Street and 5th Avenue'],
    ['Mill Rd. @ Oak Av', 'Mill Road at Oak Avenue'],
    ['Oak / 9th', 'Oak and 9th'],
    ['Harbour Stn - Bay 2', 'Harbour Station, Bay 2'],
    ['Eastgate P&R', 'Eastgate Park and Ride'],
    ['Main St NB', 'Main Street northbound'],
  ])('expands the abbreviations and symbols of %s', (name, expected) => {
    expect(formatSpokenName(name)).toBe(expected);
  });

  it.each([
    ['St James St', 'Saint James Street'],
    ['Main St & St Marks Pl', 'Main Street and Saint Marks Place'],
    ['W St Clair Ave', 'West Saint Clair Avenue'],
    ['Downtown St. Paul', 'Downtown Saint Paul'],
    ['College St Station', 'College Street Station'],
    ['Dr King Dr', 'Doctor King Drive'],
  ])('tells a title from a street type in %s', (name, expected) => {
    expect(formatSpokenName(name)).toBe(expected);
  });

  it.each([
    ['NE 45th St & Oak Ave N', 'Northeast 45th Street and Oak Avenue North'],
    ['E John St & Broadway  E', 'East John Street and Broadway East'],
  ])('expands the compass points of %s', (name, expected) => {
    expect(formatSpokenName(name)).toBe(expected);
  });

  it.each([
    ['Avenue N', 'Avenue N'],
    ['Ave S & E St NW', 'Avenue S and E Street Northwest'],
    ['Central, Bay E', 'Central, Bay E'],
    ['E Line', 'E Line'],
    ['John W Smith Rd', 'John W Smith Road'],
  ])('keeps the letter that is a name in %s', (name, expected) => {
    expect(formatSpokenName(name)).toBe(expected);
  });

  it('converts an upper-case name to words', () => {
    expect(formatSpokenName('PINE ST & 2ND AVE VIA OLD MILL')).toBe(
      'Pine Street and 2nd Avenue via Old Mill',
    );
  });

  it.each(['UTC', 'SDSU Transit Center', 'Hartford, CT'])('keeps the initialism in %s', (name) => {
    expect(formatSpokenName(name)).toBe(name);
  });

  it.each([
    '서울역 버스환승센터',
    'Невский проспект',
    'محطة الرمل',
    'Praça da Sé',
    'Arte e Cultura',
  ])('leaves %s unchanged', (name) => {
    expect(formatSpokenName(name)).toBe(name);
  });

  it('keeps every digit of any name', () => {
    const getDigits = (text: string) => text.replace(/\D/gu, '');
    fc.assert(
      fc.property(fc.string(), (name) => getDigits(formatSpokenName(name)) === getDigits(name)),
      { seed: 1 },
    );
  });
});
