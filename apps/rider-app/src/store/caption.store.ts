import { createStore, type StoreApi } from 'zustand';

export interface Caption {
  /** The announcement in full, for screens that do not show the watch. */
  text: string;
  /** The part that no screen shows by itself, if there is one. */
  event: string | null;
  createdAtMs: number;
}

/** The latest announcement, for riders who cannot hear it. Not stored. */
export interface CaptionState {
  caption: Caption | null;
}

export function createCaptionStore(): StoreApi<CaptionState> {
  return createStore<CaptionState>(() => ({ caption: null }));
}
