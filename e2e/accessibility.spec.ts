import AxeBuilder from "@axe-core/playwright";
import type { Locator, Page } from "@playwright/test";

import { getButton, getText, openAsSubscriber, openWholeApp, seedSubscription } from "./support/app-actions";
import { recordClip } from "./support/audio-probe";
import { FREE_PHRASE, phrasebook } from "./support/built-pack";
import { expect, test } from "./support/fixtures";

interface ScreenCase {
  urlPath: string;
  isSubscriber?: boolean;
  prepare?: (page: Page) => Promise<unknown>;
}

const DETAIL_PATH = `/phrase/${FREE_PHRASE.id}`;
const SCREENS: Record<string, ScreenCase> = {
  Topics: { urlPath: "/" },
  Search: { urlPath: "/", prepare: (page) => page.getByRole("searchbox").fill("water") },
  Situations: { urlPath: "/topic/city" },
  "Phrase list": { urlPath: "/situation/hotel" },
  "Phrase detail": { urlPath: DETAIL_PATH },
  "Word card": {
    urlPath: DETAIL_PATH,
    isSubscriber: true,
    prepare: (page) => getText(page, FREE_PHRASE.tokens[1].surface).click(),
  },
  "Report sheet": { urlPath: DETAIL_PATH, prepare: (page) => getButton(page, "Report a problem").click() },
  Pattern: { urlPath: `/pattern/${phrasebook.pack.patterns[0].id}` },
  "Full screen": { urlPath: `/show/${FREE_PHRASE.id}`, isSubscriber: true },
  Dictionary: { urlPath: "/dictionary" },
  "Word grid": { urlPath: "/words/animals" },
  "All words": { urlPath: "/words" },
  Saved: {
    urlPath: DETAIL_PATH,
    isSubscriber: true,
    prepare: (page) =>
      getButton(page, /^Save:/)
        .click()
        .then(() => openWholeApp(page, "/saved")),
  },
  Settings: { urlPath: "/settings" },
  Licences: { urlPath: "/licenses" },
  "Licence text": { urlPath: "/licenses/0" },
  Paywall: { urlPath: "/paywall" },
  "Not found": { urlPath: "/unknown" },
};

async function openScreen(page: Page, { urlPath, isSubscriber, prepare }: ScreenCase) {
  await page.emulateMedia({ reducedMotion: "reduce" });
  if (isSubscriber) {
    await seedSubscription(page);
  }
  await openWholeApp(page, urlPath);
  await page.getByRole("button").first().waitFor();
  await prepare?.(page);
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeHidden();
}

for (const [screenName, screenCase] of Object.entries(SCREENS)) {
  for (const colorScheme of ["light", "dark"] as const) {
    test(`axe finds nothing serious on ${screenName} in ${colorScheme}`, async ({ page }) => {
      await page.emulateMedia({ colorScheme });
      await openScreen(page, screenCase);
      const { violations } = await new AxeBuilder({ page }).analyze();
      const seriousViolations = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
      expect(seriousViolations.map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`)).toEqual(
        [],
      );
    });
  }

  test(`all Georgian on ${screenName} is marked as Georgian`, async ({ page }) => {
    await openScreen(page, screenCase);
    const unmarkedTexts = await page
      .getByText(/[ა-ჰ]/)
      .evaluateAll((elements) =>
        elements.filter((element) => !element.closest("[lang=ka]")).map((element) => element.textContent),
      );
    expect(unmarkedTexts).toEqual([]);
  });
}

async function activateByKeyboard(page: Page, control: Locator) {
  await control.waitFor();
  await expect(async () => {
    await page.keyboard.press("Tab");
    expect(await control.evaluate((element) => element === document.activeElement)).toBe(true);
  }).toPass({ intervals: [0], timeout: 20_000 });
  await page.keyboard.press("Enter");
}

test("a phrase is found and played by keyboard alone", async ({ page }) => {
  await page.goto("/");
  await activateByKeyboard(page, getButton(page, /^Getting around town/));
  await activateByKeyboard(page, getButton(page, /^Hailing a taxi/));
  await activateByKeyboard(page, getButton(page, new RegExp(`^${FREE_PHRASE.english}`)));
  const clip = await recordClip(page, () => activateByKeyboard(page, getButton(page, "Play")));
  expect(clip.src).toContain(FREE_PHRASE.audioKey);
});

test("tabs and settings work by keyboard alone", async ({ page }) => {
  await page.goto("/");
  await activateByKeyboard(page, page.getByRole("tab", { name: "Saved" }));
  await activateByKeyboard(page, getButton(page, "Settings"));
  await activateByKeyboard(page, page.getByRole("radio", { name: "Off" }));
  await expect(page.getByRole("radio", { name: "Off" })).toBeChecked();
});

test("Tab skips the controls of a tab that is not shown", async ({ page }) => {
  await page.goto("/");
  await page.getByRole("tab", { name: "Saved" }).click();
  for (let pressCount = 0; pressCount < 12; pressCount += 1) {
    await page.keyboard.press("Tab");
    expect(await page.locator("[aria-hidden=true] :focus").count()).toBe(0);
  }
});

test("a report is written and sent by keyboard alone", async ({ page }) => {
  await page.goto(DETAIL_PATH);
  await activateByKeyboard(page, getButton(page, "Report a problem"));
  await activateByKeyboard(page, page.getByRole("radio", { name: "Audio" }));
  await activateByKeyboard(page, page.getByRole("textbox", { name: "Comment" }));
  await page.keyboard.type("The clip is cut off");
  await activateByKeyboard(page, getButton(page, "Send"));
  await expect(getText(page, /^Thank you/)).toBeVisible();
});

test("the first Tab after opening a sheet lands inside it", async ({ page }) => {
  await openAsSubscriber(page, DETAIL_PATH);
  await activateByKeyboard(page, page.getByTestId("phrase-tokens").getByRole("button").first());
  await expect(getButton(page, "Close")).toBeInViewport();
  await page.keyboard.press("Tab");
  await expect(page.getByRole("dialog").locator(":focus")).toHaveCount(1);
});
