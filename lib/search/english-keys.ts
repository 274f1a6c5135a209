import { stem } from "porter2";

/** Words that say little about which phrase a query means. */
const STOP_WORDS = new Set(
  `a an the this that some any i im ive me my we us our you your it its there is am are was be been do does did have
  has got get can could may would will should like want need find to of for in on at with and or please nearest closest`.split(
    /\s+/,
  ),
);

/** The regular differences between British and American spelling. */
const AMERICAN_SPELLINGS: [british: RegExp, american: string][] = [
  [/(...)our/, "$1or"], // colour
  [/tre(s?)$/, "ter$1"], // centre
  [/(....)is(e|ing|ation)/, "$1iz$2"], // apologise
  [/[ao]e([^s])/, "e$1"], // diarrhoea
];

/** Returns `token` in lower case, without a clitic or apostrophes: "I'm" gives "i" and "don't" gives "dont". */
export function getEnglishKey(token: string): string {
  const key = token.toLowerCase();
  return key.includes("'") ? key.replace(/'(?:s|m|d|ll|re|ve)$|'/g, "") : key;
}

/** Like `getEnglishKey`, but also drops the clitic of "im" and "ive", which users type without the apostrophe. */
export function getQueryKey(token: string): string {
  const key = getEnglishKey(token);
  return key === "im" || key === "ive" ? "i" : key;
}

/** Returns one key for all inflections and spellings of `englishKey`, with or without double consonants. */
export function getStemKey(englishKey: string): string {
  const spelling = AMERICAN_SPELLINGS.reduce((key, [british, american]) => key.replace(british, american), englishKey);
  return stem(spelling).replace(/([b-df-np-tv-z])\1/g, "$1");
}

export function isStopWord(englishKey: string): boolean {
  return STOP_WORDS.has(englishKey);
}
