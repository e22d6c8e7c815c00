import type {
  KeepAwakeService,
  KeyValueStorage,
  PermissionKind,
  PermissionService,
  PermissionStatus,
} from '@buscue/rider-app/src/device/device.types';

export interface FakeStorage extends KeyValueStorage {
  items: Map<string, string>;
  isUnreadable: boolean;
  /** Keys whose reads fail while the others succeed. */
  unreadableKeys: Set<string>;
  isFull: boolean;
}

export function createFakeStorage(): FakeStorage {
  const storage: FakeStorage = {
    items: new Map(),
    isUnreadable: false,
    unreadableKeys: new Set(),
    isFull: false,
    async getItem(key) {
      if (storage.isUnreadable || storage.unreadableKeys.has(key)) {
        throw new Error(`The fake storage cannot read ${key}`);
      }
      return storage.items.get(key) ?? null;
    },
    async setItem(key, value) {
      if (storage.isFull) throw new Error(`The fake storage has no space for ${key}`);
      storage.items.set(key, value);
    },
  };
  return storage;
}

export interface FakePermissions extends PermissionService {
  statuses: Record<PermissionKind, PermissionStatus>;
  /** The rider's answer to every prompt. */
  answer: PermissionStatus;
  requestedKinds: PermissionKind[];
  settingsOpenCount: number;
}

export function createFakePermissions(): FakePermissions {
  const permissions: FakePermissions = {
    statuses: { location: 'undetermined', camera: 'undetermined', microphone: 'undetermined' },
    answer: 'granted',
    requestedKinds: [],
    settingsOpenCount: 0,
    getStatus: async (kind) => permissions.statuses[kind],
    async request(kind) {
      permissions.requestedKinds.push(kind);
      permissions.statuses[kind] = permissions.answer;
      return permissions.answer;
    },
    async openSystemSettings() {
      permissions.settingsOpenCount += 1;
    },
  };
  return permissions;
}

export interface FakeKeepAwake extends KeepAwakeService {
  lockCount: number;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  const keepAwake: FakeKeepAwake = {
    lockCount: 0,
    acquire() {
      keepAwake.lockCount += 1;
      return () => {
        keepAwake.lockCount -= 1;
      };
    },
  };
  return keepAwake;
}
