import type { OnProgress, OpenZip, ZipEntry, Zips } from '@/lib/platform/backup-types';
import { photosIn } from '@/lib/store/photos';
import { BackupError, MEGABYTE, quoted } from './format';
import { findLayout } from './layout';
import { share } from './progress';
import { readData, type BackupData } from './read-data';

/** A backup that is unpacked and checked. */
export interface Backup extends BackupData {
  /** The photos that live cards name, by whether the zip has them. */
  photos: ReadonlySet<string>;
  missingPhotos: number;
  /** Each photo can be taken once. */
  takePhoto(path: string): Promise<Uint8Array>;
}

async function take(zip: OpenZip, entry: ZipEntry): Promise<Uint8Array> {
  const bytes = await zip.take(entry);
  if (!bytes) throw new BackupError(`The zip is damaged: ${quoted(entry.path)} is not the file that it lists.`);
  return bytes;
}

async function stage(zips: Zips, zip: OpenZip, onProgress: OnProgress): Promise<Backup> {
  const { data, photos, roots, wanted } = findLayout(zip.entries);
  const size = wanted.reduce((total, entry) => total + entry.size, 0);
  if (size > (await zips.freeBytes())) {
    throw new BackupError(`This backup needs ${Math.ceil(size / MEGABYTE)} MB of free space. Make room and try again.`);
  }
  await zip.unpack(wanted, roots, share(onProgress, 0, 0.9)).catch(() => {
    throw new BackupError('The zip is damaged: a file in it could not be unpacked. Try another copy.');
  });

  const contents = await readData(await take(zip, data));
  const named = [...new Set(photosIn(contents.records))];
  const present = new Set(named.filter((path) => photos.has(path)));
  onProgress(1);
  return {
    ...contents,
    photos: present,
    missingPhotos: named.length - present.size,
    takePhoto: (path) => take(zip, photos.get(path) as ZipEntry),
  };
}

/** Unpacks a zip to staging, checks it, runs `work` on it and clears staging. It changes none of the user's data. */
export async function withBackup<T>(
  zips: Zips,
  uri: string,
  onProgress: OnProgress,
  work: (backup: Backup) => Promise<T>,
): Promise<T> {
  const zip = await zips.open(uri);
  if (!zip) throw new BackupError('This file is not a zip, or it was cut short. Choose a whole backup file.');
  try {
    return await work(await stage(zips, zip, onProgress));
  } finally {
    zip.close();
  }
}
