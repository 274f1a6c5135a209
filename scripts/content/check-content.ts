import { checkDuplicates } from "./checks/duplicates";
import { checkGeorgianText } from "./checks/georgian-text";
import { checkPatterns } from "./checks/patterns";
import type { ContentError } from "./content-error";
import type { Sources } from "./sources";
import { linkWords } from "./word-links";

/** Returns every error in `sources`. */
export async function checkContent(sources: Sources, options: { wordLinks: boolean }): Promise<ContentError[]> {
  return [
    ...sources.errors,
    ...checkDuplicates(sources),
    ...checkPatterns(sources),
    ...(await checkGeorgianText(sources)),
    ...(options.wordLinks ? linkWords(sources).errors : []),
  ];
}
