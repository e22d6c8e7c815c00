import type { Browser, Page } from 'playwright-core';

import { getScreenState } from '../../../dev/scenarios/screen-states';
import { launchChromium } from '../../../scripts/browser/launch-chromium';
import { createStatePage, reachState, type Display } from '../../../scripts/browser/state-page';
import { getPreviewUrl } from './preview-url';

let browser: Browser;

beforeAll(async () => {
  browser = await launchChromium();
});
afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
afterAll(() => browser.close());

/** Returns a page that shows the state `stateName`. It is closed after the test. */
export async function openState(stateName: string, display: Display): Promise<Page> {
  const page = await createStatePage(browser, display);
  await reachState(page, getPreviewUrl(), getScreenState(stateName), display.textScale);
  return page;
}
