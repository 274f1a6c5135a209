import fc from "fast-check";

import { generatePack } from "@/test/generated-pack";
import { setUpPackServer } from "@/test/pack-server";
import { createSimulatedPhone, setUpPhoneEnvironment } from "@/test/simulated-phone";

import { MAX_RETRY_DELAY_MS } from "./download-setup";

/** Versions 2 to 7 change clips, restore earlier ones, add phrases, change only text and remove phrases. */
const generatedPacks = [
  { clipCount: 10 },
  { clipCount: 10, changedIndexes: [0, 2, 4, 6] },
  { clipCount: 12 },
  { clipCount: 12 },
  { clipCount: 8, changedIndexes: [1, 2, 7] },
  { clipCount: 7 },
  { clipCount: 12, changedIndexes: [3] },
].map((options, index) => generatePack({ ...options, version: index + 1, clipBytes: 500 }));

const server = setUpPackServer(generatedPacks[0]);
setUpPhoneEnvironment();

/** One action, and what happens before its disk step number `stepNumber`. */
const command = fc.record({
  action: fc.constantFrom(
    "publish",
    "publish",
    "update",
    "update",
    "check",
    "restart",
    "wait",
    "reconnect",
    "reconnect",
  ),
  interruption: fc.constantFrom("kill", "pause", "goOffline", "failStep", "failActivation", "none", "none"),
  stepNumber: fc.integer({ min: 1, max: 20 }),
});

async function startRun() {
  server.resetState();
  const phone = createSimulatedPhone(server);
  const muteKeys = [];
  let app = await phone.launchWithDownload();
  let publishedIndex = 0;

  function recordMuteKeys() {
    muteKeys.push(...phone.findMissingClips(generatedPacks[app.getActiveVersion() - 1]));
  }

  /** The check of a killed app never settles. */
  function checkSilently() {
    const killed = new Promise((resolve) => app.download.subscribe({ complete: resolve }));
    return Promise.race([Promise.allSettled([app.packs.checkForUpdate()]), killed]);
  }

  const actions = {
    publish() {
      publishedIndex = Math.min(publishedIndex + 1, generatedPacks.length - 1);
      server.publishPack(generatedPacks[publishedIndex]);
      return checkSilently();
    },
    check: checkSilently,
    update: () => app.download.send({ type: "START" }),
    restart: phone.killApp,
    wait: () => jest.advanceTimersByTime(MAX_RETRY_DELAY_MS),
    reconnect() {
      server.clearFaults();
      app.download.send({ type: "CONNECTION_CHANGED", isCellular: false });
    },
  };
  const interruptions = {
    kill: phone.killApp,
    pause: () => app.download.send({ type: "PAUSE" }),
    goOffline: server.goOffline,
    failStep: () => Promise.reject(new Error("EIO")),
    failActivation: () => phone.failStep("set alaverdi.pack"),
    none: () => {},
  };

  async function runCommand({ action, interruption = "none", stepNumber = 0 }) {
    let stepCount = 0;
    phone.onStep = () => {
      recordMuteKeys();
      return ++stepCount === stepNumber && interruptions[interruption]();
    };
    await actions[action]();
    await app.waitForIdle();
    phone.clearFaults();
    if (phone.isKilled()) {
      app = await phone.launchApp({ isCellular: null });
      recordMuteKeys();
      await app.sendAndWait({ type: "CONNECTION_CHANGED", isCellular: false });
    }

    const { phrases } = await app.packs.loadActivePack();
    const uris = await Promise.all(phrases.map(({ audioKey }) => app.resolveClipUri(audioKey)));
    expect(uris.filter((uri) => !uri.startsWith("file:"))).toEqual([]);
    expect(muteKeys).toEqual([]);
  }

  function expectUpToDate() {
    expect(app.getMessage().title).toBe("Ready for offline use");
    expect(app.getActiveVersion()).toBe(publishedIndex + 1);
    phone.expectExactClips(generatedPacks[publishedIndex]);
  }

  return { runCommand, expectUpToDate };
}

it("leaves no phrase of a subscriber mute over 200 random orders of updating and going offline", async () => {
  const property = fc.asyncProperty(fc.array(command, { minLength: 4, maxLength: 14 }), async (commands) => {
    const { runCommand, expectUpToDate } = await startRun();
    for (const nextCommand of [...commands, { action: "reconnect" }, { action: "check" }, { action: "update" }]) {
      await runCommand(nextCommand);
    }
    expectUpToDate();
  });
  await fc.assert(property, { seed: 20270108, numRuns: 200, endOnFailure: true });
});
