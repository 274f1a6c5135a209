import path from "node:path";

import { z } from "zod";

import { readJsonFile, writeOutputFile } from "../files";
import { isIntactFile } from "../hash";
import type { Clip } from "./clip-requests";

/** Maps the hash of a clip's inputs to the clip. */
export type ClipCache = Map<string, Clip>;

const clipSchema = z.object({ audioKey: z.string(), times: z.array(z.object({ startMs: z.int(), endMs: z.int() })) });
const entriesSchema = z.array(z.tuple([z.string(), clipSchema]));

/** Reads the entries of `cacheFile` whose clip in `audioDirectory` is intact. A missing or damaged cache is empty. */
export function readClipCache(cacheFile: string, audioDirectory: string): ClipCache {
  try {
    const entries = readJsonFile(cacheFile, entriesSchema);
    return new Map(entries.filter(([, { audioKey }]) => isIntactFile(path.join(audioDirectory, audioKey))));
  } catch {
    return new Map();
  }
}

export function writeClipCache(cacheFile: string, cache: ClipCache): void {
  writeOutputFile(cacheFile, JSON.stringify([...cache]));
}
