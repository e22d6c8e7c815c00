import { AccessibilityInfo } from 'react-native';
import { screenReader } from './screen-reader';
import { flushPromises } from './test-support/async';

jest.useFakeTimers();

describe('screenReader', () => {
  it('reports the current state', async () => {
    const listener = jest.fn();
    jest.spyOn(AccessibilityInfo, 'isScreenReaderEnabled').mockResolvedValue(true);

    screenReader.subscribe(listener);
    await flushPromises();

    expect(listener.mock.calls).toEqual([[true]]);
  });

  it.each([
    [true, false],
    [false, true],
  ])('announces with interrupt %s as queue %s', (interrupt, queue) => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');

    screenReader.announce('Market Street', interrupt);

    expect(announce).toHaveBeenLastCalledWith('Market Street', { queue });
  });
});
