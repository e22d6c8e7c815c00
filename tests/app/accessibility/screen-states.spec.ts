import { SCREEN_STATES } from '@buscue/dev/scenarios/screen-states';

import { reachState } from './reach-state';
import { findViolations } from './reader-rules';
import { listReaderElements } from './reading-order';

it.each(Object.keys(SCREEN_STATES))('%s breaks no screen reader rule', async (stateName) => {
  // React logs the error that the recovery screen catches.
  if (stateName === 'recovery')
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  await reachState(stateName);

  expect(findViolations(listReaderElements())).toEqual([]);
});
