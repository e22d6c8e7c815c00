import type { CameraView } from 'expo-camera';
import type { ImageRef } from 'expo-image-manipulator';
import type { DeleteFile } from './cache-files';
import type { CameraFrame, CaptureFrame } from './device.types';
import { computeExposureValue } from './exposure-value';
import { encodeJpeg, withRenderedImage } from './image-encoding';

export type PictureSource = Pick<CameraView, 'takePictureAsync'>;

export const CAPTURE_TIMEOUT_MS = 5000;
const MAX_LONG_SIDE_PX = 1280;
/** The quality of the intermediate file, which is compressed again. */
const CAPTURE_QUALITY = 0.9;
/** Tried in order. The same value gives different sizes on iOS and Android. */
const UPLOAD_QUALITIES = [0.75, 0.55, 0.35];
/** 210 kB of JPEG data. */
const MAX_BASE64_LENGTH = 280_000;

async function encodeForUpload(image: ImageRef, deleteFile: DeleteFile): Promise<string> {
  let jpegBase64 = '';
  for (const quality of UPLOAD_QUALITIES) {
    jpegBase64 = await encodeJpeg(image, quality, deleteFile);
    if (jpegBase64.length <= MAX_BASE64_LENGTH) break;
  }
  return jpegBase64;
}

/** Reads the size from `image`, because Android reports the picture's size before rotation. */
function scaleAndEncode(image: ImageRef, deleteFile: DeleteFile): Promise<string> {
  const scale = MAX_LONG_SIDE_PX / Math.max(image.width, image.height);
  if (scale >= 1) return encodeForUpload(image, deleteFile);
  const size = { width: Math.round(image.width * scale), height: Math.round(image.height * scale) };
  return withRenderedImage(
    image,
    (context) => context.resize(size),
    (scaledImage) => encodeForUpload(scaledImage, deleteFile),
  );
}

async function takeFrame(camera: PictureSource, deleteFile: DeleteFile): Promise<CameraFrame> {
  const picture = await camera.takePictureAsync({
    quality: CAPTURE_QUALITY,
    exif: true,
    shutterSound: false,
  });
  try {
    const jpegBase64 = await withRenderedImage(picture.uri, null, (image) =>
      scaleAndEncode(image, deleteFile),
    );
    return { jpegBase64, exposureValue: computeExposureValue(picture.exif) };
  } finally {
    deleteFile(picture.uri);
  }
}

/** `frame` keeps running after the timeout, so it still deletes its files. */
function applyTimeout(frame: Promise<CameraFrame>): Promise<CameraFrame> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`Frame capture timed out after ${CAPTURE_TIMEOUT_MS} ms`)),
      CAPTURE_TIMEOUT_MS,
    );
    frame.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

/** A call during a capture shares its result, because iOS rejects overlapping captures. */
export function createFrameCapturer(camera: PictureSource, deleteFile: DeleteFile): CaptureFrame {
  let pendingFrame: Promise<CameraFrame> | null = null;
  return () => {
    pendingFrame ??= applyTimeout(takeFrame(camera, deleteFile)).finally(() => {
      pendingFrame = null;
    });
    return pendingFrame;
  };
}
