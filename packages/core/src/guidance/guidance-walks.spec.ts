import { getDistanceM } from '../stops';
import { buildStop } from '../test-support/builders';
import { simulateWalk, type WalkOptions, type WalkStep } from './test-support/walk-simulation';

const WALK_COUNT = 50;

function simulateWalks(options: Omit<WalkOptions, 'seed'>): WalkStep[][] {
  return Array.from({ length: WALK_COUNT }, (_, seed) => simulateWalk({ ...options, seed }));
}

function countAnnouncements(walk: WalkStep[], pattern: RegExp): number {
  return walk.filter(({ announcement }) => pattern.test(announcement ?? '')).length;
}

function getAnnouncedDistancesM(walk: WalkStep[]): number[] {
  return walk.flatMap(({ view, announcement }) =>
    view.kind === 'directing' && /^\d/u.test(announcement ?? '') ? [view.distanceM] : [],
  );
}

function countIncreases(values: number[]): number {
  return values.filter((value, index) => value > (values[index - 1] ?? Infinity)).length;
}

describe.each([5, 15, 40])('guidance with GPS noise of %d m', (noiseM) => {
  const approaches = simulateWalks({ noiseM, fromM: 250, toM: 0, standingS: 120 });
  const departures = simulateWalks({ noiseM, fromM: 0, toM: 250, standingS: 0 });
  const pauses = simulateWalks({ noiseM, fromM: 200, toM: 200, standingS: 120 });
  const steps = [...approaches, ...departures, ...pauses].flat();

  it('gives no direction inside the error radius', () => {
    const violations = steps
      .filter(({ fix }) => getDistanceM(fix, buildStop()) <= Math.max(15, fix.accuracyM))
      .filter(({ view, announcement }) => view.kind !== 'close' || announcement?.includes('clock'));
    expect(violations).toEqual([]);
  });

  it('never says "arrived" or "here"', () => {
    expect(countAnnouncements(steps, /arriv|\bhere\b/iu)).toBe(0);
  });

  it('tells every rider who reaches the stop that it is close', () => {
    expect(Math.min(...approaches.map((walk) => countAnnouncements(walk, /close/u)))).toBe(1);
  });

  it('does not alternate between "close" and directions', () => {
    const closeCounts = approaches.map((walk) => countAnnouncements(walk, /close/u));
    expect(Math.max(...closeCounts)).toBeLessThanOrEqual(noiseM < 40 ? 1 : 2);
  });

  it('does not alternate between nearer and further on an approach', () => {
    const increaseCounts = approaches.map(getAnnouncedDistancesM).map(countIncreases);
    expect(Math.max(...increaseCounts)).toBeLessThanOrEqual(noiseM < 40 ? 0 : 1);
  });

  it('says nothing in the last minute of waiting at the stop', () => {
    const waitingSteps = approaches.flatMap((walk) => walk.slice(-60));
    expect(countAnnouncements(waitingSteps, /./u)).toBe(0);
  });

  it('rarely speaks to a rider who stands still', () => {
    const counts = pauses.map((walk) => countAnnouncements(walk, /./u));
    expect(Math.max(...counts)).toBeLessThanOrEqual(6);
  });

  it('states the accuracy once while it only jitters', () => {
    expect(new Set(approaches.map((walk) => countAnnouncements(walk, /Accurate/u)))).toEqual(
      new Set([1]),
    );
  });

  it('tells a rider who walks away that the distance grows', () => {
    const increaseCounts = departures.map(getAnnouncedDistancesM).map(countIncreases);
    expect(Math.min(...increaseCounts)).toBeGreaterThanOrEqual(1);
  });
});
