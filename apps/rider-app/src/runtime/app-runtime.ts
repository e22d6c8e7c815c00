import { createArrivalsFeed, createFeedQueryClient } from '@buscue/api-client/queries';

import { createAnnouncer } from '../announcements/announcer';
import type { Unsubscribe } from '../device/device.types';
import { createLocationController, type LocationController } from '../location/location-controller';
import { createStopSelector, type StopSelector } from '../location/stop-selector';
import { createPersistence } from '../storage/persistence';
import { createAppStores } from '../store/app-stores';
import type { DeviceState } from '../store/device.store';
import { createWatchController, type WatchController } from '../watch/watch-controller';
import type { AppServices } from './app-services';
import type { ControllerContext } from './controller-context';
import { createPermissionController, type PermissionController } from './permission-controller';

/** Everything that runs outside React, and so outlives any screen. */
export interface AppRuntime extends ControllerContext {
  permissionController: PermissionController;
  stopSelector: StopSelector;
  locationController: LocationController;
  watchController: WatchController;
  /** Retries the reads and writes that failed. */
  synchronizeStorage(): Promise<void>;
  overwriteRiderData(): void;
  /** Loads the stored records, then starts the controllers. */
  start(): Unsubscribe;
}

export function createAppRuntime(services: AppServices): AppRuntime {
  const stores = createAppStores();
  const queryClient = createFeedQueryClient(() => stores.device.getState().isConnected);
  const arrivalsFeed = createArrivalsFeed(queryClient, services.arrivalSource);
  const announcer = createAnnouncer(services, stores);
  const context = { services, stores, queryClient, arrivalsFeed, announcer };

  const persistence = createPersistence(context);
  const permissionController = createPermissionController(services.permissions, stores.device);
  const watchController = createWatchController(context);
  const stopSelector = createStopSelector(context);
  const locationController = createLocationController(
    context,
    stopSelector,
    watchController.reportFix,
  );

  function handleDeviceChange(device: DeviceState, previous: DeviceState) {
    const hasReturned = device.isForeground && !previous.isForeground;
    const hasReconnected = device.isConnected && !previous.isConnected;
    if (hasReturned || hasReconnected) arrivalsFeed.expire();
    if (hasReturned) void permissionController.refreshStatuses();
    if (hasReconnected) {
      void queryClient.refetchQueries({
        type: 'active',
        predicate: ({ state }) => state.status === 'error',
      });
    }
    if (device.isForeground === previous.isForeground) return;
    // In a pocket, a sample of the match pattern would be taken for a match.
    announcer.cancel('sample');
    void persistence.synchronize();
  }

  function start() {
    let isStopped = false;
    const unsubscribes = [
      services.appState.subscribe((isForeground) => stores.device.setState({ isForeground })),
      services.network.subscribe((isConnected) => stores.device.setState({ isConnected })),
      services.screenReader.subscribe((isScreenReaderOn) =>
        stores.device.setState({ isScreenReaderOn }),
      ),
      stores.device.subscribe(handleDeviceChange),
    ];
    void Promise.all([persistence.synchronize(), permissionController.refreshStatuses()]).then(
      () => {
        if (isStopped) return;
        unsubscribes.push(persistence.start(), watchController.start(), locationController.start());
        stores.device.setState({ isReady: true });
      },
    );
    return () => {
      isStopped = true;
      unsubscribes.forEach((unsubscribe) => unsubscribe());
      announcer.clear();
      void queryClient.cancelQueries();
    };
  }

  return {
    ...context,
    permissionController,
    stopSelector,
    locationController,
    watchController,
    synchronizeStorage: persistence.synchronize,
    overwriteRiderData: persistence.overwriteRiderData,
    start,
  };
}
