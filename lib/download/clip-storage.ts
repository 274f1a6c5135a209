import type { FileStore } from "../files/file-store";
import type { ServerClient } from "../network/server-client";
import type { PackStore } from "../pack/pack-store";
import type { ArchiveEntry, Pack } from "../pack/schema";
import { createTaskQueue } from "../task-queue";
import { DownloadError } from "./download-error";
import { fetchEntries } from "./fetch-entries";
import { getRequiredBytes, sumEntryBytes } from "./sizes";
import { type ComputeSha256, unpackClip } from "./unpack-clip";

const STALL_TIMEOUT_MS = 15_000;
const PROGRESS_STEP_BYTES = 100_000;

export interface Progress {
  bytesDone: number;
  bytesTotal: number;
}

/** How much of one pack is on disk. */
interface PackInventory {
  version: number;
  missingBytes: number;
}

export interface Inventory {
  isEmpty: boolean;
  active: PackInventory;
  /** The pending pack if there is one, otherwise the active pack. */
  latest: PackInventory;
}

/** The downloaded clips. The directory listing is the only record of progress, and operations never overlap. */
export interface ClipStorage {
  readInventory(): Promise<Inventory>;
  /** Fetches the clips that the latest pack lacks, activates it, deletes unused clips and resolves to its version. */
  downloadClips(signal: AbortSignal, onProgress: (progress: Progress) => void): Promise<number>;
  deleteClips(): Promise<void>;
}

export interface ClipStorageDependencies {
  fileStore: FileStore;
  packs: PackStore;
  server: ServerClient;
  computeSha256: ComputeSha256;
  stallTimeoutMs?: number;
}

export function createClipStorage(dependencies: ClipStorageDependencies): ClipStorage {
  const { fileStore, packs, server, computeSha256, stallTimeoutMs = STALL_TIMEOUT_MS } = dependencies;
  const enqueueOperation = createTaskQueue();

  async function loadLatestPack(): Promise<Pack> {
    return packs.getState().pendingPack ?? packs.loadActivePack();
  }

  async function listStoredKeys(): Promise<Set<string>> {
    return new Set(await fileStore.listFiles("audio"));
  }

  async function readInventory(): Promise<Inventory> {
    const storedKeys = await listStoredKeys();
    const describePack = (pack: Pack): PackInventory => ({
      version: pack.version,
      missingBytes: sumEntryBytes(findMissingEntries(pack, storedKeys)),
    });
    return {
      isEmpty: storedKeys.size === 0,
      active: describePack(await packs.loadActivePack()),
      latest: describePack(await loadLatestPack()),
    };
  }

  async function fetchMissingClips(
    pack: Pack,
    signal: AbortSignal,
    onProgress: (progress: Progress) => void,
  ): Promise<void> {
    const storedKeys = await listStoredKeys();
    const bytesTotal = pack.audioArchiveBytes;
    if (storedKeys.size === 0 && (await fileStore.getFreeBytes()) <= getRequiredBytes(bytesTotal)) {
      throw new DownloadError("space", `The download needs more than ${getRequiredBytes(bytesTotal)} free bytes.`);
    }

    const missingEntries = findMissingEntries(pack, storedKeys);
    let bytesDone = sumEntryBytes(pack.archiveEntries) - sumEntryBytes(missingEntries);
    let nextReportBytes = bytesDone;
    onProgress({ bytesDone, bytesTotal });

    const source = { url: server.getArchiveUrl(pack.audioArchiveKey), totalBytes: bytesTotal, stallTimeoutMs };
    await fetchEntries(source, missingEntries, signal, async ({ audioKey }, entryBytes) => {
      await fileStore.writeFile("audio", audioKey, await unpackClip(entryBytes, audioKey, computeSha256));
      bytesDone += entryBytes.length;
      if (bytesDone >= nextReportBytes) {
        nextReportBytes = bytesDone + PROGRESS_STEP_BYTES;
        onProgress({ bytesDone, bytesTotal });
      }
    });
  }

  async function downloadClips(signal: AbortSignal, onProgress: (progress: Progress) => void): Promise<number> {
    const pack = await loadLatestPack();
    await fetchMissingClips(pack, signal, onProgress);
    const storedKeys = await listStoredKeys();
    const missingCount = findMissingEntries(pack, storedKeys).length;
    if (missingCount > 0) {
      throw new Error(`${missingCount} clips of pack version ${pack.version} are not on disk.`);
    }

    // The previous pack's clips are deleted only after the activation is stored.
    await packs.activatePack(pack);
    const usedEntries = [...pack.archiveEntries, ...(await loadLatestPack()).archiveEntries];
    const usedKeys = new Set(usedEntries.map(({ audioKey }) => audioKey));
    for (const unusedKey of [...storedKeys].filter((key) => !usedKeys.has(key))) {
      await fileStore.deleteFile("audio", unusedKey);
    }
    return pack.version;
  }

  return {
    readInventory: () => enqueueOperation(readInventory),
    downloadClips: (signal, onProgress) => enqueueOperation(() => downloadClips(signal, onProgress)),
    deleteClips: () => enqueueOperation(() => fileStore.deleteDirectory("audio")),
  };
}

function findMissingEntries(pack: Pack, storedKeys: Set<string>): ArchiveEntry[] {
  return pack.archiveEntries.filter(({ audioKey }) => !storedKeys.has(audioKey));
}
