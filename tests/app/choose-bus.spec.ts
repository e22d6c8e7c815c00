import { TOWN_ROUTES } from '@buscue/dev/fakes/demo-town';
import type { FakeServices } from '@buscue/dev/fakes/fake-services';
import { storeLastStop } from '@buscue/dev/fakes/stored-data';
import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  createReturningRiderFakes,
  launchApp,
  pressButton,
  readStoredRecords,
  typeText,
} from '../support/app-driver';
import { openHome, openScreen, SPEECH_DURATION_MS, type Arrange } from '../support/journeys';
import { getHeading, listButtonLabels } from '../support/output';
import { lockPhone } from '../support/phone-actions';

function addSecondDestination({ arrivalSource }: FakeServices) {
  const route = { code: '720', destination: 'Beach', firstBusMin: 7.9, intervalMin: 12 };
  arrivalSource.routes = [...arrivalSource.routes, route];
}

async function sayBusNumber(arrange?: Arrange) {
  const fakes = await openScreen('Choose bus', arrange);
  await pressButton('Say bus number');
  await advanceTime(2_000);
  return fakes;
}

describe('typed input', () => {
  it('lists every route of the stop before anything is typed', async () => {
    await openScreen('Choose bus');

    expect(listButtonLabels(/^Bus /)).toHaveLength(TOWN_ROUTES.length);
  });

  it('starts the watch of an exact match on submit, ignoring spaces and digit width', async () => {
    const fakes = await openScreen('Choose bus');

    await typeText('Bus number', ' ７２ ');
    fireEvent(screen.getByLabelText('Bus number'), 'submitEditing');
    await advanceTime(500);

    expect(readStoredRecords(fakes, 'watch')).toMatchObject([{ routeCode: '72' }]);
  });

  it('never corrects 72O silently on submit', async () => {
    const fakes = await openScreen('Choose bus');

    await typeText('Bus number', '72O');
    fireEvent(screen.getByLabelText('Bus number'), 'submitEditing');
    await advanceTime(1_000);

    expect(fakes.speech.utterances.at(-1)).toMatch(/^No bus .* Closest: 720/);
    expect(readStoredRecords(fakes, 'watch')).toEqual([]);
  });

  it.each([
    ['1234567', /too long/],
    ['7#0', /only letters, digits and hyphens/],
  ])('shows and speaks why %s is invalid', async (text, message) => {
    const fakes = await openScreen('Choose bus');

    await typeText('Bus number', text);
    await advanceTime(1_000);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(fakes.speech.utterances.at(-1)).toMatch(message);
  });

  it('shows all routes again after a failed search', async () => {
    await openScreen('Choose bus');
    await typeText('Bus number', '9999');

    await pressButton('All routes at this stop');

    expect(listButtonLabels(/^Bus /)).toHaveLength(TOWN_ROUTES.length);
  });

  it('watches at the stop that "Search at another stop" selects', async () => {
    const fakes = await openScreen('Choose bus');
    await typeText('Bus number', '9999');

    await pressButton('Search at another stop');
    await pressButton(/^City Library/);
    await typeText('Bus number', '401');
    await pressButton(/^Bus 401/);

    expect(readStoredRecords(fakes, 'watch')).toMatchObject([{ stopId: 'library' }]);
  });

  it('does not say "no bus" while the routes are unknown', async () => {
    await openScreen('Choose bus', (fakes) => {
      storeLastStop(fakes);
      fakes.network.set(false);
    });

    await typeText('Bus number', '720');

    expect(screen.queryByText(/No bus 720/)).toBeNull();
    expect(screen.getByText(/Cannot load this stop/)).toBeOnTheScreen();
  });
});

describe('a route with several destinations', () => {
  it('asks for the destination after "Yes"', async () => {
    const fakes = await sayBusNumber(addSecondDestination);

    await pressButton('Yes');

    expect(getHeading('Which destination?')).toBeOnTheScreen();
    expect(readStoredRecords(fakes, 'watch')).toEqual([]);
  });

  it('follows only the chosen destination', async () => {
    const fakes = await openScreen('Choose bus', addSecondDestination);

    await pressButton(/^Bus 720 to Beach/);

    expect(fakes.speech.utterances.at(-1)).toMatch(/^Bus 720 to Beach in 7 minutes/);
  });
});

describe('spoken input', () => {
  it('shows the transcript and speaks the question', async () => {
    const fakes = await sayBusNumber();

    expect(screen.getByText(/seven twenty/)).toBeOnTheScreen();
    expect(fakes.speech.utterances.at(-1)).toBe('Did you mean 720?');
  });

  it('returns to the input on "No"', async () => {
    await sayBusNumber();

    await pressButton('No');

    expect(screen.getByLabelText('Bus number')).toBeOnTheScreen();
  });

  it('deletes the recording after a transcript', async () => {
    const fakes = await sayBusNumber();

    expect(fakes.recorder.fileCount).toBe(0);
  });

  it.each<[string, RegExp, Arrange]>([
    ['silence', /^Nothing heard/, ({ recorder }) => (recorder.behaviour = 'silence')],
    ['an empty transcript', /^Nothing heard/, ({ speechToText }) => (speechToText.transcript = '')],
    ['a busy microphone', /not working/, ({ recorder }) => (recorder.behaviour = 'failure')],
    ['a server failure', /unavailable/, ({ speechToText }) => (speechToText.failure = 'server')],
  ])('explains %s and leaves no recording', async (_cause, message, arrange) => {
    const fakes = await sayBusNumber(arrange);

    expect(fakes.speech.utterances.at(-1)).toMatch(message);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(fakes.recorder.fileCount).toBe(0);
  });

  it('prefers a route that loaded during the recording', async () => {
    await sayBusNumber((fakes) => {
      storeLastStop(fakes);
      fakes.arrivalSource.delayMs = 2_000;
      fakes.arrivalSource.routes = [
        { code: 'C Line', destination: 'Beach', firstBusMin: 5, intervalMin: 12 },
      ];
      fakes.speechToText.transcript = 'C line';
    });

    expect(screen.getByText(/to Beach/)).toBeOnTheScreen();
    expect(screen.getByText(/^C Line/)).toBeOnTheScreen();
  });

  it.each<[string, (fakes: FakeServices) => Promise<void>]>([
    ['goes back', () => pressButton('Back')],
    ['locks the phone', lockPhone],
  ])('deletes the recording unsent when the rider %s', async (_action, leaveScreen) => {
    const fakes = await openScreen('Choose bus');
    const transcribe = jest.spyOn(fakes.speechToText, 'transcribe');
    await pressButton('Say bus number');

    await leaveScreen(fakes);

    expect(fakes.recorder.fileCount).toBe(0);
    expect(transcribe).not.toHaveBeenCalled();
  });

  it('does not open the microphone after the phone was locked during a watch message', async () => {
    const fakes = await openHome();
    const startRecording = jest.spyOn(fakes.recorder, 'startRecording');
    for (const name of [/^Bus 720/, 'Back', 'Choose bus', 'Say bus number'])
      await pressButton(name);

    await lockPhone(fakes);
    await advanceTime(SPEECH_DURATION_MS);

    expect(startRecording).not.toHaveBeenCalled();
  });

  it('explains that voice input is off without a transcription server', async () => {
    await launchApp({ ...createReturningRiderFakes(), speechToText: null });

    await pressButton('Choose bus');

    expect(screen.getByText(/no voice input/)).toBeOnTheScreen();
    expect(listButtonLabels(/^Say/)).toEqual([]);
  });
});
