/* Fakes of react-native-cloud-storage, following its Swift and TypeScript, and of the files that it copies to and from. */

const CACHE = '/var/mobile/App Data/Caches';
const stubOf = (name) => `.${name}.icloud`;

export const icloud = {
  signedIn: false,
  diskFull: false,
  /** The container as this phone has it, stubs included. */
  container: new Map(),
  /** Content that is still only in the cloud, and which of it has been asked for. */
  remote: new Map(),
  requested: new Set(),
  localFiles: new Map(),

  reset() {
    Object.assign(icloud, { signedIn: true, diskFull: false });
    for (const part of [icloud.container, icloud.remote, icloud.requested, icloud.localFiles]) part.clear();
  },
  /** Leaves only a stub, as on a phone that has not downloaded the file. */
  evict(name) {
    icloud.remote.set(name, icloud.container.get(name));
    icloud.container.delete(name);
    icloud.container.set(stubOf(name), new Uint8Array([0]));
  },
  finishDownloads() {
    for (const name of icloud.requested) {
      icloud.container.delete(stubOf(name));
      icloud.container.set(name, icloud.remote.get(name));
    }
    icloud.requested.clear();
  },
};

function fail(code) {
  throw Object.assign(new Error(code), { code });
}

function locate(path, scope) {
  if (scope !== 'app_data') fail('ERR_INVALID_SCOPE');
  if (!icloud.signedIn) fail('ERR_DIRECTORY_NOT_FOUND');
  return path.replace(/^\/+/, '');
}

const CloudStorage = {
  readdir: async (path, scope) => (locate(path, scope) === '' ? [...icloud.container.keys()] : fail('ERR_READ_ERROR')),
  exists: async (path, scope) => icloud.container.has(locate(path, scope)),
  unlink: async (path, scope) => void (icloud.container.delete(locate(path, scope)) || fail('ERR_DELETE_ERROR')),
  async triggerSync(path, scope) {
    const name = locate(path, scope);
    if (icloud.container.has(stubOf(name))) icloud.requested.add(name);
    else if (!icloud.container.has(name)) fail('ERR_FILE_NOT_DOWNLOADABLE');
  },
  async downloadFile(path, localPath, scope) {
    const bytes = icloud.container.get(locate(path, scope)) ?? fail('ERR_FILE_NOT_FOUND');
    if (!localPath.startsWith(`${CACHE}/`)) fail('ERR_DIRECTORY_NOT_FOUND');
    if (icloud.localFiles.has(localPath)) fail('ERR_FILE_EXISTS');
    icloud.localFiles.set(localPath, bytes.slice());
  },
  async uploadFile(path, localPath, _options, scope) {
    const name = locate(path, scope);
    const bytes = icloud.localFiles.get(localPath) ?? fail('ERR_FILE_NOT_FOUND');
    if (icloud.diskFull) fail('ERR_WRITE_ERROR');
    icloud.container.set(name, bytes.slice());
  },
};

export const cloudStorageModule = { CloudStorage, CloudStorageScope: { AppData: 'app_data' } };

class File {
  constructor(folder, name) {
    this.path = `${folder}/${name}`;
    this.uri = `file://${encodeURI(this.path)}`;
  }
  get exists() {
    return icloud.localFiles.has(this.path);
  }
  bytes = async () => icloud.localFiles.get(this.path);
  write = (bytes) => void icloud.localFiles.set(this.path, bytes);
  delete = () => void icloud.localFiles.delete(this.path);
}

export const fileSystemModule = { File, Paths: { cache: CACHE } };
