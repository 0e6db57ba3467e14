import { Directory, File, Paths } from 'expo-file-system';
import { BEST_SPEED, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';
import type { OnProgress, ZipEntry, Zips } from './backup-types';
import { photoFile } from './photo-files';

/** The library strips `file://` but does not decode `%20`. */
const nativePath = ({ uri }: File | Directory) => decodeURIComponent(uri);

function clear(place: File | Directory) {
  try {
    if (place.exists) place.delete();
  } catch {
    // It is in the cache, and the next use clears it first.
  }
}

/** Each folder has one fixed name, so that what a killed run leaves is cleared by the next. */
function emptyFolder(name: string): Directory {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
  folder.create();
  return folder;
}

async function reporting(onProgress: OnProgress, work: () => Promise<unknown>) {
  const subscription = subscribe(({ progress }) => onProgress(progress));
  try {
    await work();
  } finally {
    subscription.remove();
  }
}

/** Android unpacks a backslash as a folder separator, and iOS as part of the name. */
function unpacked(staging: Directory, { path }: ZipEntry): File {
  const literal = new File(staging, path);
  return literal.exists ? literal : new File(staging, path.replaceAll('\\', '/'));
}

/** Zipping goes from file to file in native code, off the JavaScript thread. */
export const zips: Zips = {
  async pack({ path, text }, photoPaths, onProgress) {
    // Android adds to a zip that is already there, so the target's folder starts empty too.
    const work = emptyFolder('backup-out');
    const [contents, target] = [new Directory(work, 'contents'), new File(work, 'backup.zip')];
    try {
      new Directory(contents, 'photos').create({ intermediates: true });
      new File(contents, path).write(text);
      for (const [index, photoPath] of photoPaths.entries()) {
        const photo = photoFile(photoPath);
        if (photo.exists) await photo.copy(new File(contents, photoPath));
        onProgress(index / photoPaths.length / 2);
      }
      await reporting(
        (fraction) => onProgress((1 + fraction) / 2),
        () => zip(nativePath(contents), nativePath(target), BEST_SPEED),
      );
      return target.uri;
    } catch (error) {
      clear(target);
      throw error;
    } finally {
      clear(contents);
    }
  },

  async open(uri) {
    const source = nativePath(new File(uri));
    const entries = await listContents(source).catch(() => undefined);
    if (!entries) return undefined;
    const staging = emptyFolder('backup-in');
    return {
      entries,
      async unpack(_wanted, roots, onProgress) {
        await reporting(onProgress, () => unzip(source, nativePath(staging), { entries: [...roots] }));
      },
      async take(entry) {
        const file = unpacked(staging, entry);
        // The library trusts the declared size, and the limits were checked against that.
        if (!file.exists || file.size !== entry.size) return undefined;
        const bytes = await file.bytes();
        clear(file);
        return bytes;
      },
      close: () => clear(staging),
    };
  },

  freeBytes: async () => Paths.availableDiskSpace,
};
