import { getStemKey } from "./english-keys";
import { SYNONYM_RULES } from "./synonym-rules";

const UNITS = "one two three four five six seven eight nine".split(" ");
const TEENS = "ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen".split(" ");
const TENS = "twenty thirty forty fifty sixty seventy eighty ninety".split(" ");

/** Maps a word's stem key to its synonyms. */
export type SynonymMap = Map<string, string[]>;

/** The pack spells its numbers out, so digits need rules: "0 => zero" to "100 => hundred", and a thousand. */
function listNumberRules(): string[] {
  const namesFromTwenty = TENS.flatMap((ten) => [ten, ...UNITS.map((unit) => `${ten} ${unit}`)]);
  const names = ["zero", ...UNITS, ...TEENS, ...namesFromTwenty, "hundred"];
  return [...names.map((name, value) => `${value} => ${name}`), "1000 => thousand"];
}

export function buildSynonymMap(): SynonymMap {
  const synonymMap: SynonymMap = new Map();
  for (const rule of [...SYNONYM_RULES, ...listNumberRules()]) {
    const [sources = [], synonyms = sources] = rule.split(" => ").map((side) => side.split(", "));
    for (const stemKey of sources.map(getStemKey)) {
      synonymMap.set(stemKey, synonyms.concat(synonymMap.get(stemKey) ?? []));
    }
  }
  return synonymMap;
}
