import type { OverrideProgress } from '@buscue/core';
import type { Stop } from '@buscue/types';
import { createStore, type StoreApi } from 'zustand';

import type { RecordBinding } from '../storage/record-persister';
import { currentStopSchema } from '../storage/records.schema';

export interface StopSelection {
  stop: Stop;
  /** Set while the stop is the rider's own choice. */
  overrideProgress: OverrideProgress | null;
}

export interface CurrentStopState {
  selection: StopSelection | null;
}

export function createCurrentStopStore(): StoreApi<CurrentStopState> {
  return createStore<CurrentStopState>(() => ({ selection: null }));
}

export function bindCurrentStop(store: StoreApi<CurrentStopState>): RecordBinding<StopSelection> {
  return {
    key: 'buscue:current-stop',
    schema: currentStopSchema,
    getRecords() {
      const { selection } = store.getState();
      return selection ? [selection] : [];
    },
    restoreRecords: ([stored = null]) =>
      store.setState(({ selection }) => ({ selection: selection ?? stored })),
    subscribe: store.subscribe,
  };
}
