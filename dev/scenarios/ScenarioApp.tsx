import { App } from '@buscue/rider-app/src/App';
import type { AppServices } from '@buscue/rider-app/src/runtime/app-services';
import { MisconfiguredApp } from '@buscue/rider-app/src/shell/MisconfiguredApp';

import type { Scenario } from './scenario.types';

interface ScenarioAppProps {
  scenario: Scenario;
  services: AppServices;
}

export function ScenarioApp({ scenario, services }: ScenarioAppProps) {
  if (scenario.configProblems) return <MisconfiguredApp problems={scenario.configProblems} />;
  return <App services={{ ...services, ...scenario.overrides }} />;
}
