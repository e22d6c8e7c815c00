import type { CropImage } from '@buscue/types';
import type { DeleteFile } from './cache-files';
import { encodeJpeg, withRenderedImage } from './image-encoding';

/** High, because the source has already been compressed once. */
const CROP_QUALITY = 0.85;

export function createImageCropper(deleteFile: DeleteFile): CropImage {
  return (jpegBase64, { x, y, width, height }, outputSize) =>
    withRenderedImage(
      `data:image/jpeg;base64,${jpegBase64}`,
      (context) => context.crop({ originX: x, originY: y, width, height }).resize(outputSize),
      (image) => encodeJpeg(image, CROP_QUALITY, deleteFile),
    );
}
