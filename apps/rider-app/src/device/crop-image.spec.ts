import { createImageCropper } from './crop-image';
import { mockImageManipulator } from './test-support/image-manipulator';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

async function cropFrame(renderError?: Error) {
  const sourceSize = { width: 960, height: 1280 };
  const manipulator = mockImageManipulator({ sourceSize, renderError });
  const deleteFile = jest.fn();
  const region = { x: 10, y: 20, width: 100, height: 50 };
  await createImageCropper(deleteFile)('JPEG', region, { width: 400, height: 200 }).catch(
    () => undefined,
  );
  return { ...manipulator, deleteFile };
}

describe('cropImage', () => {
  it('cuts the region', async () => {
    const { crop } = await cropFrame();

    expect(crop).toHaveBeenCalledWith({ originX: 10, originY: 20, width: 100, height: 50 });
  });

  it('scales to the output size', async () => {
    const { savedImages } = await cropFrame();

    expect(savedImages).toMatchObject([{ width: 400, height: 200 }]);
  });

  it('deletes its file', async () => {
    const { deleteFile, savedImages } = await cropFrame();

    expect(deleteFile).toHaveBeenCalledWith(savedImages[0]?.uri);
  });

  it.each([undefined, new Error('out of bounds')])(
    'releases every native object when the render error is %s',
    async (renderError) => {
      const { unreleasedObjects } = await cropFrame(renderError);

      expect(unreleasedObjects.size).toBe(0);
    },
  );
});
