import { MINUTE_MS } from '@buscue/core';
import { NEAREST_STOP } from '@buscue/dev/fakes/demo-town';
import { storeSettings } from '@buscue/dev/fakes/stored-data';
import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, readStoredRecords, restartApp } from '../support/app-driver';
import {
  openMatch,
  openWatch,
  scheduleBus,
  scriptCountdown,
  SPEECH_DURATION_MS,
  type Arrange,
} from '../support/journeys';
import {
  clearOutput,
  findUtterances,
  getHeading,
  listButtonLabels,
  recordArrivalsRequests,
} from '../support/output';
import { moveRider, skipTime, suspendTimers } from '../support/phone-actions';

const HOUR_MS = 60 * MINUTE_MS;

/** The watched bus is 4 minutes away, and arriving at the next refresh. */
const scriptArrival: Arrange = (fakes) => scriptCountdown(fakes, 4, 1);

describe('a watch', () => {
  it('speaks and vibrates each stage once, then follows the next bus', async () => {
    const fakes = await openWatch((phone) => scheduleBus(phone, 6));

    await skipTime(7.5 * MINUTE_MS);

    expect(fakes.speech.utterances).toEqual([
      expect.stringMatching(/^Bus 720 in 5 minutes/),
      expect.stringMatching(/^Bus 720 in 2 minutes/),
      'Bus 720 is arriving',
      expect.stringMatching(/^720 may have left. Next one in 11 minutes/),
    ]);
    expect(fakes.haptics.patterns).toEqual(['threshold', 'threshold', 'threshold']);
  });

  it('repeats its status when the main card is tapped', async () => {
    const fakes = await openWatch();

    await pressButton(/^Bus 720/);

    expect(fakes.speech.utterances).toEqual([expect.stringMatching(/in 4 minutes.*Next one/)]);
  });

  it('shows on Home and keeps announcing from another screen, with a caption', async () => {
    const fakes = await openWatch(scriptArrival);
    await pressButton('Back');
    expect(listButtonLabels(/^Watching/)).toHaveLength(1);
    await pressButton('Settings');

    await skipTime(30_000);

    expect(fakes.speech.utterances).toContain('Bus 720 is arriving');
    expect(screen.getByText('Bus 720 is arriving')).toBeOnTheScreen();
  });

  it('survives a restart without repeating a threshold', async () => {
    const fakes = await openWatch();

    await restartApp(fakes);
    await skipTime(2.5 * MINUTE_MS);

    expect(findUtterances(fakes, /720/)).toEqual([
      'Still watching 720',
      expect.stringMatching(/^Bus 720 in 2 minutes/),
    ]);
  });

  it('keeps its stop when another becomes the nearest', async () => {
    const fakes = await openWatch();
    const getArrivals = jest.spyOn(fakes.arrivalSource, 'getArrivals');

    await moveRider(fakes, -50, 120);
    await skipTime(30_000);

    expect(getArrivals.mock.calls.map(([stopId]) => stopId)).toEqual([NEAREST_STOP.id]);
  });

  it('is replaced by a new one, which is announced', async () => {
    const fakes = await openWatch();
    await pressButton('Back');

    await pressButton(/^Bus 721/);
    await skipTime(2 * MINUTE_MS);

    expect(fakes.speech.utterances).toEqual([
      'Stopped watching 720',
      expect.stringMatching(/^Bus 721 to Airport in 12 minutes/),
    ]);
  });

  it('continues when the watched route is chosen again', async () => {
    const fakes = await openWatch();
    const watches = readStoredRecords(fakes, 'watch');
    await pressButton('Back');

    await pressButton(/^Bus 720/);

    expect(readStoredRecords(fakes, 'watch')).toEqual(watches);
  });

  it('keeps the screen on only while it is shown', async () => {
    const fakes = await openWatch();
    expect(fakes.keepAwake.lockCount).toBe(1);

    await pressButton('Back');

    expect(fakes.keepAwake.lockCount).toBe(0);
  });
});

