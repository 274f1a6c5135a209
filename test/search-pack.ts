import { transliterateText } from "@/lib/georgian/alphabet";
import { type Pack, PACK_FORMAT_VERSION, type Phrase, type Situation, type Word } from "@/lib/pack/schema";

export function createSituation(title: string, searchWords: string[] = []): Situation {
  return { id: title, topicId: "topic", title, imageKey: "image", order: 0, isFree: false, advice: "-", searchWords };
}

export function createPhrase(georgian: string, english: string, overrides: Partial<Phrase> = {}): Phrase {
  const texts = { georgian, english, translit: transliterateText(georgian) };
  return { id: english, situationId: "situation", audioKey: "", tokens: [], isFree: false, ...texts, ...overrides };
}

export function createWord(georgian: string, english: string, overrides: Partial<Word> = {}): Word {
  const texts = { georgian, english, translit: transliterateText(georgian), usage: "-" };
  return { id: georgian, audioKey: "", dictTopicId: "topic", phraseIds: [], forms: [], ...texts, ...overrides };
}

export function createPack(content: Partial<Pack>): Pack {
  return {
    formatVersion: PACK_FORMAT_VERSION,
    version: 1,
    publishedAt: "2026-01-01T00:00:00Z",
    audioArchiveBytes: 0,
    audioArchiveKey: "",
    topics: [],
    situations: [],
    dictTopics: [],
    phrases: [],
    words: [],
    patterns: [],
    archiveEntries: [],
    ...content,
  };
}
