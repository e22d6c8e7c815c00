import { parseServiceConfig } from '@buscue/api-client';
import { MINUTE_MS } from '@buscue/core';
import { createFakeServices } from '@buscue/dev/fakes/fake-services';
import { storeSettings } from '@buscue/dev/fakes/stored-data';
import { MisconfiguredApp } from '@buscue/rider-app/src/shell/MisconfiguredApp';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { advanceTime, launchApp, pressButton, readStoredRecords } from '../support/app-driver';
import {
  openHome,
  openMatch,
  openScreen,
  openWatch,
  scriptCountdown,
  type Arrange,
} from '../support/journeys';
import { findUtterances, getHeading, listButtonLabels } from '../support/output';
import { skipTime, suspendTimers } from '../support/phone-actions';

const CAMERA_FAILURE = /The camera is not working/;

describe('a camera that fails', () => {
  const FAILURES = ['mount-failure', 'never-ready', 'capture-failure'] as const;

  it.each(FAILURES)('says so after %s, and scans again on request', async (behaviour) => {
    const fakes = await openMatch(({ camera }) => (camera.behaviour = behaviour));
    await advanceTime(8_000);
    expect(findUtterances(fakes, CAMERA_FAILURE)).toHaveLength(1);

    fakes.camera.behaviour = 'working';
    await pressButton('Try again');

    expect(fakes.speech.utterances.at(-1)).toBe('Your bus 720 is here');
  });

  it('tolerates a single failed capture', async () => {
    const fakes = await openMatch(({ camera }) => (camera.behaviour = 'capture-failure'));

    fakes.camera.behaviour = 'working';
    await advanceTime(2_000);

    expect(fakes.speech.utterances.at(-1)).toBe('Your bus 720 is here');
  });
});

describe('a speech engine that never answers', () => {
  const hangSpeech: Arrange = (fakes) => {
    fakes.speech.behaviour = 'unresponsive';
    scriptCountdown(fakes, 4, 2, 1);
  };

  it('does not block later announcements or their vibration', async () => {
    const fakes = await openWatch(hangSpeech);

    await skipTime(MINUTE_MS);

    expect(fakes.speech.utterances).toHaveLength(2);
    expect(fakes.haptics.patterns).toEqual(['threshold', 'threshold']);
  });

  it('is replaced by a running screen reader', async () => {
    const fakes = await openWatch((phone) => {
      hangSpeech(phone);
      phone.screenReader.set(true);
    });

    await skipTime(MINUTE_MS);

    expect(fakes.screenReader.announcements).toContain('Bus 720 is arriving');
  });

  it('leaves out a message that timed out during a suspension', async () => {
    const fakes = await openMatch((phone) => {
      hangSpeech(phone);
      phone.screenReader.set(true);
    });

    suspendTimers(5 * MINUTE_MS);
    await skipTime(10_000);

    expect(fakes.speech.utterances.at(-1)).toMatch(/is here/);
    expect(fakes.screenReader.announcements).not.toContainEqual(expect.stringMatching(/is here/));
  });
});

describe('a rapid double tap', () => {
  async function tapTwice(role: string, firstName: string | RegExp, secondName = firstName) {
    fireEvent.press(screen.getByRole(role, { name: firstName }));
    await advanceTime(100);
    fireEvent.press(screen.getByRole(role, { name: secondName }));
    await advanceTime(1_000);
  }

  it('does not stop the watch that it started', async () => {
    const fakes = await openHome();

    await tapTwice('button', /^Bus 720/, 'Stop watching');

    expect(readStoredRecords(fakes, 'watch')).toHaveLength(1);
  });

  it('saves a favourite once', async () => {
    const fakes = await openScreen('Choose bus');

    await tapTwice('switch', 'Save bus 720');

    expect(readStoredRecords(fakes, 'favourites')).toHaveLength(1);
  });

  it('skips one onboarding card', async () => {
    await launchApp(createFakeServices());

    await tapTwice('button', 'Skip');

    expect(listButtonLabels(/^Allow/)).toEqual(['Allow camera']);
  });

  it('leaves one recording running', async () => {
    const fakes = await openScreen('Choose bus');

    await tapTwice('button', 'Say bus number');

    expect(fakes.recorder.fileCount).toBe(1);
  });
});

describe('a render error', () => {
  const RECOVERY_TITLE = 'This screen stopped working';

  function BrokenPreview(): never {
    throw new Error('The preview failed to render');
  }

  const breakCameraScreen: Arrange = ({ camera }) => (camera.Preview = BrokenPreview);

  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
  afterEach(() => jest.restoreAllMocks());

  it('shows and speaks the recovery screen', async () => {
    const fakes = await openScreen('Recognise bus', breakCameraScreen);

    expect(getHeading(RECOVERY_TITLE)).toBeOnTheScreen();
    expect(fakes.speech.utterances.at(-1)).toContain(RECOVERY_TITLE);
  });

  it('leaves the watch running, and on Home after the recovery', async () => {
    const fakes = await openWatch(breakCameraScreen);
    await pressButton('Recognise bus');

    await skipTime(3.5 * MINUTE_MS);
    await pressButton('Back to your stop');

    expect(fakes.speech.utterances).toContain('Bus 720 is arriving');
    expect(listButtonLabels(/^Watching/)).toHaveLength(1);
  });

  it('does not recur through the camera that opens on arrival', async () => {
    await openWatch((fakes) => {
      breakCameraScreen(fakes);
      storeSettings(fakes, { openCameraOnArrival: true });
      scriptCountdown(fakes, 4, 1);
    });
    await skipTime(30_000);

    await pressButton('Back to your stop');
    await skipTime(30_000);

    expect(getHeading('Your stop')).toBeOnTheScreen();
  });
});

describe('invalid configuration', () => {
  it('names the setting', async () => {
    const result = parseServiceConfig({ EXPO_PUBLIC_FEED_KEY: 'key' });

    render(<MisconfiguredApp problems={'problems' in result ? result.problems : []} />);
    await advanceTime(500);

    expect(screen.getByText('EXPO_PUBLIC_FEED_URL')).toBeOnTheScreen();
  });
});
