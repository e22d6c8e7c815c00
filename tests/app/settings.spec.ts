import { storeFavourites, storeSettings, storeStopNote } from '@buscue/dev/fakes/stored-data';
import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  pressButton,
  pressControl,
  readStoredRecords,
  restartApp,
} from '../support/app-driver';
import {
  openHome,
  openScreen,
  openWatch,
  scriptCountdown,
  SPEECH_DURATION_MS,
  type Arrange,
} from '../support/journeys';
import { clearOutput, listButtonLabels } from '../support/output';
import { changeInAnotherApp, lockPhone, skipTime } from '../support/phone-actions';

async function adjustStepper(label: string, actionName: 'increment' | 'decrement') {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(500);
}

/** Changes settings on their screen, then watches a 720 from 6 minutes until it is arriving. */
async function waitForBusAfter(changeSettings: () => Promise<void>, arrange?: Arrange) {
  const fakes = await openScreen('Settings', (phone) => {
    scriptCountdown(phone, 6, 5, 3, 2, 1);
    arrange?.(phone);
  });
  await changeSettings();
  await pressButton('Back');
  clearOutput(fakes);
  await pressButton(/^Bus 720/);
  await skipTime(125_000);
  return fakes;
}

/** Opens Settings, and clears the output once Home's sentence has ended. */
async function openSettings() {
  const fakes = await openScreen('Settings');
  await skipTime(SPEECH_DURATION_MS);
  clearOutput(fakes);
  return fakes;
}

const turnOnScreenReader: Arrange = ({ screenReader }) => screenReader.set(true);

describe('output channels', () => {
  it('gives screen messages to the screen reader and the watch to the voice', async () => {
    const fakes = await openScreen(/^Bus 720/, turnOnScreenReader);

    expect(fakes.screenReader.announcements).toEqual([expect.stringMatching(/^Market Street/)]);
    expect(fakes.speech.utterances).toEqual([expect.stringMatching(/^Bus 720/)]);
  });

  it('holds a screen message until the title has taken the screen reader’s focus', async () => {
    const fakes = await openHome(turnOnScreenReader);
    clearOutput(fakes);
    fakes.screenReader.focusedElements.length = 0;

    await pressButton('Recognise bus');
    expect(fakes.screenReader.focusedElements).toHaveLength(1);
    expect(fakes.screenReader.announcements).toEqual([]);
    await advanceTime(500);

    expect(fakes.screenReader.announcements).toEqual([expect.stringMatching(/^Hold phone/)]);
  });

  it('only vibrates with the voice off and no screen reader', async () => {
    const fakes = await waitForBusAfter(() => pressControl('switch', 'Voice'));

    expect([...fakes.speech.utterances, ...fakes.screenReader.announcements]).toEqual([]);
    expect(fakes.haptics.patterns).toEqual(['threshold', 'threshold', 'threshold']);
  });

  it('gives the watch to the screen reader with the voice off', async () => {
    const fakes = await waitForBusAfter(() => pressControl('switch', 'Voice'), turnOnScreenReader);

    expect(fakes.speech.utterances).toEqual([]);
    expect(fakes.screenReader.announcements.at(-1)).toBe('Bus 720 is arriving');
  });

  it('only speaks with vibration off', async () => {
    const fakes = await waitForBusAfter(() => pressControl('switch', 'Vibration'));

    expect(fakes.haptics.patterns).toEqual([]);
    expect(fakes.speech.utterances.at(-1)).toBe('Bus 720 is arriving');
  });
});

describe('thresholds', () => {
  it('announces the selected minutes, and "arriving" always', async () => {
    const fakes = await waitForBusAfter(async () => {
      for (const minutes of [5, 3, 2]) {
        await pressControl('checkbox', `Announce at ${minutes} minutes`);
      }
    });

    expect(fakes.speech.utterances.slice(1)).toEqual([
      expect.stringMatching(/^Bus 720 in 3 minutes/),
      'Bus 720 is arriving',
    ]);
  });
});

