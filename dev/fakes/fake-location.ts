import type {
  BackgroundTaskOptions,
  BackgroundTaskService,
  LocationAvailability,
  LocationService,
} from '@buscue/rider-app/src/device/device.types';
import type { CompassHeading, LocationFix } from '@buscue/types';

import { getTownPosition } from './demo-town';
import { createObservableValue, type ObservableValue } from './observable-value';

const GUIDANCE_FIX_INTERVAL_MS = 1_000;

type FakePosition = Omit<LocationFix, 'timestampMs'>;

export interface FakeLocation extends LocationService {
  availability: LocationAvailability;
  /** `searching` gives no fix, and `error` fails the subscription. */
  position: ObservableValue<FakePosition | 'searching' | 'error'>;
  heading: ObservableValue<CompassHeading>;
  /** Moves the rider to `northM` and `eastM` from the town centre. */
  moveTo(northM: number, eastM: number, fields?: Partial<FakePosition>): void;
  getFix(): LocationFix | null;
}

function createPosition(northM: number, eastM: number): FakePosition {
  return { ...getTownPosition(northM, eastM), accuracyM: 5, courseDeg: null, speedMps: null };
}

export function createFakeLocation(): FakeLocation {
  const location: FakeLocation = {
    availability: 'precise',
    position: createObservableValue<FakePosition | 'searching' | 'error'>(createPosition(0, 0)),
    heading: createObservableValue<CompassHeading>({ headingDeg: 0, isReliable: true }),
    moveTo: (northM, eastM, fields) =>
      location.position.set({ ...createPosition(northM, eastM), ...fields }),
    getFix() {
      const position = location.position.get();
      return typeof position === 'string' ? null : { ...position, timestampMs: Date.now() };
    },
    getAvailability: async () => location.availability,
    watchPosition(mode, onFix, onError) {
      function reportPosition() {
        const fix = location.getFix();
        if (fix) onFix(fix);
        if (location.position.get() === 'error') onError();
      }
      const unsubscribe = location.position.subscribe(reportPosition);
      const interval =
        mode === 'guidance' ? setInterval(reportPosition, GUIDANCE_FIX_INTERVAL_MS) : undefined;
      return () => {
        unsubscribe();
        clearInterval(interval);
      };
    },
    watchHeading: (onHeading) => location.heading.subscribe(onHeading),
  };
  return location;
}

export interface FakeBackgroundTask extends BackgroundTaskService {
  /** False stands for Expo Go, or a platform that refuses the task. */
  isAvailable: boolean;
  /** The options of the running task. */
  runningOptions: BackgroundTaskOptions | null;
  /** Delivers one fix to the running task, as the system would. */
  deliverFix(): Promise<void>;
}

export function createFakeBackgroundTask(
  location: FakeLocation,
  hasPermission: () => boolean,
): FakeBackgroundTask {
  const task: FakeBackgroundTask = {
    isAvailable: true,
    runningOptions: null,
    async start(options) {
      const canRun = task.isAvailable && hasPermission() && location.availability === 'precise';
      task.runningOptions = canRun ? options : null;
      return canRun;
    },
    async stop() {
      task.runningOptions = null;
    },
    async deliverFix() {
      const fix = location.getFix();
      if (fix) await task.runningOptions?.onTick(fix);
    },
  };
  return task;
}
