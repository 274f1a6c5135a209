import { z } from "zod";

import { idSchema } from "../content/source-schema";

const coordinate = z.coerce.number().min(0).max(1000);

const placementFields = {
  name: idSchema,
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
  backdrop: idSchema,
  people: z.array(z.preprocess(expandShorthand, personSchema)).max(3).default([]),
  objects: z.array(z.preprocess(expandShorthand, objectSchema)).max(5).default([]),
});

export const scenesSchema = z.record(idSchema, sceneSchema);

export type PersonSource = z.infer<typeof personSchema>;
export type ObjectSource = z.infer<typeof objectSchema>;
export type SceneSource = z.infer<typeof sceneSchema>;
