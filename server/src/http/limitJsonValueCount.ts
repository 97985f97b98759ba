import { setImmediate } from 'node:timers/promises';
import type { MiddlewareHandler } from 'hono';
import { ApiError } from '../errors.ts';

/** Every value of an array or object follows "[", "{" or ",". */
function exceedsValueCount(json: string, maxValueCount: number): boolean {
  let valueCount = 0;
  let isInString = false;
  for (let index = 0; index < json.length && valueCount <= maxValueCount; index += 1) {
    const character = json[index];
    if (character === '\\') index += 1;
    else if (character === '"') isInString = !isInString;
    else if (isInString) continue;
    else if (character === '[' || character === '{' || character === ',') valueCount += 1;
  }
  return valueCount > maxValueCount;
}

/**
 * For a route that takes megabytes of JSON. `JSON.parse` takes time by the number of values, not of
 * bytes, and blocks the event loop for seconds on millions of empty arrays.
 */
export function limitJsonValueCount(maxValueCount: number, userMessage: string): MiddlewareHandler {
  return async (c, next) => {
    if (exceedsValueCount(await c.req.text(), maxValueCount)) {
      throw new ApiError('payload_too_large', userMessage, {
        detail: `request body has over ${maxValueCount} JSON values`,
      });
    }
    // Parsing follows, and other requests should not have to wait for both.
    await setImmediate();
    await next();
  };
}
