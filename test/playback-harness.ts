import { createActor } from "xstate";

import type { Phrase, Word } from "@/lib/pack/schema";
import { createClipLoader } from "@/lib/playback/clip-loader";
import { getItemStatus, type PlayableItem, playbackMachine } from "@/lib/playback/playback-machine";
import { SETTINGS_FORMAT } from "@/lib/settings/settings";

import { type AudioPlatform, DEFAULT_RESPONSE, FakeAudioModule } from "./fake-audio-module";

/** Longer than any clip here takes to load and play at the slowest rate, and than the stall timeout. */
export const SETTLE_DURATION_MS = 10_000;

/** Its last token ends 200 ms before the end of a default clip. */
export const PHRASE: Phrase = {
  id: "taxi-01",
  situationId: "taxi",
  english: "Where is the taxi?",
  georgian: "სად არის ტაქსი?",
  translit: "sad aris t’aksi?",
  audioKey: "taxi-01.mp3",
  tokens: [
    { surface: "სად", startMs: 160, endMs: 450 },
    { surface: "არის", startMs: 450, endMs: 780 },
    { surface: "ტაქსი?", startMs: 840, endMs: 1300 },
  ],
  isFree: true,
};

export const OTHER_PHRASE: Phrase = { ...PHRASE, id: "taxi-02", audioKey: "taxi-02.mp3" };

export const PHRASE_WITH_SLOW_CLIP = {
  ...PHRASE,
  id: "taxi-03",
  audioKey: "taxi-03.mp3",
  slowAudioKey: "taxi-03-slow.mp3",
  slowTimes: [
    { startMs: 160, endMs: 700 },
    { startMs: 900, endMs: 1500 },
    { startMs: 1700, endMs: 2600 },
  ],
} satisfies Phrase;

export const WORD: Word = {
  id: "taksi",
  georgian: "ტაქსი",
  translit: "t’aksi",
  english: "taxi",
  usage: "Agree on the price first.",
  audioKey: "taksi.mp3",
  dictTopicId: "transport",
  phraseIds: [PHRASE.id],
  forms: [],
};

export function advanceTime(durationMs: number): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Starts the playback machine on fake audio. It needs fake timers. By default, a clip's URI is its audio key. */
export function startPlayback(platform: AudioPlatform, resolveUri = async (audioKey: string) => audioKey) {
  const audio = new FakeAudioModule(platform);
  audio.responses.set(PHRASE_WITH_SLOW_CLIP.slowAudioKey, { durationMs: 2800 });
  const settings = { ...SETTINGS_FORMAT.defaultValue };
  const loader = createClipLoader(() => audio.createPlayer(), resolveUri);
  const actor = createActor(playbackMachine, { input: { loader, getSettings: () => settings } }).start();
  const onFailed = jest.fn();
  actor.on("failed", onFailed);

  /** Taps the speaker of `item`, then advances the time by `durationMs`. */
  async function tapItem(item: PlayableItem, durationMs = SETTLE_DURATION_MS): Promise<void> {
    actor.send({ type: "TAP", item });
    await advanceTime(durationMs);
  }

  /** Requests a preload of `item`, then advances the time by `durationMs`. */
  async function preloadItem(item: PlayableItem, durationMs = SETTLE_DURATION_MS): Promise<void> {
    actor.send({ type: "PRELOAD", item });
    await advanceTime(durationMs);
  }

  return {
    actor,
    audio,
    settings,
    onFailed,
    tapItem,
    preloadItem,
    /** Plays an item that is not loaded yet up to `positionMs`, at normal speed. */
    playToPosition: (item: PlayableItem, positionMs: number) => tapItem(item, DEFAULT_RESPONSE.latencyMs + positionMs),
    getStatus: (item: PlayableItem) => getItemStatus(actor.getSnapshot(), item.id),
    listPlayedRates: () => audio.plays.map(({ rate }) => rate),
    listPlayedUris: () => audio.plays.map(({ uri }) => uri),
  };
}
