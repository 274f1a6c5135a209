import fc from "fast-check";

import { generatePack } from "@/test/generated-pack";
import { CAPTIVE_PORTAL } from "@/test/http-fault-proxy";
import { getUsedBytes } from "@/test/memory-file-store";
import { setUpPackServer } from "@/test/pack-server";
import { pollUntil } from "@/test/poll-until";
import { createSimulatedPhone, setUpPhoneEnvironment } from "@/test/simulated-phone";

import { STALL_TIMEOUT_MS } from "./archive-reader";
import { MAX_RETRY_DELAY_MS } from "./download-setup";

const firstPack = generatePack({ version: 1 });
const server = setUpPackServer(firstPack);
setUpPhoneEnvironment();

/** Offsets below 60 fall in a zip header. */
const offset = fc.oneof(fc.nat(60), fc.nat(220_000));
const networkFault = fc.oneof(
  { weight: 4, arbitrary: fc.record({ type: fc.constantFrom("cut", "stall", "flip"), offset }) },
  {
    weight: 1,
    arbitrary: fc.constantFrom({ type: "refuse" }, { type: "hang" }, { type: "ignoreRange" }, CAPTIVE_PORTAL),
  },
  { weight: 3, arbitrary: fc.constant(undefined) },
);

/** One attempt: the faults of its requests, and what happens before its disk step number `stepNumber`. */
const attempt = fc.record({
  networkFaults: fc.array(networkFault, { maxLength: 4 }),
  interruption: fc.constantFrom("kill", "pause", "pauseAndResume", "fillDisk", "none"),
  stepNumber: fc.integer({ min: 1, max: 30 }),
});

async function launchAndObserve(phone, violations) {
  const app = await phone.launchApp({ isCellular: null });
  const checkSnapshot = ({ value }) => {
    if (value === "ready" && phone.findMissingClips(firstPack).length > 0) {
      violations.push("The download is ready without all its clips.");
    }
  };
  checkSnapshot(app.download.getSnapshot());
  app.download.subscribe(checkSnapshot);
  return app;
}

/** A lost connection must resume without the user, who acts in every other state. */
function resumeDownload(app) {
  if (app.getContext().isCellular === null) {
    app.download.send({ type: "CONNECTION_CHANGED", isCellular: false });
  }
  if (app.getStatus() === "paused: connection") {
    jest.advanceTimersByTime(MAX_RETRY_DELAY_MS);
  } else if (app.getStatus() !== "ready") {
    app.download.send({ type: "START" });
  }
}

async function runAttempt(phone, app, { networkFaults, interruption, stepNumber }) {
  const interruptions = {
    kill: phone.killApp,
    pause: () => app.download.send({ type: "PAUSE" }),
    pauseAndResume: () => ["PAUSE", "START"].forEach((type) => app.download.send({ type })),
    fillDisk: () => (phone.disk.capacityBytes = getUsedBytes(phone.disk) + 1000),
    none: () => {},
  };
  server.queueArchiveFaults(...networkFaults);
  phone.interceptStep("", stepNumber, interruptions[interruption]);
  resumeDownload(app);
  await pollUntil(() => {
    if (server.getArchiveRequests().some(({ isOpen, isStalled }) => isOpen && isStalled)) {
      jest.advanceTimersByTime(STALL_TIMEOUT_MS);
    }
    return app.isIdle();
  });
  server.clearFaults();
  phone.clearFaults();
}

it("ends with exactly the right files, and is never ready without them, over 200 runs of random faults", async () => {
  const seenStatuses = new Set();
  const property = fc.asyncProperty(fc.array(attempt, { minLength: 1, maxLength: 5 }), async (attempts) => {
    server.clearRequests();
    const violations = [];
    const phone = createSimulatedPhone(server);
    let app = await launchAndObserve(phone, violations);

    for (const nextAttempt of attempts) {
      await runAttempt(phone, app, nextAttempt);
      seenStatuses.add(phone.isKilled() ? "killed" : app.getStatus());
      const corruptKeys = phone.findMissingClips(firstPack).filter((key) => phone.disk.audio.has(key));
      expect(corruptKeys).toEqual([]);
      if (phone.isKilled()) {
        app = await launchAndObserve(phone, violations);
      }
    }
    resumeDownload(app);
    await app.waitForIdle();

    expect(app.getStatus()).toBe("ready");
    phone.expectExactClips(firstPack);
    expect(violations).toEqual([]);
  });

  await fc.assert(property, { seed: 20270108, numRuns: 200, endOnFailure: true });
  const faultStatuses = ["killed", "paused: user", "paused: connection", "failed: damaged", "failed: disk"];
  expect([...seenStatuses]).toEqual(expect.arrayContaining(faultStatuses));
});
