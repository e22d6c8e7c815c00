import { isSamePosition } from './box';
import { classifyPlacement, type Placement } from './placement';
import { isRouteCodeReading, type Reading } from './readings';
import type { Scene } from './scene';

/** One code at one position, with what every view read there. */
export interface Candidate {
  /** The most legible of `agreeing`. */
  reading: Reading;
  agreeing: Reading[];
  /** Other text that was read at the same position. */
  differing: Reading[];
  placement: Placement;
}

/** Groups the readings that could be route codes by text and position, most legible first. */
export function findCandidates(scene: Scene): Candidate[] {
  const readings = [...scene.readings].sort((first, second) => second.score - first.score);
  const candidates: Candidate[] = [];
  for (const reading of readings.filter(isRouteCodeReading)) {
    if (candidates.some((candidate) => candidate.agreeing.includes(reading))) continue;
    const colocated = readings.filter((other) => isSamePosition(other.box, reading.box));
    candidates.push({
      reading,
      agreeing: colocated.filter((other) => other.text === reading.text),
      differing: colocated.filter((other) => other.text !== reading.text),
      placement: classifyPlacement(reading, scene),
    });
  }
  return candidates;
}
