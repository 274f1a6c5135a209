import { formatCount, formatDate } from "./format";

describe("formatCount", () => {
  it.each([
    [0, "0 phrases"],
    [1, "1 phrase"],
    [999, "999 phrases"],
    [1000, "1,000 phrases"],
    [1234567, "1,234,567 phrases"],
  ])("formats %d as %s", (count, expectedText) => {
    expect(formatCount(count, "phrase")).toBe(expectedText);
  });
});

describe("formatDate", () => {
  it.each([0, 23])("returns the local date of an instant at local hour %d", (hour) => {
    expect(formatDate(new Date(2027, 2, 1, hour).toISOString())).toBe("1 March 2027");
  });
});
