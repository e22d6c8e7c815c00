import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { changeEnvironment } from '../../support/app-driver';
import { reachState, runStep } from './reach-state';
import { listReaderElements } from './reading-order';

function getTitle() {
  const title = listReaderElements().find(({ role }) => role === 'heading');
  if (!title) throw new Error('The screen has no heading');
  return title;
}

/** The native gesture goes up from the focused view, through those that are not flattened. */
function findEscapeView() {
  let node = getTitle().host.parent;
  while (node && !(typeof node.type === 'string' && node.props.onAccessibilityEscape)) {
    node = node.parent;
  }
  if (!node) throw new Error('No ancestor of the title handles the escape gesture');
  return node;
}

function performEscape(): Promise<void> {
  return changeEnvironment(() => fireEvent(findEscapeView(), 'accessibilityEscape'));
}

describe('the escape gesture', () => {
  it.each([
    ['settings', 'Your stop'],
    ['watch', 'Your stop'],
    ['camera', 'Your bus'],
    ['sign', 'Your bus'],
    ['note', 'Guide me'],
    ['settings-clear', 'Settings'],
  ])('goes back from %s to %s', async (stateName, expectedTitle) => {
    await reachState(stateName);

    await performEscape();

    expect(getTitle().name).toBe(expectedTitle);
  });

  it('is handled by a view that React Native does not flatten', async () => {
    await reachState('settings');

    expect(findEscapeView()).toHaveProp('collapsable', false);
  });
});

describe('going back from the voice confirmation', () => {
  /** Android's button where there is one, and the escape gesture on iOS. */
  async function goBackFromConfirmation() {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await reachState('voice-confirmation');
    if (Platform.OS === 'ios') return performEscape();
    const handleBackPress = addListener.mock.lastCall?.[1];
    await changeEnvironment(() => handleBackPress?.({ type: 'hardwareBackPress', timeStamp: 0 }));
  }

  it('answers No', async () => {
    await goBackFromConfirmation();

    expect(screen.getByLabelText('Bus number')).toBeOnTheScreen();
  });

  it('leaves Choose bus on the second time', async () => {
    await goBackFromConfirmation();

    await runStep({ press: 'Back' });

    expect(getTitle().name).toBe('Your stop');
  });
});

it.each([
  'onboarding-camera',
  'home',
  'home-watching',
  'stops',
  'choose',
  'voice-confirmation',
  'watch',
  'sign',
  'camera',
  'camera-denied',
  'guide',
  'note',
  'alerts',
  'settings',
])('moves focus to the title of %s', async (stateName) => {
  const { screenReader } = await reachState(stateName);
  await runStep({ waitMs: 500 });

  const { children } = getTitle().host.props;
  expect(screenReader.focusedElements.at(-1)).toHaveProperty('props.children', children);
});

it('does not move focus on a refresh', async () => {
  const { screenReader } = await reachState('watch');
  const focusCount = screenReader.focusedElements.length;

  await runStep({ waitMs: 62_000 });

  expect(screenReader.focusedElements).toHaveLength(focusCount);
});
