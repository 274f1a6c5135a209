import { FAKE_BILLING_KEYS } from "@/dev/fake-billing-keys";
import { transliterateText } from "@/lib/georgian/alphabet";

import {
  DOWNLOAD_TIMEOUT_MS,
  downloadAudio,
  getButton,
  getPaywall,
  getPhraseRow,
  getText,
  openAsSubscriber,
  openWholeApp,
  playDetail,
  playRow,
  seedStorage,
  submitReport,
  swipeElement,
} from "./support/app-actions";
import { recordClip } from "./support/audio-probe";
import { FREE_PHRASE, LOCKED_PHRASE, phrasebook } from "./support/built-pack";
import { databaseTest, expect, test } from "./support/fixtures";
import { countWakeLocks, installWakeLock } from "./support/wake-lock";

test("acceptance 1: locked phrases are dimmed and open the Paywall", async ({ page }) => {
  await page.goto("/");
  await getButton(page, /^Hotels and guesthouses.*Locked$/).click();
  await getButton(page, /^Hotel check-in/).click();
  const row = getPhraseRow(page, LOCKED_PHRASE.id);
  await expect(row).toHaveCSS("opacity", "0.66");
  await row.click();
  await expect(getPaywall(page)).toBeVisible();
});

test("acceptance 2: a second tap on the speaker plays slower", async ({ page }) => {
  await page.goto("/situation/taxi");
  expect(await playRow(page, FREE_PHRASE.id)).toMatchObject({ rate: 1 });
  expect(await playRow(page, FREE_PHRASE.id)).toMatchObject({ rate: 0.7, preservesPitch: true, startMs: 0 });
});

test("acceptance 3: each token is lit in order, while it is spoken", async ({ page }) => {
  await page.goto("/");
  await getButton(page, /^Getting around town/).click();
  await getButton(page, /^Hailing a taxi/).click();
  await getText(page, FREE_PHRASE.english).click();
  const { highlights } = await playDetail(page);

  expect(highlights.map(({ text }) => text)).toEqual(
    FREE_PHRASE.tokens.map(({ surface }) => surface + transliterateText(surface)),
  );
  FREE_PHRASE.tokens.forEach(({ startMs, endMs }, index) => {
    expect(highlights[index].positionMs).toBeGreaterThanOrEqual(startMs);
    expect(highlights[index].positionMs).toBeLessThan(endMs);
  });
});

test("acceptance 4: a token opens its word card", async ({ page }) => {
  const word = phrasebook.wordsById.get(FREE_PHRASE.tokens[1].wordId);
  await openAsSubscriber(page, `/phrase/${FREE_PHRASE.id}`);
  await page.getByTestId("phrase-tokens").getByRole("button").nth(1).click();

  const card = page.getByRole("dialog", { name: "Word card" });
  await expect(card).toContainText(word.english);
  await expect(getPhraseRow(page, word.phraseIds[0])).toBeVisible();
  const clip = await recordClip(page, () => getButton(card, `Play: ${word.english}`).click());
  expect(clip.src).toContain(word.audioKey);
});

test("acceptance 5: a filler changes the slot and plays", async ({ page }) => {
  const pattern = phrasebook.pack.patterns.at(-1);
  const nextPhrase = phrasebook.phrasesById.get(pattern.fillers[2].phraseId);
  await openAsSubscriber(page, `/phrase/${pattern.fillers[0].phraseId}`);
  await getButton(page, "Open pattern").click();

  const clip = await recordClip(page, () => page.getByRole("radio").nth(2).click());
  expect(clip.src).toContain(nextPhrase.audioKey);
  const slot = page.getByTestId("phrase-tokens").getByRole("button").nth(pattern.slotIndex);
  await expect(slot).toContainText(nextPhrase.tokens[pattern.slotIndex].surface);
});

test("acceptance 6: full screen fills the screen, stays awake and closes with a swipe", async ({ page }) => {
  await installWakeLock(page);
  await openAsSubscriber(page, `/phrase/${FREE_PHRASE.id}`);
  await getButton(page, "Show full screen").click();

  const line = page.getByTestId("show-line").first();
  expect(await line.evaluate((element) => parseFloat(getComputedStyle(element).fontSize))).toBeGreaterThan(48);
  await expect.poll(() => countWakeLocks(page)).toBe(1);
  await swipeElement(page, line, 0, 250);
  await expect(line).toBeHidden();
  await expect(page).toHaveURL(`/phrase/${FREE_PHRASE.id}`);
});

