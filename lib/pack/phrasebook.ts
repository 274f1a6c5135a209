import { groupByKey, indexById } from "../collections";
import type { Pack, Pattern, Phrase, Situation, Word } from "./schema";

/** A pack with the lookups that the screens need. */
export interface Phrasebook {
  pack: Pack;
  situationsById: Map<string, Situation>;
  phrasesById: Map<string, Phrase>;
  wordsById: Map<string, Word>;
  patternsById: Map<string, Pattern>;
  phrasesBySituationId: Map<string, Phrase[]>;
  wordsByDictTopicId: Map<string, Word[]>;
}

export function createPhrasebook(pack: Pack): Phrasebook {
  return {
    pack,
    situationsById: indexById(pack.situations),
    phrasesById: indexById(pack.phrases),
    wordsById: indexById(pack.words),
    patternsById: indexById(pack.patterns),
    phrasesBySituationId: groupByKey(pack.phrases, (phrase) => phrase.situationId),
    wordsByDictTopicId: groupByKey(pack.words, (word) => word.dictTopicId),
  };
}

/** Returns the phrases that contain `word`. A phrase that recurs in several situations appears once. */
export function listWordPhrases({ phrasesById }: Phrasebook, word: Word): Phrase[] {
  const phrases = word.phraseIds.flatMap((id) => phrasesById.get(id) ?? []);
  return [...groupByKey(phrases, (phrase) => phrase.georgian).values()].flatMap((group) => group.slice(0, 1));
}
