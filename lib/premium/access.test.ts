import { canAccess, PREMIUM_FEATURE } from "./access";

describe("canAccess", () => {
  it.each(["active", "inactive", "unverified"] as const)("allows a free item when premium is %s", (status) => {
    expect(canAccess({ isFree: true }, status)).toBe(true);
  });

  describe.each([
    ["a premium item", { isFree: false }],
    ["a premium feature", PREMIUM_FEATURE],
  ])("for %s", (_description, resource) => {
    it("allows it when premium is active", () => {
      expect(canAccess(resource, "active")).toBe(true);
    });

    it.each(["inactive", "unverified"] as const)("denies it when premium is %s", (status) => {
      expect(canAccess(resource, status)).toBe(false);
    });
  });
});
