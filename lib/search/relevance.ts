import type { Phrase, Situation, Word } from "../pack/schema";
import { type Hit, scoreDocuments, type WeightedTerm } from "./document-scores";
import { getEnglishKey, getQueryKey, isStopWord } from "./english-keys";
import { getBestQuality, type QueryTerm } from "./query-terms";
import { keepBestScore, type ScoreMap } from "./score-map";
import type { SearchIndex } from "./search-index";
import { MATCH_QUALITY } from "./spelling-matches";

/** The share of the query's weight that a document must reach if it lacks a term. */
const MIN_HIT_SCORE = 0.25;
/** The importance of a stop word. That of other words runs from about 4 to 10. */
const STOP_WORD_IMPORTANCE = 1;
/** What an unmatched stop word adds to a document's surplus, against 1 for any other word. */
const STOP_WORD_SURPLUS = 0.1;
const BREVITY_BOOST = 0.3;
const PRIORITY_BOOST = 0.3;
const VERBATIM_BOOST = 0.3;

export interface ItemScores {
  situations: ScoreMap<Situation>;
  phrases: ScoreMap<Phrase>;
  words: ScoreMap<Word>;
}

/** Returns the inverse document frequency of the term, or of its most frequent synonym. */
function getImportance(index: SearchIndex, { token, matches }: QueryTerm): number {
  if (isStopWord(getEnglishKey(token))) {
    return STOP_WORD_IMPORTANCE;
  }
  const minQuality = Math.min(MATCH_QUALITY.synonym, getBestQuality(matches));
  const closeMatches = matches.filter((match) => match.quality >= minQuality);
  const documentCount = Math.max(
    ...closeMatches.map((match) => match.idLists.reduce((count, ids) => count + ids.length, 0)),
  );
  return Math.log(1 + index.documents.length / documentCount);
}

/** Weighs `terms` so that a document with the best match of every term scores 1. */
function weighTerms(index: SearchIndex, terms: QueryTerm[]): WeightedTerm[] {
  const ratedTerms = terms.map((term) => ({ matches: term.matches, importance: getImportance(index, term) }));
  const totalImportance = ratedTerms.reduce((sum, { importance }) => sum + importance, 0);
  return ratedTerms.map(({ matches, importance }) => ({
    matches,
    weight: importance / totalImportance / getBestQuality(matches),
  }));
}

/** Returns 1 for a document that says nothing but the query, and less for each further word. */
function getBrevity({ searchDocument, matchedTermCount }: Hit, queryKeys: string[]): number {
  const { keys } = searchDocument;
  const unmatchedCount = Math.max(0, keys.length - matchedTermCount);
  const stopWordCount = Math.min(
    unmatchedCount,
    keys.filter((key) => isStopWord(key) && !queryKeys.includes(key)).length,
  );
  return 1 / (1 + unmatchedCount - stopWordCount + STOP_WORD_SURPLUS * stopWordCount);
}

function getRelevance(hit: Hit, queryKeys: string[]): number {
  const { keys, target } = hit.searchDocument;
  const isVerbatim = keys.length === queryKeys.length && keys.every((key, keyIndex) => key === queryKeys[keyIndex]);
  const boost =
    BREVITY_BOOST * getBrevity(hit, queryKeys) + PRIORITY_BOOST * target.priority + (isVerbatim ? VERBATIM_BOOST : 0);
  return hit.score * (1 + boost);
}

/** Scores each situation, phrase and word by its most relevant document. */
export function scoreItems(index: SearchIndex, terms: QueryTerm[]): ItemScores {
  const scores: ItemScores = { situations: new Map(), phrases: new Map(), words: new Map() };
  const queryKeys = terms.map((term) => getQueryKey(term.token));
  for (const hit of scoreDocuments(index.documents, weighTerms(index, terms))) {
    if (hit.matchedTermCount < terms.length && hit.score < MIN_HIT_SCORE) {
      continue;
    }
    const { kind, item } = hit.searchDocument.target;
    const relevance = getRelevance(hit, queryKeys);
    if (kind === "situation") {
      keepBestScore(scores.situations, item, relevance);
    } else if (kind === "phrase") {
      keepBestScore(scores.phrases, item, relevance);
    } else {
      keepBestScore(scores.words, item, relevance);
    }
  }
  return scores;
}
