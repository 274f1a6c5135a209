import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import writeFileAtomic from "write-file-atomic";

import { formatKey } from "@/lib/pack/keys";

import { hashBytes } from "../hash";
import type { Clip } from "./clip-requests";

/** Maps the hash of a clip's inputs to the clip. */
export type ClipCache = Map<string, Clip>;

/** Reads `cacheFile`, without the entries whose file in `audioDirectory` is missing or does not match its key. */
export function readClipCache(cacheFile: string, audioDirectory: string): ClipCache {
  const entries = existsSync(cacheFile) ? (JSON.parse(readFileSync(cacheFile, "utf8")) as [string, Clip][]) : [];
  return new Map(
    entries.filter(([, { audioKey }]) => {
      const clipFile = path.join(audioDirectory, audioKey);
      return existsSync(clipFile) && formatKey(hashBytes(readFileSync(clipFile)), "mp3") === audioKey;
    }),
  );
}

export function writeClipCache(cacheFile: string, cache: ClipCache): void {
  writeFileAtomic.sync(cacheFile, JSON.stringify([...cache]));
}
