import type { PauseCause } from '@/lib/store/sync-slice';

/** The cloud cannot be used for now. Nothing on the device has been touched. */
export class SyncPaused extends Error {
  readonly reason: PauseCause;

  constructor(reason: PauseCause) {
    super(`Sync paused: ${reason}`);
    this.name = 'SyncPaused';
    this.reason = reason;
  }
}

/** Drivers throw only SyncPaused, so anything else came from the phone's own storage. */
export function causeOf(error: unknown): PauseCause {
  return error instanceof SyncPaused ? error.reason : 'device';
}

/** One flat folder of files that are never rewritten. Every call rejects with SyncPaused and nothing else. */
export interface CloudDriver {
  /** Each name once, whether or not its content has arrived. */
  list(): Promise<string[]>;
  /** The content of a listed file, or nothing if it is gone or has not arrived yet. */
  read(name: string): Promise<Uint8Array | undefined>;
  /** A rejection does not prove that the file was not created. */
  create(name: string, bytes: Uint8Array): Promise<void>;
  /** Removes a listed file. One that is already gone is no error. */
  remove(name: string): Promise<void>;
}
