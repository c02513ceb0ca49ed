import type { TileStore } from '../../../src/adapters/map/types';

const CACHE_NAME = 'tiles';
const SAVED_AT_HEADER = 'X-Saved-At';

// Cache Storage survives a reload, as files survive a restart of the app.
const openCache = () => caches.open(CACHE_NAME);
const getFileUrl = (name: string) => `/tile-files/${name}`;

async function writeText(name: string, text: string): Promise<number> {
  const body = new Blob([text]);
  const cache = await openCache();
  const headers = { [SAVED_AT_HEADER]: String(Date.now()) };
  await cache.put(getFileUrl(name), new Response(body, { headers }));
  return body.size;
}

export const browserTileStore: TileStore = {
  async listFiles() {
    const cache = await openCache();
    const requests = await cache.keys();
    return Promise.all(
      requests.map(async (request) => {
        const response = await cache.match(request);
        return {
          name: request.url.slice(request.url.lastIndexOf('/') + 1),
          byteCount: (await response?.blob())?.size ?? 0,
          savedAt: Number(response?.headers.get(SAVED_AT_HEADER)),
        };
      }),
    );
  },

  async readText(name) {
    const cache = await openCache();
    const response = await cache.match(getFileUrl(name));
    return response?.text();
  },

  writeText,

  // The preview draws its own background, so it records the URL instead of contacting IGN.
  downloadFile: writeText,

  async deleteFile(name) {
    const cache = await openCache();
    await cache.delete(getFileUrl(name));
  },

  async deleteAllFiles() {
    await caches.delete(CACHE_NAME);
  },
};
