import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import type { NetworkService } from './device.types';

/** An unknown state counts as connected, so that requests are still attempted. */
export const network: NetworkService = {
  subscribe(listener) {
    let needsInitialValue = true;
    const subscription = addNetworkStateListener(({ isConnected }) => {
      needsInitialValue = false;
      listener(isConnected ?? true);
    });
    void getNetworkStateAsync()
      .catch(() => null)
      .then((state) => {
        if (needsInitialValue) listener(state?.isConnected ?? true);
      });
    return () => {
      needsInitialValue = false;
      subscription.remove();
    };
  },
};
