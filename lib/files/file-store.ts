export type DirectoryName = "audio" | "packs";

/** Files that outlive the app process. Callers keep names, never URIs, because iOS moves the container on an update. */
export interface FileStore {
  /** Resolves to an empty list when `directory` does not exist. May include the temporary file of a failed write. */
  listFiles(directory: DirectoryName): Promise<string[]>;
  /** Atomic: the file has `name` only once all of `bytes` are in it. */
  writeFile(directory: DirectoryName, name: string, bytes: Uint8Array): Promise<void>;
  readText(directory: DirectoryName, name: string): Promise<string>;
  /** Resolves to a URI that the audio player can open, or to `null` when the file does not exist. */
  getFileUri(directory: DirectoryName, name: string): Promise<string | null>;
  deleteFile(directory: DirectoryName, name: string): Promise<void>;
  deleteDirectory(directory: DirectoryName): Promise<void>;
  getFreeBytes(): Promise<number>;
}
