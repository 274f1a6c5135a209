import { type ActorRefFrom, assertEvent, assign, emit, fromCallback, raise, setup, type SnapshotFrom } from "xstate";

import { logFailure } from "../log";
import type { Phrase, Word } from "../pack/schema";
import type { Settings } from "../settings/settings";
import type { ClipLoader } from "./clip-loader";
import { type Clip, type ClipEvent, playClip } from "./play-clip";
import { NO_TOKEN } from "./word-times";

export type Speed = Settings["firstSpeed"];
export type PlayableItem = Phrase | Word;

interface PlaybackInput {
  loader: ClipLoader;
  getSettings: () => Pick<Settings, "firstSpeed" | "slowRate">;
}

interface PlaybackContext extends PlaybackInput {
  /** The item that is playing or was played last. */
  itemId: string | null;
  speed: Speed;
  /** The speed of the next `TAP` on the same item. */
  nextSpeed: Speed;
  tokenIndex: number;
}

type PlaybackEvent =
  /** A press of a speaker button: stops the item, or plays it at alternating speeds. */
  | { type: "TAP"; item: PlayableItem }
  | { type: "PLAY"; item: PlayableItem; speed: Speed }
  | { type: "STOP" }
  /** Loads the item's clip without playing it. */
  | { type: "PRELOAD"; item: PlayableItem }
  | ClipEvent;

function selectClip(item: PlayableItem, speed: Speed, slowRate: number): Clip {
  const phrase = "tokens" in item ? item : undefined;
  if (speed === "slow" && phrase?.slowAudioKey !== undefined) {
    return { audioKey: phrase.slowAudioKey, rate: 1, times: phrase.slowTimes ?? [] };
  }
  return { audioKey: item.audioKey, rate: speed === "slow" ? slowRate : 1, times: phrase?.tokens ?? [] };
}

export const playbackMachine = setup({
  types: {
    context: {} as PlaybackContext,
    events: {} as PlaybackEvent,
    input: {} as PlaybackInput,
    emitted: {} as { type: "failed" },
    tags: {} as "busy",
  },
  actors: {
    playClip: fromCallback<ClipEvent, { loader: ClipLoader; clip: Clip }>(({ input, sendBack }) =>
      playClip(input.loader, input.clip, sendBack),
    ),
  },
  actions: {
    preloadClip({ context }, item: PlayableItem) {
      try {
        context.loader.loadClip(item.audioKey);
      } catch (error) {
        logFailure("Preloading a clip")(error);
      }
    },
  },
  guards: {
    isCurrentItem: ({ context, event }) => "item" in event && event.item.id === context.itemId,
  },
}).createMachine({
  id: "playback",
  context: ({ input }) => ({ ...input, itemId: null, speed: "normal", nextSpeed: "normal", tokenIndex: NO_TOKEN }),
  initial: "idle",
  on: {
    TAP: {
      actions: raise(({ context, event: { item } }) => ({
        type: "PLAY",
        item,
        speed: item.id === context.itemId ? context.nextSpeed : context.getSettings().firstSpeed,
      })),
    },
    PLAY: {
      target: ".active",
      actions: assign(({ event: { item, speed } }) => ({
        itemId: item.id,
        speed,
        nextSpeed: speed === "normal" ? "slow" : "normal",
      })),
    },
  },
  states: {
    idle: {
      on: { PRELOAD: { actions: { type: "preloadClip", params: ({ event }) => event.item } } },
    },

    active: {
      invoke: {
        src: "playClip",
        input: ({ context, event }) => {
          assertEvent(event, "PLAY");
          return { loader: context.loader, clip: selectClip(event.item, event.speed, context.getSettings().slowRate) };
        },
        onError: { actions: raise({ type: "CLIP_FAILED" }) },
      },
      on: {
        STOP: "idle",
        CLIP_FINISHED: "idle",
        CLIP_FAILED: { target: "idle", actions: [assign({ itemId: null }), emit({ type: "failed" })] },
      },
      initial: "busy",
      states: {
        busy: {
          tags: "busy",
          exit: assign({ tokenIndex: NO_TOKEN }),
          on: {
            TAP: { guard: "isCurrentItem", target: "#playback.idle", actions: assign({ nextSpeed: "slow" }) },
            TOKEN_CHANGED: { target: ".speaking", actions: assign({ tokenIndex: ({ event }) => event.tokenIndex }) },
            LAST_TOKEN_ENDED: "trailingSilence",
          },
          initial: "loading",
          states: { loading: {}, speaking: {} },
        },
        // The clip is still playing, but its item counts as idle.
        trailingSilence: {},
      },
    },
  },
});

export type PlaybackActor = ActorRefFrom<typeof playbackMachine>;
type PlaybackSnapshot = SnapshotFrom<typeof playbackMachine>;

export type ItemStatus = "idle" | "loading" | "speaking";

export function getItemStatus(snapshot: PlaybackSnapshot, itemId: string): ItemStatus {
  if (snapshot.context.itemId !== itemId || !snapshot.hasTag("busy")) {
    return "idle";
  }
  return snapshot.matches({ active: { busy: "loading" } }) ? "loading" : "speaking";
}
