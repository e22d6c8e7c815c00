import type { ScenarioName } from '..';

export type Step =
  /** Presses the first control whose label starts with this. */
  | { press: string }
  /** Types `text` into the field with the label `field`. */
  | { field: string; text: string }
  | { waitMs: number };

/** One thing that a rider can see, and how to get there from launch. */
export interface ScreenState {
  scenario: ScenarioName;
  steps?: readonly Step[];
  /** Part of a text that is on screen once the state is reached. */
  proof: string;
}

export type ScreenStates = Record<string, ScreenState>;
