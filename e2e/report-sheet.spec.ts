import type { Page } from "@playwright/test";

import { getButton, getText, openAsSubscriber, submitReport } from "./support/app-actions";
import { FREE_PHRASE } from "./support/built-pack";
import { databaseTest, expect, test } from "./support/fixtures";

async function openReportSheet(page: Page) {
  await page.goto(`/phrase/${FREE_PHRASE.id}`);
  await getButton(page, "Report a problem").click();
}

function getField(page: Page, name: string) {
  return page.getByRole("textbox", { name });
}

for (const { comment, email, expectedError } of [
  { comment: " bad ", email: "", expectedError: "Write at least 5 characters." },
  { comment: "ა".repeat(501), email: "", expectedError: "Write at most 500 characters." },
  { comment: "Wrong word", email: "name@", expectedError: "Enter a valid e-mail address, or leave it empty." },
]) {
  test(`the form shows "${expectedError}"`, async ({ page }) => {
    await openReportSheet(page);
    await getField(page, "Comment").fill(comment);
    await getField(page, "E-mail").fill(email);
    await getButton(page, "Send").click();
    await expect(page.getByRole("alert")).toHaveText(expectedError);
  });
}

test("dismissing the sheet keeps the typed text", async ({ page }) => {
  await openReportSheet(page);
  await getField(page, "Comment").fill("Half a thought");
  await page.keyboard.press("Escape");
  await getButton(page, "Report a problem").click();
  await expect(getField(page, "Comment")).toHaveValue("Half a thought");
});

test("an error comes into view in the space above a small phone's keyboard", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 300 });
  await openReportSheet(page);
  await getField(page, "E-mail").fill("name@example.com");
  await getButton(page, "Send").click();
  await expect(page.getByRole("alert")).toBeInViewport();
});

test("a sheet opens and closes with reduced motion", async ({ page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await openReportSheet(page);
  await expect(getButton(page, "Send")).toBeInViewport();
  await page.mouse.click(190, 20);
  await expect(page.getByRole("dialog")).toBeHidden();
});

test("a toast takes taps over a sheet", async ({ page }) => {
  await openAsSubscriber(page, `/phrase/${FREE_PHRASE.id}`);
  await getText(page, FREE_PHRASE.tokens[1].surface).click();
  await getButton(page, /^Save:/)
    .first()
    .click();
  await getButton(page, /^Remove from Saved:/).click();
  await getButton(page, "Undo").click();
  await expect(getButton(page.getByRole("dialog"), /^Remove from Saved:/)).toBeVisible();
});

databaseTest(
  "a word and a situation are reported under one install id",
  { tag: "@database" },
  async ({ page, database }) => {
    await openAsSubscriber(page, "/situation/taxi");
    await submitReport(page, "The picture is wrong");
    await getText(page, FREE_PHRASE.english).click();
    await getText(page, FREE_PHRASE.tokens[1].surface).click();
    await submitReport(page, "The meaning is wrong");

    await expect
      .poll(() => database.runQuery("SELECT target_kind, target_id FROM reports ORDER BY target_kind"))
      .toEqual([
        { target_kind: "situation", target_id: "taxi" },
        { target_kind: "word", target_id: FREE_PHRASE.tokens[1].wordId },
      ]);
    expect(await database.runQuery("SELECT DISTINCT install_id FROM reports")).toHaveLength(1);
  },
);
