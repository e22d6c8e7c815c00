import type { StoreApi } from 'zustand';

import type { PermissionKind, PermissionService, PermissionStatus } from '../device/device.types';
import type { DeviceState } from '../store/device.store';

const PERMISSION_KINDS: readonly PermissionKind[] = ['location', 'camera', 'microphone'];

export interface PermissionController {
  /** Reads every status again: the rider can change them in the system's settings. */
  refreshStatuses(): Promise<void>;
  /** Shows the system's prompt if the rider has not answered it, and resolves with the status. */
  request(kind: PermissionKind): Promise<PermissionStatus>;
}

export function createPermissionController(
  service: PermissionService,
  store: StoreApi<DeviceState>,
): PermissionController {
  function setStatus(kind: PermissionKind, status: PermissionStatus) {
    const { permissions } = store.getState();
    // Android may prompt again after one refusal, but the rider's answer stands for this launch.
    const isRefusalForgotten = permissions[kind] === 'denied' && status === 'undetermined';
    if (permissions[kind] === status || isRefusalForgotten) return;
    store.setState({ permissions: { ...permissions, [kind]: status } });
  }

  /** A status that cannot be read keeps its last value. */
  async function refreshStatus(kind: PermissionKind) {
    const status = await service.getStatus(kind).catch(() => null);
    if (status) setStatus(kind, status);
  }

  return {
    async refreshStatuses() {
      await Promise.all(PERMISSION_KINDS.map(refreshStatus));
    },
    async request(kind) {
      if (store.getState().permissions[kind] === 'undetermined') {
        setStatus(kind, await service.request(kind).catch(() => 'denied' as const));
      }
      return store.getState().permissions[kind];
    },
  };
}
