import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { selectVoiceLanguage, speech } from './speech';
import { flushPromises } from './test-support/async';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(async () => undefined) }));
jest.mock('expo-audio', () => {
  const player = { play: jest.fn(), pause: jest.fn() };
  return {
    createAudioPlayer: () => player,
    setAudioModeAsync: jest.fn(async () => undefined),
    setIsAudioActiveAsync: jest.fn(async () => undefined),
  };
});

const isAndroid = Platform.OS === 'android';

async function startUtterance(rate = 1) {
  const onResolve = jest.fn();
  void speech.speak('Bus 720 is arriving', rate).then(onResolve);
  await flushPromises();
  return { onResolve, options: jest.mocked(Speech.speak).mock.lastCall?.[1] };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(Speech.speak).mockClear();
  jest.mocked(setIsAudioActiveAsync).mockClear();
  jest.mocked(createAudioPlayer().play).mockClear();
});

afterEach(async () => {
  speech.stop();
  await jest.runAllTimersAsync();
});

describe('speech', () => {
  it('uses an audio mode that survives the silent switch and the background', async () => {
    await startUtterance();

    expect(setAudioModeAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'duckOthers',
      }),
    );
  });

  it('activates the audio session before speaking', async () => {
    await startUtterance();

    const [activationOrder] = jest.mocked(setIsAudioActiveAsync).mock.invocationCallOrder;
    const [speakOrder = 0] = jest.mocked(Speech.speak).mock.invocationCallOrder;
    expect(activationOrder).toBeLessThan(speakOrder);
  });

  it('speaks even when the audio session cannot be activated', async () => {
    jest.mocked(setIsAudioActiveAsync).mockRejectedValueOnce(new Error('session busy'));

    await startUtterance();

    expect(Speech.speak).toHaveBeenCalledTimes(1);
  });

  it('runs a player for audio focus only on Android', async () => {
    await startUtterance();

    expect(createAudioPlayer().play).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  });

  it.each(['onDone', 'onStopped', 'onError'] as const)('resolves on %s', async (callbackName) => {
    const { onResolve, options } = await startUtterance();

    (options?.[callbackName] as () => void)();
    await flushPromises();

    expect(onResolve).toHaveBeenCalled();
  });

  it('stays pending while the utterance is spoken', async () => {
    const { onResolve } = await startUtterance();

    await jest.advanceTimersByTimeAsync(5000);

    expect(onResolve).not.toHaveBeenCalled();
  });

  it('resolves on stop without a native callback', async () => {
    const { onResolve } = await startUtterance();

    speech.stop();
    await flushPromises();

    expect(onResolve).toHaveBeenCalled();
  });

  it('drops an utterance that is stopped while the session activates', async () => {
    void speech.speak('Hold steady', 1);
    speech.stop();
    await flushPromises();

    expect(Speech.speak).not.toHaveBeenCalled();
  });

  it('stops ducking after the utterance, on Android without a timer', async () => {
    const { options } = await startUtterance();

    (options?.onDone as () => void)();
    await jest.advanceTimersByTimeAsync(isAndroid ? 0 : 500);

    expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(false);
  });

  it('stops ducking when the engine never reports an end', async () => {
    await startUtterance();

    await jest.runAllTimersAsync();

    expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(false);
  });

  it('keeps the session active for an utterance that interrupts another', async () => {
    await startUtterance();

    speech.stop();
    await startUtterance();
    await jest.advanceTimersByTimeAsync(2000);

    expect(setIsAudioActiveAsync).not.toHaveBeenCalledWith(false);
  });

  it.each([
    [0.1, 0.5],
    [1.25, 1.25],
    [3, 2],
  ])('speaks rate %d at %d', async (rate, expectedRate) => {
    const { options } = await startUtterance(rate);

    expect(options?.rate).toBe(expectedRate);
  });
});

describe('selectVoiceLanguage', () => {
  it.each(['ko-KR', 'de'])('selects English on a phone set to %s', (locale) => {
    expect(selectVoiceLanguage(locale)).toBe(isAndroid ? 'en' : 'en-US');
  });

  it("keeps an English phone's accent", () => {
    expect(selectVoiceLanguage('en-GB')).toBe(isAndroid ? undefined : 'en-GB');
  });
});
