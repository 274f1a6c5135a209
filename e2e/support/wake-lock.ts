import type { Page } from "@playwright/test";

declare global {
  interface Window {
    wakeLockCount: number;
  }
}

/** Replaces the Screen Wake Lock API, which a headless browser refuses, with one that counts the locks held. */
export async function installWakeLock(page: Page, { isRefused = false } = {}) {
  await page.addInitScript((shouldRefuse) => {
    window.wakeLockCount = 0;
    navigator.wakeLock.request = async () => {
      if (shouldRefuse) {
        throw new DOMException("Wake Lock permission request denied", "NotAllowedError");
      }
      window.wakeLockCount += 1;
      return { release: async () => void (window.wakeLockCount -= 1) } as WakeLockSentinel;
    };
  }, isRefused);
}

export function countWakeLocks(page: Page) {
  return page.evaluate(() => window.wakeLockCount);
}
