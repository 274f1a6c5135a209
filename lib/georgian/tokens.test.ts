import { getWordForm, splitTokens } from "./tokens";

describe("splitTokens", () => {
  it("keeps punctuation with its word", () => {
    expect(splitTokens("ბოდიში, სად ვარ?")).toEqual(["ბოდიში,", "სად", "ვარ?"]);
  });

  it("does not split at a hyphen", () => {
    expect(splitTokens("ნელ-ნელა")).toEqual(["ნელ-ნელა"]);
  });
});

describe("getWordForm", () => {
  it.each(["არა", "არა,", "არა.", "არა?!", "...არა"])("returns the bare word of %s", (surface) => {
    expect(getWordForm(surface)).toBe("არა");
  });

  it("keeps an inner hyphen", () => {
    expect(getWordForm("ნელ-ნელა.")).toBe("ნელ-ნელა");
  });
});
