import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type SaveOptions } from 'expo-image-manipulator';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { FilePicker, PickedFile } from '../types';

interface ImageEncoding {
  extension: string;
  mimeType: string;
  saveOptions: SaveOptions;
}

const JPEG_ENCODING: ImageEncoding = {
  extension: 'jpg',
  mimeType: 'image/jpeg',
  saveOptions: { format: SaveFormat.JPEG, compress: 0.9 },
};

/** Keeps a plot or a screenshot lossless. */
const PNG_ENCODING: ImageEncoding = {
  extension: 'png',
  mimeType: 'image/png',
  saveOptions: { format: SaveFormat.PNG },
};

/** Keeps the upload of a square crop small. The server reduces it further. */
const MAX_SQUARE_WIDTH = 1024;

function toPickedFile(uri: string, name: string, mimeType?: string): PickedFile {
  const file = new File(uri);
  return {
    name,
    mimeType: mimeType ?? 'application/octet-stream',
    size: file.size,
    readBytes: () => file.bytes(),
  };
}

/** Writes the pixels, upright, to a new file without EXIF data, and returns that file's URI. */
async function encodeImage(uri: string, saveOptions: SaveOptions, width?: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (width) context.resize({ width });
  const image = await context.renderAsync();
  const result = await image.saveAsync(saveOptions);
  image.release();
  context.release();
  return result.uri;
}

export const filePicker: FilePicker = {
  async pickDocument(mimeTypes = ['*/*']) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    const asset = assets?.[0];
    return asset ? toPickedFile(asset.uri, asset.name, asset.mimeType) : null;
  },

  async pickImage({ cropsToSquare = false } = {}) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsEditing: cropsToSquare,
      // Only Android reads it. The crop of iOS is always square.
      aspect: [1, 1],
      // Makes iOS convert HEIC photos to JPEG.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    const asset = assets?.[0];
    if (!asset) return null;
    // The picker returns the photo's EXIF data with it, the location included.
    const { extension, mimeType, saveOptions } =
      asset.mimeType === PNG_ENCODING.mimeType ? PNG_ENCODING : JPEG_ENCODING;
    const stem = (asset.fileName ?? 'photo').replace(/\.\w+$/, '');
    const width = cropsToSquare && asset.width > MAX_SQUARE_WIDTH ? MAX_SQUARE_WIDTH : undefined;
    return toPickedFile(
      await encodeImage(asset.uri, saveOptions, width),
      `${stem}.${extension}`,
      mimeType,
    );
  },
};
