import { NEAREST_STOP, TOWN_STOPS, type TownRoute } from '../fakes/demo-town';
import { EMPTY_FRAME } from '../fakes/fake-recognizer';
import { storeFavourites } from '../fakes/stored-data';
import type { Scenario, Scenarios } from './scenario.types';

/** The name has 60 characters. */
const LONG_NAME_STOP = {
  ...NEAREST_STOP,
  name: 'Martin Luther King Jr Way & S Massachusetts St, Platform 12B',
  direction: 'NW',
};

const LONG_CODE_ROUTES: readonly TownRoute[] = [
  {
    code: 'M15-SBS',
    destination: 'Select Bus South Ferry via 2 Av',
    firstBusMin: 3.9,
    intervalMin: 8,
  },
  {
    code: 'First Hill Streetcar',
    destination: 'Pioneer Square',
    firstBusMin: 11.9,
    intervalMin: 12,
  },
  { code: '마포12', destination: '신촌역', firstBusMin: 104.9, intervalMin: 120 },
];

function createLongTextScenario(code: string, transcript: string): Scenario {
  return {
    description: `A 60-character stop name and long route codes. Voice and camera give ${code}.`,
    arrange(fakes) {
      const { arrivalSource, busRecognizer, speechToText } = fakes;
      arrivalSource.stops = [LONG_NAME_STOP, ...TOWN_STOPS.slice(1)];
      arrivalSource.routes = LONG_CODE_ROUTES;
      busRecognizer.script = [EMPTY_FRAME, { code, confidence: 0.9 }];
      speechToText.transcript = transcript;
      storeFavourites(fakes, [code], LONG_NAME_STOP);
    },
  };
}

export const STRESS_SCENARIOS = {
  'hyphenated-code': createLongTextScenario('M15-SBS', 'M15 SBS'),
  'named-route': createLongTextScenario('First Hill Streetcar', 'First Hill Streetcar'),
  'hangul-code': createLongTextScenario('마포12', '마포12'),
  'forty-routes': {
    description: 'A stop with 40 routes.',
    arrange({ arrivalSource }) {
      arrivalSource.routes = Array.from({ length: 40 }, (_, index) => ({
        code: `${1 + index * 27}`,
        destination: TOWN_STOPS[index % TOWN_STOPS.length]?.name ?? '',
        firstBusMin: 2.9 + index,
        intervalMin: 60,
      }));
    },
  },
  'long-alert': {
    description: 'An alert with a long summary and several paragraphs.',
    arrange({ arrivalSource }) {
      const summary =
        'This stop is closed on weekdays from 9 in the morning until 4 in the afternoon while the water main under Market Street is replaced';
      const description = [
        'Northbound buses stop at a temporary pole on the far side of 6th Avenue, outside the post office. It has no shelter, no bench and no tactile paving.',
        'The crossing at 5th Avenue is narrowed by barriers, and its audible signal is switched off. Staff in the work area can walk with you to the temporary pole.',
        'The work is expected to end in March. Evening and weekend buses are not affected.',
      ].join('\n\n');
      arrivalSource.alerts = [{ id: 'water-main', summary, description, routeIds: [] }];
    },
  },
} satisfies Scenarios;
