import type {
  CameraFrame,
  CameraPreviewProps,
  CameraService,
} from '@buscue/rider-app/src/device/device.types';
import { useEffect, useEffectEvent, type ComponentType } from 'react';

export interface FakeCamera extends CameraService {
  behaviour: 'working' | 'never-ready' | 'mount-failure' | 'capture-failure';
  frame: CameraFrame;
  isRunning: boolean;
  /** What the preview draws. It is handed in, so that this module loads in plain Node. */
  Scene: ComponentType | null;
}

export function createFakeCamera(): FakeCamera {
  async function captureFrame(): Promise<CameraFrame> {
    if (camera.behaviour === 'capture-failure') throw new Error('The fake capture failed');
    return camera.frame;
  }

  function startCamera({ onReady, onError }: CameraPreviewProps) {
    camera.isRunning = true;
    if (camera.behaviour === 'mount-failure') onError();
    else if (camera.behaviour !== 'never-ready') onReady(captureFrame);
    return () => {
      camera.isRunning = false;
    };
  }

  function Preview(props: CameraPreviewProps) {
    const handleMount = useEffectEvent(() => startCamera(props));
    useEffect(() => handleMount(), []);
    return camera.Scene && <camera.Scene />;
  }

  const camera: FakeCamera = {
    behaviour: 'working',
    frame: { jpegBase64: '', exposureValue: 12 },
    isRunning: false,
    Scene: null,
    Preview,
  };
  return camera;
}
