import { createStore, type StoreApi } from 'zustand';

import type { PermissionKind, PermissionStatus } from '../device/device.types';

/** The phone's current condition. Not stored. */
export interface DeviceState {
  /** True once the stored records and the permissions have been read. */
  isReady: boolean;
  isForeground: boolean;
  isConnected: boolean;
  isScreenReaderOn: boolean;
  isCameraOpen: boolean;
  hasStorageFailure: boolean;
  permissions: Record<PermissionKind, PermissionStatus>;
}

export function createDeviceStore(): StoreApi<DeviceState> {
  return createStore<DeviceState>(() => ({
    isReady: false,
    isForeground: true,
    isConnected: true,
    isScreenReaderOn: false,
    isCameraOpen: false,
    hasStorageFailure: false,
    permissions: { location: 'undetermined', camera: 'undetermined', microphone: 'undetermined' },
  }));
}
