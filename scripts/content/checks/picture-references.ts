import { indexById } from "@/lib/collections";

import type { ContentError } from "../content-error";
import type { PictureAssignment } from "../picture-assignments";
import type { Located, Sources } from "../sources";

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

function findEntriesWithoutPicture(entries: Located<{ id: string }>[], assignments: PictureAssignment[]): ContentError[] {
  const assignmentsById = indexById(assignments);
  return entries
    .filter(({ id }) => !assignmentsById.has(id))
    .map((entry) => ({ ...entry.getLocation("id"), message: `pictures/icons.yaml has no picture for "${entry.id}".` }));
}

function findUnknownIds(entries: { id: string }[], assignments: PictureAssignment[]): ContentError[] {
  const entriesById = indexById(entries);
  return assignments
    .filter(({ id }) => !entriesById.has(id))
    .map(({ id, location }) => ({ ...location, message: `Unknown id "${id}".` }));
}
