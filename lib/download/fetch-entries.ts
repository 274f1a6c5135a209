import type { ArchiveEntry } from "../pack/schema";
import { planRanges } from "./archive-ranges";
import { type ArchiveSource, readArchiveRange } from "./archive-reader";

// `fetch` on a phone buffers without backpressure. The product of these two bounds both the memory in use and the
// bytes that an interruption loses.
const MAX_RANGE_BYTES = 256 * 1024;
const MAX_PARALLEL_REQUESTS = 3;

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
  const controller = new AbortController();
  const errors: unknown[] = [];

  async function fetchPendingRanges(): Promise<void> {
    while (!signal.aborted && errors.length === 0) {
      const range = pendingRanges.shift();
      if (!range) {
        return;
      }
      await readArchiveRange(source, range, controller.signal, async (reader) => {
        const coveredRanges = reader.isWholeArchive ? [range, ...pendingRanges.splice(0)] : [range];
        for (const entry of coveredRanges.flatMap((coveredRange) => coveredRange.entries)) {
          await storeEntry(entry, await reader.readBytes(entry.start, entry.end));
        }
      });
    }
  }

  signal.addEventListener("abort", () => controller.abort());
  await Promise.all(
    Array.from({ length: MAX_PARALLEL_REQUESTS }, () =>
      fetchPendingRanges().catch((error: unknown) => {
        errors.push(error);
        controller.abort();
      }),
    ),
  );
  if (errors.length > 0) {
    throw errors[0];
  }
}
