import { createContext, useContext } from 'react';
import { useStore, type ExtractState, type StoreApi } from 'zustand';

import type { AppStores } from '../store/app-stores';
import type { AppRuntime } from './app-runtime';

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext ancestor');
  return runtime;
}

type AppStoreStates = { [Name in keyof AppStores]: ExtractState<AppStores[Name]> };
type AppStoreApis = { [Name in keyof AppStoreStates]: StoreApi<AppStoreStates[Name]> };

/** Subscribes to the part of the store `name` that `selector` returns. */
export function useAppStore<Name extends keyof AppStores, Selected>(
  name: Name,
  selector: (state: AppStoreStates[Name]) => Selected,
): Selected {
  const stores: AppStoreApis = useRuntime().stores;
  return useStore<StoreApi<AppStoreStates[Name]>, Selected>(stores[name], selector);
}
