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

/** Returns one persister for everything that the app stores. */
export function createPersistence(context: ControllerContext): RecordPersister {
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

  const persisters = [
    persist(bindSettings(stores.settings)),
    persist(bindFavourites(stores.favourites)),
    persist(bindStopNotes(stores.stopNotes)),
    persist(bindRecognitions(stores.recognitions)),
    persist(bindCurrentStop(stores.currentStop)),
    persist(bindWatch(stores.watch)),
    persist(bindFeedCache(queryClient, 'arrivals', stopArrivalsSchema, CACHED_ARRIVALS_STOP_COUNT)),
    persist(bindFeedCache(queryClient, 'routes', routeListSchema, CACHED_ROUTES_STOP_COUNT)),
  ];

  return {
    async synchronize() {
      await Promise.all(persisters.map((persister) => persister.synchronize()));
    },
    start() {
      const unsubscribes = persisters.map((persister) => persister.start());
      return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
    },
  };
}
