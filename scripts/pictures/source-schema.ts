import { z } from "zod";

const name = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, "A name contains only a-z, 0-9 and single hyphens.");
const coordinate = z.coerce.number().min(0).max(1000);

const placementFields = {
  name,
  x: coordinate.optional(),
  y: coordinate.optional(),
  shadow: z.stringbool().default(true),
};

const personSchema = z.strictObject({
  ...placementFields,
  scale: z.coerce.number().positive().max(2).optional(),
  flip: z.stringbool().optional(),
  stand: z.enum(["counter", "ground"]).optional(),
});

const objectSchema = z.strictObject({
  ...placementFields,
  width: z.coerce.number().positive().max(1000).optional(),
  flip: z.stringbool().default(false),
  rotate: z.coerce.number().default(0),
  behind: z.stringbool().default(false),
});

function expandShorthand(entry: unknown): unknown {
  return typeof entry === "string" ? { name: entry } : entry;
}

export const sceneSchema = z.strictObject({
  backdrop: name,
  people: z.array(z.preprocess(expandShorthand, personSchema)).max(3).default([]),
  objects: z.array(z.preprocess(expandShorthand, objectSchema)).max(5).default([]),
});

export const scenesSchema = z.record(name, sceneSchema);

/** Maps a word id or a topic id to an object name. An empty file parses as null. */
export const objectNamesSchema = z
  .record(name, name)
  .nullable()
  .transform((entries) => entries ?? {});

export const iconsSchema = z.strictObject({ topics: objectNamesSchema, dictionary: objectNamesSchema });

export type PersonSource = z.infer<typeof personSchema>;
export type ObjectSource = z.infer<typeof objectSchema>;
export type SceneSource = z.infer<typeof sceneSchema>;
