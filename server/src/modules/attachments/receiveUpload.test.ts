import { expect, onTestFinished, test, vi } from 'vitest';
import { receiveUpload, UPLOAD_QUEUE_TIMEOUT_MS } from './receiveUpload.ts';

function createRequest(chunks) {
  const body = ReadableStream.from(chunks);
  return new Request('http://localhost', { method: 'PUT', body, duplex: 'half' });
}

const decodeContent = async (content) => content.toString();

test('lets other callbacks run while it reads a body that has already arrived', async () => {
  const callback = vi.fn();

  const upload = receiveUpload(createRequest([Buffer.from('a'), Buffer.from('b')]), decodeContent);
  setImmediate(callback);

  expect(await upload).toBe('ab');
  expect(callback).toHaveBeenCalled();
});

test('stores an upload while other bodies are incomplete', async () => {
  const lastChunk = Promise.withResolvers();
  const slowUploads = Array.from({ length: 5 }, () =>
    receiveUpload(createRequest([lastChunk.promise]), decodeContent),
  );

  const content = await receiveUpload(createRequest([Buffer.from('a')]), decodeContent);
  lastChunk.resolve(Buffer.from('b'));
  await Promise.all(slowUploads);

  expect(content).toBe('a');
});

test('rejects with 503 an upload that waits for a slot until the timeout', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const insert = Promise.withResolvers();
  onTestFinished(() => {
    vi.useRealTimers();
    insert.resolve();
  });
  const startUpload = () => receiveUpload(createRequest([]), () => insert.promise);
  const uploads = [startUpload(), startUpload(), startUpload().catch((error) => error)];

  await vi.advanceTimersToNextTimerAsync();
  await vi.advanceTimersByTimeAsync(UPLOAD_QUEUE_TIMEOUT_MS);

  expect(await uploads[2]).toMatchObject({ status: 503 });
});
