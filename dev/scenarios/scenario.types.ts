import type { ConfigProblem } from '@buscue/api-client';
import type { AppServices } from '@buscue/rider-app/src/runtime/app-services';
import type { Settings } from '@buscue/types';

import type { FakeServices } from '../fakes/fake-services';

export interface Scenario {
  /** What to do, and what should happen. */
  description: string;
  /** Stored over the defaults. */
  settings?: Partial<Settings>;
  /** Changes the fakes, which start as a returning rider's phone at the nearest stop. */
  arrange?(fakes: FakeServices): void | Promise<void>;
  /** Services that replace the fakes, such as a null recognizer. */
  overrides?: Partial<AppServices>;
  /** Shows the screen of a misconfigured build in place of the app. */
  configProblems?: readonly ConfigProblem[];
}

export type Scenarios = Record<string, Scenario>;
