import { checkDuplicates } from "./checks/duplicates";
import { checkGeorgianText } from "./checks/georgian-text";
import { checkPatterns } from "./checks/patterns";
import { checkPictureReferences } from "./checks/picture-references";
import type { ContentError } from "./content-error";
import type { Sources } from "./sources";
import { linkWords } from "./word-links";

/** Returns every error in `sources`. */
export async function checkContent(sources: Sources, options: { wordLinks: boolean }): Promise<ContentError[]> {
  // One unreadable word file would otherwise be reported again at each reference to its words.
  const hasAllWords = sources.dictTopics.every(({ id }) => sources.words.some((word) => word.dictTopicId === id));
  return [
    ...sources.errors,
    ...checkDuplicates(sources),
    ...checkPatterns(sources),
    ...(await checkGeorgianText(sources)),
    ...(hasAllWords ? checkPictureReferences(sources) : []),
    ...(hasAllWords && options.wordLinks ? linkWords(sources).errors : []),
  ];
}
