import { setImmediate as yieldToEventLoop } from "node:timers/promises";

import { generatePack } from "@/test/generated-pack";
import { setUpPackServer } from "@/test/pack-server";
import { pollUntil } from "@/test/poll-until";
import { createSimulatedPhone, setUpPhoneEnvironment } from "@/test/simulated-phone";

import { MAX_RETRY_DELAY_MS } from "./download-setup";
import { MAX_PARALLEL_REQUESTS } from "./fetch-entries";

const firstPack = generatePack({ version: 1 });
const archiveBytes = firstPack.pack.audioArchiveBytes;
const server = setUpPackServer(firstPack);
setUpPhoneEnvironment();
let phone;
let app;

beforeEach(async () => {
  phone = createSimulatedPhone(server);
  app = await phone.launchApp();
});

async function startAndInterrupt(event) {
  phone.interceptStep("rename audio", 3, () => app.download.send(event));
  await app.sendAndWait({ type: "START" });
}

describe("a first download", () => {
  it("makes no request and loads no pack until it is started", () => {
    expect(app.getStatus()).toBe("none");
    expect(server.getRequestPaths()).toEqual([]);
    expect(app.packs.getState().phrasebook).toBeNull();
  });

  it("stores exactly the pack's clips and fetches no byte twice", async () => {
    await app.sendAndWait({ type: "START" });
    expect(app.getStatus()).toBe("ready");
    phone.expectExactClips(firstPack);
    expect(server.getSentArchiveBytes()).toBe(firstPack.pack.archiveEntries.at(-1).end);
  });

  it("reports rising progress that ends at the archive's size", async () => {
    const reportedBytes = [];
    app.download.subscribe(({ context }) => reportedBytes.push(context.bytesDone));
    await app.sendAndWait({ type: "START" });
    expect(new Set(reportedBytes).size).toBeGreaterThan(4);
    expect(reportedBytes).toEqual([...reportedBytes].sort((left, right) => left - right));
    expect(reportedBytes.at(-1)).toBe(archiveBytes);
  });

  it("asks the user to keep the app open", async () => {
    app.download.send({ type: "START" });
    expect(app.getMessage().detail).toContain("Keep the app open");
    await app.waitForIdle();
  });

  it("is still ready after an offline restart", async () => {
    await app.sendAndWait({ type: "START" });
    server.goOffline();
    app = await phone.launchApp();
    expect(app.getMessage()).toEqual({
      title: "Ready for offline use",
      detail: "All the audio is on this phone (1.0 MB).",
    });
  });
});

describe("the user's pause", () => {
  it("closes the open requests", async () => {
    server.setFaults(() => ({ type: "stall", offset: 1000 }));
    const countOpenRequests = () => server.getArchiveRequests().filter(({ isOpen }) => isOpen).length;
    app.download.send({ type: "START" });
    await pollUntil(() => countOpenRequests() === MAX_PARALLEL_REQUESTS);
    app.download.send({ type: "PAUSE" });
    await pollUntil(() => countOpenRequests() === 0);
    expect(app.getStatus()).toBe("paused: user");
  });

  it.each([
    ["time passes", () => jest.advanceTimersByTime(10 * MAX_RETRY_DELAY_MS)],
    ["the network changes", () => app.download.send({ type: "CONNECTION_CHANGED", isCellular: false })],
    ["mobile data is allowed late", () => app.download.send({ type: "ALLOW_CELLULAR" })],
    ["the entitlement is refreshed", () => app.setPremium(true)],
    ["the app restarts", async () => (app = await phone.launchApp())],
  ])("holds when %s", async (_, act) => {
    await startAndInterrupt({ type: "PAUSE" });
    await act();
    expect(app.getStatus()).toBe("paused: user");
  });

  it("stops the automatic retries of a lost connection", async () => {
    server.goOffline();
    await app.sendAndWait({ type: "START" });
    app.download.send({ type: "PAUSE" });
    jest.advanceTimersByTime(MAX_RETRY_DELAY_MS);
    expect(app.getStatus()).toBe("paused: user");
  });

  it("never fails or runs two transfers over 20 quick pauses and resumes", async () => {
    const states = new Set();
    app.download.subscribe(({ value }) => states.add(value));
    const fetchSpy = jest.spyOn(globalThis, "fetch");
    const countLiveRequests = () => fetchSpy.mock.calls.filter(([, { signal }]) => !signal.aborted).length;
    server.setFaults(() => ({ type: "stall", offset: 1000 }));

    for (let pauseCount = 0; pauseCount < 20; pauseCount++) {
      app.download.send({ type: "START" });
      await pollUntil(() => countLiveRequests() > 0);
      expect(countLiveRequests()).toBe(MAX_PARALLEL_REQUESTS);
      app.download.send({ type: "PAUSE" });
    }
    server.clearFaults();
    await app.sendAndWait({ type: "START" });

    expect([...states]).toEqual(["downloading", "paused", "ready"]);
    phone.expectExactClips(firstPack);
  });

  it("lets a write in progress finish before the resumed transfer starts", async () => {
    let finishWrite;
    phone.interceptStep("rename audio", 1, () => new Promise((resolve) => (finishWrite = resolve)));
    app.download.send({ type: "START" });
    await pollUntil(() => finishWrite !== undefined);
    const onStep = (phone.onStep = jest.fn());

    app.download.send({ type: "PAUSE" });
    app.download.send({ type: "START" });
    await yieldToEventLoop();
    expect(onStep).not.toHaveBeenCalledWith("list audio");

    finishWrite();
    await app.waitForIdle();
    phone.expectExactClips(firstPack);
  });
});

describe("deleting", () => {
  it("removes every clip of a ready download, for good", async () => {
    await app.sendAndWait({ type: "START" });
    await app.sendAndWait({ type: "DELETE" });
    expect(phone.disk.audio.size).toBe(0);
    expect((await phone.launchApp()).getStatus()).toBe("none");
  });

  it("leaves no file when a transfer is writing", async () => {
    await startAndInterrupt({ type: "DELETE" });
    expect(app.getStatus()).toBe("none");
    expect(phone.disk.audio.size).toBe(0);
  });

  it("does not remove the clips of a download that starts straight after", async () => {
    await app.sendAndWait({ type: "START" });
    app.download.send({ type: "DELETE" });
    await app.sendAndWait({ type: "START" });
    expect(app.getStatus()).toBe("ready");
    phone.expectExactClips(firstPack);
  });

  it("shows the clips that remain after a kill as a paused download", async () => {
    await app.sendAndWait({ type: "START" });
    phone.interceptStep("delete audio", 15, phone.killApp);
    await app.sendAndWait({ type: "DELETE" });
    expect((await phone.launchApp()).getStatus()).toBe("paused: user");
  });
});
