import type { CropImage } from '@buscue/types';
import sharp from 'sharp';

const JPEG_QUALITY = 80;

export const cropImageWithSharp: CropImage = async (jpegBase64, region, outputSize) => {
  const jpeg = await sharp(Buffer.from(jpegBase64, 'base64'))
    .autoOrient()
    .extract({ left: region.x, top: region.y, width: region.width, height: region.height })
    .resize({ ...outputSize, fit: 'fill' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
  return jpeg.toString('base64');
};
