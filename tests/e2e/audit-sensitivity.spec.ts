import { REGULAR_DISPLAY } from '../../scripts/browser/state-page';
import { auditPage } from './audits/audit-page';
import { openState } from './support/state-pages';

const BUTTON = '[aria-label="Change stop"]';
const LABEL = `${BUTTON} > div`;

/** Each fault breaks a component of a state that passes, by overriding its style. */
const FAULTS = [
  {
    audit: 'truncation',
    fault: 'an ellipsis',
    selector: LABEL,
    style: 'max-width: 60px; white-space: nowrap; overflow: hidden; text-overflow: ellipsis',
  },
  { audit: 'truncation', fault: 'a fixed text height', selector: LABEL, style: 'height: 8px' },
  {
    audit: 'truncation',
    fault: 'a placeholder that is cut off',
    stateName: 'stops',
    selector: 'input',
    style: 'max-width: 80px',
  },
  {
    audit: 'overlap',
    fault: 'a button moved over its neighbour',
    selector: BUTTON,
    style: 'left: 150px',
  },
  { audit: 'broken-word', fault: 'a narrow label', selector: LABEL, style: 'max-width: 40px' },
  {
    audit: 'horizontal-scroll',
    fault: 'a button wider than the screen',
    selector: BUTTON,
    style: 'min-width: 500px',
  },
  {
    audit: 'target-size',
    fault: 'a 48 pt button',
    selector: BUTTON,
    style: 'min-height: 0; height: 48px',
  },
  { audit: 'contrast', fault: 'grey text', selector: LABEL, style: 'color: #767676' },
  { audit: 'contrast', fault: 'a translucent label', selector: LABEL, style: 'opacity: 0.6' },
];

it.each(FAULTS)('the $audit audit fails on $fault', async (fault) => {
  const page = await openState(fault.stateName ?? 'home', REGULAR_DISPLAY);
  await page.locator(fault.selector).evaluate((element, style) => {
    element.setAttribute('style', `${element.getAttribute('style')}; ${style}`);
  }, fault.style);

  const violations = await auditPage(page);

  expect(violations.map(({ audit }) => audit)).toContain(fault.audit);
});
