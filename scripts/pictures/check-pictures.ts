import { existsSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

import type { ContentError } from "../content/content-error";
import { DRAWING_KINDS, type DrawingLibrary } from "./drawing-library";
import { generateIndexModule, INDEX_MODULE_PATH } from "./index-module";
import { type Manifest, MANIFEST_PATH, readManifest } from "./manifest";
import { getTargetStatus, listOutputFiles, listUnusedOutputFiles } from "./outputs";
import type { PictureSources } from "./sources";
import { listTargets, type Target } from "./targets";

export const MAX_TOTAL_BYTES = 16_000_000;
const RENDER_HINT = "Run `npm run pictures`.";

/** Checks that the output in `assetsDirectory` matches `sources`, without rendering. */
export function checkPictures(sources: PictureSources, assetsDirectory: string): ContentError[] {
  const { targets, errors } = listTargets(sources);
  if (errors.length > 0) {
    // `targets` is incomplete, so the other checks would report files in use as unused.
    return errors;
  }
  const manifest = readManifest(assetsDirectory);
  return [
    ...findOutdatedPictures(targets, manifest, assetsDirectory),
    ...findUnusedPictures(targets, assetsDirectory),
    ...findUnusedDrawings(targets, sources.library),
    ...findIdenticalScenes(targets),
    ...checkIndexModule(manifest, assetsDirectory),
    ...checkTotalSize(assetsDirectory),
  ];
}

function findOutdatedPictures(targets: Target[], manifest: Manifest, assetsDirectory: string): ContentError[] {
  return targets.flatMap((target) => {
    const status = getTargetStatus(target, manifest, assetsDirectory);
    const message = `Picture "${target.name}" is ${status}. ${RENDER_HINT}`;
    return status === "current" ? [] : [{ ...target.location, message }];
  });
}

function findUnusedPictures(targets: Target[], assetsDirectory: string): ContentError[] {
  const message = `The picture is unused. ${RENDER_HINT}`;
  return listUnusedOutputFiles(targets, assetsDirectory).map((file) => ({ file, line: 1, message }));
}

function findUnusedDrawings(targets: Target[], library: DrawingLibrary): ContentError[] {
  const usedPaths = new Set(targets.flatMap(({ drawings }) => drawings).flatMap(({ sourcePaths }) => sourcePaths));
  return DRAWING_KINDS.flatMap((kind) => library.listNames(kind).map((name) => library.getPath(kind, name)))
    .filter((file) => !usedPaths.has(file))
    .map((file) => ({ file, line: 1, message: "No scene, word or icon uses this drawing." }));
}

function findIdenticalScenes(targets: Target[]): ContentError[] {
  const scenes = targets.filter(({ kind }) => kind === "scenes");
  return scenes.flatMap((scene, index) => {
    const original = scenes.slice(0, index).find(({ sourceHash }) => sourceHash === scene.sourceHash);
    return original
      ? [{ ...scene.location, message: `Scene "${scene.name}" is identical to "${original.name}".` }]
      : [];
  });
}

function checkIndexModule(manifest: Manifest, assetsDirectory: string): ContentError[] {
  const file = path.join(assetsDirectory, INDEX_MODULE_PATH);
  const isCurrent =
    existsSync(file) && readFileSync(file, "utf8").replaceAll("\r", "") === generateIndexModule(manifest);
  return isCurrent ? [] : [{ file, line: 1, message: `The module does not match the manifest. ${RENDER_HINT}` }];
}

function checkTotalSize(assetsDirectory: string): ContentError[] {
  const totalBytes = listOutputFiles(assetsDirectory).reduce((sum, file) => sum + statSync(file).size, 0);
  const message = `The pictures total ${totalBytes} bytes, which exceeds the limit of ${MAX_TOTAL_BYTES}.`;
  return totalBytes > MAX_TOTAL_BYTES ? [{ file: path.join(assetsDirectory, MANIFEST_PATH), line: 1, message }] : [];
}
