import { setImmediate as yieldToEventLoop } from "node:timers/promises";

import { ENTITLEMENT_FORMAT } from "@/lib/premium/entitlement";
import { type KeyValueStorage, writeStoredValue } from "@/lib/storage/stored-format";

import { createEntitlement, type DownloadApp, startDownloadApp } from "./download-app";
import type { GeneratedPack } from "./generated-pack";
import { createMemoryDisk, createMemoryFileStore } from "./memory-file-store";
import { createMemoryStorage } from "./memory-storage";
import type { PackServer } from "./pack-server";

export type SimulatedPhone = ReturnType<typeof createSimulatedPhone>;

interface LaunchOptions {
  bundled?: GeneratedPack;
  /** The first network reading, or `null` for none. */
  isCellular?: boolean | null;
}

/** Fakes `setTimeout`, so that retries and timeouts fire only when a test advances it, and silences logged failures. */
export function setUpPhoneEnvironment() {
  beforeEach(() => {
    jest.useFakeTimers({
      doNotFake: ["Date", "hrtime", "nextTick", "performance", "queueMicrotask", "setImmediate", "clearImmediate"],
    });
    jest.spyOn(console, "warn").mockImplementation(() => {});
  });
  afterEach(() => {
    jest.useRealTimers();
    jest.restoreAllMocks();
  });
}

/** Creates a subscriber's phone. Its disk and its AsyncStorage outlive each launch of the app. */
export function createSimulatedPhone(server: PackServer) {
  const disk = createMemoryDisk();
  const storage = createMemoryStorage();
  void writeStoredValue(storage, ENTITLEMENT_FORMAT, createEntitlement(true));
  let appProcess: { isKilled: boolean; app?: DownloadApp } = { isKilled: true };

  function killApp() {
    appProcess.isKilled = true;
    appProcess.app?.download.stop();
  }

  /** Kills the running app, if any, and starts it again. */
  async function launchApp({ bundled = server.firstPack, isCellular = false }: LaunchOptions = {}) {
    killApp();
    const ownProcess: typeof appProcess = (appProcess = { isKilled: false });

    async function beforeStep(step: string) {
      if (!ownProcess.isKilled) {
        await phone.onStep(step);
      }
      // A killed process runs no further step, and no error handler either.
      if (ownProcess.isKilled) {
        await new Promise(() => {});
      }
    }

    const processStorage: KeyValueStorage = {
      getItem: (key) => beforeStep(`get ${key}`).then(() => storage.getItem(key)),
      setItem: (key, value) => beforeStep(`set ${key}`).then(() => storage.setItem(key, value)),
    };
    const fileStore = createMemoryFileStore(disk, beforeStep);
    const app = await startDownloadApp({
      pack: bundled.pack,
      serverUrl: server.getUrl(),
      storage: processStorage,
      fileStore,
    });
    ownProcess.app = app;
    if (isCellular !== null) {
      app.download.send({ type: "CONNECTION_CHANGED", isCellular });
    }
    await yieldToEventLoop();
    return app;
  }

  const phone = {
    disk,
    storage,
    launchApp,
    killApp,
    isKilled: () => appProcess.isKilled,

    /** Runs before each step on the disk ("write audio") or AsyncStorage ("set alaverdi.pack"). It may wait or throw. */
    onStep: (() => {}) as (step: string) => unknown,

    /** Runs `action` once, before occurrence number `occurrence` of the steps that start with `stepPrefix`. */
    interceptStep(stepPrefix: string, occurrence: number, action: () => unknown) {
      let matchCount = 0;
      phone.onStep = (step) => step.startsWith(stepPrefix) && ++matchCount === occurrence && action();
    },

    /** Makes each `failingStep` throw. The returned mock counts the failures. */
    failStep(failingStep: string) {
      const throwError = jest.fn(() => Promise.reject(new Error(`EIO: ${failingStep}`)));
      phone.onStep = (step) => step === failingStep && throwError();
      return throwError;
    },

    clearFaults() {
      phone.onStep = () => {};
      disk.capacityBytes = Infinity;
    },

    /** Launches the app, downloads the first pack and clears the server's request log. */
    async launchWithDownload() {
      const app = await launchApp();
      await app.sendAndWait({ type: "START" });
      expect(app.getStatus()).toBe("ready");
      server.clearRequests();
      return app;
    },

    /** Returns the keys of the pack's clips that are absent from the disk or have the wrong bytes. */
    findMissingClips: ({ clips }: GeneratedPack) =>
      [...clips]
        .filter(([key, bytes]) => Buffer.compare(bytes, disk.audio.get(key) ?? new Uint8Array()) !== 0)
        .map(([key]) => key),

    expectExactClips(generated: GeneratedPack) {
      expect([...disk.audio.keys()].sort()).toEqual([...generated.clips.keys()].sort());
      expect(phone.findMissingClips(generated)).toEqual([]);
    },
  };
  return phone;
}
