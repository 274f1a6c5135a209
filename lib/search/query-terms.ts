import { findMeaningMatches } from "./meaning-matches";
import type { SearchIndex } from "./search-index";
import { findExactMatches, findPartialMatches, type Match, MATCH_QUALITY, splitCompound } from "./spelling-matches";
import { tokenizeText } from "./tokenize";
import { findDistantMatches, findTypoMatches } from "./typo-matches";

const MIN_LOOSE_SUBSTRING_LENGTH = 3;

/** A word of the query, with all that it matches. */
export interface QueryTerm {
  token: string;
  matches: Match[];
}

export function getBestQuality(matches: Match[]): number {
  return matches.reduce((bestQuality, match) => Math.max(bestQuality, match.quality), 0);
}

/** Returns a term for each of the two words in `token`, or none if it is not a compound. */
function parseCompound(index: SearchIndex, token: string): QueryTerm[] {
  return splitCompound(index, token).map((part) => ({ token: part, matches: findExactMatches(index, part) }));
}

function parseStrictToken(index: SearchIndex, token: string, isLastToken: boolean): QueryTerm[] {
  let matches = findExactMatches(index, token);
  // A known word is complete, unless the user may still be typing it.
  if (isLastToken || matches.length === 0) {
    matches = matches.concat(findPartialMatches(index, token));
  }
  const compoundTerms = matches.length === 0 ? parseCompound(index, token) : [];
  return compoundTerms.length > 0 ? compoundTerms : [{ token, matches }];
}

/** Matches each word of `query` exactly, as a prefix and as a substring. */
export function parseStrictQuery(index: SearchIndex, query: string): QueryTerm[] {
  const tokens = tokenizeText(query);
  return tokens.flatMap((token, tokenIndex) => parseStrictToken(index, token, tokenIndex === tokens.length - 1));
}

function parseLooseToken(index: SearchIndex, token: string, isLastToken: boolean): QueryTerm[] {
  let matches = findExactMatches(index, token).concat(findMeaningMatches(index, token));
  if (isLastToken || matches.length === 0) {
    matches = matches.concat(findPartialMatches(index, token, MIN_LOOSE_SUBSTRING_LENGTH));
  }
  if (getBestQuality(matches) < MATCH_QUALITY.prefix) {
    matches = matches.concat(findTypoMatches(index, token));
  }
  const terms = matches.length > 0 ? [{ token, matches }] : parseCompound(index, token);
  return terms.length > 0 ? terms : [{ token, matches: findDistantMatches(index, token) }];
}

/** Also matches stems, synonyms and typos, and leaves out the words that match nothing. */
export function parseLooseQuery(index: SearchIndex, query: string): QueryTerm[] {
  const tokens = tokenizeText(query);
  return tokens
    .flatMap((token, tokenIndex) => parseLooseToken(index, token, tokenIndex === tokens.length - 1))
    .filter((term) => term.matches.length > 0);
}