describe('speech rate and text size', () => {
  it('speaks a sample at the changed rate', async () => {
    const fakes = await openSettings();

    await adjustStepper('Speech rate', 'increment');

    expect(fakes.speech.utterances.at(-1)).toBe('Speech rate 1.1');
    expect(fakes.speech.lastRate).toBe(1.1);
  });

  it('stops the rate at 0.5', async () => {
    const fakes = await openScreen('Settings', (phone) =>
      storeSettings(phone, { speechRate: 0.6 }),
    );

    await adjustStepper('Speech rate', 'decrement');
    await adjustStepper('Speech rate', 'decrement');

    expect(readStoredRecords(fakes, 'settings')).toMatchObject([{ speechRate: 0.5 }]);
  });

  it('keeps the text size after a restart', async () => {
    const fakes = await openSettings();
    await adjustStepper('Text size', 'increment');

    await restartApp(fakes);
    await pressButton('Settings');

    expect(screen.getByLabelText('Text size')).toHaveAccessibilityValue({ text: '125 percent' });
  });
});

describe('"Test sound and vibration"', () => {
  it('plays each pattern with its meaning', async () => {
    const fakes = await openSettings();

    await pressButton('Test sound and vibration');
    await skipTime(15_000);

    expect(fakes.haptics.patterns).toEqual(['threshold', 'non-match', 'match']);
    expect(fakes.speech.utterances).toEqual([
      expect.stringMatching(/^Two short/),
      expect.stringMatching(/^One short/),
      expect.stringMatching(/^Three long/),
    ]);
  });

  it('plays no match pattern after the rider has left Settings', async () => {
    const fakes = await openSettings();

    await pressButton('Test sound and vibration');
    await pressButton('Back');
    await skipTime(15_000);

    expect(fakes.haptics.patterns).toEqual(['threshold']);
  });

  it('plays no match pattern in a pocket after the phone is locked', async () => {
    const fakes = await openSettings();

    await pressButton('Test sound and vibration');
    await lockPhone(fakes);
    await skipTime(15_000);

    expect(fakes.haptics.patterns).toEqual(['threshold']);
  });

  it('plays no match pattern after a watch message has interrupted it', async () => {
    const fakes = await openWatch(({ arrivalSource }) => {
      arrivalSource.script = [[{ minutes: 6 }], [{ minutes: 4 }]];
    });
    await pressButton('Back');
    await pressButton('Settings');
    await skipTime(20_000);

    await pressButton('Test sound and vibration');
    await skipTime(20_000);

    expect(fakes.speech.utterances).toContain('Bus 720 in 4 minutes');
    expect(fakes.haptics.patterns).not.toContain('match');
  });
});

describe('"Clear favourites and history"', () => {
  async function askToClear(arrange?: Arrange) {
    const fakes = await openScreen('Settings', (phone) => {
      storeFavourites(phone, ['720']);
      storeStopNote(phone, 'After the shelter');
      arrange?.(phone);
    });
    await pressButton('Clear favourites and history');
    return fakes;
  }

  it('keeps everything on Cancel', async () => {
    const fakes = await askToClear();

    await pressButton('Cancel');

    expect(readStoredRecords(fakes, 'favourites')).toHaveLength(1);
  });

  it('removes the stop notes and keeps the settings', async () => {
    const fakes = await askToClear((phone) => storeSettings(phone, { speechRate: 1.5 }));

    await pressButton('Clear');

    expect(readStoredRecords(fakes, 'stop-notes')).toEqual([]);
    expect(readStoredRecords(fakes, 'settings')).toMatchObject([{ speechRate: 1.5 }]);
  });

  it('also removes records that could not be read at the time', async () => {
    const fakes = await askToClear(({ storage }) =>
      storage.unreadableKeys.add('buscue:favourites'),
    );

    await pressButton('Clear');
    await changeInAnotherApp(fakes, () => fakes.storage.unreadableKeys.clear());

    expect(readStoredRecords(fakes, 'favourites')).toEqual([]);
  });

  it('removes the cached arrivals of an earlier stop, which load again at once', async () => {
    const fakes = await openScreen('Change stop');
    for (const name of [/^City Library/, 'Settings', 'Clear favourites and history', 'Clear']) {
      await pressButton(name);
    }
    expect(readStoredRecords(fakes, 'arrivals')).toMatchObject([{ stopId: 'library' }]);

    for (const name of ['Back', 'Change stop', 'Use the nearest stop']) await pressButton(name);

    expect(listButtonLabels(/^Bus 720.*4 minutes/)).toHaveLength(1);
  });
});
