import { MINUTE_MS } from '@buscue/core';
import { buildFix } from '@buscue/core/src/test-support/builders';
import { getTownPosition } from '@buscue/dev/fakes/demo-town';
import { storeLastStop } from '@buscue/dev/fakes/stored-data';
import { act, screen } from '@testing-library/react-native';

import {
  changeEnvironment,
  pressButton,
  readStoredRecords,
  restartApp,
} from '../support/app-driver';
import {
  openHome,
  openScreen,
  openWatch,
  scheduleBus,
  SPEECH_DURATION_MS,
  type Arrange,
} from '../support/journeys';
import { findUtterances, recordArrivalsRequests } from '../support/output';
import {
  changeInAnotherApp,
  lockPhone,
  runBackgroundTicks,
  setPermission,
  skipTime,
  suspendTimers,
  unlockPhone,
} from '../support/phone-actions';

const KEEP_OPEN = /Keep BusCue open/;

async function lockDuringWatch(minutes: number, arrange?: Arrange) {
  const fakes = await openWatch((phone) => {
    scheduleBus(phone, minutes);
    arrange?.(phone);
  });
  await lockPhone(fakes);
  return fakes;
}

describe('a locked phone with paused timers', () => {
  it('speaks each stage in the app’s voice, also under a screen reader', async () => {
    const fakes = await lockDuringWatch(6, ({ screenReader }) => screenReader.set(true));

    await runBackgroundTicks(fakes, 6 * MINUTE_MS);

    expect(fakes.speech.utterances).toEqual([
      expect.stringMatching(/^Bus 720 in 5 minutes/),
      expect.stringMatching(/^Bus 720 in 2 minutes/),
      'Bus 720 is arriving',
    ]);
  });

  it('vibrates each stage with the motor', async () => {
    const fakes = await lockDuringWatch(6);
    const play = jest.spyOn(fakes.haptics, 'play');

    await runBackgroundTicks(fakes, 6 * MINUTE_MS);

    expect(play.mock.calls).toEqual(Array(3).fill(['threshold', true]));
  });

  it('refreshes each 30 s for a rider who stands still', async () => {
    const fakes = await lockDuringWatch(30);
    const requestOffsetsMs = recordArrivalsRequests(fakes);

    await runBackgroundTicks(fakes, 2 * MINUTE_MS);

    expect(requestOffsetsMs).toEqual([0, 30_000, 60_000, 90_000]);
  });

  it('completes the retries and announces an outage', async () => {
    const fakes = await lockDuringWatch(30);
    fakes.arrivalSource.failure = 'server';

    await runBackgroundTicks(fakes, 2 * MINUTE_MS);

    expect(fakes.speech.utterances).toEqual([expect.stringMatching(/Arrival info unavailable/)]);
  });

  it('does not end the watch on an old fix from far away', async () => {
    const fakes = await lockDuringWatch(30);
    await runBackgroundTicks(fakes, 10_000);
    const oldFix = buildFix({ ...getTownPosition(900, 0), timestampMs: Date.now() - 600_000 });

    await act(async () => void fakes.backgroundTask.runningOptions?.onTick(oldFix));

    expect(readStoredRecords(fakes, 'watch')).toHaveLength(1);
  });
});

describe('the location task', () => {
  it('runs only during a watch', async () => {
    const fakes = await openHome();
    expect(fakes.backgroundTask.runningOptions).toBeNull();

    await pressButton(/^Bus 720/);
    expect(fakes.backgroundTask.runningOptions?.notificationTitle).toBe('Watching bus 720');

    await pressButton('Stop watching');
    expect(fakes.backgroundTask.runningOptions).toBeNull();
  });

  it('starts again for a restored watch', async () => {
    const fakes = await openWatch();

    await restartApp(fakes);

    expect(fakes.backgroundTask.runningOptions).not.toBeNull();
  });

  it('stops when the watch expires', async () => {
    const fakes = await lockDuringWatch(30);

    suspendTimers(120 * MINUTE_MS);
    await runBackgroundTicks(fakes, 5_000);

    expect(fakes.speech.utterances).toEqual(['Stopped watching 720 after two hours']);
    expect(fakes.backgroundTask.runningOptions).toBeNull();
  });

  it('outlasts the sentence that ends the watch', async () => {
    const fakes = await lockDuringWatch(30);
    await runBackgroundTicks(fakes, 5_000);
    fakes.location.moveTo(400, 0);

    await changeEnvironment(() => void fakes.backgroundTask.deliverFix());
    expect(fakes.backgroundTask.runningOptions).not.toBeNull();
    await skipTime(SPEECH_DURATION_MS);

    expect(fakes.speech.utterances).toEqual([expect.stringMatching(/left the stop/)]);
    expect(fakes.backgroundTask.runningOptions).toBeNull();
  });
});

