import type { TimeSpan } from "@/lib/pack/schema";

export const TONE_AMPLITUDE = 0.5;
export const TONE_FREQUENCY_HZ = 440;

const PCM_FORMAT_TAG = 1;
const FLOAT_FORMAT_TAG = 3;
const EXTENSIBLE_FORMAT_TAG = 0xfffe;
const SUBFORMAT_GUID_SUFFIX = Buffer.from("000000001000800000aa00389b71", "hex");

export interface WavOptions {
  durationMs?: number;
  /** The spans that contain a tone. The rest is silent. */
  tones?: TimeSpan[];
  sampleRate?: number;
  bitDepth?: number;
  channelCount?: number;
  isFloat?: boolean;
  isExtensible?: boolean;
  formatTag?: number;
}

/** Encodes a WAV file without the library under test, which cannot write every layout that recorders do. */
export function createWav({
  durationMs = 1000,
  tones = [{ startMs: 0, endMs: durationMs }],
  sampleRate = 44_100,
  bitDepth = 16,
  channelCount = 1,
  isFloat = false,
  isExtensible = false,
  formatTag = isFloat ? FLOAT_FORMAT_TAG : PCM_FORMAT_TAG,
}: WavOptions = {}): Buffer {
  const samples = Array.from({ length: Math.round((durationMs * sampleRate) / 1000) * channelCount }, (_, index) => {
    const timeMs = (Math.floor(index / channelCount) * 1000) / sampleRate;
    const amplitude = tones.some(({ startMs, endMs }) => startMs <= timeMs && timeMs < endMs) ? TONE_AMPLITUDE : 0;
    return encodeSample(amplitude * Math.sin((2 * Math.PI * TONE_FREQUENCY_HZ * timeMs) / 1000), bitDepth, isFloat);
  });
  const frameBytes = (channelCount * bitDepth) / 8;
  const format = [
    encodeInteger(isExtensible ? EXTENSIBLE_FORMAT_TAG : formatTag, 2),
    encodeInteger(channelCount, 2),
    encodeInteger(sampleRate, 4),
    encodeInteger(sampleRate * frameBytes, 4),
    encodeInteger(frameBytes, 2),
    encodeInteger(bitDepth, 2),
  ];
  if (isExtensible) {
    const channelMask = encodeInteger(2 ** channelCount - 1, 4);
    const extension = [encodeInteger(bitDepth, 2), channelMask, encodeInteger(formatTag, 2), SUBFORMAT_GUID_SUFFIX];
    format.push(encodeInteger(Buffer.concat(extension).length, 2), ...extension);
  }
  return createChunk("RIFF", [Buffer.from("WAVE"), createChunk("fmt ", format), createChunk("data", samples)]);
}

function encodeSample(sample: number, bitDepth: number, isFloat: boolean): Buffer {
  const bytes = Buffer.alloc(bitDepth / 8);
  if (isFloat) {
    bytes[bitDepth === 32 ? "writeFloatLE" : "writeDoubleLE"](sample);
  } else if (bitDepth === 8) {
    // 8-bit PCM is unsigned.
    bytes.writeUInt8(Math.round((sample + 1) * 128));
  } else {
    bytes.writeIntLE(Math.round(sample * 2 ** (bitDepth - 1)), 0, bytes.length);
  }
  return bytes;
}

function encodeInteger(value: number, byteCount: number): Buffer {
  const bytes = Buffer.alloc(byteCount);
  bytes.writeUIntLE(value, 0, byteCount);
  return bytes;
}

function createChunk(id: string, parts: Buffer[]): Buffer {
  const body = Buffer.concat(parts);
  return Buffer.concat([Buffer.from(id), encodeInteger(body.length, 4), body, Buffer.alloc(body.length % 2)]);
}
