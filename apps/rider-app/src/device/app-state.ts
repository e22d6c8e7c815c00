import { AppState } from 'react-native';
import type { AppStateService } from './device.types';

/** iOS is `inactive` under a permission prompt or Control Centre, which counts as foreground. */
export const appState: AppStateService = {
  subscribe(listener) {
    let isForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', (status) => {
      if (isForeground === (status !== 'background')) return;
      isForeground = !isForeground;
      listener(isForeground);
    });
    listener(isForeground);
    return () => subscription.remove();
  },
};
