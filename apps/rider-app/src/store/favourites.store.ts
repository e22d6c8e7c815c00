import { isSameRouteCode } from '@buscue/core';
import type { Favourite, Stop } from '@buscue/types';
import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand';

import type { RecordBinding } from '../storage/record-persister';
import { favouriteSchema } from '../storage/records.schema';

export interface FavouritesState {
  favourites: Favourite[];
  toggleFavourite(stop: Stop, routeCode: string): void;
}

export function findFavourite(favourites: readonly Favourite[], stopId: string, routeCode: string) {
  return favourites.find(
    (favourite) => favourite.stopId === stopId && isSameRouteCode(favourite.routeCode, routeCode),
  );
}

function createFavourite(stop: Stop, routeCode: string): Favourite {
  return {
    id: createUuid(),
    stopId: stop.id,
    stopName: stop.name,
    routeCode,
    createdAt: new Date().toISOString(),
    stop,
  };
}

export function createFavouritesStore(): StoreApi<FavouritesState> {
  return createStore<FavouritesState>((set) => ({
    favourites: [],
    toggleFavourite: (stop, routeCode) =>
      set(({ favourites }) => {
        const existing = findFavourite(favourites, stop.id, routeCode);
        return {
          favourites: existing
            ? favourites.filter((favourite) => favourite !== existing)
            : [...favourites, createFavourite(stop, routeCode)],
        };
      }),
  }));
}

export function bindFavourites(store: StoreApi<FavouritesState>): RecordBinding<Favourite> {
  return {
    key: 'buscue:favourites',
    schema: favouriteSchema,
    getRecords: () => store.getState().favourites,
    restoreRecords: (stored) =>
      store.setState(({ favourites }) => ({
        favourites: [
          ...stored.filter(
            ({ stopId, routeCode }) => !findFavourite(favourites, stopId, routeCode),
          ),
          ...favourites,
        ],
      })),
    subscribe: store.subscribe,
  };
}
