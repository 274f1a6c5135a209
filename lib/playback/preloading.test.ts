import { PLATFORMS } from "@/test/fake-audio-module";
import { OTHER_PHRASE, PHRASE, PHRASE_WITH_SLOW_CLIP, startPlayback } from "@/test/playback-harness";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe.each(PLATFORMS)("preloading on %s", (platform) => {
  it("is silent", async () => {
    const { audio, preloadItem, getStatus } = startPlayback(platform);

    await preloadItem(PHRASE);

    expect(audio.plays).toEqual([]);
    expect(getStatus(PHRASE)).toBe("idle");
  });

  it("lets a tap start the clip synchronously", async () => {
    const { actor, preloadItem, listPlayedUris } = startPlayback(platform);
    await preloadItem(PHRASE);

    actor.send({ type: "TAP", item: PHRASE });

    expect(listPlayedUris()).toEqual([PHRASE.audioKey]);
  });

  it("requests a clip once when it is preloaded twice", async () => {
    const { audio, preloadItem } = startPlayback(platform);

    await preloadItem(PHRASE);
    await preloadItem(PHRASE);

    expect(audio.requestedUris).toHaveLength(1);
  });

  it("shares a request in progress with a tap", async () => {
    const { audio, preloadItem, tapItem } = startPlayback(platform);
    audio.responses.set(PHRASE.audioKey, { latencyMs: 400 });
    await preloadItem(PHRASE, 300);

    await tapItem(PHRASE, 110);

    expect(audio.plays).toHaveLength(1);
  });

  it("never plays the preloaded clip for another item", async () => {
    const { preloadItem, tapItem, listPlayedUris } = startPlayback(platform);
    await preloadItem(PHRASE);

    await tapItem(OTHER_PHRASE);

    expect(listPlayedUris()).toEqual([OTHER_PHRASE.audioKey]);
  });

  describe.each([
    ["fails", { error: "Response code: 500" }],
    ["hangs", { latencyMs: Infinity }],
  ])("when the request %s", (_description, response) => {
    it("reports no failure", async () => {
      const { audio, onFailed, preloadItem } = startPlayback(platform);
      audio.responses.set(PHRASE.audioKey, response);

      await preloadItem(PHRASE);

      expect(onFailed).not.toHaveBeenCalled();
    });

    it("plays on the first tap after the server recovers", async () => {
      const { audio, preloadItem, tapItem, listPlayedUris } = startPlayback(platform);
      audio.responses.set(PHRASE.audioKey, response);
      await preloadItem(PHRASE);
      audio.responses.clear();

      await tapItem(PHRASE);

      expect(listPlayedUris()).toEqual([PHRASE.audioKey]);
    });
  });

  it("plays after a preload could not create a player", async () => {
    const { audio, preloadItem, tapItem, listPlayedUris } = startPlayback(platform);
    jest.spyOn(console, "warn").mockImplementation();
    jest.spyOn(audio, "createPlayer").mockImplementationOnce(() => {
      throw new Error("The player could not be created.");
    });
    await preloadItem(PHRASE);

    await tapItem(PHRASE);

    expect(listPlayedUris()).toEqual([PHRASE.audioKey]);
  });

  it.each([
    ["speaking", 500],
    ["ending", 1400],
  ])("does not disturb the same item while it is %s", async (_description, positionMs) => {
    const { audio, playToPosition, preloadItem } = startPlayback(platform);
    await playToPosition(PHRASE, positionMs);

    await preloadItem(PHRASE, 50);

    expect(audio.listAudiblePlayers()[0]?.positionMs).toBeGreaterThan(positionMs);
  });

  it("loads the normal clip after the same item's slow clip has ended", async () => {
    const { actor, settings, tapItem, preloadItem, listPlayedUris } = startPlayback(platform);
    settings.firstSpeed = "slow";
    await tapItem(PHRASE_WITH_SLOW_CLIP, 2750);
    await preloadItem(PHRASE_WITH_SLOW_CLIP);

    actor.send({ type: "PLAY", item: PHRASE_WITH_SLOW_CLIP, speed: "normal" });

    expect(listPlayedUris()).toEqual([PHRASE_WITH_SLOW_CLIP.slowAudioKey, PHRASE_WITH_SLOW_CLIP.audioKey]);
  });

  it("loads another item's clip after the current one has ended", async () => {
    const { actor, playToPosition, preloadItem, listPlayedUris } = startPlayback(platform);
    await playToPosition(PHRASE, 500);
    await preloadItem(OTHER_PHRASE);

    actor.send({ type: "TAP", item: OTHER_PHRASE });

    expect(listPlayedUris()).toEqual([PHRASE.audioKey, OTHER_PHRASE.audioKey]);
  });
});
