import { readFileSync } from "node:fs";
import path from "node:path";

import { groupByKey, indexById } from "@/lib/collections";
import { splitTokens } from "@/lib/georgian/tokens";
import type { TimeSpan } from "@/lib/pack/schema";

import { type ContentError, getErrorMessage } from "../content-error";
import { hashBytes } from "../hash";
import { listFiles } from "../list-files";
import { parseLabels } from "./labels";
import { readWavDurationMs } from "./wav";

const MAX_DURATION_MS = 30_000;
const FILE_NAME_PATTERN = /^[^.]+(\.slow)?\.(wav|txt)$/i;

export interface Recording {
  wavPath: string;
  wavHash: string;
  times: TimeSpan[];
}

interface SpokenEntries {
  phrases: { id: string; ka: string }[];
  words: { id: string; ka: string }[];
  /** False when a source file is unreadable, so that an unknown id may be valid. */
  hasAllEntries: boolean;
}

/** Reads `<id>.wav` and `<id>.slow.wav` files with their labels, keyed by clip name. File names ignore case. */
export function readRecordings(
  recordingDirectory: string,
  { phrases, words, hasAllEntries }: SpokenEntries,
): { recordings: Map<string, Recording>; errors: ContentError[] } {
  const phrasesById = indexById(phrases);
  const wordsById = indexById(words);
  const recordings = new Map<string, Recording>();
  const errors: ContentError[] = [];
  const addError = (file: string, message: string): void => void errors.push({ file, line: 1, message });

  const files = listFiles(recordingDirectory);
  const filesByName = groupByKey(files, (file) => path.basename(file).toLowerCase());
  for (const file of files) {
    const { base: fileName, name: clipName, ext: extension } = path.parse(file.toLowerCase());
    const id = path.basename(clipName, ".slow");
    const entry = phrasesById.get(id) ?? wordsById.get(id);
    if (!FILE_NAME_PATTERN.test(fileName)) {
      addError(file, "Expected <id>.wav, <id>.slow.wav or a .txt label file of either.");
    } else if (filesByName.get(fileName)?.[0] !== file) {
      addError(file, `Another file under recordings/ is also named ${fileName}.`);
    } else if (!filesByName.has(`${clipName}.wav`)) {
      addError(file, `The recording ${clipName}.wav is missing.`);
    } else if (!entry && hasAllEntries) {
      addError(file, `No phrase or word has the id "${id}".`);
    } else if (wordsById.has(id) && clipName !== id) {
      addError(file, `"${id}" is a word. Only a phrase can have a slow recording.`);
    } else if (entry && extension === ".wav") {
      const result = readTimes(file, filesByName.get(`${clipName}.txt`)?.[0], entry.ka);
      errors.push(...result.errors);
      recordings.set(clipName, { wavPath: file, wavHash: hashBytes(readFileSync(file)), times: result.times });
    }
  }
  return { recordings, errors };
}

function readTimes(wavPath: string, labelPath: string | undefined, georgian: string): { times: TimeSpan[]; errors: ContentError[] } {
  const rejectWav = (message: string): ReturnType<typeof readTimes> => ({
    times: [],
    errors: [{ file: wavPath, line: 1, message }],
  });

  let durationMs: number;
  try {
    durationMs = readWavDurationMs(wavPath);
  } catch (error) {
    return rejectWav(`The file is not a readable WAV file (${getErrorMessage(error)}).`);
  }
  if (durationMs === 0 || durationMs > MAX_DURATION_MS) {
    return rejectWav(`The recording lasts ${durationMs} ms. Expected 1 to ${MAX_DURATION_MS} ms.`);
  }

  if (labelPath !== undefined) {
    const { times, errors } = parseLabels(new TextDecoder().decode(readFileSync(labelPath)), georgian, durationMs);
    return { times, errors: errors.map((error) => ({ ...error, file: labelPath })) };
  }
  return splitTokens(georgian).length === 1
    ? { times: [{ startMs: 0, endMs: durationMs }], errors: [] }
    : rejectWav(`The label file ${path.parse(wavPath).name}.txt is missing. "${georgian}" needs one label for each word.`);
}
