import type {
  HapticsService,
  ScreenReaderService,
  SpeechService,
} from '@buscue/rider-app/src/device/device.types';
import type { HapticPattern } from '@buscue/types';

import { createObservableValue, type ObservableValue } from './observable-value';

const SPEECH_MS_PER_CHARACTER = 60;

export interface FakeSpeech extends SpeechService {
  /** `unresponsive` never reports the end of an utterance. */
  behaviour: 'working' | 'unresponsive';
  /** Every text that was started, in order. */
  utterances: string[];
  lastRate: number | null;
}

/** An utterance takes about as long as a real voice would. */
export function createFakeSpeech(): FakeSpeech {
  let finishUtterance: (() => void) | null = null;
  const speech: FakeSpeech = {
    behaviour: 'working',
    utterances: [],
    lastRate: null,
    speak(text, rate) {
      speech.utterances.push(text);
      speech.lastRate = rate;
      return new Promise((resolve) => {
        if (speech.behaviour === 'unresponsive') return;
        const timer = setTimeout(resolve, (text.length * SPEECH_MS_PER_CHARACTER) / rate);
        finishUtterance = () => {
          clearTimeout(timer);
          resolve();
        };
      });
    },
    stop: () => finishUtterance?.(),
  };
  return speech;
}

export interface FakeHaptics extends HapticsService {
  patterns: HapticPattern[];
  lastRequiredMotor: boolean | null;
}

export function createFakeHaptics(): FakeHaptics {
  const haptics: FakeHaptics = {
    patterns: [],
    lastRequiredMotor: null,
    play(pattern, requiresMotor) {
      haptics.patterns.push(pattern);
      haptics.lastRequiredMotor = requiresMotor;
    },
  };
  return haptics;
}

export interface FakeScreenReader extends ScreenReaderService, ObservableValue<boolean> {
  announcements: string[];
  /** The elements that were given focus, in order. */
  focusedElements: unknown[];
}

export function createFakeScreenReader(): FakeScreenReader {
  const screenReader: FakeScreenReader = {
    ...createObservableValue(false),
    announcements: [],
    focusedElements: [],
    announce: (text) => screenReader.announcements.push(text),
    focus: (element) => screenReader.focusedElements.push(element),
  };
  return screenReader;
}
