import type { FakeServices } from '@buscue/dev/fakes/fake-services';
import type { PermissionKind, PermissionStatus } from '@buscue/rider-app/src/device/device.types';
import { act } from '@testing-library/react-native';
import type * as Timers from 'node:timers';

import { changeEnvironment } from './app-driver';

/** The interval at which Android delivers fixes to the location task. */
const BACKGROUND_FIX_INTERVAL_MS = 5_000;

const { setImmediate: setRealImmediate } = jest.requireActual<typeof Timers>('node:timers');

function flushPromises(): Promise<void> {
  return new Promise((resolve) => setRealImmediate(() => resolve()));
}

/** Unlike `advanceTimersByTimeAsync`, it does not sleep a real millisecond for each timer. */
async function runTimersUntil(completion: Promise<unknown>): Promise<void> {
  let isPending = true;
  void completion.then(() => (isPending = false));
  await flushPromises();
  while (isPending) {
    jest.advanceTimersToNextTimer();
    await flushPromises();
  }
}

/** Advances the clock and its timers in one step, for long waits. */
export function skipTime(durationMs: number): Promise<void> {
  return act(() => runTimersUntil(new Promise((resolve) => setTimeout(resolve, durationMs))));
}

/** Moves the clock without running a timer, as in a suspended app. */
export function suspendTimers(durationMs: number): void {
  jest.setSystemTime(Date.now() + durationMs);
}

export function lockPhone({ appState }: FakeServices): Promise<void> {
  return changeEnvironment(() => appState.set(false));
}

export function unlockPhone({ appState }: FakeServices): Promise<void> {
  return changeEnvironment(() => appState.set(true));
}

/** Locks the phone, makes `change` as the rider would in another app, and returns. */
export async function changeInAnotherApp(fakes: FakeServices, change: () => void): Promise<void> {
  await lockPhone(fakes);
  change();
  await unlockPhone(fakes);
}

/** Passes time as Android does when locked: timers run only while a location tick is pending. */
export function runBackgroundTicks(fakes: FakeServices, durationMs: number): Promise<void> {
  const endMs = Date.now() + durationMs;
  return act(async () => {
    while (Date.now() < endMs) {
      suspendTimers(BACKGROUND_FIX_INTERVAL_MS);
      await runTimersUntil(fakes.backgroundTask.deliverFix());
    }
  });
}

export function setPermission(
  { permissions }: FakeServices,
  kind: PermissionKind,
  status: PermissionStatus,
): void {
  permissions.statuses[kind] = status;
}

export function moveRider(
  { location }: FakeServices,
  ...position: Parameters<FakeServices['location']['moveTo']>
): Promise<void> {
  return changeEnvironment(() => location.moveTo(...position));
}
