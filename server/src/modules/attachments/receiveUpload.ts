import { setImmediate } from 'node:timers/promises';
import PQueue from 'p-queue';
import { enqueueWithTimeout } from '../../utils/enqueueWithTimeout.ts';

// The inserts of uploads are slow, and must not occupy the whole connection pool.
const uploadQueue = new PQueue({ concurrency: 2 });

/** Longer than other requests wait, because a retry sends the whole body again. */
export const UPLOAD_QUEUE_TIMEOUT_MS = 10_000;

/**
 * Reads the body of `request` and passes it to `store`, at most two uploads at a time. A slow client
 * holds no slot, since an upload joins the queue only once its body is complete.
 */
export async function receiveUpload<Result>(
  request: Request,
  store: (content: Buffer) => Promise<Result>,
): Promise<Result> {
  const chunks: Uint8Array[] = [];
  await request.body?.pipeTo(
    new WritableStream({
      async write(chunk) {
        chunks.push(chunk);
        // One turn of the event loop would otherwise read megabytes from each uploading socket.
        await setImmediate();
      },
    }),
  );
  // Joined inside the queue, so that uploads which end together are not all copied in one turn.
  return enqueueWithTimeout(
    UPLOAD_QUEUE_TIMEOUT_MS,
    (start, signal) => uploadQueue.add(start, { signal }),
    () => store(Buffer.concat(chunks.splice(0))),
  );
}
