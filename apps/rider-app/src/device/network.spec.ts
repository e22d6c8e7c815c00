import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { network } from './network';
import { flushPromises } from './test-support/async';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
  getNetworkStateAsync: jest.fn(),
}));
jest.useFakeTimers();

describe('network', () => {
  it('reports the current state', async () => {
    const listener = jest.fn();
    jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: false });

    network.subscribe(listener);
    await flushPromises();

    expect(listener.mock.calls).toEqual([[false]]);
  });

  it('counts an unreadable state as connected', async () => {
    const listener = jest.fn();
    jest.mocked(getNetworkStateAsync).mockRejectedValue(new Error('unavailable'));

    network.subscribe(listener);
    await flushPromises();

    expect(listener.mock.calls).toEqual([[true]]);
  });

  it('drops an initial state that resolves after a change', async () => {
    const listener = jest.fn();
    jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: false });
    network.subscribe(listener);

    jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ isConnected: true });
    await flushPromises();

    expect(listener.mock.calls).toEqual([[true]]);
  });
});
