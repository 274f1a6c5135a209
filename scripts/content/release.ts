import path from "node:path";

import { z } from "zod";

import type { Pack } from "@/lib/pack/schema";

import { readJsonFile, writeOutputFile } from "./files";
import { hashBytes } from "./hash";

const releaseSchema = z.object({ version: z.int().nonnegative(), publishedAt: z.iso.datetime(), packHash: z.string() });

/** The last published pack, as recorded in the committed `version.json`. */
export type Release = z.infer<typeof releaseSchema>;

export function readRelease(sourceDirectory: string): Release {
  return readJsonFile(getReleaseFile(sourceDirectory), releaseSchema);
}

export function writeRelease(sourceDirectory: string, release: Release): void {
  writeOutputFile(getReleaseFile(sourceDirectory), `${JSON.stringify(release, null, 2)}\n`);
}

/** Hashes the content of `pack`, without its version and date. */
export function hashPack(pack: Pack): string {
  return hashBytes(JSON.stringify({ ...pack, version: undefined, publishedAt: undefined }));
}

function getReleaseFile(sourceDirectory: string): string {
  return path.join(sourceDirectory, "version.json");
}
