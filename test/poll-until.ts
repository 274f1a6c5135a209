import { setTimeout } from "node:timers/promises";

const POLL_INTERVAL_MS = 10;
const TIMEOUT_MS = 90_000;

/** Waits in real time for a condition that another process brings about. */
export async function pollUntil(condition: () => boolean | Promise<boolean>): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await condition())) {
    if (Date.now() > deadline) {
      throw new Error(`The condition is still false after ${TIMEOUT_MS} ms: ${String(condition)}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
