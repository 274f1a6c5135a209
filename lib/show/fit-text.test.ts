import { fitText } from "./fit-text";

const METRICS = { tokenWidths: [2, 2], spaceWidth: 1 };

describe("fitText", () => {
  it("limits the size by the widest token in a tall area", () => {
    expect(fitText(METRICS, { width: 100, height: 1000 })).toEqual({ fontSize: 50, lines: [[0], [1]] });
  });

  it("limits the size by the line height in a wide area", () => {
    expect(fitText(METRICS, { width: 1000, height: 70 })).toEqual({ fontSize: 50, lines: [[0, 1]] });
  });

  it("counts a space between tokens but not at either end of a line", () => {
    expect(fitText(METRICS, { width: 200, height: 70 })).toEqual({ fontSize: 40, lines: [[0, 1]] });
  });

  it.each([
    { width: 0, height: 0 },
    { width: -24, height: -92 },
  ])("returns no lines for an area of $width by $height", (area) => {
    expect(fitText(METRICS, area).lines).toEqual([]);
  });
});
