import { getRequired, groupByKey, indexById } from "@/lib/collections";
import { transliterateText } from "@/lib/georgian/alphabet";
import { splitTokens } from "@/lib/georgian/tokens";
import { type Pack, PACK_FORMAT_VERSION, type Pattern, type Phrase, type Situation, type Word } from "@/lib/pack/schema";

import type { Archive } from "./archive";
import { type Clip, getSlowClipName } from "./audio/clip-requests";
import { findSlotIndex } from "./checks/patterns";
import type { Release } from "./release";
import type { Sources } from "./sources";
import { linkWords } from "./word-links";

/** The number of leading phrases that are free in a premium situation. */
const FREE_PHRASE_COUNT = 3;

type WordIdsByPhraseId = Map<string, string[]>;

/** Assembles the pack from `sources`, which have passed `checkContent`. */
export function assemblePack(sources: Sources, clips: Map<string, Clip>, archive: Archive, release: Release): Pack {
  const { wordIdsByPhraseId } = linkWords(sources);
  const situations = assembleSituations(sources);
  const topicPictures = indexById(sources.pictures.topics);
  const dictTopicPictures = indexById(sources.pictures.dictTopics);
  return {
    version: release.version,
    publishedAt: release.publishedAt,
    audioArchiveBytes: archive.bytes.length,
    audioArchiveKey: archive.key,
    formatVersion: PACK_FORMAT_VERSION,
    topics: sources.topics.map(({ id, title, free }, order) => ({
      id,
      title,
      iconKey: getRequired(topicPictures, id).objectName,
      order,
      isFree: free,
    })),
    situations,
    dictTopics: sources.dictTopics.map(({ id, title }, order) => ({
      id,
      title,
      imageKey: getRequired(dictTopicPictures, id).objectName,
      order,
    })),
    phrases: assemblePhrases(sources, indexById(situations), clips, wordIdsByPhraseId),
    words: assembleWords(sources, clips, wordIdsByPhraseId),
    patterns: assemblePatterns(sources, wordIdsByPhraseId),
    archiveEntries: archive.entries,
  };
}

function assembleSituations({ topics, situations }: Sources): Situation[] {
  const topicsById = indexById(topics);
  return situations.map(({ id, topicId, title, free, advice, search }) => {
    const topic = getRequired(topicsById, topicId);
    const order = topic.situations.indexOf(id);
    return { id, topicId, title, imageKey: id, order, isFree: free || topic.free, advice, searchWords: search };
  });
}

function assemblePhrases(
  sources: Sources,
  situationsById: Map<string, Situation>,
  clips: Map<string, Clip>,
  wordIdsByPhraseId: WordIdsByPhraseId,
): Phrase[] {
  return sources.situations.flatMap((situation) =>
    situation.phrases.map(({ id, en, ka, pattern, speaker, register, note }, phraseIndex): Phrase => {
      const clip = getRequired(clips, id);
      const slowClip = clips.get(getSlowClipName(id));
      const wordIds = getRequired(wordIdsByPhraseId, id);
      const surfaces = splitTokens(ka);
      return {
        id,
        situationId: situation.id,
        english: en,
        georgian: ka,
        translit: transliterateText(ka),
        audioKey: clip.audioKey,
        slowAudioKey: slowClip?.audioKey,
        slowTimes: slowClip?.times,
        tokens: clip.times.map((span, index) => ({ wordId: wordIds[index], surface: surfaces[index] ?? "", ...span })),
        patternId: pattern,
        isFree: getRequired(situationsById, situation.id).isFree || phraseIndex < FREE_PHRASE_COUNT,
        speaker,
        register,
        note,
      };
    }),
  );
}

/** Returns the words in Georgian alphabetical order, which is code point order. */
function assembleWords(sources: Sources, clips: Map<string, Clip>, wordIdsByPhraseId: WordIdsByPhraseId): Word[] {
  const links = [...wordIdsByPhraseId].flatMap(([phraseId, wordIds]) =>
    [...new Set(wordIds)].map((wordId) => ({ wordId, phraseId })),
  );
  const linksByWordId = groupByKey(links, ({ wordId }) => wordId);
  const wordPictures = indexById(sources.pictures.words);
  return sources.words
    .map(({ id, ka, en, usage, dictTopicId, forms }): Word => ({
      id,
      georgian: ka,
      translit: transliterateText(ka),
      english: en,
      usage,
      audioKey: getRequired(clips, id).audioKey,
      imageKey: wordPictures.get(id)?.objectName,
      dictTopicId,
      phraseIds: (linksByWordId.get(id) ?? []).map(({ phraseId }) => phraseId),
      forms: Object.entries(forms).map(([georgian, english]) => ({ georgian, english })),
    }))
    .sort((a, b) => Buffer.compare(Buffer.from(a.georgian), Buffer.from(b.georgian)));
}

function assemblePatterns({ patterns, phrases }: Sources, wordIdsByPhraseId: WordIdsByPhraseId): Pattern[] {
  return patterns.map(({ id, en, ka }) => {
    const slotIndex = findSlotIndex(ka);
    const fillers = phrases
      .filter((phrase) => phrase.pattern === id)
      .map((phrase) => ({ wordId: getRequired(wordIdsByPhraseId, phrase.id)[slotIndex] ?? "", phraseId: phrase.id }));
    return { id, frameEnglish: en, frameGeorgian: ka, slotIndex, fillers };
  });
}
