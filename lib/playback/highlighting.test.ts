import { PLATFORMS } from "@/test/fake-audio-module";
import {
  advanceTime,
  OTHER_PHRASE,
  PHRASE,
  PHRASE_WITH_SLOW_CLIP,
  SETTLE_DURATION_MS,
  startPlayback,
} from "@/test/playback-harness";

import type { Phrase } from "../pack/schema";
import type { Speed } from "./playback-machine";
import { NO_TOKEN } from "./word-times";

beforeEach(() => jest.useFakeTimers());

/** Plays `phrase` and returns each highlight change as `[tokenIndex, positionMs]`, rounded down to 10 ms. */
async function recordTokenChanges({ actor, audio }: ReturnType<typeof startPlayback>, phrase: Phrase, speed: Speed) {
  const changes: [number, number][] = [];
  let lastTokenIndex = NO_TOKEN;
  actor.subscribe(({ context: { tokenIndex } }) => {
    if (tokenIndex !== lastTokenIndex) {
      lastTokenIndex = tokenIndex;
      const positionMs = audio.listAudiblePlayers()[0]?.positionMs ?? NaN;
      changes.push([tokenIndex, Math.floor(positionMs / 10) * 10]);
    }
  });
  actor.send({ type: "PLAY", item: phrase, speed });
  await advanceTime(SETTLE_DURATION_MS);
  return changes;
}

describe.each(PLATFORMS)("highlighting on %s", (platform) => {
  it.each(["normal", "slow"] as const)("follows the token times within 10 ms at %s speed", async (speed) => {
    expect(await recordTokenChanges(startPlayback(platform), PHRASE, speed)).toEqual([
      [0, 160],
      [1, 450],
      [NO_TOKEN, 780],
      [2, 840],
      [NO_TOKEN, 1300],
    ]);
  });

  it("follows the times of a phrase's own slow clip", async () => {
    expect(await recordTokenChanges(startPlayback(platform), PHRASE_WITH_SLOW_CLIP, "slow")).toEqual([
      [0, 160],
      [NO_TOKEN, 700],
      [1, 900],
      [NO_TOKEN, 1500],
      [2, 1700],
      [NO_TOKEN, 2600],
    ]);
  });

  it("stays on the current token while the stream stalls", async () => {
    const { actor, audio, tapItem } = startPlayback(platform);
    audio.responses.set(PHRASE.audioKey, { truncation: { positionMs: 500, result: "stalled" } });

    await tapItem(PHRASE, 2000);

    expect(actor.getSnapshot().context.tokenIndex).toBe(1);
  });

  it("clears on STOP", async () => {
    const { actor, playToPosition } = startPlayback(platform);
    await playToPosition(PHRASE, 500);

    actor.send({ type: "STOP" });

    expect(actor.getSnapshot().context.tokenIndex).toBe(NO_TOKEN);
  });

  it("does not carry over to the next item", async () => {
    const { actor, playToPosition } = startPlayback(platform);
    await playToPosition(PHRASE, 500);

    actor.send({ type: "TAP", item: OTHER_PHRASE });

    expect(actor.getSnapshot().context).toMatchObject({ itemId: OTHER_PHRASE.id, tokenIndex: NO_TOKEN });
  });
});

describe.each(PLATFORMS)("item status on %s", (platform) => {
  it("is loading as soon as the item is tapped", () => {
    const { actor, getStatus } = startPlayback(platform);

    actor.send({ type: "TAP", item: PHRASE });

    expect(getStatus(PHRASE)).toBe("loading");
  });

  it("is speaking only for the item that is audible", async () => {
    const { playToPosition, getStatus } = startPlayback(platform);

    await playToPosition(PHRASE, 150);

    expect([getStatus(PHRASE), getStatus(OTHER_PHRASE)]).toEqual(["speaking", "idle"]);
  });
});
