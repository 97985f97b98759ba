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
async function encodeImage(uri: string, saveOptions: SaveOptions): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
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

  async pickImage() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      // Makes iOS convert HEIC photos to JPEG.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    const asset = assets?.[0];
    if (!asset) return null;
    // The picker returns the photo's EXIF data with it, the location included.
    const { extension, mimeType, saveOptions } =
      asset.mimeType === PNG_ENCODING.mimeType ? PNG_ENCODING : JPEG_ENCODING;
    const stem = (asset.fileName ?? 'photo').replace(/\.\w+$/, '');
    return toPickedFile(
      await encodeImage(asset.uri, saveOptions),
      `${stem}.${extension}`,
      mimeType,
    );
  },
};
