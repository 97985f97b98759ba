import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '../types';

function getDirectory(): Directory {
  return new Directory(Paths.document, 'storedFiles');
}

export const fileStore: FileStore = {
  async writeFile(id, bytes) {
    const directory = getDirectory();
    directory.create({ idempotent: true });
    await new File(directory, id).write(bytes);
  },

  async readFile(id) {
    const file = new File(getDirectory(), id);
    return file.exists ? file.bytes() : null;
  },

  async deleteFile(id) {
    const file = new File(getDirectory(), id);
    if (file.exists) file.delete();
  },

  async listFileIds() {
    const directory = getDirectory();
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
};
