import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import type { PermissionKind } from './device.types';
import { permissions } from './permissions';

jest.mock('expo-audio', () => ({
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
}));
jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

describe.each([
  ['location', getForegroundPermissionsAsync, requestForegroundPermissionsAsync],
  ['camera', Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync],
  ['microphone', getRecordingPermissionsAsync, requestRecordingPermissionsAsync],
] as [PermissionKind, jest.Mock, jest.Mock][])('the %s permission', (kind, get, request) => {
  it.each([
    ['granted', { granted: true, canAskAgain: true }],
    ['undetermined', { granted: false, canAskAgain: true }],
    ['denied', { granted: false, canAskAgain: false }],
  ])('is %s for %j', async (expected, response) => {
    get.mockResolvedValue(response);

    await expect(permissions.getStatus(kind)).resolves.toBe(expected);
  });

  it('is denied straight after a refusal, even if the system would prompt again', async () => {
    request.mockResolvedValue({ granted: false, canAskAgain: true });

    await expect(permissions.request(kind)).resolves.toBe('denied');
  });
});
