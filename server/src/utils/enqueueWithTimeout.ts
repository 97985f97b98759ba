import { createUnavailableError } from '../errors.ts';

/** Passes `run` to `enqueue`, with a signal that aborts with a 503 unless `run` starts in time. */
export function enqueueWithTimeout<Result>(
  timeoutMs: number | undefined,
  enqueue: (run: () => Promise<Result>, signal: AbortSignal) => Promise<Result>,
  run: () => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const timer = setTimeout(() => {
    controller.abort(createUnavailableError({ detail: `queued for ${timeoutMs} ms` }));
  }, timeoutMs);
  return enqueue(() => {
    clearTimeout(timer);
    return run();
  }, controller.signal);
}
