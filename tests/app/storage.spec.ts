import { MINUTE_MS } from '@buscue/core';
import { createFakeServices, type FakeServices } from '@buscue/dev/fakes/fake-services';
import { storeFavourites, storeSettings } from '@buscue/dev/fakes/stored-data';
import type { Favourite } from '@buscue/types';
import { screen } from '@testing-library/react-native';

import {
  createReturningRiderFakes,
  launchApp,
  pressButton,
  pressControl,
  readStoredRecords,
  restartApp,
} from '../support/app-driver';
import {
  openHome,
  openScreen,
  openWatch,
  scriptCountdown,
  startRuntime,
} from '../support/journeys';
import { findUtterances, listButtonLabels } from '../support/output';
import { changeInAnotherApp, skipTime } from '../support/phone-actions';
import VERSION_1_RECORDS from './fixtures/stored-data-v1.json';

const STORAGE_FAILURE = /Changes are not being saved/;
const FAVOURITES_KEY = 'buscue:favourites';

function listFavouriteCodes(fakes: FakeServices) {
  return readStoredRecords(fakes, 'favourites').map((record) => (record as Favourite).routeCode);
}

describe('full storage', () => {
  async function saveFavouriteToFullStorage() {
    const fakes = await openScreen('Choose bus');
    fakes.storage.isFull = true;
    await pressControl('switch', 'Save bus 721');
    return fakes;
  }

  it('is shown, and said once', async () => {
    const fakes = await saveFavouriteToFullStorage();

    await skipTime(MINUTE_MS);

    expect(screen.getByText(STORAGE_FAILURE)).toBeOnTheScreen();
    expect(findUtterances(fakes, STORAGE_FAILURE)).toHaveLength(1);
  });

  it('receives the change when the rider retries', async () => {
    const fakes = await saveFavouriteToFullStorage();

    fakes.storage.isFull = false;
    await pressButton(STORAGE_FAILURE);

    expect(listFavouriteCodes(fakes)).toEqual(['721']);
    expect(screen.queryByText(STORAGE_FAILURE)).toBeNull();
  });

  it('receives the change on the return from freeing space', async () => {
    const fakes = await saveFavouriteToFullStorage();

    await changeInAnotherApp(fakes, () => (fakes.storage.isFull = false));

    expect(listFavouriteCodes(fakes)).toEqual(['721']);
  });

  it('does not silence a watch', async () => {
    const fakes = await openWatch((phone) => {
      scriptCountdown(phone, 4, 1);
      phone.storage.isFull = true;
    });

    await skipTime(30_000);

    expect(fakes.speech.utterances).toContain('Bus 720 is arriving');
  });
});

describe('unreadable storage', () => {
  it('is not written', async () => {
    const fakes = createReturningRiderFakes();
    storeFavourites(fakes, ['720']);
    const items = new Map(fakes.storage.items);
    fakes.storage.isUnreadable = true;

    await launchApp(fakes);
    for (let cardIndex = 0; cardIndex < 3; cardIndex += 1) await pressButton('Skip');

    expect(fakes.storage.items).toEqual(items);
    expect(screen.getByText(STORAGE_FAILURE)).toBeOnTheScreen();
  });

  it('is merged with the new records once it can be read', async () => {
    const fakes = await openScreen('Choose bus', (phone) => {
      storeFavourites(phone, ['720']);
      phone.storage.unreadableKeys.add(FAVOURITES_KEY);
    });
    await pressControl('switch', 'Save bus 721');

    await changeInAnotherApp(fakes, () => fakes.storage.unreadableKeys.clear());

    expect(listFavouriteCodes(fakes)).toEqual(['720', '721']);
  });

  it('does not bring back an old watch after a newer one has ended', async () => {
    const fakes = await openWatch();
    fakes.storage.unreadableKeys.add('buscue:watch');
    await restartApp(fakes);
    await pressButton(/^Bus 721/);
    await pressButton('Stop watching');

    await changeInAnotherApp(fakes, () => fakes.storage.unreadableKeys.clear());

    expect(listButtonLabels(/^Watching/)).toEqual([]);
  });
});

