import { existsSync, readFileSync, rmSync, statSync } from "node:fs";
import path from "node:path";

import { type Pack, packSchema } from "@/lib/pack/schema";
import { getContentLayout, getPackFileName } from "@/server/content-layout";

import { BUILD_DIRECTORY, ROOT_DIRECTORY, SOURCE_DIRECTORY } from "../paths";
import { createArchive } from "./archive";
import { assemblePack } from "./assemble-pack";
import { buildClips } from "./audio/build-clips";
import { listClipRequests } from "./audio/clip-requests";
import { checkContent } from "./check-content";
import { writeContentVersion, writePackFile } from "./content-directory";
import { assertNoErrors } from "./content-error";
import { writeOutputFile } from "./files";
import { hashBytes, hashFiles } from "./hash";
import { listFiles } from "./list-files";
import { readRelease } from "./release";
import { readSources } from "./sources";

const TOOL_DIRECTORIES = ["scripts/content", "lib/georgian", "lib/pack"];

export interface BuildOptions {
  sourceDirectory: string;
  buildDirectory: string;
}

/**
 * Builds the clips, the archive and the pack if any input or output has changed since the last build.
 * Returns the content directory that holds them.
 */
export async function buildContent({ sourceDirectory = SOURCE_DIRECTORY, buildDirectory = BUILD_DIRECTORY }: Partial<BuildOptions> = {}): Promise<string> {
  const contentDirectory = path.join(buildDirectory, "content");
  const bundleDirectory = path.join(buildDirectory, "pack");
  const stampFile = path.join(buildDirectory, "content-stamp.txt");
  const inputHash = hashInputs(sourceDirectory);
  const computeStamp = (): string => inputHash + hashFileStats([contentDirectory, bundleDirectory]);
  if (existsSync(stampFile) && readFileSync(stampFile, "utf8") === computeStamp()) {
    return contentDirectory;
  }

  const startTimeMs = Date.now();
  const sources = readSources(sourceDirectory);
  assertNoErrors(await checkContent(sources, { wordLinks: true }));
  rmSync(stampFile, { force: true });

  const { audioDirectory, archiveDirectory } = getContentLayout(contentDirectory);
  const clips = await buildClips(listClipRequests(sources), audioDirectory, path.join(buildDirectory, "clip-cache.json"));
  const archive = createArchive(
    new Map([...clips.values()].map(({ audioKey }) => [audioKey, readFileSync(path.join(audioDirectory, audioKey))])),
  );
  const pack = packSchema.parse(assemblePack(sources, clips, archive, readRelease(sourceDirectory)));

  writeOutputFile(path.join(archiveDirectory, archive.key), archive.bytes);
  writePackFile(contentDirectory, pack);
  writeContentVersion(contentDirectory, pack);
  writeBundleFiles(bundleDirectory, pack);
  deleteUnusedFiles(contentDirectory, pack, startTimeMs);
  writeOutputFile(stampFile, computeStamp());
  return contentDirectory;
}

/** Splits `pack` into the modules that the app imports, so that the first screen evaluates only the catalog. */
function writeBundleFiles(bundleDirectory: string, pack: Pack): void {
  const { phrases, words, patterns, archiveEntries, ...catalog } = pack;
  for (const [name, section] of Object.entries({ catalog, phrases, words, patterns, archiveEntries })) {
    writeOutputFile(path.join(bundleDirectory, `${name}.json`), JSON.stringify(section));
  }
}

/** Deletes the output of earlier builds. A file written since `startTimeMs` may belong to a concurrent build. */
function deleteUnusedFiles(contentDirectory: string, pack: Pack, startTimeMs: number): void {
  const { audioDirectory, archiveDirectory, packDirectory } = getContentLayout(contentDirectory);
  const audioKeys = pack.archiveEntries.map(({ audioKey }) => audioKey);
  const usedNames = new Set([...audioKeys, pack.audioArchiveKey, getPackFileName(pack.version)]);
  for (const file of [audioDirectory, archiveDirectory, packDirectory].flatMap(listFiles)) {
    const stats = statSync(file, { throwIfNoEntry: false });
    if (stats && stats.mtimeMs < startTimeMs && !usedNames.has(path.basename(file))) {
      rmSync(file, { force: true });
    }
  }
}

function hashInputs(sourceDirectory: string): string {
  const toolFiles = TOOL_DIRECTORIES.flatMap((directory) => listFiles(path.join(ROOT_DIRECTORY, directory)));
  return hashFiles([...listFiles(sourceDirectory), ...toolFiles, path.join(ROOT_DIRECTORY, "package-lock.json")]);
}

/** Hashes names, sizes and modification times, which detects a changed output file without reading it. */
function hashFileStats(directories: string[]): string {
  const records = directories.flatMap(listFiles).map((file) => {
    const stats = statSync(file, { throwIfNoEntry: false });
    return [path.basename(file), stats?.size, stats?.mtimeMs];
  });
  return hashBytes(records.join());
}
