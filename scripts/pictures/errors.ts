import path from "node:path";

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Wraps `cause` in an error whose message starts with `filePath`. */
export function createFileError(filePath: string, cause: unknown): Error {
  return new Error(`${path.relative(process.cwd(), filePath)}: ${getErrorMessage(cause)}`, { cause });
}
