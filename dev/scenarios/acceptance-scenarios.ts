import { storeCachedVisit, storeFavourites } from '../fakes/stored-data';
import { createReadingScenario } from './camera-scenarios';
import type { Scenarios } from './scenario.types';

export const ACCEPTANCE_SCENARIOS = {
  'fresh-install': {
    description: 'Onboarding, then Home speaks the nearest stop and has no saved buses.',
    settings: { hasCompletedOnboarding: false },
    arrange({ permissions }) {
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
  'other-bus': createReadingScenario('Watch 720; the camera reads 401.', {
    code: '401',
    confidence: 0.9,
  }),
  match: createReadingScenario('Watch 720; the camera reads 720.', {
    code: '720',
    confidence: 0.85,
  }),
  'possible-match': createReadingScenario('Watch 720; the camera is unsure of 720.', {
    code: '720',
    confidence: 0.5,
  }),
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
    settings: { textScale: 2 },
    arrange: (fakes) => storeFavourites(fakes, ['720']),
  },
} satisfies Scenarios;
