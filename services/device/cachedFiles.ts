import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

/** expo-document-picker and expo-image-picker copy each picked file into these. */
const PICKER_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker'];

export async function deleteCachedFiles(): Promise<void> {
  for (const name of PICKER_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
  await Image.clearMemoryCache();
}
