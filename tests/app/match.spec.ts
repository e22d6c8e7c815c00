import { MINUTE_MS } from '@buscue/core';
import { EMPTY_FRAME } from '@buscue/dev/fakes/fake-recognizer';
import type { FakeServices } from '@buscue/dev/fakes/fake-services';
import type { AppRuntime } from '@buscue/rider-app/src/runtime/app-runtime';
import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, readStoredRecords } from '../support/app-driver';
import {
  openMatch,
  openWatchCamera,
  startFakeScan,
  startRouteWatch,
  startRuntime,
  type Arrange,
} from '../support/journeys';
import { findUtterances, listButtonLabels } from '../support/output';
import {
  changeInAnotherApp,
  lockPhone,
  skipTime,
  suspendTimers,
  unlockPhone,
} from '../support/phone-actions';

const MATCH = /is here/;

/** A frame of the 720 takes 3 s to be read. Every later frame is empty. */
const delayMatch: Arrange = ({ busRecognizer }) => {
  busRecognizer.delayMs = 3_000;
  busRecognizer.script = [{ code: '720', confidence: 0.9 }, EMPTY_FRAME];
};

describe('a match', () => {
  it('pauses the camera and is spoken once', async () => {
    const fakes = await openMatch();

    await skipTime(20_000);

    expect(fakes.camera.isRunning).toBe(false);
    expect(fakes.busRecognizer.requestCount).toBe(1);
    expect(findUtterances(fakes, MATCH)).toHaveLength(1);
  });

  it('is recorded with its watch', async () => {
    const fakes = await openMatch();

    expect(readStoredRecords(fakes, 'recognitions')).toMatchObject([
      { watchId: expect.any(String), detectedCode: '720', confidence: 0.9, matched: true },
    ]);
  });

  it('is qualified when live data puts the bus far away', async () => {
    const fakes = await openMatch(({ arrivalSource }) => {
      arrivalSource.script = [[{ minutes: 8 }]];
    });

    expect(fakes.speech.utterances.at(-1)).toBe(
      'Your bus 720 is here. Live data says 8 minutes. Check with the driver.',
    );
  });

  it('is shown with its time, and not as "here", after the phone was locked', async () => {
    const fakes = await openMatch();
    await lockPhone(fakes);
    suspendTimers(5 * MINUTE_MS);

    await unlockPhone(fakes);

    expect(screen.queryByText(MATCH)).toBeNull();
    expect(screen.getByText(/^Seen by the camera at/)).toBeOnTheScreen();
    expect(listButtonLabels(/on board/)).toHaveLength(1);
  });
});

describe('a second bus in the frame', () => {
  it('is spoken after the watched route', async () => {
    const fakes = await openWatchCamera(({ busRecognizer }) => {
      const otherDetections = [{ code: '720', confidence: 0.8 }];
      busRecognizer.script = [{ code: '401', confidence: 0.95, otherDetections }];
    });

    expect(fakes.speech.utterances.at(-1)).toMatch(/^Your bus 720 is here.*401/);
    expect(fakes.haptics.patterns).toEqual(['match']);
  });
});

describe('a result that arrives late', () => {
  it('gives a match while nothing has changed', async () => {
    const fakes = await openWatchCamera(delayMatch);

    await advanceTime(3_000);

    expect(findUtterances(fakes, MATCH)).toHaveLength(1);
  });

  it.each<[string, (fakes: FakeServices) => Promise<void>]>([
    ['exit', () => pressButton('Exit')],
    ['the phone was locked', lockPhone],
    ['a visit to another app', (fakes) => changeInAnotherApp(fakes, () => undefined)],
  ])('is discarded after %s', async (_event, interruptScan) => {
    const fakes = await openWatchCamera(delayMatch);

    await interruptScan(fakes);
    await advanceTime(5_000);

    expect(findUtterances(fakes, MATCH)).toEqual([]);
    expect(fakes.haptics.patterns).toEqual([]);
  });
});

describe('a frame in flight, before React has stopped the session', () => {
  type Change = (runtime: AppRuntime, fakes: FakeServices) => void;

  it.each<[string, string, Change]>([
    ['the watch was replaced', '401', (runtime) => startRouteWatch(runtime, '720')],
    ['the app left the foreground', '720', (_runtime, { appState }) => appState.set(false)],
    [
      'the app left the foreground and returned',
      '720',
      (_runtime, { appState }) => [false, true].forEach(appState.set),
    ],
    ['the app was suspended', '720', () => suspendTimers(MINUTE_MS)],
  ])('gives no match once %s', async (_event, watchedCode, change) => {
    const { fakes, runtime } = await startRuntime(delayMatch);
    startRouteWatch(runtime, watchedCode);
    startFakeScan(runtime, fakes);
    await jest.advanceTimersByTimeAsync(1_000);

    change(runtime, fakes);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(findUtterances(fakes, MATCH)).toEqual([]);
    expect(readStoredRecords(fakes, 'watch')).toMatchObject([{ confirmedAt: null }]);
  });
});
