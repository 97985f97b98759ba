import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { FilePicker, PickedFile } from '../types';

function toPickedFile(uri: string, name?: string | null, mimeType?: string): PickedFile {
  const file = new File(uri);
  return {
    name: name ?? file.name,
    mimeType: mimeType ?? 'application/octet-stream',
    size: file.size,
    readBytes: () => file.bytes(),
  };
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
    return asset ? toPickedFile(asset.uri, asset.fileName, asset.mimeType) : null;
  },
};
