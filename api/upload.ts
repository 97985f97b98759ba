import { FILE_CONTENT_TYPE } from './client';

export interface UploadControls {
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

type UploadOptions = {
  body: string;
  bodySerializer(): Uint8Array<ArrayBuffer>;
  headers: Record<string, string>;
  signal: AbortSignal | undefined;
  fetch: ((request: Request) => Promise<Response>) | undefined;
};

/** Uses XMLHttpRequest, because fetch reports no upload progress. */
function fetchWithProgress(
  { method, url, headers, signal }: Request,
  bytes: Uint8Array<ArrayBuffer>,
  onProgress: (fraction: number) => void,
): Promise<Response> {
  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    xhr.open(method, url);
    headers.forEach((value, name) => xhr.setRequestHeader(name, value));
    xhr.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    xhr.onload = () =>
      resolve(
        new Response(xhr.responseText || null, {
          status: xhr.status,
          headers: { 'Retry-After': xhr.getResponseHeader('Retry-After') ?? '' },
        }),
      );
    xhr.onerror = xhr.onabort = () => reject(new Error(`${method} ${url} got no response`));
    signal.addEventListener('abort', () => xhr.abort());
    xhr.send(bytes);
  });
}

/** Spread into a call to `client`, to send `bytes` as its body. */
export function createUploadOptions(
  bytes: Uint8Array<ArrayBuffer>,
  { signal, onProgress }: UploadControls = {},
): UploadOptions {
  return {
    // OpenAPI types a binary body as a string. The serializer supplies the content.
    body: '',
    bodySerializer: () => bytes,
    headers: { 'Content-Type': FILE_CONTENT_TYPE },
    signal,
    fetch: onProgress && ((request) => fetchWithProgress(request, bytes, onProgress)),
  };
}
