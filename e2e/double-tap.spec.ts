import type { Locator, Page } from "@playwright/test";

import { getButton, getPaywall, getText, openWholeApp, seedSubscription } from "./support/app-actions";
import { FREE_PHRASE } from "./support/built-pack";
import { expect, test } from "./support/fixtures";

test.use({ hasTouch: true });

/** Taps `target`, waits for `result`, then taps the same point with a timestamp 150 ms after the first. */
async function doubleTap(page: Page, target: Locator, result: Locator) {
  const box = await target.boundingBox();
  const touchPoints = [{ x: box.x + box.width / 2, y: box.y + box.height / 2 }];
  const devTools = await page.context().newCDPSession(page);
  const startSeconds = Date.now() / 1000 - 0.2;
  for (const timestamp of [startSeconds, startSeconds + 0.15]) {
    await devTools.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints, timestamp });
    await devTools.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [], timestamp });
    await result.waitFor();
  }
}

test("a double tap on a topic does not also open a situation", async ({ page }) => {
  await openWholeApp(page, "/");
  await doubleTap(page, getButton(page, /^Getting around town/), getText(page, "Hailing a taxi"));
  await getButton(page, "Back").click();
  await expect(page).toHaveURL("/");
});

test("a double tap on Show does not close full screen again", async ({ page }) => {
  await seedSubscription(page);
  await openWholeApp(page, `/phrase/${FREE_PHRASE.id}`);
  await doubleTap(page, getButton(page, "Show full screen"), getButton(page, "Turn the text over"));
  await getButton(page, "Turn the text over").click();
  await expect(page).toHaveURL(`/show/${FREE_PHRASE.id}`);
});

test("a double tap on Close leaves only the Paywall", async ({ page }) => {
  await openWholeApp(page, `/phrase/${FREE_PHRASE.id}`);
  await getButton(page, "Show full screen").click();
  await getPaywall(page).waitFor();
  await doubleTap(page, getButton(page, "Close"), getButton(page, "Play"));
  await getButton(page, "Play").click();
  await expect(page).toHaveURL(`/phrase/${FREE_PHRASE.id}`);
});

test("two quick taps on Next step twice", async ({ page }) => {
  await openWholeApp(page, `/phrase/${FREE_PHRASE.id}`);
  await doubleTap(page, getButton(page, "Next phrase"), getText(page, /^[23] of /));
  await expect(getText(page, /^3 of /)).toBeVisible();
});
