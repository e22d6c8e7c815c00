import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import type { DeleteFile } from './cache-files';

/**
 * Decodes `source` to upright pixels, applies `transform` if given, and calls `consume` with the
 * result. It then releases the native bitmaps, which garbage collection would let accumulate.
 */
export async function withRenderedImage<Result>(
  source: string | ImageRef,
  transform: ((context: ImageManipulatorContext) => void) | null,
  consume: (image: ImageRef) => Promise<Result>,
): Promise<Result> {
  const context = ImageManipulator.manipulate(source);
  let image: ImageRef | undefined;
  try {
    transform?.(context);
    image = await context.renderAsync();
    return await consume(image);
  } finally {
    image?.release();
    context.release();
  }
}

/** Returns `image` as bare base64, without the source's EXIF. `quality` is from 0 to 1. */
export async function encodeJpeg(
  image: ImageRef,
  quality: number,
  deleteFile: DeleteFile,
): Promise<string> {
  const { uri, base64 } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: quality,
    base64: true,
  });
  deleteFile(uri);
  if (!base64) throw new Error('saveAsync returned no base64 data');
  return base64;
}
