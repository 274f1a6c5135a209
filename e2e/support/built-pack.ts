import { createPhrasebook } from "@/lib/pack/phrasebook";
import { readCurrentPack } from "@/scripts/content/content-directory";

export const phrasebook = createPhrasebook(readCurrentPack("build/content"));

export const TAXI_PHRASES = phrasebook.phrasesBySituationId.get("taxi")!;
export const FREE_PHRASE = TAXI_PHRASES[0]!;
export const LOCKED_PHRASE = phrasebook.phrasesBySituationId.get("hotel")!.find(({ isFree }) => !isFree);
export const LONGEST_PHRASE = phrasebook.pack.phrases.reduce((a, b) => (b.georgian.length > a.georgian.length ? b : a));
