import type { AudioClip } from '@buscue/types';
import { AudioModule, RecordingPresets, type AudioRecorder } from 'expo-audio';
import { AppState, Platform } from 'react-native';
import { acquireAudioSession, type AudioSessionLease } from './audio-session';
import { deleteCacheFile } from './cache-files';
import type { RecorderService, Recording } from './device.types';
import { playStartTone } from './start-tone';
import { detectVoiceActivity, METERING_INTERVAL_MS } from './voice-activity';

export const MAX_RECORDING_MS = 7000;

/** Unlike `useAudioRecorder`, the constructor needs the platform's options at the top level. */
function createNativeRecorder(): AudioRecorder {
  const { ios, android, web, ...commonOptions } = RecordingPresets.HIGH_QUALITY;
  // The import/namespace rule mistakes `AudioModule` for a namespace and rejects its members.
  const nativeModule = AudioModule;
  return new nativeModule.AudioRecorder({
    ...commonOptions,
    ...Platform.select<object>({ ios, android, default: web }),
    numberOfChannels: 1,
    bitRate: 64_000,
    isMeteringEnabled: true,
  });
}

/** Calls `onEnd` after silence, at the limit, or on an interruption. Returns a stop function. */
function monitorRecording(
  nativeRecorder: AudioRecorder,
  levelsDb: (number | undefined)[],
  onEnd: () => void,
): () => void {
  const meteringTimer = setInterval(() => {
    const { isRecording, metering } = nativeRecorder.getStatus();
    levelsDb.push(metering);
    if (!isRecording || detectVoiceActivity(levelsDb).hasSpeechEnded) onEnd();
  }, METERING_INTERVAL_MS);
  const limitTimer = setTimeout(onEnd, MAX_RECORDING_MS);
  // Android pauses both timers in the background, and would resume the recording on return.
  const subscription = AppState.addEventListener('change', (status) => {
    if (status === 'background') onEnd();
  });
  return () => {
    clearInterval(meteringTimer);
    clearTimeout(limitTimer);
    subscription.remove();
  };
}

function trackRecording(nativeRecorder: AudioRecorder, lease: AudioSessionLease): Recording {
  const { uri } = nativeRecorder;
  const levelsDb: (number | undefined)[] = [];
  let stop: () => void = () => undefined;
  const stopRequest = new Promise<void>((resolve) => {
    stop = () => resolve();
  });
  const stopMonitoring = monitorRecording(nativeRecorder, levelsDb, stop);

  async function finishRecording(): Promise<AudioClip | null> {
    stopMonitoring();
    const hasStopped = await nativeRecorder.stop().then(
      () => true,
      () => false,
    );
    lease.release();
    nativeRecorder.release();
    if (!uri) return null;
    if (hasStopped && detectVoiceActivity(levelsDb).mayContainSpeech) {
      return { uri, name: 'speech.m4a', type: 'audio/mp4' };
    }
    deleteCacheFile(uri);
    return null;
  }

  const clip = stopRequest.then(finishRecording);
  return {
    clip,
    stop,
    async dispose() {
      stop();
      await clip.catch(() => null);
      if (uri) deleteCacheFile(uri);
    },
  };
}

async function startRecording(): Promise<Recording> {
  const lease = acquireAudioSession('recording');
  let nativeRecorder: AudioRecorder | undefined;
  try {
    await lease.ready;
    nativeRecorder = createNativeRecorder();
    // Preparing can switch a Bluetooth route, so the tone follows it and marks the true start.
    await nativeRecorder.prepareToRecordAsync();
    await playStartTone();
    nativeRecorder.record();
    return trackRecording(nativeRecorder, lease);
  } catch (error) {
    lease.release();
    if (nativeRecorder?.uri) deleteCacheFile(nativeRecorder.uri);
    nativeRecorder?.release();
    throw error;
  }
}

export const recorder: RecorderService = { startRecording };
