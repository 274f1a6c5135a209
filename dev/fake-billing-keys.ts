/** The AsyncStorage keys of the fake billing service. In a browser they are `localStorage` keys. */
export const FAKE_BILLING_KEYS = {
  /** The store account's purchase. Copying it to another install makes that install a second device. */
  account: "dev.billing.account",
  /** The purchase that this install knows of. */
  receipt: "dev.billing.receipt",
  /** `cancel` cancels purchases, `empty` returns no plans and restores nothing, `fail` rejects and `hang` never answers. */
  behavior: "dev.billing.behavior",
};
