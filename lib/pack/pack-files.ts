import * as z from "zod/mini";

import type { FileStore } from "../files/file-store";
import type { ServerClient } from "../network/server-client";
import { type Pack, PACK_FORMAT_VERSION, packSchema } from "./schema";

const packHeaderSchema = z.object({ version: z.int(), formatVersion: z.int() });

function getFileName(version: number): string {
  return `${version}.json`;
}

function parseVersion(fileName: string): number {
  return parseInt(fileName, 10);
}

/** Parses `text` and checks only that it is the whole JSON of pack `version`. */
function parsePackJson(text: string, version: number): { formatVersion: number; data: unknown } {
  const data: unknown = JSON.parse(text);
  const header = packHeaderSchema.parse(data);
  if (header.version !== version) {
    throw new Error(`The pack has version ${header.version}. Expected ${version}.`);
  }
  return { formatVersion: header.formatVersion, data };
}

/** Reads a downloaded pack. It was validated before it was written, which is too slow to repeat at each launch. */
export async function readPackFile(fileStore: FileStore, version: number): Promise<Pack> {
  const { formatVersion, data } = parsePackJson(await fileStore.readText("packs", getFileName(version)), version);
  if (formatVersion !== PACK_FORMAT_VERSION) {
    throw new Error(`Pack version ${version} has formatVersion ${formatVersion}. Expected ${PACK_FORMAT_VERSION}.`);
  }
  return data as Pack;
}

/** Fetches, validates and stores pack `version`. A published version never changes, so an invalid one is fetched once. */
export async function downloadPackFile(fileStore: FileStore, server: ServerClient, version: number): Promise<Pack> {
  const markerName = `${version}.invalid-in-format-${PACK_FORMAT_VERSION}`;
  if ((await fileStore.listFiles("packs")).includes(markerName)) {
    throw new Error(`Pack version ${version} failed validation at an earlier check.`);
  }

  const text = await server.fetchPackText(version);
  const result = packSchema.safeParse(parsePackJson(text, version).data);
  if (!result.success) {
    await fileStore.writeFile("packs", markerName, new TextEncoder().encode(JSON.stringify(result.error.issues[0])));
    throw result.error;
  }
  await fileStore.writeFile("packs", getFileName(version), new TextEncoder().encode(text));
  return result.data;
}

/** Returns the highest version among the downloaded packs, or 0. */
export async function findLatestPackVersion(fileStore: FileStore): Promise<number> {
  const fileNames = await fileStore.listFiles("packs");
  return Math.max(0, ...fileNames.filter((fileName) => fileName.endsWith(".json")).map(parseVersion));
}

export async function deleteOlderPackFiles(fileStore: FileStore, version: number): Promise<void> {
  const fileNames = await fileStore.listFiles("packs");
  for (const fileName of fileNames.filter((name) => parseVersion(name) < version)) {
    await fileStore.deleteFile("packs", fileName);
  }
}
