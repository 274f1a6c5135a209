import { mkdirSync } from "node:fs";
import { availableParallelism } from "node:os";
import path from "node:path";

import { Piscina } from "piscina";

import { getRequired } from "@/lib/collections";
import { LEADING_SILENCE_MS, TRAILING_SILENCE_MS } from "@/lib/pack/clip-silence";
import { devDependencies } from "@/package.json";

import { startProgressBar } from "../../progress-bar";
import { hashBytes, hashFiles } from "../hash";
import { type ClipCache, readClipCache, writeClipCache } from "./clip-cache";
import type { Clip, ClipRequest } from "./clip-requests";
import type { ClipTask } from "./clip-worker";

/** An interrupted build loses at most this much work. */
const CACHE_WRITE_INTERVAL_MS = 2000;
/** Starting a worker costs about as much time as building this many clips. */
const MIN_CLIPS_PER_WORKER = 20;

/** Builds each clip of `requests` that `cacheFile` lacks, and returns every clip by name. */
export async function buildClips(
  requests: Map<string, ClipRequest>,
  audioDirectory: string,
  cacheFile: string,
): Promise<Map<string, Clip>> {
  mkdirSync(audioDirectory, { recursive: true });
  const cache = readClipCache(cacheFile, audioDirectory);
  const synthesisHash = hashToolchain("synthesizer.ts", devDependencies["@echogarden/espeak-ng-emscripten"]);
  const recordingHash = hashToolchain("wav.ts", devDependencies.wavefile);
  const jobs = [...requests].map(([name, request]) => ({
    name,
    request,
    inputHash: hashBytes(("wavPath" in request ? recordingHash : synthesisHash) + JSON.stringify(request)),
  }));

  const uncachedJobs = jobs.filter(({ inputHash }) => !cache.has(inputHash));
  if (uncachedJobs.length > 0) {
    const timer = setInterval(() => writeClipCache(cacheFile, cache), CACHE_WRITE_INTERVAL_MS);
    try {
      await fillCache(cache, new Map(uncachedJobs.map((job) => [job.inputHash, job.request])), audioDirectory);
    } finally {
      clearInterval(timer);
      writeClipCache(cacheFile, cache);
    }
  }
  return new Map(jobs.map(({ name, inputHash }) => [name, getRequired(cache, inputHash)]));
}

async function fillCache(cache: ClipCache, requests: Map<string, ClipRequest>, audioDirectory: string): Promise<void> {
  const threadCount = Math.min(availableParallelism(), Math.ceil(requests.size / MIN_CLIPS_PER_WORKER));
  const pool = new Piscina<ClipTask, Clip>({
    filename: path.join(__dirname, "clip-worker.cjs"),
    minThreads: threadCount,
    maxThreads: threadCount,
  });
  const progressBar = startProgressBar("Clips", requests.size);
  try {
    await Promise.all(
      [...requests].map(async ([inputHash, request]) => {
        cache.set(inputHash, await pool.run({ request, audioDirectory }));
        progressBar.increment();
      }),
    );
  } finally {
    progressBar.stop();
    await pool.destroy();
  }
}

/** Hashes the code and the library versions that determine a clip's bytes. */
function hashToolchain(speechFileName: string, speechLibraryVersion: string): string {
  const files = ["speech.ts", "encoder.ts", speechFileName].map((name) => path.join(__dirname, name));
  return [hashFiles(files), LEADING_SILENCE_MS, TRAILING_SILENCE_MS, speechLibraryVersion, devDependencies["wasm-media-encoders"]].join();
}
