import { transliterateText } from "./alphabet";

const KNOWN_WORDS = [
  ["გამარჯობა", "gamarjoba"],
  ["მადლობა", "madloba"],
  ["საქართველო", "sakartvelo"],
  ["თბილისი", "tbilisi"],
  ["მცხეთა", "mtskheta"],
  ["ზუგდიდი", "zugdidi"],
  ["ფოთი", "poti"],
  ["კახეთი", "k’akheti"],
  ["წყალი", "ts’q’ali"],
  ["ღვინო", "ghvino"],
  ["ხაჭაპური", "khach’ap’uri"],
  ["ჩურჩხელა", "churchkhela"],
  ["ტაქსი", "t’aksi"],
  ["შენ", "shen"],
  ["ძმა", "dzma"],
  ["ჟურნალი", "zhurnali"],
  ["ჰაერი", "haeri"],
] as const;

describe("transliterateText", () => {
  it.each(KNOWN_WORDS)("romanises %s as %s", (georgian, expectedText) => {
    expect(transliterateText(georgian)).toBe(expectedText);
  });

  it("is checked against all 33 letters", () => {
    expect(new Set(KNOWN_WORDS.flatMap(([georgian]) => [...georgian])).size).toBe(33);
  });

  it("keeps spaces, punctuation, digits, Latin letters and the pattern slot", () => {
    expect(transliterateText("სად არის ___, Wi-Fi? 112!")).toBe("sad aris ___, Wi-Fi? 112!");
  });
});
