import * as z from 'zod/mini';
import { jsonBytes, parseJson, textBytes } from '../bytes';
import { SyncPaused, type CloudDriver } from '../driver';
import { createDriveHttp, type DriveOptions } from './drive-http';

const FILES = '/drive/v3/files';
const FOLDER = 'appDataFolder';

const created = z.object({ id: z.string() });
const page = z.object({
  nextPageToken: z.optional(z.string()),
  files: z.array(z.object({ id: z.string(), name: z.string() })),
});

function readReply<T>(body: Uint8Array | undefined, schema: z.ZodMiniType<T>): T {
  const value = body && parseJson(body, schema);
  if (!value) throw new SyncPaused('refused');
  return value;
}

/** Name and content in one request, so that a failed upload leaves no file. */
function multipart(name: string, bytes: Uint8Array) {
  // Every name starts with a random id, so this does not occur in the content.
  const boundary = `part-${name.replace(/\W/g, '').slice(0, 60)}`;
  const parts = [
    textBytes(`--${boundary}\r\nContent-Type: application/json; charset=UTF-8\r\n\r\n`),
    jsonBytes({ name, parents: [FOLDER] }),
    textBytes(`\r\n--${boundary}\r\nContent-Type: application/octet-stream\r\n\r\n`),
    bytes,
    textBytes(`\r\n--${boundary}--`),
  ];
  const body = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    body.set(part, offset);
    offset += part.length;
  }
  return { body, headers: { 'Content-Type': `multipart/related; boundary=${boundary}` } };
}

/** The hidden app-data folder of the user's Google Drive. */
export function createDriveDriver(options: DriveOptions): CloudDriver {
  const call = createDriveHttp(options);
  /** Drive addresses files by id, and lets several share a name. */
  const ids = new Map<string, Set<string>>();
  const remember = (name: string, id: string) => ids.set(name, (ids.get(name) ?? new Set<string>()).add(id));
  const addressesOf = (name: string) => Array.from(ids.get(name) ?? [], (id) => `${FILES}/${encodeURIComponent(id)}`);

  return {
    async list() {
      const names = new Set<string>();
      const query = `${FILES}?spaces=${FOLDER}&pageSize=1000&fields=nextPageToken,files(id,name)`;
      let pageToken: string | undefined;
      do {
        const body = await call(pageToken ? `${query}&pageToken=${encodeURIComponent(pageToken)}` : query);
        const { files, nextPageToken } = readReply(body, page);
        for (const { name, id } of files) {
          names.add(name);
          remember(name, id);
        }
        pageToken = nextPageToken;
      } while (pageToken);
      return [...names];
    },
    async read(name) {
      for (const address of addressesOf(name)) {
        const bytes = await call(`${address}?alt=media`);
        if (bytes) return bytes;
      }
      return undefined;
    },
    async create(name, bytes) {
      const body = await call(`/upload${FILES}?uploadType=multipart&fields=id`, {
        method: 'POST',
        ...multipart(name, bytes),
      });
      remember(name, readReply(body, created).id);
    },
    async remove(name) {
      for (const address of addressesOf(name)) await call(address, { method: 'DELETE' });
      ids.delete(name);
    },
  };
}
