import { spawn } from "node:child_process";
import { once } from "node:events";

import { ROOT_DIRECTORY } from "@/scripts/paths";

export type EnvironmentVariables = Record<string, string>;

/** An empty value counts as unset, so these hide the developer's own settings, including those in `.env`. */
const CLEARED_SETTINGS = { DATABASE_URL: "", CONTENT_DIR: "", TRUSTED_PROXIES: "", REPORTS_PER_MINUTE: "" };

/** Runs the TypeScript file `scriptPath`, relative to the repository root, in one child process. */
export function startScriptProcess(scriptPath: string, args: string[], environment: EnvironmentVariables = {}) {
  const child = spawn(process.execPath, ["--import", "tsx", scriptPath, ...args], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...CLEARED_SETTINGS, ...environment },
    stdio: ["ignore", "pipe", "pipe"],
  });
  const output = { stdout: "", stderr: "" };
  for (const streamName of ["stdout", "stderr"] as const) {
    child[streamName].setEncoding("utf8").on("data", (text: string) => (output[streamName] += text));
  }
  /** Resolves once the process has exited and its output is complete. */
  const result = once(child, "close").then(() => ({ ...output, exitCode: child.exitCode }));
  return { child, output, result };
}
