import { reloadAppAsync } from 'expo';
import { getAvailableVoicesAsync, type Voice } from 'expo-speech';
import { Platform } from 'react-native';
import { monitorSpeechEngine } from './speech-engine-monitor';
import { mockAppState } from './test-support/app-state-events';
import { flushPromises } from './test-support/async';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-speech', () => ({ getAvailableVoicesAsync: jest.fn() }));

const listVoices = jest.mocked(getAvailableVoicesAsync);
const VOICES = [{ language: 'en-US' } as Voice];

async function launchAndReturn(): Promise<void> {
  const emitAppState = mockAppState('active');
  monitorSpeechEngine();
  await flushPromises();
  emitAppState('background');
  emitAppState('active');
  await flushPromises();
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
});

describe('monitorSpeechEngine', () => {
  it('reloads an Android app whose engine was shut down', async () => {
    listVoices.mockResolvedValueOnce(VOICES).mockRejectedValue(new Error('not bound'));

    await launchAndReturn();

    expect(reloadAppAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });

  it('does not reload while the engine responds', async () => {
    listVoices.mockResolvedValue(VOICES);

    await launchAndReturn();

    expect(reloadAppAsync).not.toHaveBeenCalled();
  });

  it('does not reload for an engine that has never listed its voices', async () => {
    listVoices.mockRejectedValue(new Error('unsupported'));

    await launchAndReturn();

    expect(reloadAppAsync).not.toHaveBeenCalled();
  });
});
