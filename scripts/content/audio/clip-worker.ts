import path from "node:path";

import writeFileAtomic from "write-file-atomic";

import { formatKey } from "@/lib/pack/keys";

import { hashBytes } from "../hash";
import type { Clip, ClipRequest } from "./clip-requests";
import { loadEncoder } from "./encoder";
import { loadSynthesizer } from "./synthesizer";
import { readWavSamples } from "./wav";

const toolsPromise = Promise.all([loadSynthesizer(), loadEncoder()]);

export interface ClipTask {
  request: ClipRequest;
  audioDirectory: string;
}

/** Runs in a worker thread: writes the clip for `request` into `audioDirectory`. */
export async function writeClip({ request, audioDirectory }: ClipTask): Promise<Clip> {
  const [synthesizeSpeech, encodeSpeech] = await toolsPromise;
  const { bytes, times } = encodeSpeech(
    "wavPath" in request
      ? { samples: readWavSamples(request.wavPath), times: request.times }
      : synthesizeSpeech(request.text, request.wordsPerMinute),
  );
  const audioKey = formatKey(hashBytes(bytes), "mp3");
  writeFileAtomic.sync(path.join(audioDirectory, audioKey), Buffer.from(bytes), { fsync: false });
  return { audioKey, times };
}
