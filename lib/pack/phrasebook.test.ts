import { createPhrasebook, listWordPhrases } from "./phrasebook";

const phrasebook = createPhrasebook({
  situations: [],
  words: [],
  patterns: [],
  phrases: [
    { id: "taxi-thanks", situationId: "taxi", georgian: "მადლობა" },
    { id: "cafe-thanks", situationId: "cafe", georgian: "მადლობა" },
    { id: "taxi-many-thanks", situationId: "taxi", georgian: "დიდი მადლობა" },
  ],
});

const getIds = (phrases) => phrases.map(({ id }) => id);

it("groups a situation's phrases in pack order", () => {
  expect(getIds(phrasebook.phrasesBySituationId.get("taxi"))).toEqual(["taxi-thanks", "taxi-many-thanks"]);
});

it("lists a word's phrase once when it recurs in several situations", () => {
  const word = { phraseIds: ["taxi-thanks", "cafe-thanks", "taxi-many-thanks"] };
  expect(getIds(listWordPhrases(phrasebook, word))).toEqual(["taxi-thanks", "taxi-many-thanks"]);
});

it("skips a phrase id that the pack lacks", () => {
  expect(listWordPhrases(phrasebook, { phraseIds: ["removed"] })).toEqual([]);
});
