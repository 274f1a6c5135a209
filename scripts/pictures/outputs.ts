import { existsSync } from "node:fs";
import path from "node:path";

import { listFiles } from "../content/list-files";
import { INDEX_MODULE_PATH } from "./index-module";
import { type Manifest, MANIFEST_PATH } from "./manifest";
import type { Target } from "./targets";

export function getTargetStatus(
  target: Target,
  manifest: Manifest,
  assetsDirectory: string,
): "current" | "missing" | "stale" {
  if (!target.outputPaths.every((outputPath) => existsSync(path.join(assetsDirectory, outputPath)))) {
    return "missing";
  }
  return manifest[target.kind][target.name]?.sourceHash === target.sourceHash ? "current" : "stale";
}

export function listOutputFiles(assetsDirectory: string): string[] {
  return ["pictures", "app"].flatMap((directoryName) => listFiles(path.join(assetsDirectory, directoryName)));
}

export function listUnusedOutputFiles(targets: Target[], assetsDirectory: string): string[] {
  const outputPaths = [MANIFEST_PATH, INDEX_MODULE_PATH, ...targets.flatMap((target) => target.outputPaths)];
  const expectedFiles = new Set(outputPaths.map((outputPath) => path.join(assetsDirectory, outputPath)));
  return listOutputFiles(assetsDirectory).filter((file) => !expectedFiles.has(file));
}
