import type { Pack, TimeSpan } from "@/lib/pack/schema";
import { WORDS_FILE } from "@/test/content-fixture";
import { ContentProject, getById } from "@/test/content-project";
import { decodeClip } from "@/test/decode-clip";
import { createWav, TONE_AMPLITUDE } from "@/test/wav-file";

import { writeOutputFiles } from "../files";

const NORMAL_TONES = [
  { startMs: 100, endMs: 300 },
  { startMs: 500, endMs: 900 },
];
const SLOW_TONES = [
  { startMs: 200, endMs: 600 },
  { startMs: 900, endMs: 1700 },
];
const SHORT_WAV = createWav({ durationMs: 100 });

function formatLabels(tones: TimeSpan[]): string {
  return tones.map(({ startMs, endMs }) => `${startMs / 1000}\t${endMs / 1000}\t\n`).join("");
}

function writeRecordings(project: ContentProject, files: Record<string, Uint8Array | string>): void {
  writeOutputFiles(files, `${project.sourceDirectory}/recordings`);
}

describe("a build with recordings", () => {
  const project = new ContentProject();
  let pack: Pack;

  beforeAll(async () => {
    writeRecordings(project, {
      "taxi-03.wav": createWav({ tones: NORMAL_TONES, sampleRate: 48_000, bitDepth: 24, channelCount: 2 }),
      "taxi-03.txt": `\ufeff${formatLabels(NORMAL_TONES)}`,
      "session-2/TAXI-03.SLOW.WAV": createWav({ tones: SLOW_TONES, durationMs: 2000 }),
      "session-2/TAXI-03.SLOW.TXT": formatLabels(SLOW_TONES),
      "greetings-01.wav": SHORT_WAV,
      "dzma.wav": createWav({ durationMs: 2000 }),
    });
    pack = await project.buildPack();
  });

  async function expectTonesAt(audioKey: string, times: TimeSpan[]) {
    const { measurePeak } = await decodeClip(project.getClipPath(audioKey));
    const hasTone = (timeMs: number) => measurePeak(timeMs - 2, timeMs + 2) > TONE_AMPLITUDE / 2;
    const edges = times.map(({ startMs, endMs }) => [startMs - 5, startMs + 5, endMs - 5, endMs + 5].map(hasTone));
    expect(edges).toEqual(Array(2).fill([false, true, true, false]));
  }

  it("times each token to the recorded sound", async () => {
    const { audioKey, tokens } = getById(pack.phrases, "taxi-03");

    await expectTonesAt(audioKey, tokens);
  });

  it("gives a slow recording its own key and times", async () => {
    const { slowAudioKey, slowTimes } = getById(pack.phrases, "taxi-03");

    await expectTonesAt(slowAudioKey!, slowTimes!);
  });

  it("puts the slow clip in the archive", () => {
    expect(pack.archiveEntries.map(({ audioKey }) => audioKey)).toContain(getById(pack.phrases, "taxi-03").slowAudioKey);
  });

  it("gives no other phrase a slow clip", () => {
    expect(pack.phrases.filter(({ slowAudioKey }) => slowAudioKey).map(({ id }) => id)).toEqual(["taxi-03"]);
  });

  it("replaces the clip of a word without a label file", async () => {
    const { durationMs } = await decodeClip(project.getClipPath(getById(pack.words, "dzma").audioKey));

    expect(durationMs).toBeGreaterThan(2000);
  });

  it("shares a recording with the same phrase in another situation", () => {
    expect(getById(pack.phrases, "help-01").audioKey).toBe(getById(pack.phrases, "greetings-01").audioKey);
  });

  it("rebuilds the clip of a replaced WAV file", async () => {
    const editedProject = project.clone();
    await editedProject.buildPack();
    writeRecordings(editedProject, { "dzma.wav": createWav({ durationMs: 2000, tones: SLOW_TONES }) });

    const { words } = await editedProject.buildPack();

    expect(getById(words, "dzma").audioKey).not.toBe(getById(pack.words, "dzma").audioKey);
  });
});

describe("the check of recordings", () => {
  it.each<[string, Record<string, Uint8Array | string>]>([
    ["dzma.mp3:1: Expected <id>.wav", { "dzma.mp3": "" }],
    ['taxi-99.wav:1: No phrase or word has the id "taxi-99".', { "taxi-99.wav": SHORT_WAV }],
    ["taxi-03.wav:1: The label file taxi-03.txt is missing.", { "taxi-03.wav": SHORT_WAV }],
    ["taxi-03.txt:1: The recording taxi-03.wav is missing.", { "taxi-03.txt": "" }],
    ["taxi-03.txt:2: The label ends at 200 ms", { "taxi-03.wav": SHORT_WAV, "taxi-03.txt": "0\t0.1\n0.1\t0.2" }],
    ["dzma.txt:1: Expected start seconds", { "dzma.wav": SHORT_WAV, "dzma.txt": Buffer.from("0\t0.1", "utf16le") }],
    ['dzma.slow.wav:1: "dzma" is a word.', { "dzma.slow.wav": SHORT_WAV }],
    ["new/dzma.wav:1: Another file", { "dzma.wav": SHORT_WAV, "new/dzma.wav": SHORT_WAV }],
  ])("reports %s", async (error, files) => {
    const project = new ContentProject();
    writeRecordings(project, files);

    expect(await project.listErrors()).toEqual([expect.stringContaining(`recordings/${error}`)]);
  });

  it.each([
    ["is not a readable WAV file", "ID3"],
    ["is truncated", SHORT_WAV.subarray(0, 1000)],
    ["is compressed", createWav({ formatTag: 7, bitDepth: 8, durationMs: 100 })],
    ["lasts 0 ms", createWav({ durationMs: 0 })],
    ["lasts 31000 ms", createWav({ durationMs: 31_000, sampleRate: 1000 })],
  ])("reports a recording that %s", async (message, data) => {
    const project = new ContentProject();
    writeRecordings(project, { "dzma.wav": data });

    expect(await project.listErrors()).toEqual([expect.stringMatching(`^recordings/dzma.wav:1: .*${message}`)]);
  });

  it("does not report the recording of a word in an unreadable file", async () => {
    const project = new ContentProject();
    project.writeSources({ [WORDS_FILE]: "", "recordings/taksi.wav": SHORT_WAV });

    expect(await project.listErrors()).toEqual([`${WORDS_FILE}:1: The file is empty.`]);
  });
});
