import type { Browser, Page } from 'playwright-core';

import { getScreenState } from '../../dev/scenarios/screen-states';
import { createStatePage, reachState, setColorScheme, type Display } from './state-page';

/** Keeps the window size that the app sees, and so its layout, when the viewport grows. */
function blockResizeEvents(): void {
  window.visualViewport?.addEventListener('resize', (event) => event.stopImmediatePropagation());
}

/** Returns how much of the top screen or dialog is scrolled out of view. */
function measureOverflowHeight(): number {
  const root = document.querySelector('[aria-modal]') ?? document.body;
  const heights = Array.from(root.querySelectorAll('div'))
    .filter((element) => getComputedStyle(element).overflowY === 'auto')
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...heights);
}

async function captureScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<Buffer> {
  await setColorScheme(page, colorScheme);
  return page.screenshot();
}

/** Returns PNG images of the state `stateName`, at its whole scroll height. */
export async function captureState(
  browser: Browser,
  baseUrl: string,
  stateName: string,
  display: Display,
): Promise<Record<'light' | 'dark', Buffer>> {
  const page = await createStatePage(browser, display);
  try {
    await page.addInitScript(blockResizeEvents);
    await reachState(page, baseUrl, getScreenState(stateName), display.textScale);
    const height = display.height + (await page.evaluate(measureOverflowHeight));
    await page.setViewportSize({ width: display.width, height });
    return { light: await captureScheme(page, 'light'), dark: await captureScheme(page, 'dark') };
  } finally {
    await page.close();
  }
}
