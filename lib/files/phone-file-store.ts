import { Directory, File, Paths } from "expo-file-system";
// The current API lists and deletes synchronously, which blocks the interface on a directory of 7,000 clips.
import { deleteAsync, getFreeDiskStorageAsync, readDirectoryAsync } from "expo-file-system/legacy";

import type { DirectoryName, FileStore } from "./file-store";
import { OFFLINE_DIRECTORY_NAME } from "./offline-directory";

function getDirectory(directory: DirectoryName): Directory {
  return new Directory(Paths.document, OFFLINE_DIRECTORY_NAME, directory);
}

function getFile(directory: DirectoryName, name: string): File {
  return new File(Paths.document, OFFLINE_DIRECTORY_NAME, directory, name);
}

export const phoneFileStore: FileStore = {
  async listFiles(directory) {
    const { exists, uri } = getDirectory(directory);
    return exists ? readDirectoryAsync(uri) : [];
  },

  async writeFile(directory, name, bytes) {
    const temporaryFile = getFile(directory, `${name}.partial`);
    temporaryFile.create({ intermediates: true, overwrite: true });
    temporaryFile.write(bytes);
    // Android makes one `FileChannel.write` call, which stops short without an error when the disk fills.
    if (temporaryFile.size !== bytes.length) {
      throw new Error(`Wrote ${temporaryFile.size} bytes of ${directory}/${name}. Expected ${bytes.length}.`);
    }
    await temporaryFile.move(getFile(directory, name), { overwrite: true });
  },

  readText: (directory, name) => getFile(directory, name).text(),

  getFileUri(directory, name) {
    const { exists, uri } = getFile(directory, name);
    return Promise.resolve(exists ? uri : null);
  },

  deleteFile: (directory, name) => deleteAsync(getFile(directory, name).uri, { idempotent: true }),
  deleteDirectory: (directory) => deleteAsync(getDirectory(directory).uri, { idempotent: true }),
  // `Paths.availableDiskSpace` omits the space that iOS frees on demand, and counts Android's reserved blocks.
  getFreeBytes: getFreeDiskStorageAsync,
};
