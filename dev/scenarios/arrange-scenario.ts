import { createFakeServices, type FakeServices } from '../fakes/fake-services';
import { completeOnboarding, storeSettings } from '../fakes/stored-data';
import type { Scenario } from './scenario.types';

/** Returns the fakes as `scenario` arranges them. `textScale` replaces the scenario's own. */
export async function arrangeScenario(
  scenario: Scenario,
  textScale?: number,
): Promise<FakeServices> {
  const fakes = createFakeServices();
  completeOnboarding(fakes);
  storeSettings(fakes, { ...scenario.settings, ...(textScale && { textScale }) });
  await scenario.arrange?.(fakes);
  return fakes;
}
