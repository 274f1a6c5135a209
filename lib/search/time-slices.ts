const SLICE_MS = 16;

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Runs `task` to its end. At the first `yield` after each `SLICE_MS`, the event loop gets a turn. */
export async function runInSlices<Result>(task: Generator<void, Result>): Promise<Result> {
  let deadline = Date.now() + SLICE_MS;
  let step = task.next();
  while (!step.done) {
    if (Date.now() >= deadline) {
      await yieldToEventLoop();
      deadline = Date.now() + SLICE_MS;
    }
    step = task.next();
  }
  return step.value;
}
