import { getWordForm, splitTokens } from "@/lib/georgian/tokens";

import { type ContentError, formatLocation } from "../content-error";
import type { Located, Sources } from "../sources";

/** Finds duplicate ids, phrases repeated within a situation and words entered twice. */
export function checkDuplicates({ topics, phrases, patterns, dictTopics, words }: Sources): ContentError[] {
  const situations = topics.flatMap((topic) =>
    topic.situations.map((id, index) => ({ id, getLocation: () => topic.getLocation("situations", index) })),
  );
  // Phrases and words share one id space, because a recording's file name is the id alone.
  const idSpaces: Located<{ id: string }>[][] = [topics, situations, [...phrases, ...words], patterns, dictTopics];
  return [
    ...idSpaces.flatMap((entries) => findRepeats(entries, "id", ({ id }) => `id "${id}"`)),
    ...findRepeats(
      phrases,
      "ka",
      ({ ka, situationId }) => `phrase "${removeSilentPunctuation(ka)}" in situation "${situationId}"`,
    ),
    ...findRepeats(words, "ka", ({ ka, en }) => `word "${ka}" (${en})`),
  ];
}

/** Keeps only a final question mark: a Georgian yes-no question differs from its statement by that alone. */
function removeSilentPunctuation(georgian: string): string {
  return splitTokens(georgian).map(getWordForm).join(" ") + (georgian.endsWith("?") ? "?" : "");
}

function findRepeats<Entry>(
  entries: Located<Entry>[],
  fieldName: string,
  describeEntry: (entry: Entry) => string,
): ContentError[] {
  const firstEntries = new Map<string, Located<Entry>>();
  const errors: ContentError[] = [];
  for (const entry of entries) {
    const description = describeEntry(entry);
    const firstEntry = firstEntries.get(description);
    if (firstEntry) {
      errors.push({
        ...entry.getLocation(fieldName),
        message: `Duplicate ${description}, first at ${formatLocation(firstEntry.getLocation(fieldName))}.`,
      });
    } else {
      firstEntries.set(description, entry);
    }
  }
  return errors;
}
