import { mkdirSync, readFileSync } from "node:fs";
import path from "node:path";

import writeFileAtomic from "write-file-atomic";
import { z } from "zod";

import { createFileError } from "./content-error";

/** Writes `data` to `filePath` atomically, creating its directory. */
export function writeOutputFile(filePath: string, data: Uint8Array | string): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileAtomic.sync(filePath, typeof data === "string" ? data : Buffer.from(data));
}

/** Writes `files`, whose keys are paths relative to `directory`. */
export function writeOutputFiles(files: Record<string, Uint8Array | string>, directory: string): void {
  for (const [relativePath, data] of Object.entries(files)) {
    writeOutputFile(path.join(directory, relativePath), data);
  }
}

/** Reads a JSON file and validates it against `schema`. An error names the file. */
export function readJsonFile<Data>(filePath: string, schema: z.core.$ZodType<Data>): Data {
  try {
    return z.parse(schema, JSON.parse(readFileSync(filePath, "utf8")));
  } catch (error) {
    throw createFileError(filePath, error instanceof z.ZodError ? z.prettifyError(error) : error);
  }
}

/** Returns whether `childPath` is `parentPath` or is under it. */
export function isInside(childPath: string, parentPath: string): boolean {
  return !path.relative(parentPath, childPath).startsWith("..");
}
