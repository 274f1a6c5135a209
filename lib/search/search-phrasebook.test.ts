import { createPack, createPhrase, createSituation, createWord } from "@/test/search-pack";

import type { Pack } from "../pack/schema";
import { searchPhrasebook, type SearchResults } from "./search";
import { loadSearchIndex } from "./search-index";

async function searchContent(query: string, content: Partial<Pack>): Promise<SearchResults> {
  return searchPhrasebook(await loadSearchIndex(createPack(content)), query);
}

/** Searches phrases that have the given English texts and distinct Georgian texts. */
async function findEnglish(query: string, englishTexts: string[]): Promise<string[]> {
  const phrases = englishTexts.map((english, index) => createPhrase("ჰ".repeat(index + 1), english));
  return (await searchContent(query, { phrases })).phrases.map((phrase) => phrase.english);
}

describe("matching", () => {
  test.each([
    ["another word order", "toilet where", "Where is the toilet?"],
    ["an inflection", "booking", "I booked."],
    ["a synonym", "cab", "I need a taxi."],
    ["a synonym of two words", "atm", "Is there a cash machine?"],
    ["digits", "25", "Twenty-five"],
    ["a missing apostrophe", "dont", "Don't!"],
    ["an expanded contraction", "not", "Don't!"],
    ["a missing hyphen", "xray", "I need an X-ray."],
    ["a missing space", "goodmorning", "Good morning."],
    ["an unknown word", "where is the zoo", "Where is the toilet?"],
    ["a missing letter", "pharmcy", "Pharmacy"],
    ["an extra letter", "hostpital", "Hospital"],
    ["a wrong first letter", "roilet", "Toilet"],
    ["transposed letters", "hlep", "Help!"],
    ["a typo in an unfinished word", "pharmc", "Pharmacy"],
  ])("allows for %s: %s", async (_habit, query, english) => {
    expect(await findEnglish(query, ["Cheers!", english])).toEqual([english]);
  });

  test.each([
    ["neighbors", "neighbour"],
    ["liters", "litre"],
    ["apologizing", "apologise"],
    ["pediatricians", "paediatrician"],
    ["canceling", "cancelled"],
  ])("finds the British spelling of %s", async (query, english) => {
    expect(await findEnglish(query, [english])).toEqual([english]);
  });

  test("finds a Georgian word by an inflection that the pack lacks", async () => {
    const word = createWord("ბათუმი", "Batumi");
    expect((await searchContent("ბათუმისკენ", { words: [word] })).words).toEqual([word]);
  });

  test("does not treat a known word as a typo", async () => {
    expect(await findEnglish("beer", ["Beef", "Beer"])).toEqual(["Beer"]);
  });
});

describe("ranking", () => {
  test("ranks exact matches, then prefixes, then substrings", async () => {
    expect(await findEnglish("car", ["Scarf", "Card", "Car"])).toEqual(["Car", "Card", "Scarf"]);
  });

  test("ranks substrings above typos", async () => {
    expect(await findEnglish("rain", ["Pain", "The last night train"])).toEqual(["The last night train", "Pain"]);
  });

  test("ranks a shorter phrase first", async () => {
    expect(await findEnglish("wine", ["Dry red wine", "Some wine"])).toEqual(["Some wine", "Dry red wine"]);
  });

  test("ranks the user's phrase above the other speaker's", async () => {
    const theirPhrase = createPhrase("ტაქსი გნებავთ?", "You need a taxi?", { speaker: "them" });
    const userPhrase = createPhrase("ტაქსი მჭირდება.", "I need a taxi.");
    const { phrases } = await searchContent("taxi", { phrases: [theirPhrase, userPhrase] });
    expect(phrases).toEqual([userPhrase, theirPhrase]);
  });

  test("shows a recurring phrase once, as its free copy", async () => {
    const lockedCopy = createPhrase("გააჩერეთ!", "Stop!");
    const freeCopy = createPhrase("გააჩერეთ.", "Stop the car.", { isFree: true });
    expect((await searchContent("stop", { phrases: [lockedCopy, freeCopy] })).phrases).toEqual([freeCopy]);
  });

  test("caps the phrases at 50", async () => {
    expect(await findEnglish("water", Array<string>(60).fill("Water"))).toHaveLength(50);
  });
});

describe("situations", () => {
  const situation = createSituation("Bargaining", ["haggle"]);
  const phrase = createPhrase("ძვირია.", "It's expensive.", { situationId: situation.id });
  const content = { situations: [createSituation("Greetings"), situation], phrases: [phrase] };

  test.each(["bargain", "haggle"])("finds a situation by its title or search word: %s", async (query) => {
    expect((await searchContent(query, content)).situations).toEqual([situation]);
  });

  test("lists the phrases of the best situation", async () => {
    expect((await searchContent("haggle", content)).phrases).toEqual([phrase]);
  });
});
