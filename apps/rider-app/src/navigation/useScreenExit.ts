import { useEffect } from 'react';

import { useRuntime } from '../runtime/runtime.hooks';
import { useAppNavigation } from './navigation.types';

/** Returns the function that goes back. However the screen is left, what it was saying stops. */
export function useScreenExit(): () => void {
  const navigation = useAppNavigation();
  const { announcer } = useRuntime();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        announcer.cancel('screen', 'notice', 'hint', 'detection', 'sample'),
      ),
    [announcer, navigation],
  );
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
