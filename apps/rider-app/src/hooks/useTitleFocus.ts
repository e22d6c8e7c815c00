import { useEffect, useRef } from 'react';
import type { Text } from 'react-native';

import { useRuntime } from '../runtime/runtime.hooks';

/** A screen reader ignores a focus request during a screen transition. */
export const TITLE_FOCUS_DELAY_MS = 450;

/** Returns the ref of a title that takes screen reader focus when `isActive` becomes true. */
export function useTitleFocus(isActive: boolean) {
  const { screenReader } = useRuntime().services;
  const titleRef = useRef<Text>(null);
  useEffect(() => {
    if (!isActive) return;
    const timer = setTimeout(() => {
      if (titleRef.current) screenReader.focus(titleRef.current);
    }, TITLE_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isActive, screenReader]);
  return titleRef;
}
