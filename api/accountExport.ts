import { t } from 'i18next';

import { useServices, type SharedFile } from '@/services';

import { client } from './client';
import { ApiError } from './errors';
import { useWrite, type Write } from './useWrite';

function throwFileError(cause: unknown): never {
  const userMessage = t('settings:export.shareFailed');
  throw new ApiError({ status: 0, code: 'write_failed', userMessage }, { cause });
}

/** Appends the body to `file` instead of holding it in memory, and returns an empty response. */
async function saveBody(response: Response, file: SharedFile): Promise<Response> {
  if (!response.ok || !response.body) return response;
  const reader = response.body.getReader();
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    await file.append(result.value).catch((error: unknown) => {
      reader.cancel().catch(() => undefined);
      throwFileError(error);
    });
  }
  return new Response(null, { status: 204 });
}

/** Downloads the export into a file with the name that `run` receives. */
export function useExportAccount(): Write<string, SharedFile> {
  const { fetch, sharing } = useServices();
  return useWrite(
    async (name: string) => {
      const file = await sharing
        .createSharedFile({ name, mimeType: 'application/json' })
        .catch(throwFileError);
      await client.GET('/me/export', {
        parseAs: 'stream',
        // The body is read inside `fetch`, so that the timeout and a sign-out can still abort it.
        fetch: async (request) => saveBody(await fetch(request), file),
      });
      return { data: file };
    },
    { action: 'download', changes: [] },
  );
}
