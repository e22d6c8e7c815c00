import type { Browser } from 'playwright-core';
import sharp from 'sharp';

import { getScreenState } from '../../dev/scenarios/screen-states';
import { createStatePage, reachState, REGULAR_DISPLAY, setColorScheme } from './state-page';

const PANELS = [
  { stateName: 'home', colorScheme: 'light' },
  { stateName: 'choose-no-match', colorScheme: 'light' },
  { stateName: 'watch', colorScheme: 'dark' },
  { stateName: 'camera-match', colorScheme: 'dark' },
  { stateName: 'guide', colorScheme: 'light' },
] as const;
const GAP = 24;
const CORNER_RADIUS = 32;
const { width, height, textScale } = REGULAR_DISPLAY;

function roundCorners(image: Buffer): Promise<Buffer> {
  const mask = `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${CORNER_RADIUS}"/></svg>`;
  return sharp(image)
    .ensureAlpha()
    .composite([{ input: Buffer.from(mask), blend: 'dest-in' }])
    .toBuffer();
}

/** Returns a PNG image of the main screens, side by side. */
export async function renderReadmeImage(browser: Browser, baseUrl: string): Promise<Buffer> {
  const layers = [];
  for (const [index, { stateName, colorScheme }] of PANELS.entries()) {
    const page = await createStatePage(browser, REGULAR_DISPLAY);
    await reachState(page, baseUrl, getScreenState(stateName), textScale);
    await setColorScheme(page, colorScheme);
    const input = await roundCorners(await page.screenshot());
    layers.push({ input, left: GAP + index * (width + GAP), top: GAP });
    await page.close();
  }
  const size = { width: GAP + PANELS.length * (width + GAP), height: height + 2 * GAP };
  return sharp({ create: { ...size, channels: 3, background: '#CBD5E1' } })
    .composite(layers)
    .png({ palette: true, compressionLevel: 9 })
    .toBuffer();
}
