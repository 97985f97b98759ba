import { extname } from 'node:path';
import type { Context } from '../../context.ts';
import { ApiError } from '../../errors.ts';
import { ParserPool } from './ParserPool.ts';
import { listAllPublications } from './publicationQueries.ts';
import type { ImportPreview } from './schemas.ts';

// The extension is .ts when the source runs and .js in the build.
const PARSER_PATH = `./bibliography/parserProcess${extname(import.meta.url)}`;

const parserPool = new ParserPool({
  moduleUrl: new URL(PARSER_PATH, import.meta.url),
  maxProcessCount: 2,
  maxQueueSize: 20,
  maxHeapSizeMb: 512,
  timeoutMs: 60_000,
});

/** Reads a bibliography file and marks the works that the viewer already has. Stores nothing. */
export async function previewImport(
  context: Context,
  viewerId: string,
  bytes: Uint8Array,
  signal: AbortSignal,
): Promise<ImportPreview> {
  const existingWorks = await listAllPublications(context, viewerId);
  const result = await parserPool.parseFile(viewerId, { bytes, existingWorks }, signal);
  if ('refusal' in result) {
    throw new ApiError('invalid_input', result.refusal, { fieldErrors: { file: result.refusal } });
  }
  return result;
}
