import sharp from 'sharp';

/** Digits as strokes in a 40 × 70 cell, so that the tests need no installed font. */
const DIGIT_PATHS = {
  '0': 'M20 0 C-6 0 -6 70 20 70 C46 70 46 0 20 0 Z',
  '2': 'M2 16 C4 -6 40 -6 38 18 C37 36 6 50 2 70 H40',
  '7': 'M0 0 H40 L14 70',
};

type Digit = keyof typeof DIGIT_PATHS;

export const IMAGE_SIZE = { width: 320, height: 320 };

/** Returns a base64 JPEG of white `digits` on black, turned clockwise by `rotationDeg`. */
export async function drawDigits(digits: Digit[], rotationDeg = 0): Promise<string> {
  const paths = digits.map(
    (digit, index) =>
      `<path transform="translate(${80 + index * 60} 125)" d="${DIGIT_PATHS[digit]}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE.width}" height="${IMAGE_SIZE.height}">
    <rect width="100%" height="100%"/>
    <g fill="none" stroke="white" stroke-width="11">${paths.join('')}</g>
  </svg>`;
  const jpeg = await sharp(Buffer.from(svg)).rotate(rotationDeg).jpeg().toBuffer();
  return jpeg.toString('base64');
}
