import { setImmediate } from "node:timers/promises";

import { createTaskQueue } from "./task-queue";

describe("createTaskQueue", () => {
  it("starts a task only after the previous one has settled", async () => {
    const enqueueTask = createTaskQueue();
    const events: string[] = [];

    void enqueueTask(() => setImmediate().then(() => events.push("first ended")));
    await enqueueTask(async () => events.push("second started"));

    expect(events).toEqual(["first ended", "second started"]);
  });

  it("passes a rejection only to the caller of that task", async () => {
    const enqueueTask = createTaskQueue();

    const firstResult = enqueueTask(() => Promise.reject(new Error("The task failed.")));
    const secondResult = enqueueTask(async () => 2);

    await expect(firstResult).rejects.toThrow("The task failed.");
    await expect(secondResult).resolves.toBe(2);
  });
});
