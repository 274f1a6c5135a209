import type { SearchDocument } from "./documents";
import type { Match } from "./spelling-matches";

export interface WeightedTerm {
  matches: Match[];
  weight: number;
}

/** A document that matches at least one term. */
export interface Hit {
  searchDocument: SearchDocument;
  /** The sum over the terms of the term's weight times the quality of its best match in the document. */
  score: number;
  matchedTermCount: number;
  lastMatchedTerm: WeightedTerm;
}

/** Returns the hits in pack order. Matches whose ids lie beyond `documents` are ignored. */
export function scoreDocuments(documents: SearchDocument[], terms: WeightedTerm[]): Hit[] {
  const hitsById = new Array<Hit | undefined>(documents.length);

  function recordMatch(term: WeightedTerm, ids: readonly number[], score: number): void {
    for (const id of ids) {
      const searchDocument = documents[id];
      if (!searchDocument) {
        continue;
      }
      const hit = hitsById[id];
      if (!hit) {
        hitsById[id] = { searchDocument, score, matchedTermCount: 1, lastMatchedTerm: term };
      } else if (hit.lastMatchedTerm !== term) {
        hit.score += score;
        hit.matchedTermCount++;
        hit.lastMatchedTerm = term;
      }
    }
  }

  for (const term of terms) {
    // Only a term's first match in a document counts, so the best ones go first.
    for (const { idLists, quality } of [...term.matches].sort((a, b) => b.quality - a.quality)) {
      for (const ids of idLists) {
        recordMatch(term, ids, term.weight * quality);
      }
    }
  }
  return hitsById.filter((hit) => hit !== undefined);
}
