import { expect, type Locator, type Page } from "@playwright/test";

import { FAKE_BILLING_KEYS } from "@/dev/fake-billing-keys";
import { DAY_MS, ENTITLEMENT_FORMAT } from "@/lib/premium/entitlement";
import type { StoredFormat } from "@/lib/storage/stored-format";

import { recordClip } from "./audio-probe";

export const AUDIO_TOAST = "Audio needs a connection or the offline download.";
export const DOWNLOAD_TIMEOUT_MS = 120_000;

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole("button", { name, exact: true });
}

/** Screens beneath the top one stay mounted, so text is matched only where it is visible. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getPhraseRow(page: Page, phraseId: string) {
  return page.getByTestId(`phrase-row-${phraseId}`).filter({ visible: true });
}

export function getPaywall(page: Page) {
  return page.getByRole("heading", { name: "Alaverdi Premium" });
}

export function playRow(page: Page, phraseId: string) {
  return recordClip(page, () => getButton(getPhraseRow(page, phraseId), /^Play:/).click());
}

export function playDetail(page: Page, buttonName = "Play") {
  return recordClip(page, () => getButton(page, buttonName).click());
}

/** Sets `localStorage` values before the app starts, unless the page already has them. */
export async function seedStorage(page: Page, values: Record<string, string>) {
  await page.addInitScript((entries) => {
    for (const [key, value] of entries) {
      localStorage[key] ??= value;
    }
  }, Object.entries(values));
}

export function seedStoredValue<Value>(page: Page, format: StoredFormat<Value>, data: Value) {
  return seedStorage(page, { [format.key]: JSON.stringify({ formatVersion: 1, data }) });
}

export function setBillingBehavior(page: Page, behavior: "cancel" | "empty" | "fail" | "hang") {
  return seedStorage(page, { [FAKE_BILLING_KEYS.behavior]: behavior });
}

export async function seedSubscription(page: Page, { checkedDaysAgo = 0, expiresInDays = 7 } = {}) {
  const purchase = { plan: "weekly" as const, expiresAt: new Date(Date.now() + expiresInDays * DAY_MS).toISOString() };
  const checkedAt = new Date(Date.now() - checkedDaysAgo * DAY_MS).toISOString();
  await seedStorage(page, { [FAKE_BILLING_KEYS.receipt]: JSON.stringify(purchase) });
  await seedStoredValue(page, ENTITLEMENT_FORMAT, { premium: true, ...purchase, checkedAt });
}

export async function openAsSubscriber(page: Page, urlPath: string) {
  await seedSubscription(page);
  await page.goto(urlPath);
}

/** Presses the centre of `target` and drags by the offset, without releasing. */
export async function startDrag(page: Page, target: Locator, offsetX: number, offsetY: number) {
  await target.hover();
  const box = (await target.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 + offsetX, box.y + box.height / 2 + offsetY, { steps: 12 });
}

export async function swipeElement(page: Page, target: Locator, offsetX: number, offsetY: number) {
  await startDrag(page, target, offsetX, offsetY);
  await page.mouse.up();
}

export async function waitForDownload(page: Page) {
  await expect(getText(page, "Ready for offline use")).toBeVisible({ timeout: DOWNLOAD_TIMEOUT_MS });
}

export async function downloadAudio(page: Page) {
  await openAsSubscriber(page, "/");
  await getButton(page, "Settings").click();
  await getButton(page, "Download").click();
  await waitForDownload(page);
}

export async function submitReport(page: Page, comment: string) {
  await getButton(page, "Report a problem").click();
  await page.getByRole("textbox", { name: "Comment" }).fill(comment);
  await getButton(page, "Send").click();
  await expect(page.getByRole("dialog", { name: "Report a problem" })).toBeHidden();
}

/** Opens `urlPath` and waits for the scripts that a phone has in its bundle, so that the page can go offline. */
export async function openWholeApp(page: Page, urlPath: string) {
  const lastScriptPromise = page.waitForResponse("**/deferred-module-*.js");
  await page.goto(urlPath);
  await (await lastScriptPromise).finished();
}
