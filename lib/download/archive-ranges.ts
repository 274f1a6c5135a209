import type { ArchiveEntry } from "../pack/schema";

/** The bytes of the archive from `start` up to `end`, and the entries to unpack from them. */
export interface ArchiveRange {
  start: number;
  end: number;
  entries: ArchiveEntry[];
}

/** Groups adjacent `entries` into ranges of at most `maxRangeBytes`. A larger entry gets a range of its own. */
export function planRanges(entries: ArchiveEntry[], maxRangeBytes: number): ArchiveRange[] {
  const ranges: ArchiveRange[] = [];
  for (const entry of entries) {
    const lastRange = ranges.at(-1);
    if (lastRange?.end === entry.start && entry.end - lastRange.start <= maxRangeBytes) {
      lastRange.end = entry.end;
      lastRange.entries.push(entry);
    } else {
      ranges.push({ start: entry.start, end: entry.end, entries: [entry] });
    }
  }
  return ranges;
}
