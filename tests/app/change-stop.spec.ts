import { getTownPosition, NEAREST_STOP, TOWN_STOPS } from '@buscue/dev/fakes/demo-town';
import { storeFavourites } from '@buscue/dev/fakes/stored-data';
import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressButton, typeText } from '../support/app-driver';
import { openScreen } from '../support/journeys';
import { getHeading, listButtonLabels } from '../support/output';
import { moveRider, setPermission } from '../support/phone-actions';

const SEARCH_LABEL = 'Search stop by name';

async function searchFor(text: string) {
  await typeText(SEARCH_LABEL, text);
  await advanceTime(1_000);
}

describe('the list of stops', () => {
  it('gives the stops within 500 m by distance, opposite stops included', async () => {
    await openScreen('Change stop');

    expect(listButtonLabels(/bound, \d+ metres/)).toEqual([
      expect.stringMatching(/^Market Street and 5th Avenue, northbound, 24 metres/),
      'Market Street and 5th Avenue, southbound, 41 metres',
      'City Library, eastbound, 130 metres',
      'Union Square, westbound, 215 metres',
      'Market Street and 8th Avenue, northbound, 305 metres',
      'Harbour Road, southbound, 460 metres',
    ]);
  });

  it('holds at most 10 stops', async () => {
    await openScreen('Change stop', ({ arrivalSource }) => {
      arrivalSource.stops = Array.from({ length: 14 }, (_, index) => ({
        ...NEAREST_STOP,
        ...getTownPosition(10 * index, 0),
        id: `stop-${index}`,
      }));
    });

    expect(listButtonLabels(/bound, \d+ metres?/)).toHaveLength(10);
  });

  it('includes a distant stop that has a favourite, also without location', async () => {
    await openScreen(SEARCH_LABEL, (fakes) => {
      setPermission(fakes, 'location', 'denied');
      storeFavourites(fakes, ['720', '72'], TOWN_STOPS.at(-1));
    });

    expect(listButtonLabels(/General Hospital/)).toHaveLength(1);
  });

  it('keeps its order under a screen reader while the rider walks', async () => {
    const fakes = await openScreen('Change stop', ({ screenReader }) => screenReader.set(true));

    await moveRider(fakes, 40, 0);

    expect(listButtonLabels(/5th Avenue/)).toEqual([
      expect.stringContaining('northbound'),
      expect.stringContaining('southbound'),
    ]);
  });
});

describe('the search by name', () => {
  it('makes a typed result the current stop', async () => {
    await openScreen('Change stop');

    await searchFor('hospital');
    await pressButton(/^General Hospital/);

    expect(getHeading('Your stop')).toBeOnTheScreen();
    expect(screen.getByText('General Hospital')).toBeOnTheScreen();
  });

  it('makes one request for text typed without a pause', async () => {
    const fakes = await openScreen('Change stop');

    for (const text of ['u', 'un', 'uni']) {
      fireEvent.changeText(screen.getByLabelText(SEARCH_LABEL), text);
      await advanceTime(200);
    }
    await advanceTime(1_000);

    expect(fakes.arrivalSource.requestCounts.searchStops).toBe(1);
  });

  it('says when no stop is found', async () => {
    const fakes = await openScreen('Change stop');

    await searchFor('zzz');

    expect(fakes.speech.utterances.at(-1)).toBe('No stops found for zzz');
  });

  it('sends no request for text that is too long', async () => {
    const fakes = await openScreen('Change stop');

    await searchFor('a'.repeat(101));

    expect(screen.getByText(/too long/)).toBeOnTheScreen();
    expect(fakes.arrivalSource.requestCounts.searchStops).toBe(0);
  });

  it('reports a failed search as a failure, and repeats it on request', async () => {
    const fakes = await openScreen('Change stop');
    fakes.arrivalSource.failure = 'bad-request';
    await searchFor('union');
    expect(fakes.speech.utterances.at(-1)).toMatch(/^Cannot search for stops/);

    fakes.arrivalSource.failure = null;
    await pressButton('Try again');

    expect(listButtonLabels(/^Union Square/)).toHaveLength(1);
  });

  it('searches for the raw transcript, with no route parsing', async () => {
    const fakes = await openScreen('Change stop');
    fakes.speechToText.transcript = 'Market and eighth';
    const searchStops = jest.spyOn(fakes.arrivalSource, 'searchStops');

    await pressButton('Say stop name');
    await advanceTime(2_000);

    expect(searchStops).toHaveBeenCalledWith('Market and eighth', expect.anything());
    expect(listButtonLabels(/8th Avenue/)).toHaveLength(1);
  });
});
