import { logFailure } from "../log";
import type { TimeSpan } from "../pack/schema";
import type { ClipLoader } from "./clip-loader";
import { findNextBoundaryMs, findTokenIndex } from "./word-times";

/** A stall raises no event, so a clip fails when its position has not advanced for this long. */
const STALL_TIMEOUT_MS = 4000;
const MIN_POLL_DELAY_MS = 4;
const MAX_POLL_DELAY_MS = 100;
/** Players stop slightly before the reported duration. Every clip ends with a longer silence than this. */
const END_TOLERANCE_MS = 30;

export interface Clip {
  audioKey: string;
  rate: number;
  times: TimeSpan[];
}

export type ClipEvent =
  | { type: "TOKEN_CHANGED"; tokenIndex: number }
  | { type: "LAST_TOKEN_ENDED" }
  | { type: "CLIP_FINISHED" }
  | { type: "CLIP_FAILED" };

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
  let hasCalledPlay = false;
  let lastPositionMs = 0;
  let lastProgressAt = performance.now();
  let lastTokenIndex: number | undefined;

  function pollPlayer(): void {
    const positionMs = hasCalledPlay ? player.currentTime * 1000 : 0;
    if (positionMs > lastPositionMs) {
      lastPositionMs = positionMs;
      lastProgressAt = performance.now();
    } else if (performance.now() - lastProgressAt >= STALL_TIMEOUT_MS) {
      load.status = "failed";
    }
    if (!hasCalledPlay && load.status === "assigned" && player.isLoaded) {
      startPlayer();
    }

    const boundaryDelayMs = (findNextBoundaryMs(times, lastPositionMs) - lastPositionMs) / rate;
    clearTimeout(pollTimer);
    pollTimer = setTimeout(pollPlayer, Math.min(Math.max(boundaryDelayMs, MIN_POLL_DELAY_MS), MAX_POLL_DELAY_MS));

    if (load.status === "failed") {
      onEvent({ type: "CLIP_FAILED" });
    } else if (lastPositionMs > 0) {
      reportProgress();
    }
  }

  function startPlayer(): void {
    hasCalledPlay = true;
    try {
      player.setPlaybackRate(rate, "high");
      player.play();
    } catch (error) {
      // iOS refuses to activate the audio session during a call.
      logFailure("Starting the player")(error);
      load.status = "failed";
    }
  }

  function isAtEnd(): boolean {
    const durationMs = player.duration * 1000;
    return durationMs > 0 && lastPositionMs >= durationMs - END_TOLERANCE_MS;
  }

  /** Whether the system paused the clip: for a call, unplugged headphones or the app leaving the foreground. */
  function isInterrupted(): boolean {
    return !player.playing && !player.isBuffering && !isAtEnd();
  }

  function reportProgress(): void {
    const tokenIndex = findTokenIndex(times, lastPositionMs);
    if (isAtEnd() || isInterrupted()) {
      onEvent({ type: "CLIP_FINISHED" });
    } else if (lastPositionMs >= (times.at(-1)?.endMs ?? Infinity)) {
      onEvent({ type: "LAST_TOKEN_ENDED" });
    } else if (tokenIndex !== lastTokenIndex) {
      lastTokenIndex = tokenIndex;
      onEvent({ type: "TOKEN_CHANGED", tokenIndex });
    }
  }

  load.onChange = pollPlayer;
  pollPlayer();

  return () => {
    clearTimeout(pollTimer);
    load.onChange = undefined;
    if (hasCalledPlay) {
      const wasInterrupted = isInterrupted();
      loader.rewindClip(load);
      // expo-audio resumes an interrupted player when the interruption ends, even after `pause`.
      if (wasInterrupted) {
        loader.releasePlayer();
      }
    }
  };
}
