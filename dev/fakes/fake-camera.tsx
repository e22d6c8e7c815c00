import type {
  CameraFrame,
  CameraPreviewProps,
  CameraService,
} from '@buscue/rider-app/src/device/device.types';
import { useEffect, useEffectEvent } from 'react';

import { StreetScene } from './StreetScene';

export interface FakeCamera extends CameraService {
  behaviour: 'working' | 'never-ready' | 'mount-failure' | 'capture-failure';
  frame: CameraFrame;
  isRunning: boolean;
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
    return <StreetScene />;
  }

  const camera: FakeCamera = {
    behaviour: 'working',
    frame: { jpegBase64: '', exposureValue: 12 },
    isRunning: false,
    Preview,
  };
  return camera;
}
