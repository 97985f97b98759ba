import { extname } from 'node:path';
import { Piscina } from 'piscina';
import type { Context } from '../../context.ts';
import { ApiError } from '../../errors.ts';
import type { ParseRequest, ParseResult } from './bibliography/parseBibliography.ts';
import { selectAllPublications } from './publicationQueries.ts';
import type { ImportPreview } from './schemas.ts';

const MAX_QUEUE_SIZE = 20;
/** Includes the time in the queue. */
const PARSE_TIMEOUT_MS = 60_000;

// The parsers are synchronous. Threads start on demand and do not keep the process alive.
const workerPool = new Piscina<ParseRequest, ParseResult>({
  // The extension is .ts when the source runs and .js in the build.
  filename: new URL(`./bibliography/parseBibliography${extname(import.meta.url)}`, import.meta.url)
    .href,
  name: 'parseBibliography',
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 60_000,
  resourceLimits: { maxOldGenerationSizeMb: 512 },
});

function isOutOfMemory(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_WORKER_OUT_OF_MEMORY';
}

async function parseInWorker(request: ParseRequest): Promise<ParseResult> {
  if (workerPool.queueSize >= MAX_QUEUE_SIZE) {
    throw new ApiError('rate_limited', 'Many files are being read right now', {
      detail: `bibliography queue holds ${MAX_QUEUE_SIZE} files`,
      retryAfterSeconds: 30,
    });
  }
  const signal = AbortSignal.timeout(PARSE_TIMEOUT_MS);
  try {
    return await workerPool.run(request, { signal });
  } catch (error) {
    if (signal.aborted || isOutOfMemory(error)) {
      return {
        refusal: 'This file took too long to read. Split it, or export it without abstracts.',
      };
    }
    throw error;
  }
}

/** Reads a BibTeX or RIS file and marks the works that the viewer already has. Stores nothing. */
export async function previewImport(
  context: Context,
  viewer: { id: string },
  bytes: Uint8Array,
): Promise<ImportPreview> {
  const existingWorks = await selectAllPublications(context, viewer.id);
  const result = await parseInWorker({ bytes, existingWorks });
  if ('refusal' in result) {
    throw new ApiError('invalid_input', result.refusal, { fieldErrors: { file: result.refusal } });
  }
  return result;
}
