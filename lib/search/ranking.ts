import type { Phrase, Situation } from "../pack/schema";
import { getComparableText } from "./documents";
import type { ItemScores } from "./relevance";
import { type ScoreMap, sortByScore } from "./score-map";
import type { SearchIndex } from "./search-index";

export const MAX_RESULT_COUNT = 50;
/** The share by which a phrase's score grows for each point of its situation's score. */
const SITUATION_BOOST = 0.07;
/** The factor on the score of the situation that holds the best phrase. */
const BEST_PHRASE_FACTOR = 1.4;
/** Situations are shown above phrases, so they must match most of the query. */
const MIN_SITUATION_SCORE = 0.7;

/** Keeps one copy of each phrase, and replaces a locked phrase with its free copy. */
function selectDistinctPhrases(index: SearchIndex, phrases: Phrase[]): Phrase[] {
  const phrasesByText = new Map<string, Phrase>();
  for (const phrase of phrases) {
    const text = getComparableText(phrase);
    if (!phrasesByText.has(text)) {
      const freeCopy = phrase.isFree ? phrase : index.freePhrasesByText.get(text)?.[0];
      phrasesByText.set(text, freeCopy ?? phrase);
    }
    if (phrasesByText.size === MAX_RESULT_COUNT) {
      break;
    }
  }
  return [...phrasesByText.values()];
}

/** Returns the matching phrases, followed by the other phrases of the best situation. */
export function rankPhrases(index: SearchIndex, scores: ItemScores): Phrase[] {
  const phraseScores = new Map(scores.phrases);
  for (const [situation, situationScore] of scores.situations) {
    for (const phrase of index.phrasesBySituationId.get(situation.id) ?? []) {
      const score = phraseScores.get(phrase);
      if (score !== undefined) {
        phraseScores.set(phrase, score * (1 + SITUATION_BOOST * situationScore));
      }
    }
  }
  const [bestSituation] = rankSituations(scores.situations);
  const relatedPhrases = (bestSituation && index.phrasesBySituationId.get(bestSituation.id)) ?? [];
  return selectDistinctPhrases(index, sortByScore(phraseScores).concat(relatedPhrases));
}

export function rankSituations(scores: ScoreMap<Situation>, bestPhrase?: Phrase): Situation[] {
  const finalScores: ScoreMap<Situation> = new Map();
  for (const [situation, score] of scores) {
    const finalScore = situation.id === bestPhrase?.situationId ? score * BEST_PHRASE_FACTOR : score;
    if (finalScore >= MIN_SITUATION_SCORE) {
      finalScores.set(situation, finalScore);
    }
  }
  return sortByScore(finalScores).slice(0, MAX_RESULT_COUNT);
}
