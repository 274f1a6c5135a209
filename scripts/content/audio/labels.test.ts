import { parseLabels } from "./labels";

const FIRST_LABEL = "0.100000\t0.400000\tსად\n";
const LABELS = `${FIRST_LABEL}0.400000\t0.900400\tარის\n`;

const parsePhraseLabels = (text: string) => parseLabels(text, "სად არის?", 1000);

describe("parseLabels", () => {
  it.each([
    ["Audacity's default export", LABELS],
    ["CRLF line breaks", LABELS.replaceAll("\n", "\r\n")],
    ["decimal commas", LABELS.replaceAll(".", ",")],
    ["blank lines", LABELS.replaceAll("\n", "\n \n")],
    ["frequency rows", LABELS.replaceAll("\n", "\n\\\t100.0\t4000.0\n")],
    ["labels without text", LABELS.replace(/[ა-ჰ]/g, "")],
    ["punctuation and invisible characters", LABELS.replace("არის", "\u200bარის? ")],
  ])("reads %s", (_description, text) => {
    expect(parsePhraseLabels(text)).toEqual({
      times: [
        { startMs: 100, endMs: 400 },
        { startMs: 400, endMs: 900 },
      ],
      errors: [],
    });
  });

  it.each([
    ["a missing label", "", 1, 'The file has 1 label, but "სად არის?" has 2 words.'],
    ["an extra label", "0.4\t0.5\tარის\n0.5\t0.6\tის", 1, "The file has 3 labels"],
    ["another word", "0.4\t0.9\tარა", 2, 'The label is "არა", but word 2 is "არის".'],
    ["a point label", "0.5\t0.5\tარის", 2, "does not end after it starts"],
    ["an overlap", "0.3\t0.9\tარის", 2, "starts at 300 ms, before the previous label ends at 400 ms"],
    ["a label beyond the recording", "\n0.4\t1.2\tარის", 3, "ends at 1200 ms, after the recording ends at 1000 ms"],
    ["spaces for tabs", "0.4 0.9 არის", 2, "separated by tabs"],
    ["a missing start time", "\t0.9\tარის", 2, "Expected start seconds"],
    ["a time in minutes", "0:00.4\t0:00.9\tარის", 2, "Expected start seconds"],
  ])("names the cause for %s", (_description, secondLabel, line, message) => {
    expect(parsePhraseLabels(FIRST_LABEL + secondLabel).errors).toEqual([{ line, message: expect.stringContaining(message) }]);
  });
});
