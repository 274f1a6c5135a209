import { ROMANISATION, transliterateText } from "../georgian/alphabet";

/** Each group of Georgian letters that people spell alike in Latin: its folded letter, then its other spellings. */
const SPELLING_GROUPS = {
  c: ["tch", "ch", "cz", "ts", "tz", "w"], // ც წ ჩ ჭ
  g: ["gh"], // გ ღ
  j: ["dzh", "dj", "zh"], // ჯ ჟ
  k: ["q", "y"], // კ ქ ყ
  p: ["ph", "f"], // პ ფ
  s: ["sh"], // ს შ
  x: ["kh", "h"], // ხ ჰ
  z: ["dz"], // ზ ძ
};

const FOLDED_LETTERS = new Map(
  Object.entries(SPELLING_GROUPS).flatMap(([letter, spellings]) => spellings.map((spelling) => [spelling, letter])),
);
const SPELLING_PATTERN = new RegExp([...FOLDED_LETTERS.keys()].sort((a, b) => b.length - a.length).join("|"), "g");

/** The key of each letter on the Georgian QWERTY keyboard, in alphabetical order. */
const KEYBOARD_LAYOUT = "abgdevzTiklmnopJrstufqRySCcZwWxjh";
const KEYBOARD_LETTERS = new Map(
  Object.keys(ROMANISATION).map((letter, index) => [KEYBOARD_LAYOUT.charAt(index), letter]),
);

/** Returns a Georgian or Latin `token` in lower-case Latin letters, without apostrophes. */
export function getTranslitKey(token: string): string {
  return transliterateText(token).replace(/['’]/g, "").toLowerCase();
}

/** Folds the Latin spellings of a Georgian word into one key: "tsqali", "tskali" and "wyali" all give "ckali". */
export function foldSpelling(translitKey: string): string {
  return translitKey.replace(SPELLING_PATTERN, (spelling) => FOLDED_LETTERS.get(spelling) ?? spelling);
}

/** Returns what the keys in `token` type on the Georgian keyboard: "Rvino" gives "ღვინო". */
export function convertKeystrokes(token: string): string {
  return token.replace(/[a-z]/gi, (key) => KEYBOARD_LETTERS.get(key) ?? KEYBOARD_LETTERS.get(key.toLowerCase()) ?? key);
}

/** A capital letter inside a word shows that it was typed for the Georgian keyboard. */
export function isKeyboardSpelling(token: string): boolean {
  return /[a-z][A-Z]/.test(token);
}
