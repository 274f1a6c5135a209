import path from "node:path";

export interface SourceLocation {
  file: string;
  line: number;
}

export interface ContentError extends SourceLocation {
  message: string;
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Wraps `cause` in an error whose message starts with `filePath`. */
export function createFileError(filePath: string, cause: unknown): Error {
  return new Error(`${path.relative(process.cwd(), filePath)}: ${getErrorMessage(cause)}`, { cause });
}

export function formatLocation({ file, line }: SourceLocation): string {
  return `${path.relative(process.cwd(), file)}:${line}`;
}

/** Formats `errors` as `file:line: message` lines, sorted by location. */
export function formatErrors(errors: readonly ContentError[]): string {
  return [...errors]
    .sort((a, b) => a.file.localeCompare(b.file) || a.line - b.line)
    .map((error) => `${formatLocation(error)}: ${error.message}`)
    .join("\n");
}

/** Throws one `Error` that lists all of `errors`, unless there are none. */
export function assertNoErrors(errors: readonly ContentError[]): void {
  if (errors.length > 0) {
    const summary = errors.length === 1 ? "1 content error" : `${errors.length} content errors`;
    throw new Error(`${formatErrors(errors)}\n${summary}`);
  }
}
