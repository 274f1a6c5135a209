import type { AudioPlayer } from "expo-audio";

/** A stall raises no event, so a clip fails when it has neither loaded nor advanced for this long. */
export const STALL_TIMEOUT_MS = 4000;

/** One attempt to bring a clip to position 0 in the player, and to play it once. */
export interface ClipLoad {
  readonly audioKey: string;
  readonly player: AudioPlayer;
  readonly startedAt: number;
  /** `assigned` means that the player has this clip as its source, at position 0. It may still be buffering. */
  status: "pending" | "assigned" | "played" | "failed";
  /** Called when `status` or the player's loading state may have changed. */
  onChange?: () => void;
}

export interface ClipLoader {
  /** Brings `audioKey` to position 0. Reuses the current load if it is of that clip and can still succeed. */
  loadClip(audioKey: string): ClipLoad;
  /** Frees the player. The next `loadClip` creates another. */
  releasePlayer(): void;
}

export function isReadyToPlay(load: ClipLoad): boolean {
  return load.status === "assigned" && load.player.isLoaded;
}

function isUsable(load: ClipLoad): boolean {
  return load.status !== "failed" && (performance.now() - load.startedAt < STALL_TIMEOUT_MS || isReadyToPlay(load));
}

function setStatus(load: ClipLoad, status: ClipLoad["status"]): void {
  if (load.status !== "failed") {
    load.status = status;
    load.onChange?.();
  }
}

/** Owns the one audio player. */
export function createClipLoader(
  createPlayer: () => AudioPlayer,
  resolveUri: (audioKey: string) => Promise<string>,
): ClipLoader {
  let currentLoad: ClipLoad | undefined;

  function releasePlayer(): void {
    currentLoad?.player.remove();
    currentLoad?.player.release();
    currentLoad = undefined;
  }

  function acquirePlayer(): AudioPlayer {
    if (currentLoad && currentLoad.status !== "failed" && currentLoad.player.isLoaded) {
      return currentLoad.player;
    }
    // A status event does not name its source, so a player that may still report an error is not reused.
    releasePlayer();

    const player = createPlayer();
    player.addListener("playbackStatusUpdate", ({ error }) => {
      if (currentLoad?.player === player) {
        setStatus(currentLoad, typeof error === "string" ? "failed" : currentLoad.status);
      }
    });
    return player;
  }

  function startLoad(
    audioKey: string,
    player: AudioPlayer,
    preparePlayer: (load: ClipLoad) => Promise<void>,
  ): ClipLoad {
    const load: ClipLoad = { audioKey, player, startedAt: performance.now(), status: "pending" };
    currentLoad = load;
    preparePlayer(load).then(
      () => setStatus(load, "assigned"),
      () => setStatus(load, "failed"),
    );
    return load;
  }

  async function assignSource(load: ClipLoad): Promise<void> {
    const uri = await resolveUri(load.audioKey);
    if (load === currentLoad) {
      load.player.replace({ uri });
    }
  }

  function loadClip(audioKey: string): ClipLoad {
    if (currentLoad?.audioKey === audioKey) {
      if (currentLoad.status === "played") {
        return startLoad(audioKey, currentLoad.player, ({ player }) => player.seekTo(0, 0, 0));
      }
      if (isUsable(currentLoad)) {
        return currentLoad;
      }
    }
    return startLoad(audioKey, acquirePlayer(), assignSource);
  }

  return { loadClip, releasePlayer };
}
