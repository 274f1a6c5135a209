import type { DirectoryName, FileStore } from "@/lib/files/file-store";

export type MemoryDisk = ReturnType<typeof createMemoryDisk>;

/** The state of a disk, which outlives the file stores that are opened on it. */
export function createMemoryDisk() {
  return {
    audio: new Map<string, Uint8Array>(),
    packs: new Map<string, Uint8Array>(),
    capacityBytes: Infinity,
    documentsUri: "file:///container-1/documents",
  };
}

export function getUsedBytes(disk: MemoryDisk): number {
  return [...disk.audio.values(), ...disk.packs.values()].reduce((sum, bytes) => sum + bytes.length, 0);
}

/**
 * Opens a file store on `disk`. As on a phone, a write goes through a temporary file and a directory is deleted file
 * by file. `beforeStep` is awaited before each step, with a description such as "rename audio", to inject faults.
 */
export function createMemoryFileStore(disk: MemoryDisk, beforeStep: (step: string) => Promise<void>): FileStore {
  async function deleteFile(directory: DirectoryName, name: string) {
    await beforeStep(`delete ${directory}`);
    disk[directory].delete(name);
  }

  return {
    deleteFile,

    async listFiles(directory) {
      await beforeStep(`list ${directory}`);
      return [...disk[directory].keys()];
    },

    async writeFile(directory, name, bytes) {
      await beforeStep(`write ${directory}`);
      const temporaryName = `${name}.partial`;
      disk[directory].delete(temporaryName);
      const writtenBytes = bytes.slice(0, Math.max(0, disk.capacityBytes - getUsedBytes(disk)));
      disk[directory].set(temporaryName, writtenBytes);
      if (writtenBytes.length < bytes.length) {
        throw new Error("ENOSPC: no space left on device");
      }
      await beforeStep(`rename ${directory}`);
      disk[directory].delete(temporaryName);
      disk[directory].set(name, writtenBytes);
    },

    async readText(directory, name) {
      await beforeStep(`read ${directory}`);
      const bytes = disk[directory].get(name);
      if (!bytes) {
        throw new Error(`ENOENT: ${directory}/${name}`);
      }
      return new TextDecoder().decode(bytes);
    },

    getFileUri: async (directory, name) =>
      disk[directory].has(name) ? `${disk.documentsUri}/${directory}/${name}` : null,

    async deleteDirectory(directory) {
      for (const name of [...disk[directory].keys()]) {
        await deleteFile(directory, name);
      }
    },

    getFreeBytes: async () => disk.capacityBytes - getUsedBytes(disk),
  };
}
