import type { Phrase, Situation, Word } from "../pack/schema";
import { scoreDocuments } from "./document-scores";
import { parseLooseQuery, parseStrictQuery } from "./query-terms";
import { MAX_RESULT_COUNT, rankPhrases, rankSituations } from "./ranking";
import { scoreItems } from "./relevance";
import { keepBestScore, type ScoreMap, sortByScore } from "./score-map";
import type { SearchIndex } from "./search-index";

/** Small enough that a tie-breaker never outweighs a difference in match quality. */
const TIE_BREAKER_WEIGHT = 0.001;

export interface SearchResults {
  situations: Situation[];
  phrases: Phrase[];
  words: Word[];
}

/** The Topics search: the most relevant items of each kind, allowing for synonyms, typos and unknown words. */
export function searchPhrasebook(index: SearchIndex, query: string): SearchResults {
  const scores = scoreItems(index, parseLooseQuery(index, query));
  const phrases = rankPhrases(index, scores);
  return {
    situations: rankSituations(scores.situations, phrases[0]),
    phrases,
    words: sortByScore(scores.words).slice(0, MAX_RESULT_COUNT),
  };
}

/** The All words search: every word that matches all of `query`, exactly, then by prefix, then by substring. */
export function searchWords(index: SearchIndex, query: string): Word[] {
  const terms = parseStrictQuery(index, query).map(({ matches }) => ({ matches, weight: 1 }));
  const scores: ScoreMap<Word> = new Map();
  for (const { searchDocument, score, matchedTermCount } of scoreDocuments(index.wordDocuments, terms)) {
    const { target, keys } = searchDocument;
    if (target.kind === "word" && matchedTermCount === terms.length) {
      keepBestScore(scores, target.item, score + TIE_BREAKER_WEIGHT * (2 / keys.length + target.priority));
    }
  }
  return sortByScore(scores);
}
