import {
  AudioModule,
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
} from 'expo-audio';
import { Platform } from 'react-native';
import type { Recording } from './device.types';
import { MAX_RECORDING_MS, recorder } from './recorder';
import { mockAppState } from './test-support/app-state-events';
import { flushPromises } from './test-support/async';

const mockDeleteFile = jest.fn();
jest.mock('expo-file-system', () => ({
  File: function (uri: string) {
    return { exists: true, delete: () => mockDeleteFile(uri) };
  },
}));
jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  RecordingPresets: {
    HIGH_QUALITY: { ios: { outputFormat: 'aac ' }, android: { outputFormat: 'mpeg4' } },
  },
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));

const URI = 'file:///cache/Audio/recording.m4a';
const CLIP = { uri: URI, name: 'speech.m4a', type: 'audio/mp4' };
const TONE_DURATION_MS = 220;
const recorderConstructor = jest.mocked(AudioModule).AudioRecorder as unknown as jest.Mock;
let activeRecording: Recording | undefined;

/** `getLevelDb` gives the metering value for the time since `record()`. */
function mockNativeRecorder(getLevelDb: (elapsedMs: number) => number | undefined) {
  let startedAtMs = 0;
  const nativeRecorder = {
    uri: URI,
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(() => (startedAtMs = Date.now())),
    getStatus: () => ({ isRecording: true, metering: getLevelDb(Date.now() - startedAtMs) }),
    stop: jest.fn(async () => undefined),
    release: jest.fn(),
  };
  recorderConstructor.mockReturnValue(nativeRecorder);
  return nativeRecorder;
}

async function startRecording(getLevelDb: (elapsedMs: number) => number | undefined) {
  const nativeRecorder = mockNativeRecorder(getLevelDb);
  const emitAppState = mockAppState('active');
  const pendingRecording = recorder.startRecording();
  await jest.advanceTimersByTimeAsync(TONE_DURATION_MS);
  activeRecording = await pendingRecording;
  return { nativeRecorder, emitAppState, recording: activeRecording };
}

/** Returns the levels of one second of speech that starts at `startMs`. */
function createSpeechLevels(noiseDb: number, startMs = 500) {
  return (elapsedMs: number) =>
    elapsedMs > startMs && elapsedMs <= startMs + 1000 ? noiseDb + 15 : noiseDb;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  (createAudioPlayer as jest.Mock).mockImplementation(() => ({
    addListener: (_event: string, listener: (status: object) => void) =>
      setTimeout(() => listener({ didJustFinish: true }), TONE_DURATION_MS),
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  }));
});

afterEach(async () => {
  await activeRecording?.dispose();
  await jest.runAllTimersAsync();
});

describe('recorder', () => {
  it("passes the platform's format and metering to the native recorder", async () => {
    await startRecording(() => -60);

    expect(recorderConstructor).toHaveBeenCalledWith(
      expect.objectContaining({
        outputFormat: Platform.OS === 'ios' ? 'aac ' : 'mpeg4',
        isMeteringEnabled: true,
      }),
    );
  });

  it('does not record during the start tone', async () => {
    const nativeRecorder = mockNativeRecorder(() => -60);
    mockAppState('active');

    void recorder.startRecording();
    await jest.advanceTimersByTimeAsync(TONE_DURATION_MS - 1);

    expect(nativeRecorder.record).not.toHaveBeenCalled();
  });

  it.each([
    ['in a quiet room', createSpeechLevels(-65)],
    ['in traffic', createSpeechLevels(-25)],
    ['when speech starts at once', createSpeechLevels(-40, 0)],
  ])('stops on silence %s', async (_condition, getLevelDb) => {
    const { nativeRecorder } = await startRecording(getLevelDb);

    await jest.advanceTimersByTimeAsync(3000);

    expect(nativeRecorder.stop).toHaveBeenCalledTimes(1);
  });

  it('waits for a rider who starts speaking late', async () => {
    const { nativeRecorder } = await startRecording(createSpeechLevels(-50, 4000));

    await jest.advanceTimersByTimeAsync(5500);

    expect(nativeRecorder.stop).not.toHaveBeenCalled();
  });

  it.each([
    ['a clip that holds speech', createSpeechLevels(-65), CLIP],
    ['a clip when the street is too loud to tell', () => -15, CLIP],
    ['a clip when metering is unavailable', () => undefined, CLIP],
    ['null when there was no sound', () => -65, null],
  ])('resolves with %s by the limit', async (_description, getLevelDb, expected) => {
    const { recording } = await startRecording(getLevelDb);

    await jest.advanceTimersByTimeAsync(MAX_RECORDING_MS);

    await expect(recording.clip).resolves.toEqual(expected);
  });

  it('resolves with the clip on stop', async () => {
    const { recording } = await startRecording(createSpeechLevels(-50));
    await jest.advanceTimersByTimeAsync(1200);

    recording.stop();

    await expect(recording.clip).resolves.toEqual(CLIP);
  });

  it('stops when the app enters the background', async () => {
    const { nativeRecorder, emitAppState } = await startRecording(() => -50);

    emitAppState('background');
    await flushPromises();

    expect(nativeRecorder.stop).toHaveBeenCalledTimes(1);
  });

  it('restores the playback mode, even when stopping fails', async () => {
    const { nativeRecorder } = await startRecording(() => -50);
    nativeRecorder.stop.mockRejectedValue(new Error('stop failed'));

    await jest.runAllTimersAsync();

    expect(jest.mocked(setAudioModeAsync).mock.calls.flat()).toMatchObject([
      { allowsRecording: true, playsInSilentMode: true },
      { allowsRecording: false, playsInSilentMode: true, shouldPlayInBackground: true },
    ]);
  });

  it('keeps the file for the upload', async () => {
    await startRecording(createSpeechLevels(-50));

    await jest.runAllTimersAsync();

    expect(mockDeleteFile).not.toHaveBeenCalled();
  });

  it('deletes the file on dispose', async () => {
    const { recording } = await startRecording(createSpeechLevels(-50));
    await jest.advanceTimersByTimeAsync(1200);

    await recording.dispose();

    expect(mockDeleteFile).toHaveBeenCalledWith(URI);
  });

  describe('when preparation fails', () => {
    beforeEach(async () => {
      mockNativeRecorder(() => -50).prepareToRecordAsync.mockRejectedValue(new Error('in use'));
      await recorder.startRecording().catch(() => undefined);
      await jest.runAllTimersAsync();
    });

    it('deletes the file', () => {
      expect(mockDeleteFile).toHaveBeenCalledWith(URI);
    });

    it('releases the audio session', () => {
      expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(false);
    });
  });
});
