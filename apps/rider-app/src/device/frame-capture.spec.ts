import type { CameraCapturedPicture } from 'expo-camera';
import { CAPTURE_TIMEOUT_MS, createFrameCapturer } from './frame-capture';
import { createDeferred, flushPromises } from './test-support/async';
import { mockImageManipulator } from './test-support/image-manipulator';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** Android reports the size before rotation. */
const PICTURE: CameraCapturedPicture = {
  uri: 'file:///cache/Camera/frame.jpg',
  width: 1600,
  height: 1200,
  format: 'jpg',
  exif: { FNumber: 2, ExposureTime: 1 / 256, ISOSpeedRatings: 100, GPSLatitude: 47.6 },
};

function setUpCapture(behaviour: Partial<Parameters<typeof mockImageManipulator>[0]> = {}) {
  const manipulator = mockImageManipulator({
    sourceSize: { width: 1200, height: 1600 },
    ...behaviour,
  });
  const takePictureAsync = jest.fn().mockResolvedValue(PICTURE);
  const deleteFile = jest.fn();
  const captureFrame = createFrameCapturer({ takePictureAsync }, deleteFile);
  return { ...manipulator, takePictureAsync, deleteFile, captureFrame };
}

beforeEach(() => {
  jest.useFakeTimers();
});

describe('captureFrame', () => {
  it('returns only the re-encoded image and the exposure value', async () => {
    const { captureFrame } = setUpCapture();

    await expect(captureFrame()).resolves.toEqual({ jpegBase64: 'ENCODED', exposureValue: 10 });
  });

  it('plays no shutter sound', async () => {
    const { captureFrame, takePictureAsync } = setUpCapture();

    await captureFrame();

    expect(takePictureAsync).toHaveBeenCalledWith(expect.objectContaining({ shutterSound: false }));
  });

  it('scales the upright image to a long side of 1280 px', async () => {
    const { captureFrame, savedImages } = setUpCapture();

    await captureFrame();

    expect(savedImages).toMatchObject([{ width: 960, height: 1280 }]);
  });

  it('does not enlarge a small image', async () => {
    const { captureFrame, savedImages } = setUpCapture({ sourceSize: { width: 480, height: 640 } });

    await captureFrame();

    expect(savedImages).toMatchObject([{ width: 480, height: 640 }]);
  });

  it('lowers the quality until the upload is near 200 kB', async () => {
    const { captureFrame } = setUpCapture({ getBase64: (quality) => 'A'.repeat(quality * 500e3) });

    const { jpegBase64 } = await captureFrame();

    expect(jpegBase64).toHaveLength(275_000);
  });

  it('deletes the picture and every encoded file', async () => {
    const { captureFrame, deleteFile, savedImages } = setUpCapture({
      getBase64: () => 'A'.repeat(500e3),
    });

    await captureFrame();

    expect(deleteFile.mock.calls.flat()).toEqual([...savedImages, PICTURE].map(({ uri }) => uri));
  });

  it('releases every native image', async () => {
    const { captureFrame, unreleasedObjects } = setUpCapture();

    await captureFrame();

    expect(unreleasedObjects.size).toBe(0);
  });

  it('deletes the picture when decoding fails', async () => {
    const { captureFrame, deleteFile } = setUpCapture({ renderError: new Error('corrupt') });

    await expect(captureFrame()).rejects.toThrow('corrupt');

    expect(deleteFile).toHaveBeenCalledWith(PICTURE.uri);
  });

  it('does not overlap captures', async () => {
    const { captureFrame, takePictureAsync } = setUpCapture();

    await Promise.all([captureFrame(), captureFrame()]);

    expect(takePictureAsync).toHaveBeenCalledTimes(1);
  });

  describe('when the camera does not respond', () => {
    async function timeOutCapture() {
      const capture = setUpCapture();
      const latePicture = createDeferred<CameraCapturedPicture>();
      capture.takePictureAsync.mockReturnValueOnce(latePicture.promise);
      const failure = capture.captureFrame().catch((error: unknown) => error);
      await jest.advanceTimersByTimeAsync(CAPTURE_TIMEOUT_MS);
      return { ...capture, latePicture, error: await failure };
    }

    it('rejects at the timeout', async () => {
      const { error } = await timeOutCapture();

      expect(error).toHaveProperty('message', expect.stringContaining('timed out'));
    });

    it('deletes a picture that arrives later', async () => {
      const { latePicture, deleteFile } = await timeOutCapture();

      latePicture.resolve(PICTURE);
      await flushPromises();

      expect(deleteFile).toHaveBeenCalledWith(PICTURE.uri);
    });

    it('allows another capture', async () => {
      const { captureFrame } = await timeOutCapture();

      await expect(captureFrame()).resolves.toHaveProperty('jpegBase64', 'ENCODED');
    });
  });
});
