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
}

/** Calls `visit` once for each document that `matches` names below `documentCount`, with its best quality. */
function visitBestMatches(matches: Match[], documentCount: number, visit: (id: number, quality: number) => void): void {
  const visitedFlags = new Uint8Array(documentCount);
  for (const { idLists, quality } of [...matches].sort((a, b) => b.quality - a.quality)) {
    for (const ids of idLists) {
      for (const id of ids) {
        if (id < documentCount && visitedFlags[id] === 0) {
          visitedFlags[id] = 1;
          visit(id, quality);
        }
      }
    }
  }
}

/** Yields the hits in pack order. Matches whose ids lie beyond `documents` are ignored. */
export function* scoreDocuments(documents: SearchDocument[], terms: WeightedTerm[]): Generator<Hit> {
  const scores = new Float64Array(documents.length);
  const matchedTermCounts = new Uint16Array(documents.length);
  for (const { matches, weight } of terms) {
    visitBestMatches(matches, documents.length, (id, quality) => {
      scores[id] = (scores[id] ?? 0) + weight * quality;
      matchedTermCounts[id] = (matchedTermCounts[id] ?? 0) + 1;
    });
  }
  for (let id = 0; id < documents.length; id++) {
    const matchedTermCount = matchedTermCounts[id] ?? 0;
    const searchDocument = matchedTermCount > 0 ? documents[id] : undefined;
    if (searchDocument) {
      yield { searchDocument, score: scores[id] ?? 0, matchedTermCount };
    }
  }
}
