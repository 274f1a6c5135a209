import type { ArchiveEntry } from "../pack/schema";
import { type ArchiveRange, planRanges } from "./archive-ranges";
import { type ArchiveReader, type ArchiveSource, readArchiveRange } from "./archive-reader";

// `fetch` on a phone buffers without backpressure. If the server honours ranges, the product of these two bounds both
// the memory in use and the bytes that an interruption loses.
const MAX_RANGE_BYTES = 256 * 1024;
export const MAX_PARALLEL_REQUESTS = 3;

/**
 * Passes the bytes of each of `entries` to `storeEntry` as they arrive. Stops early when `signal` aborts.
 * Settles only after every request and every `storeEntry` call has ended.
 */
export async function fetchEntries(
  source: ArchiveSource,
  entries: ArchiveEntry[],
  signal: AbortSignal,
  storeEntry: (entry: ArchiveEntry, entryBytes: Uint8Array) => Promise<void>,
): Promise<void> {
  const pendingRanges = planRanges(entries, MAX_RANGE_BYTES);
  const remainingEntries = new Set(entries);
  const errors: unknown[] = [];
  const errorController = new AbortController();
  const requestSignal = AbortSignal.any([signal, errorController.signal]);
  let isRangeIgnored = false;

  async function storeEntries(reader: ArchiveReader, readerEntries: ArchiveEntry[]): Promise<void> {
    for (const entry of readerEntries) {
      await storeEntry(entry, await reader.readBytes(entry.start, entry.end));
      remainingEntries.delete(entry);
    }
  }

  function takeNextRange(): ArchiveRange | undefined {
    return requestSignal.aborted || isRangeIgnored ? undefined : pendingRanges.shift();
  }

  async function fetchPendingRanges(): Promise<void> {
    for (let range = takeNextRange(); range; range = takeNextRange()) {
      const rangeEntries = range.entries;
      await readArchiveRange(source, range, requestSignal, async (reader) => {
        if (reader.isWholeArchive) {
          isRangeIgnored = true;
        } else {
          await storeEntries(reader, rangeEntries);
        }
      });
    }
  }

  await Promise.all(
    Array.from({ length: MAX_PARALLEL_REQUESTS }, () =>
      fetchPendingRanges().catch((error: unknown) => {
        errors.push(error);
        errorController.abort();
      }),
    ),
  );
  if (errors.length > 0) {
    throw errors[0];
  }

  // Parallel requests would each receive the whole archive, so one request replaces them.
  if (isRangeIgnored && !signal.aborted) {
    const wholeRange = { start: 0, end: source.totalBytes };
    await readArchiveRange(source, wholeRange, signal, (reader) => storeEntries(reader, [...remainingEntries]));
  }
}
