import { createStore, del, get, keys, set } from 'idb-keyval';
import type { PhotoFiles } from './types';

const store = createStore('card-show-photos', 'files');

/** One address per photo, so that the browser can keep the decoded image. */
const addresses = new Map<string, string>();

export const photoBlob = (path: string) => get<Blob>(path, store);

export const photoFiles: PhotoFiles = {
  list: () => keys<string>(store),
  async read(path) {
    const blob = await photoBlob(path);
    return blob && new Uint8Array(await blob.arrayBuffer());
  },
  write: (path, bytes) => set(path, new Blob([bytes as BlobPart], { type: 'image/jpeg' }), store),
  async adopt(path, temporaryUri) {
    await set(path, await (await fetch(temporaryUri)).blob(), store);
    addresses.set(path, temporaryUri);
  },
  async remove(path) {
    await del(path, store);
    URL.revokeObjectURL(addresses.get(path) ?? '');
    addresses.delete(path);
  },
  async locate(path) {
    const blob = addresses.has(path) ? undefined : await photoBlob(path);
    if (blob && !addresses.has(path)) addresses.set(path, URL.createObjectURL(blob));
    return addresses.get(path);
  },
};
