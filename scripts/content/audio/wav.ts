import { readFileSync } from "node:fs";

import { WaveFile } from "wavefile";

import { SAMPLE_RATE } from "./speech";

const FORMAT_TAGS = { pcm: 1, float: 3, extensible: 0xfffe };

/** The fields of `WaveFile.fmt` and `WaveFile.data` in use, which the library types as `object`. */
interface WaveChunks {
  fmt: { audioFormat: number; subformat: number[]; numChannels: number; sampleRate: number; byteRate: number };
  data: { chunkSize: number; samples: Uint8Array };
}

function openWav(filePath: string): WaveFile & WaveChunks {
  const wav = new WaveFile(readFileSync(filePath)) as WaveFile & WaveChunks;
  const isExtensible = wav.fmt.audioFormat === FORMAT_TAGS.extensible;
  const formatTag = isExtensible ? wav.fmt.subformat[0] : wav.fmt.audioFormat;
  if (formatTag !== FORMAT_TAGS.pcm && formatTag !== FORMAT_TAGS.float) {
    throw new Error(`Format tag ${formatTag} is compressed. Export it as PCM or float`);
  }
  if (wav.data.samples.length < wav.data.chunkSize) {
    throw new Error(`It is truncated to ${wav.data.samples.length} of ${wav.data.chunkSize} data bytes`);
  }
  // The library ignores the subformat, and would read these samples as integers.
  if (isExtensible && formatTag === FORMAT_TAGS.float) {
    wav.fmt.audioFormat = formatTag;
    wav.fromBuffer(wav.toBuffer());
  }
  return wav;
}

/** Throws if the file is not a PCM or float WAV file. */
export function readWavDurationMs(filePath: string): number {
  const { fmt, data } = openWav(filePath);
  return Math.ceil((data.samples.length * 1000) / fmt.byteRate);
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
