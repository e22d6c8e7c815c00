// Usage: npm run screenshots -- [NAME...] [--readme]
// Renders each screen state whose name contains a NAME, or all of them, into screenshots/.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';

import { SCREEN_STATES } from '../dev/scenarios/screen-states';
import { captureState } from './browser/capture-state';
import { launchChromium } from './browser/launch-chromium';
import { renderReadmeImage } from './browser/readme-image';
import { startPreview } from './browser/start-preview';
import { COLOR_SCHEMES, DISPLAYS } from './browser/state-page';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../screenshots');
const README_IMAGE_PATH = path.resolve(__dirname, '../docs/images/screens.png');

async function writeScreenshots(browser: Browser, baseUrl: string, stateNames: string[]) {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await Promise.all(
    DISPLAYS.map(async (display) => {
      for (const name of stateNames) {
        try {
          const images = await captureState(browser, baseUrl, name, display);
          for (const scheme of COLOR_SCHEMES) {
            const fileName = `${name}.${display.name}.${scheme}.png`;
            await writeFile(path.join(OUTPUT_DIRECTORY, fileName), images[scheme]);
          }
        } catch (error) {
          console.error(`${name} at ${display.name}: ${String(error)}`);
          process.exitCode = 1;
        }
      }
    }),
  );
  console.log(`Rendered ${stateNames.length} states into ${OUTPUT_DIRECTORY}`);
}

async function writeReadmeImage(browser: Browser, baseUrl: string) {
  await mkdir(path.dirname(README_IMAGE_PATH), { recursive: true });
  await writeFile(README_IMAGE_PATH, await renderReadmeImage(browser, baseUrl));
  console.log(`Wrote ${README_IMAGE_PATH}`);
}

async function runScreenshots(): Promise<void> {
  const { values, positionals: filters } = parseArgs({
    options: { readme: { type: 'boolean' } },
    allowPositionals: true,
  });
  const stateNames = Object.keys(SCREEN_STATES).filter(
    (name) => filters.length === 0 || filters.some((filter) => name.includes(filter)),
  );
  if (stateNames.length === 0) throw new Error(`No state name contains ${filters.join(' or ')}`);

  const browser = await launchChromium();
  try {
    const preview = await startPreview();
    const output = values.readme
      ? writeReadmeImage(browser, preview.url)
      : writeScreenshots(browser, preview.url, stateNames);
    await output.finally(preview.close);
  } finally {
    await browser.close();
  }
}

runScreenshots().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
