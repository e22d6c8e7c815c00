import { isWatchExpired } from '@buscue/core';
import type { Watch } from '@buscue/types';
import { createStore, type StoreApi } from 'zustand';

import type { RecordBinding } from '../storage/record-persister';
import { watchSchema } from '../storage/records.schema';

export interface WatchStoreState {
  /** Null once the watch has ended. */
  watch: Watch | null;
  /** True when the watch would stop with the screen locked. Not stored. */
  requiresForeground: boolean;
  /** The id of the last watch whose arrival opened the camera. Not stored. */
  cameraOpenedWatchId: string | null;
}

export function createWatchStore(): StoreApi<WatchStoreState> {
  return createStore<WatchStoreState>(() => ({
    watch: null,
    requiresForeground: false,
    cameraOpenedWatchId: null,
  }));
}

export function bindWatch(store: StoreApi<WatchStoreState>): RecordBinding<Watch> {
  /** A watch of this launch has replaced the stored one, even if it has ended since. */
  let hasNewerWatch = false;
  return {
    key: 'buscue:watch',
    schema: watchSchema,
    getRecords() {
      const { watch } = store.getState();
      return watch ? [watch] : [];
    },
    restoreRecords([stored]) {
      if (!stored || hasNewerWatch || isWatchExpired(stored, Date.now())) return;
      store.setState({ watch: stored });
    },
    subscribe: (listener) =>
      store.subscribe(({ watch }) => {
        hasNewerWatch ||= watch !== null;
        listener();
      }),
  };
}
