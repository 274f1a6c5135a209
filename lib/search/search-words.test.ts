import { createPack, createWord } from "@/test/search-pack";

import type { Word } from "../pack/schema";
import { searchWords } from "./search";
import { loadSearchIndex } from "./search-index";

const WORDS = [
  createWord("გამარჯობა", "hello"),
  createWord("თბილისი", "Tbilisi", { forms: [{ georgian: "თბილისში", english: "in Tbilisi" }] }),
  createWord("კაფე", "café"),
  createWord("მადლობა", "thanks"),
  createWord("ნაყინი", "ice cream"),
  createWord("ტაქსი", "taxi"),
  createWord("ყინული", "ice"),
  createWord("წყალი", "water"),
];

async function findHeadwords(query: string, words: Word[] = WORDS): Promise<string[]> {
  return searchWords(await loadSearchIndex(createPack({ words })), query).map((word) => word.georgian);
}

test.each(["gamarjoba", "გამარჯობა", "ᲒᲐᲛᲐᲠᲯᲝᲑᲐ", "hello"])("finds the same word by %s", async (query) => {
  expect(await findHeadwords(query)).toEqual(["გამარჯობა"]);
});

test.each(["GAMARJOBA", "  gamarjoba ", "gamarjoba!", "gamárjoba"])("normalises the query %j", async (query) => {
  expect(await findHeadwords(query)).toEqual(["გამარჯობა"]);
});

test("ignores diacritics in the English", async () => {
  expect(await findHeadwords("cafe")).toEqual(["კაფე"]);
});

test.each(["ts'q'ali", "ts’q’ali", "tsʼqʼali", "tsqali", "tskali", "wyali"])("reads %s as წყალი", async (query) => {
  expect(await findHeadwords(query)).toEqual(["წყალი"]);
});

test.each(["", " ", "'", "’", ".*"])("finds nothing for %j, which has no letters", async (query) => {
  expect(await findHeadwords(query)).toEqual([]);
});

test.each(["თბილისში", "tbilisshi", "TbilisSi"])("finds the headword of the inflected form %s", async (query) => {
  expect(await findHeadwords(query)).toEqual(["თბილისი"]);
});

test("ranks exact matches, then prefixes, then substrings", async () => {
  const words = [createWord("შარფი", "scarf"), createWord("ბარათი", "card"), createWord("მანქანა", "machine, car")];
  expect(await findHeadwords("car", words)).toEqual(["მანქანა", "ბარათი", "შარფი"]);
});

test("ranks a whole sense above a longer one", async () => {
  expect(await findHeadwords("ice")).toEqual(["ყინული", "ნაყინი"]);
});

test("ranks a headword above another word's identical form", async () => {
  const words = [
    createWord("წელი", "year", { forms: [{ georgian: "წელს", english: "year" }] }),
    createWord("წელს", "this year"),
  ];
  expect(await findHeadwords("წელს", words)).toEqual(["წელს", "წელი"]);
});

test.each([
  ["bari", "ბარი"],
  ["baRi", "ბაღი"],
  ["qari", "ქარი"],
])("ranks the likeliest reading of %s first", async (query, expectedHeadword) => {
  const words = ["ბაღი", "ბარი", "კარი", "ქარი"].map((georgian) => createWord(georgian, "-"));
  expect((await findHeadwords(query, words))[0]).toBe(expectedHeadword);
});

test("does not fold Georgian letters", async () => {
  expect(await findHeadwords("ქარი", [createWord("კარი", "door")])).toEqual([]);
});

test("requires every word of the query", async () => {
  expect(await findHeadwords("ice cr")).toEqual(["ნაყინი"]);
});

test("does not correct typos", async () => {
  expect(await findHeadwords("watre")).toEqual([]);
});

test("does not use synonyms", async () => {
  expect(await findHeadwords("cab")).toEqual([]);
});

test("does not cap the results", async () => {
  const words = Array.from({ length: 200 }, (_, index) => createWord("წყალი", "water", { id: `word-${index}` }));
  expect(await findHeadwords("a", words)).toHaveLength(200);
});
