import type { FakeServices } from '@buscue/dev/fakes/fake-services';
import { getScenario } from '@buscue/dev/scenarios';
import { arrangeScenario } from '@buscue/dev/scenarios/arrange-scenario';
import { ScenarioApp } from '@buscue/dev/scenarios/ScenarioApp';
import { getScreenState, SETTLE_MS, type Step } from '@buscue/dev/scenarios/screen-states';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { advanceTime } from '../../support/app-driver';
import { listReaderElements } from './reading-order';

const WAIT_STEP_MS = 2_000;

function findControl(labelPrefix: string) {
  const control = listReaderElements().find(
    ({ isControl, name }) => isControl && name.startsWith(labelPrefix),
  );
  if (!control) throw new Error(`No control has a label that starts with "${labelPrefix}"`);
  return control.host;
}

/** Runs `step` through the elements that a screen reader has. */
export async function runStep(step: Step): Promise<void> {
  if ('waitMs' in step) {
    for (let elapsedMs = 0; elapsedMs < step.waitMs; elapsedMs += WAIT_STEP_MS) {
      const durationMs = Math.min(WAIT_STEP_MS, step.waitMs - elapsedMs);
      await act(() => jest.advanceTimersByTimeAsync(durationMs));
    }
    return;
  }
  if ('press' in step) fireEvent.press(findControl(step.press));
  else fireEvent.changeText(findControl(step.field), step.text);
  await advanceTime(SETTLE_MS);
}

/** Launches the app with a screen reader on, and takes it to the state `stateName`. */
export async function reachState(stateName: string, textScale = 1): Promise<FakeServices> {
  const { scenario: scenarioName, steps = [], proof } = getScreenState(stateName);
  const scenario = getScenario(scenarioName);
  const fakes = await arrangeScenario(scenario, textScale);
  fakes.screenReader.set(true);
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  render(<ScenarioApp scenario={scenario} services={fakes} />);
  await advanceTime(2 * SETTLE_MS);
  for (const step of steps) await runStep(step);
  if (screen.queryAllByText(proof, { exact: false }).length === 0) {
    throw new Error(`The state "${stateName}" does not show "${proof}"`);
  }
  return fakes;
}
