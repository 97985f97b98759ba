import { useServices, type FileContent } from '@/services';

import { seedQueryData } from './cache/updates';
import { client, readData } from './client';
import { ApiError } from './errors';
import type { Schemas } from './types';
import { createUploadOptions, type UploadControls } from './upload';
import { usePagedList, type PagedList } from './usePagedList';
import { useQuery, type Query } from './useQuery';
import { useWrite, type Write } from './useWrite';

type Attachment = Schemas['Attachment'];

export function useAttachment(id: string): Query<Attachment> {
  return useQuery('/attachments/{id}', { path: { id } });
}

export function useConversationFiles(conversationId: string): PagedList<Attachment> {
  return usePagedList('/conversations/{id}/attachments', { path: { id: conversationId } });
}

export function seedAttachment(attachment: Attachment): void {
  seedQueryData('/attachments/{id}', { path: { id: attachment.id } }, attachment);
}

interface AttachmentUpload extends UploadControls {
  conversationId: string;
  file: FileContent;
  idempotencyKey: string;
}

export function uploadAttachment({
  conversationId,
  file,
  idempotencyKey,
  ...controls
}: AttachmentUpload): Promise<Attachment> {
  return readData(
    client.POST('/conversations/{id}/attachments', {
      params: {
        path: { id: conversationId },
        query: { fileName: file.name, mediaType: file.mimeType },
        header: { 'idempotency-key': idempotencyKey },
      },
      ...createUploadOptions(file.bytes, controls),
    }),
  );
}

/** Uploads a file for a task or proposal to carry. Repeating it stores nothing more. */
export function putAttachment(
  id: string,
  file: FileContent,
  controls: UploadControls,
): Promise<Attachment> {
  return readData(
    client.PUT('/attachments/{id}', {
      params: { path: { id }, query: { fileName: file.name, mediaType: file.mimeType } },
      ...createUploadOptions(file.bytes, controls),
    }),
  );
}

export async function fetchIsAttachmentStored(id: string): Promise<boolean> {
  try {
    await client.GET('/attachments/{id}', { params: { path: { id } } });
    return true;
  } catch (error) {
    if (error instanceof ApiError && error.status === 404) return false;
    throw error;
  }
}

/** Frees the quota of an unused upload. Any failure is ignored, since the server purges those too. */
export function discardAttachment(id: string): void {
  client.DELETE('/attachments/{id}', { params: { path: { id } } }).catch(() => undefined);
}

function downloadAttachment({ id }: Attachment): Promise<ArrayBuffer> {
  return readData(
    client.GET('/attachments/{id}/content', { params: { path: { id } }, parseAs: 'arrayBuffer' }),
  );
}

/** Passes the content that `download` fetches for an attachment to the `method` of `Sharing`. */
export function useDownload(
  method: 'openFile' | 'shareFile',
  download: (attachment: Attachment) => Promise<ArrayBuffer> = downloadAttachment,
): Write<Attachment> {
  const { sharing } = useServices();
  return useWrite(
    async (attachment: Attachment) => {
      const bytes = new Uint8Array(await download(attachment));
      const { fileName: name, mediaType: mimeType } = attachment;
      return { data: await sharing[method]({ name, mimeType, bytes }) };
    },
    { action: 'download', changes: [] },
  );
}

export function useDeleteAttachment(): Write<string> {
  return useWrite(
    (id: string) => client.DELETE('/attachments/{id}', { params: { path: { id } } }),
    {
      action: 'delete',
      changes: ['conversation'],
    },
  );
}
