import {
  classifyRecognition,
  createCameraCueState,
  EMPTY_SIGHTING_HISTORY,
  getVerdict,
  isPointingAtGround,
  reduceCameraCues,
  selectCameraHint,
  type CameraHint,
  type RecognitionReport,
  type Sighting,
} from '@buscue/core';
import type { BusRecognizer, MotionSample, RecognitionResult, StopSignage } from '@buscue/types';
import { v4 as createUuid } from 'uuid';

import type { CameraFrame, CaptureFrame, Unsubscribe } from '../../device/device.types';
import type { AppRuntime } from '../../runtime/app-runtime';

const FRAME_INTERVAL_MS = 2_000;
/** A single failed capture is common while the camera settles. */
const MAX_CAPTURE_FAILURE_COUNT = 3;
/** How long a result stays on screen after its bus has left the frame. */
const REPORT_DURATION_MS = 5_000;
/** Above the recognizer's 6 s timeout: a later result has waited in a suspended app. */
const MAX_RESULT_DELAY_MS = 10_000;

const EMPTY_RESULT: RecognitionResult = { code: null, confidence: 0 };

export const RECOGNITION_UNAVAILABLE_TEXT = 'Recognition unavailable offline';

export interface ScanState {
  isUnavailable: boolean;
  hint: CameraHint | null;
  report: RecognitionReport | null;
}

export const INITIAL_SCAN_STATE: ScanState = { isUnavailable: false, hint: null, report: null };

export interface ScanSessionOptions {
  recognizer: BusRecognizer;
  captureFrame: CaptureFrame;
  getStopSignage(): StopSignage;
  onChange(state: ScanState): void;
  onCameraFailure(): void;
}

interface FrameReading {
  result: RecognitionResult;
  hint: CameraHint | null;
}

/** Reads a frame every 2 s, one at a time, and announces the results until it is stopped. */
export function startScanSession(runtime: AppRuntime, options: ScanSessionOptions): Unsubscribe {
  const { services, stores, announcer, watchController } = runtime;
  const abortController = new AbortController();
  const { signal } = abortController;
  let state = INITIAL_SCAN_STATE;
  let history = EMPTY_SIGHTING_HISTORY;
  let cues = createCameraCueState(Date.now());
  let motion: MotionSample | null = null;
  let reportedAtMs = 0;
  let captureFailureCount = 0;
  /** True when the watch or the foreground state has changed since the capture began. */
  let isFrameObsolete = false;
  let frameTimer: ReturnType<typeof setTimeout> | undefined;

  function updateState(changes: Partial<ScanState>) {
    state = { ...state, ...changes };
    options.onChange(state);
  }

  function reportOutage() {
    if (!state.isUnavailable) {
      announcer.enqueue({ kind: 'scanner', text: RECOGNITION_UNAVAILABLE_TEXT });
    }
    updateState({ isUnavailable: true, hint: null, report: null });
  }

  function playCue(hint: CameraHint | null, hasSpokenResult: boolean) {
    const update = reduceCameraCues(cues, { nowMs: Date.now(), hint, hasSpokenResult });
    cues = update.state;
    if (update.announcement) announcer.enqueue({ kind: 'hint', text: update.announcement });
  }

  function recordSighting(sighting: Sighting) {
    const { watch } = stores.watch.getState();
    stores.recognitions.getState().addRecognition({
      id: createUuid(),
      watchId: watch?.id ?? null,
      detectedCode: sighting.code,
      confidence: sighting.confidence,
      matched: getVerdict(sighting, watch) === 'match',
      at: new Date().toISOString(),
    });
  }

  function handleReading({ result, hint }: FrameReading) {
    const nowMs = Date.now();
    const classification = classifyRecognition(history, result, nowMs);
    history = classification.history;
    if (state.isUnavailable) announcer.enqueue({ kind: 'scanner', text: 'Recognition is back' });
    const report = watchController.reportSightings(classification.sightings);
    classification.sightings.filter(({ isRepeat }) => !isRepeat).forEach(recordSighting);

    if (report) reportedAtMs = nowMs;
    playCue(hint, Boolean(report?.announcement) || state.isUnavailable);
    const recentReport = nowMs - reportedAtMs < REPORT_DURATION_MS ? state.report : null;
    updateState({ isUnavailable: false, hint, report: report ?? recentReport });
  }

  /** Resolves with null when the frame was skipped, failed or is out of date. */
  async function readFrame(): Promise<FrameReading | null> {
    const { isForeground, isConnected } = stores.device.getState();
    if (!isForeground) return null;
    if (!isConnected) {
      reportOutage();
      return null;
    }
    if (isPointingAtGround(motion)) {
      playCue('pointing-down', false);
      updateState({ hint: 'pointing-down', report: null });
      return null;
    }
    const frame = await captureFrame();
    return frame && recognizeFrame(frame);
  }

  async function captureFrame(): Promise<CameraFrame | null> {
    const frame = await options.captureFrame().catch(() => null);
    if (signal.aborted || isFrameObsolete) return null;
    captureFailureCount = frame ? 0 : captureFailureCount + 1;
    if (captureFailureCount >= MAX_CAPTURE_FAILURE_COUNT) options.onCameraFailure();
    return frame;
  }

  async function recognizeFrame(frame: CameraFrame): Promise<FrameReading | null> {
    const hint = selectCameraHint({ motion, exposureValue: frame.exposureValue });
    // The phone may have been lowered during the capture.
    if (hint === 'pointing-down') return null;
    const sentAtMs = Date.now();
    const result = await options.recognizer
      .recognize(frame.jpegBase64, { signal, ...options.getStopSignage() })
      .catch(() => null);
    if (signal.aborted || isFrameObsolete) return null;
    if (result && Date.now() - sentAtMs <= MAX_RESULT_DELAY_MS) return { result, hint };
    reportOutage();
    return null;
  }

  async function runFrameLoop() {
    const startedAtMs = Date.now();
    isFrameObsolete = false;
    const reading = await readFrame();
    if (signal.aborted) return;
    if (reading) handleReading(reading);
    // After a frame that was not read, the last bus no longer counts as staying in view.
    else history = classifyRecognition(history, EMPTY_RESULT, Date.now()).history;
    if (signal.aborted) return;
    const elapsedMs = Math.abs(Date.now() - startedAtMs);
    frameTimer = setTimeout(runFrameLoop, Math.max(0, FRAME_INTERVAL_MS - elapsedMs));
  }

  const unsubscribes = [
    services.motion.subscribe((sample) => {
      motion = sample;
    }),
    stores.watch.subscribe(({ watch }, previous) => {
      isFrameObsolete ||= watch?.id !== previous.watch?.id;
    }),
    // React stops the session too, but only at its next render.
    stores.device.subscribe(({ isForeground }) => {
      isFrameObsolete ||= !isForeground;
    }),
  ];
  stores.device.setState({ isCameraOpen: true });
  void runFrameLoop();

  return () => {
    abortController.abort();
    clearTimeout(frameTimer);
    unsubscribes.forEach((unsubscribe) => unsubscribe());
    stores.device.setState({ isCameraOpen: false });
    announcer.cancel('hint', 'detection', 'scanner');
  };
}
