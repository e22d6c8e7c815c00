import { ACCEPTANCE_SCENARIOS } from './acceptance-scenarios';
import { CAMERA_SCENARIOS } from './camera-scenarios';
import { DEVICE_SCENARIOS } from './device-scenarios';
import { FEED_SCENARIOS } from './feed-scenarios';
import { LOCATION_SCENARIOS } from './location-scenarios';
import type { Scenario, Scenarios } from './scenario.types';
import { STRESS_SCENARIOS } from './stress-scenarios';

const ALL_SCENARIOS = {
  ...ACCEPTANCE_SCENARIOS,
  ...FEED_SCENARIOS,
  ...LOCATION_SCENARIOS,
  ...CAMERA_SCENARIOS,
  ...DEVICE_SCENARIOS,
  ...STRESS_SCENARIOS,
};

export type ScenarioName = keyof typeof ALL_SCENARIOS;

export const SCENARIOS: Scenarios = ALL_SCENARIOS;

export function getScenario(name: string): Scenario {
  const scenario = SCENARIOS[name];
  if (scenario) return scenario;
  throw new Error(`Unknown scenario "${name}". Use one of: ${Object.keys(SCENARIOS).join(', ')}`);
}
