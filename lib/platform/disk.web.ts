import { createStore, delMany, getMany, keys, set } from 'idb-keyval';
import type { Disk } from './types';

const store = createStore('card-show-records', 'values');

let persistence: Promise<boolean> | undefined;

export const disk: Disk = {
  keys: () => keys<string>(store),
  read: (wanted) => getMany<string | undefined>([...wanted], store),
  write(key, value) {
    // Without this a browser may evict the data. It exists only on secure origins.
    persistence ??= navigator.storage?.persist();
    return set(key, value, store);
  },
  remove: (unwanted) => delMany([...unwanted], store),
};
