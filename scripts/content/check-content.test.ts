import { CONTENT_FIXTURE, TAXI_FILE, WORDS_FILE } from "@/test/content-fixture";
import { ContentProject } from "@/test/content-project";

let project: ContentProject;

beforeEach(() => {
  project = new ContentProject();
});

async function expectOnlyError(expectedText: string) {
  expect(await project.listErrors()).toEqual([expect.stringContaining(expectedText)]);
}

it("accepts valid sources, with a phrase that recurs in another situation", async () => {
  expect(await project.listErrors()).toEqual([]);
});

describe("duplicates", () => {
  it.each([
    ["phrase", TAXI_FILE, "taxi-02", "greetings-01", 13],
    ["word", WORDS_FILE, "sastumro", "taxi-01", 7],
  ])("reports a %s that takes the id of a phrase in another file", async (_kind, file, oldId, newId, line) => {
    project.editSource(file, oldId, newId);

    await expectOnlyError(`${file}:${line}: Duplicate id "${newId}", first at `);
  });

  it("reports a situation that is listed twice", async () => {
    project.editSource("topics.yaml", "- help", "- help\n    - taxi");

    await expectOnlyError('topics.yaml:11: Duplicate id "taxi"');
  });

  it("reports a phrase that is repeated within a situation with other punctuation", async () => {
    project.editSource(TAXI_FILE, "არა, ტაქსით.", "სად არის, ტაქსი?");

    await expectOnlyError(`${TAXI_FILE}:19: Duplicate phrase "სად არის ტაქსი?"`);
  });

  it("accepts a statement beside its question", async () => {
    project.editSource(TAXI_FILE, "არა, ტაქსით.", "სად არის ტაქსი.");

    expect(await project.listErrors()).toEqual([]);
  });

  it("reports a word that is entered twice", async () => {
    project.editSource("words/everyday.yaml", "en: sister", "en: and");

    await expectOnlyError('words/everyday.yaml:6: Duplicate word "და" (and)');
  });
});

describe("Georgian text", () => {
  it.each([
    ["ტaქსით", 'Latin letter "a"'],
    ["ტ\u0430ქსით", 'Cyrillic letter "\u0430"'],
    ["Ტაქსით", 'Capital or archaic Georgian letter "Ტ"'],
    ["112", 'Digit "1"'],
    ["„ტაქსით", 'Character "„"'],
    ["არა,ტაქსით", "Misplaced punctuation"],
    ["ტაქსით ", "Misplaced punctuation"],
    ["ტაქქსით", 'Spelling: Hunspell rejects "ტაქქსით"'],
    ["ყავს", 'Spelling: "ყავს" is on the deny list. Write "ჰყავს".'],
  ])("reports %j in a phrase", async (text, message) => {
    project.editSource(TAXI_FILE, "ტაქსით", text);

    expect(await project.listErrors()).toContainEqual(expect.stringContaining(`${TAXI_FILE}:19: ${message}`));
  });

  it("reports a misspelt headword", async () => {
    project.editSource(WORDS_FILE, "- id: sastumro", "- { id: a, ka: ტაქქსი, en: a, usage: a }\n- id: sastumro");

    await expectOnlyError(`${WORDS_FILE}:7: Spelling`);
  });

  it("reports a misspelt inflected form", async () => {
    project.editSource(WORDS_FILE, "by taxi", "by taxi\n    ტაქქსის: of a taxi");

    await expectOnlyError(`${WORDS_FILE}:7: Spelling`);
  });

  it("accepts a form on an allow list", async () => {
    project.editSource(WORDS_FILE, "by taxi", "by taxi\n    ტაქქსის: of a taxi");
    project.writeSources({ "spelling/allow/travel.yaml": "ტაქქსის: A reason." });

    expect(await project.listErrors()).toEqual([]);
  });
});

describe("word links", () => {
  it.each([
    ["an unknown form", "ტაქსით", "წყალი", '19: Unknown word form "წყალი"'],
    ["an ambiguous form", "არა, ტაქსით", "და ტაქსით", '19: Ambiguous word form "და"'],
    ["a sense that lacks the form", "da-and]", "dzma]", '26: senses: No word with the id "dzma" has the form "და"'],
    ["a sense of an absent form", "da-and]", "da-and], სად: sad", '26: senses: The phrase does not contain "სად"'],
    ["more senses than occurrences", "da-and]", "da-and, da-and]", "26: senses: Expected one word id for each"],
  ])("reports %s", async (_description, oldText, newText, error) => {
    project.editSource(TAXI_FILE, oldText, newText);

    await expectOnlyError(`${TAXI_FILE}:${error}`);
  });
});

describe("patterns", () => {
  it.each([
    ["a frame without a slot", "the ___?", "it?", "6: A frame contains ___ exactly once."],
    ["a frame with two slots", "არის ___?", "___ ___?", "7: A frame contains ___ exactly once."],
    ["a slot inside a word", "არის ___?", "არის ___ში?", "7: ___ replaces a whole word"],
    ["a single filler", "pattern: where-is", "note: None.", '5: Pattern "where-is" has fewer than 2 fillers.'],
    ["an unknown pattern", "speaker: them", "pattern: where-was", '20: Unknown pattern "where-was".'],
    ["a reordered filler", "სად არის ტაქსი?", "ტაქსი სად არის?", '11: "ტაქსი სად არის?" differs from the frame'],
    ["a filler of two words", "ტაქსი?", "ტაქსი ძმა?", '11: "სად არის ტაქსი ძმა?" differs from the frame'],
  ])("reports %s", async (_description, oldText, newText, error) => {
    project.editSource(TAXI_FILE, oldText, newText);

    await expectOnlyError(`${TAXI_FILE}:${error}`);
  });
});

describe("references between files", () => {
  it.each([
    ["topics.yaml:11: The file situations/city/bus.yaml does not exist.", "topics.yaml", "help", "help\n    - bus"],
    ["dictionary.yaml:1: The file words/a.yaml does not exist.", "dictionary.yaml", "-", "- { id: a, title: A }\n-"],
    ['topics.yaml:6: pictures/icons.yaml has no picture for "city".', "pictures/icons.yaml", "city: noto-taxi", ""],
    ['pictures/words.yaml:1: Unknown id "cab".', "pictures/words.yaml", "taksi", "cab"],
  ])("reports %s", async (error, file, oldText, newText) => {
    project.editSource(file, oldText, newText);

    await expectOnlyError(error);
  });

  it("reports a file that no index lists", async () => {
    project.writeSources({ "situations/city/bus.yaml": CONTENT_FIXTURE[TAXI_FILE] });

    await expectOnlyError("situations/city/bus.yaml:1: topics.yaml does not list this file.");
  });

  it("ignores system files and editor backups", async () => {
    project.writeSources({ "words/.DS_Store": "", "words/Thumbs.db": "", [`${TAXI_FILE}~`]: "" });

    expect(await project.listErrors()).toEqual([]);
  });

  it.each(["topics.yaml", "dictionary.yaml", WORDS_FILE, "pictures/icons.yaml", "spelling/allow/city.yaml"])(
    "reports an unreadable %s once, not at each reference",
    async (file) => {
      project.writeSources({ [file]: "[" });

      await expectOnlyError(`${file}:1: `);
    },
  );
});
