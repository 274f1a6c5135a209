import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { gunzipSync } from "node:zlib";

import { gzipSync } from "fflate";

import { type ContentVersion, contentVersionSchema, type Pack } from "@/lib/pack/schema";
import { getContentLayout, getPackFileName } from "@/server/content-layout";

import { readJsonFile, writeOutputFile } from "./files";

/** Writes the compressed pack. Clients learn of it only after `writeContentVersion`. */
export function writePackFile(contentDirectory: string, pack: Pack): void {
  const { packDirectory } = getContentLayout(contentDirectory);
  // The output of Node's zlib depends on the processor, and fflate's does not.
  const compressedPack = gzipSync(Buffer.from(JSON.stringify(pack)), { mtime: 0 });
  writeOutputFile(path.join(packDirectory, getPackFileName(pack.version)), compressedPack);
}

export function writeContentVersion(contentDirectory: string, pack: Pack): void {
  writeOutputFile(getContentLayout(contentDirectory).versionFile, JSON.stringify(contentVersionSchema.parse(pack)));
}

export function readContentVersion(contentDirectory: string): ContentVersion | undefined {
  const { versionFile } = getContentLayout(contentDirectory);
  return existsSync(versionFile) ? readJsonFile(versionFile, contentVersionSchema) : undefined;
}

/** Reads the pack that the version file of `contentDirectory` names. */
export function readCurrentPack(contentDirectory: string): Pack {
  const contentVersion = readContentVersion(contentDirectory);
  if (!contentVersion) {
    throw new Error(`${contentDirectory} contains no pack. Run "npm run content".`);
  }
  const packFile = path.join(getContentLayout(contentDirectory).packDirectory, getPackFileName(contentVersion.version));
  return JSON.parse(gunzipSync(readFileSync(packFile)).toString()) as Pack;
}