describe('the end of a watch', () => {
  it('is final after "Stop watching"', async () => {
    const fakes = await openWatch(scriptArrival);

    await pressButton('Stop watching');
    await skipTime(MINUTE_MS);

    expect(getHeading('Your stop')).toBeOnTheScreen();
    expect(findUtterances(fakes, /720/)).toEqual(['Stopped watching 720']);
    expect(readStoredRecords(fakes, 'watch')).toEqual([]);
  });

  it('is announced when the rider leaves the stop', async () => {
    const fakes = await openWatch();
    await moveRider(fakes, 5, 5);

    await moveRider(fakes, 400, 0);

    expect(findUtterances(fakes, /^Stopped watching 720.*left the stop/)).toHaveLength(1);
  });

  it('is announced when the rider leaves without a fix at the stop since the start', async () => {
    const fakes = await openWatch();

    await moveRider(fakes, 400, 0);

    expect(findUtterances(fakes, /^Stopped watching 720.*left the stop/)).toHaveLength(1);
  });

  it('is announced after two hours', async () => {
    const fakes = await openWatch();

    suspendTimers(2 * HOUR_MS);
    await advanceTime(1_500);

    expect(findUtterances(fakes, /720/)).toEqual(['Stopped watching 720 after two hours']);
  });

  it('is silent at a launch after two hours', async () => {
    const fakes = await openWatch();

    suspendTimers(2 * HOUR_MS);
    await restartApp(fakes);
    await skipTime(SPEECH_DURATION_MS);

    expect(findUtterances(fakes, /720/)).toEqual([]);
    expect(readStoredRecords(fakes, 'watch')).toEqual([]);
  });
});

describe('after a match', () => {
  it('ends the watch on "I’m on board"', async () => {
    const fakes = await openMatch();

    await pressButton('I’m on board');

    expect(getHeading('Your stop')).toBeOnTheScreen();
    expect(readStoredRecords(fakes, 'watch')).toEqual([]);
  });

  it('follows the next trip on "Keep waiting"', async () => {
    const fakes = await openMatch();

    await pressButton('Keep waiting');

    expect(fakes.speech.utterances.at(-1)).toMatch(/^Bus 720 .*in 14 minutes/);
    expect(getHeading('Your bus')).toBeOnTheScreen();
  });

  it('keeps polling in silence, and ends 10 minutes later', async () => {
    const fakes = await openMatch();
    await pressButton('Exit');
    clearOutput(fakes);
    fakes.arrivalSource.script = [[]];
    const requestOffsetsMs = recordArrivalsRequests(fakes);

    await skipTime(MINUTE_MS);
    expect(requestOffsetsMs).toEqual([0, 30_000]);
    suspendTimers(8.8 * MINUTE_MS);
    await skipTime(0.1 * MINUTE_MS);
    expect(readStoredRecords(fakes, 'watch')).toMatchObject([{ state: 'confirmed' }]);
    await skipTime(0.2 * MINUTE_MS);

    expect(readStoredRecords(fakes, 'watch')).toEqual([]);
    expect(findUtterances(fakes, /720/)).toEqual([]);
  });
});

describe('Show the driver', () => {
  it('shows the code while announcements continue', async () => {
    const fakes = await openWatch(scriptArrival);

    await pressButton('Show the driver');
    await skipTime(30_000);

    expect(screen.getByLabelText('Bus 720')).toBeOnTheScreen();
    expect(fakes.speech.utterances.at(-1)).toBe('Bus 720 is arriving');
  });
});

describe('the camera on arrival', () => {
  const enableCameraOnArrival: Arrange = (fakes) => {
    scriptArrival(fakes);
    storeSettings(fakes, { openCameraOnArrival: true });
  };

  it('stays closed by default', async () => {
    const fakes = await openWatch(scriptArrival);

    await skipTime(30_000);

    expect(fakes.camera.isRunning).toBe(false);
  });

  it('opens once when the setting is on', async () => {
    const fakes = await openWatch(enableCameraOnArrival);
    await skipTime(30_000);
    expect(fakes.camera.isRunning).toBe(true);

    await pressButton('Exit');
    await skipTime(30_000);

    expect(fakes.camera.isRunning).toBe(false);
  });

  it('does not cover the sign for the driver', async () => {
    const fakes = await openWatch(enableCameraOnArrival);
    await pressButton('Show the driver');

    await skipTime(30_000);

    expect(fakes.camera.isRunning).toBe(false);
  });
});
