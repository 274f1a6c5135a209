import { PHONE_PLATFORMS, PLATFORMS } from "@/test/fake-audio-module";
import { advanceTime, PHRASE, SETTLE_DURATION_MS, startPlayback } from "@/test/playback-harness";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe.each(PLATFORMS)("an interruption on %s", (platform) => {
  describe.each([0, 500, 1400, 1490])("at position %d ms", (positionMs) => {
    async function startInterruptedPlayback() {
      const playback = startPlayback(platform);
      await playback.preloadItem(PHRASE);
      await playback.tapItem(PHRASE, positionMs);
      playback.audio.startCall();
      await advanceTime(SETTLE_DURATION_MS);
      return playback;
    }

    it("ends idle without a failure", async () => {
      const { actor, onFailed } = await startInterruptedPlayback();

      expect(actor.getSnapshot().value).toBe("idle");
      expect(onFailed).not.toHaveBeenCalled();
    });

    it("does not resume when the interruption ends", async () => {
      const { audio } = await startInterruptedPlayback();

      audio.endCall();
      await advanceTime(SETTLE_DURATION_MS);

      expect(audio.plays).toHaveLength(1);
    });

    it("lets the next tap play from the start at full volume", async () => {
      const { audio, tapItem } = await startInterruptedPlayback();
      audio.endCall();

      await tapItem(PHRASE);

      expect(audio.plays.slice(1)).toMatchObject([{ startPositionMs: 0, volume: 1 }]);
    });
  });

  it("is detected within 500 ms", async () => {
    const { audio, playToPosition, getStatus } = startPlayback(platform);
    await playToPosition(PHRASE, 300);

    audio.pauseAllPlayers();
    await advanceTime(500);

    expect(getStatus(PHRASE)).toBe("idle");
  });
});

describe.each(PHONE_PLATFORMS)("audio focus on %s", (platform) => {
  it("is abandoned when a clip finishes", async () => {
    const { audio, playToPosition } = startPlayback(platform);
    await playToPosition(PHRASE, 500);
    expect(audio.hasAudioFocus).toBe(true);

    await advanceTime(SETTLE_DURATION_MS);

    expect(audio.hasAudioFocus).toBe(false);
  });

  it("is abandoned on STOP", async () => {
    const { actor, audio, playToPosition } = startPlayback(platform);
    await playToPosition(PHRASE, 500);

    actor.send({ type: "STOP" });
    await advanceTime(200);

    expect(audio.hasAudioFocus).toBe(false);
  });

  it("restores the volume for the next clip after another app ducked this one", async () => {
    const { audio, playToPosition, tapItem } = startPlayback(platform);
    await playToPosition(PHRASE, 500);
    audio.duckPlayers();
    await advanceTime(SETTLE_DURATION_MS);

    await tapItem(PHRASE);

    expect(audio.plays[1]).toMatchObject({ volume: 1 });
  });
});

describe("a tap during a call on iOS", () => {
  it("ends idle with a failure", async () => {
    const { audio, onFailed, tapItem, getStatus } = startPlayback("ios");
    jest.spyOn(console, "warn").mockImplementation();
    audio.startCall();

    await tapItem(PHRASE, 100);

    expect(getStatus(PHRASE)).toBe("idle");
    expect(onFailed).toHaveBeenCalledTimes(1);
  });
});
