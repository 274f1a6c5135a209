import type { FileStore } from "../files/file-store";
import type { ServerClient } from "../network/server-client";
import { type Pack, packSchema } from "./schema";

function getFileName(version: number): string {
  return `${version}.json`;
}

/** Reads and validates a downloaded pack. */
export async function readPackFile(fileStore: FileStore, version: number): Promise<Pack> {
  const pack = packSchema.parse(JSON.parse(await fileStore.readText("packs", getFileName(version))));
  if (pack.version !== version) {
    throw new Error(`Expected pack version ${version}, but the file has version ${pack.version}.`);
  }
  return pack;
}

/** Returns the pack of `version`, fetching it unless a valid copy is on disk. */
export async function downloadPackFile(fileStore: FileStore, server: ServerClient, version: number): Promise<Pack> {
  try {
    return await readPackFile(fileStore, version);
  } catch {
    await fileStore.writeFile("packs", getFileName(version), await server.fetchPackBytes(version));
    return readPackFile(fileStore, version);
  }
}

export async function deleteOlderPackFiles(fileStore: FileStore, version: number): Promise<void> {
  const fileNames = await fileStore.listFiles("packs");
  for (const fileName of fileNames.filter((name) => parseInt(name, 10) < version)) {
    await fileStore.deleteFile("packs", fileName);
  }
}
