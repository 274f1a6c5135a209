import path from "node:path";

import type { z } from "zod";

import { readRecordings, type Recording } from "./audio/recordings";
import type { ContentError, SourceLocation } from "./content-error";
import { listFiles } from "./list-files";
import { readSourceFile, type SourceFile } from "./source-file";
import {
  dictionarySchema,
  type DictTopicSource,
  iconsSchema,
  objectNamesSchema,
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

/** Maps the id of a topic, a dictionary topic or a word to the object that pictures it. */
export type PictureAssignments = Map<string, Located<{ objectName: string }>>;

export interface Sources {
  topics: Located<TopicSource>[];
  situations: Located<SituationSource & { id: string; topicId: string }>[];
  phrases: Located<PhraseSource & { situationId: string }>[];
  patterns: Located<PatternSource>[];
  dictTopics: Located<DictTopicSource>[];
  words: Located<WordSource & { dictTopicId: string }>[];
  pictures: Record<"topics" | "dictTopics" | "words", PictureAssignments>;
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
  const errors: ContentError[] = [];
  const readPaths = new Set<string>();

  function readFile<Data>(filePath: string, schema: z.ZodType<Data>): SourceFile<Data> | undefined {
    const absolutePath = path.resolve(sourceDirectory, filePath);
    const result = readSourceFile(absolutePath, schema);
    readPaths.add(absolutePath);
    errors.push(...result.errors);
    return result.source;
  }

  function readList<Entry>(filePath: string, schema: z.ZodType<Entry[]>): Located<Entry>[] {
    const file = readFile(filePath, schema);
    return file ? locateEntries(file.data, file) : [];
  }

  const topics = readList("topics.yaml", topicsSchema);
  const situations = topics.flatMap((topic) =>
    topic.situations.flatMap((id) => {
      const file = readFile(`situations/${topic.id}/${id}.yaml`, situationSchema);
      return file ? [{ ...file.data, id, topicId: topic.id, getLocation: file.getLocation }] : [];
    }),
  );
  const dictTopics = readList("dictionary.yaml", dictionarySchema);
  const words = dictTopics.flatMap(({ id }) =>
    readList(`words/${id}.yaml`, wordsSchema).map((word) => ({ ...word, dictTopicId: id })),
  );

  for (const [directoryName, indexName] of Object.entries({ situations: "topics.yaml", words: "dictionary.yaml" })) {
    const unlistedPaths = listFiles(path.resolve(sourceDirectory, directoryName)).filter((file) => !readPaths.has(file));
    errors.push(...unlistedPaths.map((file) => ({ file, line: 1, message: `${indexName} does not list this file.` })));
  }

  const phrases = situations.flatMap((situation) =>
    locateEntries(situation.phrases, situation, "phrases").map((phrase) => ({ ...phrase, situationId: situation.id })),
  );
  const recordingResult = readRecordings(path.resolve(sourceDirectory, "recordings"), [...phrases, ...words]);
  errors.push(...recordingResult.errors);
  const iconsFile = readFile("pictures/icons.yaml", iconsSchema);
  const wordPicturesFile = readFile("pictures/words.yaml", objectNamesSchema);

  return {
    topics,
    situations,
    phrases,
    patterns: situations.flatMap((situation) => locateEntries(situation.patterns, situation, "patterns")),
    dictTopics,
    words,
    pictures: {
      topics: new Map(iconsFile && locatePictures(iconsFile.data.topics, iconsFile, "topics")),
      dictTopics: new Map(iconsFile && locatePictures(iconsFile.data.dictionary, iconsFile, "dictionary")),
      words: new Map(wordPicturesFile && locatePictures(wordPicturesFile.data, wordPicturesFile)),
    },
    recordings: recordingResult.recordings,
    allowedForms: new Set(
      listFiles(path.resolve(sourceDirectory, "spelling/allow")).flatMap((file) =>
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

function locatePictures(objectNames: Record<string, string>, file: Located<object>, ...mapPath: string[]): PictureAssignments {
  return new Map(
    Object.entries(objectNames).map(([id, objectName]) => [id, { objectName, getLocation: () => file.getLocation(...mapPath, id) }]),
  );
}
