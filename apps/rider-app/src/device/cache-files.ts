import { Directory, File, Paths } from 'expo-file-system';

/** Must not throw. */
export type DeleteFile = (uri: string) => void;

/** Written by expo-camera, expo-image-manipulator, and expo-audio on Android and on iOS. */
const CAPTURE_DIRECTORY_NAMES = ['Camera', 'ImageManipulator', 'Audio', 'ExpoAudio'];

export function deleteCacheFile(uri: string): void {
  try {
    const file = new File(uri);
    if (file.exists) file.delete();
  } catch {
    // `purgeCaptureCaches` removes the file at the next launch.
  }
}

/** Removes the frames and recordings that a crash left behind. */
export function purgeCaptureCaches(): void {
  for (const name of CAPTURE_DIRECTORY_NAMES) {
    try {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    } catch {
      // One undeletable directory must not prevent the launch or the remaining deletions.
    }
  }
}
