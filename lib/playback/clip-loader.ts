import type { AudioPlayer } from "expo-audio";

/** One attempt to load a clip into the player. */
export interface ClipLoad {
  readonly audioKey: string;
  readonly player: AudioPlayer;
  /** `assigned` means that the player has this clip as its source, at position 0. It may still be buffering. */
  status: "pending" | "assigned" | "failed";
  /** Called when `status` or the player's loading state may have changed. */
  onChange?: () => void;
}

export interface ClipLoader {
  /** Loads `audioKey`, unless it is the current clip and has not failed. */
  loadClip(audioKey: string): ClipLoad;
  /** Pauses the player and returns `load` to its start. */
  rewindClip(load: ClipLoad): void;
  /** Frees the player. The next `loadClip` creates another. */
  releasePlayer(): void;
}

/** Owns the one audio player. */
export function createClipLoader(
  createPlayer: () => AudioPlayer,
  resolveUri: (audioKey: string) => Promise<string>,
): ClipLoader {
  let currentLoad: ClipLoad | undefined;

  function setStatus(load: ClipLoad, status: ClipLoad["status"]): void {
    if (load.status !== "failed") {
      load.status = status;
      load.onChange?.();
    }
  }

  function trackOperation(load: ClipLoad, operation: Promise<void>): void {
    setStatus(load, "pending");
    operation.then(
      () => setStatus(load, "assigned"),
      () => setStatus(load, "failed"),
    );
  }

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

  async function assignSource(load: ClipLoad): Promise<void> {
    const uri = await resolveUri(load.audioKey);
    if (load === currentLoad) {
      load.player.replace({ uri });
    }
  }

  return {
    releasePlayer,

    loadClip(audioKey) {
      if (currentLoad?.audioKey !== audioKey || currentLoad.status === "failed") {
        currentLoad = { audioKey, player: acquirePlayer(), status: "pending" };
        trackOperation(currentLoad, assignSource(currentLoad));
      }
      return currentLoad;
    },

    rewindClip(load) {
      // Pausing also releases the audio focus, which restores the volume of other apps.
      load.player.pause();
      if (load.status === "assigned") {
        trackOperation(load, load.player.seekTo(0, 0, 0));
      }
    },
  };
}
