import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { location, toLocationFix } from './location';
import { flushPromises } from './test-support/async';
import { buildPosition } from './test-support/position';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4, BestForNavigation: 6 },
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const native = jest.mocked(Location);
const remove = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  native.watchPositionAsync.mockResolvedValue({ remove });
  native.watchHeadingAsync.mockResolvedValue({ remove });
});

describe('location.getAvailability', () => {
  it.each([
    ['off', false, {}],
    ['approximate', true, { ios: { accuracy: 'reduced' } }],
    ['approximate', true, { android: { accuracy: 'coarse' } }],
    ['precise', true, { ios: { accuracy: 'full' } }],
    ['precise', true, { android: { accuracy: 'fine' } }],
  ])('is %s with services %s and permission %j', async (expected, isEnabled, permission) => {
    native.hasServicesEnabledAsync.mockResolvedValue(isEnabled);
    native.getForegroundPermissionsAsync.mockResolvedValue(
      permission as Location.LocationPermissionResponse,
    );

    await expect(location.getAvailability()).resolves.toBe(expected);
  });
});

describe('location.watchPosition', () => {
  it('reports fixes in the data model', () => {
    const onFix = jest.fn();
    location.watchPosition('guidance', onFix, jest.fn());

    native.watchPositionAsync.mock.lastCall?.[1](buildPosition());

    expect(onFix).toHaveBeenCalledWith({
      lat: 47.6,
      lon: -122.3,
      accuracyM: 8,
      courseDeg: 90,
      speedMps: 1.2,
      timestampMs: 1000,
    });
  });

  it('reports a watch that fails to start', async () => {
    const onError = jest.fn();
    native.watchPositionAsync.mockRejectedValue(new Error('unauthorized'));

    location.watchPosition('nearby', jest.fn(), onError);
    await flushPromises();

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('removes a subscription that is cancelled before it starts', async () => {
    location.watchPosition('nearby', jest.fn(), jest.fn())();
    await flushPromises();

    expect(remove).toHaveBeenCalledTimes(1);
  });

  it('drops a fix that arrives after cancellation', () => {
    const onFix = jest.fn();
    location.watchPosition('nearby', onFix, jest.fn())();

    native.watchPositionAsync.mock.lastCall?.[1](buildPosition());

    expect(onFix).not.toHaveBeenCalled();
  });
});

describe('toLocationFix', () => {
  it("treats the platform's sentinel as an unknown accuracy and course", () => {
    const sentinel = Platform.OS === 'ios' ? -1 : 0;

    const fix = toLocationFix(buildPosition({ accuracy: sentinel, heading: sentinel }));

    expect(fix).toMatchObject({ accuracyM: Infinity, courseDeg: null });
  });
});

describe('location.watchHeading', () => {
  it.each([
    ['a calibrated heading as reliable', 40, 3, { headingDeg: 40, isReliable: true }],
    ['an uncalibrated heading as unreliable', 40, 1, { headingDeg: 40, isReliable: false }],
    ['a magnetic-only heading as unreliable', -1, 3, { headingDeg: 5, isReliable: false }],
    ['a negative heading from 0 to 360', -8, 3, { headingDeg: 352, isReliable: true }],
  ])('reports %s', (_description, trueHeading, accuracy, expected) => {
    const onHeading = jest.fn();
    location.watchHeading(onHeading);

    native.watchHeadingAsync.mock.lastCall?.[0]({ trueHeading, accuracy, magHeading: 5 });

    expect(onHeading).toHaveBeenCalledWith(expected);
  });
});
