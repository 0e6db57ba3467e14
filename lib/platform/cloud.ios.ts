import { File, Paths } from 'expo-file-system';
import { CloudStorage, CloudStorageScope } from 'react-native-cloud-storage';
import type { Cloud } from './cloud-types';
import { device } from './device';

const SCOPE = CloudStorageScope.AppData;

/** The library moves bytes only between files. It takes a bare path, and a download's target must not exist. */
async function withScratchFile<T>(work: (file: File, path: string) => Promise<T>): Promise<T> {
  const file = new File(Paths.cache, `sync-${device.newId()}`);
  try {
    return await work(file, decodeURIComponent(file.uri.replace('file://', '')));
  } finally {
    if (file.exists) file.delete();
  }
}

export const cloud: Cloud = {
  name: 'iCloud',
  files: {
    readdir: (path) => CloudStorage.readdir(path, SCOPE),
    exists: (path) => CloudStorage.exists(path, SCOPE),
    triggerSync: (path) => CloudStorage.triggerSync(path, SCOPE),
    unlink: (path) => CloudStorage.unlink(path, SCOPE),
    download: (path) =>
      withScratchFile(async (file, local) => {
        await CloudStorage.downloadFile(path, local, SCOPE);
        return file.bytes();
      }),
    upload: (path, bytes) =>
      withScratchFile(async (file, local) => {
        file.write(bytes);
        await CloudStorage.uploadFile(path, local, { mimeType: 'application/octet-stream' }, SCOPE);
      }),
  },
};
