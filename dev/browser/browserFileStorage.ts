import type { FileStorage } from '@/services/fileStorage';
import { createStore, del, entries, get, set } from 'idb-keyval';

import { encodeBase64, fetchBlob } from './blobs';

/** Stores files in IndexedDB, so that they survive a reload. */
export async function loadBrowserFileStorage(directoryName: string): Promise<FileStorage> {
  const store = createStore(directoryName, 'files');
  const storedFiles = await entries<string, Blob>(store);
  const objectUrls = new Map(storedFiles.map(([name, blob]) => [name, URL.createObjectURL(blob)]));

  return {
    async importFile(sourceUri, fileName) {
      const blob = await fetchBlob(sourceUri);
      await set(fileName, blob, store);
      objectUrls.set(fileName, URL.createObjectURL(blob));
    },

    resolveUri: (fileName) => objectUrls.get(fileName) ?? 'data:,',

    async readBytes(fileName) {
      const blob = await get<Blob>(fileName, store);
      return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
    },

    async readBase64(fileName) {
      const blob = await get<Blob>(fileName, store);
      return blob ? encodeBase64(blob) : null;
    },

    listFileNames: async () => [...objectUrls.keys()],

    async deleteFile(fileName) {
      await del(fileName, store);
      objectUrls.delete(fileName);
    },
  };
}
