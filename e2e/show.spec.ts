import type { Page } from "@playwright/test";

import { getShowLayout } from "@/lib/show/show-layout";

import {
  AUDIO_TOAST,
  getButton,
  getPhraseRow,
  getText,
  openAsSubscriber,
  startDrag,
  swipeElement,
} from "./support/app-actions";
import { recordClip } from "./support/audio-probe";
import { FREE_PHRASE, LONGEST_PHRASE, phrasebook } from "./support/built-pack";
import { expect, test } from "./support/fixtures";
import { countWakeLocks, installWakeLock } from "./support/wake-lock";

function findMaximum(getValue: (phrase: typeof FREE_PHRASE) => number) {
  return phrasebook.pack.phrases.reduce((a, b) => (getValue(b) > getValue(a) ? b : a));
}

const WORST_CASES = {
  "longest phrase": LONGEST_PHRASE,
  "longest word": findMaximum(({ tokens }) => Math.max(...tokens.map(({ surface }) => surface.length))),
  "shortest phrase": findMaximum(({ georgian }) => -georgian.length),
  "longest translation": findMaximum(({ english }) => english.length),
};
const VIEWPORTS = [
  [320, 568],
  [390, 844],
  [1024, 1366],
].flatMap(([width, height]) => [
  { width, height },
  { width: height, height: width },
]);

function getLines(page: Page) {
  return page.getByTestId("show-line");
}

async function openShow(page: Page) {
  await openAsSubscriber(page, `/phrase/${FREE_PHRASE.id}`);
  await getButton(page, "Show full screen").click();
  await expect(getLines(page).first()).toBeVisible();
}

/** Lets the browser wrap the shown text itself, at the shown size and at one size up. */
function measureFit(page: Page, area: { width: number; height: number }) {
  return getLines(page).evaluateAll((lines, { width, height }) => {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(lines[0]);
    const text = lines.map((line) => line.textContent).join(" ");
    // A browser reports word widths to the app in whole pixels, which this tolerance covers.
    const [fits, fitsOneSizeUp] = [
      { step: 0, tolerance: 2 },
      { step: 1, tolerance: -2 },
    ].map(({ step, tolerance }) => {
      const probe = document.body.appendChild(document.createElement("div"));
      probe.style.cssText = `position: absolute; width: ${width + tolerance}px; font: ${parseFloat(fontSize) + step}px/1.4 ${fontFamily}`;
      probe.textContent = text.replaceAll("-", "-\u2060");
      const isInside = probe.scrollWidth <= width + tolerance && probe.getBoundingClientRect().height <= height;
      probe.remove();
      return isInside;
    });
    const hasWrappedLine = lines.some((line) => line.clientHeight > parseFloat(lineHeight) + 1);
    return { text, fits, fitsOneSizeUp, hasWrappedLine };
  }, area);
}

for (const [caseName, phrase] of Object.entries(WORST_CASES)) {
  test(`the ${caseName} is refitted to the largest size for each window`, async ({ page }) => {
    await openAsSubscriber(page, `/show/${phrase.id}`);
    await expect(getLines(page).first()).toBeVisible();
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await expect
        .poll(() => measureFit(page, getShowLayout(viewport).textArea), JSON.stringify(viewport))
        .toEqual({ text: phrase.georgian, fits: true, fitsOneSizeUp: false, hasWrappedLine: false });
      await expect(getText(page, phrase.english)).toBeInViewport({ ratio: 1 });
    }
  });
}

const EXITS: Record<string, (page: Page) => Promise<unknown>> = {
  "a tap": (page) => getLines(page).first().click(),
  "a swipe down": (page) => swipeElement(page, getLines(page).first(), 0, 250),
  Escape: (page) => page.keyboard.press("Escape"),
  Back: (page) => page.goBack(),
};

for (const [exitName, closeShow] of Object.entries(EXITS)) {
  test(`${exitName} closes full screen and releases the wake lock`, async ({ page }) => {
    await installWakeLock(page);
    await openShow(page);
    await expect.poll(() => countWakeLocks(page)).toBe(1);
    await closeShow(page);
    await expect(getButton(page, "Show full screen")).toBeVisible();
    await expect.poll(() => countWakeLocks(page)).toBe(0);
  });
}

test("full screen works when the wake lock is refused", async ({ page }) => {
  await installWakeLock(page, { isRefused: true });
  await openShow(page);
  await page.keyboard.press("Escape");
  await expect(getButton(page, "Show full screen")).toBeVisible();
});

test("the text follows the finger during a swipe", async ({ page }) => {
  await openShow(page);
  const line = getLines(page).first();
  const startY = (await line.boundingBox()).y;
  await startDrag(page, line, 0, 80);
  await expect.poll(async () => (await line.boundingBox()).y - startY).toBeGreaterThan(50);
});

test("the play button lights each word and leaves full screen open", async ({ page }) => {
  await openShow(page);
  const { highlights } = await recordClip(page, () => getButton(page, /^Play:/).click());
  expect(highlights.map(({ text }) => text).join(" ")).toBe(FREE_PHRASE.georgian);
  await expect(getLines(page).first()).toBeVisible();
});

test("turning the text over puts its first line lowest", async ({ page }) => {
  await openShow(page);
  await getButton(page, "Turn the text over").click();
  expect((await getLines(page).first().boundingBox()).y).toBeGreaterThan((await getLines(page).last().boundingBox()).y);
});

test("a toast takes taps over full screen", async ({ page }) => {
  await page.route("**/audio/*", (route) => route.abort());
  await openShow(page);
  await getButton(page, /^Play:/).click();
  await getText(page, AUDIO_TOAST).click();
  await expect(getLines(page).first()).toBeVisible();
});

test.describe("on a touch screen", () => {
  test.use({ hasTouch: true });

  test("a long press on a row opens full screen, and lifting the finger leaves it open", async ({ page, context }) => {
    await openAsSubscriber(page, "/situation/taxi");
    const box = await getPhraseRow(page, FREE_PHRASE.id).boundingBox();
    const devTools = await context.newCDPSession(page);
    await devTools.send("Input.dispatchTouchEvent", {
      type: "touchStart",
      touchPoints: [{ x: box.x + 80, y: box.y + 40 }],
    });
    await getLines(page).first().waitFor();
    await devTools.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
    await getButton(page, "Turn the text over").tap();
    await expect(page).toHaveURL(`/show/${FREE_PHRASE.id}`);
  });
});