test("acceptance 7: downloaded audio plays offline, with no request", async ({ page, context }) => {
  test.setTimeout(2 * DOWNLOAD_TIMEOUT_MS);
  await downloadAudio(page);
  await context.setOffline(true);
  const requestUrls: string[] = [];
  page.on("request", (request) => requestUrls.push(request.url()));

  await getButton(page, "Back").click();
  await getButton(page, /^Hotels and guesthouses/).click();
  await getButton(page, /^Hotel check-in/).click();
  expect((await playRow(page, LOCKED_PHRASE.id)).src).toMatch(/^blob:/);
  expect(requestUrls.filter((url) => url.includes("/audio/"))).toEqual([]);
});

test("acceptance 8: Latin and Georgian find the same word", async ({ page }) => {
  await page.goto("/");
  await page.getByRole("tab", { name: "Dictionary" }).click();
  await getButton(page, /^All words/).click();
  const firstRow = page.getByTestId(/^word-row-/).first();
  for (const query of ["gamarjoba", "გამარჯობა"]) {
    await expect(firstRow).not.toContainText("გამარჯობა");
    await page.getByRole("searchbox").fill(query);
    await expect(firstRow).toHaveAttribute("data-testid", "word-row-gamarjoba");
    await getButton(page, "Clear text").click();
  }
});

test("acceptance 9: Saved holds a phrase and a word, and a swipe can be undone", async ({ page }) => {
  const word = phrasebook.wordsById.get(FREE_PHRASE.tokens[1].wordId);
  await openAsSubscriber(page, `/phrase/${FREE_PHRASE.id}`);
  await getButton(page, `Save: ${FREE_PHRASE.english}`).click();
  await page.getByTestId("phrase-tokens").getByRole("button").nth(1).click();
  await getButton(page, `Save: ${word.english}`).click();
  await page.goto("/saved");

  const wordRow = page.getByTestId(`word-row-${word.id}`);
  await expect(getPhraseRow(page, FREE_PHRASE.id)).toBeVisible();
  await expect(wordRow).toBeHidden();
  await page.getByRole("radio", { name: "Words" }).click();
  await swipeElement(page, wordRow, -170, 0);
  await expect(getText(page, "No saved words yet")).toBeVisible();
  await expect(page.getByRole("dialog")).toBeHidden();
  await getButton(page, "Undo").click();
  await expect(wordRow).toBeVisible();
});

databaseTest(
  "acceptance 10: an offline report is queued, then sent",
  { tag: "@database" },
  async ({ page, context, database }) => {
    await openWholeApp(page, `/phrase/${FREE_PHRASE.id}`);
    await context.setOffline(true);
    await submitReport(page, "The second word is wrong 🙂");
    await getButton(page, "Back").click();
    await getButton(page, "Settings").click();
    await expect(getText(page, "Queued")).toBeVisible();

    await context.setOffline(false);
    await expect(getText(page, "Sent")).toBeVisible();
    expect(await database.runQuery("SELECT target_id, comment FROM reports")).toEqual([
      { target_id: FREE_PHRASE.id, comment: "The second word is wrong 🙂" },
    ]);
  },
);

test("acceptance 11: a second install stays locked until Restore", async ({ page, browser }) => {
  await page.goto("/paywall");
  await getButton(page, "Buy Premium").click();
  await getButton(page, "Not now").click();
  const storeAccount = await page.evaluate((key) => localStorage[key], FAKE_BILLING_KEYS.account);

  const secondPage = await browser.newPage();
  await seedStorage(secondPage, { [FAKE_BILLING_KEYS.account]: storeAccount });
  await secondPage.goto("/", { waitUntil: "networkidle" });
  await expect(getButton(secondPage, /^Hotels.*Locked$/)).toBeVisible();
  await getButton(secondPage, "Settings").click();
  await getButton(secondPage, "Restore purchases").click();
  await getButton(secondPage, "Back").click();
  await expect(getButton(secondPage, /^Hotels.*situations$/)).toBeVisible();
  await secondPage.close();
});

test("acceptance 12: from 700 pt the picture is on the left and the phrase on the right", async ({ page }) => {
  await page.setViewportSize({ width: 700, height: 900 });
  await page.goto(`/phrase/${FREE_PHRASE.id}`);
  expect(await page.getByTestId("scene-page").boundingBox()).toEqual({ x: 0, y: 0, width: 350, height: 900 });
  expect((await page.getByTestId("phrase-tokens").boundingBox()).x).toBeGreaterThan(350);
});
