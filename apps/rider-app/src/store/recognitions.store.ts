import type { Recognition } from '@buscue/types';
import { createStore, type StoreApi } from 'zustand';

import type { RecordBinding } from '../storage/record-persister';
import { recognitionSchema } from '../storage/records.schema';

const MAX_RECOGNITION_COUNT = 50;

export interface RecognitionsState {
  /** Oldest first. */
  recognitions: Recognition[];
  addRecognition(recognition: Recognition): void;
}

export function createRecognitionsStore(): StoreApi<RecognitionsState> {
  return createStore<RecognitionsState>((set) => ({
    recognitions: [],
    addRecognition: (recognition) =>
      set(({ recognitions }) => ({
        recognitions: [...recognitions, recognition].slice(-MAX_RECOGNITION_COUNT),
      })),
  }));
}

export function bindRecognitions(store: StoreApi<RecognitionsState>): RecordBinding<Recognition> {
  return {
    key: 'buscue:recognitions',
    schema: recognitionSchema,
    getRecords: () => store.getState().recognitions,
    restoreRecords: (stored) =>
      store.setState(({ recognitions }) => ({
        recognitions: [...stored, ...recognitions].slice(-MAX_RECOGNITION_COUNT),
      })),
    subscribe: store.subscribe,
  };
}
