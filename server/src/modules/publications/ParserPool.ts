import { fork } from 'node:child_process';
import PQueue from 'p-queue';
import { ApiError } from '../../errors.ts';
import type { ParseRequest, ParseResult } from './bibliography/parseBibliography.ts';

export interface ParserPoolOptions {
  /** A module that answers one `ParseRequest` message with a `ParseResult`. */
  moduleUrl: URL;
  maxProcessCount: number;
  maxQueueSize: number;
  /** Per process. */
  maxHeapSizeMb: number;
  /** Per process; the time in the queue does not count. */
  timeoutMs: number;
}

const RESOURCE_REFUSAL =
  'This file took too long to read. Split it, or export it without abstracts.';
const ABORT_REFUSAL = 'The upload was interrupted. Try again.';

function parseInProcess(
  request: ParseRequest,
  options: ParserPoolOptions,
  signal: AbortSignal,
): Promise<ParseResult> {
  const child = fork(options.moduleUrl, {
    execArgv: [`--max-old-space-size=${options.maxHeapSizeMb}`],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
    timeout: options.timeoutMs,
    signal,
    killSignal: 'SIGKILL',
  });
  return new Promise((resolve, reject) => {
    let stderr = '';
    child.stderr?.on('data', (chunk: Buffer) => (stderr += chunk.toString()));
    child.on('error', reject);
    child.on('message', (result: ParseResult) => resolve(result));
    child.on('close', (exitCode, exitSignal) => {
      // SIGKILL follows the timeout and SIGABRT the heap limit.
      if (exitSignal !== null) resolve({ refusal: RESOURCE_REFUSAL });
      else reject(new Error(`bibliography parser exited with code ${exitCode}: ${stderr}`));
    });
    // A send fails only if the process has ended, which the 'close' listener reports.
    child.send(request, () => undefined);
  });
}

/**
 * Runs the synchronous parsers in one child process per file. A worker thread is not enough: V8
 * can abort the whole process when a thread reaches its heap limit.
 */
export class ParserPool {
  private readonly options: ParserPoolOptions;
  private readonly queue: PQueue;
  /** The users whose file is queued or being parsed. */
  private readonly activeUserIds = new Set<string>();

  constructor(options: ParserPoolOptions) {
    this.options = options;
    this.queue = new PQueue({ concurrency: options.maxProcessCount });
  }

  /** `signal` takes the file out of the queue, or kills its process. */
  async parseFile(
    userId: string,
    request: ParseRequest,
    signal: AbortSignal,
  ): Promise<ParseResult> {
    this.assertCanQueue(userId);
    this.activeUserIds.add(userId);
    try {
      return await this.queue.add(() => parseInProcess(request, this.options, signal), { signal });
    } catch (error) {
      if (signal.aborted) return { refusal: ABORT_REFUSAL };
      throw error;
    } finally {
      this.activeUserIds.delete(userId);
    }
  }

  private assertCanQueue(userId: string): void {
    if (this.activeUserIds.has(userId)) {
      throw new ApiError('rate_limited', 'Your previous file is still being read', {
        detail: `user ${userId} already has a file in the bibliography queue`,
        retryAfterSeconds: 5,
      });
    }
    if (this.queue.size >= this.options.maxQueueSize) {
      throw new ApiError('rate_limited', 'Many files are being read right now', {
        detail: `bibliography queue holds ${this.options.maxQueueSize} files`,
        retryAfterSeconds: 30,
      });
    }
  }
}
