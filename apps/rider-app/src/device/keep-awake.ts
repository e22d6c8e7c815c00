import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwakeService } from './device.types';

let acquisitionCount = 0;

/** Both calls reject on Android while no activity exists, when there is no screen to keep on. */
export const keepAwake: KeepAwakeService = {
  acquire() {
    acquisitionCount += 1;
    const tag = `buscue-${acquisitionCount}`;
    const activation = activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => {
      activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
    };
  },
};
