import { SCREEN_STATES } from '../../dev/scenarios/screen-states';
import { REGULAR_DISPLAY } from '../../scripts/browser/state-page';
import { auditPage } from './audits/audit-page';
import { openState } from './support/state-pages';

describe('at 390×844 with 100% text', () => {
  it.each(Object.keys(SCREEN_STATES))('%s passes every audit', async (stateName) => {
    const page = await openState(stateName, REGULAR_DISPLAY);

    expect(await auditPage(page)).toEqual([]);
  });
});
