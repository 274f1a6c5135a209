import SearchableMap from "minisearch/SearchableMap";

import { groupByKey } from "../collections";
import type { Pack, Phrase } from "../pack/schema";
import { getComparableText, listDocuments, type SearchDocument } from "./documents";
import { getStemKey } from "./english-keys";
import { foldSpelling, getTranslitKey } from "./georgian-keys";
import { buildSynonymMap, type SynonymMap } from "./synonyms";
import { runInSlices } from "./time-slices";
import { Vocabulary } from "./vocabulary";

/** A vocabulary as a radix tree, which finds keys by edit distance. */
export type TypoTree = SearchableMap<readonly number[]>;

export interface SearchIndex {
  /** A document's id is its index in this array. */
  documents: SearchDocument[];
  /** The start of `documents`, so the same ids apply. */
  wordDocuments: SearchDocument[];
  english: Vocabulary;
  englishStems: Vocabulary;
  englishTypoTree: TypoTree;
  georgian: Vocabulary;
  translit: Vocabulary;
  folded: Vocabulary;
  foldedTypoTree: TypoTree;
  synonyms: SynonymMap;
  phrasesBySituationId: Map<string, Phrase[]>;
  freePhrasesByText: Map<string, Phrase[]>;
}

const indexesByPack = new WeakMap<Pack, Promise<SearchIndex>>();

function* buildTypoTree(vocabulary: Vocabulary): Generator<void, TypoTree> {
  const tree: TypoTree = new SearchableMap();
  for (const key of vocabulary.keys) {
    tree.set(key, vocabulary.getDocumentIds(key));
    yield;
  }
  return tree;
}

function* buildSearchIndex(pack: Pack): Generator<void, SearchIndex> {
  const documents: SearchDocument[] = [];
  const english = new Vocabulary();
  const georgian = new Vocabulary();
  for (const searchDocument of listDocuments(pack)) {
    const vocabulary = searchDocument.language === "english" ? english : georgian;
    vocabulary.addDocument(documents.length, searchDocument.keys);
    documents.push(searchDocument);
    yield;
  }
  const translit = yield* georgian.convertKeys(getTranslitKey);
  const folded = yield* translit.convertKeys(foldSpelling);
  const freePhrases = pack.phrases.filter((phrase) => phrase.isFree);
  return {
    documents,
    wordDocuments: documents.filter(({ target }) => target.kind === "word"),
    english,
    englishStems: yield* english.convertKeys(getStemKey),
    englishTypoTree: yield* buildTypoTree(english),
    georgian,
    translit,
    folded,
    foldedTypoTree: yield* buildTypoTree(folded),
    synonyms: buildSynonymMap(),
    phrasesBySituationId: groupByKey(pack.phrases, (phrase) => phrase.situationId),
    freePhrasesByText: groupByKey(freePhrases, getComparableText),
  };
}

/** Returns the index of `pack`, which is built once per pack object without blocking the event loop. */
export function loadSearchIndex(pack: Pack): Promise<SearchIndex> {
  const index = indexesByPack.get(pack) ?? runInSlices(buildSearchIndex(pack));
  indexesByPack.set(pack, index);
  return index;
}
