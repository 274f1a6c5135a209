/** Each Mkhedruli letter in the national romanisation system of 2002. */
export const ROMANISATION: Readonly<Record<string, string>> = {
  ა: "a",
  ბ: "b",
  გ: "g",
  დ: "d",
  ე: "e",
  ვ: "v",
  ზ: "z",
  თ: "t",
  ი: "i",
  კ: "k’",
  ლ: "l",
  მ: "m",
  ნ: "n",
  ო: "o",
  პ: "p’",
  ჟ: "zh",
  რ: "r",
  ს: "s",
  ტ: "t’",
  უ: "u",
  ფ: "p",
  ქ: "k",
  ღ: "gh",
  ყ: "q’",
  შ: "sh",
  ჩ: "ch",
  ც: "ts",
  ძ: "dz",
  წ: "ts’",
  ჭ: "ch’",
  ხ: "kh",
  ჯ: "j",
  ჰ: "h",
};

/** Romanises the Georgian letters of `text` and keeps every other character. */
export function transliterateText(text: string): string {
  return text.replace(/[ა-ჰ]/g, (letter) => ROMANISATION[letter] ?? letter);
}
