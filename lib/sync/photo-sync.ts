import * as z from 'zod/mini';
import { hasLiveCard } from '@/lib/store/photos';
import { photosArrived } from '@/lib/store/slices';
import type { Thunk } from '@/lib/store/store';
import { encode, readValues } from '@/lib/store/stored-value';
import type { Progress } from '@/lib/store/sync-slice';
import type { SyncStore } from './sync-store';

export const uploadPhotos =
  (cloud: SyncStore): Thunk<Promise<void>> =>
  async (_dispatch, getState, { photos }) => {
    for (const path of await photos.list()) {
      const bytes = hasLiveCard(getState().ledger, path) && !cloud.holdsPhoto(path) && (await photos.read(path));
      if (bytes) await cloud.putPhoto(path, bytes);
    }
  };

/** Resolves to how far it got: photos that are listed but have not arrived are left for later. */
export const downloadPhotos =
  (cloud: SyncStore, onProgress: (progress: Progress) => void): Thunk<Promise<Progress>> =>
  async (dispatch, getState, { photos }) => {
    const here = new Set(await photos.list());
    const wanted = cloud.photoPaths().filter((path) => hasLiveCard(getState().ledger, path) && !here.has(path));
    let done = 0;
    let late = 0;
    for (const path of wanted) {
      onProgress({ done, total: wanted.length });
      const bytes = await cloud.getPhoto(path);
      if (!bytes) {
        if (cloud.holdsPhoto(path)) late += 1;
        continue;
      }
      done += 1;
      if (!hasLiveCard(getState().ledger, path)) continue;
      await photos.write(path, bytes);
      dispatch(photosArrived());
    }
    return { done, total: done + late };
  };

const UNUSED_KEY = 'sync/unused-photos';
const KEEP_UNUSED_MS = 30 * 86_400_000;
/** Keeps the stored list small. Further photos start their wait as these go. */
const MOST_WATCHED = 1500;

/** Removes cloud photos that this phone has seen without a live card for 30 days. Needs every record to be here. */
export const sweepPhotos =
  (cloud: SyncStore, recordsComplete: boolean): Thunk<Promise<void>> =>
  async (_dispatch, getState, { disk, now }) => {
    const stored = (await readValues(disk, [UNUSED_KEY], z.record(z.string(), z.number()))).get(UNUSED_KEY) ?? {};
    const unused = cloud
      .photoPaths()
      .filter((path) => !hasLiveCard(getState().ledger, path) && (recordsComplete || path in stored));
    const watched = unused
      .sort()
      .slice(0, MOST_WATCHED)
      .map((path) => [path, stored[path] ?? now()] as const);
    const value = encode(Object.fromEntries(watched));
    if (value !== encode(stored)) await disk.write(UNUSED_KEY, value);
    if (!recordsComplete) return;
    for (const [path, since] of watched) if (now() - since >= KEEP_UNUSED_MS) await cloud.removePhoto(path);
  };
