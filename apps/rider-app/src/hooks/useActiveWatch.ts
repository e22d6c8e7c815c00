import type { Watch } from '@buscue/types';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useAppNavigation } from '../navigation/navigation.types';
import { useAppStore } from '../runtime/runtime.hooks';

/**
 * For a screen that exists only during a watch: returns to Home when the watch ends, and keeps
 * returning the last watch while the screen slides away.
 */
export function useActiveWatch(): Watch | null {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const watch = useAppStore('watch', (state) => state.watch);
  const [lastWatch, setLastWatch] = useState(watch);
  if (watch && watch !== lastWatch) setLastWatch(watch);

  useEffect(() => {
    if (!watch && isFocused) navigation.popTo('Home');
  }, [isFocused, navigation, watch]);
  return watch ?? lastWatch;
}
