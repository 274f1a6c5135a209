import { SAVED_ITEMS_FORMAT } from "@/lib/saved/saved-items";

import {
  getButton,
  getPaywall,
  getPhraseRow,
  getText,
  playRow,
  seedStoredValue,
  seedSubscription,
  setBillingBehavior,
} from "./support/app-actions";
import { FREE_PHRASE, LOCKED_PHRASE } from "./support/built-pack";
import { expect, test } from "./support/fixtures";

test("after buying, the user is back where they were, unlocked", async ({ page }) => {
  await page.goto("/situation/hotel");
  await getPhraseRow(page, LOCKED_PHRASE.id).click();
  await page.getByRole("radio", { name: /Yearly/ }).click();
  await getButton(page, "Buy Premium").click();
  await getButton(page, "Not now").click();
  await expect(page).toHaveURL("/situation/hotel");
  expect((await playRow(page, LOCKED_PHRASE.id)).src).toContain(LOCKED_PHRASE.audioKey);
});

for (const buttonName of [/^Save:/, /^Show full screen/, new RegExp(`^${FREE_PHRASE.tokens[1].surface}`)]) {
  test(`on a free phrase, ${buttonName.source} opens the Paywall`, async ({ page }) => {
    await page.goto(`/phrase/${FREE_PHRASE.id}`);
    await getButton(page, buttonName).click();
    await expect(getPaywall(page)).toBeVisible();
  });
}

for (const urlPath of [`/phrase/${LOCKED_PHRASE.id}`, `/show/${FREE_PHRASE.id}`]) {
  test(`the link ${urlPath} is locked and loads no audio`, async ({ page }) => {
    const requestUrls: string[] = [];
    page.on("request", (request) => requestUrls.push(request.url()));
    await page.goto(urlPath);
    await getButton(page, "Unlock with Premium").click();
    await expect(getPaywall(page)).toBeVisible();
    expect(requestUrls.filter((url) => url.endsWith(".mp3"))).toEqual([]);
  });
}

test("a locked search result opens the Paywall", async ({ page }) => {
  await page.goto("/");
  await page.getByRole("searchbox").fill(LOCKED_PHRASE.georgian);
  await getPhraseRow(page, LOCKED_PHRASE.id).click();
  await expect(getPaywall(page)).toBeVisible();
});

test("cancelling a purchase is silent", async ({ page }) => {
  await setBillingBehavior(page, "cancel");
  await page.goto("/paywall");
  await getButton(page, "Buy Premium").click();
  await expect(getButton(page, "Buy Premium")).toBeEnabled();
  await expect(page.getByRole("status")).toBeEmpty();
});

test("an empty restore shows its toast over the Paywall", async ({ page }) => {
  await page.goto("/paywall");
  await getButton(page, "Restore purchases").click();
  await getText(page, "No purchases found").click({ trial: true });
  await expect(getPaywall(page)).toBeVisible();
});

test("prices that failed to load can be loaded again", async ({ page }) => {
  await setBillingBehavior(page, "fail");
  await page.goto("/paywall");
  await expect(getButton(page, "Try again")).toBeVisible();
  await page.evaluate(() => localStorage.clear());
  await getButton(page, "Try again").click();
  await expect(getText(page, "$2.99 a week")).toBeVisible();
});

for (const behavior of ["fail", "hang"] as const) {
  test(`no lock flashes for a subscriber when billing is set to ${behavior}`, async ({ page }) => {
    await page.addInitScript(() => {
      new MutationObserver(() => {
        if (document.querySelector("[aria-label=Locked]")) {
          sessionStorage.hasSeenLock = "true";
        }
      }).observe(document, { subtree: true, childList: true });
    });
    await setBillingBehavior(page, behavior);
    await seedSubscription(page, { checkedDaysAgo: 6 });
    await page.goto("/", { waitUntil: "networkidle" });
    await expect(getButton(page, /^Hotels.*situations$/)).toBeVisible();
    expect(await page.evaluate(() => sessionStorage.hasSeenLock)).toBeUndefined();
  });
}

test("premium that ended for want of a check asks the user to connect", async ({ page }) => {
  await setBillingBehavior(page, "fail");
  await seedSubscription(page, { checkedDaysAgo: 8, expiresInDays: -1 });
  await page.goto("/");
  await expect(getText(page, /^Connect to the internet once/)).toBeVisible();
});

test("after a lapse, saved items are kept and read-only", async ({ page }) => {
  await seedStoredValue(page, SAVED_ITEMS_FORMAT, [
    { kind: "phrase", refId: FREE_PHRASE.id, savedAt: new Date().toISOString() },
  ]);
  await seedSubscription(page, { expiresInDays: -1 });
  await page.goto("/saved");
  await expect(getText(page, /^Your saved items are kept/)).toBeVisible();
  await getButton(page, /^Remove from Saved/).click();
  await getButton(page, "Close").click();
  await expect(getPhraseRow(page, FREE_PHRASE.id)).toBeVisible();
});
