import catalog from "@/build/pack/catalog.json";
import phrases from "@/build/pack/phrases.json";
import words from "@/build/pack/words.json";
import type { Phrase } from "@/lib/pack/schema";

/** The first topic, its first situation and that situation's first phrases, all of which are free. */
export const TOPIC = catalog.topics[0]!;
export const SITUATION = catalog.situations.find(({ topicId }) => topicId === TOPIC.id)!;
export const PHRASE = (phrases as Phrase[]).find(({ situationId }) => situationId === SITUATION.id)!;
/** The first word of `PHRASE`. */
export const WORD = words.find(({ id }) => id === PHRASE.tokens[0]!.wordId)!;
export const PATTERN_PHRASE = (phrases as Phrase[]).find(({ patternId }) => patternId !== undefined)!;
export const DICT_TOPIC = catalog.dictTopics[0]!;
export const FIRST_LISTED_WORD = words[0]!;
