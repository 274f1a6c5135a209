import { indexById } from "@/lib/collections";

import type { ContentError } from "../content-error";
import type { Located, PictureAssignments, Sources } from "../sources";

/** Checks that each topic and dictionary topic has a picture, and that each picture belongs to an entry. */
export function checkPictureReferences({ topics, dictTopics, words, pictures }: Sources): ContentError[] {
  return [
    ...findEntriesWithoutPicture(topics, pictures.topics),
    ...findEntriesWithoutPicture(dictTopics, pictures.dictTopics),
    ...findUnknownIds(topics, pictures.topics),
    ...findUnknownIds(dictTopics, pictures.dictTopics),
    ...findUnknownIds(words, pictures.words),
  ];
}

function findEntriesWithoutPicture(entries: Located<{ id: string }>[], assignments: PictureAssignments): ContentError[] {
  return entries
    .filter(({ id }) => !assignments.has(id))
    .map((entry) => ({ ...entry.getLocation("id"), message: `pictures/icons.yaml has no picture for "${entry.id}".` }));
}

function findUnknownIds(entries: { id: string }[], assignments: PictureAssignments): ContentError[] {
  const entriesById = indexById(entries);
  return [...assignments]
    .filter(([id]) => !entriesById.has(id))
    .map(([id, assignment]) => ({ ...assignment.getLocation(), message: `Unknown id "${id}".` }));
}
