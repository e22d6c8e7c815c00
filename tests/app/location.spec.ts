import { NEAREST_STOP } from '@buscue/dev/fakes/demo-town';
import { storeLastStop } from '@buscue/dev/fakes/stored-data';
import { screen } from '@testing-library/react-native';

import { advanceTime, changeEnvironment, pressButton } from '../support/app-driver';
import { openHome, openScreen, SPEECH_DURATION_MS, type Arrange } from '../support/journeys';
import { findUtterances } from '../support/output';
import { lockPhone, moveRider, setPermission, skipTime } from '../support/phone-actions';

function getStopCard(name: RegExp) {
  return screen.getByRole('button', { name });
}

describe('location states', () => {
  it.each<[string, Arrange]>([
    ['Finding your stop', ({ location }) => location.position.set('searching')],
    ['No stops nearby', ({ location }) => location.moveTo(5_000, 0)],
    ['Outside the service area', ({ arrivalSource }) => (arrivalSource.failure = 'out-of-area')],
    ['Cannot load nearby stops', ({ network }) => network.set(false)],
    ['Location is not allowed yet', (fakes) => setPermission(fakes, 'location', 'undetermined')],
    ['Location access is off', (fakes) => setPermission(fakes, 'location', 'denied')],
    ['Location is switched off', ({ location }) => (location.availability = 'off')],
    ['Location is only approximate', ({ location }) => (location.availability = 'approximate')],
    ['Cannot find your location', ({ location }) => location.position.set('error')],
  ])('says "%s" and offers the search by name', async (title, arrange) => {
    const fakes = await openHome(arrange);
    await advanceTime(1_500);

    expect(fakes.speech.utterances).toEqual([expect.stringContaining(title)]);
    expect(screen.getByRole('button', { name: 'Search stop by name' })).toBeOnTheScreen();
  });

  it('finds the stop by itself once location is switched on', async () => {
    const fakes = await openHome(({ location }) => (location.availability = 'off'));

    fakes.location.availability = 'precise';
    await skipTime(30_000);

    expect(screen.getByText(NEAREST_STOP.name)).toBeOnTheScreen();
  });

  it('finds the stop by itself once the connection returns', async () => {
    const fakes = await openHome(({ network }) => network.set(false));

    await changeEnvironment(() => fakes.network.set(true));

    expect(screen.getByText(NEAREST_STOP.name)).toBeOnTheScreen();
  });

  it('names the switch as the cause when location is switched off in mid-use', async () => {
    const fakes = await openHome();

    fakes.location.availability = 'off';
    await changeEnvironment(() => fakes.location.position.set('error'));

    expect(screen.getByText('Location is switched off')).toBeOnTheScreen();
  });

  it('says once that the position failed, however often the retry fails', async () => {
    const fakes = await openHome(({ location }) => {
      location.watchPosition = (_mode, _onFix, onError) => {
        const timer = setTimeout(onError, 3_000);
        return () => clearTimeout(timer);
      };
    });

    await advanceTime(40_000);

    expect(findUtterances(fakes, /Cannot find your location/)).toHaveLength(1);
  });

  it('speaks the stored stop as the last one used before the feed answers', async () => {
    const fakes = await openHome((phone) => {
      storeLastStop(phone);
      phone.arrivalSource.delayMs = 5_000;
    });

    expect(fakes.speech.utterances).toEqual([expect.stringMatching(/^Last stop used. Market/)]);
  });

  it('marks a stop that comes from an inaccurate fix', async () => {
    await openHome(({ location }) => location.moveTo(0, 0, { accuracyM: 120 }));

    expect(screen.getByText('Weak location')).toBeOnTheScreen();
  });
});

describe('the 50 m rule', () => {
  it('keeps the stop and updates its distance within 50 m', async () => {
    const fakes = await openHome();

    await moveRider(fakes, 45, 0);

    expect(getStopCard(/northbound, 39 metres/)).toBeOnTheScreen();
    expect(fakes.arrivalSource.requestCounts.getNearbyStops).toBe(1);
  });

  it('speaks the new nearest stop after more than 50 m', async () => {
    const fakes = await openHome();

    await moveRider(fakes, 55, 0);

    expect(fakes.speech.utterances.at(-1)).toMatch(/southbound, 14 metres$/);
  });

  it('ignores a jump of an inaccurate fix', async () => {
    const fakes = await openHome();

    await moveRider(fakes, 200, 0, { accuracyM: 150 });

    expect(getStopCard(/northbound, 24 metres/)).toBeOnTheScreen();
  });

  it('does not present the old stop as the nearest while a distant place loads', async () => {
    const fakes = await openHome();
    fakes.arrivalSource.delayMs = 5_000;

    await moveRider(fakes, 900, 790);

    expect(screen.getByText('Last stop used')).toBeOnTheScreen();
  });

  it('stops following the position in the background', async () => {
    const fakes = await openHome();

    await lockPhone(fakes);

    expect(fakes.location.position.getListenerCount()).toBe(0);
  });
});

describe('the 300 m rule', () => {
  async function chooseStop(name: RegExp) {
    const fakes = await openScreen('Change stop');
    await pressButton(name);
    await skipTime(SPEECH_DURATION_MS);
    return fakes;
  }

  it('keeps a chosen stop within 300 m of it', async () => {
    await moveRider(await chooseStop(/^City Library/), 200, 0);

    expect(screen.getByText('City Library')).toBeOnTheScreen();
  });

  it('announces the expiry beyond 300 m, and uses the nearest stop', async () => {
    const fakes = await chooseStop(/^City Library/);

    await moveRider(fakes, 300, 0);

    expect(findUtterances(fakes, /You have left City Library/)).toHaveLength(1);
    expect(screen.getByText('Market St & 8th Ave')).toBeOnTheScreen();
  });

  it('keeps a chosen stop on an inaccurate fix beyond 300 m', async () => {
    await moveRider(await chooseStop(/^City Library/), 600, 0, { accuracyM: 200 });

    expect(screen.getByText('City Library')).toBeOnTheScreen();
  });

  it('keeps a stop that was chosen from 460 m away', async () => {
    await moveRider(await chooseStop(/^Harbour Road/), 60, 0);

    expect(screen.getByText('Harbour Road')).toBeOnTheScreen();
  });

  it('drops a distant chosen stop once the rider is 300 m further from it', async () => {
    await moveRider(await chooseStop(/^Harbour Road/), 305, 0);

    expect(screen.getByText('Market St & 8th Ave')).toBeOnTheScreen();
  });

  it('returns to the nearest stop on request', async () => {
    await chooseStop(/^City Library/);

    await pressButton('Change stop');
    await pressButton('Use the nearest stop');

    expect(screen.getByText(NEAREST_STOP.name)).toBeOnTheScreen();
  });
});
