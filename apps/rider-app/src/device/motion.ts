import type { MotionSample } from '@buscue/types';
import { Accelerometer, Gyroscope } from 'expo-sensors';
import { Platform } from 'react-native';
import type { MotionService } from './device.types';

interface Vector {
  x: number;
  y: number;
  z: number;
}

/** Android 12 and later deliver about one reading every 200 ms, whatever is requested. */
const UPDATE_INTERVAL_MS = 100;
/** The median of 5 readings ignores a jolt that spans 2 of them. */
const WINDOW_LENGTH = 5;
const DEGREES_PER_RADIAN = 180 / Math.PI;
/** At rest, Android's acceleration points away from the ground and iOS's points towards it. */
const UPWARD_SIGN = Platform.OS === 'ios' ? -1 : 1;

function appendReading<Reading>(readings: Reading[], reading: Reading): Reading[] {
  return [...readings, reading].slice(-WINDOW_LENGTH);
}

function computeMedian(values: number[]): number {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;
}

/** On both platforms x points to the screen's right, y to its top, and the rear camera along -z. */
function computeSample(accelerations: Vector[], rotationsRadPerS: number[]): MotionSample {
  const computeUpward = (axis: keyof Vector) =>
    UPWARD_SIGN * computeMedian(accelerations.map((acceleration) => acceleration[axis]));
  const [x, y, z] = [computeUpward('x'), computeUpward('y'), computeUpward('z')];
  return {
    pitchDeg: Math.atan2(-z, Math.hypot(x, y)) * DEGREES_PER_RADIAN,
    rollDeg: Math.atan2(-x, y) * DEGREES_PER_RADIAN,
    rotationDegPerS: computeMedian(rotationsRadPerS) * DEGREES_PER_RADIAN,
  };
}

/** These two sensors need no permission. Without a gyroscope, `rotationDegPerS` is 0. */
export const motion: MotionService = {
  subscribe(listener) {
    let accelerations: Vector[] = [];
    let rotationsRadPerS = new Array<number>(WINDOW_LENGTH).fill(0);

    Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
    Gyroscope.setUpdateInterval(UPDATE_INTERVAL_MS);
    const gyroscopeSubscription = Gyroscope.addListener(({ x, y, z }) => {
      rotationsRadPerS = appendReading(rotationsRadPerS, Math.hypot(x, y, z));
    });
    const accelerometerSubscription = Accelerometer.addListener((acceleration) => {
      accelerations = appendReading(accelerations, acceleration);
      if (accelerations.length < WINDOW_LENGTH) return;
      listener(computeSample(accelerations, rotationsRadPerS));
    });

    return () => {
      gyroscopeSubscription.remove();
      accelerometerSubscription.remove();
    };
  },
};
