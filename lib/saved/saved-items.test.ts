import { addSavedItem, findSavedItem, removeSavedItem, type SavedItem } from "./saved-items";

const NEWEST_ITEM: SavedItem = { kind: "phrase", refId: "taxi-03", savedAt: "2027-03-03T12:00:00.000Z" };
const MIDDLE_ITEM: SavedItem = { kind: "word", refId: "taksi", savedAt: "2027-03-02T12:00:00.000Z" };
const OLDEST_ITEM: SavedItem = { kind: "phrase", refId: "taxi-01", savedAt: "2027-03-01T12:00:00.000Z" };
const ITEMS = [NEWEST_ITEM, MIDDLE_ITEM, OLDEST_ITEM];

describe("addSavedItem", () => {
  it("puts the newest item first", () => {
    expect(addSavedItem([MIDDLE_ITEM, OLDEST_ITEM], NEWEST_ITEM)).toEqual(ITEMS);
  });

  it("changes nothing when the item is already saved", () => {
    expect(addSavedItem(ITEMS, { ...OLDEST_ITEM, savedAt: "2027-04-01T12:00:00.000Z" })).toBe(ITEMS);
  });

  it.each(ITEMS)("restores the removed item $refId to its index", (item) => {
    expect(addSavedItem(removeSavedItem(ITEMS, item), item)).toEqual(ITEMS);
  });

  it("does not mutate its input", () => {
    const items = [OLDEST_ITEM];

    addSavedItem(items, NEWEST_ITEM);

    expect(items).toEqual([OLDEST_ITEM]);
  });
});

describe("removeSavedItem", () => {
  it("removes only the referenced item", () => {
    expect(removeSavedItem(ITEMS, { kind: "phrase", refId: "taxi-01" })).toEqual([NEWEST_ITEM, MIDDLE_ITEM]);
  });

  it("changes nothing when the item is not saved", () => {
    expect(removeSavedItem(ITEMS, { kind: "phrase", refId: "taxi-02" })).toEqual(ITEMS);
  });
});

describe("findSavedItem", () => {
  it("matches both kind and refId", () => {
    expect(findSavedItem(ITEMS, { kind: "word", refId: "taksi" })).toBe(MIDDLE_ITEM);
    expect(findSavedItem(ITEMS, { kind: "phrase", refId: "taksi" })).toBeUndefined();
  });
});
