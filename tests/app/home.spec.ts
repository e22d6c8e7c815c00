import { OPPOSITE_STOP } from '@buscue/dev/fakes/demo-town';
import { getFakeRouteId } from '@buscue/dev/fakes/fake-arrival-source';
import type { FakeServices } from '@buscue/dev/fakes/fake-services';
import { storeCachedVisit, storeFavourites, storeLastStop } from '@buscue/dev/fakes/stored-data';
import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  pressButton,
  pressControl,
  readStoredRecords,
  restartApp,
} from '../support/app-driver';
import {
  openHome,
  openScreen,
  openWatch,
  openWatchCamera,
  type Arrange,
} from '../support/journeys';
import { findUtterances, getHeading, listButtonLabels } from '../support/output';
import { skipTime } from '../support/phone-actions';

function listRouteCodes() {
  return listButtonLabels(/^Bus \d/).map((label) => /\d+/.exec(label)?.[0]);
}

describe('favourites', () => {
  it('come before the other buses of the stop', async () => {
    await openHome((fakes) => storeFavourites(fakes, ['72']));

    expect(listRouteCodes()).toEqual(['72', '720', '401', '721']);
  });

  it('of another stop are not listed', async () => {
    await openHome((fakes) => storeFavourites(fakes, ['72'], OPPOSITE_STOP));

    expect(screen.getByText('No saved buses yet.')).toBeOnTheScreen();
  });

  it('are added by the star and survive a restart', async () => {
    const fakes = await openScreen('Choose bus');

    await pressControl('switch', 'Save bus 721');
    await restartApp(fakes);

    expect(listRouteCodes()[0]).toBe('721');
  });

  it('are removed by the same star', async () => {
    const fakes = await openScreen('Choose bus', (phone) => storeFavourites(phone, ['721']));

    await pressControl('switch', 'Save bus 721');

    expect(readStoredRecords(fakes, 'favourites')).toEqual([]);
  });

  it('start a watch with one tap before the feed has answered', async () => {
    const fakes = await openHome(async (phone) => {
      storeFavourites(phone, ['720']);
      await storeCachedVisit(phone, 600);
      phone.arrivalSource.delayMs = 5_000;
    });

    await pressButton(/^Bus 720/);

    expect(getHeading('Your bus')).toBeOnTheScreen();
    expect(readStoredRecords(fakes, 'watch')).toMatchObject([{ routeCode: '720' }]);
  });
});

describe('the arrivals of the stop', () => {
  async function swapFirstTwoBuses(arrange?: Arrange) {
    const trip401 = { code: '401', destination: 'University' };
    await openHome((fakes) => {
      fakes.arrivalSource.script = [
        [{ minutes: 3 }, { ...trip401, minutes: 5 }],
        [{ minutes: 6 }, { ...trip401, minutes: 4 }],
      ];
      arrange?.(fakes);
    });
    await skipTime(30_000);
  }

  it('are sorted again on a refresh', async () => {
    await swapFirstTwoBuses();

    expect(listRouteCodes()).toEqual(['401', '720']);
  });

  it('keep their order on a refresh under a screen reader', async () => {
    await swapFirstTwoBuses(({ screenReader }) => screenReader.set(true));

    expect(listRouteCodes()).toEqual(['720', '401']);
  });

  it('say when no bus is scheduled', async () => {
    await openHome(({ arrivalSource }) => (arrivalSource.script = [[]]));

    expect(screen.getByText('No buses currently scheduled')).toBeOnTheScreen();
  });

  it('show and speak their age once when offline', async () => {
    const fakes = await openHome(async (phone) => {
      await storeCachedVisit(phone, 3);
      phone.network.set(false);
    });

    await advanceTime(35_000);

    expect(screen.getByText('Updated 3 min ago, offline')).toBeOnTheScreen();
    expect(findUtterances(fakes, /Updated 3 minutes ago, offline/)).toHaveLength(1);
  });

  it('keep the cause of a failure on screen during the next request', async () => {
    await openHome((fakes) => {
      storeLastStop(fakes);
      fakes.arrivalSource.failure = 'server';
    });

    await skipTime(32_000);

    expect(screen.getByText(/not answering properly/)).toBeOnTheScreen();
    expect(screen.queryByText('No buses currently scheduled')).toBeNull();
  });

  it('repeat the stop when its card is tapped', async () => {
    const fakes = await openScreen(/northbound, 24 metres/);

    expect(findUtterances(fakes, /northbound, 24 metres/)).toHaveLength(2);
  });
});

describe('service alerts', () => {
  function publishAlerts({ arrivalSource }: FakeServices) {
    arrivalSource.alerts = [
      { id: 'a', summary: 'Stop closed', description: 'Use the library.', routeIds: [] },
      { id: 'b', summary: 'Detour', description: 'Via Oak.', routeIds: [getFakeRouteId('401')] },
    ];
  }

  it('are readable in full from Home', async () => {
    await openScreen(/2 service alerts/, publishAlerts);

    expect(screen.getByText('Use the library.')).toBeOnTheScreen();
    expect(screen.getByText('Via Oak.')).toBeOnTheScreen();
  });

  it('are read aloud on request', async () => {
    const fakes = await openScreen(/2 service alerts/, publishAlerts);

    await pressButton('Read aloud');

    expect(fakes.speech.utterances.at(-1)).toMatch(/Use the library.*Via Oak/);
  });

  it('of other routes are left out of the watch', async () => {
    await openWatch(publishAlerts);

    await pressButton(/1 service alert/);

    expect(screen.getByText('Use the library.')).toBeOnTheScreen();
    expect(screen.queryByText('Via Oak.')).toBeNull();
  });

  it('are announced once during a watch, also across a restart', async () => {
    const fakes = await openWatch();
    publishAlerts(fakes);

    await skipTime(65_000);
    await restartApp(fakes);
    await skipTime(35_000);

    expect(findUtterances(fakes, /Stop closed|Detour/)).toEqual(['Service alert: Stop closed']);
  });

  it('are captioned on a screen that does not list them', async () => {
    const fakes = await openWatchCamera();
    publishAlerts(fakes);

    await skipTime(30_000);

    expect(screen.getByText(/Service alert: Stop closed/)).toBeOnTheScreen();
  });
});
