import type { ControllerContext } from '../runtime/controller-context';
import { bindCurrentStop } from '../store/current-stop.store';
import { bindFavourites } from '../store/favourites.store';
import { bindRecognitions } from '../store/recognitions.store';
import { bindSettings } from '../store/settings.store';
import { bindStopNotes } from '../store/stop-notes.store';
import { bindWatch } from '../store/watch.store';
import { bindFeedCache } from './feed-cache-binding';
import {
  createRecordPersister,
  type RecordBinding,
  type RecordPersister,
} from './record-persister';
import { routeListSchema, stopArrivalsSchema } from './records.schema';

export const STORAGE_FAILURE_TEXT = 'Changes are not being saved';

const CACHED_ARRIVALS_STOP_COUNT = 3;
const CACHED_ROUTES_STOP_COUNT = 20;

/** Keeps everything that the app stores in step with memory. */
export interface Persistence extends Pick<RecordPersister, 'synchronize' | 'start'> {
  /** Overwrites the keys that "Clear" empties, so that a later read cannot restore them. */
  overwriteRiderData(): void;
}

export function createPersistence(context: ControllerContext): Persistence {
  const { services, stores, queryClient, announcer } = context;
  const failedKeys = new Set<string>();

  function recordResult(key: string, hasFailed: boolean) {
    if (hasFailed) failedKeys.add(key);
    else failedKeys.delete(key);
    const hasStorageFailure = failedKeys.size > 0;
    if (hasStorageFailure === stores.device.getState().hasStorageFailure) return;
    stores.device.setState({ hasStorageFailure });
    if (hasStorageFailure) announcer.enqueue({ kind: 'notice', text: STORAGE_FAILURE_TEXT });
  }

  function persist<Value>(binding: RecordBinding<Value>) {
    return createRecordPersister(services.storage, binding, recordResult);
  }

  const riderDataPersisters = [
    persist(bindFavourites(stores.favourites)),
    persist(bindStopNotes(stores.stopNotes)),
    persist(bindRecognitions(stores.recognitions)),
    persist(bindFeedCache(queryClient, 'arrivals', stopArrivalsSchema, CACHED_ARRIVALS_STOP_COUNT)),
    persist(bindFeedCache(queryClient, 'routes', routeListSchema, CACHED_ROUTES_STOP_COUNT)),
  ];
  const persisters = [
    persist(bindSettings(stores.settings)),
    persist(bindCurrentStop(stores.currentStop)),
    persist(bindWatch(stores.watch)),
    ...riderDataPersisters,
  ];

  return {
    overwriteRiderData: () =>
      riderDataPersisters.forEach((persister) => void persister.overwrite()),
    async synchronize() {
      await Promise.all(persisters.map((persister) => persister.read()));
      await Promise.all(persisters.map((persister) => persister.synchronize()));
    },
    start() {
      const unsubscribes = persisters.map((persister) => persister.start());
      return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
    },
  };
}
