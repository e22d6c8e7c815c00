import { MINUTE_MS } from '@buscue/core';
import type { FakeServices } from '@buscue/dev/fakes/fake-services';
import type { ServiceErrorKind } from '@buscue/types';
import { screen } from '@testing-library/react-native';

import { advanceTime, changeEnvironment, pressButton } from '../support/app-driver';
import { openWatch, scheduleBus, type Arrange } from '../support/journeys';
import { findUtterances, recordArrivalsRequests } from '../support/output';
import { lockPhone, skipTime, suspendTimers, unlockPhone } from '../support/phone-actions';

const OUTAGE = /Arrival info unavailable/;
/** `openWatch` ends 7.5 s after the first request. */
const TIME_TO_REFRESH_MS = 22_500;

/** Opens a watch of a distant bus, and records the arrivals requests from the next refresh on. */
async function openRecordedWatch(changeFeed?: Arrange) {
  const fakes = await openWatch((phone) => scheduleBus(phone, 30));
  changeFeed?.(fakes);
  return { fakes, requestOffsetsMs: recordArrivalsRequests(fakes) };
}

function failWith(failure: ServiceErrorKind, retryAfterMs?: number): Arrange {
  return ({ arrivalSource }) => Object.assign(arrivalSource, { failure, retryAfterMs });
}

describe('polling', () => {
  it('makes one request each 30 s, whichever screens show the watch', async () => {
    const { requestOffsetsMs } = await openRecordedWatch();

    for (const name of ['Show the driver', 'Done', 'Back', 'Choose bus', 'Back', /^Watching/]) {
      await pressButton(name);
      await skipTime(15_000);
    }

    expect(requestOffsetsMs).toEqual([0, 30_000, 60_000]);
  });

  it.each<[string, (fakes: FakeServices) => Promise<void>]>([
    ['on a screen without arrivals', () => pressButton('Settings')],
    ['in the background', lockPhone],
  ])('stops %s when there is no watch', async (_situation, leaveHome) => {
    const fakes = await openWatch();
    await pressButton('Stop watching');
    await leaveHome(fakes);
    const requestCounts = { ...fakes.arrivalSource.requestCounts };

    await skipTime(2 * MINUTE_MS);

    expect(fakes.arrivalSource.requestCounts).toEqual(requestCounts);
  });

  it('continues after the phone’s clock is set back', async () => {
    const { fakes } = await openRecordedWatch();
    fakes.arrivalSource.script = [[{ minutes: 0, tripKey: '720-Central Station-0' }]];

    jest.setSystemTime(Date.now() - 60 * MINUTE_MS);
    await skipTime(30_000);

    expect(findUtterances(fakes, /is arriving/)).toHaveLength(1);
  });

  it('runs one chain at a time against a slow feed', async () => {
    const { requestOffsetsMs } = await openRecordedWatch(({ arrivalSource }) =>
      Object.assign(arrivalSource, { delayMs: 10_000, failure: 'timeout' }),
    );

    await skipTime(TIME_TO_REFRESH_MS + 53_000);

    expect(requestOffsetsMs).toEqual([0, 12_000, 26_000, 44_000]);
  });
});

describe('a failing feed', () => {
  it('is retried after 2, 4 and 8 s, and only then announced', async () => {
    const { fakes, requestOffsetsMs } = await openRecordedWatch(failWith('server'));

    await skipTime(TIME_TO_REFRESH_MS + 13_900);
    expect(findUtterances(fakes, OUTAGE)).toEqual([]);
    await skipTime(1_000);

    expect(requestOffsetsMs).toEqual([0, 2_000, 6_000, 14_000]);
    expect(findUtterances(fakes, OUTAGE)).toHaveLength(1);
  });

  it('is announced once, and so is its recovery', async () => {
    const { fakes } = await openRecordedWatch(failWith('server'));
    await skipTime(2 * MINUTE_MS);
    expect(screen.getByText('Updated 2 min ago, offline')).toBeOnTheScreen();

    fakes.arrivalSource.failure = null;
    await skipTime(MINUTE_MS);

    expect(fakes.speech.utterances).toEqual([
      expect.stringMatching(OUTAGE),
      expect.stringMatching(/^Arrival info is back/),
    ]);
  });

  it('is not announced when a retry succeeds', async () => {
    const { fakes } = await openRecordedWatch(failWith('server'));
    await skipTime(TIME_TO_REFRESH_MS + 3_000);

    fakes.arrivalSource.failure = null;
    await skipTime(MINUTE_MS);

    expect(fakes.speech.utterances).toEqual([]);
  });

  it('is not retried when it refuses the key', async () => {
    const { requestOffsetsMs } = await openRecordedWatch(failWith('unauthorized'));

    await skipTime(MINUTE_MS);

    expect(requestOffsetsMs).toEqual([0, 30_000]);
  });

  it('fires no threshold from stale data', async () => {
    const fakes = await openWatch((phone) => scheduleBus(phone, 7));
    fakes.arrivalSource.failure = 'server';

    await skipTime(2.5 * MINUTE_MS);

    expect(fakes.speech.utterances).toEqual([expect.stringMatching(OUTAGE)]);
    expect(fakes.haptics.patterns).toEqual([]);
  });
});

