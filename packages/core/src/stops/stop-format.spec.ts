import { buildStop } from '../test-support/builders';
import {
  formatDirection,
  formatDistance,
  formatSpokenDistance,
  formatSpokenStop,
  formatSpokenStopWithDistance,
} from './stop-format';

describe('formatDirection', () => {
  it.each([
    ['N', 'Northbound'],
    ['sw', 'Southwestbound'],
    ['', null],
    ['?', null],
    [null, null],
  ])('formats %p as %p', (direction, expected) => {
    expect(formatDirection(direction)).toBe(expected);
  });
});

describe('formatSpokenStop', () => {
  it('speaks the direction after the name', () => {
    expect(formatSpokenStop(buildStop())).toBe('Market Street and 5th Avenue, northbound');
  });

  it('speaks only the name of a stop with no direction', () => {
    expect(formatSpokenStop(buildStop({ direction: null }))).toBe('Market Street and 5th Avenue');
  });
});

describe.each([
  [1, '1 m', '1 metre'],
  [24.4, '24 m', '24 metres'],
  [999.6, '1 km', '1 kilometre'],
  [1240, '1.2 km', '1.2 kilometres'],
  [12_400, '12 km', '12 kilometres'],
])('a distance of %d m', (distanceM, displayed, spoken) => {
  it(`is displayed as ${displayed}`, () => {
    expect(formatDistance(distanceM)).toBe(displayed);
  });

  it(`is spoken as ${spoken}`, () => {
    expect(formatSpokenDistance(distanceM)).toBe(spoken);
  });
});

describe('formatSpokenStopWithDistance', () => {
  it.each([
    [24, 'Market Street and 5th Avenue, northbound, 24 metres'],
    [null, 'Market Street and 5th Avenue, northbound'],
  ])('speaks a stop at distance %s', (distanceM, expected) => {
    expect(formatSpokenStopWithDistance(buildStop({ distanceM }))).toBe(expected);
  });
});
