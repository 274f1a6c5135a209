import type { Page } from "@playwright/test";

export interface PlayedClip {
  src: string;
  rate: number;
  preservesPitch: boolean;
  startMs: number;
  /** The furthest position reached. */
  positionMs: number;
  hasStopped: boolean;
  /** The text of the lit elements at each change, with the audio position at that moment. */
  highlights: { positionMs: number; text: string }[];
}

declare global {
  interface Window {
    playedClips: PlayedClip[];
  }
}

/** Observes the real audio elements and the highlight. It changes neither. */
export async function installAudioProbe(page: Page) {
  await page.addInitScript(() => {
    window.playedClips = [];
    const originalPlay = HTMLMediaElement.prototype.play;
    HTMLMediaElement.prototype.play = function () {
      const clip: PlayedClip = {
        src: this.src,
        rate: this.playbackRate,
        preservesPitch: this.preservesPitch,
        startMs: this.currentTime * 1000,
        positionMs: 0,
        hasStopped: false,
        highlights: [],
      };
      window.playedClips.push(clip);

      const observer = new MutationObserver(() => {
        const elements = [...document.querySelectorAll("[data-testid=spoken-token]")];
        const text = elements
          .filter((element) => element.checkVisibility())
          .map((element) => element.textContent)
          .join("");
        if (text !== "" && text !== clip.highlights.at(-1)?.text) {
          clip.highlights.push({ positionMs: this.currentTime * 1000, text });
        }
      });
      observer.observe(document.body, { subtree: true, childList: true, attributeFilter: ["data-testid"] });

      const timer = setInterval(() => {
        clip.positionMs = Math.max(clip.positionMs, this.currentTime * 1000);
        if (this.paused) {
          clip.hasStopped = true;
          clearInterval(timer);
          observer.disconnect();
        }
      }, 10);
      return originalPlay.call(this);
    };
  });
}

export function getPlayedClips(page: Page) {
  return page.evaluate(() => window.playedClips);
}

/** Runs `action`, then waits until the clip that it starts has sounded and stopped. */
export async function recordClip(page: Page, action: () => Promise<unknown>) {
  const clipIndex = (await getPlayedClips(page)).length;
  await action();
  await page.waitForFunction(
    (index) => window.playedClips[index]?.hasStopped && window.playedClips[index].positionMs > 0,
    clipIndex,
  );
  return (await getPlayedClips(page))[clipIndex]!;
}
