import type { FileContent } from '@/services';
import { useSessionStore } from '@/stores/session';

import { createConnectionError, createResponseError } from './errors';
import { buildRelativeUrl } from './transport';
import type { Schemas } from './types';
import type { Query } from './useCachedRequest';
import { usePagedList, type PagedList } from './usePagedList';
import { useQuery } from './useQuery';

type Attachment = Schemas['Attachment'];

const UPLOAD_TIMEOUT_MS = 300_000;

export function useAttachment(id: string): Query<Attachment> {
  return useQuery('/attachments/{id}', { path: { id } });
}

export function useConversationFiles(conversationId: string): PagedList<Attachment> {
  return usePagedList('/conversations/{id}/attachments', { path: { id: conversationId } });
}

interface UploadRequest {
  apiUrl: string;
  conversationId: string;
  file: FileContent;
  idempotencyKey: string;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** Rejects with an `ApiError`. It uses XMLHttpRequest because fetch reports no upload progress. */
export function uploadAttachment({
  apiUrl,
  conversationId,
  file,
  idempotencyKey,
  signal,
  onProgress,
}: UploadRequest): Promise<Attachment> {
  const relativeUrl = buildRelativeUrl('/conversations/{id}/attachments', {
    path: { id: conversationId },
    query: { fileName: file.name, mediaType: file.mimeType },
  });
  return new Promise((resolve, reject) => {
    if (signal.aborted) {
      reject(createConnectionError('network_error'));
      return;
    }
    const request = new XMLHttpRequest();
    request.open('POST', apiUrl + relativeUrl);
    request.responseType = 'json';
    request.timeout = UPLOAD_TIMEOUT_MS;
    request.setRequestHeader('Authorization', `Bearer ${useSessionStore.getState().token}`);
    request.setRequestHeader('Content-Type', 'application/octet-stream');
    request.setRequestHeader('Idempotency-Key', idempotencyKey);
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onload = () => {
      const { status, response } = request;
      if (status === 201) resolve(response);
      else reject(createResponseError(new Response(null, { status }), response));
    };
    request.ontimeout = () => reject(createConnectionError('timeout'));
    request.onerror = request.onabort = () => reject(createConnectionError('network_error'));
    signal.addEventListener('abort', () => request.abort());
    request.send(file.bytes);
  });
}
