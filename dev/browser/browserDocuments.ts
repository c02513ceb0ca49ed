import { getDocumentType } from '../../src/adapters/documents/documentType';
import type { Documents } from '../../src/adapters/documents/types';

/** An object URL does not carry the name that a download needs. */
const fileNamesByUri = new Map<string, string>();

function getCacheName(accountId: string): string {
  return `documents-${accountId}`;
}

function createUri(blob: Blob, fileName: string): string {
  const uri = URL.createObjectURL(blob);
  fileNamesByUri.set(uri, fileName);
  return uri;
}

async function downloadFile(uri: string) {
  const link = document.createElement('a');
  link.href = uri;
  link.download = fileNamesByUri.get(uri) ?? '';
  link.click();
}

/** Keeps documents in the Cache API. Print opens a tab; share and save download the file. */
export const browserDocuments: Documents = {
  async write(accountId, fileName, bytes) {
    const blob = new Blob([new Uint8Array(bytes)], { type: getDocumentType(fileName).mimeType });
    const cache = await caches.open(getCacheName(accountId));
    await cache.put(`/${fileName}`, new Response(blob));
    return createUri(blob, fileName);
  },

  async find(accountId, fileName) {
    const response = await caches.match(`/${fileName}`, { cacheName: getCacheName(accountId) });
    return response ? createUri(await response.blob(), fileName) : null;
  },

  async print(uri) {
    window.open(uri);
  },

  share: downloadFile,

  async save(uri) {
    await downloadFile(uri);
    return 'saved';
  },

  async eraseAccount(accountId) {
    await caches.delete(getCacheName(accountId));
  },
};
