/** In the APEX system, the speed value of ISO 100. */
const ISO_100_SPEED_VALUE = 5;

type ExifTags = Record<string, unknown>;

function readNumber(exif: ExifTags, tagName: string): number | null {
  const tag = exif[tagName];
  // iOS reports ISOSpeedRatings as an array. Android reports an unreadable tag as 0.
  const value: unknown = Array.isArray(tag) ? tag[0] : tag;
  return typeof value === 'number' && Number.isFinite(value) && value !== 0 ? value : null;
}

/** Returns the scene's exposure value at ISO 100, or null when `exif` does not determine it. */
export function computeExposureValue(exif: ExifTags | null | undefined): number | null {
  if (!exif) return null;
  const fNumber = readNumber(exif, 'FNumber');
  const exposureTimeS = readNumber(exif, 'ExposureTime');
  const iso = readNumber(exif, 'ISOSpeedRatings');
  if (fNumber !== null && exposureTimeS !== null && iso !== null) {
    const exposureValue = Math.log2(fNumber ** 2 / exposureTimeS) - Math.log2(iso / 100);
    if (Number.isFinite(exposureValue)) return exposureValue;
  }
  const brightnessValue = readNumber(exif, 'BrightnessValue');
  return brightnessValue === null ? null : brightnessValue + ISO_100_SPEED_VALUE;
}
