import { CONTENT_FIXTURE, TAXI_FILE } from "@/test/content-fixture";
import { ContentProject, getById } from "@/test/content-project";

import { readSources } from "./sources";

const TAXI_TEXT = CONTENT_FIXTURE[TAXI_FILE];

let project: ContentProject;

beforeEach(() => {
  project = new ContentProject();
});

const readTaxiPhrases = () => getById(readSources(project.sourceDirectory).situations, "taxi").phrases;

describe("a source value", () => {
  it.each(["No", "112", "null", "true", "1.50", "10:30", "2027-01-08", "Cook 👩‍🍳"])("%s stays text", (value) => {
    project.editSource(TAXI_FILE, "Where is the taxi?", value);

    expect(readTaxiPhrases()[0]?.en).toBe(value);
  });
});

describe("a source file", () => {
  it.each([
    ["a byte order mark", `\ufeff${TAXI_TEXT}`],
    ["CRLF line breaks", TAXI_TEXT.replaceAll("\n", "\r\n")],
    ["CR line breaks", TAXI_TEXT.replaceAll("\n", "\r")],
    ["trailing spaces", TAXI_TEXT.replaceAll("\n", "  \n")],
    ["no-break spaces", TAXI_TEXT.replaceAll(" ", "\u00a0")],
    ["doubled spaces", TAXI_TEXT.replaceAll("სად ", "სად  ")],
    ["zero-width spaces and soft hyphens", TAXI_TEXT.replaceAll("არის", "ა\u200bრ\u00adის")],
    ["a capitalised choice", TAXI_TEXT.replace("polite", "Polite")],
    ["comments on their own lines", TAXI_TEXT.replaceAll("    ka:", "    # Checked\n    ka:")],
    ["comments indented under a value", TAXI_TEXT.replaceAll("    ka:", "        # Checked\n    ka:")],
  ])("reads the same with %s", (_description, text) => {
    const expectedPhrases = readTaxiPhrases();

    project.writeSources({ [TAXI_FILE]: text });

    expect(readTaxiPhrases()).toEqual(expectedPhrases);
  });

  it.each([
    ["en: Ask: where?", 10, "Put the value in double quotes"],
    ['en: "Taxi" is the word.', 10, "Put the value in double quotes"],
    ["en: Taxi #5", 10, '"#5" is read as a comment'],
    ["en: &c. and so on", 10, '"&c." is read as an anchor'],
    ["en: *Taxi*", 10, '"*Taxi*" is read as an alias'],
    ["en: !Taxi here", 10, "Put the value in double quotes"],
    ["en: One\n    en: Two", 11, "keys must be unique"],
    ["en: Taxi\n\tnote: Indented with a tab", 11, "indented with a tab"],
    ["en:", 10, "en: The value is empty."],
    ["note: No English", 9, "en: The field is missing."],
    ["en: Taxi\n    notes: Misspelt key", 11, 'Unrecognized key: "notes"'],
    ["en: Taxi\n    register: formal", 11, 'expected one of "familiar"|"polite"'],
  ])("with %j has one error, on line %i", async (text, line, message) => {
    project.editSource(TAXI_FILE, "en: Where is the taxi?", text);

    const errors = await project.listErrors();

    expect(errors).toEqual([expect.stringContaining(`${TAXI_FILE}:${line}: `)]);
    expect(errors[0]).toContain(message);
  });

  it.each([
    ["The file is empty.", ""],
    ["The encoding is not UTF-8. Save the file as UTF-8.", Buffer.from(`\ufeff${TAXI_TEXT}`, "utf16le")],
  ])("is rejected with: %s", async (message, data) => {
    project.writeSources({ [TAXI_FILE]: data });

    expect(await project.listErrors()).toEqual([`${TAXI_FILE}:1: ${message}`]);
  });
});
