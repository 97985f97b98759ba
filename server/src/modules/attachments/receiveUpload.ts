import { setImmediate } from 'node:timers/promises';
import PQueue from 'p-queue';

// The inserts of uploads are slow, and must not occupy the whole connection pool.
const uploadQueue = new PQueue({ concurrency: 2 });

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
  return uploadQueue.add(() => store(Buffer.concat(chunks.splice(0))));
}
