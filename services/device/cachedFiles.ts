import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

/** The Expo modules of these names copy each picked file into them. */
const PICKER_DIRECTORY_NAMES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker'];

export async function deleteCachedFiles(): Promise<void> {
  for (const name of PICKER_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
