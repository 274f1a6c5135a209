import * as z from "zod/mini";

import { createDeferred } from "@/test/deferred";
import { createMemoryStorage } from "@/test/memory-storage";

import { openPersistedStore, type PersistedStore } from "./persisted-store";
import { readStoredValue, type StoredFormat } from "./stored-format";

const FORMAT: StoredFormat<string[]> = {
  key: "letters",
  schema: z.array(z.string()),
  migrations: [],
  defaultValue: [],
};
const STORED_TEXT = '{"formatVersion":1,"data":["a"]}';
const STORAGE_ERROR = new Error("The storage is unavailable.");

let storage: ReturnType<typeof createMemoryStorage>;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, "warn").mockImplementation();
  storage = createMemoryStorage({ letters: STORED_TEXT });
});
afterEach(() => jest.restoreAllMocks());

function appendLetter(store: PersistedStore<string[]>, letter: string): Promise<void> {
  return store.updateValue((letters) => [...letters, letter]);
}

describe("a persisted store", () => {
  it("notifies subscribers of a change before it is written", async () => {
    const store = await openPersistedStore(storage, FORMAT);
    const listener = jest.fn();
    store.subscribe(listener);

    void appendLetter(store, "b");

    expect(listener).toHaveBeenCalledWith(["a", "b"], ["a"]);
  });

  it("keeps a change across a restart", async () => {
    await appendLetter(await openPersistedStore(storage, FORMAT), "b");

    const restartedStore = await openPersistedStore(storage, FORMAT);

    expect(restartedStore.getState()).toEqual(["a", "b"]);
  });

  it("does not let a slow write overwrite a later one", async () => {
    const store = await openPersistedStore(storage, FORMAT);
    jest.spyOn(storage, "setItem").mockImplementationOnce(async (key, text) => {
      await new Promise((resolve) => setTimeout(resolve, 100));
      storage.values.set(key, text);
    });

    void appendLetter(store, "b");
    await jest.advanceTimersByTimeAsync(50);
    void appendLetter(store, "c");
    await jest.runAllTimersAsync();

    expect(await readStoredValue(storage, FORMAT)).toEqual(["a", "b", "c"]);
  });
});

describe("after a failed write", () => {
  async function openStoreWithFailedWrite() {
    const store = await openPersistedStore(storage, FORMAT);
    jest.spyOn(storage, "setItem").mockRejectedValueOnce(STORAGE_ERROR);
    await expect(appendLetter(store, "b")).rejects.toBe(STORAGE_ERROR);
    return store;
  }

  it("keeps the change in memory", async () => {
    const store = await openStoreWithFailedWrite();

    expect(store.getState()).toEqual(["a", "b"]);
  });

  it("includes the change in the next write", async () => {
    const store = await openStoreWithFailedWrite();

    await appendLetter(store, "c");

    expect(await readStoredValue(storage, FORMAT)).toEqual(["a", "b", "c"]);
  });
});

describe("after a failed read", () => {
  it("opens with the default value", async () => {
    jest.spyOn(storage, "getItem").mockRejectedValue(STORAGE_ERROR);

    const store = await openPersistedStore(storage, FORMAT);

    expect(store.getState()).toEqual([]);
  });

  it("does not overwrite the stored value while reads fail", async () => {
    jest.spyOn(storage, "getItem").mockRejectedValue(STORAGE_ERROR);
    const store = await openPersistedStore(storage, FORMAT);

    await expect(appendLetter(store, "b")).rejects.toBe(STORAGE_ERROR);

    expect(storage.values.get("letters")).toBe(STORED_TEXT);
  });

  it("applies each change once to the stored value when a read succeeds", async () => {
    jest.spyOn(storage, "getItem").mockRejectedValueOnce(STORAGE_ERROR).mockRejectedValueOnce(STORAGE_ERROR);
    const store = await openPersistedStore(storage, FORMAT);
    await expect(appendLetter(store, "b")).rejects.toBe(STORAGE_ERROR);

    await appendLetter(store, "c");
    await appendLetter(store, "d");

    expect(await readStoredValue(storage, FORMAT)).toEqual(["a", "b", "c", "d"]);
  });

  it("keeps a change that is made during the next read", async () => {
    const nextRead = createDeferred<string>();
    jest.spyOn(storage, "getItem").mockRejectedValueOnce(STORAGE_ERROR).mockReturnValueOnce(nextRead.promise);
    const store = await openPersistedStore(storage, FORMAT);
    void appendLetter(store, "b");
    await jest.runAllTimersAsync();

    const writePromise = appendLetter(store, "c");
    nextRead.resolve(STORED_TEXT);
    await writePromise;

    expect(store.getState()).toEqual(["a", "b", "c"]);
  });

  it("does not overwrite a value with a newer formatVersion", async () => {
    const newerText = '{"formatVersion":2,"data":{"letters":["a"]}}';
    storage.values.set("letters", newerText);
    const store = await openPersistedStore(storage, FORMAT);

    await expect(appendLetter(store, "b")).rejects.toThrow("unsupported formatVersion 2");

    expect(storage.values.get("letters")).toBe(newerText);
  });
});
