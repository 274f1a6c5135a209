import { rmSync } from "node:fs";
import { availableParallelism } from "node:os";

import pMap from "p-map";

import { assertNoErrors, type ContentError, getErrorMessage } from "../content/content-error";
import { writeOutputFiles } from "../content/files";
import type { startProgressBar } from "../progress-bar";
import { generateIndexModule, INDEX_MODULE_PATH } from "./index-module";
import { createEmptyManifest, type Manifest, MANIFEST_PATH, readManifest } from "./manifest";
import { getTargetStatus, listUnusedOutputFiles } from "./outputs";
import type { PictureSources } from "./sources";
import { listTargets, type Target } from "./targets";

export interface BuildSummary {
  renderedCount: number;
  unchangedCount: number;
  deletedFileCount: number;
}

/**
 * Renders the missing and stale pictures and deletes unused output. An unreadable source throws before any file
 * changes. A picture that fails to render throws after the others have been saved.
 */
export async function buildPictures(
  sources: PictureSources,
  assetsDirectory: string,
  startProgress?: typeof startProgressBar,
): Promise<BuildSummary> {
  const { targets, errors: sourceErrors } = listTargets(sources);
  assertNoErrors(sourceErrors);

  const manifest = readManifest(assetsDirectory);
  const pendingTargets = targets.filter((target) => getTargetStatus(target, manifest, assetsDirectory) !== "current");
  const renderErrors: ContentError[] = [];
  const progressBar = pendingTargets.length > 0 ? startProgress?.("Pictures", pendingTargets.length) : undefined;

  async function buildTarget(target: Target): Promise<void> {
    try {
      const { files, edgeColors } = await target.render();
      writeOutputFiles(files, assetsDirectory);
      manifest[target.kind][target.name] = { sourceHash: target.sourceHash, ...edgeColors };
    } catch (error) {
      renderErrors.push({ ...target.location, message: `${target.name}: ${getErrorMessage(error)}` });
    }
    progressBar?.increment();
  }
  await pMap(pendingTargets, buildTarget, { concurrency: availableParallelism() });
  progressBar?.stop();

  const prunedManifest = pruneManifest(manifest, targets);
  writeOutputFiles(
    {
      [MANIFEST_PATH]: `${JSON.stringify(prunedManifest, null, 2)}\n`,
      [INDEX_MODULE_PATH]: generateIndexModule(prunedManifest),
    },
    assetsDirectory,
  );
  const unusedFiles = listUnusedOutputFiles(targets, assetsDirectory);
  for (const file of unusedFiles) {
    rmSync(file);
  }

  assertNoErrors(renderErrors);
  return {
    renderedCount: pendingTargets.length,
    unchangedCount: targets.length - pendingTargets.length,
    deletedFileCount: unusedFiles.length,
  };
}

/** Returns the entries of `manifest` that belong to `targets`, sorted by name. */
function pruneManifest(manifest: Manifest, targets: Target[]): Manifest {
  const prunedManifest = createEmptyManifest();
  for (const { kind, name } of targets.toSorted((a, b) => a.name.localeCompare(b.name, "en"))) {
    const entry = manifest[kind][name];
    if (entry) {
      prunedManifest[kind][name] = entry;
    }
  }
  return prunedManifest;
}
