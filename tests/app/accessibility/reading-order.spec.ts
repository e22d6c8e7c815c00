import { reachState } from './reach-state';
import { listReadingOrder } from './reading-order';

const STOP = 'Market Street and 5th Avenue';
const WATCH_STATUS =
  'Bus 720 to Central Station in 4 minutes, 2 stops away. Next one in 16 minutes';
const WATCH_BUTTONS = [
  'button: Show the driver',
  'button: Guide me',
  'button: Stop watching',
  'button: Recognise bus',
];

const EXPECTED_ORDERS = {
  'onboarding-camera': [
    'Step 2 of 3',
    'heading: Hear which bus is in front of you',
    expect.stringMatching(/^Point the camera at a bus/),
    'button: Allow camera',
    'button: Skip',
  ],
  home: [
    'heading: Your stop',
    'button: Settings',
    `button: ${STOP}, northbound, 24 metres`,
    'button: Change stop',
    'button: Guide me',
    'heading: Saved buses',
    'button: Bus 720 to Central Station, 4 minutes, live',
    'heading: Also coming',
    'button: Bus 401 to University, 9 minutes, scheduled',
    'button: Bus 721 to Airport, 12 minutes, live',
    'button: Bus 72 to Riverside, 26 minutes, live',
    'button: Choose bus',
    'button: Recognise bus',
  ],
  'stops-search': [
    'button: Back',
    'heading: Change stop',
    'textbox: Search stop by name',
    'button: Say stop name',
    'heading: 3 stops found',
    `button: ${STOP}, northbound, 24 metres, current`,
    `button: ${STOP}, southbound, 41 metres`,
    'button: Market Street and 8th Avenue, northbound, 305 metres',
  ],
  'choose-typed': [
    'button: Back',
    'heading: Choose bus',
    'textbox: Bus number',
    'button: Type bus number',
    'button: Say bus number',
    `heading: At ${STOP}`,
    'button: Bus 721 to Airport, 12 minutes, live',
    'switch: Save bus 721 | off',
    'button: Search at another stop',
  ],
  'voice-confirmation': [
    'button: Back',
    'heading: Choose bus',
    'You said “seven twenty”',
    'Did you mean 720? | To Central Station',
    'button: Yes',
    'button: No',
  ],
  watch: [
    'button: Back',
    'heading: Your bus',
    'switch: Save bus 720 | on',
    `button: ${WATCH_STATUS} | Live. From ${STOP}, northbound`,
    ...WATCH_BUTTONS,
  ],
  sign: [
    'heading: Show the driver',
    WATCH_STATUS,
    'Bus 720',
    'Hold the phone sideways, its top to your right, screen towards the bus',
    'button: Done',
  ],
  'camera-match': [
    'button: Exit',
    'heading: Looking for 720',
    'Your bus 720 is here',
    'button: I’m on board',
    'button: Keep waiting',
  ],
  guide: [
    'button: Back',
    'heading: Guide me',
    'button: Add a note',
    `${STOP}, northbound`,
    "25 metres, at 2 o'clock. Accurate to about 5 metres.",
    'Straight line, accurate to about 5 metres. There may be a road in between.',
    'button: Say it again',
  ],
  alerts: [
    'button: Back',
    'heading: Service alerts',
    'heading: This stop. The shelter is closed for repairs',
    'heading: Bus 720. Detour on Harbour Road',
    'Buses use Quay Lane until Friday. Allow 5 more minutes.',
    'button: Read aloud',
  ],
  settings: [
    'button: Back',
    'heading: Settings',
    'heading: Display',
    'adjustable: Text size | 100 percent',
    'heading: Speech and vibration',
    'switch: Voice | on',
    'adjustable: Speech rate | 1.0 times',
    'switch: Vibration | on',
    'button: Test sound and vibration',
    'heading: Announce my bus at',
    'checkbox: Announce at 10 minutes | off',
    'checkbox: Announce at 5 minutes | on',
    'checkbox: Announce at 3 minutes | off',
    'checkbox: Announce at 2 minutes | on',
    '“Arriving” is always announced.',
    'switch: Open the camera when it is arriving | off',
    'heading: Privacy',
    expect.stringMatching(/Nothing else leaves your phone/),
    expect.stringMatching(/^Kept on this phone/),
    'button: Clear favourites and history',
  ],
  'settings-clear': [
    'heading: Clear favourites and history?',
    expect.stringMatching(/^This removes 1 saved bus/),
    'button: Clear',
    'button: Cancel',
  ],
};

it.each(Object.entries(EXPECTED_ORDERS))(
  '%s is read in the expected order',
  async (name, order) => {
    await reachState(name);

    expect(listReadingOrder()).toEqual(order);
  },
);

describe('at 200% text', () => {
  it.each(['home', 'camera-match'] as const)('%s is read as at 100%%', async (name) => {
    await reachState(name, 2);

    expect(listReadingOrder()).toEqual(EXPECTED_ORDERS[name]);
  });

  it('the watch reads its stop after its status, as it is drawn', async () => {
    await reachState('watch', 2);

    expect(listReadingOrder().slice(3)).toEqual([
      `button: ${WATCH_STATUS} | Live`,
      `From ${STOP}, northbound`,
      ...WATCH_BUTTONS,
    ]);
  });
});
