import type { StateContent } from '@buscue/ui';

import type { PermissionKind } from '../../device/device.types';

export const PERMISSION_CARDS: readonly (StateContent & { permission: PermissionKind })[] = [
  {
    permission: 'location',
    icon: 'map-marker-radius',
    title: 'Find your nearest stop',
    description:
      'BusCue uses your location to name the stop you are at. Only a rounded position, and the stop names you search for, go to the bus service. There is no account and no tracking.',
  },
  {
    permission: 'camera',
    icon: 'camera',
    title: 'Hear which bus is in front of you',
    description:
      'Point the camera at a bus, and BusCue says its number. Pictures go to the recognition server to be read, and are not kept.',
  },
  {
    permission: 'microphone',
    icon: 'microphone',
    title: 'Say your bus number',
    description:
      'Speak a number or a stop instead of typing it. The short recording goes to the speech server to be written out, and is not kept.',
  },
];
