import { EMPTY_FRAME } from '../fakes/fake-recognizer';
import { storeCachedVisit, storeFavourites, storeSettings } from '../fakes/stored-data';
import type { Scenario } from './scenario.types';

function createReadingScenario(description: string, code: string, confidence: number): Scenario {
  return {
    description,
    arrange({ arrivalSource, busRecognizer }) {
      arrivalSource.script = [[{ minutes: 2, stopsAway: 1 }]];
      busRecognizer.script = [EMPTY_FRAME, { code, confidence }];
    },
  };
}

export const ACCEPTANCE_SCENARIOS = {
  'fresh-install': {
    description: 'Onboarding, then Home speaks the nearest stop and has no saved buses.',
    arrange({ storage, permissions }) {
      storage.items.clear();
      permissions.statuses = {
        location: 'undetermined',
        camera: 'undetermined',
        microphone: 'undetermined',
      };
    },
  },
  'at-stop': {
    description:
      'Change the stop, type 72O, or say "seven twenty". Clear the saved 720 in Settings.',
    arrange: (fakes) => storeFavourites(fakes, ['720']),
  },
  threshold: {
    description: 'Watch 720: 6 minutes, then 4 at the next refresh, announced once.',
    arrange({ arrivalSource }) {
      arrivalSource.script = [[{ minutes: 6 }], [{ minutes: 4 }]];
    },
  },
  'other-bus': createReadingScenario('Watch 720; the camera reads 401.', '401', 0.9),
  match: createReadingScenario('Watch 720; the camera reads 720.', '720', 0.85),
  'possible-match': createReadingScenario('Watch 720; the camera is unsure of 720.', '720', 0.5),
  offline: {
    description: 'Airplane mode, with arrivals from 3 minutes ago.',
    async arrange(fakes) {
      await storeCachedVisit(fakes, 3);
      fakes.network.set(false);
    },
  },
  'camera-denied': {
    description: 'Recognise bus explains why it is unavailable.',
    arrange({ permissions }) {
      permissions.statuses.camera = 'denied';
    },
  },
  'large-text': {
    description: 'Text size 200%.',
    arrange(fakes) {
      storeSettings(fakes, { textScale: 2 });
      storeFavourites(fakes, ['720']);
    },
  },
} satisfies Record<string, Scenario>;
