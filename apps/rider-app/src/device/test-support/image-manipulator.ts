import type { ImageSize } from '@buscue/types';
import { ImageManipulator, type SaveOptions } from 'expo-image-manipulator';

interface ManipulatorBehaviour {
  /** The upright size of any decoded source. */
  sourceSize: ImageSize;
  getBase64?(quality: number): string;
  renderError?: Error;
}

/** Implements the mocked `ImageManipulator.manipulate`, and returns a record of its use. */
export function mockImageManipulator(behaviour: ManipulatorBehaviour) {
  const savedImages: (ImageSize & { uri: string })[] = [];
  const unreleasedObjects = new Set<object>();
  const crop = jest.fn();

  function createImage(size: ImageSize) {
    const image = {
      ...size,
      release: (): boolean => unreleasedObjects.delete(image),
      async saveAsync({ compress = 1 }: SaveOptions) {
        const uri = `file:///cache/ImageManipulator/${savedImages.length}.jpg`;
        savedImages.push({ ...size, uri });
        return { uri, base64: behaviour.getBase64?.(compress) ?? 'ENCODED' };
      },
    };
    unreleasedObjects.add(image);
    return image;
  }

  (ImageManipulator.manipulate as jest.Mock).mockImplementation(() => {
    let size = behaviour.sourceSize;
    const context = {
      crop: crop.mockReturnThis(),
      resize(outputSize: ImageSize) {
        size = outputSize;
      },
      async renderAsync() {
        if (behaviour.renderError) throw behaviour.renderError;
        return createImage(size);
      },
      release: (): boolean => unreleasedObjects.delete(context),
    };
    unreleasedObjects.add(context);
    return context;
  });

  return { savedImages, unreleasedObjects, crop };
}
