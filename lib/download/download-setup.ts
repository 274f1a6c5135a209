import { assign, fromPromise, setup } from "xstate";

import { logFailure } from "../log";
import type { ClipStorage } from "./clip-storage";
import type { DownloadRecord } from "./download-record";
import type { Inventory, Progress } from "./inventory";

export const FIRST_RETRY_DELAY_MS = 1000;
export const MAX_RETRY_DELAY_MS = 15_000;

interface DownloadInput extends Omit<DownloadRecord, "state"> {
  clipStorage: ClipStorage;
}

interface DownloadContext extends DownloadInput {
  /** `null` until the first network reading. */
  isCellular: boolean | null;
  /** The number of automatic retries since the last clip or network change. */
  retryCount: number;
  /** The bytes that the latest pack lacked at the last inventory. A ready download is outdated when this is positive. */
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
  reportProgress: (progress: Progress) => void;
}

/** The types and named implementations that the download machine's states refer to. */
export const downloadSetup = setup({
  types: {
    context: {} as DownloadContext,
    events: {} as DownloadEvent,
    emitted: {} as { type: "deleted" },
    input: {} as DownloadInput,
  },
  actors: {
    downloadClips: fromPromise<Inventory, TransferInput>(({ input, signal }) =>
      input.clipStorage.downloadClips(signal, input.reportProgress),
    ),
    hasClips: fromPromise<boolean, ClipStorage>(({ input, signal }) => input.hasClips(signal)),
    verifyClips: fromPromise<Inventory, DownloadInput>(({ input, signal }) =>
      input.clipStorage.verifyClips(signal, input.version),
    ),
  },
  actions: {
    setReason: assign((_, reason: DownloadRecord["reason"]) => ({ reason })),
    recordConnection: assign((_, { isCellular }: { isCellular: boolean }) => ({ isCellular, retryCount: 0 })),
    // Starting on mobile data is consent to use it.
    recordStart: assign(({ context }) => ({ reason: null, isCellularAllowed: context.isCellular === true })),
    allowCellular: assign({ reason: null, isCellularAllowed: true }),
    recordInventory: assign(({ context }, { progress, isComplete, activeVersion }: Inventory) => ({
      ...progress,
      updateBytes: progress.bytesTotal - progress.bytesDone,
      version: isComplete ? Math.max(context.version, activeVersion) : context.version,
    })),
    deleteClips: ({ context }) => void context.clipStorage.deleteClips().catch(logFailure("Deleting the clips")),
    logError: (_, { error }: { error: unknown }) => logFailure("The audio download")(error),
  },
  guards: {
    hasReason: ({ context }, reason: DownloadRecord["reason"]) => context.reason === reason,
    needsCellularConsent: ({ context }) => context.isCellular === true && !context.isCellularAllowed,
    canRetry: ({ context }) => context.reason !== "user" && (context.isCellular === false || context.isCellularAllowed),
    isUpToDate: (_, { isComplete, hasPendingPack }: Inventory) => isComplete && !hasPendingPack,
    // After a store update the active pack is newer than the downloaded one, and its missing clips are an update.
    hasLostClips: ({ context }, { hasClips, isComplete, activeVersion }: Inventory) =>
      !hasClips || (!isComplete && activeVersion <= context.version),
  },
  delays: {
    retryDelay: ({ context }) => Math.min(FIRST_RETRY_DELAY_MS * 2 ** context.retryCount, MAX_RETRY_DELAY_MS),
  },
});
