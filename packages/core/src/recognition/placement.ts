import { getRouteCodeKey } from '../route-code';
import { getHorizontalGap, getVerticalGap, isSamePosition, isSameRow, type Box } from './box';
import { isRouteCodeReading, type Reading } from './readings';
import type { SceneLine } from './scene';
import { hasDepartureTime, hasStopLabel, isVehicleId, isWord } from './text-shapes';

/** What the surrounding text says that a number is. */
export type Placement =
  /** Part of a route list, a departure board or a stop's sign. */
  | 'stop-sign'
  /** Level with a plate, where a fleet number is painted. */
  | 'bodywork'
  /** Beside or above a destination. */
  | 'destination-sign'
  /** Where a destination sign would be on the vehicle whose plate was read. */
  | 'vehicle-front'
  | 'unknown';

export interface Surroundings {
  scene: readonly SceneLine[];
  readings: readonly Reading[];
  stopRouteCodes: readonly string[];
}

/** Scripts that the model does not know still come back as letters, with a low score. */
const MIN_WORD_SCORE = 0.4;
const MIN_NUMBER_SCORE = 0.6;

// Distances are multiples of the number's own height, so that they hold at any range.

function isNear(box: Box, other: Box, maxGapX: number, maxGapY: number): boolean {
  return (
    getHorizontalGap(box, other) <= box.height * maxGapX &&
    getVerticalGap(box, other) <= box.height * maxGapY
  );
}

function hasHeightRatio(box: Box, other: Box, minRatio: number, maxRatio: number): boolean {
  return other.height >= box.height * minRatio && other.height <= box.height * maxRatio;
}

/** True for several of the stop's codes with the spaces lost: `105106147`. */
function isJoinedCodeList(text: string, keys: readonly string[]): boolean {
  const listEnds = new Set([0]);
  for (const offset of listEnds) {
    for (const key of keys) if (text.startsWith(key, offset)) listEnds.add(offset + key.length);
  }
  return listEnds.has(text.length) && !keys.includes(text);
}

export function isRouteListLine(line: SceneLine, stopRouteCodes: readonly string[]): boolean {
  const text = line.text.replace(/[\s,./·]/g, '');
  return text.length >= 4 && isJoinedCodeList(text, stopRouteCodes.map(getRouteCodeKey));
}

/** A bus shows one number. Several of one size, close together, are a list. */
function isInRouteList({ text, box }: Reading, surroundings: Surroundings): boolean {
  const isListNeighbour = (other: Box) =>
    hasHeightRatio(box, other, 0.6, 1.7) && isNear(box, other, 2.5, 2);
  return (
    surroundings.readings.some(
      (other) =>
        other.score >= MIN_NUMBER_SCORE &&
        isRouteCodeReading(other) &&
        (other.stopCode !== null || other.text.length > 1) &&
        !text.includes(other.text) &&
        !isSamePosition(box, other.box) &&
        isListNeighbour(other.box),
    ) ||
    surroundings.scene.some(
      (line) => isListNeighbour(line.box) && isRouteListLine(line, surroundings.stopRouteCodes),
    )
  );
}

function isOnDepartureBoard(box: Box, scene: readonly SceneLine[]): boolean {
  return scene.some(
    (line) =>
      hasDepartureTime(line.text) &&
      hasHeightRatio(box, line.box, 0.4, 1.7) &&
      isNear(box, line.box, 15, 0.5),
  );
}

function isUnderStopLabel(box: Box, scene: readonly SceneLine[]): boolean {
  return scene.some((line) => hasStopLabel(line.text) && isNear(box, line.box, 2, 5));
}

export function findVehicleIds({ scene, stopRouteCodes }: Surroundings): SceneLine[] {
  const keys = stopRouteCodes.map(getRouteCodeKey);
  return scene.filter(
    (line) =>
      line.score >= MIN_NUMBER_SCORE &&
      isVehicleId(line.text) &&
      !keys.includes(getRouteCodeKey(line.text)) &&
      !isRouteListLine(line, stopRouteCodes),
  );
}

/**
 * A plate is about 0.5 m wide, and a destination sign is 2 to 3.5 m above it on a front 2.5 m wide.
 * Returns the area in which the sign's centre can lie.
 */
export function getSignArea(plate: Box): Box {
  return {
    x: plate.x,
    y: plate.y - plate.width * 5.2,
    width: plate.width * 7,
    height: plate.width * 4.8,
  };
}

export function isAbovePlate(box: Box, plate: Box): boolean {
  return isSamePosition(getSignArea(plate), { ...box, width: 0, height: 0 });
}

function isLevelWithPlate(box: Box, plate: Box): boolean {
  return (
    !isSamePosition(box, plate) &&
    box.height < plate.height * 1.5 &&
    plate.y > box.y &&
    plate.y - box.y < plate.width * 2 &&
    Math.abs(plate.x - box.x) < plate.width * 3
  );
}

function findWordBoxes(scene: readonly SceneLine[]): Box[] {
  return scene
    .filter((line) => line.score >= MIN_WORD_SCORE && isWord(line.text))
    .flatMap((line) => line.tokens)
    .filter((token) => !/\d/.test(token.text))
    .map((token) => token.box);
}

/** The route number is the largest text of a destination sign. */
function isDestinationOf(box: Box, word: Box): boolean {
  if (isSameRow(box, word)) return hasHeightRatio(box, word, 0.25, 1.5) && isNear(box, word, 3, 0);
  return word.y > box.y && hasHeightRatio(box, word, 0.25, 0.9) && isNear(box, word, 0, 1);
}

/** A stop's sign has its name or logo above the routes. A destination sign has no heading. */
function isHeadingOf(box: Box, word: Box): boolean {
  return word.y < box.y - box.height * 0.6 && isNear(box, word, -0.2, 1.5);
}

export function classifyPlacement(reading: Reading, surroundings: Surroundings): Placement {
  const { box } = reading;
  const { scene } = surroundings;
  if (
    isInRouteList(reading, surroundings) ||
    isOnDepartureBoard(box, scene) ||
    isUnderStopLabel(box, scene)
  ) {
    return 'stop-sign';
  }

  const plates = findVehicleIds(surroundings).map((line) => line.box);
  const isOnVehicleFront = plates.some(
    (plate) => isAbovePlate(box, plate) && box.height >= plate.height * 0.7,
  );
  if (!isOnVehicleFront && plates.some((plate) => isLevelWithPlate(box, plate))) return 'bodywork';

  const words = findWordBoxes(scene).filter((word) => !isSamePosition(word, box));
  const hasHeading = words.some((word) => isHeadingOf(box, word));
  if (words.some((word) => isDestinationOf(box, word)) && (isOnVehicleFront || !hasHeading)) {
    return 'destination-sign';
  }
  return isOnVehicleFront ? 'vehicle-front' : 'unknown';
}
