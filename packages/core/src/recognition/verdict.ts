import { isNear } from './box';
import { isRouteCodeReading, type Reading } from './readings';
import { MIN_NUMBER_SCORE, type Scene } from './scene';
import type { Candidate } from './candidates';

export type Verdict = 'match' | 'possible' | 'noise';

const MIN_POSSIBLE_SCORE = 0.7;
/** For a code that two views agree on. */
const MIN_CONFIRMED_SCORE = 0.8;
/** With no stop known, no route list filters out a misreading. */
const MIN_UNLISTED_SCORE = 0.93;
/** For a code that one view read. A shorter code is too often what is left of a longer one. */
const UNCONFIRMED = { minScore: 0.9, minLength: 3 };
/** A differing reading that is this much less legible than the code is ignored. */
const RIVAL_SCORE_MARGIN = 0.1;
/** The number of views by which a code must outvote its rivals. */
const MIN_VOTE_LEAD = 2;
/** In text heights. */
const VARIANT_TEXT_GAP = { x: 1, y: 0.5 };

interface Evidence {
  /** The best score among the readings that show the code from end to end. */
  score: number;
  /** The number of views that show the code's characters, alone or run into a name. */
  viewCount: number;
  /** True when a view shows a space between the code and the destination. */
  isDelimited: boolean;
  /** Readings of another number at the same position. */
  rivals: Reading[];
}

/** True for `206SAO` or `MR.B168`: the code and several characters that begin with a letter. */
function isCodeWithName(text: string, key: string): boolean {
  if (text.startsWith(key)) return /^\p{L}./u.test(text.slice(key.length));
  return text.endsWith(key) && /.\p{L}$/u.test(text.slice(0, -key.length));
}

/** A view that shows only part of the code is no rival, because the detector often drops an end. */
function isRival(other: Reading, reading: Reading, score: number): boolean {
  const isOtherNumber =
    !reading.text.includes(other.text) && (isRouteCodeReading(other) || /^\d+$/.test(other.text));
  if (!isOtherNumber && !(other.hasAffix && other.text === reading.text)) return false;

  // A number that is not at this stop is more likely a misreading, unless it extends the code.
  const isUnlikely =
    reading.stopCode !== null && other.stopCode === null && !other.text.includes(reading.text);
  return other.score >= score - (isUnlikely ? 0 : RIVAL_SCORE_MARGIN);
}

function collectEvidence({ reading, agreeing, differing }: Candidate): Evidence {
  const isLegible = (other: Reading) => other.score >= MIN_NUMBER_SCORE && !other.isClipped;
  const whole = agreeing.filter((other) => isLegible(other) && !other.isFragment);
  const withName = differing.filter(
    (other) =>
      isLegible(other) && !isRouteCodeReading(other) && isCodeWithName(other.text, reading.text),
  );
  const score = Math.max(0, ...whole.map((other) => other.score));
  return {
    score,
    viewCount: new Set([...whole, ...withName].map((other) => other.viewIndex)).size,
    isDelimited: whole.some((other) => !other.isJoined),
    rivals: [...agreeing, ...differing].filter((other) => isRival(other, reading, score)),
  };
}

/**
 * True when the stop has a longer code that this one may be part of: `M15-SBS` when `SBS` is read
 * close by, or `마포12`, whose letters the model may be unable to read.
 */
function hasLikelyVariant({ text, box }: Reading, { stopKeys, lines }: Scene): boolean {
  const nearbyLines = lines.filter((line) => isNear(box, line.box, VARIANT_TEXT_GAP));
  return stopKeys
    .filter((key) => key !== text && (key.startsWith(text) || key.endsWith(text)))
    .map((key) => key.replace(text, '').replace(/[^\p{L}]/gu, ''))
    .some(
      (letters) =>
        /[^A-Z]/.test(letters) ||
        (letters.length > 1 && nearbyLines.some((line) => line.text.includes(letters))),
    );
}

/** True for the `2` of `Inter 2`, when no route list shows that it is a route. */
function isDestinationDigit({ text, stopCode, box, lineBox }: Reading): boolean {
  return stopCode === null && text.length === 1 && box.x > lineBox.x + box.width;
}

function isClearlyRead({ reading, placement }: Candidate, evidence: Evidence): boolean {
  const { score, viewCount, isDelimited, rivals } = evidence;
  // Without the space, `720ACENTRAL` may be route 720 or 720A.
  if (!isDelimited) return false;
  if (rivals.some((rival) => rival.text.includes(reading.text))) return false;
  if (viewCount - rivals.length >= MIN_VOTE_LEAD) return score >= MIN_CONFIRMED_SCORE;
  return (
    rivals.length === 0 &&
    placement === 'bus' &&
    reading.stopCode !== null &&
    !reading.isCorrected &&
    reading.text.length >= UNCONFIRMED.minLength &&
    score >= UNCONFIRMED.minScore
  );
}

function isDismissed({ reading }: Candidate, evidence: Evidence): boolean {
  const { score, viewCount, isDelimited, rivals } = evidence;
  const isOutvoted =
    rivals.length - viewCount >= MIN_VOTE_LEAD ||
    (rivals.length >= viewCount &&
      rivals.some((rival) => rival.score > score || rival.text.includes(reading.text)));
  const isListed = reading.stopCode !== null;
  // Any word next to a digit yields such a reading.
  const isPartOfWord = !isDelimited && (!isListed || reading.text.length === 1);
  return score < (isListed ? MIN_POSSIBLE_SCORE : MIN_UNLISTED_SCORE) || isOutvoted || isPartOfWord;
}

/** A match needs both a clear reading and a placement on a bus. */
export function judgeCandidate(candidate: Candidate, scene: Scene): Verdict {
  const { reading, placement } = candidate;
  const isListed = reading.stopCode !== null;
  const evidence = collectEvidence(candidate);
  if (scene.stopKeys.length > 0 && !isListed) return 'noise';
  if (placement === 'fixed-sign' || placement === 'bodywork') return 'noise';
  if (isDismissed(candidate, evidence)) return 'noise';

  if (placement === 'bus' || (placement === 'distant' && isListed)) {
    const isMatch =
      isClearlyRead(candidate, evidence) &&
      !hasLikelyVariant(reading, scene) &&
      !isDestinationDigit(reading);
    return isMatch ? 'match' : 'possible';
  }
  const isWorthMentioning =
    isListed &&
    reading.text.length > 1 &&
    evidence.isDelimited &&
    evidence.score >= MIN_CONFIRMED_SCORE;
  return isWorthMentioning ? 'possible' : 'noise';
}
