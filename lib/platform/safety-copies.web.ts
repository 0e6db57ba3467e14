import { createStore, del, get, keys, set } from 'idb-keyval';
import type { SafetyCopies } from './backup-types';

const store = createStore('card-show-safety-copies', 'files');

export const safetyCopies: SafetyCopies = {
  list: () => keys<number>(store),
  async keep(time, temporaryUri) {
    try {
      await set(time, await (await fetch(temporaryUri)).blob(), store);
    } finally {
      URL.revokeObjectURL(temporaryUri);
    }
  },
  async lend(time, read) {
    const copy = await get<Blob>(time, store);
    if (!copy) throw new Error('The safety copy is no longer there.');
    const uri = URL.createObjectURL(copy);
    return read(uri).finally(() => URL.revokeObjectURL(uri));
  },
  remove: (time) => del(time, store),
};
