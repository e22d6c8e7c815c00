export const METERING_INTERVAL_MS = 100;

/** Both platforms report this when they have no reading. */
const NO_READING_DB = -160;
const NOISE_FLOOR_PERCENTILE = 0.2;
const SPEECH_MARGIN_DB = 10;
/** A lone click or the echo of the start tone is shorter than this. */
const MIN_SPEECH_MS = 300;
/** Longer than a pause between spoken digits. */
const END_SILENCE_MS = 1200;
const MIN_RECORDING_MS = 2000;
/** A level above this can hide speech that does not reach `SPEECH_MARGIN_DB`. */
const AUDIBLE_LEVEL_DB = -45;

export interface VoiceActivity {
  /** False only when the clip is too short or too quiet to hold speech. */
  mayContainSpeech: boolean;
  hasSpeechEnded: boolean;
}

/**
 * `levelsDb` holds one dBFS reading per `METERING_INTERVAL_MS`, or undefined where there is none.
 * The noise floor comes from the whole clip, so speech that starts at once is also detected.
 */
export function detectVoiceActivity(levelsDb: readonly (number | undefined)[]): VoiceActivity {
  const readingsDb = levelsDb.filter(
    (levelDb): levelDb is number => levelDb !== undefined && levelDb > NO_READING_DB,
  );
  const durationMs = levelsDb.length * METERING_INTERVAL_MS;
  const sortedDb = [...readingsDb].sort((a, b) => a - b);
  const noiseFloorDb = sortedDb[Math.floor(sortedDb.length * NOISE_FLOOR_PERCENTILE)];
  if (noiseFloorDb === undefined) {
    return { mayContainSpeech: durationMs >= MIN_SPEECH_MS, hasSpeechEnded: false };
  }

  const speechFlags = readingsDb.map((levelDb) => levelDb >= noiseFloorDb + SPEECH_MARGIN_DB);
  const hasSpeech = speechFlags.filter(Boolean).length * METERING_INTERVAL_MS >= MIN_SPEECH_MS;
  const silenceMs = (speechFlags.length - 1 - speechFlags.lastIndexOf(true)) * METERING_INTERVAL_MS;
  const isAudible = readingsDb.some((levelDb) => levelDb > AUDIBLE_LEVEL_DB);
  return {
    mayContainSpeech: hasSpeech || (isAudible && durationMs >= MIN_SPEECH_MS),
    hasSpeechEnded: hasSpeech && silenceMs >= END_SILENCE_MS && durationMs >= MIN_RECORDING_MS,
  };
}
