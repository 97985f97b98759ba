import { installFakeXmlHttpRequest, waitForUpload } from '@/test/FakeXmlHttpRequest';
import { act, screen, waitFor } from '@testing-library/react-native';

import { usePatientDataNoticeStore } from '@/stores/patientDataNotice';
import { FakeApi } from '@/test/FakeApi';
import { CONVERSATION_ID, createAttachment, createMessage } from '@/test/fixtures/messages';
import { createMe } from '@/test/fixtures/users';
import { pressButton } from '@/test/pressButton';
import { renderConversation } from '@/test/renderConversation';
import { renderScreen } from '@/test/renderScreen';
import { setOnline } from '@/test/session';

import { ConversationFilesScreen } from './ConversationFilesScreen';

beforeEach(installFakeXmlHttpRequest);

async function pickFile(size: number) {
  const file = {
    name: 'scan.csv',
    mimeType: 'text/csv',
    size,
    readBytes: async () => new Uint8Array(1),
  };
  const returnFile = async () => file;
  const rendered = await renderConversation({
    services: { filePicker: { pickDocument: returnFile, pickImage: returnFile } },
  });
  await act(async () => usePatientDataNoticeStore.setState({ hasSeenPatientDataNotice: true }));
  await pressButton('Attach a file');
  await pressButton(/^Document/);
  return rendered;
}

async function sendFile() {
  const rendered = await pickFile(1000);
  await screen.findByRole('button', { name: 'Remove scan.csv' });
  await pressButton('Send');
  return rendered;
}

describe('Composer', () => {
  test('remembers that the patient-data notice was confirmed', async () => {
    await renderConversation();

    await pressButton('Attach a file');
    await pressButton('Yes, choose a file');

    expect(await screen.findByRole('button', { name: /^Document/ })).toBeOnTheScreen();
    expect(usePatientDataNoticeStore.getState().hasSeenPatientDataNotice).toBe(true);
  });

  test('refuses a file above 10 MB', async () => {
    await pickFile(10 * 2 ** 20 + 1);

    expect(await screen.findByText(/^A file can be up to 10 MB/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('shows the progress of an upload', async () => {
    await sendFile();
    const request = await waitForUpload(0);

    await act(async () => request.upload.onprogress({ loaded: 400, total: 1000 }));

    expect(screen.getByLabelText('Uploading scan.csv')).toHaveAccessibilityValue({ now: 40 });
  });

  test('queues a file offline and uploads it on reconnect', async () => {
    await pickFile(1000);
    await screen.findByRole('button', { name: 'Remove scan.csv' });
    await setOnline(false);
    await pressButton('Send');
    expect(screen.getByText('Queued')).toBeOnTheScreen();

    await setOnline(true);

    expect(await screen.findByLabelText('Uploading scan.csv')).toBeOnTheScreen();
  });

  test('deletes the stored copy of a file that is removed', async () => {
    const { services } = await pickFile(1000);

    await pressButton('Remove scan.csv');

    expect(await services.fileStore.listFileIds()).toEqual([]);
  });

  test('deletes the stored copy of a file once its message is sent', async () => {
    const { services } = await sendFile();
    const request = await waitForUpload(0);
    expect(await services.fileStore.listFileIds()).toHaveLength(1);

    await request.respond(201, createAttachment());

    await waitFor(async () => expect(await services.fileStore.listFileIds()).toEqual([]));
  });

  test('retries a failed upload with the same key and then sends its message', async () => {
    const { socketServer } = await sendFile();
    const firstRequest = await waitForUpload(0);
    await act(async () => firstRequest.onerror());

    await pressButton('Retry');
    const secondRequest = await waitForUpload(1);
    await secondRequest.respond(201, createAttachment());

    expect(firstRequest.headers).toHaveProperty('idempotency-key');
    expect(secondRequest.headers['idempotency-key']).toBe(firstRequest.headers['idempotency-key']);
    expect(socketServer.receivedFrames).toMatchObject([
      { type: 'message.send', attachmentId: 'attachment-1' },
    ]);
  });
});

test('MessageRow opens the preview of an image', async () => {
  const attachment = createAttachment({ fileName: 'holder.png', isImage: true });
  const { getCurrentRoute } = await renderConversation({
    messages: [createMessage(1, { body: '', attachment })],
  });

  await pressButton('Lena Brandt: holder.png');

  expect(getCurrentRoute()).toMatchObject({
    name: 'ImagePreview',
    params: { attachmentId: attachment.id },
  });
});

describe('ConversationFilesScreen', () => {
  async function renderFiles() {
    const ownFile = createAttachment({ id: 'own', fileName: 'fit.csv', uploaderId: createMe().id });
    const api = new FakeApi()
      .on('get', '/conversations/{id}/attachments', {
        items: [createAttachment(), ownFile],
        nextCursor: null,
      })
      .on('get', '/attachments/{id}/content', new Response(new Uint8Array([1, 2])))
      .on('delete', '/attachments/{id}', undefined);
    return {
      api,
      ...(await renderScreen(ConversationFilesScreen, {
        params: { conversationId: CONVERSATION_ID },
        api,
      })),
    };
  }

  test('hands a document to the system’s viewer', async () => {
    const { services } = await renderFiles();

    await pressButton(/^scan\.csv, 84 kB/);

    await waitFor(() =>
      expect(services.sharing.openFile).toHaveBeenCalledWith({
        name: 'scan.csv',
        mimeType: 'text/csv',
        bytes: new Uint8Array([1, 2]),
      }),
    );
  });

  test('deletes only the viewer’s own file, after a confirmation', async () => {
    const { api } = await renderFiles();

    await pressButton('Delete fit.csv');
    await pressButton('Delete');

    await waitFor(() =>
      expect(api.getRequests('delete', '/attachments/{id}')).toMatchObject([
        { path: { id: 'own' } },
      ]),
    );
    expect(screen.queryByRole('button', { name: 'Delete scan.csv' })).toBeNull();
  });
});
