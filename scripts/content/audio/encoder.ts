import { createMp3Encoder } from "wasm-media-encoders";

import { LEADING_SILENCE_MS, TRAILING_SILENCE_MS } from "@/lib/pack/clip-silence";
import type { TimeSpan } from "@/lib/pack/schema";

import { SAMPLE_RATE, type Speech } from "./speech";

/** A constant bit rate, because players report a wrong duration for a variable one. */
const BITRATE_KBPS = 32;
/** The silence that LAME and the decoder insert before the first input sample. */
const CODEC_DELAY_SAMPLES = 1105;

export interface EncodedSpeech {
  bytes: Uint8Array;
  /** The time span of each token in the decoded clip. */
  times: TimeSpan[];
}

export async function loadEncoder(): Promise<(speech: Speech) => EncodedSpeech> {
  const encoder = await createMp3Encoder();

  return ({ samples, times }) => {
    const leadingSampleCount = countSamples(LEADING_SILENCE_MS) - CODEC_DELAY_SAMPLES;
    const paddedSamples = new Float32Array(leadingSampleCount + samples.length + countSamples(TRAILING_SILENCE_MS));
    paddedSamples.set(samples, leadingSampleCount);

    encoder.configure({ channels: 1, sampleRate: SAMPLE_RATE, outputSampleRate: SAMPLE_RATE, bitrate: BITRATE_KBPS });
    // `encode` returns a view of the encoder's memory, which `finalize` overwrites.
    const frames = encoder.encode([paddedSamples]).slice();
    return {
      bytes: Buffer.concat([frames, encoder.finalize()]),
      times: times.map(({ startMs, endMs }) => ({
        startMs: startMs + LEADING_SILENCE_MS,
        endMs: endMs + LEADING_SILENCE_MS,
      })),
    };
  };
}

function countSamples(durationMs: number): number {
  return Math.round((durationMs * SAMPLE_RATE) / 1000);
}
