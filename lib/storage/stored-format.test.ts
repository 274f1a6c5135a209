import * as z from "zod/mini";

import { createMemoryStorage } from "@/test/memory-storage";

import { createLenientListSchema, readStoredValue, type StoredFormat, writeStoredValue } from "./stored-format";

/** Version 1 is `"1,2"`, version 2 is `["1", "2"]` and version 3 is `[1, 2]`. */
const FORMAT: StoredFormat<number[]> = {
  key: "numbers",
  schema: z.array(z.number()),
  migrations: [(data) => (data as string).split(","), (data) => (data as string[]).map(Number)],
  defaultValue: [0],
};

function createStorage(formatVersion: number, data: unknown) {
  return createMemoryStorage({ numbers: JSON.stringify({ formatVersion, data }) });
}

describe("writeStoredValue", () => {
  it("stores the value with the current formatVersion", async () => {
    const storage = createMemoryStorage();

    await writeStoredValue(storage, FORMAT, [1, 2]);

    expect(storage.values.get("numbers")).toBe('{"formatVersion":3,"data":[1,2]}');
  });
});

describe("readStoredValue", () => {
  it("returns the default when nothing is stored", async () => {
    expect(await readStoredValue(createMemoryStorage(), FORMAT)).toEqual([0]);
  });

  it.each([
    [1, "1,2"],
    [2, ["1", "2"]],
    [3, [1, 2]],
  ])("runs only the migrations after formatVersion %d, in order", async (formatVersion, data) => {
    expect(await readStoredValue(createStorage(formatVersion, data), FORMAT)).toEqual([1, 2]);
  });

  it("rejects a newer formatVersion", async () => {
    await expect(readStoredValue(createStorage(4, [1, 2]), FORMAT)).rejects.toThrow("unsupported formatVersion 4");
  });

  it("rejects when a migration throws", async () => {
    await expect(readStoredValue(createStorage(1, 12), FORMAT)).rejects.toThrow("split is not a function");
  });

  describe.each([
    ["empty text", ""],
    ["truncated JSON", '{"formatVersion":3,"data":[1,'],
    ["a value without a formatVersion", "[1,2]"],
    ["formatVersion 0", '{"formatVersion":0,"data":[1]}'],
    ["data that fails the schema", '{"formatVersion":3,"data":"text"}'],
    ["data that fails the schema after migration", '{"formatVersion":1,"data":"a,b"}'],
  ])("with %s", (_description, text) => {
    it("returns the default", async () => {
      expect(await readStoredValue(createMemoryStorage({ numbers: text }), FORMAT)).toEqual([0]);
    });

    it("copies the text to a backup key", async () => {
      const storage = createMemoryStorage({ numbers: text });

      await readStoredValue(storage, FORMAT);

      expect(storage.values.get("numbers.backup")).toBe(text);
    });
  });

  it("rejects when invalid text cannot be backed up", async () => {
    const storage = createMemoryStorage({ numbers: "{" });
    jest.spyOn(storage, "setItem").mockRejectedValue(new Error("The disk is full."));

    await expect(readStoredValue(storage, FORMAT)).rejects.toThrow("The disk is full.");
  });
});

describe("createLenientListSchema", () => {
  const schema = createLenientListSchema(z.number());

  it("drops only the invalid entries", () => {
    expect(schema.parse([0, "1", null, 3, {}])).toEqual([0, 3]);
  });

  it("rejects a value that is not a list", () => {
    expect(schema.safeParse({}).success).toBe(false);
  });
});
