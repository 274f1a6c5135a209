import { clear, createStore, del, get, keys, set } from "idb-keyval";

import type { FileStore } from "@/lib/files/file-store";

const stores = { audio: createStore("alaverdi-audio", "files"), packs: createStore("alaverdi-packs", "files") };

/** An object URL pins its clip in memory, and the player needs only the latest ones. */
const MAX_OBJECT_URL_COUNT = 8;
const objectUrls: string[] = [];

/** Stands in for expo-file-system, which stores nothing in a browser. An IndexedDB write is atomic. */
export const browserFileStore: FileStore = {
  listFiles: (directory) => keys<string>(stores[directory]),
  writeFile: (directory, name, bytes) => set(name, bytes, stores[directory]),

  async readText(directory, name) {
    const bytes = await get<Uint8Array>(name, stores[directory]);
    if (!bytes) {
      throw new Error(`The file ${directory}/${name} does not exist.`);
    }
    return new TextDecoder().decode(bytes);
  },

  async getFileUri(directory, name) {
    const bytes = await get<Uint8Array<ArrayBuffer>>(name, stores[directory]);
    if (!bytes) {
      return null;
    }
    const objectUrl = URL.createObjectURL(new Blob([bytes], { type: "audio/mpeg" }));
    objectUrls.unshift(objectUrl);
    objectUrls.splice(MAX_OBJECT_URL_COUNT).forEach((url) => URL.revokeObjectURL(url));
    return objectUrl;
  },

  deleteFile: (directory, name) => del(name, stores[directory]),
  deleteDirectory: (directory) => clear(stores[directory]),

  async getFreeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
