import { rejectOnAbort } from "../network/timeout";
import { DownloadError } from "./download-error";

/** A request that receives nothing for this long is aborted. */
export const STALL_TIMEOUT_MS = 15_000;

export interface ArchiveSource {
  url: string;
  totalBytes: number;
}

export interface ArchiveReader {
  /** True when the server or a proxy ignored the range and is sending the archive from its first byte. */
  isWholeArchive: boolean;
  /** Reads the archive's bytes from `start` up to `end`. Successive calls must move forward. */
  readBytes(start: number, end: number): Promise<Uint8Array>;
}

/** Requests `range` of the archive and passes the response to `consume`. The request ends when `consume` does. */
export async function readArchiveRange(
  source: ArchiveSource,
  range: { start: number; end: number },
  signal: AbortSignal,
  consume: (reader: ArchiveReader) => Promise<void>,
): Promise<void> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();

  async function awaitNetwork<Result>(operation: Promise<Result>): Promise<Result> {
    const stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
    try {
      return await rejectOnAbort(operation, controller.signal);
    } catch (error) {
      throw new DownloadError("connection", String(error));
    } finally {
      clearTimeout(stallTimer);
    }
  }

  signal.addEventListener("abort", abortRequest);
  try {
    // Without `cache-control`, a retry could read the same damaged bytes from the HTTP cache.
    const headers = { range: `bytes=${range.start}-${range.end - 1}`, "cache-control": "no-cache, no-store" };
    const response = await awaitNetwork(fetch(source.url, { headers, signal: controller.signal }));
    const bodyReader = getArchiveBody(response, source.totalBytes).getReader();
    const isWholeArchive = response.status === 200;
    const readChunk = async (): Promise<Uint8Array | undefined> => (await awaitNetwork(bodyReader.read())).value;
    await consume({ isWholeArchive, readBytes: createByteReader(readChunk, isWholeArchive ? 0 : range.start) });
    // Aborting a response that has not ended would close its keep-alive connection.
    if (!isWholeArchive) {
      await readChunk();
    }
  } finally {
    signal.removeEventListener("abort", abortRequest);
    abortRequest();
  }
}

function getArchiveBody({ status, headers, body }: Response, totalBytes: number): ReadableStream<Uint8Array> {
  if (status === 416) {
    throw new DownloadError("damaged", `The archive is shorter than ${totalBytes} bytes.`);
  }
  const isCaptivePortal = headers.get("content-type")?.startsWith("text/html") ?? false;
  if ((status !== 200 && status !== 206) || isCaptivePortal || !body) {
    throw new DownloadError("connection", `The response with status ${status} is not the archive.`);
  }
  const declaredBytes =
    status === 206 ? headers.get("content-range")?.match(/\/(\d+)$/)?.[1] : headers.get("content-length");
  if (Number(declaredBytes ?? totalBytes) !== totalBytes) {
    throw new DownloadError("damaged", `The archive has ${declaredBytes} bytes. Expected ${totalBytes}.`);
  }
  return body;
}

function createByteReader(
  readChunk: () => Promise<Uint8Array | undefined>,
  firstOffset: number,
): ArchiveReader["readBytes"] {
  let chunk: Uint8Array = new Uint8Array();
  let chunkOffset = firstOffset;

  return async (start, end) => {
    const bytes = new Uint8Array(end - start);
    let offset = start;
    while (offset < end) {
      if (offset < chunkOffset + chunk.length) {
        const part = chunk.subarray(offset - chunkOffset, end - chunkOffset);
        bytes.set(part, offset - start);
        offset += part.length;
      } else {
        const nextChunk = await readChunk();
        chunkOffset += chunk.length;
        if (!nextChunk) {
          throw new DownloadError("connection", `The response ended at byte ${chunkOffset}. Expected ${end}.`);
        }
        chunk = nextChunk;
      }
    }
    return bytes;
  };
}
