import { startOcrServer, type OcrServer } from '@buscue/dev/ocr-server';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Browser, Page } from 'playwright-core';

import { launchChromium } from '../../../scripts/browser/launch-chromium';
import { getPreviewUrl } from '../support/preview-url';
import { drawBus } from './draw-bus';

/** The app ignores a press that follows another more closely than a double tap. */
const PRESS_INTERVAL_MS = 500;
const RECOGNITION_TIMEOUT_MS = 60_000;

let ocrServer: OcrServer;
let frameDirectory: string;
let browser: Browser;

beforeAll(async () => {
  ocrServer = await startOcrServer({ host: '127.0.0.1', port: 0 });
  frameDirectory = await mkdtemp(path.join(tmpdir(), 'buscue-frames-'));
});

afterEach(() => browser.close());

afterAll(async () => {
  await ocrServer.close();
  await rm(frameDirectory, { recursive: true });
});

/** Opens the app with a camera that shows `jpeg`. `utterances` collects what the app speaks. */
async function openApp(jpeg: Buffer) {
  const videoPath = path.join(frameDirectory, 'camera.mjpeg');
  await writeFile(videoPath, jpeg);
  browser = await launchChromium([
    '--use-fake-ui-for-media-stream',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${videoPath}`,
  ]);
  const page = await browser.newPage({ viewport: { width: 390, height: 844 } });
  const utterances: string[] = [];
  await page.exposeFunction('recordUtterance', (text: string) => utterances.push(text));
  // Headless Chromium has no voice.
  await page.addInitScript(`speechSynthesis.speak = (utterance) => {
    recordUtterance(utterance.text);
    setTimeout(() => utterance.dispatchEvent(new Event('end')), 100);
  }`);
  await page.goto(`${getPreviewUrl()}/?ocrUrl=${encodeURIComponent(ocrServer.url)}`);
  return { page, utterances };
}

async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name }).click();
  await page.waitForTimeout(PRESS_INTERVAL_MS);
}

async function watchAndOpenCamera(page: Page) {
  await pressButton(page, 'Allow location');
  await pressButton(page, 'Allow camera');
  await pressButton(page, 'Allow microphone');
  await page.getByText('Market St & 5th Ave').waitFor();
  await pressButton(page, 'Choose bus');
  await page.getByRole('textbox', { name: 'Bus number' }).fill('720');
  await pressButton(page, /^Bus 720/);
  await page.getByRole('heading', { name: 'Your bus' }).waitFor();
  await pressButton(page, 'Recognise bus');
}

describe('the main job, with the real OCR model', () => {
  it('names the stop, counts the bus in, and recognises it', async () => {
    const { page, utterances } = await openApp(await drawBus('720', 'Central Station'));

    await watchAndOpenCamera(page);
    await page.getByText('Your bus 720 is here').waitFor({ timeout: RECOGNITION_TIMEOUT_MS });
    await pressButton(page, 'I’m on board');

    expect(utterances).toEqual(
      expect.arrayContaining([
        'Market Street and 5th Avenue, northbound, 24 metres',
        expect.stringMatching(/^Bus 720 to Central Station in \d minutes/),
        expect.stringMatching(/^Your bus 720 is here/),
      ]),
    );
  });

  it('does not take a 721 for the 720', async () => {
    const { page, utterances } = await openApp(await drawBus('721', 'Airport'));

    await watchAndOpenCamera(page);
    await page.getByText('Bus 721, not yours').waitFor({ timeout: RECOGNITION_TIMEOUT_MS });

    expect(utterances.filter((text) => text.includes('is here'))).toEqual([]);
  });
});
