import { existsSync, readdirSync, readFileSync, rmSync, statSync } from "node:fs";
import path from "node:path";

import { type Pack, packSchema } from "@/lib/pack/schema";
import { getContentLayout } from "@/server/content-layout";

import { BUILD_DIRECTORY, ROOT_DIRECTORY, SOURCE_DIRECTORY } from "../paths";
import { createArchive } from "./archive";
import { assemblePack } from "./assemble-pack";
import { buildClips } from "./audio/build-clips";
import { listClipRequests } from "./audio/clip-requests";
import { checkContent } from "./check-content";
import { writeContentVersion, writeOutputFile, writePackFiles } from "./content-directory";
import { assertNoErrors } from "./content-error";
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
  const computeStamp = (): string => inputHash + hashFileSizes([contentDirectory, bundleDirectory]);
  if (existsSync(stampFile) && readFileSync(stampFile, "utf8") === computeStamp()) {
    return contentDirectory;
  }

  const sources = readSources(sourceDirectory);
  assertNoErrors(await checkContent(sources, { wordLinks: true }));
  rmSync(stampFile, { force: true });

  const { audioDirectory, archiveDirectory } = getContentLayout(contentDirectory);
  const clips = await buildClips(listClipRequests(sources), audioDirectory, path.join(buildDirectory, "clip-cache.json"));
  const archive = createArchive(
    new Map([...clips.values()].map(({ audioKey }) => [audioKey, readFileSync(path.join(audioDirectory, audioKey))])),
  );
  const pack = packSchema.parse(assemblePack(sources, clips, archive, readRelease(sourceDirectory)));

  writePackFiles(contentDirectory, pack, archive.bytes);
  writeContentVersion(contentDirectory, pack);
  writeBundleFiles(bundleDirectory, pack);
  for (const staleKey of readdirSync(archiveDirectory).filter((key) => key !== archive.key)) {
    rmSync(path.join(archiveDirectory, staleKey));
  }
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

function hashInputs(sourceDirectory: string): string {
  const toolFiles = TOOL_DIRECTORIES.flatMap((directory) => listFiles(path.join(ROOT_DIRECTORY, directory)));
  return hashFiles([...listFiles(sourceDirectory), ...toolFiles, path.join(ROOT_DIRECTORY, "package-lock.json")]);
}

function hashFileSizes(directories: string[]): string {
  const files = directories.flatMap(listFiles);
  return hashBytes(files.map((file) => `${path.basename(file)}:${statSync(file).size}`).join());
}
