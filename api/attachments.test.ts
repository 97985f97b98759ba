import { setUpSession } from '@/test/session';

import { uploadAttachment } from './attachments';

test('uploadAttachment opens no request when the upload was cancelled beforehand', async () => {
  await setUpSession();
  const createRequest = jest.fn();
  Object.assign(globalThis, { XMLHttpRequest: createRequest });
  const controller = new AbortController();
  controller.abort();

  const upload = uploadAttachment({
    conversationId: 'conversation-1',
    file: { name: 'scan.csv', mimeType: 'text/csv', bytes: new Uint8Array(1) },
    idempotencyKey: 'client-1',
    signal: controller.signal,
    onProgress: jest.fn(),
  });

  await expect(upload).rejects.toMatchObject({ code: 'network_error' });
  expect(createRequest).not.toHaveBeenCalled();
});
