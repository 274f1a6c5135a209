import { getRequired, groupByKey, indexById } from "./collections";

describe("getRequired", () => {
  it("returns a falsy value", () => {
    expect(getRequired(new Map([["count", 0]]), "count")).toBe(0);
  });

  it("throws an error that names a missing key", () => {
    expect(() => getRequired(new Map(), "taxi")).toThrow('"taxi"');
  });
});

describe("indexById", () => {
  it("maps each id to its item", () => {
    expect([...indexById([{ id: "a" }, { id: "b" }])]).toEqual([
      ["a", { id: "a" }],
      ["b", { id: "b" }],
    ]);
  });
});

describe("groupByKey", () => {
  it("keeps the input order of groups and of their items", () => {
    expect([...groupByKey(["b2", "a1", "b1"], (item) => item.charAt(0))]).toEqual([
      ["b", ["b2", "b1"]],
      ["a", ["a1"]],
    ]);
  });
});
