import type { HapticPattern } from '@buscue/types';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';
import type { HapticsService } from './device.types';

const PULSE_COUNTS: Record<HapticPattern, number> = { match: 3, threshold: 2, 'non-match': 1 };
const LONG_PULSE_MS = 600;
const SHORT_PULSE_MS = 150;
const PULSE_GAP_MS = 250;
/** Start to start. An iOS motor pulse has a fixed duration of about 400 ms. */
const IOS_MOTOR_PERIOD_MS = 700;
const IMPACT_PERIOD_MS = 200;
const MATCH_DURATION_MS = PULSE_COUNTS.match * (LONG_PULSE_MS + PULSE_GAP_MS);

let pulseTimers: ReturnType<typeof setTimeout>[] = [];
let matchStartedAtMs = -Infinity;

function schedulePulses(pulseCount: number, periodMs: number, playPulse: () => void): void {
  playPulse();
  pulseTimers = Array.from({ length: pulseCount - 1 }, (_, index) =>
    setTimeout(playPulse, (index + 1) * periodMs),
  );
}

function playImpact(): void {
  impactAsync(ImpactFeedbackStyle.Heavy).catch(() => undefined);
}

function playMotorPattern(pattern: HapticPattern): void {
  const pulseCount = PULSE_COUNTS[pattern];
  if (Platform.OS === 'android') {
    // A native waveform needs no JavaScript timer, which the background would pause.
    const pulseMs = pattern === 'match' ? LONG_PULSE_MS : SHORT_PULSE_MS;
    const pulses = Array.from({ length: pulseCount }, (_, index) => [
      index === 0 ? 0 : PULSE_GAP_MS,
      pulseMs,
    ]);
    Vibration.vibrate(pulses.flat());
    return;
  }
  // On iOS `cancel()` leaves an array pattern's first timer running, which corrupts the next count.
  schedulePulses(pulseCount, IOS_MOTOR_PERIOD_MS, () => Vibration.vibrate());
}

function play(pattern: HapticPattern, requiresMotor: boolean): void {
  // A truncated match would be felt as another pattern.
  const matchAgeMs = Date.now() - matchStartedAtMs;
  if (matchAgeMs >= 0 && matchAgeMs < MATCH_DURATION_MS) return;
  if (pattern === 'match') matchStartedAtMs = Date.now();

  pulseTimers.forEach((timer) => clearTimeout(timer));
  Vibration.cancel();
  if (pattern === 'match' || requiresMotor) playMotorPattern(pattern);
  else schedulePulses(PULSE_COUNTS[pattern], IMPACT_PERIOD_MS, playImpact);
}

export const haptics: HapticsService = { play };
