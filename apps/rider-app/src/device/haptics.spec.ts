import { impactAsync } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';
import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Heavy: 'heavy' },
  impactAsync: jest.fn(async () => undefined),
}));

const DEFAULT_PULSE_MS = 400;
const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation();
jest.spyOn(Vibration, 'cancel').mockImplementation();

/** Runs the remaining timers and returns the duration of every motor pulse. */
function collectMotorPulsesMs(): number[] {
  jest.runAllTimers();
  return vibrate.mock.calls.flatMap(([pattern = DEFAULT_PULSE_MS]) =>
    Array.isArray(pattern) ? pattern.filter((_, index) => index % 2 === 1) : [pattern],
  );
}

jest.useFakeTimers();

beforeEach(() => {
  jest.advanceTimersByTime(60_000);
  jest.clearAllMocks();
});

describe('haptics', () => {
  it.each([false, true])('plays a match as 3 long pulses with requiresMotor %s', (isRequired) => {
    haptics.play('match', isRequired);

    expect(collectMotorPulsesMs().map((pulseMs) => pulseMs >= 400)).toEqual([true, true, true]);
  });

  describe.each([
    ['threshold', 2],
    ['non-match', 1],
  ] as const)('%s', (pattern, pulseCount) => {
    it(`has ${pulseCount} impacts by default`, () => {
      haptics.play(pattern, false);
      jest.runAllTimers();

      expect(impactAsync).toHaveBeenCalledTimes(pulseCount);
    });

    it(`has ${pulseCount} motor pulses when the motor is required`, () => {
      haptics.play(pattern, true);

      expect(collectMotorPulsesMs()).toHaveLength(pulseCount);
    });
  });

  it('needs no timer for a motor pattern on Android', () => {
    haptics.play('threshold', true);

    expect(jest.getTimerCount()).toBe(Platform.OS === 'android' ? 0 : 1);
  });

  it('plays exactly 3 pulses for a match that interrupts another pattern', () => {
    haptics.play('threshold', true);
    jest.advanceTimersByTime(300);
    vibrate.mockClear();

    haptics.play('match', true);

    expect(collectMotorPulsesMs()).toHaveLength(3);
  });

  it('does not let another pattern truncate a match', () => {
    haptics.play('match', true);
    jest.advanceTimersByTime(300);

    haptics.play('non-match', true);

    expect(collectMotorPulsesMs()).toHaveLength(3);
  });
});
