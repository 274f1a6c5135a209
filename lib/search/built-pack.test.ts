import fc from "fast-check";

import { readCurrentPack } from "@/scripts/content/content-directory";

import { searchPhrasebook, searchWords } from "./search";
import { loadSearchIndex, type SearchIndex } from "./search-index";

const PROPERTY_OPTIONS = { seed: 2002, numRuns: 100 };

const pack = readCurrentPack("build/content");
let index: SearchIndex;

beforeAll(async () => {
  index = await loadSearchIndex(pack);
});

function findFirstEnglish(query: string): string | undefined {
  return searchPhrasebook(index, query).phrases[0]?.english;
}

test.each([
  ["where toilet", "Where is the toilet?"],
  ["restroom", "Where is the toilet?"],
  ["allergic nuts", /^I'm allergic to nuts: walnuts/],
  ["i cant eat gluten", "I can't eat gluten."],
  ["allergic to shellfish", "I'm allergic to seafood."],
  ["cab", /^(I need|Call me) a taxi/],
  ["pharmcy", /^Where.*pharmacy/],
  ["where is the nearest pharmacy", /^Where.*pharmacy/],
  ["thanks", "Thank you."],
  ["how much", "How much is it?"],
  ["check please", "The bill, please."],
  ["dont understand", "I don't understand."],
  ["can you help me", "Can you help me?"],
  ["im lost", "I'm lost."],
  ["2 beers", /beer, please/],
  ["hello", "Hello."],
  ["water", /water, please|I want some water/],
  ["no meat", "I don't eat meat."],
  ["diarrhea", "I have diarrhoea."],
  ["my name is Siobhan", /^My name is/],
  ["rogor xar", /^How are you/],
  ["gamardjoba", "Hello."],
  ["madloba!", "Thank you."],
])("ranks first the phrase that %j means", (query, expectedEnglish) => {
  expect(findFirstEnglish(query)).toMatch(expectedEnglish);
});

test.each([
  ["cab", "Hailing a taxi"],
  ["check please", "The bill"],
  ["restroom", "Finding a toilet"],
  ["pharmcy", "At the pharmacy"],
])("ranks first the situation that %j means", (query, expectedTitle) => {
  expect(searchPhrasebook(index, query).situations[0]?.title).toBe(expectedTitle);
});

test.each(["thank you", "pharmcy", "gamardjoba", "check please"])(
  "keeps the first phrase from the fifth keystroke of %j",
  (query) => {
    for (let length = 5; length < query.length; length++) {
      expect(findFirstEnglish(query.slice(0, length))).toBe(findFirstEnglish(query));
    }
  },
);

test("leaves out the phrases that share only stop words with the query", () => {
  const { phrases } = searchPhrasebook(index, "is there a jellyfish");
  expect(phrases.map((phrase) => phrase.english)).toEqual([expect.stringContaining("jellyfish")]);
});

describe("properties", () => {
  const anyPhrase = fc.constantFrom(...pack.phrases);

  test("no query throws", () => {
    const fragments = fc.constantFrom("a", "sh", "R", "ა", "Ა", "'", "-", " ", "1", "\u0301", "\ud800", "constructor");
    const anyQuery = fc.oneof(fc.string({ unit: "binary" }), fc.string(), fc.string({ unit: fragments }));
    const property = fc.property(anyQuery, (query) => {
      expect(() => [searchPhrasebook(index, query), searchWords(index, query)]).not.toThrow();
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test("regular-expression characters are ignored like other punctuation", () => {
    const property = fc.property(fc.string({ unit: fc.constantFrom(..."\\^$.*+?()[]{}|") }), (symbols) => {
      expect(searchPhrasebook(index, `${symbols}wat${symbols}`)).toEqual(searchPhrasebook(index, "wat"));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test.each(["english", "georgian", "translit"] as const)("a phrase is in the first five for its own %s", (field) => {
    const stripPunctuation = (text: string) => text.replace(/[.,!]/g, "");
    const property = fc.property(anyPhrase, (phrase) => {
      const results = searchPhrasebook(index, phrase[field]).phrases.slice(0, 5);
      expect(results.map((result) => stripPunctuation(result.georgian))).toContain(stripPunctuation(phrase.georgian));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
