import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { Command } from "commander";

import type { Pack } from "@/lib/pack/schema";
import { getContentLayout } from "@/server/content-layout";
import { readEnvironment } from "@/server/environment";

import { buildContent, type BuildOptions } from "../content/build-content";
import {
  readContentVersion,
  readCurrentPack,
  writeContentVersion,
  writeOutputFile,
  writePackFiles,
} from "../content/content-directory";
import { hashPack, readRelease, type Release, writeRelease } from "../content/release";

export const publishCommand: Command = new Command("publish")
  .description("check and build the content, then add it to CONTENT_DIR; changed content gets the next version")
  .action(async () => {
    const options = publishCommand.optsWithGlobals<BuildOptions>();
    const publishedDirectory = readEnvironment().CONTENT_DIR;
    if (publishedDirectory === undefined) {
      throw new Error("Set CONTENT_DIR to the directory that the servers read.");
    }
    const builtDirectory = await buildContent(options);
    if (path.resolve(builtDirectory) === path.resolve(publishedDirectory)) {
      throw new Error(`CONTENT_DIR must not be ${builtDirectory}, which every build overwrites.`);
    }
    const builtPack = readCurrentPack(builtDirectory);
    const release = getNextRelease(readRelease(options.sourceDirectory), hashPack(builtPack));
    assertNoConflict(publishedDirectory, release);

    const pack = { ...builtPack, version: release.version, publishedAt: release.publishedAt };
    copyPackFiles(pack, builtDirectory, publishedDirectory);
    writeRelease(options.sourceDirectory, release);
    writeContentVersion(publishedDirectory, pack);
    console.log(
      `Version ${release.version} is live in ${publishedDirectory}. Commit ${options.sourceDirectory}/version.json.`,
    );
  });

function getNextRelease(lastRelease: Release, packHash: string): Release {
  return lastRelease.packHash === packHash
    ? lastRelease
    : { version: lastRelease.version + 1, publishedAt: new Date().toISOString(), packHash };
}

/** Refuses to change a published version or to lower the live one. */
function assertNoConflict(publishedDirectory: string, release: Release): void {
  const liveVersion = readContentVersion(publishedDirectory)?.version ?? 0;
  const hasConflict =
    liveVersion > release.version ||
    (liveVersion === release.version && hashPack(readCurrentPack(publishedDirectory)) !== release.packHash);
  if (hasConflict) {
    throw new Error(
      `Cannot publish version ${release.version}: ${publishedDirectory} serves version ${liveVersion} with other content. Pull the commit that published it.`,
    );
  }
}

function copyPackFiles(pack: Pack, builtDirectory: string, publishedDirectory: string): void {
  const built = getContentLayout(builtDirectory);
  const published = getContentLayout(publishedDirectory);
  for (const { audioKey } of pack.archiveEntries) {
    const clipFile = path.join(published.audioDirectory, audioKey);
    if (!existsSync(clipFile)) {
      writeOutputFile(clipFile, readFileSync(path.join(built.audioDirectory, audioKey)));
    }
  }
  writePackFiles(publishedDirectory, pack, readFileSync(path.join(built.archiveDirectory, pack.audioArchiveKey)));
}
