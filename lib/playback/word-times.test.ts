import { findNextBoundaryMs, findTokenIndex, NO_TOKEN } from "./word-times";

const TIMES = [
  { startMs: 100, endMs: 200 },
  { startMs: 200, endMs: 300 },
  { startMs: 350, endMs: 500 },
];

describe("findTokenIndex", () => {
  it("includes startMs", () => {
    expect([findTokenIndex(TIMES, 99.9), findTokenIndex(TIMES, 100)]).toEqual([NO_TOKEN, 0]);
  });

  it("excludes endMs", () => {
    expect([findTokenIndex(TIMES, 499.9), findTokenIndex(TIMES, 500)]).toEqual([2, NO_TOKEN]);
  });

  it("assigns a shared boundary to the later token", () => {
    expect(findTokenIndex(TIMES, 200)).toBe(1);
  });

  it("finds no token in a gap", () => {
    expect(findTokenIndex(TIMES, 320)).toBe(NO_TOKEN);
  });
});

describe("findNextBoundaryMs", () => {
  it.each([
    [0, 100],
    [100, 200],
    [200, 300],
    [300, 350],
    [499, 500],
    [500, Infinity],
  ])("maps position %d to %d", (positionMs, expectedBoundaryMs) => {
    expect(findNextBoundaryMs(TIMES, positionMs)).toBe(expectedBoundaryMs);
  });
});
