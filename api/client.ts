import { randomUUID } from 'expo-crypto';

import type { FileContent } from '@/services';

import { ApiError } from './errors';
import { buildRelativeUrl, sendRequest, type TransportRequest } from './transport';
import type {
  HttpMethod,
  OptionalArgument,
  PathFor,
  RequestOptions,
  RequestParams,
  ResponseBody,
  UntypedParams,
} from './types';

type ApiMethod<Method extends HttpMethod> = <Path extends PathFor<Method>>(
  path: Path,
  ...options: OptionalArgument<RequestOptions<Method, Path>>
) => Promise<ResponseBody<Method, Path>>;

/** Every method resolves with the response body or rejects with an `ApiError`. */
export type Api = { [Method in HttpMethod]: ApiMethod<Method> } & {
  /** Posts the bytes of `file` as the request body. */
  upload<Path extends PathFor<'post'>>(
    path: Path,
    params: RequestParams<'post', Path>,
    file: Pick<FileContent, 'bytes' | 'mimeType'>,
  ): Promise<ResponseBody<'post', Path>>;
  download<Path extends PathFor<'get'>>(
    path: Path,
    params: RequestParams<'get', Path>,
  ): Promise<Uint8Array<ArrayBuffer>>;
};

/** Returns the Idempotency-Key header for a POST request. */
export type IdempotencyKeySource = (url: string, body: unknown) => string;

/** A resource that is already gone counts as deleted, so a retry after a lost response succeeds. */
async function sendDeletion(request: TransportRequest): Promise<void> {
  await sendRequest(request).catch((error: unknown) => {
    if (!(error instanceof ApiError && error.status === 404)) throw error;
  });
}

export function createApi(getIdempotencyKey: IdempotencyKeySource): Api {
  function send(request: TransportRequest): Promise<unknown> {
    if (request.method === 'delete' && request.pathTemplate.endsWith('/{id}'))
      return sendDeletion(request);
    if (request.method !== 'post') return sendRequest(request);
    const url = buildRelativeUrl(request.pathTemplate, request.params);
    const headers = { ...request.headers, 'Idempotency-Key': getIdempotencyKey(url, request.body) };
    return sendRequest({ ...request, headers });
  }

  function createMethod(method: HttpMethod): (pathTemplate: string) => Promise<unknown> {
    return (pathTemplate: string, { body, ...params }: UntypedParams & { body?: unknown } = {}) =>
      send({ method, pathTemplate, params, body });
  }

  const untypedApi = {
    get: createMethod('get'),
    post: createMethod('post'),
    put: createMethod('put'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),
    upload: (pathTemplate: string, params: UntypedParams, file: FileContent) =>
      send({
        method: 'post',
        pathTemplate,
        params,
        body: file.bytes,
        headers: { 'Content-Type': file.mimeType },
      }),
    download: async (pathTemplate: string, params: UntypedParams) => {
      const buffer = await send({ method: 'get', pathTemplate, params, parseAs: 'arrayBuffer' });
      return new Uint8Array(buffer as ArrayBuffer);
    },
  };
  return untypedApi as Api;
}

/** For requests made outside a user's action. Screens write through `useWrite`. */
export const api = createApi(() => randomUUID());
