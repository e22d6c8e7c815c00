import { containsCentre, expandBox } from './box';
import { createCrop, DEFAULT_STRETCH, isCoveredBy, type Target } from './crop';
import { classifyPlacement } from './placement';
import { isRouteCodeReading, type Reading } from './readings';
import { buildScene, MIN_NUMBER_SCORE, type Scene } from './scene';
import { findSearchTargets } from './search-targets';
import { findCandidates, type Candidate } from './candidates';
import { judgeCandidate } from './verdict';
import type { Crop, View } from './view';

export const MAX_CLOSE_UP_COUNT = 6;
/** The last close-ups are kept for checking what a search found. */
const MAX_SEARCH_COUNT = MAX_CLOSE_UP_COUNT - 2;

/** In text heights: room for a dropped character, and for the start of the destination. */
const NUMBER_MARGIN = { x: 2.5, y: 1.2 };
/** Views with different stretches make different mistakes, so their agreement is evidence. */
const CHECK_STRETCHES = [DEFAULT_STRETCH, 1];
/** Unstretched, a single character is read rotated. */
const SINGLE_CHARACTER_STRETCHES = [DEFAULT_STRETCH, 2.4];
/** Unstretched, the model reads a space more often. Stretched further, the detector splits at it. */
const SPLIT_STRETCHES = [1, 2.4, 3.5];
/** Beyond this stretch the text is scaled down too, or its strokes are too wide to be detected. */
const FULL_HEIGHT = { maxStretch: 3, reduction: 1.8 };

function getNumberTarget({ box }: Reading, stretch: number): Target {
  const area = expandBox(box, box.height * NUMBER_MARGIN.x, box.height * NUMBER_MARGIN.y);
  const reduction = stretch > FULL_HEIGHT.maxStretch ? FULL_HEIGHT.reduction : 1;
  return { area, textHeight: box.height * reduction, stretch };
}

function getSplitTargets(reading: Reading): Target[] {
  return SPLIT_STRETCHES.map((stretch) => getNumberTarget(reading, stretch));
}

function getCheckTargets({ reading, agreeing }: Candidate): Target[] {
  if (agreeing.every((other) => other.isJoined)) return getSplitTargets(reading);
  const stretches = reading.text.length === 1 ? SINGLE_CHARACTER_STRETCHES : CHECK_STRETCHES;
  return stretches.map((stretch) => getNumberTarget(reading, stretch));
}

/** A second view can reveal a suffix, or confirm a code. It rarely changes an unknown placement. */
function needsCheck(candidate: Candidate, scene: Scene): boolean {
  const verdict = judgeCandidate(candidate, scene);
  if (verdict === 'noise') return false;
  const isDoubtful = verdict === 'possible' && candidate.placement !== 'unknown';
  return isDoubtful || candidate.agreeing.length === 1;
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

  const candidates = findCandidates(scene);
  const targets = candidates
    .filter((candidate) => needsCheck(candidate, scene))
    .flatMap(getCheckTargets);
  if (!candidates.some((candidate) => judgeCandidate(candidate, scene) === 'match')) {
    const partialNumbers = scene.readings.filter((reading) => isPartialNumber(reading, scene));
    targets.push(...partialNumbers.map((reading) => getNumberTarget(reading, DEFAULT_STRETCH)));
    const joinedCodes = partialNumbers.filter(({ text }) => containsStopKey(text, scene.stopKeys));
    targets.push(...joinedCodes.flatMap(getSplitTargets));
    if (closeUps.length < MAX_SEARCH_COUNT) targets.push(...findSearchTargets(scene));
  }
  const crops = targets.map((target) => createCrop(target, scene.frameSize));
  return crops.find((crop) => !closeUps.some((closeUp) => isCoveredBy(crop, closeUp))) ?? null;
}
