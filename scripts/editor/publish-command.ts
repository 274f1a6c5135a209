import { readFileSync } from "node:fs";
import path from "node:path";

import { Command } from "commander";

import type { Pack } from "@/lib/pack/schema";
import { getContentLayout } from "@/server/content-layout";
import { readEnvironment } from "@/server/environment";

import { buildContent, type BuildOptions } from "../content/build-content";
import { readContentVersion, readCurrentPack, writeContentVersion, writePackFile } from "../content/content-directory";
import { isInside, writeOutputFile } from "../content/files";
import { isIntactFile } from "../content/hash";
import { hashPack, readRelease, type Release, writeRelease } from "../content/release";

export const publishCommand: Command = new Command("publish")
  .description("check and build the content, then add it to CONTENT_DIR; changed content gets the next version")
  .action(async () => {
    const options = publishCommand.optsWithGlobals<BuildOptions>();
    const publishedDirectory = readEnvironment().CONTENT_DIR;
    if (publishedDirectory === undefined) {
      throw new Error("Set CONTENT_DIR to the directory that the servers read.");
    }
    if (isInside(publishedDirectory, options.buildDirectory)) {
      throw new Error(`CONTENT_DIR must be outside ${options.buildDirectory}, which every build overwrites.`);
    }
    const builtDirectory = await buildContent(options);
    const builtPack = readCurrentPack(builtDirectory);
    const release = chooseRelease(readRelease(options.sourceDirectory), hashPack(builtPack), publishedDirectory);

    const pack = { ...builtPack, version: release.version, publishedAt: release.publishedAt };
    copyAudioFiles(pack, builtDirectory, publishedDirectory);
    writePackFile(publishedDirectory, pack);
    writeRelease(options.sourceDirectory, release);
    writeContentVersion(publishedDirectory, pack);
    console.log(
      `Version ${release.version} is live in ${publishedDirectory}. Commit ${options.sourceDirectory}/version.json.`,
    );
  });

/** Returns the release for the pack with `packHash`. Refuses to change a published version or to lower the live one. */
function chooseRelease(lastRelease: Release, packHash: string, publishedDirectory: string): Release {
  const release =
    lastRelease.packHash === packHash
      ? lastRelease
      : { version: lastRelease.version + 1, publishedAt: new Date().toISOString(), packHash };
  const live = readContentVersion(publishedDirectory);
  if (!live || live.version < release.version) {
    return release;
  }
  if (live.version === release.version && hashPack(readCurrentPack(publishedDirectory)) === packHash) {
    return { ...release, publishedAt: live.publishedAt };
  }
  throw new Error(
    `Cannot publish version ${release.version}: ${publishedDirectory} already serves version ${live.version}. Pull the commit that published it.`,
  );
}

/** Copies the clips and the archive of `pack` that are missing from, or damaged in, `publishedDirectory`. */
function copyAudioFiles(pack: Pack, builtDirectory: string, publishedDirectory: string): void {
  const { audioDirectory, archiveDirectory } = getContentLayout(builtDirectory);
  const clipFiles = pack.archiveEntries.map(({ audioKey }) => path.join(audioDirectory, audioKey));
  for (const builtFile of [...clipFiles, path.join(archiveDirectory, pack.audioArchiveKey)]) {
    const publishedFile = path.join(publishedDirectory, path.relative(builtDirectory, builtFile));
    if (!isIntactFile(publishedFile)) {
      writeOutputFile(publishedFile, readFileSync(builtFile));
    }
  }
}
