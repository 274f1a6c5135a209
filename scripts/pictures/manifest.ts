import { existsSync } from "node:fs";
import path from "node:path";

import { z } from "zod";

import { readJsonFile } from "../content/files";

export const MANIFEST_PATH = "pictures/manifest.json";

const entriesSchema = z.record(
  z.string(),
  z.object({ sourceHash: z.string(), topColor: z.string().optional(), bottomColor: z.string().optional() }),
);
const manifestSchema = z.object({ scenes: entriesSchema, objects: entriesSchema, app: entriesSchema });

/** Records, by kind and name, the sources from which each picture was rendered. */
export type Manifest = z.infer<typeof manifestSchema>;

export function createEmptyManifest(): Manifest {
  return { scenes: {}, objects: {}, app: {} };
}

export function readManifest(assetsDirectory: string): Manifest {
  const manifestPath = path.join(assetsDirectory, MANIFEST_PATH);
  return existsSync(manifestPath) ? readJsonFile(manifestPath, manifestSchema) : createEmptyManifest();
}
