import type { FileEntry } from '@zip.js/zip.js';
// This build has no WebAssembly, so it fetches nothing.
import { BlobReader, BlobWriter, TextReader, ZipReader, ZipWriter } from '@zip.js/zip.js/index-native.cjs';
import type { ZipEntry, Zips } from './backup-types';
import { photoBlob } from './photo-files.web';

const OPTIONS = { useWebWorkers: false };

/** Staging is a set of blobs, which the browser may keep on disk. */
export const zips: Zips = {
  async pack({ path, text }, photoPaths, onProgress) {
    const writer = new ZipWriter(new BlobWriter('application/zip'), OPTIONS);
    await writer.add(path, new TextReader(text));
    await writer.add('photos/', undefined, { directory: true });
    for (const [index, photoPath] of photoPaths.entries()) {
      const photo = await photoBlob(photoPath);
      // A JPEG does not shrink.
      if (photo) await writer.add(photoPath, new BlobReader(photo), { level: 0 });
      onProgress((index + 1) / photoPaths.length);
    }
    return URL.createObjectURL(await writer.close());
  },

  async open(uri) {
    const source = new BlobReader(await (await fetch(uri)).blob());
    // Unsafe names are let through here so that the one check of paths can name them.
    const listed = await new ZipReader(source, OPTIONS)
      .getEntries({ filenameValidation: 'tolerant' })
      .catch(() => undefined);
    if (!listed) return undefined;
    const originals = new Map<ZipEntry, unknown>(
      listed.map((entry) => [
        {
          path: entry.filename,
          size: entry.uncompressedSize,
          isDirectory: entry.directory,
          isEncrypted: entry.encrypted,
        },
        entry,
      ]),
    );
    const staging = new Map<ZipEntry, Blob>();
    return {
      entries: [...originals.keys()],
      async unpack(wanted, _roots, onProgress) {
        for (const [index, entry] of wanted.entries()) {
          const original = originals.get(entry) as FileEntry;
          staging.set(entry, await original.getData(new BlobWriter(), { checkCrc32: true }));
          onProgress((index + 1) / wanted.length);
        }
      },
      async take(entry) {
        const blob = staging.get(entry);
        staging.delete(entry);
        return blob?.size === entry.size ? new Uint8Array(await blob.arrayBuffer()) : undefined;
      },
      close: () => staging.clear(),
    };
  },

  async freeBytes() {
    // Only secure origins are told.
    const { quota = Infinity, usage = 0 } = (await navigator.storage?.estimate()) ?? {};
    return quota - usage;
  },
};
