import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { AppState } from "react-native";
import { createActor } from "xstate";

import { logFailure } from "../log";
import type { Settings } from "../settings/settings";
import { createClipLoader } from "./clip-loader";
import { type PlaybackActor, playbackMachine } from "./playback-machine";

/** Starts the playback machine on the device's audio. */
export function startPlaybackActor(
  getSettings: () => Settings,
  resolveUri: (audioKey: string) => Promise<string>,
): PlaybackActor {
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "duckOthers" }).catch(
    logFailure("Setting the audio mode"),
  );

  const loader = createClipLoader(() => createAudioPlayer(), resolveUri);
  const actor = createActor(playbackMachine, { input: { loader, getSettings } }).start();
  // Timers stop in the background, so the clip would not notice that it was paused.
  AppState.addEventListener("change", (appState) => {
    if (appState === "background") {
      actor.send({ type: "STOP" });
    }
  });
  return actor;
}
