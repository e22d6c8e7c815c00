import { Directory, File } from 'expo-file-system';
import { deleteCacheFile, purgeCaptureCaches } from './cache-files';

jest.mock('expo-file-system', () => ({ Directory: jest.fn(), File: jest.fn(), Paths: {} }));

describe('purgeCaptureCaches', () => {
  it('deletes the remaining capture directories after one deletion fails', () => {
    const deletedNames: string[] = [];
    (Directory as unknown as jest.Mock).mockImplementation((_parent, name: string) => ({
      exists: true,
      delete() {
        if (name === 'Camera') throw new Error('locked');
        deletedNames.push(name);
      },
    }));

    purgeCaptureCaches();

    expect(deletedNames).toEqual(['ImageManipulator', 'Audio', 'ExpoAudio']);
  });
});

describe('deleteCacheFile', () => {
  it('does not throw for an invalid URI', () => {
    jest.mocked(File).mockImplementation(() => {
      throw new Error('URI is not absolute');
    });

    expect(() => deleteCacheFile('frame.jpg')).not.toThrow();
  });
});
