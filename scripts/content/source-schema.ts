import { z } from "zod";

import { registerSchema, speakerSchema } from "@/lib/pack/schema";

/** Matches format characters, except the joiner inside an emoji. */
const INVISIBLE_CHARACTER_PATTERN = /(?!\u200d\p{Extended_Pictographic})\p{Cf}/gu;

/** Removes what a word processor or a paste adds unseen: zero-width characters, soft hyphens and odd spaces. */
export function normalizeText(value: string): string {
  return value
    .normalize("NFC")
    .replace(INVISIBLE_CHARACTER_PATTERN, "")
    .replace(/\s+/g, " ")
    .trim();
}

const text = z.string().overwrite(normalizeText).min(1, "The value is empty.");
export const idSchema = text.regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, "Expected only a-z, 0-9 and single hyphens.");
const flag = z.stringbool().default(false);

/** A map whose keys and values both match `schema`. A file without entries parses as null. */
function createMapSchema(schema: z.ZodString): z.ZodType<Record<string, string>> {
  return z
    .record(schema, schema)
    .nullable()
    .transform((entries) => entries ?? {});
}

export const topicsSchema = z.array(z.strictObject({ id: idSchema, title: text, free: flag, situations: z.array(idSchema) }));

const phraseSchema = z.strictObject({
  id: idSchema,
  en: text,
  ka: text,
  speaker: text.toLowerCase().pipe(z.enum(speakerSchema.options)).optional(),
  register: text.toLowerCase().pipe(z.enum(registerSchema.options)).optional(),
  note: text.optional(),
  pattern: idSchema.optional(),
  /** Maps an ambiguous form to a word id, or to one word id for each occurrence. */
  senses: z.record(text, z.union([idSchema, z.array(idSchema)])).default({}),
});

export const situationSchema = z.strictObject({
  title: text,
  free: flag,
  advice: text,
  search: z.array(text).min(1),
  patterns: z.array(z.strictObject({ id: idSchema, en: text, ka: text })).default([]),
  phrases: z.array(phraseSchema).min(1),
});

export const dictionarySchema = z.array(z.strictObject({ id: idSchema, title: text }));

const wordSchema = z.strictObject({
  id: idSchema,
  ka: text,
  en: text,
  usage: text,
  /** Maps each inflected form to its meaning. */
  forms: z.record(text, text).default({}),
});

export const wordsSchema = z.array(wordSchema).min(1);

/** Maps an id to the name of a picture object. */
export const objectNamesSchema = createMapSchema(idSchema);

export const iconsSchema = z.strictObject({ topics: objectNamesSchema, dictionary: objectNamesSchema });

/** The allow list maps a form to the reason, and the deny list maps a form to its correction. */
export const spellingListSchema = createMapSchema(text);

export type PhraseSource = z.infer<typeof phraseSchema>;
export type SituationSource = z.infer<typeof situationSchema>;
export type PatternSource = SituationSource["patterns"][number];
export type TopicSource = z.infer<typeof topicsSchema>[number];
export type DictTopicSource = z.infer<typeof dictionarySchema>[number];
export type WordSource = z.infer<typeof wordSchema>;
