import * as z from "zod/mini";

import { createLenientListSchema, type StoredFormat } from "../storage/stored-format";

const savedItemSchema = z.object({ kind: z.enum(["phrase", "word"]), refId: z.string(), savedAt: z.iso.datetime() });

export type SavedItem = z.infer<typeof savedItemSchema>;
export type SavedReference = Pick<SavedItem, "kind" | "refId">;

/** The saved items, newest first. */
export const SAVED_ITEMS_FORMAT: StoredFormat<SavedItem[]> = {
  key: "alaverdi.saved",
  schema: createLenientListSchema(savedItemSchema),
  migrations: [],
  defaultValue: [],
};

export function findSavedItem(items: SavedItem[], reference: SavedReference): SavedItem | undefined {
  return items.find((item) => isSameReference(item, reference));
}

/** Inserts `item` by its `savedAt`, so adding a removed item restores its index. Idempotent. */
export function addSavedItem(items: SavedItem[], item: SavedItem): SavedItem[] {
  return findSavedItem(items, item)
    ? items
    : [item, ...items].sort((a, b) => Date.parse(b.savedAt) - Date.parse(a.savedAt));
}

export function removeSavedItem(items: SavedItem[], reference: SavedReference): SavedItem[] {
  return items.filter((item) => !isSameReference(item, reference));
}

function isSameReference(a: SavedReference, b: SavedReference): boolean {
  return a.kind === b.kind && a.refId === b.refId;
}
