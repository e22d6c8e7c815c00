import type {
  AudioClip,
  CompassHeading,
  HapticPattern,
  LocationFix,
  MotionSample,
} from '@buscue/types';
import type { ComponentType } from 'react';
import type { HostInstance } from 'react-native';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export type PermissionKind = 'location' | 'camera' | 'microphone';

/** `undetermined` means that the system will still show its prompt. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export interface PermissionService {
  getStatus(kind: PermissionKind): Promise<PermissionStatus>;
  request(kind: PermissionKind): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}

export interface SpeechService {
  /** Resolves when the utterance ends or is stopped. The caller applies a timeout. */
  speak(text: string, rate: number): Promise<void>;
  stop(): void;
}

export interface HapticsService {
  /** `requiresMotor` is true while the camera is open or the app is in the background. */
  play(pattern: HapticPattern, requiresMotor: boolean): void;
}

export interface ScreenReaderService {
  /** Calls `listener` with the current value, then on each change. */
  subscribe(listener: (isEnabled: boolean) => void): Unsubscribe;
  /** With `interrupt` false the text follows what the reader is saying, where the platform can. */
  announce(text: string, interrupt: boolean): void;
  focus(element: HostInstance): void;
}

export type LocationAvailability = 'precise' | 'approximate' | 'off';

export interface LocationService {
  /** Valid only while the location permission is granted. */
  getAvailability(): Promise<LocationAvailability>;
  /** `guidance` gives a fix about every second; `nearby` gives fewer, to save power. */
  watchPosition(
    mode: 'nearby' | 'guidance',
    onFix: (fix: LocationFix) => void,
    onError: () => void,
  ): Unsubscribe;
  watchHeading(onHeading: (heading: CompassHeading) => void): Unsubscribe;
}

export interface BackgroundTaskOptions {
  /** Android shows both in the foreground service's notification. */
  notificationTitle: string;
  notificationBody: string;
  /** Called every few seconds, also while the rider stands still. */
  onTick(fix: LocationFix): Promise<void>;
}

export interface BackgroundTaskService {
  /** Keeps the app running while it is locked. Resolves with false where that is impossible. */
  start(options: BackgroundTaskOptions): Promise<boolean>;
  /** Also stops a task left by an earlier launch. Never rejects. */
  stop(): Promise<void>;
}

export interface CameraFrame {
  /** Bare base64: upright, without EXIF, with a long side of at most 1280 px. */
  jpegBase64: string;
  /** Scene brightness as an exposure value at ISO 100. Null when the camera reports none. */
  exposureValue: number | null;
}

/** Rejects when the capture fails or times out. No file remains afterwards. */
export type CaptureFrame = () => Promise<CameraFrame>;

export interface CameraPreviewProps {
  onReady(captureFrame: CaptureFrame): void;
  onError(): void;
}

export interface CameraService {
  /** Fills its parent. The camera runs while it is mounted. */
  Preview: ComponentType<CameraPreviewProps>;
}

export interface MotionService {
  /** `listener` is never called on a phone without the sensors. */
  subscribe(listener: (sample: MotionSample) => void): Unsubscribe;
}

export interface Recording {
  /** Resolves after silence, the duration limit or `stop()`. Null when no sound was detected. */
  clip: Promise<AudioClip | null>;
  stop(): void;
  /** Stops the recording if it still runs, and deletes its file. Never rejects. */
  dispose(): Promise<void>;
}

export interface RecorderService {
  /** Plays the start tone, then records. */
  startRecording(): Promise<Recording>;
}

export interface NetworkService {
  /** Calls `listener` with the current value, then on each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppStateService {
  /** Calls `listener` with the current value, then on each change. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface KeepAwakeService {
  /** Keeps the screen on until the returned function is called. */
  acquire(): Unsubscribe;
}

export interface DeviceServices {
  storage: KeyValueStorage;
  permissions: PermissionService;
  speech: SpeechService;
  haptics: HapticsService;
  screenReader: ScreenReaderService;
  location: LocationService;
  backgroundTask: BackgroundTaskService;
  camera: CameraService;
  motion: MotionService;
  recorder: RecorderService;
  network: NetworkService;
  appState: AppStateService;
  keepAwake: KeepAwakeService;
}
