import { type EnvironmentVariables, startScriptProcess } from "./script-process";

export interface ServerProcess {
  url: string;
  pid: number;
  /** Everything that the server has written to standard output and standard error so far. */
  readonly logs: string;
  /** Sends `signal`, SIGTERM by default, and resolves to the exit code. Safe to call again. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/**
 * Starts server/main.ts on a free loopback port, and resolves once it listens.
 * It has no database unless `settings` has `DATABASE_URL`, and serves build/content unless it has `CONTENT_DIR`.
 */
export async function startServerProcess(settings: EnvironmentVariables = {}): Promise<ServerProcess> {
  // The address is read from a log line of level "info".
  const environment = { HOST: "127.0.0.1", PORT: "0", ...settings, LOG_LEVEL: "info" };
  const { child, output, result } = startScriptProcess("server/main.ts", [], environment);

  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on("data", function findUrl() {
      const address = /Server listening at (http:[^"]+)"/.exec(output.stdout)?.[1];
      if (address !== undefined) {
        child.stdout.off("data", findUrl);
        resolve(address);
      }
    });
    result.then(
      ({ exitCode, stderr }) => reject(new Error(`The server exited with code ${exitCode}: ${stderr}`)),
      reject,
    );
  });

  return {
    url,
    pid: child.pid!,
    get logs() {
      return output.stdout + output.stderr;
    },
    async stop(signal) {
      child.kill(signal);
      return (await result).exitCode;
    },
  };
}
