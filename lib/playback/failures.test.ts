import { PHONE_PLATFORMS, PLATFORMS } from "@/test/fake-audio-module";
import type { ClipResponse } from "@/test/fake-audio-player";
import { PHRASE, startPlayback } from "@/test/playback-harness";

const FAILURE_DEADLINE_MS = 5000;

const FAILING_RESPONSES: [string, Partial<ClipResponse>][] = [
  ["status 404", { error: "Response code: 404" }],
  ["status 500 after the player's own retries", { error: "Response code: 500", latencyMs: 6000 }],
  ["an HTML page", { error: "The media format is not supported." }],
  ["a hung response", { latencyMs: Infinity }],
  ["headers without a body", { truncation: { positionMs: 0, result: "stalled" } }],
  ["a stream that stalls", { truncation: { positionMs: 500, result: "stalled" } }],
  ["a stream that is cut", { truncation: { positionMs: 500, result: "failed" } }],
];

beforeEach(() => jest.useFakeTimers());

describe.each(FAILING_RESPONSES)("playing %s", (_description, response) => {
  it.each(PLATFORMS)("ends idle with one failure within 5 s on %s", async (platform) => {
    const { audio, onFailed, tapItem, getStatus } = startPlayback(platform);
    audio.responses.set(PHRASE.audioKey, response);

    await tapItem(PHRASE, FAILURE_DEADLINE_MS);

    expect(getStatus(PHRASE)).toBe("idle");
    expect(onFailed).toHaveBeenCalledTimes(1);
  });

  it.each(PLATFORMS)("lets the next tap play at normal speed on %s", async (platform) => {
    const { audio, tapItem } = startPlayback(platform);
    audio.responses.set(PHRASE.audioKey, response);
    await tapItem(PHRASE);
    const earlierPlayCount = audio.plays.length;
    audio.responses.clear();

    await tapItem(PHRASE);

    expect(audio.plays.slice(earlierPlayCount)).toMatchObject([{ rate: 1, startPositionMs: 0 }]);
  });

  it.each(PHONE_PLATFORMS)("leaves other apps' audio unducked on %s", async (platform) => {
    const { audio, tapItem } = startPlayback(platform);
    audio.responses.set(PHRASE.audioKey, response);

    await tapItem(PHRASE);

    expect(audio.hasAudioFocus).toBe(false);
  });
});

describe.each(PLATFORMS)("failure detection on %s", (platform) => {
  it.each([
    ["rejects", () => Promise.reject(new Error("The directory is unreadable."))],
    ["hangs", () => new Promise<string>(() => {})],
  ])("fails within 5 s when resolveUri %s", async (_description, resolveUri) => {
    const { onFailed, tapItem } = startPlayback(platform, resolveUri);

    await tapItem(PHRASE, FAILURE_DEADLINE_MS);

    expect(onFailed).toHaveBeenCalledTimes(1);
  });

  it("fails when no player can be created", async () => {
    const { audio, onFailed, tapItem } = startPlayback(platform);
    jest.spyOn(audio, "createPlayer").mockImplementation(() => {
      throw new Error("The player could not be created.");
    });

    await tapItem(PHRASE, 0);

    expect(onFailed).toHaveBeenCalledTimes(1);
  });

  it("fails on an error event without waiting for the timeout", async () => {
    const { audio, onFailed, tapItem } = startPlayback(platform);
    audio.responses.set(PHRASE.audioKey, { error: "Response code: 404", latencyMs: 50 });

    await tapItem(PHRASE, 60);

    expect(onFailed).toHaveBeenCalledTimes(1);
  });

  it("fails when the player stops before its error event arrives", async () => {
    const { audio, onFailed, tapItem } = startPlayback(platform);
    audio.eventDelayMs = 1000;
    audio.responses.set(PHRASE.audioKey, { truncation: { positionMs: 500, result: "failed" } });

    await tapItem(PHRASE);

    expect(onFailed).toHaveBeenCalledTimes(1);
  });

  it("does not play a clip that arrives after the timeout", async () => {
    const { audio, tapItem } = startPlayback(platform);
    audio.responses.set(PHRASE.audioKey, { latencyMs: 6000 });

    await tapItem(PHRASE);

    expect(audio.plays).toEqual([]);
  });

  it.each<[string, Partial<ClipResponse>]>([
    ["arrives just before the timeout", { latencyMs: 3999 }],
    ["lasts longer than the timeout", { durationMs: 8000 }],
    ["stalls after its last token", { truncation: { positionMs: 1400, result: "stalled" } }],
  ])("reports no failure for a clip that %s", async (_description, response) => {
    const { actor, audio, onFailed, tapItem } = startPlayback(platform);
    audio.responses.set(PHRASE.audioKey, response);

    await tapItem(PHRASE);

    expect(actor.getSnapshot().value).toBe("idle");
    expect(onFailed).not.toHaveBeenCalled();
  });
});
