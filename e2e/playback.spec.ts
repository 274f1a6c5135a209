import type { Route } from "@playwright/test";

import { transliterateText } from "@/lib/georgian/alphabet";

import {
  AUDIO_TOAST,
  getButton,
  getText,
  openAsSubscriber,
  openWholeApp,
  playDetail,
  playRow,
} from "./support/app-actions";
import { getPlayedClips, recordClip } from "./support/audio-probe";
import { FREE_PHRASE, LONGEST_PHRASE, TAXI_PHRASES } from "./support/built-pack";
import { expect, test } from "./support/fixtures";

const FAILURES: Record<string, (route: Route) => unknown> = {
  "a 404": (route) => route.fulfill({ status: 404 }),
  "a 500": (route) => route.fulfill({ status: 500 }),
  "an HTML page": (route) => route.fulfill({ contentType: "text/html", body: "<h1>Log in to the Wi-Fi</h1>" }),
  "a hung reply": () => {},
};

for (const [failureName, handleRoute] of Object.entries(FAILURES)) {
  test(`${failureName} ends idle, with the toast`, async ({ page }) => {
    await page.route("**/audio/*", handleRoute);
    await page.goto(`/phrase/${FREE_PHRASE.id}`);
    await getButton(page, "Play").click();
    await expect(getText(page, AUDIO_TOAST)).toBeVisible();
    await expect(getButton(page, "Play")).toBeVisible();
  });
}

test("a clip that failed offline plays once the connection is back", async ({ page, context }) => {
  await openWholeApp(page, "/situation/taxi");
  await context.setOffline(true);
  await getButton(page, `Play: ${FREE_PHRASE.english}`).click();
  await expect(getText(page, AUDIO_TOAST)).toBeVisible();
  await context.setOffline(false);
  expect(await playRow(page, FREE_PHRASE.id)).toMatchObject({ rate: 1 });
});

test("a tap still plays when the system wrongly reports no connection", async ({ page }) => {
  await page.addInitScript(() => Object.defineProperty(navigator, "onLine", { value: false }));
  await page.goto("/situation/taxi");
  expect((await playRow(page, FREE_PHRASE.id)).src).toContain(FREE_PHRASE.audioKey);
});

test("the speaker is busy while its clip loads", async ({ page }) => {
  await page.route("**/audio/*", () => {});
  await page.goto("/situation/taxi");
  await getButton(page, `Play: ${FREE_PHRASE.english}`).click();
  await expect(getButton(page, `Stop: ${FREE_PHRASE.english}`)).toHaveAttribute("aria-busy", "true");
});

test("Detail loads its clip on opening", async ({ page, context }) => {
  const responsePromise = page.waitForResponse(`**/audio/${FREE_PHRASE.audioKey}`);
  await openWholeApp(page, `/phrase/${FREE_PHRASE.id}`);
  await (await responsePromise).finished();
  await context.setOffline(true);
  expect((await playDetail(page)).src).toContain(FREE_PHRASE.audioKey);
});

test("a playing row lights the Georgian and the transliteration together at the slow speed", async ({ page }) => {
  await page.goto("/situation/taxi");
  await playRow(page, FREE_PHRASE.id);
  const { highlights } = await playRow(page, FREE_PHRASE.id);
  expect(highlights.map(({ text }) => text)).toEqual(
    FREE_PHRASE.tokens.map(({ surface }) => surface + transliterateText(surface)),
  );
});

test("lighting a word shifts no layout", async ({ page }) => {
  await openAsSubscriber(page, `/phrase/${LONGEST_PHRASE.id}`);
  const tokens = page.getByTestId("phrase-tokens").getByRole("button");
  const measureTokens = () =>
    tokens.evaluateAll((elements) => elements.map((element) => element.getBoundingClientRect().toJSON()));
  await expect(tokens).toHaveCount(LONGEST_PHRASE.tokens.length);
  const idleBoxes = await measureTokens();
  await getButton(page, "Play slowly").click();
  await expect(page.getByTestId("spoken-token")).toBeVisible();
  expect(await measureTokens()).toEqual(idleBoxes);
});

test("a clip keeps playing when the phone unfolds", async ({ page }) => {
  await openAsSubscriber(page, `/phrase/${LONGEST_PHRASE.id}`);
  const clip = await recordClip(page, async () => {
    await getButton(page, "Play").click();
    await page.setViewportSize({ width: 840, height: 700 });
  });
  await expect(page.getByTestId("scene-page")).toBeVisible();
  expect(clip.highlights.at(-1).text).toContain(LONGEST_PHRASE.tokens.at(-1).surface);
});

test("stepping to the next phrase plays its own clip", async ({ page }) => {
  await page.goto(`/phrase/${FREE_PHRASE.id}`);
  await getButton(page, "Next phrase").click();
  await expect(getText(page, TAXI_PHRASES[1].english)).toBeVisible();
  expect((await playDetail(page)).src).toContain(TAXI_PHRASES[1].audioKey);
});

test("the speed settings apply to the first tap after a restart", async ({ page }) => {
  await page.goto("/settings");
  await page.getByRole("radio", { name: "Slow" }).click();
  await page.getByRole("radio", { name: "0.5×" }).click();
  expect(await getPlayedClips(page)).toEqual([]);
  await page.goto("/situation/taxi");
  expect(await playRow(page, FREE_PHRASE.id)).toMatchObject({ rate: 0.5 });
});
