import { type ActorRefFrom, assign, emit, type SnapshotFrom } from "xstate";

import { DownloadError } from "./download-error";
import type { DownloadRecord } from "./download-record";
import { downloadSetup } from "./download-setup";
import type { Inventory } from "./inventory";

function getFailureReason({ event: { error } }: { event: { error: unknown } }): DownloadRecord["reason"] {
  return error instanceof DownloadError ? error.kind : "disk";
}

function getInventory({ event }: { event: { output: Inventory } }): Inventory {
  return event.output;
}

/** Recounts the progress, and becomes ready if nothing is left to fetch. */
const unfinishedState = downloadSetup.createStateConfig({
  invoke: {
    src: "verifyClips",
    input: ({ context }) => context,
    onDone: [
      {
        guard: { type: "isUpToDate", params: getInventory },
        target: "ready",
        actions: { type: "recordInventory", params: getInventory },
      },
      { actions: { type: "recordInventory", params: getInventory } },
    ],
    onError: { actions: { type: "logError", params: ({ event }) => event } },
  },
});

/** The stored record can lag behind the files, so every state but `downloading` verifies them on entry. */
export const downloadMachine = downloadSetup.createMachine({
  id: "download",
  context: ({ input }) => ({ ...input, isCellular: null, retryCount: 0, updateBytes: 0 }),
  initial: "none",
  on: {
    CONNECTION_CHANGED: { actions: { type: "recordConnection", params: ({ event }) => event } },
    DELETE: {
      target: ".none",
      actions: [
        "deleteClips",
        emit({ type: "deleted" }),
        assign({ bytesDone: 0, bytesTotal: 0, version: 0, reason: null, retryCount: 0 }),
      ],
    },
  },
  states: {
    none: {
      // Clips outlive a lost record and an interrupted deletion. The user can then resume or delete them.
      invoke: {
        src: "hasClips",
        input: ({ context }) => context.clipStorage,
        onDone: {
          guard: ({ event }) => event.output,
          target: "paused",
          actions: { type: "setReason", params: "user" },
        },
        onError: { actions: { type: "logError", params: ({ event }) => event } },
      },
      on: {
        START: { target: "downloading", actions: "recordStart" },
        RESTORE: [
          { guard: ({ event }) => event.state === "none", actions: { type: "setReason", params: null } },
          { guard: ({ event }) => event.state === "ready", target: "ready" },
          { guard: ({ event }) => event.state === "failed", target: "failed" },
          { guard: { type: "hasReason", params: "user" }, target: "paused" },
          // An interrupted download waits for the first network reading, which may call for consent.
          { target: "paused", actions: { type: "setReason", params: "connection" } },
        ],
      },
    },

    downloading: {
      always: { guard: "needsCellularConsent", target: "paused", actions: { type: "setReason", params: "cellular" } },
      invoke: {
        src: "downloadClips",
        input: ({ context, self }) => ({
          clipStorage: context.clipStorage,
          reportProgress: (progress) => self.send({ type: "PROGRESSED", progress }),
        }),
        onDone: { target: "ready", actions: { type: "recordInventory", params: getInventory } },
        onError: [
          {
            guard: (failure) => getFailureReason(failure) === "connection",
            target: "paused",
            // Keeping "cellular" avoids asking for consent again each time a weak signal returns.
            actions: assign({ reason: ({ context }) => context.reason ?? "connection" }),
          },
          {
            guard: (failure) => getFailureReason(failure) === "space",
            target: "none",
            actions: { type: "setReason", params: "space" },
          },
          {
            target: "failed",
            actions: [
              { type: "setReason", params: getFailureReason },
              { type: "logError", params: ({ event }) => event },
            ],
          },
        ],
      },
      on: {
        PAUSE: { target: "paused", actions: { type: "setReason", params: "user" } },
        ALLOW_CELLULAR: { actions: "allowCellular" },
        PROGRESSED: { actions: assign(({ event }) => ({ ...event.progress, reason: null, retryCount: 0 })) },
      },
    },

    paused: {
      ...unfinishedState,
      after: {
        retryDelay: {
          guard: "canRetry",
          target: "downloading",
          actions: assign({ retryCount: ({ context }) => context.retryCount + 1 }),
        },
      },
      on: {
        START: { target: "downloading", actions: assign({ reason: null, retryCount: 0 }) },
        PAUSE: { actions: { type: "setReason", params: "user" } },
        ALLOW_CELLULAR: {
          guard: { type: "hasReason", params: "cellular" },
          target: "downloading",
          actions: "allowCellular",
        },
        CONNECTION_CHANGED: {
          guard: ({ context }) => context.reason !== "user",
          target: "downloading",
          actions: { type: "recordConnection", params: ({ event }) => event },
        },
        VERIFY: { target: "paused", reenter: true },
      },
    },

    ready: {
      entry: assign({ reason: null, isCellularAllowed: false }),
      invoke: {
        src: "verifyClips",
        input: ({ context }) => context,
        onDone: [
          {
            guard: { type: "hasLostClips", params: getInventory },
            target: "failed",
            actions: { type: "setReason", params: "missing" },
          },
          { actions: { type: "recordInventory", params: getInventory } },
        ],
        onError: { target: "failed", actions: { type: "setReason", params: "missing" } },
      },
      on: {
        START: { target: "downloading", actions: "recordStart" },
        VERIFY: { target: "ready", reenter: true },
      },
    },

    failed: {
      ...unfinishedState,
      on: {
        START: { target: "downloading", actions: { type: "setReason", params: null } },
        VERIFY: { target: "failed", reenter: true },
      },
    },
  },
});

export type DownloadActor = ActorRefFrom<typeof downloadMachine>;
export type DownloadSnapshot = SnapshotFrom<typeof downloadMachine>;
