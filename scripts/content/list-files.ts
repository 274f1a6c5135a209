import { existsSync, readdirSync } from "node:fs";
import path from "node:path";

const SYSTEM_FILE_PATTERN = /^\.|~$|^(Thumbs\.db|desktop\.ini)$/;

/** Lists the files under `directory`, sorted, without hidden files and editor backups. */
export function listFiles(directory: string): string[] {
  if (!existsSync(directory)) {
    return [];
  }
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && !SYSTEM_FILE_PATTERN.test(entry.name))
    .map((entry) => path.join(entry.parentPath, entry.name))
    .sort();
}
