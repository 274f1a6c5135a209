import { runInSlices } from "./time-slices";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function* recordSteps(steps: string[], firstStepMs: number): Generator<void, string[]> {
  steps.push("first");
  jest.setSystemTime(Date.now() + firstStepMs);
  yield;
  steps.push("second");
  return steps;
}

test("finishes a short task without a timer", async () => {
  expect(await runInSlices(recordSteps([], 1))).toEqual(["first", "second"]);
});

test("lets a pending timer run once a slice has ended", async () => {
  const steps: string[] = [];
  setTimeout(() => steps.push("timer"), 0);
  const result = runInSlices(recordSteps(steps, 50));
  await jest.runAllTimersAsync();
  expect(await result).toEqual(["first", "timer", "second"]);
});
