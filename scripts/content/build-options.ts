import path from "node:path";

import type { Command } from "commander";

import { BUILD_DIRECTORY, SOURCE_DIRECTORY } from "../paths";

/** Adds the options that make up `BuildOptions` to `command`. */
export function addBuildOptions(command: Command): Command {
  return command
    .option("--source-directory <path>", "the content sources", path.relative(".", SOURCE_DIRECTORY))
    .option("--build-directory <path>", "the build output", path.relative(".", BUILD_DIRECTORY));
}
