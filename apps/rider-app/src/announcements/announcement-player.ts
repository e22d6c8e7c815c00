import { selectOutputChannel, type Announcement, type AnnouncementPlayer } from '@buscue/core';
import type { HapticPattern } from '@buscue/types';

import type { DeviceServices } from '../device/device.types';
import type { AppStores } from '../store/app-stores';

/** The next message waits this long, so that two patterns never merge into a third. */
const HAPTIC_DURATIONS_MS: Record<HapticPattern, number> = {
  match: 2_800,
  threshold: 1_500,
  'non-match': 800,
};

const SPEECH_START_TIMEOUT_MS = 3_000;
/** About twice the time that a character takes at rate 1. */
const SPEECH_TIMEOUT_PER_CHARACTER_MS = 140;
/** A timer that fires later than this was suspended with the app. */
const MAX_TIMER_LAG_MS = 2_000;

/** Delivers one announcement at a time by speech or screen reader, and by vibration. */
export function createAnnouncementPlayer(
  { speech, haptics, screenReader }: DeviceServices,
  stores: AppStores,
): AnnouncementPlayer {
  let timers: ReturnType<typeof setTimeout>[] = [];

  function waitFor(delayMs: number) {
    return new Promise<'elapsed'>((resolve) => {
      timers.push(setTimeout(() => resolve('elapsed'), delayMs));
    });
  }

  function clearTimers() {
    timers.forEach(clearTimeout);
    timers = [];
  }

  async function speakAloud(text: string) {
    const { speechRate } = stores.settings.getState();
    const timeoutMs =
      SPEECH_START_TIMEOUT_MS + (text.length * SPEECH_TIMEOUT_PER_CHARACTER_MS) / speechRate;
    const deadlineMs = Date.now() + timeoutMs;
    const utterance = speech.speak(text, speechRate).catch(() => 'failed' as const);
    const result = await Promise.race([utterance, waitFor(timeoutMs)]);
    if (result === undefined) return;
    if (result === 'elapsed') speech.stop();
    // The engine may have said nothing, and a repetition is better than silence.
    const isCurrent = Date.now() - deadlineMs < MAX_TIMER_LAG_MS;
    if (isCurrent && stores.device.getState().isScreenReaderOn) screenReader.announce(text, false);
  }

  async function deliverText({ kind, text }: Announcement) {
    const { voiceOn } = stores.settings.getState();
    const channel = selectOutputChannel(kind, { ...stores.device.getState(), isVoiceOn: voiceOn });
    if (channel === 'voice') await speakAloud(text);
    if (channel === 'screen-reader') {
      screenReader.announce(text, kind === 'match' || kind === 'arriving');
    }
  }

  async function vibrate({ haptic }: Announcement) {
    if (!haptic || !stores.settings.getState().hapticsOn) return;
    const { isCameraOpen, isForeground } = stores.device.getState();
    haptics.play(haptic, isCameraOpen || !isForeground);
    await waitFor(HAPTIC_DURATIONS_MS[haptic]);
  }

  return {
    async play(announcement) {
      clearTimers();
      await Promise.all([vibrate(announcement), deliverText(announcement)]);
    },
    stop() {
      clearTimers();
      speech.stop();
    },
  };
}
