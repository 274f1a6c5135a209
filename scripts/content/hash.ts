import { createHash } from "node:crypto";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { ROOT_DIRECTORY } from "../paths";

/** Returns the SHA-256 of `data` in hexadecimal. */
export function hashBytes(data: Uint8Array | string): string {
  return createHash("sha256").update(data).digest("hex");
}

/** Returns one SHA-256 over the relative path and the bytes of each file. */
export function hashFiles(filePaths: string[]): string {
  return hashBytes(filePaths.map((file) => path.relative(ROOT_DIRECTORY, file) + hashBytes(readFileSync(file))).join());
}

/** Returns whether the clip or archive at `filePath` exists and has the bytes that its key names. */
export function isIntactFile(filePath: string): boolean {
  return existsSync(filePath) && hashBytes(readFileSync(filePath)).startsWith(path.parse(filePath).name);
}
