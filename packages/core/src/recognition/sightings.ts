import { isSamePosition } from './box';
import { classifyPlacement, type Placement, type Surroundings } from './placement';
import { findReadings, isRouteCodeReading, type Reading } from './readings';
import { buildScene } from './scene';
import type { View } from './view';

/** One code at one position, with what every view read there. */
export interface Sighting {
  /** The most legible of `agreeing`. */
  reading: Reading;
  agreeing: Reading[];
  /** Other text that was read at the same position. */
  conflicting: Reading[];
  placement: Placement;
}

export function describeSurroundings(
  views: readonly View[],
  stopRouteCodes: readonly string[],
): Surroundings {
  const scene = buildScene(views);
  return { scene, readings: findReadings(scene, stopRouteCodes), stopRouteCodes };
}

/** Groups the readings that could be route codes by text and position, most legible first. */
export function findSightings(surroundings: Surroundings): Sighting[] {
  const readings = [...surroundings.readings].sort((first, second) => second.score - first.score);
  const sightings: Sighting[] = [];
  for (const reading of readings.filter(isRouteCodeReading)) {
    if (sightings.some((sighting) => sighting.agreeing.includes(reading))) continue;
    const colocated = readings.filter((other) => isSamePosition(other.box, reading.box));
    sightings.push({
      reading,
      agreeing: colocated.filter((other) => other.text === reading.text),
      conflicting: colocated.filter((other) => other.text !== reading.text),
      placement: classifyPlacement(reading, surroundings),
    });
  }
  return sightings;
}
