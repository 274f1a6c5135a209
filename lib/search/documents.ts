import { groupByKey } from "../collections";
import type { Pack, Phrase, Situation, Word } from "../pack/schema";
import { getEnglishKey } from "./english-keys";
import { tokenizeGeorgian, tokenizeText } from "./tokenize";

/** The parts of a phrase's priority. A situation starts with its most needed phrases, and essential ones are free. */
const PHRASE_PRIORITIES = { spokenByUser: 0.5, free: 0.25, firstInSituation: 0.25 };
/** The number of phrases from which a word counts as frequent. */
const FREQUENT_WORD_PHRASE_COUNT = 20;

/** The result that a document leads to. `priority`, from 0 to 1, orders documents that match a query equally. */
export type SearchTarget =
  | { kind: "situation"; item: Situation; priority: number }
  | { kind: "phrase"; item: Phrase; priority: number }
  | { kind: "word"; item: Word; priority: number };

/** One searchable text, such as a phrase's English, a sense of a word or an inflected form. */
export interface SearchDocument {
  target: SearchTarget;
  language: "english" | "georgian";
  keys: string[];
}

function createEnglishDocument(target: SearchTarget, text: string): SearchDocument {
  // "Wi-Fi" is indexed as "wi", "fi" and "wifi".
  const compounds = text.includes("-") ? (text.match(/\w+(?:-\w+)+/g) ?? []) : [];
  const tokens = tokenizeText(text).concat(compounds.map((compound) => compound.replace(/-/g, "")));
  return { target, language: "english", keys: tokens.map(getEnglishKey) };
}

function createGeorgianDocument(target: SearchTarget, text: string): SearchDocument {
  return { target, language: "georgian", keys: tokenizeGeorgian(text) };
}

/** A title precedes search words, and free situations precede the others. */
function* listSituationDocuments(situation: Situation): Generator<SearchDocument> {
  const priority = situation.isFree ? 0.5 : 0;
  const fullText = [situation.title, ...situation.searchWords].join(" ");
  yield createEnglishDocument({ kind: "situation", item: situation, priority: priority + 0.5 }, situation.title);
  yield createEnglishDocument({ kind: "situation", item: situation, priority }, fullText);
}

function* listPhraseDocuments(phrase: Phrase, indexInSituation: number): Generator<SearchDocument> {
  const priority =
    PHRASE_PRIORITIES.firstInSituation / Math.sqrt(1 + indexInSituation) +
    (phrase.isFree ? PHRASE_PRIORITIES.free : 0) +
    (phrase.speaker === "them" ? 0 : PHRASE_PRIORITIES.spokenByUser);
  const target: SearchTarget = { kind: "phrase", item: phrase, priority };
  yield createEnglishDocument(target, phrase.english);
  yield createGeorgianDocument(target, phrase.georgian);
}

/** A headword and its first sense precede other senses and inflected forms, and frequent words precede rare ones. */
function* listWordDocuments(word: Word): Generator<SearchDocument> {
  const priority = 0.4 * Math.min(1, word.phraseIds.length / FREQUENT_WORD_PHRASE_COUNT);
  const primaryTarget: SearchTarget = { kind: "word", item: word, priority: priority + 0.6 };
  const secondaryTarget: SearchTarget = { kind: "word", item: word, priority };
  const senses = word.english.split(/[,;]/);
  yield createGeorgianDocument(primaryTarget, word.georgian);
  for (const [senseIndex, sense] of senses.entries()) {
    yield createEnglishDocument(senseIndex === 0 ? primaryTarget : secondaryTarget, sense);
  }
  if (senses.length > 1) {
    yield createEnglishDocument(secondaryTarget, word.english);
  }
  for (const form of word.forms) {
    yield createGeorgianDocument(secondaryTarget, form.georgian);
  }
}

/** Returns the text that all copies of `phrase` share. A question differs from its statement, so "?" stays. */
export function getComparableText(phrase: Phrase): string {
  return phrase.georgian.replace(/[.,!]/g, "");
}

/** Lists the words' documents first, which `SearchIndex.wordDocuments` relies on. */
export function* listDocuments(pack: Pack): Generator<SearchDocument> {
  for (const word of pack.words) {
    yield* listWordDocuments(word);
  }
  for (const situation of pack.situations) {
    yield* listSituationDocuments(situation);
  }
  for (const phrases of groupByKey(pack.phrases, (phrase) => phrase.situationId).values()) {
    for (const [indexInSituation, phrase] of phrases.entries()) {
      yield* listPhraseDocuments(phrase, indexInSituation);
    }
  }
}
