import { existsSync } from "node:fs";
import path from "node:path";

import type { z } from "zod";

import { readRecordings, type Recording } from "./audio/recordings";
import type { ContentError, SourceLocation } from "./content-error";
import { listFiles } from "./list-files";
import { type PictureAssignments, readPictureAssignments } from "./picture-assignments";
import { readSourceFile, type SourceFile } from "./source-file";
import {
  dictionarySchema,
  type DictTopicSource,
  type PatternSource,
  type PhraseSource,
  situationSchema,
  type SituationSource,
  spellingListSchema,
  type TopicSource,
  topicsSchema,
  type WordSource,
  wordsSchema,
} from "./source-schema";

/** A source entry that can report the location of each of its fields. */
export type Located<Entry> = Entry & { getLocation: (...keyPath: PropertyKey[]) => SourceLocation };

export interface Sources {
  directory: string;
  topics: Located<TopicSource>[];
  situations: Located<SituationSource & { id: string; topicId: string }>[];
  phrases: Located<PhraseSource & { situationId: string }>[];
  patterns: Located<PatternSource>[];
  dictTopics: Located<DictTopicSource>[];
  words: Located<WordSource & { dictTopicId: string }>[];
  pictures: PictureAssignments;
  /** Keyed by clip name. */
  recordings: Map<string, Recording>;
  allowedForms: Set<string>;
  /** Maps a denied form to its correction. */
  deniedForms: Map<string, string>;
  /** The files that could not be read. Their entries are absent from the lists above. */
  errors: ContentError[];
}

/** Reads every text source under `sourceDirectory`. */
export function readSources(sourceDirectory: string): Sources {
  const directory = path.resolve(sourceDirectory);
  const errors: ContentError[] = [];
  const readPaths = new Set<string>();

  /** `reference` is the index entry that lists the file. A file that is listed twice is read once. */
  function readFile<Data>(filePath: string, schema: z.ZodType<Data>, reference?: SourceLocation): SourceFile<Data> | undefined {
    const absolutePath = path.resolve(directory, filePath);
    if (readPaths.has(absolutePath)) {
      return undefined;
    }
    readPaths.add(absolutePath);
    if (reference && !existsSync(absolutePath)) {
      errors.push({ ...reference, message: `The file ${filePath} does not exist.` });
      return undefined;
    }
    const result = readSourceFile(absolutePath, schema);
    errors.push(...result.errors);
    return result.source;
  }

  function readList<Entry>(filePath: string, schema: z.ZodType<Entry[]>, reference?: SourceLocation): Located<Entry>[] {
    const file = readFile(filePath, schema, reference);
    return file ? locateEntries(file.data, file) : [];
  }

  function findUnlistedFiles(directoryName: string, indexName: string): ContentError[] {
    return listFiles(path.join(directory, directoryName))
      .filter((file) => !readPaths.has(file))
      .map((file) => ({ file, line: 1, message: `${indexName} does not list this file.` }));
  }

  const topics = readList("topics.yaml", topicsSchema);
  const dictTopics = readList("dictionary.yaml", dictionarySchema);
  const hasReadableIndexes = errors.length === 0;

  const situations = topics.flatMap((topic) =>
    topic.situations.flatMap((id, index) => {
      const file = readFile(`situations/${topic.id}/${id}.yaml`, situationSchema, topic.getLocation("situations", index));
      return file ? [{ ...file.data, id, topicId: topic.id, getLocation: file.getLocation }] : [];
    }),
  );
  const phrases = situations.flatMap((situation) =>
    locateEntries(situation.phrases, situation, "phrases").map((phrase) => ({ ...phrase, situationId: situation.id })),
  );
  const words = dictTopics.flatMap(({ id, getLocation }) =>
    readList(`words/${id}.yaml`, wordsSchema, getLocation("id")).map((word) => ({ ...word, dictTopicId: id })),
  );
  const hasAllEntries = errors.length === 0;

  if (hasReadableIndexes) {
    errors.push(...findUnlistedFiles("situations", "topics.yaml"), ...findUnlistedFiles("words", "dictionary.yaml"));
  }
  const recordingResult = readRecordings(path.join(directory, "recordings"), { phrases, words, hasAllEntries });
  const { errors: pictureErrors, ...pictures } = readPictureAssignments(path.join(directory, "pictures"));
  errors.push(...recordingResult.errors, ...pictureErrors);

  return {
    directory,
    topics,
    situations,
    phrases,
    patterns: situations.flatMap((situation) => locateEntries(situation.patterns, situation, "patterns")),
    dictTopics,
    words,
    pictures,
    recordings: recordingResult.recordings,
    allowedForms: new Set(
      listFiles(path.join(directory, "spelling/allow")).flatMap((file) =>
        Object.keys(readFile(file, spellingListSchema)?.data ?? {}),
      ),
    ),
    deniedForms: new Map(Object.entries(readFile("spelling/deny.yaml", spellingListSchema)?.data ?? {})),
    errors,
  };
}

function locateEntries<Entry>(entries: Entry[], parent: Located<object>, ...listPath: string[]): Located<Entry>[] {
  return entries.map((entry, index) => ({
    ...entry,
    getLocation: (...keyPath) => parent.getLocation(...listPath, index, ...keyPath),
  }));
}
