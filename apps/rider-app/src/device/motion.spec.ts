import { Accelerometer, Gyroscope } from 'expo-sensors';
import { Platform } from 'react-native';
import { motion } from './motion';

jest.mock('expo-sensors', () => {
  const createSensor = () => ({
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  });
  return { Accelerometer: createSensor(), Gyroscope: createSensor() };
});

type Vector = [x: number, y: number, z: number];

/** Accelerations are written as Android reports them. iOS reports the opposite vector. */
const ACCELERATION_SIGN = Platform.OS === 'ios' ? -1 : 1;
const UPRIGHT: Vector = [0, 1, 0];

function subscribeToMotion() {
  const listener = jest.fn();
  motion.subscribe(listener);
  function emitReadings(readingCount: number, acceleration: Vector, rotationRadPerS = 0) {
    const [x = 0, y = 0, z = 0] = acceleration.map((value) => value * ACCELERATION_SIGN);
    const onRotation = jest.mocked(Gyroscope.addListener).mock.lastCall?.[0];
    const onAcceleration = jest.mocked(Accelerometer.addListener).mock.lastCall?.[0];
    for (let index = 0; index < readingCount; index += 1) {
      onRotation?.({ x: 0, y: rotationRadPerS, z: 0, timestamp: index });
      onAcceleration?.({ x, y, z, timestamp: index });
    }
  }
  return { emitReadings, getLastSample: () => listener.mock.lastCall?.[0] };
}

describe('motion', () => {
  it.each<[string, Vector, number]>([
    ['upright', UPRIGHT, 0],
    ['screen up', [0, 0, 1], -90],
    ['screen down', [0, 0, -1], 90],
    ['tilted towards the ground', [0, 0.7, 0.7], -45],
  ])('reports the pitch of a phone held %s', (_pose, acceleration, expectedDeg) => {
    const { emitReadings, getLastSample } = subscribeToMotion();

    emitReadings(5, acceleration);

    expect(getLastSample().pitchDeg).toBeCloseTo(expectedDeg);
  });

  it.each<[string, Vector, number]>([
    ['upright', UPRIGHT, 0],
    ['clockwise in landscape', [-1, 0, 0], 90],
  ])('reports the roll of a phone held %s', (_pose, acceleration, expectedDeg) => {
    const { emitReadings, getLastSample } = subscribeToMotion();

    emitReadings(5, acceleration);

    expect(getLastSample().rollDeg).toBeCloseTo(expectedDeg);
  });

  it('reports sustained rotation in degrees a second', () => {
    const { emitReadings, getLastSample } = subscribeToMotion();

    emitReadings(5, UPRIGHT, Math.PI / 2);

    expect(getLastSample().rotationDegPerS).toBeCloseTo(90);
  });

  it('ignores a single jolt', () => {
    const { emitReadings, getLastSample } = subscribeToMotion();
    emitReadings(5, UPRIGHT);
    const steadySample = getLastSample();

    emitReadings(2, [2, -1, 3], 8);

    expect(getLastSample()).toEqual(steadySample);
  });
});
