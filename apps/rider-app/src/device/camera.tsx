import { CameraView } from 'expo-camera';
import { useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { DeleteFile } from './cache-files';
import type { CameraPreviewProps, CameraService } from './device.types';
import { createFrameCapturer } from './frame-capture';

/**
 * iOS accepts only the names of its session presets. Android selects the nearest 4:3 size at or
 * below this one, so the request leaves a margin above the 1280 px that a frame needs.
 */
const PICTURE_SIZE = Platform.OS === 'android' ? '1600x1200' : '1920x1080';

export function createCameraService(deleteFile: DeleteFile): CameraService {
  function Preview({ onReady, onError }: CameraPreviewProps) {
    const cameraRef = useRef<CameraView>(null);
    const hasReportedReady = useRef(false);

    // Android repeats this event whenever the camera reopens.
    function handleCameraReady() {
      if (hasReportedReady.current || !cameraRef.current) return;
      hasReportedReady.current = true;
      onReady(createFrameCapturer(cameraRef.current, deleteFile));
    }

    return (
      <CameraView
        ref={cameraRef}
        style={StyleSheet.absoluteFill}
        facing="back"
        mode="picture"
        mute
        animateShutter={false}
        pictureSize={PICTURE_SIZE}
        onCameraReady={handleCameraReady}
        onMountError={() => onError()}
        aria-hidden
      />
    );
  }

  return { Preview };
}
