import { NEAREST_STOP } from '@buscue/dev/fakes/demo-town';
import { createFakeServices } from '@buscue/dev/fakes/fake-services';
import { screen } from '@testing-library/react-native';

import { advanceTime, launchApp, pressButton, restartApp } from '../support/app-driver';
import { openHome, openScreen } from '../support/journeys';
import { getHeading, listButtonLabels } from '../support/output';
import { changeInAnotherApp, setPermission } from '../support/phone-actions';

describe('onboarding', () => {
  async function launchFreshInstall() {
    const fakes = createFakeServices();
    await launchApp(fakes);
    return fakes;
  }

  async function skipOnboarding() {
    const fakes = await launchFreshInstall();
    for (let cardIndex = 0; cardIndex < 3; cardIndex += 1) await pressButton('Skip');
    return fakes;
  }

  it('speaks three cards that say what leaves the phone', async () => {
    const fakes = await skipOnboarding();

    expect(fakes.speech.utterances.slice(0, 3)).toEqual([
      expect.stringMatching(/location.*rounded position/),
      expect.stringMatching(/camera.*recognition server/),
      expect.stringMatching(/recording.*speech server/),
    ]);
  });

  it('requests the permission of each card, and continues after a refusal', async () => {
    const fakes = await launchFreshInstall();
    fakes.permissions.answer = 'denied';

    for (const kind of ['location', 'camera', 'microphone']) await pressButton(`Allow ${kind}`);

    expect(fakes.permissions.requestedKinds).toEqual(['location', 'camera', 'microphone']);
    expect(getHeading('Your stop')).toBeOnTheScreen();
  });

  it('requests nothing for skipped cards', async () => {
    const fakes = await skipOnboarding();

    expect(fakes.permissions.requestedKinds).toEqual([]);
  });

  it('appears on the first launch only', async () => {
    await restartApp(await skipOnboarding());

    expect(getHeading('Your stop')).toBeOnTheScreen();
  });
});

describe('a skipped permission', () => {
  it('finds the stop once location is allowed from Home', async () => {
    await openScreen('Allow location', (fakes) => setPermission(fakes, 'location', 'undetermined'));

    expect(screen.getByText(NEAREST_STOP.name)).toBeOnTheScreen();
  });

  it('requests the camera at its first use, then scans', async () => {
    const fakes = await openScreen('Recognise bus', (phone) =>
      setPermission(phone, 'camera', 'undetermined'),
    );

    expect(fakes.permissions.requestedKinds).toEqual(['camera']);
    expect(fakes.camera.isRunning).toBe(true);
  });

  it('explains a camera that is refused at its first use', async () => {
    await openScreen('Recognise bus', (fakes) => {
      setPermission(fakes, 'camera', 'undetermined');
      fakes.permissions.answer = 'denied';
    });

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  });

  it('requests the microphone at its first use, and records although the prompt hid the app', async () => {
    const fakes = await openScreen('Choose bus', (phone) =>
      setPermission(phone, 'microphone', 'undetermined'),
    );
    fakes.permissions.request = () =>
      new Promise((resolve) => setTimeout(() => resolve('granted'), 2_000));

    await pressButton('Say bus number');
    await changeInAnotherApp(fakes, () => setPermission(fakes, 'microphone', 'granted'));
    await advanceTime(3_000);

    expect(screen.getByLabelText('Did you mean 720?')).toBeOnTheScreen();
  });
});

describe('a denied permission', () => {
  it('offers the search by name in place of the nearest stop', async () => {
    await openHome((fakes) => setPermission(fakes, 'location', 'denied'));

    expect(screen.getByRole('button', { name: 'Search stop by name' })).toBeOnTheScreen();
  });

  it('leaves only the keyboard on Choose Bus', async () => {
    await openScreen('Choose bus', (fakes) => setPermission(fakes, 'microphone', 'denied'));

    expect(listButtonLabels(/bus number/)).toEqual(['Type bus number']);
    expect(screen.getByText(/keyboard only/)).toBeOnTheScreen();
  });
});

describe('a permission granted in the system settings', () => {
  it('finds the stop on return', async () => {
    const fakes = await openHome((phone) => setPermission(phone, 'location', 'denied'));

    await changeInAnotherApp(fakes, () => setPermission(fakes, 'location', 'granted'));

    expect(screen.getByText(NEAREST_STOP.name)).toBeOnTheScreen();
  });

  it('starts the camera on return', async () => {
    const fakes = await openScreen('Recognise bus', (phone) =>
      setPermission(phone, 'camera', 'denied'),
    );

    await changeInAnotherApp(fakes, () => setPermission(fakes, 'camera', 'granted'));

    expect(fakes.camera.isRunning).toBe(true);
  });
});

describe('a permission revoked in mid-use', () => {
  it('keeps the stop as the last one used, and stops following the position', async () => {
    const fakes = await openHome();

    await changeInAnotherApp(fakes, () => setPermission(fakes, 'location', 'denied'));

    expect(screen.getByText('Last stop used')).toBeOnTheScreen();
    expect(screen.getByText('Location access is off')).toBeOnTheScreen();
    expect(fakes.location.position.getListenerCount()).toBe(0);
  });

  it('stops the camera and explains why', async () => {
    const fakes = await openScreen('Recognise bus');

    await changeInAnotherApp(fakes, () => setPermission(fakes, 'camera', 'denied'));

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
    expect(fakes.camera.isRunning).toBe(false);
  });

  it('falls back to the keyboard when the recorder fails for it', async () => {
    const fakes = await openScreen('Choose bus');
    setPermission(fakes, 'microphone', 'denied');
    fakes.recorder.behaviour = 'failure';

    await pressButton('Say bus number');

    expect(screen.getByText(/keyboard only/)).toBeOnTheScreen();
  });

  it('is not assumed when a status cannot be read', async () => {
    const fakes = await openScreen('Recognise bus');

    await changeInAnotherApp(fakes, () => {
      fakes.permissions.getStatus = () => Promise.reject(new Error('getStatus failed'));
    });

    expect(fakes.camera.isRunning).toBe(true);
  });
});
