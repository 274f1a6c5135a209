import { readFileSync } from "node:fs";
import path from "node:path";

import { listFiles } from "../content/list-files";
import { ROOT_DIRECTORY } from "../paths";

export const PLATFORMS = ["ios", "android"];

/** Lists the source files in the release bundle of `platform`, relative to the repository root. */
export function listBundleSources(platform: string): string[] {
  const bundleDirectory = path.join(ROOT_DIRECTORY, "dist/_expo/static/js", platform);
  const mapFiles = listFiles(bundleDirectory).filter((file) => file.endsWith(".map"));
  if (mapFiles.length === 0) {
    throw new Error(`${bundleDirectory} contains no source map. Run "npm run build".`);
  }
  return mapFiles
    .flatMap((file) => (JSON.parse(readFileSync(file, "utf8")) as { sources: string[] }).sources)
    .map((source) => source.replace(/^\//, ""));
}

/** Lists the directory of each npm package that has code in a release bundle. */
export function listBundledPackages(): string[] {
  const directories = PLATFORMS.flatMap(listBundleSources).flatMap(
    (source) => /^(.*\/)?node_modules\/(@[^/]+\/)?[^/]+/.exec(source)?.[0] ?? [],
  );
  return [...new Set(directories)].sort();
}

export function getPackageName(packageDirectory: string): string {
  return packageDirectory.replace(/.*node_modules\//, "");
}
