import { useIsFocused } from '@react-navigation/native';

import { useAppStore } from '../runtime/runtime.hooks';

/** True while this screen is on top and the app is in the foreground. */
export function useIsVisible(): boolean {
  const isFocused = useIsFocused();
  return useAppStore('device', ({ isForeground }) => isForeground) && isFocused;
}
