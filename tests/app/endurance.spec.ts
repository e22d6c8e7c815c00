import { MINUTE_MS } from '@buscue/core';
import type { FakeServices } from '@buscue/dev/fakes/fake-services';
import type { AppRuntime } from '@buscue/rider-app/src/runtime/app-runtime';

import { pressButton } from '../support/app-driver';
import { openWatch, startFakeScan, startRouteWatch, startRuntime } from '../support/journeys';
import { findUtterances } from '../support/output';
import { skipTime } from '../support/phone-actions';

/** Just short of the two hours at which the watch ends. */
const DURATION_MIN = 119;
const WARM_UP_MIN = 20;

/** Runs a watch and the camera without React, while buses of many other routes pass. */
async function startBusyStop() {
  const { fakes, runtime, stopRuntime } = await startRuntime(({ busRecognizer }) => {
    busRecognizer.script = Array.from({ length: 4_000 }, (_, index) => ({
      code: `${1_000 + Math.floor(index / 3)}`,
      confidence: 0.9,
    }));
  });
  startRouteWatch(runtime, '720');
  const stopScan = startFakeScan(runtime, fakes);

  /** Each minute has a walk of 60 m, and every seventh has an outage. */
  async function runMinutes(minuteCount: number) {
    for (let minute = 0; minute < minuteCount; minute += 1) {
      fakes.location.moveTo(60 * (minute % 2), minute / 10);
      fakes.network.set(minute % 7 !== 3);
      await skipTime(MINUTE_MS);
    }
  }

  return { fakes, runtime, runMinutes, stopScan, stopRuntime };
}

function countListeners({ appState, network, screenReader, motion, location }: FakeServices) {
  return [appState, network, screenReader, motion, location.position, location.heading]
    .map((source) => source.getListenerCount())
    .reduce((total, count) => total + count);
}

function measureUsage(fakes: FakeServices, { queryClient }: AppRuntime) {
  return {
    timerCount: jest.getTimerCount(),
    listenerCount: countListeners(fakes),
    queryCount: queryClient.getQueryCache().getAll().length,
    storedLength: [...fakes.storage.items.values()].join('').length,
  };
}

describe('two hours of watch and camera', () => {
  it('grow no timer, listener, query, stored text or queue', async () => {
    const { fakes, runtime, runMinutes, stopScan } = await startBusyStop();
    await runMinutes(WARM_UP_MIN);
    const early = measureUsage(fakes, runtime);

    await runMinutes(DURATION_MIN - WARM_UP_MIN);
    const late = measureUsage(fakes, runtime);
    stopScan();
    const onIdle = jest.fn();
    void runtime.announcer.waitUntilIdle().then(onIdle);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(findUtterances(fakes, /is arriving/).length).toBeGreaterThanOrEqual(9);
    // A message that is playing holds up to three timers.
    expect(late.timerCount).toBeLessThanOrEqual(early.timerCount + 3);
    expect(late.listenerCount).toBe(early.listenerCount);
    expect(late.queryCount).toBeLessThanOrEqual(early.queryCount);
    // The watch keeps a short record of each trip that it has followed.
    expect(late.storedLength).toBeLessThan(early.storedLength * 1.1);
    expect(onIdle).toHaveBeenCalled();
  });
});

describe('repeated visits to the camera and Guide me', () => {
  it('leave no timer, listener or screen lock behind', async () => {
    const fakes = await openWatch();
    async function visitScreens() {
      for (const name of ['Recognise bus', 'Exit', 'Guide me', 'Back']) await pressButton(name);
      await skipTime(30_000);
      return [jest.getTimerCount(), countListeners(fakes), fakes.keepAwake.lockCount];
    }

    const firstCounts = await visitScreens();
    await visitScreens();

    expect(await visitScreens()).toEqual(firstCounts);
  });
});

describe('a runtime that has stopped', () => {
  it('leaves no listener, timer or location task', async () => {
    const { fakes, runtime, runMinutes, stopScan, stopRuntime } = await startBusyStop();
    await runMinutes(2);

    stopScan();
    stopRuntime();
    // The cache's own timers only remove its entries.
    runtime.queryClient.clear();
    await jest.advanceTimersByTimeAsync(0);

    expect(measureUsage(fakes, runtime)).toMatchObject({ timerCount: 0, listenerCount: 0 });
    expect(fakes.backgroundTask.runningOptions).toBeNull();
  });
});
