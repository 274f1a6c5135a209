import { AUDIO_KEY_PATTERN } from "../pack/keys";
import type { ArchiveEntry, Pack } from "../pack/schema";

/** The packs and the audio directory at one moment. */
export interface DiskState {
  activePack: Pack;
  /** The pending pack if there is one, otherwise `activePack`. */
  latestPack: Pack;
  fileNames: Set<string>;
}

export interface Progress {
  bytesDone: number;
  bytesTotal: number;
}

export interface Inventory {
  hasClips: boolean;
  activeVersion: number;
  /** Every clip of the active pack is on disk. */
  isComplete: boolean;
  hasPendingPack: boolean;
  /** The part of the latest pack that is on disk. */
  progress: Progress;
}

export function createInventory({ activePack, latestPack, fileNames }: DiskState): Inventory {
  return {
    hasClips: containsClips(fileNames),
    activeVersion: activePack.version,
    isComplete: findMissingEntries(activePack, fileNames).length === 0,
    hasPendingPack: latestPack !== activePack,
    progress: measureProgress(latestPack, fileNames),
  };
}

export function containsClips(fileNames: Set<string>): boolean {
  return [...fileNames].some((fileName) => AUDIO_KEY_PATTERN.test(fileName));
}

export function findMissingEntries(pack: Pack, fileNames: Set<string>): ArchiveEntry[] {
  return pack.archiveEntries.filter(({ audioKey }) => !fileNames.has(audioKey));
}

/** Returns whether every clip that the latest pack adds to the active pack is on disk. */
export function containsNewClips({ activePack, latestPack, fileNames }: DiskState): boolean {
  const activeKeys = collectAudioKeys([activePack]);
  return findMissingEntries(latestPack, fileNames).every(({ audioKey }) => activeKeys.has(audioKey));
}

export function findUnusedFileNames({ activePack, latestPack, fileNames }: DiskState): string[] {
  const usedKeys = collectAudioKeys([activePack, latestPack]);
  return [...fileNames].filter((fileName) => !usedKeys.has(fileName));
}

/** Scales to the archive's size, which the user was shown and which includes a zip index that is never fetched. */
export function measureProgress(pack: Pack, fileNames: Set<string>): Progress {
  const missingShare = sumEntryBytes(findMissingEntries(pack, fileNames)) / sumEntryBytes(pack.archiveEntries);
  return { bytesDone: Math.floor(pack.audioArchiveBytes * (1 - missingShare)), bytesTotal: pack.audioArchiveBytes };
}

function sumEntryBytes(entries: ArchiveEntry[]): number {
  return entries.reduce((sum, { start, end }) => sum + end - start, 0);
}

function collectAudioKeys(packs: Pack[]): Set<string> {
  return new Set(packs.flatMap(({ archiveEntries }) => archiveEntries.map(({ audioKey }) => audioKey)));
}
