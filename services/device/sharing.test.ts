import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CONTENT = { name: 'report.pdf', mimeType: 'application/pdf', bytes: new Uint8Array([1, 2]) };

/** The characters that `java.net.URI` accepts in a path. */
const JAVA_URI_PATTERN = /^file:\/\/[\w\-.!~*'()%:@&=+$,;/]+$/;

beforeEach(() => jest.mocked(shareAsync).mockClear());
afterEach(() => jest.restoreAllMocks());

async function getSharedUri(name: string) {
  await sharing.shareFile({ ...CONTENT, name });
  return String(jest.mocked(shareAsync).mock.lastCall?.[0]);
}

test.each(['Smith [2024].pdf', 'a|b^c.csv', '{x} "y" <z>`.txt', '50% #1?.xy', 'Αποτελέσματα.pdf'])(
  'shareFile gives %s a URI that Android can parse',
  async (name) => {
    expect(await getSharedUri(name)).toMatch(JAVA_URI_PATTERN);
  },
);

test('shareFile writes a name with a path inside the share directory', async () => {
  expect(await getSharedUri('../../token.txt')).toMatch(/\/shared\/[^/]+token\.txt$/);
});

test('shareFile cuts a name to 255 bytes and keeps its extension', async () => {
  const uri = await getSharedUri(`${'試'.repeat(200)}.xlsx`);

  expect(decodeURIComponent(uri).split('/').at(-1)).toBe(`${'試'.repeat(83)}.xlsx`);
});

test('openFile previews a file that the system can show', async () => {
  jest.spyOn(File.prototype, 'canPreview').mockResolvedValue(true);
  const preview = jest.spyOn(File.prototype, 'preview').mockResolvedValue();

  await sharing.openFile(CONTENT);

  expect(preview).toHaveBeenCalledWith(expect.objectContaining({ title: 'report.pdf' }));
  expect(shareAsync).not.toHaveBeenCalled();
});

test.each(['Smith [2024].pdf', 'Αποτελέσματα.pdf'])(
  'openFile selects the viewer of %s by its extension',
  async (name) => {
    // Android's `MimeTypeMap.getFileExtensionFromUrl` reads only names of these characters.
    jest.spyOn(File.prototype, 'type', 'get').mockImplementation(function (this: File) {
      return /^[\w.()%-]+\.pdf$/.test(this.name) ? 'application/pdf' : '';
    });
    const canPreview = jest.spyOn(File.prototype, 'canPreview');
    const preview = jest.spyOn(File.prototype, 'preview');

    await sharing.openFile({ ...CONTENT, name, mimeType: 'application/octet-stream' });

    expect(canPreview).toHaveBeenCalledWith({ title: name, mimeType: 'application/pdf' });
    expect(preview).toHaveBeenCalledWith({ title: name, mimeType: 'application/pdf' });
  },
);

test('openFile shares a file that the system cannot show', async () => {
  jest.spyOn(File.prototype, 'canPreview').mockResolvedValue(false);

  await sharing.openFile(CONTENT);

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/report\.pdf$/), {
    mimeType: 'application/pdf',
    dialogTitle: 'report.pdf',
  });
});

test('shareText passes the text as the message, which both platforms share', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await sharing.shareText('Terms: Second author');

  expect(share).toHaveBeenCalledWith({ message: 'Terms: Second author' });
});

test('createSharedFile shares the chunks that were appended, in order', async () => {
  const file = await sharing.createSharedFile({ name: 'data.json', mimeType: 'application/json' });

  await file.append(new Uint8Array([1, 2]));
  await file.append(new Uint8Array([3]));
  await file.share();

  const sharedFile = new File(String(jest.mocked(shareAsync).mock.lastCall?.[0]));
  expect([...(await sharedFile.bytes())]).toEqual([1, 2, 3]);
});
