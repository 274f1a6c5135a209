import { type ActorRefFrom, assign, fromPromise, setup, type SnapshotFrom } from "xstate";

import { logFailure } from "../log";
import type { ClipStorage, Inventory, Progress } from "./clip-storage";
import { DownloadError } from "./download-error";
import type { DownloadRecord } from "./download-record";

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;

interface DownloadContext extends Omit<DownloadRecord, "state"> {
  clipStorage: ClipStorage;
  isCellular: boolean;
  /** The number of automatic retries since the last progress. */
  retryCount: number;
  /** The bytes that a newer pack lacks. A ready download is outdated when this is positive. */
  updateBytes: number;
}

type DownloadEvent =
  | { type: "RESTORE"; state: DownloadRecord["state"] }
  /** Starts, resumes, retries or updates. */
  | { type: "START" }
  | { type: "PAUSE" }
  | { type: "ALLOW_CELLULAR" }
  | { type: "DELETE" }
  /** The packs or the files may have changed. */
  | { type: "VERIFY" }
  | { type: "CONNECTION_CHANGED"; isCellular: boolean }
  | { type: "PROGRESSED"; progress: Progress };

interface TransferInput {
  clipStorage: ClipStorage;
  onProgress: (progress: Progress) => void;
}

function getFailureReason(error: unknown): DownloadRecord["reason"] {
  return error instanceof DownloadError ? error.kind : "disk";
}

/** After an app update the active pack is newer than `downloadedVersion`, and its new clips are an update. */
function hasLostClips({ isEmpty, active }: Inventory, downloadedVersion: number): boolean {
  return isEmpty || (active.missingBytes > 0 && active.version <= downloadedVersion);
}

export const downloadMachine = setup({
  types: {
    context: {} as DownloadContext,
    events: {} as DownloadEvent,
    input: {} as Omit<DownloadRecord, "state"> & { clipStorage: ClipStorage },
  },
  actors: {
    downloadClips: fromPromise<number, TransferInput>(({ input, signal }) =>
      input.clipStorage.downloadClips(signal, input.onProgress),
    ),
    readInventory: fromPromise<Inventory, ClipStorage>(({ input }) => input.readInventory()),
  },
  actions: {
    setReason: assign((_, reason: DownloadRecord["reason"]) => ({ reason })),
    // Starting on mobile data is consent to use it.
    recordStartingNetwork: assign({ isCellularAllowed: ({ context }) => context.isCellular }),
    deleteClips: ({ context }) => void context.clipStorage.deleteClips().catch(logFailure("Deleting the clips")),
  },
  guards: {
    needsCellularConsent: ({ context }) => context.isCellular && !context.isCellularAllowed,
    hasReason: ({ context }, reason: DownloadRecord["reason"]) => context.reason === reason,
  },
  delays: {
    retryDelay: ({ context }) => Math.min(FIRST_RETRY_DELAY_MS * 2 ** context.retryCount, MAX_RETRY_DELAY_MS),
  },
}).createMachine({
  id: "download",
  context: ({ input }) => ({ ...input, isCellular: false, retryCount: 0, updateBytes: 0 }),
  initial: "none",
  on: {
    CONNECTION_CHANGED: { actions: assign({ isCellular: ({ event }) => event.isCellular }) },
    DELETE: {
      target: ".none",
      actions: [
        "deleteClips",
        assign({ bytesDone: 0, bytesTotal: 0, version: 0, reason: null, retryCount: 0, updateBytes: 0 }),
      ],
    },
  },
  states: {
    none: {
      on: {
        START: { target: "downloading", actions: "recordStartingNetwork" },
        RESTORE: [
          // An interrupted download waits for the first network reading, which may call for consent.
          {
            guard: ({ event }) => event.state === "downloading",
            target: "paused",
            actions: { type: "setReason", params: "connection" },
          },
          { guard: ({ event }) => event.state === "paused", target: "paused" },
          { guard: ({ event }) => event.state === "ready", target: "ready" },
          { guard: ({ event }) => event.state === "failed", target: "failed" },
          { actions: { type: "setReason", params: null } },
        ],
      },
    },

    downloading: {
      entry: assign({ reason: null, updateBytes: 0 }),
      always: { guard: "needsCellularConsent", target: "paused", actions: { type: "setReason", params: "cellular" } },
      invoke: {
        src: "downloadClips",
        input: ({ context, self }) => ({
          clipStorage: context.clipStorage,
          onProgress: (progress) => self.send({ type: "PROGRESSED", progress }),
        }),
        onDone: {
          target: "ready",
          actions: assign(({ context, event }) => ({
            version: event.output,
            bytesDone: context.bytesTotal,
            retryCount: 0,
          })),
        },
        onError: [
          {
            guard: ({ event }) => getFailureReason(event.error) === "connection",
            target: "paused",
            actions: { type: "setReason", params: "connection" },
          },
          {
            guard: ({ event }) => getFailureReason(event.error) === "space",
            target: "none",
            actions: { type: "setReason", params: "space" },
          },
          { target: "failed", actions: { type: "setReason", params: ({ event }) => getFailureReason(event.error) } },
        ],
      },
      on: {
        PAUSE: { target: "paused", actions: assign({ reason: "user", retryCount: 0 }) },
        PROGRESSED: {
          actions: assign(({ context, event: { progress } }) => ({
            ...progress,
            retryCount: progress.bytesDone > context.bytesDone ? 0 : context.retryCount,
          })),
        },
      },
    },

    paused: {
      after: {
        retryDelay: {
          guard: { type: "hasReason", params: "connection" },
          target: "downloading",
          actions: assign({ retryCount: ({ context }) => context.retryCount + 1 }),
        },
      },
      on: {
        START: "downloading",
        PAUSE: { actions: assign({ reason: "user", retryCount: 0 }) },
        ALLOW_CELLULAR: { target: "downloading", actions: assign({ isCellularAllowed: true }) },
        CONNECTION_CHANGED: {
          guard: ({ context }) => context.reason !== "user",
          target: "downloading",
          actions: assign({ isCellular: ({ event }) => event.isCellular }),
        },
      },
    },

    ready: {
      invoke: {
        src: "readInventory",
        input: ({ context }) => context.clipStorage,
        onDone: [
          {
            guard: ({ context, event }) => hasLostClips(event.output, context.version),
            target: "failed",
            actions: { type: "setReason", params: "missing" },
          },
          {
            // A newer pack that lacks no clip completes without a request.
            guard: ({ context, event: { output } }) =>
              output.latest.version > context.version && output.latest.missingBytes === 0,
            target: "downloading",
            actions: assign({ isCellularAllowed: true }),
          },
          { actions: assign({ updateBytes: ({ event }) => event.output.latest.missingBytes }) },
        ],
        onError: { target: "failed", actions: { type: "setReason", params: "missing" } },
      },
      entry: assign({ isCellularAllowed: false }),
      on: {
        START: { target: "downloading", actions: "recordStartingNetwork" },
        VERIFY: { target: "ready", reenter: true },
      },
    },

    failed: { on: { START: "downloading" } },
  },
});

export type DownloadActor = ActorRefFrom<typeof downloadMachine>;
export type DownloadSnapshot = SnapshotFrom<typeof downloadMachine>;
