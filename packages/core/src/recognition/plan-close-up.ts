import { containsCentre, expandBox } from './box';
import { createCrop, DEFAULT_STRETCH, isCoveredBy, type Target } from './crop';
import { classifyPlacement } from './placement';
import { isRouteCodeReading, type Reading } from './readings';
import { buildScene, MIN_NUMBER_SCORE, type Scene } from './scene';
import { findSearchTargets } from './search-targets';
import { findSightings, type Sighting } from './sightings';
import { judgeSighting } from './verdict';
import type { Crop, View } from './view';

export const MAX_CLOSE_UP_COUNT = 4;
/** The last close-up is kept for checking what a search found. */
const MAX_SEARCH_COUNT = MAX_CLOSE_UP_COUNT - 1;

/** In text heights: room for a dropped character, and for the start of the destination. */
const NUMBER_MARGIN = { x: 2.5, y: 1.2 };
/** Views with different stretches make different mistakes, so their agreement is evidence. */
const CHECK_STRETCHES = [DEFAULT_STRETCH, 1];
/** Unstretched, a single character is read rotated. */
const SINGLE_CHARACTER_STRETCHES = [DEFAULT_STRETCH, 2.4];
/** Unstretched, the model reads a space more often. Stretched further, the detector splits at it. */
const SPLIT_STRETCHES = [1, 2.4];

function getNumberTarget({ box }: Reading, stretch: number): Target {
  const area = expandBox(box, box.height * NUMBER_MARGIN.x, box.height * NUMBER_MARGIN.y);
  return { area, textHeight: box.height, stretch };
}

function getCheckTargets({ reading, agreeing }: Sighting): Target[] {
  const getTargets = (stretches: number[]) =>
    stretches.map((stretch) => getNumberTarget(reading, stretch));
  if (agreeing.every((other) => other.isJoined)) return getTargets(SPLIT_STRETCHES);
  return getTargets(reading.text.length === 1 ? SINGLE_CHARACTER_STRETCHES : CHECK_STRETCHES);
}

/** A second view can reveal a suffix, or confirm a code. It rarely changes an unknown placement. */
function needsCheck(sighting: Sighting, scene: Scene): boolean {
  const verdict = judgeSighting(sighting, scene);
  if (verdict === 'noise') return false;
  const isDoubtful = verdict === 'possible' && sighting.placement !== 'unknown';
  return isDoubtful || sighting.agreeing.length === 1;
}

/** True for `702CA1UA` or `品106`: one of the stop's codes, with no further digit next to it. */
function containsStopKey(text: string, stopKeys: readonly string[]): boolean {
  return stopKeys.some(
    (key) =>
      key.length > 1 &&
      ((text.startsWith(key) && /^\D/.test(text.slice(key.length))) ||
        (text.endsWith(key) && /\D$/.test(text.slice(0, -key.length)))),
  );
}

/** True for text that may be a misread or incomplete route number, such as `44` for `344`. */
function isPartialNumber(reading: Reading, scene: Scene): boolean {
  const isPartOfWord = reading.text.length === 1 && reading.isJoined;
  if (reading.score < MIN_NUMBER_SCORE || isPartOfWord) return false;

  const hasStopKey = containsStopKey(reading.text, scene.stopKeys);
  const isPartOfPlate = scene.plates.some(
    (plate) => plate.viewIndex === reading.viewIndex && containsCentre(plate.box, reading.box),
  );
  if (!hasStopKey && (isPartOfPlate || !isRouteCodeReading(reading))) return false;
  const placement = classifyPlacement(reading, scene);
  if (placement === 'unknown') return hasStopKey || reading.isClipped;
  return placement === 'bus' || placement === 'distant';
}

/** Returns the next close-up to read, or null when the views suffice or the budget is spent. */
export function planCloseUp(
  views: readonly View[],
  stopRouteCodes: readonly string[],
): Crop | null {
  const scene = buildScene(views, stopRouteCodes);
  const closeUps = views.slice(1);
  if (scene.lines.length === 0 || closeUps.length >= MAX_CLOSE_UP_COUNT) return null;

  const sightings = findSightings(scene);
  const targets = sightings
    .filter((sighting) => needsCheck(sighting, scene))
    .flatMap(getCheckTargets);
  if (!sightings.some((sighting) => judgeSighting(sighting, scene) === 'match')) {
    const partialNumbers = scene.readings.filter((reading) => isPartialNumber(reading, scene));
    targets.push(...partialNumbers.map((reading) => getNumberTarget(reading, DEFAULT_STRETCH)));
    if (closeUps.length < MAX_SEARCH_COUNT) targets.push(...findSearchTargets(scene));
  }
  const crops = targets.map((target) => createCrop(target, scene.frameSize));
  return crops.find((crop) => !closeUps.some((closeUp) => isCoveredBy(crop, closeUp))) ?? null;
}
