import type { BuildOptions } from "@/scripts/content/build-content";

import { type EnvironmentVariables, startScriptProcess } from "./script-process";

export interface CliOptions extends BuildOptions {
  /** `DATABASE_URL` and `CONTENT_DIR` are unset unless they are given here. */
  environment?: EnvironmentVariables;
}

/** Runs `npm run content -- <args>`, and resolves to `{ exitCode, stdout, stderr }` whatever the exit code. */
export function runContentCli(args: string[], options: CliOptions) {
  return startCliProcess("content", args, options).result;
}

/** Runs `npm run editor -- <args>`, and resolves to `{ exitCode, stdout, stderr }` whatever the exit code. */
export function runEditorCli(args: string[], options: CliOptions) {
  return startCliProcess("editor", args, options).result;
}

export function startCliProcess(name: "content" | "editor", args: string[], options: CliOptions) {
  const { sourceDirectory, buildDirectory, environment } = options;
  const directoryArgs = ["--source-directory", sourceDirectory, "--build-directory", buildDirectory];
  return startScriptProcess(`scripts/${name}/cli.ts`, [...directoryArgs, ...args], environment);
}
