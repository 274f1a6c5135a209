import { getEnglishKey } from "./english-keys";
import { convertKeystrokes, foldSpelling, getTranslitKey, isKeyboardSpelling } from "./georgian-keys";
import type { SearchIndex } from "./search-index";
import { isGeorgian } from "./tokenize";
import type { Vocabulary } from "./vocabulary";

/** The documents that a query token matches in one way, and how closely, from 0 to 1. */
export interface Match {
  /** The document ids of each matching key. */
  idLists: (readonly number[])[];
  quality: number;
}

/** The gaps below `prefix` and `substring` exceed all relevance boosts together, so those ranks never mix. */
export const MATCH_QUALITY = { exact: 1, stem: 0.95, synonym: 0.92, prefix: 0.75, substring: 0.35, typo: 0.15 };

/** A match through another spelling ranks just below the literal match of the same kind. */
const KEYBOARD_FACTOR = 0.92;
const FOLDED_FACTOR = 0.85;

const MIN_COMPOUND_PART_LENGTH = 2;

/** A key that a token may stand for, and the vocabulary to find it in. */
interface Lookup {
  vocabulary: Vocabulary;
  key: string;
  factor: number;
}

function listLookups(index: SearchIndex, token: string): Lookup[] {
  if (isGeorgian(token)) {
    return [{ vocabulary: index.georgian, key: token, factor: 1 }];
  }
  const translitKey = getTranslitKey(token);
  return [
    { vocabulary: index.english, key: getEnglishKey(token), factor: 1 },
    { vocabulary: index.translit, key: translitKey, factor: isKeyboardSpelling(token) ? FOLDED_FACTOR : 1 },
    { vocabulary: index.georgian, key: convertKeystrokes(token), factor: KEYBOARD_FACTOR },
    { vocabulary: index.folded, key: foldSpelling(translitKey), factor: FOLDED_FACTOR },
  ];
}

export function hasDocuments(match: Match): boolean {
  return match.idLists.some((ids) => ids.length > 0);
}

export function findExactMatches(index: SearchIndex, token: string): Match[] {
  return listLookups(index, token)
    .map(({ vocabulary, key, factor }) => ({
      idLists: [vocabulary.getDocumentIds(key)],
      quality: MATCH_QUALITY.exact * factor,
    }))
    .filter(hasDocuments);
}

/** Finds the words that start with `token` and, if it has `minSubstringLength` letters, those that contain it. */
export function findPartialMatches(index: SearchIndex, token: string, minSubstringLength = 1): Match[] {
  const matches = listLookups(index, token).flatMap(({ vocabulary, key, factor }) => {
    const containingKeys = vocabulary.findKeysContaining(key);
    const prefixKeys = containingKeys.filter((candidate) => candidate.startsWith(key));
    const substringKeys = key.length >= minSubstringLength ? containingKeys : [];
    const getIds = (matchingKey: string): readonly number[] => vocabulary.getDocumentIds(matchingKey);
    return [
      { idLists: prefixKeys.map(getIds), quality: MATCH_QUALITY.prefix * factor },
      { idLists: substringKeys.map(getIds), quality: MATCH_QUALITY.substring * factor },
    ];
  });
  return matches.filter(hasDocuments);
}

/** Splits two known words typed without a space, such as "rogorxar". Returns no parts for any other `token`. */
export function splitCompound(index: SearchIndex, token: string): string[] {
  for (let offset = token.length - MIN_COMPOUND_PART_LENGTH; offset >= MIN_COMPOUND_PART_LENGTH; offset--) {
    const parts = [token.slice(0, offset), token.slice(offset)];
    if (parts.every((part) => findExactMatches(index, part).length > 0)) {
      return parts;
    }
  }
  return [];
}
