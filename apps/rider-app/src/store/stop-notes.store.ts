import type { StopNote } from '@buscue/types';
import { createStore, type StoreApi } from 'zustand';

import type { RecordBinding } from '../storage/record-persister';
import { stopNoteSchema } from '../storage/records.schema';

export interface StopNotesState {
  notes: StopNote[];
  /** An empty `text` removes the note. */
  saveNote(stopId: string, text: string): void;
}

export function findNoteText(notes: readonly StopNote[], stopId: string): string | null {
  return notes.find((note) => note.stopId === stopId)?.text ?? null;
}

export function createStopNotesStore(): StoreApi<StopNotesState> {
  return createStore<StopNotesState>((set) => ({
    notes: [],
    saveNote: (stopId, text) =>
      set(({ notes }) => {
        const otherNotes = notes.filter((note) => note.stopId !== stopId);
        return { notes: text ? [...otherNotes, { stopId, text }] : otherNotes };
      }),
  }));
}

export function bindStopNotes(store: StoreApi<StopNotesState>): RecordBinding<StopNote> {
  return {
    key: 'buscue:stop-notes',
    schema: stopNoteSchema,
    getRecords: () => store.getState().notes,
    restoreRecords: (stored) =>
      store.setState(({ notes }) => ({
        notes: [...stored.filter(({ stopId }) => findNoteText(notes, stopId) === null), ...notes],
      })),
    subscribe: store.subscribe,
  };
}
