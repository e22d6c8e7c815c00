import { reloadAppAsync } from 'expo';
import { getAvailableVoicesAsync } from 'expo-speech';
import { Platform } from 'react-native';
import { appState } from './app-state';
import type { Unsubscribe } from './device.types';

/**
 * On Android, expo-speech shuts its engine down when the activity is destroyed and never creates
 * another. If the process survives, as after a change of system font size, every later utterance
 * is dropped without a callback. Listing the voices then fails, and a reload recreates the module.
 */
export function monitorSpeechEngine(): Unsubscribe {
  if (Platform.OS !== 'android') return () => undefined;
  let hasListedVoices = false;

  async function checkEngine(): Promise<void> {
    try {
      const voices = await getAvailableVoicesAsync();
      hasListedVoices ||= voices.length > 0;
    } catch {
      // An engine that never lists its voices must not cause a reload loop.
      if (hasListedVoices) await reloadAppAsync('The text-to-speech engine was shut down');
    }
  }

  return appState.subscribe((isForeground) => {
    if (isForeground) checkEngine().catch(() => undefined);
  });
}
