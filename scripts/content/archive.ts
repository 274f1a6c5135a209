import { zipSync } from "fflate";

import { formatKey } from "@/lib/pack/keys";
import type { ArchiveEntry } from "@/lib/pack/schema";

import { hashBytes } from "./hash";

/** The size of a zip local file header, without the file name. */
const LOCAL_HEADER_BYTES = 30;
/** Zip stores local time, so a date built from local fields gives the same bytes in every time zone. */
const ENTRY_DATE = new Date(2020, 0, 1, 12);

export interface Archive {
  key: string;
  bytes: Uint8Array;
  entries: ArchiveEntry[];
}

/** Zips `clips` without compression, so that any run of entries can be fetched and unpacked by its byte range. */
export function createArchive(clips: Map<string, Uint8Array>): Archive {
  const bytes = zipSync(Object.fromEntries(clips), { level: 0, mtime: ENTRY_DATE });
  const entries: ArchiveEntry[] = [];
  for (const [audioKey, clipBytes] of clips) {
    const start = entries.at(-1)?.end ?? 0;
    entries.push({ audioKey, start, end: start + LOCAL_HEADER_BYTES + audioKey.length + clipBytes.length });
  }
  return { key: formatKey(hashBytes(bytes), "zip"), bytes, entries };
}
