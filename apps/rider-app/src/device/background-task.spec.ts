import { isRunningInExpoGo } from 'expo';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import appConfig from '../../app.json';
import { backgroundTask } from './background-task';
import type { BackgroundTaskOptions } from './device.types';
import { MAX_BUSY_PERIOD_MS } from './task-execution-limit';
import { createDeferred, flushPromises } from './test-support/async';
import { buildPosition } from './test-support/position';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4, BestForNavigation: 6 },
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const native = jest.mocked(Location);
const executor = jest.mocked(defineTask).mock.lastCall?.[1];
let isNativeTaskRegistered = false;

function buildOptions(overrides: Partial<BackgroundTaskOptions> = {}): BackgroundTaskOptions {
  return {
    notificationTitle: 'Watching bus 720',
    notificationBody: 'Market Street',
    onTick: jest.fn(async () => undefined),
    ...overrides,
  };
}

async function executeTask(locations: Location.LocationObject[] | null = [buildPosition()]) {
  await executor?.({
    data: locations ? { locations } : {},
    error: locations ? null : { code: 0, message: 'location unknown' },
    executionInfo: { eventId: '1', taskName: 'buscue-watch' },
  });
}

function mockPermission(response: object): void {
  native.getForegroundPermissionsAsync.mockResolvedValue(
    response as Location.LocationPermissionResponse,
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  mockPermission({ granted: true });
  native.hasServicesEnabledAsync.mockResolvedValue(true);
  native.hasStartedLocationUpdatesAsync.mockImplementation(async () => isNativeTaskRegistered);
  native.startLocationUpdatesAsync.mockImplementation(async () => {
    isNativeTaskRegistered = true;
  });
  native.stopLocationUpdatesAsync.mockImplementation(async () => {
    isNativeTaskRegistered = false;
  });
});

afterEach(async () => {
  await backgroundTask.stop();
});

describe('backgroundTask.start', () => {
  it('resolves with true once the task is registered', async () => {
    await expect(backgroundTask.start(buildOptions())).resolves.toBe(true);
  });

  it('requests fixes for a rider who stands still', async () => {
    await backgroundTask.start(buildOptions());

    const options = native.startLocationUpdatesAsync.mock.lastCall?.[1];
    expect(options).toMatchObject({ pausesUpdatesAutomatically: false, timeInterval: 5000 });
    expect(options?.distanceInterval).toBe(Platform.OS === 'android' ? 0 : undefined);
  });

  it("has the permission that the task manager's persisted jobs require", () => {
    expect(appConfig.expo.android.permissions).toContain(
      'android.permission.RECEIVE_BOOT_COMPLETED',
    );
  });

  it.each<[string, () => unknown]>([
    ['in Expo Go', () => jest.mocked(isRunningInExpoGo).mockReturnValue(true)],
    ['without permission', () => mockPermission({ granted: false })],
    ['while location is off', () => native.hasServicesEnabledAsync.mockResolvedValue(false)],
    [
      'with approximate location',
      () => mockPermission({ granted: true, android: { accuracy: 'coarse' } }),
    ],
    [
      'when the platform refuses',
      () => native.startLocationUpdatesAsync.mockRejectedValue(new Error('not allowed')),
    ],
  ])('resolves with false %s', async (_condition, arrange) => {
    arrange();

    await expect(backgroundTask.start(buildOptions())).resolves.toBe(false);
  });

  it('keeps a running task when it is repeated', async () => {
    await backgroundTask.start(buildOptions());
    await backgroundTask.start(buildOptions());

    expect(native.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  it('resolves with true when only the update of a running task is refused', async () => {
    await backgroundTask.start(buildOptions());
    native.startLocationUpdatesAsync.mockRejectedValue(new Error('not in the foreground'));

    await expect(backgroundTask.start(buildOptions())).resolves.toBe(true);
  });

  it('updates a changed notification', async () => {
    await backgroundTask.start(buildOptions());
    await backgroundTask.start(buildOptions({ notificationTitle: 'Watching bus 401' }));

    const options = native.startLocationUpdatesAsync.mock.lastCall?.[1];
    expect(options?.foregroundService?.notificationTitle).toBe('Watching bus 401');
  });

  it('ends running when it overlaps an earlier stop', async () => {
    await backgroundTask.start(buildOptions());

    const stopping = backgroundTask.stop();
    await Promise.resolve();
    await Promise.all([stopping, backgroundTask.start(buildOptions())]);

    expect(isNativeTaskRegistered).toBe(true);
  });
});

describe('backgroundTask.stop', () => {
  it('ends stopped when it overlaps a native start', async () => {
    const registration = createDeferred();
    native.startLocationUpdatesAsync.mockImplementation(async () => {
      await registration.promise;
      isNativeTaskRegistered = true;
    });
    const starting = backgroundTask.start(buildOptions());
    await flushPromises();

    const stopping = backgroundTask.stop();
    registration.resolve(undefined);
    await Promise.all([starting, stopping]);

    expect(isNativeTaskRegistered).toBe(false);
  });

  it('stops a task left by an earlier launch', async () => {
    isNativeTaskRegistered = true;

    await backgroundTask.stop();

    expect(isNativeTaskRegistered).toBe(false);
  });

  it('resolves when the platform rejects', async () => {
    native.hasStartedLocationUpdatesAsync.mockRejectedValueOnce(new Error('unavailable'));

    await expect(backgroundTask.stop()).resolves.toBeUndefined();
  });

  it('ends the ticks', async () => {
    const options = buildOptions();
    await backgroundTask.start(options);
    await executeTask();

    await backgroundTask.stop();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(options.onTick).toHaveBeenCalledTimes(1);
  });
});

describe('the task executor', () => {
  it('passes the newest fix of a batch to the last handler', async () => {
    const options = buildOptions();
    await backgroundTask.start(buildOptions());
    await backgroundTask.start(options);

    await executeTask([buildPosition({ latitude: 1 }), buildPosition({ latitude: 2 })]);

    expect(jest.mocked(options.onTick).mock.calls).toEqual([[expect.objectContaining({ lat: 2 })]]);
  });

  it('ticks with the last fix after a location error', async () => {
    const options = buildOptions();
    await backgroundTask.start(options);
    await executeTask();

    await executeTask(null);

    expect(options.onTick).toHaveBeenCalledTimes(2);
  });

  it('keeps ticking when fixes stop', async () => {
    const options = buildOptions();
    await backgroundTask.start(options);
    await executeTask();

    await jest.advanceTimersByTimeAsync(21_000);

    expect(options.onTick).toHaveBeenCalledTimes(4);
  });

  it('stays pending while onTick runs', async () => {
    const tick = createDeferred();
    const onFinish = jest.fn();
    await backgroundTask.start(buildOptions({ onTick: () => tick.promise }));

    void executeTask().then(onFinish);
    await jest.advanceTimersByTimeAsync(90_000);

    expect(onFinish).not.toHaveBeenCalled();
    tick.resolve(undefined);
  });

  it('finishes all overlapping executions together at the busy period limit', async () => {
    const onFinish = jest.fn();
    await backgroundTask.start(buildOptions({ onTick: () => createDeferred().promise }));

    void executeTask().then(onFinish);
    await jest.advanceTimersByTimeAsync(MAX_BUSY_PERIOD_MS - 1000);
    void executeTask().then(onFinish);
    await jest.advanceTimersByTimeAsync(1000);

    expect(onFinish).toHaveBeenCalledTimes(2);
  });

  it('stops a task that has no handler', async () => {
    isNativeTaskRegistered = true;

    await executeTask();

    expect(isNativeTaskRegistered).toBe(false);
  });
});
