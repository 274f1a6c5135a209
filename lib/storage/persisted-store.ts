import { createStore, type StoreApi } from "zustand/vanilla";

import { logFailure } from "../log";
import { createTaskQueue } from "../task-queue";
import { type KeyValueStorage, readStoredValue, type StoredFormat, writeStoredValue } from "./stored-format";

export type ReadonlyStore<Value> = Omit<StoreApi<Value>, "setState">;

export interface PersistedStore<Value> extends ReadonlyStore<Value> {
  /** Applies `change` in memory at once. Rejects if the write fails; the next write includes the change. */
  updateValue(change: (value: Value) => Value): Promise<void>;
}

/** Opens the store of `format`. Until a read succeeds it writes nothing, and then it replays the changes so far. */
export async function openPersistedStore<Value>(
  storage: KeyValueStorage,
  format: StoredFormat<Value>,
): Promise<PersistedStore<Value>> {
  const { setState, ...store } = createStore<Value>(() => format.defaultValue);
  const enqueueWrite = createTaskQueue();
  const changesBeforeLoad: ((value: Value) => Value)[] = [];
  let isLoaded = false;

  async function loadValue(): Promise<void> {
    const storedValue = await readStoredValue(storage, format);
    isLoaded = true;
    setState(
      changesBeforeLoad.reduce<Value>((value, change) => change(value), storedValue),
      true,
    );
  }

  await loadValue().catch(logFailure(`Reading "${format.key}"`));

  return {
    ...store,
    updateValue(change) {
      if (!isLoaded) {
        changesBeforeLoad.push(change);
      }
      setState(change, true);
      return enqueueWrite(async () => {
        if (!isLoaded) {
          await loadValue();
        }
        await writeStoredValue(storage, format, store.getState());
      });
    },
  };
}
