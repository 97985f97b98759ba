import createClient, { type Client } from 'openapi-fetch';

import type { paths } from '../../api/generated/schema';

export type ApiClient = Client<paths>;

/** Returns a typed client that acts as the owner of `token` and throws when a request is refused. */
export function createApiClient(baseUrl: string, token: string): ApiClient {
  const client = createClient<paths>({ baseUrl, headers: { Authorization: `Bearer ${token}` } });
  client.use({
    async onResponse({ request, response }) {
      if (response.ok) return;
      throw new Error(
        `${request.method} ${request.url} returned ${response.status}: ${await response.text()}`,
      );
    },
  });
  return client;
}
