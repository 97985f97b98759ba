import type { PickedFile } from '@/services';

import { removeListItem, seedQueryData, setQueryData, updateListItem } from './cache/updates';
import { client, readData } from './client';
import type { SaveInput, Schemas } from './types';
import { createUploadOptions } from './upload';
import { usePagedList, type PagedList } from './usePagedList';
import { useQuery, type Query } from './useQuery';
import { useWrite, type Write } from './useWrite';

export type Publication = Schemas['Publication'];
export type ImportPreview = Schemas['ImportPreview'];
export type ParsedPublication = Schemas['ParsedPublication'];

const IMPORT_BATCH_SIZE = 250;

export function usePublications(userId: string): PagedList<Publication> {
  return usePagedList('/users/{id}/publications', { path: { id: userId } });
}

export function useOwnPublication(id: string): Query<Publication> {
  return useQuery(
    '/me/publications/{id}',
    { path: { id } },
    {
      onFetched: (publication) => updateListItem(['/users/{id}/publications'], id, publication),
      onUnavailable: () => removeListItem(['/users/{id}/publications'], id),
    },
  );
}

export function seedPublication(publication: Publication): void {
  seedQueryData('/me/publications/{id}', { path: { id: publication.id } }, publication);
}

type PublicationInput = SaveInput<Schemas['PublicationInput']>;

/** Edits the publication `id`, or adds one if it is undefined. */
export function useSavePublication(id: string | undefined): Write<PublicationInput, Publication> {
  return useWrite(
    ({ values, changes }: PublicationInput, headers) =>
      id
        ? client.PATCH('/me/publications/{id}', { params: { path: { id } }, body: changes })
        : client.POST('/me/publications', { body: values, headers }),
    {
      action: 'save',
      changes: ['user'],
      updateCache: (saved) => {
        setQueryData('/me/publications/{id}', { path: { id: saved.id } }, saved);
        updateListItem(['/users/{id}/publications'], saved.id, saved);
      },
    },
  );
}

export function useDeletePublication(id: string): Write {
  return useWrite(() => client.DELETE('/me/publications/{id}', { params: { path: { id } } }), {
    action: 'delete',
    changes: ['user'],
    updateCache: () => removeListItem(['/users/{id}/publications'], id),
  });
}

type ImportSource = Pick<PickedFile, 'readBytes'>;

export function useParsePublications(): Write<ImportSource, ImportPreview> {
  return useWrite(
    async (source: ImportSource) =>
      client.POST('/me/publications/parse', createUploadOptions(await source.readBytes())),
    { action: 'import', changes: [] },
  );
}

/**
 * Saves in batches, to report progress, and results in the imported count. A retry is safe, since
 * the server skips duplicates.
 */
export function useImportPublications(
  onProgress: (progress: { savedCount: number; total: number }) => void,
): Write<ParsedPublication[], number> {
  return useWrite(
    async (items: ParsedPublication[], { 'Idempotency-Key': key }) => {
      let importedCount = 0;
      for (let savedCount = 0; savedCount < items.length; savedCount += IMPORT_BATCH_SIZE) {
        onProgress({ savedCount, total: items.length });
        const body = { items: items.slice(savedCount, savedCount + IMPORT_BATCH_SIZE) };
        const headers = { 'Idempotency-Key': `${key}:${savedCount}` };
        const batch = await readData(client.POST('/me/publications/import', { body, headers }));
        importedCount += batch.importedCount;
      }
      return { data: importedCount };
    },
    { action: 'import', changes: ['user'] },
  );
}
