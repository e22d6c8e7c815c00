import type { LocationFix } from '@buscue/types';
import { isRunningInExpoGo } from 'expo';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import type { BackgroundTaskOptions, BackgroundTaskService } from './device.types';
import { location, toLocationFix } from './location';
import { createSerialQueue } from './serial-queue';
import { limitTaskExecution } from './task-execution-limit';

const TASK_NAME = 'buscue-watch';
const FIX_INTERVAL_MS = 5000;
/** Longer than `FIX_INTERVAL_MS`, so that it elapses only when fixes stop. */
const FALLBACK_TICK_DELAY_MS = 7000;
/** Thins out iOS's one fix a second in the background, without delaying Android's fixes. */
const MIN_BACKGROUND_INTERVAL_MS = 3000;

const enqueueOperation = createSerialQueue();
/** The options of the last call, or null if that call was `stop`. */
let requestedOptions: BackgroundTaskOptions | null = null;
/** False for a task that an earlier launch registered. */
let isRegistered = false;
let lastFix: LocationFix | null = null;
let fallbackTimer: ReturnType<typeof setTimeout> | undefined;

function createTaskOptions(options: BackgroundTaskOptions): Location.LocationTaskOptions {
  return {
    accuracy: Location.Accuracy.High,
    timeInterval: FIX_INTERVAL_MS,
    // No distance filter. Android's default is 50 m, and iOS's is `kCLDistanceFilterNone`.
    ...(Platform.OS === 'android' && { distanceInterval: 0 }),
    deferredUpdatesDistance: 0,
    deferredUpdatesInterval: MIN_BACKGROUND_INTERVAL_MS,
    // The native default is true, which suspends the app once the rider stands still.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: options.notificationTitle,
      notificationBody: options.notificationBody,
      // expo-speech shuts down with the activity, so a surviving service could announce nothing.
      killServiceOnDestroy: true,
    },
  };
}

async function canReceiveFixes(): Promise<boolean> {
  const { granted } = await Location.getForegroundPermissionsAsync();
  // Android registers the task without an error while location is off. Approximate location
  // gives only a few fixes an hour.
  return granted && (await location.getAvailability()) === 'precise';
}

async function unregisterTask(): Promise<void> {
  isRegistered = false;
  lastFix = null;
  clearTimeout(fallbackTimer);
  if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(TASK_NAME);
  }
}

/** Registering again updates the task, and restores an Android service that was stopped. */
async function registerTask(options: BackgroundTaskOptions): Promise<void> {
  await Location.startLocationUpdatesAsync(TASK_NAME, createTaskOptions(options));
  isRegistered = true;
}

/** Brings the native task to the state of the last call, and resolves with whether it runs. */
function synchronizeTask(): Promise<boolean> {
  return enqueueOperation(async () => {
    if (isRunningInExpoGo()) return false;
    const options = requestedOptions;
    try {
      if (options && (await canReceiveFixes())) await registerTask(options);
      else await unregisterTask();
    } catch {
      // A refused update leaves an earlier registration running, so the result below still holds.
    }
    return isRegistered;
  });
}

async function runTick(): Promise<void> {
  if (!requestedOptions || !lastFix) return;
  // iOS keeps timers running while the task is registered, so ticks outlast a loss of signal.
  clearTimeout(fallbackTimer);
  fallbackTimer = setTimeout(() => runTick().catch(() => undefined), FALLBACK_TICK_DELAY_MS);
  await requestedOptions.onTick(lastFix);
}

// Module scope, because the system can start the bundle for this task without mounting a view.
defineTask<{ locations?: Location.LocationObject[] } | null>(TASK_NAME, async ({ data }) => {
  if (!requestedOptions) {
    await synchronizeTask();
    return;
  }
  const position = data?.locations?.at(-1);
  if (position) lastFix = toLocationFix(position);
  // Android runs timers in the background only while this promise is pending.
  await limitTaskExecution(runTick());
});

export const backgroundTask: BackgroundTaskService = {
  start(options) {
    requestedOptions = options;
    return synchronizeTask();
  },
  async stop() {
    requestedOptions = null;
    await synchronizeTask();
  },
};
