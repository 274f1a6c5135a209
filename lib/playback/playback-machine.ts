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
  /** The audio key of the clip to keep ready while idle. */
  preloadKey: string | null;
}

type PlaybackEvent =
  /** A press of a speaker button: stops the item, or plays it at alternating speeds. */
  | { type: "TAP"; item: PlayableItem }
  | { type: "PLAY"; item: PlayableItem; speed: Speed }
  | { type: "STOP" }
  /** Loads the item's clip without playing it, as soon as no clip is playing. */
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
    // An actor starts after `playClip` has stopped, whereas an entry action runs before that.
    preloadClip: fromCallback<ClipEvent, Pick<PlaybackContext, "loader" | "preloadKey">>(({ input }) => {
      if (input.preloadKey !== null) {
        input.loader.loadClip(input.preloadKey);
      }
    }),
  },
  actions: {
    setPreloadKey: assign(({ event }) => {
      assertEvent(event, "PRELOAD");
      return { preloadKey: event.item.audioKey };
    }),
  },
  guards: {
    isCurrentItem: ({ context, event }) => "item" in event && event.item.id === context.itemId,
  },
}).createMachine({
  id: "playback",
  context: ({ input }) => ({
    ...input,
    itemId: null,
    speed: "normal",
    nextSpeed: "normal",
    tokenIndex: NO_TOKEN,
    preloadKey: null,
  }),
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
        preloadKey: item.audioKey,
      })),
    },
    PRELOAD: { actions: "setPreloadKey" },
  },
  states: {
    idle: {
      invoke: {
        src: "preloadClip",
        input: ({ context }) => context,
        onError: { actions: ({ event }) => logFailure("Preloading a clip")(event.error) },
      },
      on: { PRELOAD: { target: "idle", reenter: true, actions: "setPreloadKey" } },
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
        CLIP_FAILED: {
          target: "idle",
          actions: [assign({ itemId: null, preloadKey: null }), emit({ type: "failed" })],
        },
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
        // The clip is still playing, but every word has been heard and its item counts as idle.
        trailingSilence: { on: { CLIP_FAILED: "#playback.idle" } },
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
