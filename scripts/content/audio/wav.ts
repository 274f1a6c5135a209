import { readFileSync } from "node:fs";

import { WaveFile } from "wavefile";

import { SAMPLE_RATE } from "./speech";

/** The fields of `WaveFile.fmt` and `WaveFile.data` in use, which the library types as `object`. */
interface WaveChunks {
  fmt: { numChannels: number; sampleRate: number; byteRate: number };
  data: { samples: Uint8Array };
}

function openWav(filePath: string): WaveFile & WaveChunks {
  return new WaveFile(readFileSync(filePath)) as WaveFile & WaveChunks;
}

/** Throws if the file is not a WAV file. */
export function readWavDurationMs(filePath: string): number {
  const { fmt, data } = openWav(filePath);
  return Math.ceil((data.samples.length / fmt.byteRate) * 1000);
}

/** Reads a WAV file of any rate, depth and channel count as mono samples at `SAMPLE_RATE`. */
export function readWavSamples(filePath: string): Float32Array {
  const wav = openWav(filePath);
  wav.toBitDepth("32f");
  if (wav.fmt.sampleRate !== SAMPLE_RATE) {
    wav.toSampleRate(SAMPLE_RATE);
  }
  const channelCount = wav.fmt.numChannels;
  const interleavedSamples = wav.getSamples(true);
  return Float32Array.from({ length: interleavedSamples.length / channelCount }, (_, frameIndex) => {
    const frame = interleavedSamples.subarray(frameIndex * channelCount, (frameIndex + 1) * channelCount);
    return frame.reduce((sum, sample) => sum + sample) / channelCount;
  });
}
