import type { Browser, Page } from 'playwright-core';

import { SETTLE_MS, type ScreenState, type Step } from '../../dev/scenarios/screen-states';

export interface Display {
  name: string;
  width: number;
  height: number;
  textScale: number;
}

export const REGULAR_DISPLAY: Display = { name: '390-100', width: 390, height: 844, textScale: 1 };
export const SMALL_DISPLAY: Display = { name: '320-200', width: 320, height: 568, textScale: 2 };
export const DISPLAYS = [REGULAR_DISPLAY, SMALL_DISPLAY];
export const COLOR_SCHEMES = ['light', 'dark'] as const;

const LAUNCH_TIME = new Date('2027-01-11T08:42:00Z');
const STEP_TIMEOUT_MS = 15_000;
/** React renders between steps of the clock, as it would many times a second on a phone. */
const CLOCK_STEP_MS = 2_000;

/** Returns a page whose clock moves only when it is told to. Close it with `page.close()`. */
export async function createStatePage(browser: Browser, display: Display): Promise<Page> {
  const page = await browser.newPage({
    viewport: { width: display.width, height: display.height },
    reducedMotion: 'reduce',
    locale: 'en-GB',
    timezoneId: 'UTC',
  });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  await page.clock.install({ time: LAUNCH_TIME.getTime() - 60_000 });
  await page.clock.pauseAt(LAUNCH_TIME);
  return page;
}

async function advanceClock(page: Page, durationMs: number): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += CLOCK_STEP_MS) {
    await page.clock.runFor(Math.min(CLOCK_STEP_MS, durationMs - elapsedMs));
  }
}

/** Start-up alternates between real loading and timers, so the clock must keep moving. */
async function waitForFirstScreen(page: Page): Promise<void> {
  const deadlineMs = Date.now() + STEP_TIMEOUT_MS;
  while ((await page.locator('[role="heading"]').count()) === 0) {
    if (Date.now() > deadlineMs) throw new Error(`No heading appeared at ${page.url()}`);
    await page.clock.runFor(10);
  }
}

async function runStep(page: Page, step: Step): Promise<void> {
  if ('waitMs' in step) return advanceClock(page, step.waitMs);
  if ('press' in step) {
    const control = page.locator(`[role][aria-label^="${step.press}"]:visible`).first();
    await control.dispatchEvent('click');
  } else {
    await page.locator(`:is(input, textarea)[aria-label="${step.field}"]:visible`).fill(step.text);
  }
  await advanceClock(page, SETTLE_MS);
}

/** Launches the preview at `baseUrl` and takes it to `state`. Rejects when the proof is missing. */
export async function reachState(
  page: Page,
  baseUrl: string,
  { scenario, steps = [], proof }: ScreenState,
  textScale: number,
): Promise<void> {
  await page.goto(`${baseUrl}/?scenario=${scenario}&textScale=${textScale}`);
  await waitForFirstScreen(page);
  await advanceClock(page, SETTLE_MS);
  for (const step of steps) await runStep(page, step);
  await page.getByText(proof).filter({ visible: true }).first().waitFor();
}

/** Resolves once the app has rendered in `colorScheme`. */
export async function setColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  // Media query listeners run in the next frame, which a resize observer also waits for.
  await page.evaluate(
    'new Promise((resolve) => new ResizeObserver(() => resolve()).observe(document.body))',
  );
  await page.clock.runFor(1);
}
