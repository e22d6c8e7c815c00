import { hasHeightRatio, isNear, isSamePosition, isSameRow, type Box } from './box';
import type { Reading } from './readings';
import { MIN_WORD_SCORE, type Scene } from './scene';
import { isOnStopSign, isOtherRouteNumber } from './stop-sign';
import { isSpeedLimit } from './text-shapes';
import { isFleetNumberPosition, isRouteNumberPosition } from './vehicle';

/** What the surrounding text says that a number is. */
export type Placement =
  /** In a route list, on a departure board or under a heading. */
  | 'fixed-sign'
  /** Just above a plate, where a fleet number is painted. */
  | 'bodywork'
  /** Beside or above a destination, or where a route number is on a vehicle with a plate. */
  | 'bus'
  /** Alone, small and near the horizon, as on a bus whose other text is too far away to read. */
  | 'distant'
  | 'unknown';

// Gaps and heights are multiples of the number's height, so that they hold at any distance.
const DESTINATION_BESIDE = { height: { min: 0.25, max: 1.5 }, gap: { x: 3, y: 0 } };
const DESTINATION_BELOW = { height: { min: 0.25, max: 0.9 }, gap: { x: 0, y: 1 } };
const HEADING_GAP = { x: -0.2, y: 1.5 };
const ISOLATION_GAP = { x: 1, y: 3 };
const SAME_SIGN_GAP = { x: 3, y: 1 };
const MIN_RIVAL_HEIGHT_RATIO = 0.8;

/** A plate is a third as tall as a route number, and is legible from about 14 px. */
const MAX_DISTANT_HEIGHT_PX = 40;
/** In frame heights from the middle. The stop's own sign is close, and so well above the horizon. */
const MAX_HORIZON_OFFSET = 0.2;

function findWordBoxes(box: Box, { names }: Scene): Box[] {
  return names
    .flatMap((line) => line.tokens)
    .filter((token) => !/\d/.test(token.text) && !isSamePosition(token.box, box))
    .map((token) => token.box);
}

/** The route number is the largest text of a destination sign. */
function isDestinationOf(box: Box, word: Box): boolean {
  const isBeside = isSameRow(box, word);
  const { height, gap } = isBeside ? DESTINATION_BESIDE : DESTINATION_BELOW;
  return (
    (isBeside || word.y > box.y) && hasHeightRatio(box, word, height) && isNear(box, word, gap)
  );
}

/** A stop's sign has a name or a logo above its routes. A destination sign has no heading. */
function isHeadingOf(box: Box, word: Box): boolean {
  return word.y < box.y - box.height / 2 && isNear(box, word, HEADING_GAP);
}

/** True for the `66` of `720 Route 66 Mall`: its sign has another number that may be the route. */
function isInsideDestination(reading: Reading, { readings }: Scene): boolean {
  return (
    reading.lineBox.width > reading.box.width &&
    readings.some(
      (other) =>
        isOtherRouteNumber(reading, other) &&
        (other.stopCode !== null || other.text.length >= reading.text.length) &&
        other.box.height >= reading.box.height * MIN_RIVAL_HEIGHT_RATIO &&
        isSameRow(other.box, reading.box) &&
        isNear(reading.lineBox, other.box, SAME_SIGN_GAP),
    )
  );
}

function isDistantNumber({ text, box }: Reading, { lines, frameSize }: Scene): boolean {
  const hasTextAboveOrBelow = lines.some(
    (line) =>
      line.score >= MIN_WORD_SCORE &&
      line.text.length > 1 &&
      !isSameRow(box, line.box) &&
      isNear(box, line.box, ISOLATION_GAP),
  );
  return (
    text.length > 1 &&
    !isSpeedLimit(text) &&
    !hasTextAboveOrBelow &&
    box.height <= MAX_DISTANT_HEIGHT_PX &&
    Math.abs(box.y / frameSize.height - 0.5) <= MAX_HORIZON_OFFSET
  );
}

export function classifyPlacement(reading: Reading, scene: Scene): Placement {
  if (isOnStopSign(reading, scene)) return 'fixed-sign';

  const { box } = reading;
  const hasPlate = scene.plates.some((plate) => isRouteNumberPosition(box, plate));
  if (!hasPlate && scene.plates.some((plate) => isFleetNumberPosition(box, plate.box)))
    return 'bodywork';
  if (isInsideDestination(reading, scene)) return 'unknown';

  const words = findWordBoxes(box, scene);
  const hasDestination = words.some((word) => isDestinationOf(box, word));
  // An advert or a shop front can be above a bus's sign, so these two together outweigh a heading.
  if (hasDestination && hasPlate) return 'bus';
  if (words.some((word) => isHeadingOf(box, word))) {
    return hasDestination || hasPlate ? 'unknown' : 'fixed-sign';
  }
  if (hasDestination || hasPlate) return 'bus';
  return isDistantNumber(reading, scene) ? 'distant' : 'unknown';
}
