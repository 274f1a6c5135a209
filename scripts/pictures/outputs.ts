import { existsSync, mkdirSync, writeFileSync } from "node:fs";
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

/** Writes `files`, whose keys are paths relative to `assetsDirectory`. */
export function writeOutputFiles(files: Record<string, Buffer | string>, assetsDirectory: string): void {
  for (const [outputPath, contents] of Object.entries(files)) {
    const file = path.join(assetsDirectory, outputPath);
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, contents);
  }
}
