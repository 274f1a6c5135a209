import type { Page } from "@playwright/test";

import {
  AUDIO_TOAST,
  DOWNLOAD_TIMEOUT_MS,
  getButton,
  getText,
  openAsSubscriber,
  playRow,
  waitForDownload,
} from "./support/app-actions";
import { phrasebook } from "./support/built-pack";
import { expect, test } from "./support/fixtures";

const ARCHIVE_URL = "**/audio/archive/*";
const [FIRST_PHRASE] = phrasebook.pack.phrases;

/** Starts a download whose requests hang once about one megabyte has arrived. */
async function startPartialDownload(page: Page) {
  let requestCount = 0;
  await page.route(ARCHIVE_URL, (route) => (++requestCount <= 4 ? route.continue() : undefined));
  await openAsSubscriber(page, "/settings");
  await getButton(page, "Download").click();
  await expect(getText(page, /^(0\.9|1\.\d) of [\d.]+ MB$/)).toBeVisible();
}

test("the download is offered after a purchase and shows on Topics", async ({ page }) => {
  await page.route(ARCHIVE_URL, () => {});
  await page.goto("/paywall");
  await getButton(page, "Buy Premium").click();
  await getButton(page, "Download audio").click();
  await expect(getButton(page, /^Downloading audio Keep the app open/)).toBeVisible();
});

test("a download resumes by itself after the app is killed", async ({ page }) => {
  test.setTimeout(2 * DOWNLOAD_TIMEOUT_MS);
  await startPartialDownload(page);
  await page.reload();
  await page.unrouteAll({ behavior: "ignoreErrors" });
  await waitForDownload(page);
});

test("the user's pause survives a restart", async ({ page }) => {
  await startPartialDownload(page);
  await getButton(page, "Pause").click();
  await page.reload({ waitUntil: "networkidle" });
  await expect(getText(page, "Download paused")).toBeVisible();
  await getButton(page, "Resume").click();
  await expect(getText(page, "Downloading audio")).toBeVisible();
});

test("the clips of an unfinished download play from local files", async ({ page }) => {
  await startPartialDownload(page);
  await page.goto(`/situation/${FIRST_PHRASE.situationId}`);
  expect((await playRow(page, FIRST_PHRASE.id)).src).toMatch(/^blob:/);
});

test("declining the confirmation deletes nothing", async ({ page }) => {
  await startPartialDownload(page);
  await getButton(page, "Delete").click();
  await getButton(page, "Keep it").click();
  await expect(getButton(page, "Pause")).toBeVisible();
});

test("after a confirmed delete, phrases need a connection", async ({ page }) => {
  await startPartialDownload(page);
  await getButton(page, "Delete").click();
  await getButton(page, "Delete audio").click();
  await expect(getText(page, "Not downloaded")).toBeVisible();
  await page.route("**/audio/*", (route) => route.abort());
  await page.goto(`/phrase/${FIRST_PHRASE.id}`);
  await getButton(page, "Play").click();
  await expect(getText(page, AUDIO_TOAST)).toBeVisible();
});

test("too little storage states the megabytes needed", async ({ page }) => {
  await page.addInitScript(() => {
    navigator.storage.estimate = async () => ({ quota: 80_000_000, usage: 0 });
  });
  await openAsSubscriber(page, "/settings");
  await getButton(page, "Download").click();
  await expect(getText(page, /^The download needs more than 1\d\d\.\d MB of free storage\.$/).first()).toBeVisible();
});

test("a damaged archive fails and offers a retry", async ({ page }) => {
  await page.route(ARCHIVE_URL, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: (await response.body()).fill(0, 100, 200) });
  });
  await openAsSubscriber(page, "/settings");
  await getButton(page, "Download").click();
  await expect(getText(page, "Download failed")).toBeVisible();
  await expect(getButton(page, "Retry")).toBeVisible();
  await page.unrouteAll({ behavior: "ignoreErrors" });
});
