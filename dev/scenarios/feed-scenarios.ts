import type { ServiceAlert, ServiceErrorKind } from '@buscue/types';

import { TOWN_ROUTES } from '../fakes/demo-town';
import { getFakeRouteId, type ScriptedTrip } from '../fakes/fake-arrival-source';
import { storeCachedVisit, storeFavourites, storeLastStop } from '../fakes/stored-data';
import type { Scenario, Scenarios } from './scenario.types';

const ALERTS: ServiceAlert[] = [
  {
    id: 'detour',
    summary: 'Detour on Harbour Road',
    description: 'Buses use Quay Lane until Friday. Allow 5 more minutes.',
    routeIds: [getFakeRouteId('720')],
  },
  { id: 'shelter', summary: 'The shelter is closed for repairs', description: '', routeIds: [] },
];

function createFailureScenario(failure: ServiceErrorKind, cause: string): Scenario {
  return {
    description: `The feed ${cause}. Home shows the last stop used, and the cause.`,
    arrange(fakes) {
      storeLastStop(fakes);
      fakes.arrivalSource.failure = failure;
    },
  };
}

/** `script` has one list of trips for each refresh. */
function createScriptScenario(description: string, ...script: ScriptedTrip[][]): Scenario {
  return {
    description,
    arrange({ arrivalSource }) {
      arrivalSource.script = [...script];
    },
  };
}

export const FEED_SCENARIOS = {
  'feed-unreachable': createFailureScenario('unreachable', 'cannot be reached'),
  'feed-timeout': createFailureScenario('timeout', 'times out'),
  'feed-busy': createFailureScenario('rate-limited', 'answers 429'),
  'feed-server-error': createFailureScenario('server', 'answers 500'),
  'feed-malformed': createFailureScenario('malformed', 'answers with a sign-in page'),
  'feed-oversized': createFailureScenario('oversized', 'sends too large a reply'),
  'feed-unauthorized': createFailureScenario('unauthorized', 'refuses the key'),
  'feed-stop-removed': createFailureScenario('not-found', 'no longer lists the stop'),
  'feed-outage': {
    description: 'The feed answers 500, with arrivals from 3 minutes ago.',
    async arrange(fakes) {
      await storeCachedVisit(fakes, 3);
      fakes.arrivalSource.failure = 'server';
    },
  },
  'slow-feed': {
    description: 'Every request takes 8 seconds. Home shows the last stop used at once.',
    arrange(fakes) {
      storeLastStop(fakes);
      fakes.arrivalSource.delayMs = 8_000;
    },
  },
  'no-arrivals': {
    description: 'No bus is coming, and the saved 99 no longer serves this stop.',
    arrange(fakes) {
      storeFavourites(fakes, ['720', '99']);
      fakes.arrivalSource.script = [[]];
    },
  },
  'no-routes': {
    description: 'The stop has no routes today.',
    arrange({ arrivalSource }) {
      arrivalSource.routes = [];
    },
  },
  frequency: createScriptScenario('Watch 720: it runs about every 10 minutes.', [
    { minutes: 10, headwayMin: 10, freshness: 'scheduled' },
  ]),
  scheduled: createScriptScenario('Watch 720: only its timetable is known.', [
    { minutes: 14, freshness: 'scheduled' },
  ]),
  arriving: createScriptScenario('Watch 720: it is arriving.', [{ minutes: 0, stopsAway: 0 }]),
  delay: createScriptScenario(
    'Watch 720: 6 minutes, then 12 at the next refresh.',
    [{ minutes: 6, stopsAway: 4 }],
    [{ minutes: 12, stopsAway: 4 }],
  ),
  'bus-left': createScriptScenario(
    'Watch 720: it is gone at the next refresh, and the next one is in 14 minutes.',
    [{ minutes: 1, stopsAway: 0 }],
    [{ minutes: 14, stopsAway: 8, tripKey: 'next' }],
  ),
  alerts: {
    description: 'One alert for the 720 and one for the stop.',
    arrange({ arrivalSource }) {
      arrivalSource.alerts = ALERTS;
    },
  },
  'alerts-ending': {
    description: 'Open the alerts: they end at the next refresh.',
    arrange({ arrivalSource }) {
      arrivalSource.alerts = ALERTS;
      setTimeout(() => (arrivalSource.alerts = []), 20_000);
    },
  },
  'several-destinations': {
    description: 'Choose 720: it goes to two destinations.',
    arrange({ arrivalSource }) {
      const branch = { code: '720', destination: 'Old Town', firstBusMin: 8.9, intervalMin: 20 };
      arrivalSource.routes = [...TOWN_ROUTES, branch];
    },
  },
} satisfies Scenarios;
