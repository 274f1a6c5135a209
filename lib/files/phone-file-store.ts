import { Directory, File, Paths } from "expo-file-system";
// The current API lists and deletes synchronously, which blocks the interface on a directory of 7,000 clips.
import { deleteAsync, readDirectoryAsync } from "expo-file-system/legacy";

import type { DirectoryName, FileStore } from "./file-store";
import { OFFLINE_DIRECTORY_NAME } from "./offline-directory";

function getDirectory(directory: DirectoryName): Directory {
  return new Directory(Paths.document, OFFLINE_DIRECTORY_NAME, directory);
}

function getFile(directory: DirectoryName, name: string): File {
  return new File(getDirectory(directory), name);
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
    await temporaryFile.move(getFile(directory, name), { overwrite: true });
  },

  readText: (directory, name) => getFile(directory, name).text(),

  getFileUri(directory, name) {
    const { exists, uri } = getFile(directory, name);
    return Promise.resolve(exists ? uri : null);
  },

  deleteFile: (directory, name) => deleteAsync(getFile(directory, name).uri, { idempotent: true }),
  deleteDirectory: (directory) => deleteAsync(getDirectory(directory).uri, { idempotent: true }),
  getFreeBytes: () => Promise.resolve(Paths.availableDiskSpace),
};
