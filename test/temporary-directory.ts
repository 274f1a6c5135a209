import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const directories: string[] = [];

afterAll(() => directories.forEach((directory) => rmSync(directory, { recursive: true, force: true })));

/** Creates an empty directory, which is deleted after the last test of the Jest test file. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), "alaverdi-"));
  directories.push(directory);
  return directory;
}
