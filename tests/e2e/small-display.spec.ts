import { SCREEN_STATES } from '../../dev/scenarios/screen-states';
import { SMALL_DISPLAY } from '../../scripts/browser/state-page';
import { auditPage } from './audits/audit-page';
import { openState } from './support/state-pages';

describe('at 320×568 with 200% text', () => {
  it.each(Object.keys(SCREEN_STATES))('%s passes every audit', async (stateName) => {
    const page = await openState(stateName, SMALL_DISPLAY);

    expect(await auditPage(page)).toEqual([]);
  });
});
