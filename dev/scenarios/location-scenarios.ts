import type { LocationAvailability } from '@buscue/rider-app/src/device/device.types';

import { TOWN_STOPS } from '../fakes/demo-town';
import type { FakeServices } from '../fakes/fake-services';
import { storeFavourites, storeLastStop, storeStopNote } from '../fakes/stored-data';
import type { Scenario, Scenarios } from './scenario.types';

/** The nearest stop is 12 m north and 21 m east of the town centre. */
const STOP_NORTH_M = 12;
const STOP_EAST_M = 21;
const WALK_LENGTH_M = 70;

function createAvailabilityScenario(description: string, state: LocationAvailability): Scenario {
  return {
    description,
    arrange({ location }) {
      location.availability = state;
    },
  };
}

/** Walks north to the nearest stop at 1 m/s. */
function startWalk({ location }: FakeServices): void {
  function takeStep(remainingM: number) {
    location.moveTo(STOP_NORTH_M - remainingM, STOP_EAST_M, { courseDeg: 0, speedMps: 1 });
    if (remainingM > 0) setTimeout(() => takeStep(remainingM - 1), 1_000);
  }
  takeStep(WALK_LENGTH_M);
}

export const LOCATION_SCENARIOS = {
  'location-not-asked': {
    description: 'Location was skipped in onboarding. Home offers to ask for it.',
    arrange({ permissions }) {
      permissions.statuses.location = 'undetermined';
    },
  },
  'location-denied': {
    description: 'Location is denied. Home offers a search by name.',
    arrange({ permissions }) {
      permissions.statuses.location = 'denied';
    },
  },
  'location-denied-known-stop': {
    description: 'Location is denied. Home shows the last stop used.',
    arrange(fakes) {
      storeLastStop(fakes);
      fakes.permissions.statuses.location = 'denied';
    },
  },
  'location-off': createAvailabilityScenario('The phone’s location is switched off.', 'off'),
  'location-approximate': createAvailabilityScenario('Precise location is off.', 'approximate'),
  'location-searching': {
    description: 'The phone has no position yet. Guide me waits for one.',
    arrange(fakes) {
      storeLastStop(fakes);
      fakes.location.position.set('searching');
    },
  },
  'location-first-search': {
    description: 'The phone has no position yet, and no stop is stored.',
    arrange: ({ location }) => location.position.set('searching'),
  },
  'location-failed': {
    description: 'The phone cannot find its position.',
    arrange: ({ location }) => location.position.set('error'),
  },
  'location-weak': {
    description: 'The position is accurate to 150 metres only.',
    arrange: ({ location }) => location.moveTo(0, 0, { accuracyM: 150 }),
  },
  'no-stops-nearby': {
    description: 'No stop is within 500 metres. Change stop lists one with a saved bus.',
    arrange(fakes) {
      storeFavourites(fakes, ['720'], TOWN_STOPS.at(-1));
      fakes.location.moveTo(3_000, 0);
    },
  },
  'out-of-area': {
    description: 'The rider is outside the feed’s area.',
    arrange({ arrivalSource }) {
      arrivalSource.failure = 'out-of-area';
    },
  },
  'nearby-failed': {
    description: 'Airplane mode, with no stored stop.',
    arrange: ({ network }) => network.set(false),
  },
  'guide-walk': {
    description: 'Guide me: the rider walks the last 70 metres to the stop.',
    arrange: startWalk,
  },
  'guide-close': {
    description: 'Guide me: the stop is 5 metres away.',
    arrange: ({ location }) => location.moveTo(STOP_NORTH_M - 5, STOP_EAST_M),
  },
  'guide-note': {
    description: 'Guide me: the stop is close, and has a note.',
    arrange(fakes) {
      storeStopNote(fakes, 'The pole is after the shelter, beside a bin');
      fakes.location.moveTo(STOP_NORTH_M - 5, STOP_EAST_M);
    },
  },
  'guide-other-stop': {
    description: 'Guide me: the opposite stop is within the position’s accuracy.',
    arrange: ({ location }) => location.moveTo(22, 14, { accuracyM: 30 }),
  },
  'guide-no-compass': {
    description: 'Guide me: the compass is unreliable, so there is no direction.',
    arrange: ({ location }) => location.heading.set({ headingDeg: 0, isReliable: false }),
  },
  'guide-location-lost': {
    description: 'Open Guide me: the position is lost 10 seconds after launch.',
    arrange({ location }) {
      setTimeout(() => location.position.set('error'), 10_000);
    },
  },
} satisfies Scenarios;
