export type OnProgress = (fraction: number) => void;

export interface ZipEntry {
  /** As the zip spells it. */
  path: string;
  /** Unpacked, as the zip declares it. */
  size: number;
  isDirectory: boolean;
  isEncrypted: boolean;
}

export interface OpenZip {
  entries: readonly ZipEntry[];
  /**
   * Unpacks entries into staging, and rejects if a checksum is wrong.
   * `roots` names the same entries by file or folder, which the phone library matches far faster than a long list.
   */
  unpack(entries: readonly ZipEntry[], roots: readonly string[], onProgress: OnProgress): Promise<void>;
  /** Reads an unpacked entry and frees its room in staging. Resolves to nothing if it is not the file declared. */
  take(entry: ZipEntry): Promise<Uint8Array | undefined>;
  /** Clears staging. */
  close(): void;
}

export interface Zips {
  /** Zips a text file and those of the stored photos that are on this device. Resolves to a temporary address. */
  pack(file: { path: string; text: string }, photoPaths: readonly string[], onProgress: OnProgress): Promise<string>;
  /** Lists a zip without unpacking it. Resolves to nothing if the file is no whole zip. */
  open(uri: string): Promise<OpenZip | undefined>;
  freeBytes(): Promise<number>;
}

/** Zips kept in the app's own storage, each under the time it was made. A copy is whole or absent. */
export interface SafetyCopies {
  list(): Promise<number[]>;
  keep(time: number, temporaryUri: string): Promise<void>;
  /** Runs `read` on an address of the copy. */
  lend<T>(time: number, read: (uri: string) => Promise<T>): Promise<T>;
  remove(time: number): Promise<void>;
}

/** All that backups need from outside, besides the store's own device. */
export interface BackupFiles {
  zips: Zips;
  safetyCopies: SafetyCopies;
}
