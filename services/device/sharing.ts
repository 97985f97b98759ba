import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { FileContent, Sharing } from '../types';

const MAX_NAME_BYTES = 255;
const EXTENSION_PATTERN = /\.\w{1,16}$/;

/**
 * A name can come from another user and must not be interpreted as a path. On Android,
 * expo-file-system also passes `[`, `]`, `|` and `^` unencoded to `URI.create`, which throws.
 */
const UNSAFE_NAME_PATTERN = /^\.+|[/\\%?#[\]|^]/g;

function getExtension(name: string): string {
  return EXTENSION_PATTERN.exec(name)?.[0] ?? '';
}

function buildLocalName(name: string): string {
  const safeName = name.replace(UNSAFE_NAME_PATTERN, '_');
  const extension = getExtension(safeName);
  const stem = [...safeName.replace(EXTENSION_PATTERN, '')];
  const encoder = new TextEncoder();
  while (encoder.encode(stem.join('') + extension).length > MAX_NAME_BYTES) stem.pop();
  return stem.join('') + extension;
}

/** On Android, `File.type` is null for a name with a space or a non-ASCII character. */
function getMimeTypeByExtension(name: string): string {
  return new File(Paths.cache, `file${getExtension(name)}`).type;
}

function getShareDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

async function deleteSharedFile(): Promise<void> {
  const directory = getShareDirectory();
  if (directory.exists) directory.delete();
}

async function writeSharedFile({ name, bytes }: FileContent): Promise<File> {
  // The receiver reads a file after the hand-over has resolved, so each call deletes the previous
  // file instead of its own.
  await deleteSharedFile();
  const directory = getShareDirectory();
  directory.create();
  const file = new File(directory, buildLocalName(name));
  await file.write(bytes);
  return file;
}

function showShareSheet(file: File, { name, mimeType }: Omit<FileContent, 'bytes'>): Promise<void> {
  return shareAsync(file.uri, { mimeType, dialogTitle: name });
}

export const sharing: Sharing = {
  deleteSharedFile,

  async shareLink({ url, title }) {
    // Android ignores `url` and shares only `message`.
    await Share.share(Platform.OS === 'ios' ? { url, title } : { message: url, title });
  },

  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareFile(content) {
    await showShareSheet(await writeSharedFile(content), content);
  },

  async createSharedFile(properties) {
    const file = await writeSharedFile({ ...properties, bytes: new Uint8Array() });
    return {
      append: async (chunk) => file.write(chunk, { append: true }),
      share: () => showShareSheet(file, properties),
    };
  },

  async openFile(content) {
    const file = await writeSharedFile(content);
    // `content.mimeType` is the sender's, and could select an installer as the viewer.
    const options = { title: content.name, mimeType: getMimeTypeByExtension(content.name) };
    if (await file.canPreview(options)) await file.preview(options);
    else await showShareSheet(file, content);
  },
};
