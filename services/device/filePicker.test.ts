import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { filePicker } from './filePicker';

const ORIGINAL_BYTES = new Uint8Array([1, 2, 3]);
const ENCODED_BYTES = new Uint8Array([9]);
const original = new File(Paths.cache, 'original');
const encoded = new File(Paths.cache, 'encoded');
const mockResize = jest.fn();
const mockSaveAsync = jest.fn(async (_options: unknown) => ({ uri: encoded.uri }));

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      renderAsync: async () => ({ saveAsync: mockSaveAsync, release: jest.fn() }),
      release: jest.fn(),
    }),
  },
}));

beforeAll(async () => {
  await original.write(ORIGINAL_BYTES);
  await encoded.write(ENCODED_BYTES);
});

function pickImage(
  fileName: string | null,
  mimeType: string,
  options?: { cropsToSquare: boolean },
) {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: original.uri, width: 4000, height: 3000, fileName, mimeType }],
  });
  return filePicker.pickImage(options);
}

test('pickImage returns the re-encoded bytes and their size', async () => {
  const file = await pickImage('gel.jpg', 'image/jpeg');

  expect(await file?.readBytes()).toEqual(ENCODED_BYTES);
  expect(file?.size).toBe(ENCODED_BYTES.length);
});

test.each([
  ['IMG_1.HEIC', 'image/heic', 'jpeg', 'IMG_1.jpg'],
  ['plot.v2.png', 'image/png', 'png', 'plot.v2.png'],
  [null, 'image/jpeg', 'jpeg', 'photo.jpg'],
])('pickImage encodes %s of type %s as %s, named %s', async (fileName, mimeType, format, name) => {
  const file = await pickImage(fileName, mimeType);

  expect(mockSaveAsync).toHaveBeenLastCalledWith(expect.objectContaining({ format }));
  expect(file).toMatchObject({ name, mimeType: `image/${format}` });
});

test('pickImage crops and reduces a square', async () => {
  await pickImage('me.jpg', 'image/jpeg', { cropsToSquare: true });

  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsEditing: true, aspect: [1, 1] }),
  );
  expect(mockResize).toHaveBeenCalledWith({ width: 1024 });
});

test('pickDocument returns an image byte for byte', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: original.uri, name: 'gel.jpg', mimeType: 'image/jpeg', lastModified: 0 }],
  });

  const file = await filePicker.pickDocument();

  expect(await file?.readBytes()).toEqual(ORIGINAL_BYTES);
});