describe('an offline phone', () => {
  async function goOffline() {
    const watch = await openRecordedWatch();
    await changeEnvironment(() => watch.fakes.network.set(false));
    return watch;
  }

  it('makes no retries, and announces the loss once', async () => {
    const { fakes, requestOffsetsMs } = await goOffline();

    await skipTime(MINUTE_MS);

    expect(requestOffsetsMs).toEqual([0, 30_000]);
    expect(findUtterances(fakes, /ago, offline/)).toHaveLength(1);
  });

  it('gives the same status by speech as on screen before the next refresh', async () => {
    const { fakes } = await goOffline();

    await pressButton(/^Bus 720.*offline/);

    expect(fakes.speech.utterances).toEqual([expect.stringContaining('offline')]);
  });

  it('refreshes as soon as it reconnects', async () => {
    const { fakes } = await goOffline();
    await skipTime(30_000);

    await changeEnvironment(() => fakes.network.set(true));
    await advanceTime(1_000);

    expect(screen.queryByText(/offline/)).toBeNull();
  });
});

describe('Retry-After', () => {
  it('lengthens the delay of a retry', async () => {
    const { requestOffsetsMs } = await openRecordedWatch(failWith('server', 5_000));

    await skipTime(TIME_TO_REFRESH_MS + 20_000);

    expect(requestOffsetsMs).toEqual([0, 5_000, 10_000, 18_000]);
  });

  it('ends the chain when it is long, and postpones the next', async () => {
    const { fakes, requestOffsetsMs } = await openRecordedWatch(failWith('rate-limited', 120_000));

    await skipTime(TIME_TO_REFRESH_MS + 1_000);
    expect(findUtterances(fakes, OUTAGE)).toHaveLength(1);
    await skipTime(125_000);

    expect(requestOffsetsMs).toEqual([0, 120_000]);
  });

  it('never brings the next chain forward', async () => {
    const { requestOffsetsMs } = await openRecordedWatch(failWith('rate-limited', 12_000));

    await skipTime(TIME_TO_REFRESH_MS + 35_000);

    expect(requestOffsetsMs).toEqual([0, 30_000]);
  });

  it('still holds after the phone is unlocked', async () => {
    const { fakes, requestOffsetsMs } = await openRecordedWatch(failWith('rate-limited', 120_000));
    await skipTime(30_000);

    await lockPhone(fakes);
    await unlockPhone(fakes);

    expect(requestOffsetsMs).toEqual([0]);
  });
});

describe('a late response', () => {
  async function requestArrivingBus() {
    const { fakes } = await openRecordedWatch(({ arrivalSource }) =>
      Object.assign(arrivalSource, { delayMs: 5_000, script: [[{ minutes: 0 }]] }),
    );
    await skipTime(TIME_TO_REFRESH_MS + 1_000);
    return fakes;
  }

  it('announces nothing after the watch has ended', async () => {
    const fakes = await requestArrivingBus();

    await pressButton('Stop watching');
    await skipTime(10_000);

    expect(findUtterances(fakes, /720/)).toEqual(['Stopped watching 720']);
  });

  it('is discarded when it waited in a suspended app', async () => {
    const fakes = await requestArrivingBus();

    suspendTimers(45_000);
    await skipTime(5_000);

    expect(findUtterances(fakes, /arriving/)).toEqual([]);
  });
});
