import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { acquireAudioSession } from './audio-session';
import type { SpeechService } from './device.types';

const MIN_RATE = 0.5;
const MAX_RATE = 2;
/** Together, an upper bound of an utterance's duration at `MIN_RATE`. */
const BASE_TIMEOUT_MS = 10_000;
const TIMEOUT_PER_CHARACTER_MS = 300;
const IOS_ENGLISH_LOCALES = ['en-AU', 'en-GB', 'en-IE', 'en-IN', 'en-US', 'en-ZA'];

/** The completion callback of each utterance that has not ended. */
const pendingUtterances = new Set<() => void>();

/** Returns an English language tag that keeps the accent of `locale` where possible. */
export function selectVoiceLanguage(locale: string): string | undefined {
  if (Platform.OS === 'android') {
    // expo-speech passes the tag to `Locale(language)`, which cannot parse a region.
    return /^en\b/.test(locale) ? undefined : 'en';
  }
  return IOS_ENGLISH_LOCALES.find((tag) => locale.startsWith(tag)) ?? 'en-US';
}

function speak(text: string, rate: number): Promise<void> {
  return new Promise((resolve) => {
    const lease = acquireAudioSession('playback');
    // An interrupted iOS utterance may report nothing, which would leave other audio ducked.
    const timer = setTimeout(finish, BASE_TIMEOUT_MS + text.length * TIMEOUT_PER_CHARACTER_MS);

    function finish(): void {
      pendingUtterances.delete(finish);
      clearTimeout(timer);
      lease.release();
      resolve();
    }

    pendingUtterances.add(finish);
    void lease.ready.then(() => {
      if (!pendingUtterances.has(finish)) return;
      Speech.speak(text, {
        language: selectVoiceLanguage(Intl.DateTimeFormat().resolvedOptions().locale),
        rate: Math.min(MAX_RATE, Math.max(MIN_RATE, rate)),
        // The app's session is the one that ignores the silent switch and plays in the background.
        useApplicationAudioSession: true,
        onDone: finish,
        onStopped: finish,
        onError: finish,
      });
    });
  });
}

function stop(): void {
  Speech.stop().catch(() => undefined);
  pendingUtterances.forEach((finish) => finish());
}

export const speech: SpeechService = { speak, stop };
