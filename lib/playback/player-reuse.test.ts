import fc from "fast-check";

import { PHONE_PLATFORMS, PLATFORMS } from "@/test/fake-audio-module";
import type { ClipResponse } from "@/test/fake-audio-player";
import {
  advanceTime,
  OTHER_PHRASE,
  PHRASE,
  PHRASE_WITH_SLOW_CLIP,
  SETTLE_DURATION_MS,
  startPlayback,
  WORD,
} from "@/test/playback-harness";

const MANY_PHRASES = Array.from({ length: 500 }, (_, index) => ({
  ...PHRASE,
  id: `phrase-${index}`,
  audioKey: `${index}.mp3`,
}));

beforeEach(() => jest.useFakeTimers());

describe.each(PLATFORMS)("the shared player on %s", (platform) => {
  it("stops the current clip as soon as another is tapped", async () => {
    const { actor, audio, playToPosition, getStatus } = startPlayback(platform);
    await playToPosition(PHRASE, 500);

    actor.send({ type: "TAP", item: OTHER_PHRASE });

    expect(audio.listAudiblePlayers()).toHaveLength(0);
    expect([getStatus(PHRASE), getStatus(OTHER_PHRASE)]).toEqual(["idle", "loading"]);
  });

  it.each([
    ["to their end", 2000],
    ["in part", 300],
  ])("plays 500 clips %s", async (_description, tapIntervalMs) => {
    const { audio, tapItem, listPlayedUris } = startPlayback(platform);

    for (const phrase of MANY_PHRASES) {
      await tapItem(phrase, tapIntervalMs);
    }

    expect(listPlayedUris()).toEqual(MANY_PHRASES.map(({ audioKey }) => audioKey));
    expect(audio.createdPlayerCount).toBe(1);
  });

  it("plays only the last of 500 clips that are tapped faster than they load", async () => {
    const { audio, tapItem, listPlayedUris } = startPlayback(platform);

    for (const phrase of MANY_PHRASES) {
      await tapItem(phrase, 10);
    }
    await advanceTime(SETTLE_DURATION_MS);

    expect(listPlayedUris()).toEqual(["499.mp3"]);
    expect(audio.peakPlayerCount).toBe(1);
  });

  it("ignores a URI that resolves after another item was tapped", async () => {
    const { tapItem, listPlayedUris } = startPlayback(platform, (audioKey) => {
      const delayMs = audioKey === PHRASE.audioKey ? 500 : 0;
      return new Promise((resolve) => setTimeout(() => resolve(audioKey), delayMs));
    });

    await tapItem(PHRASE, 10);
    await tapItem(OTHER_PHRASE);

    expect(listPlayedUris()).toEqual([OTHER_PHRASE.audioKey]);
  });

  it("leaves no timer running while idle", async () => {
    const { tapItem } = startPlayback(platform);

    await tapItem(PHRASE);

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe.each(PHONE_PLATFORMS)("late events on %s", (platform) => {
  it("ignores the previous clip's didJustFinish", async () => {
    const { audio, playToPosition, getStatus } = startPlayback(platform);
    await playToPosition(PHRASE, 1400);
    audio.eventDelayMs = 400;
    await advanceTime(150);

    await playToPosition(OTHER_PHRASE, 800);

    expect(getStatus(OTHER_PHRASE)).toBe("speaking");
  });

  it("ignores the previous clip's error", async () => {
    const { audio, onFailed, tapItem, listPlayedUris } = startPlayback(platform);
    audio.eventDelayMs = 400;
    audio.responses.set(PHRASE.audioKey, { error: "Response code: 404" });
    await tapItem(PHRASE, 100);

    await tapItem(OTHER_PHRASE);

    expect(listPlayedUris()).toEqual([OTHER_PHRASE.audioKey]);
    expect(onFailed).not.toHaveBeenCalled();
  });
});

describe.each(PLATFORMS)("random sequences on %s", (platform) => {
  const stepArbitrary = fc.record({
    action: fc.constantFrom("TAP", "PRELOAD", "STOP", "INTERRUPT"),
    item: fc.constantFrom(PHRASE, PHRASE_WITH_SLOW_CLIP, WORD),
    response: fc.constantFrom<Partial<ClipResponse>>(
      {},
      { latencyMs: 5 },
      { latencyMs: Infinity },
      { error: "Response code: 500" },
      { truncation: { positionMs: 500, result: "stalled" } },
      { truncation: { positionMs: 500, result: "failed" } },
    ),
    eventDelayMs: fc.constantFrom(2, 300),
    durationMs: fc.constantFrom(0, 10, 60, 600, 1400, 1545, 1600, 5000),
  });

  /** Runs random steps on a new machine, lets it settle and passes it to `checkResult`, 100 times. */
  function assertAfterRandomSteps(checkResult: (playback: ReturnType<typeof startPlayback>) => Promise<void> | void) {
    const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 5, maxLength: 20 }), async (steps) => {
      const playback = startPlayback(platform);
      for (const { action, item, response, eventDelayMs, durationMs } of steps) {
        playback.audio.responses.set(item.audioKey, response);
        playback.audio.eventDelayMs = eventDelayMs;
        if (action === "INTERRUPT") {
          playback.audio.pauseAllPlayers();
        } else {
          playback.actor.send({ type: action, item });
        }
        await advanceTime(durationMs);
      }
      await advanceTime(SETTLE_DURATION_MS);
      await checkResult(playback);
    });
    return fc.assert(property, { seed: 1, numRuns: 100 });
  }

  it("keep one player alive and never use a released one", () =>
    assertAfterRandomSteps(({ audio }) => {
      expect(audio.peakPlayerCount).toBeLessThanOrEqual(1);
      expect(audio.useAfterReleaseCount).toBe(0);
    }));

  it("start every clip at position 0", () =>
    assertAfterRandomSteps(({ audio }) => {
      expect(audio.plays.filter(({ startPositionMs }) => startPositionMs !== 0)).toEqual([]);
    }));

  it("leave nothing that resumes in the foreground", () =>
    assertAfterRandomSteps(({ audio }) => {
      audio.resumeMarkedPlayers();

      expect(audio.listAudiblePlayers()).toHaveLength(0);
    }));

  it("leave the next item playable", () =>
    assertAfterRandomSteps(async ({ playToPosition, getStatus }) => {
      await playToPosition(OTHER_PHRASE, 500);

      expect(getStatus(OTHER_PHRASE)).toBe("speaking");
    }));
});
