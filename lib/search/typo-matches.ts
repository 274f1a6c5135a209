import { getEnglishKey } from "./english-keys";
import { foldSpelling, getTranslitKey } from "./georgian-keys";
import type { SearchIndex, TypoTree } from "./search-index";
import { hasDocuments, type Match, MATCH_QUALITY } from "./spelling-matches";

const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 7;
const MIN_SHARED_PREFIX_LENGTH = 5;
const MAX_UNKNOWN_SUFFIX_LENGTH = 5;

/** Returns the keys of `tree` that `key` may be a mistake for. Keys that `tree` lacks are ignored. */
type Corrector = (key: string, tree: TypoTree) => string[];

function correctOneEdit(key: string, tree: TypoTree): string[] {
  if (key.length < MIN_LENGTH_FOR_ONE_EDIT) {
    return [];
  }
  // The tree's Levenshtein distance counts a transposition as two edits.
  const transpositions = Array.from(
    { length: key.length - 1 },
    (_, offset) => key.slice(0, offset) + key.charAt(offset + 1) + key.charAt(offset) + key.slice(offset + 2),
  );
  return [...transpositions, ...tree.fuzzyGet(key, 1).keys()];
}

function correctTwoEdits(key: string, tree: TypoTree): string[] {
  const candidates = key.length < MIN_LENGTH_FOR_TWO_EDITS ? [] : [...tree.fuzzyGet(key, 2).keys()];
  return candidates.filter((candidate) => candidate.startsWith(key.charAt(0)));
}

/** Covers a typo in an unfinished word ("pharmc") and a Georgian ending that the pack lacks. */
function correctSuffix(key: string, tree: TypoTree): string[] {
  const prefix = key.slice(0, Math.max(MIN_SHARED_PREFIX_LENGTH, key.length - MAX_UNKNOWN_SUFFIX_LENGTH));
  return [...tree.atPrefix(prefix).keys()];
}

function findCorrectedMatches(index: SearchIndex, token: string, correctKey: Corrector): Match[] {
  function findInTree(key: string, tree: TypoTree): Match[] {
    return correctKey(key, tree)
      .map((correctedKey) => ({ idLists: [tree.get(correctedKey) ?? []], quality: MATCH_QUALITY.typo }))
      .filter(hasDocuments);
  }
  return [
    ...findInTree(getEnglishKey(token), index.englishTypoTree),
    ...findInTree(foldSpelling(getTranslitKey(token)), index.foldedTypoTree),
  ];
}

/** Finds the English and Georgian words within one edit of `token`. */
export function findTypoMatches(index: SearchIndex, token: string): Match[] {
  return findCorrectedMatches(index, token, correctOneEdit);
}

/** Finds the words within two edits of a long `token`, and those that differ from it only in their ending. */
export function findDistantMatches(index: SearchIndex, token: string): Match[] {
  return [correctTwoEdits, correctSuffix].flatMap((correctKey) => findCorrectedMatches(index, token, correctKey));
}
