import { createPaddlexRecognizer } from '@buscue/api-client';
import { createDeviceServices, cropImage } from '@buscue/rider-app/src/device';
import { createCameraService } from '@buscue/rider-app/src/device/camera';
import { createImageCropper } from '@buscue/rider-app/src/device/crop-image';
import type { BackgroundTaskService } from '@buscue/rider-app/src/device/device.types';
import type { AppServices } from '@buscue/rider-app/src/runtime/app-services';
import { Platform } from 'react-native';

import { createFakeServices, type FakeServices } from './fakes/fake-services';
import { StreetScene } from './fakes/StreetScene';

const IS_BROWSER = Platform.OS === 'web';

/** Runs the phone's real background task, but reports the demo town's position to the app. */
function relocateTask(task: BackgroundTaskService, fakes: FakeServices): BackgroundTaskService {
  return {
    ...task,
    start: (options) =>
      task.start({ ...options, onTick: (fix) => options.onTick(fakes.location.getFix() ?? fix) }),
  };
}

/** Returns the demo town, with the real camera and the OCR server at `ocrUrl`. */
export function createDemoServices(ocrUrl: string): AppServices {
  const fakes = createFakeServices();
  const device = createDeviceServices();
  if (!IS_BROWSER) {
    return {
      ...fakes,
      ...device,
      location: fakes.location,
      backgroundTask: relocateTask(device.backgroundTask, fakes),
      busRecognizer: createPaddlexRecognizer({ baseUrl: ocrUrl, cropImage }),
    };
  }
  const deleteFile = (uri: string) => URL.revokeObjectURL(uri);
  // A browser asks for the camera when the preview starts, so the permissions can stay fake.
  fakes.permissions.statuses = { location: 'granted', camera: 'granted', microphone: 'granted' };
  return {
    ...fakes,
    storage: device.storage,
    speech: device.speech,
    camera: createCameraService(deleteFile),
    busRecognizer: createPaddlexRecognizer({
      baseUrl: ocrUrl,
      cropImage: createImageCropper(deleteFile),
    }),
  };
}

/** Returns `fakes` with real output, so that the rider sees, hears and feels a scenario. */
export function addDeviceOutput(fakes: FakeServices): AppServices {
  fakes.camera.Scene = StreetScene;
  const { speech, haptics, screenReader, appState } = createDeviceServices();
  return IS_BROWSER ? { ...fakes, speech } : { ...fakes, speech, haptics, screenReader, appState };
}
