import type { FileStore } from "../files/file-store";
import { logFailure } from "../log";
import type { ServerClient } from "../network/server-client";
import type { PackStore } from "../pack/pack-store";
import { createTaskQueue } from "../task-queue";
import { DownloadError } from "./download-error";
import { fetchEntries } from "./fetch-entries";
import {
  containsClips,
  containsNewClips,
  createInventory,
  type DiskState,
  findMissingEntries,
  findUnusedFileNames,
  type Inventory,
  measureProgress,
  type Progress,
} from "./inventory";
import { getRequiredBytes } from "./sizes";
import { type ComputeSha256, unpackClip } from "./unpack-clip";

const PROGRESS_STEP_BYTES = 250_000;

type ReportProgress = (progress: Progress) => void;

/** The downloaded clips. The directory listing is the only record of progress, and operations never overlap. */
export interface ClipStorage {
  /** Loads no pack, so it does not delay the first screen. */
  hasClips(signal: AbortSignal): Promise<boolean>;
  /**
   * Reads the inventory, and deletes unused clips if the active pack is complete. An active pack older than
   * `downloadedVersion` is a fallback for an unreadable one, whose clips are kept.
   */
  verifyClips(signal: AbortSignal, downloadedVersion: number): Promise<Inventory>;
  /** Fetches missing clips until the latest pack is complete and active. */
  downloadClips(signal: AbortSignal, reportProgress: ReportProgress): Promise<Inventory>;
  /** Activates the pending pack if its new clips are on disk, if there are no clips, or if `hasLapsed` returns true. */
  applyPendingPack(hasLapsed: () => boolean): Promise<void>;
  deleteClips(): Promise<void>;
}

export interface ClipStorageDependencies {
  fileStore: FileStore;
  packs: PackStore;
  server: ServerClient;
  computeSha256: ComputeSha256;
}

export function createClipStorage({ fileStore, packs, server, computeSha256 }: ClipStorageDependencies): ClipStorage {
  const enqueueOperation = createTaskQueue();

  function enqueueUnlessAborted<Result>(signal: AbortSignal, operation: () => Promise<Result>): Promise<Result> {
    return enqueueOperation(() => (signal.aborted ? Promise.reject(new Error("The signal aborted.")) : operation()));
  }

  async function listFileNames(): Promise<Set<string>> {
    return new Set(await fileStore.listFiles("audio"));
  }

  async function readDiskState(): Promise<DiskState> {
    const fileNames = await listFileNames();
    const activePack = await packs.loadActivePack();
    return { activePack, latestPack: packs.getState().pendingPack ?? activePack, fileNames };
  }

  async function deleteUnusedFiles(diskState: DiskState): Promise<void> {
    for (const fileName of findUnusedFileNames(diskState)) {
      await fileStore.deleteFile("audio", fileName);
    }
  }

  async function verifyClips(downloadedVersion: number): Promise<Inventory> {
    const diskState = await readDiskState();
    const inventory = createInventory(diskState);
    if (inventory.isComplete && inventory.activeVersion >= downloadedVersion) {
      await deleteUnusedFiles(diskState).catch(logFailure("Deleting unused clips"));
    }
    return inventory;
  }

  async function fetchMissingClips(
    { latestPack, fileNames }: DiskState,
    signal: AbortSignal,
    reportProgress: ReportProgress,
  ): Promise<void> {
    const requiredBytes = getRequiredBytes(latestPack.audioArchiveBytes);
    if (!containsClips(fileNames) && (await fileStore.getFreeBytes()) <= requiredBytes) {
      throw new DownloadError("space", `The download needs more than ${requiredBytes} free bytes.`);
    }

    const source = { url: server.getArchiveUrl(latestPack.audioArchiveKey), totalBytes: latestPack.audioArchiveBytes };
    const storedNames = new Set(fileNames);
    let bytesUntilReport = 0;
    await fetchEntries(source, findMissingEntries(latestPack, fileNames), signal, async ({ audioKey }, entryBytes) => {
      await fileStore.writeFile("audio", audioKey, await unpackClip(entryBytes, audioKey, computeSha256));
      storedNames.add(audioKey);
      bytesUntilReport -= entryBytes.length;
      if (bytesUntilReport <= 0 && !signal.aborted) {
        bytesUntilReport = PROGRESS_STEP_BYTES;
        reportProgress(measureProgress(latestPack, storedNames));
      }
    });
  }

  async function downloadClips(signal: AbortSignal, reportProgress: ReportProgress): Promise<Inventory> {
    let diskState = await readDiskState();
    // A pack that arrives during one pass is fetched by the next.
    do {
      const pack = diskState.latestPack;
      await fetchMissingClips(diskState, signal, reportProgress);
      const missingCount = findMissingEntries(pack, await listFileNames()).length;
      if (missingCount > 0) {
        throw new Error(`${missingCount} clips of pack version ${pack.version} are not on disk.`);
      }
      await packs.activatePack(pack);
      diskState = await readDiskState();
    } while (diskState.latestPack !== diskState.activePack);
    return createInventory(diskState);
  }

  async function applyPendingPack(hasLapsed: () => boolean): Promise<void> {
    const diskState = await readDiskState();
    if (containsNewClips(diskState) || !containsClips(diskState.fileNames) || hasLapsed()) {
      await packs.activatePack(diskState.latestPack);
    }
  }

  return {
    hasClips: (signal) => enqueueUnlessAborted(signal, async () => containsClips(await listFileNames())),
    verifyClips: (signal, downloadedVersion) => enqueueUnlessAborted(signal, () => verifyClips(downloadedVersion)),
    downloadClips: (signal, reportProgress) =>
      enqueueUnlessAborted(signal, () => downloadClips(signal, reportProgress)),
    applyPendingPack: (hasLapsed) => enqueueOperation(() => applyPendingPack(hasLapsed)),
    deleteClips: () => enqueueOperation(() => fileStore.deleteDirectory("audio")),
  };
}
