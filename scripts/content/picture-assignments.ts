import path from "node:path";

import type { ContentError, SourceLocation } from "./content-error";
import { readSourceFile, type SourceFile } from "./source-file";
import { iconsSchema, objectNamesSchema } from "./source-schema";

/** Assigns a picture object to the topic, dictionary topic or word with `id`. */
export interface PictureAssignment {
  id: string;
  objectName: string;
  location: SourceLocation;
}

export type PictureAssignments = Record<"topics" | "dictTopics" | "words", PictureAssignment[]>;

/** Reads icons.yaml and words.yaml in `picturesDirectory`. An unreadable file yields errors and no assignments. */
export function readPictureAssignments(picturesDirectory: string): PictureAssignments & { errors: ContentError[] } {
  const icons = readSourceFile(path.join(picturesDirectory, "icons.yaml"), iconsSchema);
  const words = readSourceFile(path.join(picturesDirectory, "words.yaml"), objectNamesSchema);
  return {
    topics: icons.source ? listAssignments(icons.source.data.topics, icons.source, "topics") : [],
    dictTopics: icons.source ? listAssignments(icons.source.data.dictionary, icons.source, "dictionary") : [],
    words: words.source ? listAssignments(words.source.data, words.source) : [],
    errors: [...icons.errors, ...words.errors],
  };
}

function listAssignments(objectNames: Record<string, string>, file: SourceFile<unknown>, ...keyPath: string[]): PictureAssignment[] {
  return Object.entries(objectNames).map(([id, objectName]) => ({
    id,
    objectName,
    location: file.getLocation(...keyPath, id),
  }));
}
