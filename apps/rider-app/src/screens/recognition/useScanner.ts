import type { BusRecognizer } from '@buscue/types';
import { useEffect, useEffectEvent, useState } from 'react';

import type { CaptureFrame } from '../../device/device.types';
import { useIsVisible } from '../../hooks/useIsVisible';
import { useAppNavigation } from '../../navigation/navigation.types';
import { useAppStore, useRuntime } from '../../runtime/runtime.hooks';
import { INITIAL_SCAN_STATE, startScanSession } from './scan-session';
import { useStopSignage } from './useStopSignage';

const CAMERA_START_TIMEOUT_MS = 8_000;

/** Runs a scan session while the camera is ready. The camera pauses on a match. */
export function useScanner(recognizer: BusRecognizer, onCameraFailure: () => void) {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const isForeground = useAppStore('device', (device) => device.isForeground);
  const isConfirmed = useAppStore('watch', ({ watch }) => watch?.state === 'confirmed');
  const [scan, setScan] = useState(INITIAL_SCAN_STATE);
  const [camera, setCamera] = useState<{ captureFrame: CaptureFrame } | null>(null);
  const getStopSignage = useEffectEvent(useStopSignage());
  const reportCameraFailure = useEffectEvent(onCameraFailure);

  const hasMatch = scan.report?.verdict === 'match' && isConfirmed;
  const isCameraOn = useIsVisible() && !hasMatch;
  if (!isCameraOn && camera) {
    setCamera(null);
    if (!hasMatch) setScan(INITIAL_SCAN_STATE);
  }
  // A match is displayed only while its watch is confirmed.
  if (scan.report?.verdict === 'match' && !isConfirmed) setScan(INITIAL_SCAN_STATE);

  // "Your bus is here" may be false by the rider's return. The watch gives the time of the match.
  useEffect(() => {
    if (hasMatch && !isForeground) navigation.popTo('ArrivalWatch');
  }, [hasMatch, isForeground, navigation]);

  useEffect(() => {
    if (!isCameraOn) return;
    if (!camera) {
      const timer = setTimeout(reportCameraFailure, CAMERA_START_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
    return startScanSession(runtime, {
      recognizer,
      captureFrame: camera.captureFrame,
      getStopSignage,
      onChange: setScan,
      onCameraFailure: reportCameraFailure,
    });
  }, [camera, isCameraOn, recognizer, runtime]);

  return {
    scan,
    hasMatch,
    isCameraOn,
    handleCameraReady: (captureFrame: CaptureFrame) => setCamera({ captureFrame }),
  };
}
