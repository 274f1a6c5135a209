import { writeFileSync } from "node:fs";
import path from "node:path";

import { createTemporaryDirectory } from "@/test/temporary-directory";
import { createWav, TONE_AMPLITUDE, TONE_FREQUENCY_HZ, type WavOptions } from "@/test/wav-file";

import { SAMPLE_RATE } from "./speech";
import { readWavSamples } from "./wav";

const wavPath = path.join(createTemporaryDirectory(), "tone.wav");

/** Returns the root mean square difference between `samples` and the tone of `createWav`. */
function measureToneError(samples: Float32Array): number {
  const squaredErrors = samples.map(
    (sample, index) => (sample - TONE_AMPLITUDE * Math.sin((2 * Math.PI * TONE_FREQUENCY_HZ * index) / SAMPLE_RATE)) ** 2,
  );
  return Math.sqrt(squaredErrors.reduce((sum, error) => sum + error) / samples.length);
}

describe("readWavSamples", () => {
  it.each<WavOptions>([
    { sampleRate: 16_000 },
    { sampleRate: 22_050 },
    { sampleRate: 44_100 },
    { sampleRate: 48_000, bitDepth: 24, channelCount: 2 },
    { sampleRate: 96_000, bitDepth: 32 },
    { bitDepth: 8 },
    { bitDepth: 32, isFloat: true },
    { bitDepth: 64, isFloat: true },
    { bitDepth: 24, isExtensible: true },
    { bitDepth: 32, isExtensible: true },
    { bitDepth: 32, isExtensible: true, isFloat: true, channelCount: 2 },
  ])("keeps the length, pitch and level of %j", (options) => {
    writeFileSync(wavPath, createWav({ ...options, durationMs: 200 }));

    const samples = readWavSamples(wavPath);

    expect(samples.length / SAMPLE_RATE).toBeCloseTo(0.2, 3);
    expect(measureToneError(samples)).toBeLessThan(0.05);
  });
});
