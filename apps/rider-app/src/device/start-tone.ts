import { createAudioPlayer } from 'expo-audio';
import startTone from '../../assets/recording-start.wav';

/** The tone lasts 220 ms. A player that fails to load never reports its end. */
const TONE_TIMEOUT_MS = 1200;

/** Resolves when the tone has ended. The caller holds the audio session. */
export async function playStartTone(): Promise<void> {
  // By default iOS deactivates the session 100 ms after playback, which would end the recording.
  const player = createAudioPlayer(startTone, { keepAudioSessionActive: true });
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    await new Promise<void>((resolve) => {
      timer = setTimeout(resolve, TONE_TIMEOUT_MS);
      player.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
        if (didJustFinish) resolve();
      });
      player.play();
    });
  } finally {
    clearTimeout(timer);
    player.remove();
    player.release();
  }
}
