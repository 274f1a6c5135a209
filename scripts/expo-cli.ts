import { execFileSync } from "node:child_process";

import { ROOT_DIRECTORY } from "./paths";

export const EXPO_CLI_PATH = require.resolve("expo/bin/cli");

/** Runs an Expo command in the repository root. Throws if it fails. */
export function runExpo(commandArguments: string[]): void {
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...commandArguments], { cwd: ROOT_DIRECTORY, stdio: "inherit" });
}
