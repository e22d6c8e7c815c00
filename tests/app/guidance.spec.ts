import { MAX_STOP_NOTE_LENGTH } from '@buscue/core';
import { NEAREST_STOP, OPPOSITE_STOP } from '@buscue/dev/fakes/demo-town';
import type { FakeServices } from '@buscue/dev/fakes/fake-services';
import { storeStopNote } from '@buscue/dev/fakes/stored-data';
import { screen } from '@testing-library/react-native';

import { changeEnvironment, pressButton, readStoredRecords, typeText } from '../support/app-driver';
import { openScreen, type Arrange } from '../support/journeys';
import { findUtterances, getHeading } from '../support/output';
import {
  lockPhone,
  moveRider,
  skipTime,
  suspendTimers,
  unlockPhone,
} from '../support/phone-actions';

/** Opens Guide me with the stop 40 m north of the rider, who faces east. */
async function openGuidance(arrange?: Arrange) {
  const fakes = await openScreen('Guide me', (phone) => {
    phone.location.moveTo(-28, 21);
    phone.location.heading.set({ headingDeg: 90, isReliable: true });
    arrange?.(phone);
  });
  await skipTime(10_000);
  return fakes;
}

async function walkTo(fakes: FakeServices, northM: number, eastM: number, accuracyM = 5) {
  await moveRider(fakes, northM, eastM, { accuracyM });
  await skipTime(10_000);
}

describe('Guide me', () => {
  it('gives the distance and a clock direction', async () => {
    const fakes = await openGuidance();

    await pressButton('Say it again');

    expect(fakes.speech.utterances.at(-1)).toMatch(/^40 metres, at 9 o'clock/);
  });

  it('warns of the straight line once', async () => {
    const fakes = await openGuidance();

    await walkTo(fakes, -15, 21);

    expect(findUtterances(fakes, /straight line/)).toHaveLength(1);
  });

  it('says that the stop is close, with the note, and never "arrived"', async () => {
    const fakes = await openGuidance((phone) => storeStopNote(phone, 'After the shelter'));

    await walkTo(fakes, 10, 21);

    expect(findUtterances(fakes, /The stop is close.*After the shelter/)).toHaveLength(1);
    expect(findUtterances(fakes, /arrived/i)).toEqual([]);
  });

  it('offers another stop within the accuracy of the fix', async () => {
    const fakes = await openGuidance();
    await walkTo(fakes, 20, 15, 40);

    await pressButton(/^Switch to .*southbound/);

    expect(readStoredRecords(fakes, 'current-stop')).toMatchObject([
      { stop: { id: OPPOSITE_STOP.id } },
    ]);
  });

  it('releases the sensors and the screen on exit', async () => {
    const fakes = await openGuidance();

    await pressButton('Back');

    expect(fakes.location.heading.getListenerCount()).toBe(0);
    expect(fakes.location.position.getListenerCount()).toBe(1);
    expect(fakes.keepAwake.lockCount).toBe(0);
  });

  it('gives no direction after the position has failed', async () => {
    const fakes = await openGuidance();

    await changeEnvironment(() => fakes.location.position.set('error'));

    expect(screen.getByText('Cannot find your location')).toBeOnTheScreen();
    expect(screen.queryByText(/o’clock/)).toBeNull();
  });

  it('does not repeat an old direction after the phone was locked', async () => {
    const fakes = await openGuidance();
    await lockPhone(fakes);
    suspendTimers(60_000);
    fakes.location.position.set('searching');
    await unlockPhone(fakes);

    await pressButton('Say it again');

    expect(fakes.speech.utterances.at(-1)).toBe('Finding your location.');
  });
});

describe('a stop note', () => {
  async function typeNote(text: string, arrange?: Arrange) {
    const fakes = await openScreen('Guide me', arrange);
    await pressButton(/^(Add a|Edit) note/);
    await typeText('Your note', text);
    return fakes;
  }

  it('is stored without surplus spaces, and shown on Guide me', async () => {
    const fakes = await typeNote('  After   the shelter ');

    await pressButton('Save note');

    expect(readStoredRecords(fakes, 'stop-notes')).toEqual([
      { stopId: NEAREST_STOP.id, text: 'After the shelter' },
    ]);
    expect(screen.getByText('After the shelter')).toBeOnTheScreen();
  });

  it('is removed when saved empty', async () => {
    const fakes = await typeNote('', (phone) => storeStopNote(phone, 'After the shelter'));

    await pressButton('Save note');

    expect(readStoredRecords(fakes, 'stop-notes')).toEqual([]);
  });

  it('is refused when too long, with the excess spoken', async () => {
    const fakes = await typeNote('a'.repeat(MAX_STOP_NOTE_LENGTH + 3));
    await skipTime(15_000);

    await pressButton('Save note');

    expect(fakes.speech.utterances.at(-1)).toBe('Too long. Remove 3 characters.');
    expect(readStoredRecords(fakes, 'stop-notes')).toEqual([]);
  });

  it('keeps its text when the discard question is cancelled', async () => {
    await typeNote('Draft');

    await pressButton('Back');
    await pressButton('Cancel');

    expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Draft');
  });

  it('is dropped when the discard question is confirmed', async () => {
    const fakes = await typeNote('Draft');

    await pressButton('Back');
    await pressButton('Discard');

    expect(getHeading('Guide me')).toBeOnTheScreen();
    expect(readStoredRecords(fakes, 'stop-notes')).toEqual([]);
  });
});
