import { getEnglishKey, getStemKey } from "./english-keys";
import type { SearchIndex } from "./search-index";
import { hasDocuments, type Match, MATCH_QUALITY } from "./spelling-matches";

function intersectIds(firstIds: readonly number[], secondIds: readonly number[]): number[] {
  const secondIdSet = new Set(secondIds);
  return firstIds.filter((id) => secondIdSet.has(id));
}

/** Finds the documents that contain every word of `expression`, in any inflection. */
function findStemMatch(index: SearchIndex, expression: string, quality: number): Match {
  const idsPerWord = expression.split(" ").map((word) => index.englishStems.getDocumentIds(getStemKey(word)));
  return { idLists: [idsPerWord.reduce(intersectIds)], quality };
}

/** Finds the inflections, spellings and synonyms of the English word `token`. */
export function findMeaningMatches(index: SearchIndex, token: string): Match[] {
  const key = getEnglishKey(token);
  const synonyms = index.synonyms.get(getStemKey(key)) ?? [];
  return [
    findStemMatch(index, key, MATCH_QUALITY.stem),
    ...synonyms.map((synonym) => findStemMatch(index, synonym, MATCH_QUALITY.synonym)),
  ].filter(hasDocuments);
}
