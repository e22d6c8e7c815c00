import {
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioMode,
  type AudioPlayer,
} from 'expo-audio';
import { Platform } from 'react-native';
import silence from '../../assets/silence.wav';
import { createSerialQueue } from './serial-queue';

export type AudioUsage = 'playback' | 'recording';

export interface AudioSessionLease {
  /** Resolves when the session has been activated, or has failed to. Never rejects. */
  ready: Promise<void>;
  /** Idempotent. */
  release(): void;
}

/** Lets the iOS output drain, and keeps other audio ducked between consecutive utterances. */
const IOS_DEACTIVATION_DELAY_MS = 400;

/** An omitted field is reset to its default, so every field is listed. */
const PLAYBACK_MODE: AudioMode = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'duckOthers',
  allowsRecording: false,
  allowsBackgroundRecording: false,
  shouldRouteThroughEarpiece: false,
};

const enqueueOperation = createSerialQueue();
const leaseCounts: Record<AudioUsage, number> = { playback: 0, recording: 0 };
let appliedUsage: AudioUsage | null = null;
let focusPlayer: AudioPlayer | null = null;
let deactivationTimer: ReturnType<typeof setTimeout> | undefined;

/** A failed operation is skipped: speech must be attempted whatever the state of the session. */
function runOperation(operation: () => Promise<void>): Promise<void> {
  return enqueueOperation(operation).catch(() => undefined);
}

/** Sets the mode only when it changes, because Android also resets the routing of a phone call. */
export function applyAudioMode(): Promise<void> {
  return runOperation(async () => {
    const usage = leaseCounts.recording > 0 ? 'recording' : 'playback';
    if (usage === appliedUsage) return;
    await setAudioModeAsync({ ...PLAYBACK_MODE, allowsRecording: usage === 'recording' });
    appliedUsage = usage;
  });
}

async function activateSession(): Promise<void> {
  await setIsAudioActiveAsync(true);
  if (Platform.OS !== 'android') return;
  // expo-speech requests no audio focus on Android, and expo-audio only while a player runs.
  focusPlayer ??= createAudioPlayer(silence);
  focusPlayer.loop = true;
  focusPlayer.play();
}

function deactivateIdleSession(): void {
  void runOperation(async () => {
    if (leaseCounts.playback + leaseCounts.recording > 0) return;
    focusPlayer?.pause();
    await setIsAudioActiveAsync(false);
  });
}

function scheduleDeactivation(): void {
  // Android pauses timers in the background, where a delay would leave other audio ducked.
  if (Platform.OS === 'android') {
    deactivateIdleSession();
    return;
  }
  clearTimeout(deactivationTimer);
  deactivationTimer = setTimeout(deactivateIdleSession, IOS_DEACTIVATION_DELAY_MS);
}

/** Activates the audio session, which ducks other audio until every lease is released. */
export function acquireAudioSession(usage: AudioUsage): AudioSessionLease {
  let isReleased = false;
  leaseCounts[usage] += 1;
  void applyAudioMode();
  return {
    ready: runOperation(activateSession),
    release() {
      if (isReleased) return;
      isReleased = true;
      leaseCounts[usage] -= 1;
      void applyAudioMode();
      scheduleDeactivation();
    },
  };
}
