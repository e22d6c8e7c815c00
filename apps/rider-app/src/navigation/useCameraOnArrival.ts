import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppStore, useRuntime } from '../runtime/runtime.hooks';
import type { AppStackParams } from './navigation.types';

/** A watch restored later than this after its bus was due is not arriving any more. */
const MAX_OVERDUE_MS = 120_000;

/** Opens the camera once a bus, when it is arriving and the rider has turned the setting on. */
export function useCameraOnArrival(navigation: NavigationContainerRef<AppStackParams>): void {
  const { services, stores } = useRuntime();
  const { busRecognizer } = services;
  const watch = useAppStore('watch', (state) => state.watch);
  const isEnabled = useAppStore('settings', (settings) => settings.openCameraOnArrival);
  const canOpen = useAppStore(
    'device',
    ({ isForeground, permissions }) => isForeground && permissions.camera === 'granted',
  );

  useEffect(() => {
    if (!isEnabled || !canOpen || !busRecognizer || !navigation.isReady()) return;
    if (watch?.state !== 'arriving' || !watch.trip) return;
    if (stores.watch.getState().cameraOpenedWatchId === watch.id) return;
    if (Date.now() - Date.parse(watch.trip.expectedAt) > MAX_OVERDUE_MS) return;
    // In the store, so that the recovery from a render error does not open the camera again.
    stores.watch.setState({ cameraOpenedWatchId: watch.id });
    // A rider who is showing the driver the number must not lose it.
    if (navigation.getCurrentRoute()?.name !== 'RouteSign') navigation.navigate('Recognition');
  }, [busRecognizer, canOpen, isEnabled, navigation, stores, watch]);
}
