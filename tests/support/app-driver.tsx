import { createFakeServices, type FakeServices } from '@buscue/dev/fakes/fake-services';
import { completeOnboarding } from '@buscue/dev/fakes/stored-data';
import { App } from '@buscue/rider-app/src/App';
import type { AppServices } from '@buscue/rider-app/src/runtime/app-services';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

/** Longer than a double tap, and than a screen transition. */
const SETTLE_MS = 500;
/** React renders at the end of each step, as it would many times a second on a phone. */
const TIME_STEP_MS = 500;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 11, 8, 42) });
});

export async function advanceTime(durationMs: number): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(TIME_STEP_MS, durationMs - elapsedMs)));
  }
}

/** Returns the phone of a rider who has finished onboarding and stands at the nearest stop. */
export function createReturningRiderFakes(): FakeServices {
  const fakes = createFakeServices();
  completeOnboarding(fakes);
  return fakes;
}

export async function launchApp(services: AppServices): Promise<void> {
  render(<App services={services} />);
  await advanceTime(2 * SETTLE_MS);
}

export async function restartApp(services: AppServices): Promise<void> {
  screen.unmount();
  await launchApp(services);
}

/** Makes a change outside the app, such as a new position, and lets the app react. */
export async function changeEnvironment(change: () => void): Promise<void> {
  await act(async () => change());
  await advanceTime(SETTLE_MS);
}

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(SETTLE_MS);
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(SETTLE_MS);
}

/** Launches the app and starts a watch of the 720 from Home. */
export async function launchWatch(services: AppServices): Promise<void> {
  await launchApp(services);
  await pressButton(/^Bus 720/);
}

/** Returns the values of the records that are stored under `buscue:{name}`. */
export function readStoredRecords({ storage }: FakeServices, name: string): unknown[] {
  const lines = (storage.items.get(`buscue:${name}`) ?? '').split('\n').filter(Boolean);
  return lines.map((line) => JSON.parse(line).value);
}
