import { DEFAULT_SETTINGS } from '@buscue/core';
import type { Settings } from '@buscue/types';
import { createStore, type StoreApi } from 'zustand';

import type { RecordBinding } from '../storage/record-persister';
import { settingsSchema } from '../storage/records.schema';

export function createSettingsStore(): StoreApi<Settings> {
  return createStore(() => DEFAULT_SETTINGS);
}

function getChangedSettings(settings: Settings): Partial<Settings> {
  const names = Object.keys(settings) as (keyof Settings)[];
  const changedNames = names.filter((name) => settings[name] !== DEFAULT_SETTINGS[name]);
  return Object.fromEntries(changedNames.map((name) => [name, settings[name]]));
}

export function bindSettings(store: StoreApi<Settings>): RecordBinding<Settings> {
  return {
    key: 'buscue:settings',
    schema: settingsSchema,
    getRecords: () => [store.getState()],
    restoreRecords: ([stored]) =>
      store.setState((current) => ({ ...stored, ...getChangedSettings(current) })),
    subscribe: store.subscribe,
  };
}
