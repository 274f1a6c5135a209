import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { splitTokens } from "@/lib/georgian/tokens";
import type { TimeSpan } from "@/lib/pack/schema";

import type { ContentError } from "../content-error";
import { hashBytes } from "../hash";
import { listFiles } from "../list-files";
import { parseLabels } from "./labels";
import { readWavDurationMs } from "./wav";

const MAX_DURATION_MS = 30_000;
const FILE_NAME_PATTERN = /^(?<name>(?<id>[^.]+)(\.slow)?)\.(?<extension>wav|txt)$/i;

export interface Recording {
  wavPath: string;
  wavHash: string;
  times: TimeSpan[];
}

/** Reads `<id>.wav` and `<id>.slow.wav` files with their labels, keyed by file name without the extension. */
export function readRecordings(
  recordingDirectory: string,
  entries: { id: string; ka: string }[],
): { recordings: Map<string, Recording>; errors: ContentError[] } {
  const georgianById = new Map(entries.map(({ id, ka }) => [id, ka]));
  const recordings = new Map<string, Recording>();
  const errors: ContentError[] = [];

  for (const file of listFiles(recordingDirectory)) {
    const { name = "", id = "", extension } = FILE_NAME_PATTERN.exec(path.basename(file))?.groups ?? {};
    const georgian = georgianById.get(id);
    if (extension === undefined) {
      errors.push({ file, line: 1, message: "Expected <id>.wav, <id>.slow.wav or a .txt label file of either." });
    } else if (georgian === undefined) {
      errors.push({ file, line: 1, message: `No phrase or word has the id "${id}".` });
    } else if (extension.toLowerCase() === "wav") {
      const result = readTimes(file, georgian);
      errors.push(...result.errors);
      if (recordings.has(name)) {
        errors.push({ file, line: 1, message: `Duplicate recording "${name}".` });
      }
      recordings.set(name, { wavPath: file, wavHash: hashBytes(readFileSync(file)), times: result.times });
    }
  }
  return { recordings, errors };
}

function readTimes(wavPath: string, georgian: string): { times: TimeSpan[]; errors: ContentError[] } {
  const rejectWav = (message: string): ReturnType<typeof readTimes> => ({
    times: [],
    errors: [{ file: wavPath, line: 1, message }],
  });

  let durationMs: number;
  try {
    durationMs = readWavDurationMs(wavPath);
  } catch (error) {
    return rejectWav(`The file is not a readable WAV file (${(error as Error).message}).`);
  }
  if (durationMs === 0 || durationMs > MAX_DURATION_MS) {
    return rejectWav(`The recording lasts ${durationMs} ms. Expected 1 to ${MAX_DURATION_MS} ms.`);
  }

  const labelPath = wavPath.replace(/wav$/i, "txt");
  if (existsSync(labelPath)) {
    const { times, errors } = parseLabels(new TextDecoder().decode(readFileSync(labelPath)), georgian, durationMs);
    return { times, errors: errors.map((error) => ({ ...error, file: labelPath })) };
  }
  return splitTokens(georgian).length === 1
    ? { times: [{ startMs: 0, endMs: durationMs }], errors: [] }
    : rejectWav(`The label file ${path.basename(labelPath)} is missing. "${georgian}" needs one label for each word.`);
}
