import type { RequestOptions } from './service-error';

export interface Detection {
  code: string;
  /** From 0 to 1: how likely `code` is the route number of a bus in the frame. */
  confidence: number;
}

export interface RecognitionResult {
  /** Null when the frame shows no route number. */
  code: string | null;
  confidence: number;
  /** Further buses in the same frame. */
  otherDetections?: Detection[];
}

/** What the buses at the rider's stop can display. Both lists are empty when no stop is known. */
export interface StopSignage {
  stopRouteCodes: readonly string[];
  stopDestinations: readonly string[];
}

export interface RecognizeOptions extends RequestOptions, Partial<StopSignage> {}

/** It is never told which route is watched, so it cannot favour it. */
export interface BusRecognizer {
  recognize(jpegBase64: string, options?: RecognizeOptions): Promise<RecognitionResult>;
}

export interface ImageSize {
  width: number;
  height: number;
}

/** A rectangle in whole pixels, with the origin at the top left. */
export interface ImageRegion extends ImageSize {
  x: number;
  y: number;
}

/** Cuts `region` from a JPEG and scales it to exactly `outputSize`. Both images are bare base64. */
export type CropImage = (
  jpegBase64: string,
  region: ImageRegion,
  outputSize: ImageSize,
) => Promise<string>;

export interface MotionSample {
  /** Elevation of the rear camera's axis: 0 is level, -90 points at the ground, 90 at the sky. */
  pitchDeg: number;
  /** Rotation about the camera's axis: 0 is upright portrait, ±90 is landscape. */
  rollDeg: number;
  /** Magnitude of the angular velocity. */
  rotationDegPerS: number;
}
