import { createFakeServices } from '@buscue/dev/fakes/fake-services';
import { storeCachedVisit, storeFavourites, storeSettings } from '@buscue/dev/fakes/stored-data';
import type { RecognitionResult } from '@buscue/types';
import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import {
  advanceTime,
  createReturningRiderFakes,
  launchApp,
  launchWatch,
  pressButton,
  readStoredRecords,
  restartApp,
  typeText,
} from '../support/app-driver';

/** Watches a 720 that is 2 minutes away, then opens the camera, which reads `result`. */
async function recogniseDuringWatch(result: RecognitionResult) {
  const fakes = createReturningRiderFakes();
  fakes.arrivalSource.script = [[{ minutes: 2 }]];
  fakes.busRecognizer.script = [result];
  await launchWatch(fakes);
  await advanceTime(5_000);
  await pressButton('Recognise bus');
  await advanceTime(5_000);
  return fakes;
}

describe('acceptance checks', () => {
  it('1. speaks the nearest stop and shows no saved buses after a fresh install', async () => {
    const fakes = createFakeServices();
    await launchApp(fakes);

    await pressButton('Allow location');
    await pressButton('Skip');
    await pressButton('Skip');

    expect(fakes.speech.utterances.at(-1)).toBe(
      'Market Street and 5th Avenue, northbound, 24 metres',
    );
    expect(screen.getByText('No saved buses yet.')).toBeOnTheScreen();
  });

  it('2. keeps the second stop as the current stop after a restart', async () => {
    const fakes = createReturningRiderFakes();
    await launchApp(fakes);

    await pressButton('Change stop');
    await pressButton(/southbound, 41 metres/);
    expect(screen.getByRole('heading', { name: 'Your stop' })).toBeOnTheScreen();
    expect(screen.getByText('Southbound')).toBeOnTheScreen();

    await restartApp(fakes);
    expect(screen.getByText('Southbound')).toBeOnTheScreen();
  });

  it('3. offers 720 and all routes when 72O is typed', async () => {
    await launchApp(createReturningRiderFakes());

    await pressButton('Choose bus');
    await typeText('Bus number', '72O');

    expect(screen.getByText('No bus 72O at this stop.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Bus 720/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'All routes at this stop' })).toBeOnTheScreen();
  });

  it('4. confirms "seven twenty" as 720, and opens the watch on Yes', async () => {
    const fakes = createReturningRiderFakes();
    fakes.speechToText.transcript = 'seven twenty';
    await launchApp(fakes);
    await pressButton('Choose bus');

    await pressButton('Say bus number');
    await advanceTime(fakes.recorder.durationMs);
    expect(screen.getByLabelText('Did you mean 720?')).toBeOnTheScreen();

    await pressButton('Yes');
    expect(screen.getByRole('heading', { name: 'Your bus' })).toBeOnTheScreen();
    expect(readStoredRecords(fakes, 'watch')).toMatchObject([{ routeCode: '720' }]);
  });

  it('5. plays the 5-minute announcement and two pulses once', async () => {
    const fakes = createReturningRiderFakes();
    fakes.arrivalSource.script = [[{ minutes: 6 }], [{ minutes: 4 }]];
    await launchWatch(fakes);

    await advanceTime(95_000);

    expect(fakes.speech.utterances.filter((text) => text.startsWith('Bus 720'))).toEqual([
      'Bus 720 to Central Station in 6 minutes',
      'Bus 720 in 4 minutes',
    ]);
    expect(fakes.haptics.patterns).toEqual(['threshold']);
  });

  it('6. says "Bus 401, not yours" with one pulse', async () => {
    const fakes = await recogniseDuringWatch({ code: '401', confidence: 0.9 });

    expect(fakes.speech.utterances).toContain('Bus 401, not yours');
    expect(fakes.haptics.patterns).toEqual(['non-match']);
  });

  it('7. says "Your bus 720 is here" with three pulses, and confirms the watch', async () => {
    const fakes = await recogniseDuringWatch({ code: '720', confidence: 0.85 });

    expect(fakes.speech.utterances).toContain('Your bus 720 is here');
    expect(fakes.haptics.patterns).toEqual(['match']);
    expect(readStoredRecords(fakes, 'watch')).toMatchObject([{ state: 'confirmed' }]);
  });

  it('8. says "Possibly 720, hold steady" and leaves the state unchanged', async () => {
    const fakes = await recogniseDuringWatch({ code: '720', confidence: 0.5 });

    expect(fakes.speech.utterances).toContain('Possibly 720, hold steady');
    expect(fakes.haptics.patterns).toEqual([]);
    expect(readStoredRecords(fakes, 'watch')).toMatchObject([{ state: 'near' }]);
  });

  it('9. shows the offline label and says that recognition is unavailable', async () => {
    const fakes = createReturningRiderFakes();
    await storeCachedVisit(fakes, 3);
    fakes.network.set(false);

    await launchWatch(fakes);
    expect(screen.getByText('Updated 3 min ago, offline')).toBeOnTheScreen();
    expect(screen.getByText(/checked at 0?8:39/)).toBeOnTheScreen();

    await pressButton('Recognise bus');
    await advanceTime(15_000);
    expect(fakes.speech.utterances).toContain('Recognition unavailable offline');
  });

  it('10. explains a denied camera, with a button that opens the settings', async () => {
    const fakes = createReturningRiderFakes();
    fakes.permissions.statuses.camera = 'denied';
    await launchApp(fakes);

    await pressButton('Recognise bus');
    await pressButton('Open phone settings');

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
    expect(fakes.permissions.settingsOpenCount).toBe(1);
  });

  it('11. labels every button and limits no text on Home at 200% with a screen reader', async () => {
    const fakes = createReturningRiderFakes();
    storeSettings(fakes, { textScale: 2 });
    fakes.screenReader.set(true);
    await launchApp(fakes);

    expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual([
      'Settings',
      'Market Street and 5th Avenue, northbound, 24 metres',
      'Change stop',
      'Guide me',
      'Bus 720 to Central Station, 4 minutes, live',
      'Bus 401 to University, 9 minutes, scheduled',
      'Bus 721 to Airport, 12 minutes, live',
      'Bus 72 to Riverside, 26 minutes, live',
      'Choose bus',
      'Recognise bus',
    ]);
    expect(screen.getByText('No saved buses yet.')).toHaveStyle({ fontSize: 36 });
    expect(screen.UNSAFE_getAllByType(Text).filter(({ props }) => props.numberOfLines)).toEqual([]);
  });

  it('12. empties the favourites and the recognition history on Clear', async () => {
    const fakes = createReturningRiderFakes();
    storeFavourites(fakes, ['720']);
    fakes.busRecognizer.script = [{ code: '401', confidence: 0.9 }];
    await launchApp(fakes);
    await pressButton('Recognise bus');
    await pressButton('Exit');
    expect(readStoredRecords(fakes, 'recognitions')).toHaveLength(1);

    await pressButton('Settings');
    await pressButton('Clear favourites and history');
    await pressButton('Clear');
    await pressButton('Back');

    expect(screen.getByText('No saved buses yet.')).toBeOnTheScreen();
    expect(readStoredRecords(fakes, 'favourites')).toEqual([]);
    expect(readStoredRecords(fakes, 'recognitions')).toEqual([]);
  });
});
