import type { LocationFix } from '@buscue/types';

import { getOffsetPosition } from '../../stops/test-support/offsets';
import { buildFix, buildStop, NOW_MS } from '../../test-support/builders';
import { type GuidanceView, INITIAL_GUIDANCE_STATE } from '../guidance-state';
import { reduceGuidance } from '../reduce-guidance';

const WALKING_SPEED_MPS = 1.3;
/** A platform's accuracy is the radius that holds 68% of fixes: 1.51 standard deviations. */
const ACCURACY_TO_DEVIATION_RATIO = 1.51;

export interface WalkOptions {
  seed: number;
  noiseM: number;
  fromM: number;
  toM: number;
  /** How long the rider stands at `toM` afterwards. */
  standingS: number;
}

export interface WalkStep {
  fix: LocationFix;
  view: GuidanceView;
  announcement: string | null;
}

/** Returns a seeded linear congruential generator of values between 0 and 1, exclusive. */
function createRandom(seed: number): () => number {
  let value = Math.imul(seed, 2_654_435_761);
  return () => {
    value = (Math.imul(value, 1_664_525) + 1_013_904_223) >>> 0;
    return (value + 0.5) / 2 ** 32;
  };
}

function sampleGaussian(getRandom: () => number): number {
  return Math.sqrt(-2 * Math.log(getRandom())) * Math.cos(2 * Math.PI * getRandom());
}

/**
 * Simulates one fix a second, south of the stop. Odd seeds have independent errors, and even seeds
 * have errors that drift, as a receiver's do.
 */
export function simulateWalk({ seed, noiseM, fromM, toM, standingS }: WalkOptions): WalkStep[] {
  const getRandom = createRandom(seed);
  const correlation = seed % 2 === 0 ? 0.8 : 0;
  const sampleErrorM = () => (sampleGaussian(getRandom) * noiseM) / ACCURACY_TO_DEVIATION_RATIO;
  const updateErrorM = (errorM: number) =>
    correlation * errorM + Math.sqrt(1 - correlation ** 2) * sampleErrorM();
  const walkingS = Math.ceil(Math.abs(toM - fromM) / WALKING_SPEED_MPS);
  const headingDeg = toM > fromM ? 180 : 0;

  let state = INITIAL_GUIDANCE_STATE;
  let northErrorM = sampleErrorM();
  let eastErrorM = sampleErrorM();
  return Array.from({ length: walkingS + standingS }, (_, timeS) => {
    const isWalking = timeS < walkingS;
    const distanceM = isWalking ? fromM + ((toM - fromM) * timeS) / walkingS : toM;
    northErrorM = updateErrorM(northErrorM);
    eastErrorM = updateErrorM(eastErrorM);
    const fix = buildFix({
      ...getOffsetPosition(northErrorM - distanceM, eastErrorM),
      accuracyM: noiseM * (0.85 + 0.3 * getRandom()),
      courseDeg: isWalking ? headingDeg : null,
      speedMps: isWalking ? WALKING_SPEED_MPS : 0,
      timestampMs: NOW_MS + timeS * 1000,
    });
    const result = reduceGuidance(state, {
      stop: buildStop(),
      fix,
      heading: { headingDeg, isReliable: true },
      nearbyStops: [],
      note: null,
    });
    state = result.state;
    return { fix, view: state.view, announcement: result.announcement };
  });
}
