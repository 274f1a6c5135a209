import { type Entitlement, getPremiumStatus } from "./entitlement";

const PREMIUM: Entitlement = { premium: true, plan: "yearly", checkedAt: "2027-03-01T12:00:00Z" };
const CHECKED_AT_MS = Date.parse(PREMIUM.checkedAt);
const TRUST_END_MS = Date.parse("2027-03-08T12:00:00Z");

describe("getPremiumStatus", () => {
  it("is inactive without an entitlement", () => {
    expect(getPremiumStatus(null, CHECKED_AT_MS)).toBe("inactive");
  });

  it("is inactive when premium is false, even with expiresAt ahead", () => {
    const refundedEntitlement = { ...PREMIUM, premium: false, expiresAt: "2028-03-01T12:00:00Z" };

    expect(getPremiumStatus(refundedEntitlement, CHECKED_AT_MS)).toBe("inactive");
  });

  it("is active when the clock is behind checkedAt", () => {
    expect(getPremiumStatus(PREMIUM, CHECKED_AT_MS - 60_000)).toBe("active");
  });

  describe.each([
    ["is unknown", undefined],
    ["has passed", "2027-03-02T12:00:00Z"],
  ])("when expiresAt %s", (_description, expiresAt) => {
    it("is active exactly 7 days after checkedAt", () => {
      expect(getPremiumStatus({ ...PREMIUM, expiresAt }, TRUST_END_MS)).toBe("active");
    });

    it("is unverified 1 ms later", () => {
      expect(getPremiumStatus({ ...PREMIUM, expiresAt }, TRUST_END_MS + 1)).toBe("unverified");
    });
  });

  describe.each(["2028-03-01T12:00:00Z", "2028-03-01T16:00:00+04:00"])("when expiresAt is %s", (expiresAt) => {
    const expiresAtMs = Date.UTC(2028, 2, 1, 12);

    it("is active 1 ms before expiresAt", () => {
      expect(getPremiumStatus({ ...PREMIUM, expiresAt }, expiresAtMs - 1)).toBe("active");
    });

    it("is unverified exactly at expiresAt", () => {
      expect(getPremiumStatus({ ...PREMIUM, expiresAt }, expiresAtMs)).toBe("unverified");
    });
  });
});
