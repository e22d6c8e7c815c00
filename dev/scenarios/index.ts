import { ACCEPTANCE_SCENARIOS } from './acceptance-scenarios';
import type { Scenario } from './scenario.types';

export const SCENARIOS: Record<string, Scenario> = { ...ACCEPTANCE_SCENARIOS };
