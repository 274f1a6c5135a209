import assert from "node:assert";
import { cpSync, readFileSync } from "node:fs";
import path from "node:path";

import { buildContent } from "@/scripts/content/build-content";
import { checkContent } from "@/scripts/content/check-content";
import { readCurrentPack } from "@/scripts/content/content-directory";
import { writeOutputFiles } from "@/scripts/content/files";
import { hashBytes } from "@/scripts/content/hash";
import { listFiles } from "@/scripts/content/list-files";
import { readSources } from "@/scripts/content/sources";

import { CONTENT_FIXTURE } from "./content-fixture";
import { createTemporaryDirectory } from "./temporary-directory";

jest.mock("@/scripts/progress-bar", () => ({ startProgressBar: () => ({ increment() {}, stop() {} }) }));

/** A temporary copy of `CONTENT_FIXTURE` with its own build directory, for Jest tests. */
export class ContentProject {
  readonly directory = createTemporaryDirectory();
  readonly sourceDirectory = path.join(this.directory, "content");
  readonly buildDirectory = path.join(this.directory, "build");
  readonly outputDirectory = path.join(this.buildDirectory, "content");

  constructor() {
    this.writeSources(CONTENT_FIXTURE);
  }

  /** Copies the sources and the build, so that the copy builds only the clips that a test changes. */
  clone(): ContentProject {
    const project = new ContentProject();
    cpSync(this.directory, project.directory, { recursive: true, preserveTimestamps: true });
    return project;
  }

  writeSources(files: Record<string, Uint8Array | string>): void {
    writeOutputFiles(files, this.sourceDirectory);
  }

  readSource(file: string): string {
    return readFileSync(path.join(this.sourceDirectory, file), "utf8");
  }

  /** Replaces the first occurrence of `oldText` in the source `file`. */
  editSource(file: string, oldText: string, newText: string): void {
    const text = this.readSource(file);
    assert(text.includes(oldText), `${file} does not contain "${oldText}".`);
    this.writeSources({ [file]: text.replace(oldText, () => newText) });
  }

  /** Returns each content error as `file:line: message`, with `file` relative to the source directory. */
  async listErrors(): Promise<string[]> {
    const errors = await checkContent(readSources(this.sourceDirectory), { wordLinks: true });
    return errors.map(({ file, line, message }) => `${path.relative(this.sourceDirectory, file)}:${line}: ${message}`);
  }

  async buildPack() {
    return readCurrentPack(await buildContent(this));
  }

  getClipPath(audioKey: string): string {
    return path.join(this.outputDirectory, "audio", audioKey);
  }
}

/** Maps the relative path of each file under `directory` to the hash of its bytes. */
export function hashDirectory(directory: string): Record<string, string> {
  return Object.fromEntries(
    listFiles(directory).map((file) => [path.relative(directory, file), hashBytes(readFileSync(file))]),
  );
}

export function getById<Entry extends { id: string }>(entries: Entry[], id: string): Entry {
  const entry = entries.find((candidate) => candidate.id === id);
  assert(entry, `No entry has the id "${id}".`);
  return entry;
}
