import type { FileStore } from '@/services';

function openCache(): Promise<Cache> {
  return caches.open('etal.preview.storedFiles');
}

/** Keeps each file as a response of the Cache API, which survives a reload. */
export const browserFileStore: FileStore = {
  async writeFile(id, bytes) {
    await (await openCache()).put(`/${id}`, new Response(bytes));
  },

  async readFile(id) {
    const response = await (await openCache()).match(`/${id}`);
    return response ? new Uint8Array(await response.arrayBuffer()) : null;
  },

  async deleteFile(id) {
    await (await openCache()).delete(`/${id}`);
  },

  async listFileIds() {
    const requests = await (await openCache()).keys();
    return requests.map(({ url }) => new URL(url).pathname.slice(1));
  },
};
