import type { Page } from "@playwright/test";

import { SAVED_ITEMS_FORMAT } from "@/lib/saved/saved-items";

import {
  getButton,
  getPhraseRow,
  getText,
  openAsSubscriber,
  seedStoredValue,
  swipeElement,
} from "./support/app-actions";
import { TAXI_PHRASES } from "./support/built-pack";
import { expect, test } from "./support/fixtures";

const PHRASES = TAXI_PHRASES.slice(0, 3);
const NEWEST_FIRST = PHRASES.map(({ english }) => english).reverse();

async function savePhrases(page: Page) {
  await openAsSubscriber(page, "/situation/taxi");
  for (const { english } of PHRASES) {
    await getButton(page, `Save: ${english}`).click();
  }
  await page.goto("/saved");
}

test("saved phrases are listed newest first after a restart", async ({ page }) => {
  await savePhrases(page);
  await expect(page.getByTestId(/^phrase-row-/)).toContainText(NEWEST_FIRST);
});

test("undo restores a swiped phrase at its index", async ({ page }) => {
  await savePhrases(page);
  await swipeElement(page, getPhraseRow(page, PHRASES[1].id), -170, 0);
  await expect(getPhraseRow(page, PHRASES[1].id)).toBeHidden();
  await getButton(page, "Undo").click();
  await expect(page).toHaveURL("/saved");
  await expect(page.getByTestId(/^phrase-row-/)).toContainText(NEWEST_FIRST);
});

test("the undo button leaves the accessibility tree with its toast", async ({ page }) => {
  await savePhrases(page);
  await getButton(page, `Remove from Saved: ${PHRASES[0].english}`).click();
  await expect(getButton(page, "Undo")).toBeVisible();
  await expect(getButton(page, "Undo")).toHaveCount(0);
});

test("a phrase that the pack has withdrawn stays in Saved", async ({ page }) => {
  await seedStoredValue(page, SAVED_ITEMS_FORMAT, [
    { kind: "phrase", refId: "withdrawn-01", savedAt: new Date().toISOString() },
  ]);
  await savePhrases(page);
  await expect(getText(page, /^An update has withdrawn this phrase/)).toBeVisible();
});

test("one Undo restores removals made in quick succession", async ({ page }) => {
  await savePhrases(page);
  await getButton(page, `Remove from Saved: ${PHRASES[0].english}`).click();
  await getButton(page, `Remove from Saved: ${PHRASES[2].english}`).click();
  await getButton(page, "Undo").click();
  await expect(page.getByTestId(/^phrase-row-/)).toContainText(NEWEST_FIRST);
});
