import { PLATFORMS } from "@/test/fake-audio-module";
import {
  advanceTime,
  OTHER_PHRASE,
  PHRASE,
  PHRASE_WITH_SLOW_CLIP,
  SETTLE_DURATION_MS,
  startPlayback,
  WORD,
} from "@/test/playback-harness";

beforeEach(() => jest.useFakeTimers());

describe.each(PLATFORMS)("speaker taps on %s", (platform) => {
  it.each([
    ["phrase", PHRASE],
    ["word", WORD],
  ])("alternates normal, slow and normal on one %s", async (_kind, item) => {
    const { tapItem, listPlayedRates } = startPlayback(platform);

    await tapItem(item);
    await tapItem(item);
    await tapItem(item);

    expect(listPlayedRates()).toEqual([1, 0.7, 1]);
  });

  it("replays a finished clip from its start", async () => {
    const { audio, tapItem } = startPlayback(platform);

    await tapItem(PHRASE);
    await tapItem(PHRASE);

    expect(audio.plays).toMatchObject([{ startPositionMs: 0 }, { startPositionMs: 0 }]);
  });

  it("resets the alternation after another item", async () => {
    const { tapItem, listPlayedRates } = startPlayback(platform);

    await tapItem(PHRASE);
    await tapItem(OTHER_PHRASE);
    await tapItem(PHRASE);

    expect(listPlayedRates()).toEqual([1, 1, 1]);
  });

  it("stops the item that is speaking", async () => {
    const { audio, tapItem, playToPosition, getStatus } = startPlayback(platform);
    await playToPosition(PHRASE, 1299);

    await tapItem(PHRASE, 0);

    expect(audio.listAudiblePlayers()).toHaveLength(0);
    expect(getStatus(PHRASE)).toBe("idle");
  });

  it("cancels the item that is loading", async () => {
    const { audio, tapItem } = startPlayback(platform);
    await tapItem(PHRASE, 10);

    await tapItem(PHRASE);

    expect(audio.plays).toEqual([]);
  });

  it.each(["normal", "slow"] as const)("plays slowly from the start after stopping a %s play", async (speed) => {
    const { audio, settings, tapItem } = startPlayback(platform);
    settings.firstSpeed = speed;
    await tapItem(PHRASE, 500);
    await tapItem(PHRASE, 0);

    await tapItem(PHRASE);

    expect(audio.plays[1]).toMatchObject({ rate: 0.7, startPositionMs: 0 });
  });

  it.each([
    ["phrase", PHRASE],
    ["word", WORD],
  ])("replays a %s slowly on a tap in its trailing silence", async (_kind, item) => {
    const { audio, tapItem, playToPosition } = startPlayback(platform);
    await playToPosition(item, 1410);

    await tapItem(item);

    expect(audio.plays[1]).toMatchObject({ rate: 0.7, startPositionMs: 0 });
  });

  it("counts as idle after the last token while the clip plays on", async () => {
    const { audio, playToPosition, getStatus } = startPlayback(platform);

    await playToPosition(PHRASE, 1310);

    expect(getStatus(PHRASE)).toBe("idle");
    expect(audio.listAudiblePlayers()).toHaveLength(1);
  });
});

describe.each(PLATFORMS)("playback speed on %s", (platform) => {
  it("starts with slow when that is the default speed", async () => {
    const { settings, tapItem, listPlayedRates } = startPlayback(platform);
    settings.firstSpeed = "slow";

    await tapItem(PHRASE);
    await tapItem(PHRASE);

    expect(listPlayedRates()).toEqual([0.7, 1]);
  });

  it("plays the normal clip at the current slowRate with its pitch kept", async () => {
    const { audio, settings, tapItem } = startPlayback(platform);
    await tapItem(PHRASE);
    settings.slowRate = 0.5;

    await tapItem(PHRASE);

    expect(audio.plays[1]).toMatchObject({ uri: PHRASE.audioKey, rate: 0.5, isPitchKept: true });
  });

  it("plays a phrase's own slow clip at rate 1", async () => {
    const { audio, tapItem } = startPlayback(platform);
    await tapItem(PHRASE_WITH_SLOW_CLIP);

    await tapItem(PHRASE_WITH_SLOW_CLIP);

    expect(audio.plays[1]).toMatchObject({ uri: PHRASE_WITH_SLOW_CLIP.slowAudioKey, rate: 1 });
  });

  it("stays silent when the speed changes while idle", async () => {
    const { audio, settings, tapItem, preloadItem } = startPlayback(platform);
    await tapItem(PHRASE);

    settings.firstSpeed = "slow";
    settings.slowRate = 0.5;
    await preloadItem(PHRASE);

    expect(audio.plays).toHaveLength(1);
  });

  it("restarts a speaking item at the speed that PLAY names", async () => {
    const { actor, audio, playToPosition } = startPlayback(platform);
    await playToPosition(PHRASE, 500);

    actor.send({ type: "PLAY", item: PHRASE, speed: "slow" });
    await advanceTime(SETTLE_DURATION_MS);

    expect(audio.plays[1]).toMatchObject({ rate: 0.7, startPositionMs: 0 });
  });
});
