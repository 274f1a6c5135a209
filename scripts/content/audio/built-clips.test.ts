import path from "node:path";

import fc from "fast-check";

import { decodeClip } from "@/test/decode-clip";

import { BUILD_DIRECTORY } from "../../paths";
import { readCurrentPack } from "../content-directory";

const SILENCE_PEAK = 0.01;
const SPEECH_PEAK = 0.1;
/** One frame at 30 frames a second. */
const TOLERANCE_MS = 33;

const contentDirectory = path.join(BUILD_DIRECTORY, "content");
const { phrases, words } = readCurrentPack(contentDirectory);

/** Runs `checkClip` on the decoded clips of a seeded sample of `entries`. */
function checkSample<Entry extends { audioKey: string }>(
  entries: Entry[],
  checkClip: (clip: Awaited<ReturnType<typeof decodeClip>>, entry: Entry) => void,
) {
  const property = fc.asyncProperty(fc.constantFrom(...entries), async (entry) => {
    checkClip(await decodeClip(path.join(contentDirectory, "audio", entry.audioKey)), entry);
  });
  return fc.assert(property, { seed: 1, numRuns: 50, unbiased: true });
}

describe.each([
  ["phrase", phrases],
  ["word", words],
])("a built %s clip", (_kind, entries: { audioKey: string }[]) => {
  it("has 150 ms of silence before the speech and 200 ms after it", () =>
    checkSample(entries, ({ measurePeak, durationMs }) => {
      expect(measurePeak(0, 150)).toBeLessThan(SILENCE_PEAK);
      expect(measurePeak(150, durationMs - 200)).toBeGreaterThan(SPEECH_PEAK);
      expect(measurePeak(durationMs - 200, durationMs)).toBeLessThan(SILENCE_PEAK);
    }));
});

describe("the word times of built phrases", () => {
  it("are in order and never overlap", () => {
    const unorderedPhrases = phrases.filter(({ tokens }) =>
      tokens.some(({ startMs, endMs }, index) => endMs <= startMs || startMs < (tokens[index - 1]?.endMs ?? 0)),
    );

    expect(unorderedPhrases).toEqual([]);
  });

  it("each contain speech", () =>
    checkSample(phrases, ({ measurePeak }, { tokens }) => {
      expect(Math.min(...tokens.map(({ startMs, endMs }) => measurePeak(startMs, endMs)))).toBeGreaterThan(SPEECH_PEAK);
    }));

  it("start where the sound starts", () =>
    checkSample(phrases, ({ measurePeak }, { tokens }) => {
      const { startMs } = tokens[0]!;

      expect(measurePeak(0, startMs - TOLERANCE_MS)).toBeLessThan(SILENCE_PEAK);
      expect(measurePeak(0, startMs + TOLERANCE_MS)).toBeGreaterThan(SILENCE_PEAK);
    }));

  it("end where the sound ends", () =>
    checkSample(phrases, ({ measurePeak, durationMs }, { tokens }) => {
      const { endMs } = tokens.at(-1)!;

      expect(measurePeak(endMs - TOLERANCE_MS, durationMs)).toBeGreaterThan(SILENCE_PEAK);
      expect(measurePeak(endMs + TOLERANCE_MS, durationMs)).toBeLessThan(SILENCE_PEAK);
    }));

  it("resume with the sound after the pause at a comma", () =>
    checkSample(
      phrases.filter(({ georgian }) => georgian.includes(", ")),
      ({ measurePeak }, { tokens }) => {
        const commaIndex = tokens.findIndex(({ surface }) => surface.endsWith(","));
        const pauseStartMs = tokens[commaIndex]!.endMs + TOLERANCE_MS;
        const { startMs } = tokens[commaIndex + 1]!;

        expect(measurePeak(pauseStartMs, startMs - TOLERANCE_MS)).toBeLessThan(SILENCE_PEAK);
        expect(measurePeak(pauseStartMs, startMs + TOLERANCE_MS)).toBeGreaterThan(SILENCE_PEAK);
      },
    ));
});
