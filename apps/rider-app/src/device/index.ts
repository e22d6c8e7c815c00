import type { CropImage } from '@buscue/types';
import { appState } from './app-state';
import { applyAudioMode } from './audio-session';
import { backgroundTask } from './background-task';
import { deleteCacheFile, purgeCaptureCaches } from './cache-files';
import { createCameraService } from './camera';
import { createImageCropper } from './crop-image';
import type { DeviceServices } from './device.types';
import { haptics } from './haptics';
import { keepAwake } from './keep-awake';
import { location } from './location';
import { motion } from './motion';
import { network } from './network';
import { permissions } from './permissions';
import { recorder } from './recorder';
import { screenReader } from './screen-reader';
import { speech } from './speech';
import { monitorSpeechEngine } from './speech-engine-monitor';
import { storage } from './storage';

export const cropImage: CropImage = createImageCropper(deleteCacheFile);

export function createDeviceServices(): DeviceServices {
  return {
    storage,
    permissions,
    speech,
    haptics,
    screenReader,
    location,
    backgroundTask,
    camera: createCameraService(deleteCacheFile),
    motion,
    recorder,
    network,
    appState,
    keepAwake,
  };
}

/** Call once at launch, before the first capture or recording. Never rejects. */
export async function prepareDevice(): Promise<void> {
  purgeCaptureCaches();
  monitorSpeechEngine();
  await applyAudioMode();
}
