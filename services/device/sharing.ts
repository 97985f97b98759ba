import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { Sharing } from '../types';

function getShareDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

async function deleteSharedFile(): Promise<void> {
  const directory = getShareDirectory();
  if (directory.exists) directory.delete();
}

export const sharing: Sharing = {
  deleteSharedFile,

  async shareLink({ url, title }) {
    // Android ignores `url` and shares only `message`.
    await Share.share(Platform.OS === 'ios' ? { url, title } : { message: url, title });
  },

  async shareFile({ name, mimeType, bytes }) {
    // On Android the receiving app reads the file after `shareAsync` resolves, so each call deletes
    // the previous file instead of its own.
    await deleteSharedFile();
    const directory = getShareDirectory();
    directory.create();

    // `name` can come from another user and must not be interpreted as a path.
    const file = new File(directory, name.replace(/^\.+|[/\\%?#]/g, '_'));
    await file.write(bytes);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};
