import { buildArrival, NOW_MS } from '../test-support/builders';
import { formatArrivalTime, formatSnapshotAge } from './arrival-text';

describe('formatArrivalTime', () => {
  it.each([
    [4, { display: '4 min', spoken: '4 minutes' }],
    [1, { display: '1 min', spoken: '1 minute' }],
    [0, { display: 'Due now', spoken: 'less than a minute' }],
  ])('formats %d minutes', (minutes, expected) => {
    expect(formatArrivalTime(buildArrival({ minutes }), true, NOW_MS)).toEqual(expected);
  });

  it('gives a time of day for data that is not current', () => {
    expect(formatArrivalTime(buildArrival(), false, NOW_MS).display).toMatch(/^Due at \d/);
  });
});

describe('formatSnapshotAge', () => {
  it.each([
    [3, 'Updated 3 min ago, offline'],
    [900, 'Updated 15 hours ago, offline'],
  ])('formats an age of %d minutes', (ageMin, expected) => {
    const snapshot = { arrivals: [], alerts: [], fetchedAtMs: NOW_MS - ageMin * 60_000 };
    expect(formatSnapshotAge(snapshot, true, NOW_MS).display).toBe(expected);
  });
});
