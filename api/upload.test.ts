import { waitFor } from '@testing-library/react-native';

import { useSessionStore } from '@/stores/session';
import { setUpSession, TEST_TOKEN } from '@/test/session';

import { uploadAttachment } from './attachments';
import { eraseSession } from './session';

let requests;
let services;

class FakeXMLHttpRequest {
  upload = {};
  headers = new Headers();
  isAborted = false;
  open() {}
  setRequestHeader(name, value) {
    this.headers.set(name, value);
  }
  getResponseHeader() {
    return null;
  }
  send() {
    requests.push(this);
  }
  abort() {
    this.isAborted = true;
    this.onabort();
  }
  respond(status, body) {
    Object.assign(this, { status, responseText: JSON.stringify(body) }).onload();
  }
}

/** The result resolves with the attachment or the error. */
function uploadFile(controls = {}) {
  return uploadAttachment({
    conversationId: 'conversation-1',
    file: { name: 'scan.csv', mimeType: 'text/csv', bytes: new Uint8Array(4) },
    idempotencyKey: 'client-1',
    onProgress: jest.fn(),
    ...controls,
  }).catch((error) => error);
}

async function startUpload(controls) {
  const result = uploadFile(controls);
  await waitFor(() => expect(requests).toHaveLength(1));
  return { result, request: requests[0] };
}

beforeEach(async () => {
  requests = [];
  Object.assign(globalThis, { XMLHttpRequest: FakeXMLHttpRequest });
  services = await setUpSession();
});

test('an upload carries the token and its Idempotency-Key', async () => {
  const { request } = await startUpload();

  expect(Object.fromEntries(request.headers)).toMatchObject({
    authorization: `Bearer ${TEST_TOKEN}`,
    'idempotency-key': 'client-1',
  });
});

test('an upload reports its progress', async () => {
  const onProgress = jest.fn();
  const { request } = await startUpload({ onProgress });

  request.upload.onprogress({ loaded: 1, total: 4 });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test('an upload ends the session when it gets a 401', async () => {
  const { request, result } = await startUpload();

  request.respond(401, { code: 'unauthenticated', message: 'Sign in again' });
  await result;

  expect(useSessionStore.getState()).toMatchObject({ token: null, hasExpired: true });
});

test('an upload is aborted at sign-out', async () => {
  const { request } = await startUpload();

  await eraseSession(services);

  expect(request.isAborted).toBe(true);
});

test('an upload is aborted by its signal', async () => {
  const controller = new AbortController();
  const { request } = await startUpload({ signal: controller.signal });

  controller.abort();

  expect(request.isAborted).toBe(true);
});

test('an upload opens no request when it was cancelled beforehand', async () => {
  const controller = new AbortController();
  controller.abort();

  expect(await uploadFile({ signal: controller.signal })).toMatchObject({ code: 'network_error' });
  expect(requests).toEqual([]);
});
