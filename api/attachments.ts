import { useMemo } from 'react';

import { useServices, type FileContent } from '@/services';
import { useSessionStore } from '@/stores/session';

import { seedQueryData } from './cache/updates';
import { client, readData } from './client';
import type { Schemas } from './types';
import { createUploadOptions, type UploadControls } from './upload';
import { usePagedList, type PagedList } from './usePagedList';
import { useQuery, type Query } from './useQuery';
import { useWrite, type Write } from './useWrite';

type Attachment = Schemas['Attachment'];

export function useAttachment(id: string): Query<Attachment> {
  return useQuery('/attachments/{id}', { path: { id } });
}

/** The `source` of an image component that shows the attachment. */
export function useAttachmentSource(id: string): { uri: string; headers: Record<string, string> } {
  const uri = `${useServices().apiUrl}/attachments/${id}/content`;
  const token = useSessionStore((state) => state.token);
  return useMemo(() => ({ uri, headers: { Authorization: `Bearer ${token}` } }), [uri, token]);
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

/** Opens the share sheet with the content that `download` fetches for an attachment. */
export function useShareDownload(
  download: (id: string) => Promise<ArrayBuffer>,
): Write<Attachment> {
  const { sharing } = useServices();
  return useWrite(
    async ({ id, fileName, mediaType }: Attachment) => {
      const bytes = new Uint8Array(await download(id));
      return { data: await sharing.shareFile({ name: fileName, mimeType: mediaType, bytes }) };
    },
    { action: 'download', changes: [] },
  );
}

export function useShareAttachment(): Write<Attachment> {
  return useShareDownload((id) =>
    readData(
      client.GET('/attachments/{id}/content', { params: { path: { id } }, parseAs: 'arrayBuffer' }),
    ),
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
