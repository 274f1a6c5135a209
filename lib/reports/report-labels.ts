import type { Phrasebook } from "../pack/phrasebook";
import type { ReportTarget, ReportType } from "./schema";

export const REPORT_TYPE_LABELS: Record<ReportType, string> = {
  translation: "Translation",
  audio: "Audio",
  transliteration: "Transliteration",
  picture: "Picture",
  other: "Other",
};

/** Returns the English text of the reported item. */
export function describeTarget(phrasebook: Phrasebook, { targetKind, targetId }: ReportTarget): string {
  const descriptions = {
    phrase: phrasebook.phrasesById.get(targetId)?.english,
    word: phrasebook.wordsById.get(targetId)?.english,
    situation: phrasebook.situationsById.get(targetId)?.title,
  };
  return descriptions[targetKind] ?? `A ${targetKind} that has been removed`;
}