describe('where the task cannot run', () => {
  it.each<[string, Arrange]>([
    ['in Expo Go', ({ backgroundTask }) => (backgroundTask.isAvailable = false)],
    ['with location denied', (fakes) => setPermission(fakes, 'location', 'denied')],
  ])('says once, and shows, that the app must stay open %s', async (_situation, arrange) => {
    const fakes = await openScreen(/^Bus 720/, (phone) => {
      storeLastStop(phone);
      arrange(phone);
    });
    await skipTime(15_000);

    await lockPhone(fakes);
    await unlockPhone(fakes);
    await skipTime(15_000);

    expect(findUtterances(fakes, KEEP_OPEN)).toHaveLength(1);
    expect(screen.getByText(KEEP_OPEN)).toBeOnTheScreen();
  });

  it('warns when the permission is revoked during the watch', async () => {
    const fakes = await openWatch();

    await changeInAnotherApp(fakes, () => setPermission(fakes, 'location', 'denied'));

    expect(findUtterances(fakes, KEEP_OPEN)).toHaveLength(1);
  });

  it('warns when location is switched off with the app in front', async () => {
    const fakes = await openWatch();

    fakes.location.availability = 'off';
    await changeEnvironment(() => fakes.location.position.set('error'));

    expect(findUtterances(fakes, KEEP_OPEN)).toHaveLength(1);
  });

  it('warns on locking when location was switched off without an error', async () => {
    const fakes = await openWatch();
    fakes.location.availability = 'off';

    await lockPhone(fakes);

    expect(findUtterances(fakes, KEEP_OPEN)).toHaveLength(1);
  });

  it('starts the task and removes the warning once location is switched on', async () => {
    const fakes = await openWatch((phone) => {
      storeLastStop(phone);
      phone.location.availability = 'off';
    });

    fakes.location.availability = 'precise';
    await skipTime(30_000);

    expect(fakes.backgroundTask.runningOptions).not.toBeNull();
    expect(screen.queryByText(KEEP_OPEN)).toBeNull();
  });
});

describe('the return to the foreground', () => {
  it('refreshes at once', async () => {
    const fakes = await lockDuringWatch(30);
    const requestOffsetsMs = recordArrivalsRequests(fakes);

    await unlockPhone(fakes);

    expect(requestOffsetsMs).toHaveLength(1);
  });

  it('speaks only the current stage after a suspension', async () => {
    const fakes = await lockDuringWatch(6);
    suspendTimers(5.5 * MINUTE_MS);

    await unlockPhone(fakes);
    await skipTime(15_000);

    expect(fakes.speech.utterances).toEqual(['Bus 720 is arriving']);
  });

  it('says that the bus may have left, and not that it is arriving', async () => {
    const fakes = await lockDuringWatch(2);
    suspendTimers(5 * MINUTE_MS);

    await unlockPhone(fakes);
    await skipTime(15_000);

    expect(fakes.speech.utterances).toEqual([expect.stringMatching(/^720 may have left/)]);
  });

  it('fires no threshold from the data of before the suspension', async () => {
    const fakes = await lockDuringWatch(2);
    fakes.arrivalSource.script = [[{ minutes: 4, tripKey: '720-Central Station-0' }]];
    fakes.arrivalSource.delayMs = 1_000;
    suspendTimers(2 * MINUTE_MS);

    await unlockPhone(fakes);
    await skipTime(15_000);

    expect(findUtterances(fakes, /arriving/)).toEqual([]);
  });

  it('replaces a request chain that was suspended, without announcing its failure', async () => {
    const fakes = await lockDuringWatch(30);
    Object.assign(fakes.arrivalSource, { delayMs: 10_000, failure: 'timeout' });
    await skipTime(70_000);
    suspendTimers(10 * MINUTE_MS);
    Object.assign(fakes.arrivalSource, { delayMs: 0, failure: null });
    const requestOffsetsMs = recordArrivalsRequests(fakes);

    await unlockPhone(fakes);
    expect(requestOffsetsMs).toHaveLength(1);
    await skipTime(15_000);

    expect(fakes.speech.utterances).toEqual([]);
  });
});
