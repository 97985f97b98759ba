import { act, screen, waitFor } from '@testing-library/react-native';

import { useDraftForm } from '@/components/forms/useDraftForm';
import { getDraft, saveDraft } from '@/stores/drafts';
import { usePatientDataNoticeStore } from '@/stores/patientDataNotice';
import { createErrorResponse, FakeApi } from '@/test/FakeApi';
import {
  FakeXmlHttpRequest,
  installFakeXmlHttpRequest,
  waitForUpload,
} from '@/test/FakeXmlHttpRequest';
import { createAttachment } from '@/test/fixtures/messages';
import { pressButton } from '@/test/pressButton';
import { renderComponent } from '@/test/renderScreen';
import { setOnline } from '@/test/session';
import { Button } from '@/ui/Button';

import type { DraftFile } from './draftFiles';
import { FormFilesField } from './FormFilesField';

const FILE = {
  id: 'file-1',
  fileName: 'sheet.csv',
  mediaType: 'text/csv',
  byteCount: 2048,
  isPrivate: false,
};
const EMPTY_VALUES: { files: DraftFile[] } = { files: [] };
const onSubmit = jest.fn();

function FilesForm() {
  const form = useDraftForm('test', EMPTY_VALUES);
  return (
    <>
      <FormFilesField control={form.control} name="files" maxCount={1} hint="" audience="members" />
      <Button label="Submit" onPress={() => void form.handleSubmit(onSubmit)()} />
    </>
  );
}

beforeEach(() => {
  installFakeXmlHttpRequest();
  onSubmit.mockClear();
});

// An upload that a test leaves pending would block the queue.
afterEach(() =>
  act(async () => FakeXmlHttpRequest.requests.forEach((request) => request.onerror())),
);

function createApi(isStored: boolean) {
  return new FakeApi()
    .on('get', '/attachments/{id}', () =>
      isStored ? createAttachment() : createErrorResponse(404, 'not_found'),
    )
    .on('delete', '/attachments/{id}', undefined);
}

async function pickFile({ name = 'sheet.csv', size = 2048, isOnline = true } = {}) {
  const pickDocument = async () => ({
    name,
    size,
    mimeType: 'text/csv',
    readBytes: async () => new Uint8Array(1),
  });
  const api = createApi(false);
  const { services } = await renderComponent(<FilesForm />, {
    api,
    services: { filePicker: { pickDocument, pickImage: pickDocument } },
    beforeRender: () => usePatientDataNoticeStore.setState({ hasSeenPatientDataNotice: true }),
  });
  await setOnline(isOnline);
  await pressButton('Attach a file');
  await pressButton(/^Document/);
  return { api, services };
}

function restoreDraft(id: string, { isStored = false, hasLocalCopy = true }) {
  const localIds = hasLocalCopy ? [id] : [];
  const fileStore = {
    listFileIds: async () => localIds,
    readFile: async () => (hasLocalCopy ? new Uint8Array(1) : null),
    writeFile: jest.fn(),
    deleteFile: jest.fn(),
  };
  return renderComponent(<FilesForm />, {
    api: createApi(isStored),
    services: { fileStore },
    beforeRender: () => saveDraft('test', { values: { files: [{ ...FILE, id }] } }),
  });
}

describe('a picked file', () => {
  test.each([
    [{ size: 10 * 2 ** 20 + 1 }, /up to 10 MB.*repository/],
    [{ name: 'Setup.EXE' }, /^Programs can’t be attached.*repository/],
    [{ size: 0 }, 'This file is empty'],
  ])('with %j is refused at once', async (file, expectedMessage) => {
    await pickFile(file);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(getDraft('test')).toBeUndefined();
  });

  test('is uploaded under the id that the draft holds', async () => {
    await pickFile();

    const { url } = await waitForUpload(0);

    expect(url).toContain(
      `/attachments/${getDraft('test')?.values.files[0].id}?fileName=sheet.csv`,
    );
  });

  test('shows its progress', async () => {
    await pickFile();
    const request = await waitForUpload(0);

    await act(async () => request.upload.onprogress({ loaded: 1, total: 4 }));

    expect(screen.getByLabelText('Uploading sheet.csv')).toHaveAccessibilityValue({ now: 25 });
  });

  test('blocks the submission while it uploads', async () => {
    await pickFile();
    await waitForUpload(0);

    await pressButton('Submit');

    expect(await screen.findByText('Wait for your files to finish uploading')).toBeOnTheScreen();
    expect(onSubmit).not.toHaveBeenCalled();
  });

  test('can be submitted after a retry', async () => {
    await pickFile();
    const firstRequest = await waitForUpload(0);
    await act(async () => firstRequest.onerror());

    await pressButton('Retry sheet.csv');
    await (await waitForUpload(1)).respond(200, createAttachment());
    await screen.findByText('2 kB · Everyone on Etal');
    await pressButton('Submit');

    await waitFor(() => expect(onSubmit).toHaveBeenCalledTimes(1));
  });

  test('waits while offline and uploads on reconnect', async () => {
    await pickFile({ isOnline: false });
    await screen.findByText('2 kB · Waiting for a connection');

    await setOnline(true);

    expect((await waitForUpload(0)).url).toContain('sheet.csv');
  });

  test('stays uploaded when the device goes offline', async () => {
    const { api } = await pickFile();
    api.on('get', '/attachments/{id}', () =>
      Promise.reject(new TypeError('Network request failed')),
    );
    await (await waitForUpload(0)).respond(200, createAttachment());
    await screen.findByText('2 kB · Everyone on Etal');

    await setOnline(false);

    expect(screen.getByText('2 kB · Everyone on Etal')).toBeOnTheScreen();
  });

  test('is cancelled and deleted on both sides when removed', async () => {
    const { api, services } = await pickFile();
    const request = await waitForUpload(0);

    await pressButton('Remove sheet.csv');

    await waitFor(() => expect(api.getRequests('delete', '/attachments/{id}')).toHaveLength(1));
    expect(request.abort).toHaveBeenCalled();
    expect(await services.fileStore.listFileIds()).toEqual([]);
  });
});

describe('a restored draft', () => {
  test('uploads a file that the server lacks', async () => {
    await restoreDraft('expired', { isStored: false });

    expect((await waitForUpload(0)).url).toContain('/attachments/expired');
  });

  test('does not upload a file that the server has', async () => {
    await restoreDraft('stored', { isStored: true });

    expect(await screen.findByText('2 kB · Everyone on Etal')).toBeOnTheScreen();
    expect(FakeXmlHttpRequest.requests).toEqual([]);
  });

  test('marks a file that neither the server nor the device has', async () => {
    await restoreDraft('deleted', { isStored: false, hasLocalCopy: false });

    expect(await screen.findByText(/^This file is no longer available/)).toBeOnTheScreen();
  });

  test('stores that a file was made private', async () => {
    await restoreDraft('stored', { isStored: true });

    await pressButton('Make sheet.csv private');

    expect(getDraft('test')?.values.files).toMatchObject([{ isPrivate: true }]);
  });

  test('offers no more files at the limit', async () => {
    await restoreDraft('stored', { isStored: true });

    expect(screen.queryByRole('button', { name: 'Attach a file' })).toBeNull();
  });
});
