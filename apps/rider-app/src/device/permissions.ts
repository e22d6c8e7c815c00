import type { PermissionResponse } from 'expo';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import type { PermissionKind, PermissionService } from './device.types';

interface PermissionApi {
  get(): Promise<PermissionResponse>;
  request(): Promise<PermissionResponse>;
}

const PERMISSION_APIS: Record<PermissionKind, PermissionApi> = {
  location: { get: getForegroundPermissionsAsync, request: requestForegroundPermissionsAsync },
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
  microphone: { get: getRecordingPermissionsAsync, request: requestRecordingPermissionsAsync },
};

export const permissions: PermissionService = {
  async getStatus(kind) {
    const { granted, canAskAgain } = await PERMISSION_APIS[kind].get();
    if (granted) return 'granted';
    // Android prompts again after the first refusal, although its status is already `denied`.
    return canAskAgain ? 'undetermined' : 'denied';
  },
  async request(kind) {
    const { granted } = await PERMISSION_APIS[kind].request();
    return granted ? 'granted' : 'denied';
  },
  openSystemSettings: () => openSettings(),
};
