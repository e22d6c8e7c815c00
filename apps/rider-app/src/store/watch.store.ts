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
}

export function createWatchStore(): StoreApi<WatchStoreState> {
  return createStore<WatchStoreState>(() => ({ watch: null, requiresForeground: false }));
}

export function bindWatch(store: StoreApi<WatchStoreState>): RecordBinding<Watch> {
  return {
    key: 'buscue:watch',
    schema: watchSchema,
    getRecords() {
      const { watch } = store.getState();
      return watch ? [watch] : [];
    },
    restoreRecords([stored]) {
      if (!stored || isWatchExpired(stored, Date.now())) return;
      store.setState(({ watch }) => ({ watch: watch ?? stored }));
    },
    subscribe: store.subscribe,
  };
}
