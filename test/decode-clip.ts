import assert from "node:assert";
import { readFileSync } from "node:fs";

import { MPEGDecoder } from "mpg123-decoder";

/** Decodes the MP3 file at `filePath` with a decoder that is independent of the encoder. */
export async function decodeClip(filePath: string) {
  const decoder = new MPEGDecoder();
  await decoder.ready;
  const { channelData, sampleRate, errors } = decoder.decode(new Uint8Array(readFileSync(filePath)));
  decoder.free();
  assert(errors.length === 0, `${filePath} does not decode: ${errors[0]?.message}`);

  const samples = channelData[0]!;
  const samplesPerMs = sampleRate / 1000;
  return {
    durationMs: samples.length / samplesPerMs,
    /** Returns the largest amplitude, from 0 to 1, between `startMs` and `endMs`. */
    measurePeak: (startMs: number, endMs: number) =>
      samples
        .subarray(startMs * samplesPerMs, endMs * samplesPerMs)
        .reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0),
  };
}
