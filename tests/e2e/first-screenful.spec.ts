import type { Locator } from 'playwright-core';

import { REGULAR_DISPLAY, SMALL_DISPLAY } from '../../scripts/browser/state-page';
import { openState } from './support/state-pages';

async function getBox(locator: Locator) {
  const box = await locator.filter({ visible: true }).first().boundingBox();
  if (!box) throw new Error(`${locator} has no box`);
  return box;
}

describe('at 320×568 with 200% text', () => {
  it.each([
    ['watch', 'min'],
    ['watch-hyphenated-code', 'min'],
    ['watch-named-route', 'min'],
    ['watch-delayed', 'min'],
    ['camera-other-bus', 'Bus 401, not yours'],
    ['camera-match', 'Your bus 720 is here'],
    ['guide', 'at 2 o’clock'],
  ])('%s shows "%s" without scrolling', async (stateName, text) => {
    const page = await openState(stateName, SMALL_DISPLAY);

    const { y, height } = await getBox(page.getByText(text, { exact: true }));

    expect(y + height).toBeLessThanOrEqual(SMALL_DISPLAY.height);
  });
});

describe('at 390×844 with 100% text', () => {
  it.each(['home', 'home-forty-routes', 'watch', 'watch-alerts'])(
    '%s keeps Recognise bus at the bottom edge',
    async (stateName) => {
      const page = await openState(stateName, REGULAR_DISPLAY);

      const { y, height } = await getBox(page.getByLabel('Recognise bus'));

      expect(y + height).toBe(REGULAR_DISPLAY.height - 16);
    },
  );
});
