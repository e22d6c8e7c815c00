import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { keepAwake } from './keep-awake';
import { flushPromises } from './test-support/async';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.useFakeTimers();

describe('keepAwake', () => {
  it('keeps the screen on for the second holder after the first releases', async () => {
    const activeTags = new Set<string | undefined>();
    jest.mocked(activateKeepAwakeAsync).mockImplementation(async (tag) => void activeTags.add(tag));
    jest.mocked(deactivateKeepAwake).mockImplementation(async (tag) => void activeTags.delete(tag));
    const releaseFirst = keepAwake.acquire();
    keepAwake.acquire();

    releaseFirst();
    await flushPromises();

    expect(activeTags.size).toBe(1);
  });
});
