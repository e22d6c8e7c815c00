import type { AppServices } from '@buscue/rider-app/src/runtime/app-services';

import type { FakeServices } from '../fakes/fake-services';

export interface Scenario {
  /** What to do, and what should happen. */
  description: string;
  /** Changes the fakes, which start as a returning rider's phone at the nearest stop. */
  arrange(fakes: FakeServices): void | Promise<void>;
  /** Services that replace the fakes, such as a null recognizer. */
  overrides?: Partial<AppServices>;
}
