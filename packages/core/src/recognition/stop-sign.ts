import { hasHeightRatio, isNear, isSamePosition, type Box } from './box';
import { isRouteCodeReading, type Reading } from './readings';
import { MIN_NUMBER_SCORE, type Scene } from './scene';
import { hasDepartureTime, hasStopLabel } from './text-shapes';

// Gaps and heights are multiples of the number's height, so that they hold at any distance.
const LIST_ENTRY_HEIGHT = { min: 0.6, max: 1.7 };
/** The numbers of two buses are further apart sideways, and never one above the other. */
const LIST_ENTRY_GAP = { x: 2.5, y: 6 };
/** A number that is not at this stop may be the same bus's fleet number, further below. */
const UNLISTED_ENTRY_GAP = { x: 2.5, y: 3 };
const DEPARTURE_TIME_HEIGHT = { min: 0.4, max: 1.7 };
const DEPARTURE_TIME_GAP = { x: 15, y: 0.5 };
const STOP_LABEL_GAP = { x: 2, y: 5 };

/** True when `other` is a second route number, and not noise or `reading` seen in another view. */
export function isOtherRouteNumber(reading: Reading, other: Reading): boolean {
  const isPartOfReading =
    other.viewIndex !== reading.viewIndex && reading.text.includes(other.text);
  const isLikelyNoise = other.text.length === 1 || other.isJoined;
  return (
    other.score >= MIN_NUMBER_SCORE &&
    isRouteCodeReading(other) &&
    other.text !== reading.text &&
    !other.isCorrected &&
    !isPartOfReading &&
    !isSamePosition(reading.box, other.box) &&
    (other.stopCode !== null || !isLikelyNoise)
  );
}

/** A bus shows one number. Several of one size, close together, are a list. */
function isInRouteList(reading: Reading, { readings, routeLists, stopKeys }: Scene): boolean {
  const isEntry = (other: Box, isListed: boolean) =>
    hasHeightRatio(reading.box, other, LIST_ENTRY_HEIGHT) &&
    isNear(reading.box, other, isListed ? LIST_ENTRY_GAP : UNLISTED_ENTRY_GAP);
  return (
    routeLists.some((line) => isEntry(line.box, true)) ||
    readings.some(
      (other) =>
        isOtherRouteNumber(reading, other) &&
        isEntry(other.box, other.stopCode !== null || stopKeys.length === 0),
    )
  );
}

function isOnDepartureBoard(box: Box, { lines }: Scene): boolean {
  return lines.some(
    (line) =>
      hasDepartureTime(line.text) &&
      hasHeightRatio(box, line.box, DEPARTURE_TIME_HEIGHT) &&
      isNear(box, line.box, DEPARTURE_TIME_GAP),
  );
}

function isNearStopLabel(box: Box, { lines }: Scene): boolean {
  return lines.some((line) => hasStopLabel(line.text) && isNear(box, line.box, STOP_LABEL_GAP));
}

export function isOnStopSign(reading: Reading, scene: Scene): boolean {
  return (
    isInRouteList(reading, scene) ||
    isOnDepartureBoard(reading.box, scene) ||
    isNearStopLabel(reading.box, scene)
  );
}
