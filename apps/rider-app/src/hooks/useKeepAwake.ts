import { useEffect } from 'react';

import { useRuntime } from '../runtime/runtime.hooks';

/** Keeps the screen on while the calling component is mounted. */
export function useKeepAwake(): void {
  const { keepAwake } = useRuntime().services;
  useEffect(() => keepAwake.acquire(), [keepAwake]);
}