describe('slow storage', () => {
  it('is not written before every key has been read', async () => {
    const fakes = createFakeServices();
    const { getItem } = fakes.storage;
    fakes.storage.getItem = async (key) => {
      if (key === FAVOURITES_KEY) await new Promise((resolve) => setTimeout(resolve, 5_000));
      return getItem(key);
    };

    await launchApp(fakes);

    expect(fakes.storage.items).toEqual(new Map());
  });
});

describe('damaged storage', () => {
  it.each([
    ['truncated', (line: string) => line.slice(0, 40)],
    ['of the wrong shape', (line: string) => line.replace('"routeCode":"401"', '"routeCode":401')],
    ['null', () => 'null'],
  ])('loses only the favourite that is %s', async (_damage, damageLine) => {
    const fakes = await openHome((phone) => {
      storeFavourites(phone, ['72', '401', '721']);
      const lines = phone.storage.items.get(FAVOURITES_KEY)?.split('\n') ?? [];
      const damaged = lines.map((line, index) => (index === 1 ? damageLine(line) : line));
      phone.storage.items.set(FAVOURITES_KEY, damaged.join('\n'));
    });

    expect(listFavouriteCodes(fakes)).toEqual(['72', '721']);
  });

  it('resets only the setting that is out of range', async () => {
    const fakes = await openHome((phone) => storeSettings(phone, { speechRate: 0, textScale: 2 }));

    expect(readStoredRecords(fakes, 'settings')).toMatchObject([{ speechRate: 1, textScale: 2 }]);
  });

  it('opens Home when every other key holds garbage', async () => {
    await openHome(({ storage }) => {
      for (const key of Object.keys(VERSION_1_RECORDS)) {
        if (key !== 'buscue:settings') storage.items.set(key, '<html>\u0000{');
      }
    });

    expect(listButtonLabels(/^Bus 720.*4 minutes/)).toHaveLength(1);
  });
});

/** The fixture is frozen: a later format needs a migration that keeps these tests passing. */
describe('stored data of format version 1', () => {
  const fixtureEntries = Object.entries(VERSION_1_RECORDS);

  function storeFixture(fakes: FakeServices) {
    jest.setSystemTime(new Date('2027-01-11T08:42:00.000Z'));
    for (const [key, envelopes] of fixtureEntries) {
      fakes.storage.items.set(
        key,
        envelopes.map((envelope) => JSON.stringify(envelope)).join('\n'),
      );
    }
    fakes.network.set(false);
    fakes.location.position.set('searching');
  }

  it('is restored with every record and field', async () => {
    const { runtime } = await startRuntime((fakes) => {
      storeFixture(fakes);
      // A request that never ends leaves the restored watch unchanged.
      fakes.arrivalSource.getArrivals = () => new Promise(() => undefined);
    });
    const { stores, queryClient } = runtime;
    const listCachedResponses = (name: string) =>
      queryClient
        .getQueryCache()
        .findAll({ queryKey: [name] })
        .map(({ queryKey, state }) => ({
          stopId: queryKey[1],
          updatedAtMs: state.dataUpdatedAt,
          data: state.data,
        }));

    expect({
      'buscue:settings': [stores.settings.getState()],
      'buscue:favourites': stores.favourites.getState().favourites,
      'buscue:stop-notes': stores.stopNotes.getState().notes,
      'buscue:recognitions': stores.recognitions.getState().recognitions,
      'buscue:current-stop': [stores.currentStop.getState().selection],
      'buscue:watch': [stores.watch.getState().watch],
      'buscue:arrivals': listCachedResponses('arrivals'),
      'buscue:routes': listCachedResponses('routes'),
    }).toMatchObject(
      Object.fromEntries(
        fixtureEntries.map(([key, envelopes]) => [key, envelopes.map(({ value }) => value)]),
      ),
    );
  });

  it('opens offline with its stop, watch, favourites and alert', async () => {
    await openHome(storeFixture);

    expect(listButtonLabels(/^Watching.*720/)).toHaveLength(1);
    expect(listButtonLabels(/^Old Mill Road, eastbound/)).toHaveLength(1);
    expect(listButtonLabels(/^Bus .*12 to Ferry/)).toHaveLength(1);
    expect(listButtonLabels(/2 service alerts/)).toHaveLength(1);
  });
});
