import type { RecorderService } from '@buscue/rider-app/src/device/device.types';
import type { AudioClip, SpeechToText } from '@buscue/types';

import { simulateRequest, type FakeServerBehaviour } from './fake-server';

const CLIP: AudioClip = { uri: 'file:///clip.m4a', name: 'clip.m4a', type: 'audio/mp4' };

export interface FakeSpeechToText extends SpeechToText, FakeServerBehaviour {
  transcript: string;
}

export function createFakeSpeechToText(isConnected: () => boolean): FakeSpeechToText {
  const speechToText: FakeSpeechToText = {
    delayMs: 0,
    failure: null,
    transcript: 'seven twenty',
    transcribe: () => simulateRequest(speechToText, isConnected(), () => speechToText.transcript),
  };
  return speechToText;
}

export interface FakeRecorder extends RecorderService {
  behaviour: 'speech' | 'silence' | 'failure';
  durationMs: number;
  /** Recordings that have not been disposed of. */
  fileCount: number;
}

export function createFakeRecorder(): FakeRecorder {
  const recorder: FakeRecorder = {
    behaviour: 'speech',
    durationMs: 1_500,
    fileCount: 0,
    async startRecording() {
      if (recorder.behaviour === 'failure') throw new Error('The fake microphone is busy');
      recorder.fileCount += 1;
      let resolveClip: (clip: AudioClip | null) => void;
      const clip = new Promise<AudioClip | null>((resolve) => (resolveClip = resolve));
      const timer = setTimeout(stop, recorder.durationMs);

      function stop() {
        clearTimeout(timer);
        resolveClip(recorder.behaviour === 'speech' ? CLIP : null);
      }

      async function dispose() {
        stop();
        recorder.fileCount -= 1;
      }
      return { clip, stop, dispose };
    },
  };
  return recorder;
}
