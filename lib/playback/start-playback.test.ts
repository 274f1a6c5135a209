import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { AppState } from "react-native";

import { type AudioPlatform, FakeAudioModule, PHONE_PLATFORMS } from "@/test/fake-audio-module";
import { advanceTime, PHRASE, SETTLE_DURATION_MS } from "@/test/playback-harness";

import { SETTINGS_FORMAT } from "../settings/settings";
import { getItemStatus } from "./playback-machine";
import { startPlaybackActor } from "./start-playback";

jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn(async () => {}) }));
jest.mock("react-native", () => ({ AppState: { addEventListener: jest.fn() } }));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

async function startSpeakingActor(platform: AudioPlatform) {
  const audio = new FakeAudioModule(platform);
  jest.mocked(createAudioPlayer).mockImplementation(() => audio.createPlayer());
  const actor = startPlaybackActor(
    () => SETTINGS_FORMAT.defaultValue,
    async (audioKey) => audioKey,
  );
  actor.send({ type: "TAP", item: PHRASE });
  await advanceTime(500);
  const [, emitAppState] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  return { actor, audio, emitAppState };
}

describe.each(PHONE_PLATFORMS)("startPlaybackActor on %s", (platform) => {
  it("configures audio to play in silent mode and duck other apps", async () => {
    await startSpeakingActor(platform);

    expect(jest.mocked(setAudioModeAsync).mock.calls).toEqual([
      [{ playsInSilentMode: true, interruptionMode: "duckOthers" }],
    ]);
  });

  it("does not resume a clip after a return from the background", async () => {
    const { audio, emitAppState } = await startSpeakingActor(platform);

    audio.pauseAllPlayers();
    emitAppState("background");
    audio.resumeMarkedPlayers();
    emitAppState("active");
    await advanceTime(SETTLE_DURATION_MS);

    expect(audio.plays).toHaveLength(1);
  });

  it("keeps playing while the app is inactive", async () => {
    const { actor, emitAppState } = await startSpeakingActor(platform);

    emitAppState("inactive");

    expect(getItemStatus(actor.getSnapshot(), PHRASE.id)).toBe("speaking");
  });
});
