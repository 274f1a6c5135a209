import path from "node:path";

import { checkDuplicates } from "./checks/duplicates";
import { checkGeorgianText } from "./checks/georgian-text";
import { checkPatterns } from "./checks/patterns";
import { checkPictureReferences } from "./checks/picture-references";
import type { ContentError } from "./content-error";
import { isInside } from "./files";
import type { Sources } from "./sources";
import { linkWords } from "./word-links";

/**
 * Returns every error in `sources`. A check that depends on an unreadable file is skipped, because it would report
 * that file again at each reference to its entries.
 */
export async function checkContent(sources: Sources, options: { wordLinks: boolean }): Promise<ContentError[]> {
  const isReadable = (sourcePath: string): boolean =>
    !sources.errors.some(({ file }) => isInside(file, path.join(sources.directory, sourcePath)));
  const hasAllWords = ["dictionary.yaml", "words"].every(isReadable);
  return [
    ...sources.errors,
    ...checkDuplicates(sources),
    ...checkPatterns(sources),
    ...(isReadable("spelling") ? await checkGeorgianText(sources) : []),
    ...(hasAllWords && ["topics.yaml", "pictures"].every(isReadable) ? checkPictureReferences(sources) : []),
    ...(hasAllWords && options.wordLinks ? linkWords(sources).errors : []),
  ];
}
