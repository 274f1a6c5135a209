import { readFileSync } from "node:fs";
import path from "node:path";

import { parse } from "csv-parse/sync";

import { readCurrentPack } from "@/scripts/content/content-directory";
import { createPack, createWord } from "@/test/search-pack";

import { searchPhrasebook, searchWords } from "./search";
import { loadSearchIndex, type SearchIndex } from "./search-index";

/** A Georgian word as people type it. A language model assigned the tiers, and only "must" rows are required. */
interface TypedQuery {
  query: string;
  ka: string;
  habit: string;
  tier: "must" | "stretch";
}

const rows = parse<TypedQuery>(readFileSync(path.join(__dirname, "typed-queries.tsv")), {
  columns: true,
  delimiter: "\t",
});
let index: SearchIndex;

beforeAll(async () => {
  const sampleWords = [...new Set(rows.map((row) => row.ka))].map((georgian) => createWord(georgian, "-"));
  index = await loadSearchIndex(createPack({ words: [...readCurrentPack("build/content").words, ...sampleWords] }));
});

describe.each(rows.filter((row) => row.tier === "must"))("$query ($habit)", ({ query, ka }) => {
  test(`finds ${ka} among the first three in All words`, () => {
    expect(searchWords(index, query).slice(0, 3)).toContainEqual(expect.objectContaining({ georgian: ka }));
  });

  test(`finds ${ka} among the first three words in the Topics search`, () => {
    expect(searchPhrasebook(index, query).words.slice(0, 3)).toContainEqual(expect.objectContaining({ georgian: ka }));
  });
});
