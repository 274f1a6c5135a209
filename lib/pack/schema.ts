import * as z from "zod/mini";

import { ARCHIVE_KEY_PATTERN, AUDIO_KEY_PATTERN } from "./keys";

export const PACK_FORMAT_VERSION = 1;

const text = z.string().check(z.minLength(1));
const count = z.int().check(z.nonnegative());
const audioKey = z.string().check(z.regex(AUDIO_KEY_PATTERN));

const topicSchema = z.object({
  id: text,
  title: text,
  iconKey: text,
  order: count,
  isFree: z.boolean(),
});

const situationSchema = z.object({
  id: text,
  topicId: text,
  title: text,
  imageKey: text,
  order: count,
  isFree: z.boolean(),
  advice: text,
  searchWords: z.array(text),
});

const timeSpanSchema = z.object({ startMs: count, endMs: count });

const tokenSchema = z.extend(timeSpanSchema, { wordId: z.optional(text), surface: text });

export const speakerSchema = z.enum(["them"]);
export const registerSchema = z.enum(["familiar", "polite"]);

const phraseSchema = z.object({
  id: text,
  situationId: text,
  english: text,
  georgian: text,
  translit: text,
  audioKey,
  slowAudioKey: z.optional(audioKey),
  /** The time span of each token in the `slowAudioKey` clip. */
  slowTimes: z.optional(z.array(timeSpanSchema)),
  tokens: z.array(tokenSchema),
  patternId: z.optional(text),
  isFree: z.boolean(),
  speaker: z.optional(speakerSchema),
  register: z.optional(registerSchema),
  note: z.optional(text),
});

const wordSchema = z.object({
  id: text,
  georgian: text,
  translit: text,
  english: text,
  usage: text,
  audioKey,
  imageKey: z.optional(text),
  dictTopicId: text,
  phraseIds: z.array(text),
  /** The inflected forms, without the headword. */
  forms: z.array(z.object({ georgian: text, english: text })),
});

const dictTopicSchema = z.object({ id: text, title: text, imageKey: text, order: count });

const patternSchema = z.object({
  id: text,
  frameEnglish: text,
  frameGeorgian: text,
  slotIndex: count,
  fillers: z.array(z.object({ wordId: text, phraseId: text })),
});

/** A clip's zip entry: its local header starts at byte `start` and its data ends before byte `end`. */
const archiveEntrySchema = z.object({ audioKey, start: count, end: count });

/** The body of `GET /content/version`. */
export const contentVersionSchema = z.object({
  version: count,
  publishedAt: z.iso.datetime(),
  audioArchiveBytes: count,
  audioArchiveKey: z.string().check(z.regex(ARCHIVE_KEY_PATTERN)),
});

/** The part of a pack that the first screen needs. */
const catalogSchema = z.extend(contentVersionSchema, {
  formatVersion: z.literal(PACK_FORMAT_VERSION),
  topics: z.array(topicSchema),
  situations: z.array(situationSchema),
  dictTopics: z.array(dictTopicSchema),
});

export const packSchema = z.extend(catalogSchema, {
  phrases: z.array(phraseSchema),
  words: z.array(wordSchema),
  patterns: z.array(patternSchema),
  /** Every clip of the pack once, in archive order. */
  archiveEntries: z.array(archiveEntrySchema),
});

export type Topic = z.infer<typeof topicSchema>;
export type Situation = z.infer<typeof situationSchema>;
export type TimeSpan = z.infer<typeof timeSpanSchema>;
export type Token = z.infer<typeof tokenSchema>;
export type Phrase = z.infer<typeof phraseSchema>;
export type Word = z.infer<typeof wordSchema>;
export type Pattern = z.infer<typeof patternSchema>;
export type ArchiveEntry = z.infer<typeof archiveEntrySchema>;
export type ContentVersion = z.infer<typeof contentVersionSchema>;
export type Catalog = z.infer<typeof catalogSchema>;
export type Pack = z.infer<typeof packSchema>;
