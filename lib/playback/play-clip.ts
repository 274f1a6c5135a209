import type { AudioPlayer } from "expo-audio";

import { logFailure } from "../log";
import { TRAILING_SILENCE_MS } from "../pack/clip-silence";
import type { TimeSpan } from "../pack/schema";
import { type ClipLoader, isReadyToPlay, STALL_TIMEOUT_MS } from "./clip-loader";
import { findNextBoundaryMs, findTokenIndex } from "./word-times";

const MIN_POLL_DELAY_MS = 4;
const MAX_POLL_DELAY_MS = 100;
/** The player's state can lag behind `play`, so a pause counts only when the position has not advanced for this long. */
const INTERRUPTION_DELAY_MS = 250;
/** Players can stop slightly before the reported duration. */
const END_TOLERANCE_MS = 30;

export interface Clip {
  audioKey: string;
  rate: number;
  /** Empty for a word's clip. */
  times: TimeSpan[];
}

export type ClipEvent =
  | { type: "TOKEN_CHANGED"; tokenIndex: number }
  | { type: "LAST_TOKEN_ENDED" }
  | { type: "CLIP_FINISHED" }
  | { type: "CLIP_FAILED" };

/**
 * Whether the system paused a started player: for a call, unplugged headphones or the app leaving the foreground.
 * A player is also `paused` after an error, at the end of its clip and, on Android, while it buffers.
 */
function isInterrupted(player: AudioPlayer): boolean {
  return player.paused && player.isLoaded && !player.isBuffering && player.currentTime < player.duration;
}

/**
 * Plays `clip` from its start and returns the function that stops it.
 *
 * Progress comes from the player's position, not from its events, which can be late or repeated. Reading the position
 * blocks on Android's main thread, so it is read at each word boundary and ten times a second, not on every frame.
 */
export function playClip(
  loader: ClipLoader,
  { audioKey, rate, times }: Clip,
  onEvent: (event: ClipEvent) => void,
): () => void {
  const load = loader.loadClip(audioKey);
  const { player } = load;
  let pollTimer: ReturnType<typeof setTimeout> | undefined;
  let lastPositionMs = 0;
  let lastProgressAt = performance.now();
  let lastTokenIndex: number | undefined;

  function pollPlayer(): void {
    if (isReadyToPlay(load)) {
      startPlayer();
    } else if (load.status === "played") {
      readPosition();
    }

    // `onEvent` can call `stopClip` synchronously, so the timer is set first.
    const boundaryDelayMs = (findNextBoundaryMs(times, lastPositionMs) - lastPositionMs) / rate;
    clearTimeout(pollTimer);
    pollTimer = setTimeout(pollPlayer, Math.min(Math.max(boundaryDelayMs, MIN_POLL_DELAY_MS), MAX_POLL_DELAY_MS));

    const stallDurationMs = performance.now() - lastProgressAt;
    if (load.status === "played" && stallDurationMs >= INTERRUPTION_DELAY_MS && isInterrupted(player)) {
      onEvent({ type: "CLIP_FINISHED" });
    } else if (load.status === "failed" || stallDurationMs >= STALL_TIMEOUT_MS) {
      load.status = "failed";
      onEvent({ type: "CLIP_FAILED" });
    } else if (load.status === "played") {
      reportProgress();
    }
  }

  function startPlayer(): void {
    load.status = "played";
    lastProgressAt = performance.now();
    try {
      // expo-audio halves the volume when another app interrupts, and does not always restore it.
      player.volume = 1;
      player.setPlaybackRate(rate, "high");
      player.play();
    } catch (error) {
      // iOS refuses to activate the audio session during a call.
      logFailure("Starting the player")(error);
      load.status = "failed";
    }
  }

  function readPosition(): void {
    const positionMs = player.currentTime * 1000;
    if (positionMs > lastPositionMs) {
      lastPositionMs = positionMs;
      lastProgressAt = performance.now();
    }
  }

  function reportProgress(): void {
    const { duration } = player;
    const durationMs = duration > 0 ? duration * 1000 : Infinity;
    const speechEndMs = times.at(-1)?.endMs ?? durationMs - TRAILING_SILENCE_MS;
    const tokenIndex = findTokenIndex(times, lastPositionMs);
    if (lastPositionMs >= durationMs - END_TOLERANCE_MS) {
      onEvent({ type: "CLIP_FINISHED" });
    } else if (lastPositionMs >= speechEndMs) {
      onEvent({ type: "LAST_TOKEN_ENDED" });
    } else if (tokenIndex !== lastTokenIndex) {
      lastTokenIndex = tokenIndex;
      onEvent({ type: "TOKEN_CHANGED", tokenIndex });
    }
  }

  function stopClip(): void {
    clearTimeout(pollTimer);
    load.onChange = undefined;
    // expo-audio resumes an interrupted player when the interruption ends, even after `pause`.
    const wasInterrupted = load.status === "played" && isInterrupted(player);
    // Unlike `release`, `pause` gives up the audio focus, which restores the volume of other apps.
    player.pause();
    if (wasInterrupted || load.status === "failed") {
      loader.releasePlayer();
    }
  }

  load.onChange = pollPlayer;
  pollPlayer();
  return stopClip;
}
