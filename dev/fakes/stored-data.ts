import { DEFAULT_SETTINGS, MINUTE_MS } from '@buscue/core';
import { serializeRecords } from '@buscue/rider-app/src/storage/record-format';
import type { Favourite, Settings, Stop } from '@buscue/types';

import { NEAREST_STOP } from './demo-town';
import { createFakeArrivalSource } from './fake-arrival-source';
import type { FakeServices } from './fake-services';

function storeRecords({ storage }: FakeServices, name: string, records: readonly unknown[]) {
  storage.items.set(`buscue:${name}`, serializeRecords(records));
}

/** Stores `settings` over the defaults, for a rider who has finished onboarding. */
export function storeSettings(fakes: FakeServices, settings: Partial<Settings> = {}): void {
  storeRecords(fakes, 'settings', [
    { ...DEFAULT_SETTINGS, hasCompletedOnboarding: true, ...settings },
  ]);
}

/** Makes the phone that of a rider who has finished onboarding and allowed everything. */
export function completeOnboarding(fakes: FakeServices): void {
  fakes.permissions.statuses = { location: 'granted', camera: 'granted', microphone: 'granted' };
  storeSettings(fakes);
}

export function storeFavourites(fakes: FakeServices, codes: string[], stop = NEAREST_STOP): void {
  const createdAt = new Date().toISOString();
  const favourites = codes.map((routeCode): Favourite => {
    return { id: routeCode, stopId: stop.id, stopName: stop.name, routeCode, createdAt, stop };
  });
  storeRecords(fakes, 'favourites', favourites);
}

export function storeStopNote(fakes: FakeServices, text: string, stop = NEAREST_STOP): void {
  storeRecords(fakes, 'stop-notes', [{ stopId: stop.id, text }]);
}

export function storeLastStop(fakes: FakeServices, stop: Stop = NEAREST_STOP): void {
  storeRecords(fakes, 'current-stop', [{ stop, overrideProgress: null }]);
}

/** Stores the nearest stop with its routes and arrivals, as a visit `ageMin` ago would have. */
export async function storeCachedVisit(fakes: FakeServices, ageMin: number): Promise<void> {
  const source = createFakeArrivalSource(() => true);
  const record = { stopId: NEAREST_STOP.id, updatedAtMs: Date.now() - ageMin * MINUTE_MS };
  storeLastStop(fakes);
  storeRecords(fakes, 'routes', [{ ...record, data: await source.getRoutesAtStop(record.stopId) }]);
  storeRecords(fakes, 'arrivals', [{ ...record, data: await source.getArrivals(record.stopId) }]);
}
