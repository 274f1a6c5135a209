import { Unzip } from "fflate";

import { formatKey } from "../pack/keys";
import { DownloadError } from "./download-error";

export type ComputeSha256 = (bytes: Uint8Array<ArrayBuffer>) => Promise<ArrayBuffer>;

/** Returns the clip in one zip entry. fflate checks no CRC, so the clip is checked against `audioKey` instead. */
export async function unpackClip(
  entryBytes: Uint8Array,
  audioKey: string,
  computeSha256: ComputeSha256,
): Promise<Uint8Array> {
  const clipBytes = extractEntry(entryBytes);
  if (!clipBytes || formatKey(formatHex(await computeSha256(clipBytes)), "mp3") !== audioKey) {
    throw new DownloadError("damaged", `The archive entry ${audioKey} does not match its key.`);
  }
  return clipBytes;
}

function extractEntry(entryBytes: Uint8Array): Uint8Array<ArrayBuffer> | undefined {
  let clipBytes: Uint8Array<ArrayBuffer> | undefined;
  const unzip = new Unzip((file) => {
    // A stored entry that is pushed whole arrives synchronously, in one piece.
    file.ondata = (error, data) => {
      clipBytes = error ? undefined : data.slice();
    };
    file.start();
  });
  try {
    unzip.push(entryBytes, true);
  } catch {
    return undefined;
  }
  return clipBytes;
}

function formatHex(digest: ArrayBuffer): string {
  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, "0")).join("");
}
