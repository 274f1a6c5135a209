import { createHash } from "node:crypto";

import { formatKey } from "@/lib/pack/keys";
import { type Pack, PACK_FORMAT_VERSION, type Phrase } from "@/lib/pack/schema";
import { createArchive } from "@/scripts/content/archive";
import { hashBytes } from "@/scripts/content/hash";

export interface GeneratedPack {
  pack: Pack;
  clips: Map<string, Uint8Array>;
  archiveBytes: Uint8Array;
}

interface PackOptions {
  version: number;
  clipCount?: number;
  clipBytes?: number;
  /** The indexes of the phrases whose clips are unique to this version. The other clips are the same in all. */
  changedIndexes?: number[];
}

/** Generates a pack with one pseudo-random clip a phrase. The default size takes four range requests. */
export function generatePack({
  version,
  clipCount = 20,
  clipBytes = 45_000,
  changedIndexes = [],
}: PackOptions): GeneratedPack {
  const clips = new Map<string, Uint8Array>();
  for (let index = 0; index < clipCount; index++) {
    const seed = changedIndexes.includes(index) ? `${index}@${version}` : `${index}`;
    const bytes = createHash("shake128", { outputLength: clipBytes }).update(seed).digest();
    clips.set(formatKey(hashBytes(bytes), "mp3"), new Uint8Array(bytes));
  }
  const archive = createArchive(clips);
  const pack: Pack = {
    formatVersion: PACK_FORMAT_VERSION,
    version,
    publishedAt: "2027-01-01T00:00:00.000Z",
    audioArchiveBytes: archive.bytes.length,
    audioArchiveKey: archive.key,
    archiveEntries: archive.entries,
    topics: [],
    situations: [],
    dictTopics: [],
    words: [],
    patterns: [],
    phrases: [...clips.keys()].map(createPhrase),
  };
  return { pack, clips, archiveBytes: archive.bytes };
}

function createPhrase(audioKey: string, index: number): Phrase {
  const text = { english: "Hello", georgian: "გამარჯობა", translit: "gamarjoba", tokens: [] };
  return { ...text, id: `phrase-${index}`, situationId: "greetings", audioKey, isFree: false };
}
