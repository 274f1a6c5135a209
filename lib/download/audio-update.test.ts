import { generatePack } from "@/test/generated-pack";
import { setUpPackServer } from "@/test/pack-server";
import { pollUntil } from "@/test/poll-until";
import { createSimulatedPhone, setUpPhoneEnvironment } from "@/test/simulated-phone";

const firstPack = generatePack({ version: 1 });
const changedIndexes = [0, 2, 4, 6, 8, 10, 12, 14];
const secondPack = generatePack({ version: 2, changedIndexes });
const thirdPack = generatePack({ version: 3, changedIndexes: [1] });
const server = setUpPackServer(firstPack);
setUpPhoneEnvironment();
let phone;
let app;

beforeEach(() => {
  phone = createSimulatedPhone(server);
});

async function receivePack(generated) {
  server.publishPack(generated);
  await app.checkForUpdate();
}

async function startAndInterrupt(interrupt) {
  phone.interceptStep("rename audio", 3, interrupt);
  await app.sendAndWait({ type: "START" });
}

describe("a newer pack with new clips", () => {
  beforeEach(async () => {
    app = await phone.launchWithDownload();
    await receivePack(secondPack);
  });

  it("is offered with its size, and neither fetched nor activated unasked", () => {
    expect(app.getMessage()).toEqual({
      title: "Update available",
      detail: "New and corrected phrases need 0.4 MB of audio.",
    });
    expect(app.getActiveVersion()).toBe(1);
    phone.expectExactClips(firstPack);
  });

  it("is still offered after an offline restart", async () => {
    server.goOffline();
    expect((await phone.launchApp()).getMessage().title).toBe("Update available");
  });

  it("replaces the old pack and its unused clips on an update", async () => {
    await app.sendAndWait({ type: "START" });
    expect(app.getMessage().title).toBe("Ready for offline use");
    expect(app.getActiveVersion()).toBe(2);
    phone.expectExactClips(secondPack);
  });

  it.each([
    ["paused", () => app.download.send({ type: "PAUSE" })],
    ["killed", () => phone.killApp()],
    ["disconnected", () => server.goOffline()],
    ["out of space", () => (phone.disk.capacityBytes = 0)],
  ])("leaves the old text and audio whole when the update is %s midway", async (_, interrupt) => {
    await startAndInterrupt(interrupt);
    expect(app.getActiveVersion()).toBe(1);

    server.goOffline();
    app = await phone.launchApp();
    await app.waitForIdle();
    expect(app.getActiveVersion()).toBe(1);
    expect(phone.findMissingClips(firstPack)).toEqual([]);
  });

  it("resumes a killed update at launch and keeps its clips", async () => {
    await startAndInterrupt(phone.killApp);
    const missingCount = phone.findMissingClips(secondPack).length;
    expect(missingCount).toBeLessThan(changedIndexes.length);

    const fetchSpy = jest.spyOn(globalThis, "fetch");
    app = await phone.launchApp();
    await app.waitForIdle();
    expect(fetchSpy).toHaveBeenCalledTimes(missingCount);
    expect(app.getActiveVersion()).toBe(2);
    phone.expectExactClips(secondPack);
  });

  it.each([
    ["set alaverdi.pack", 1],
    ["set alaverdi.download", 2],
    ["delete audio", 4],
  ])("finishes offline after a kill before step %j number %i", async (step, occurrence) => {
    phone.interceptStep(step, occurrence, phone.killApp);
    await app.sendAndWait({ type: "START" });
    expect(phone.isKilled()).toBe(true);

    server.goOffline();
    app = await phone.launchApp();
    expect(app.getStatus()).toBe("ready");
    expect(app.getActiveVersion()).toBe(2);
    phone.expectExactClips(secondPack);
  });

  it("becomes active when the download is deleted midway, and only once the clips are gone", async () => {
    const clipCountsAtActivation = [];
    app.packs.subscribe(
      ({ catalog }, previous) => catalog !== previous.catalog && clipCountsAtActivation.push(phone.disk.audio.size),
    );
    await startAndInterrupt(() => app.download.send({ type: "DELETE" }));
    expect(app.getActiveVersion()).toBe(2);
    expect(clipCountsAtActivation).toEqual([0]);
  });

  it("is skipped when a third pack arrives during a pause", async () => {
    await startAndInterrupt(() => app.download.send({ type: "PAUSE" }));
    await receivePack(thirdPack);
    expect(app.getStatus()).toBe("paused: user");

    await app.sendAndWait({ type: "START" });
    expect(app.getActiveVersion()).toBe(3);
    phone.expectExactClips(thirdPack);
  });

  it("fails once, keeping the old clips, when the activation cannot be stored", async () => {
    const failure = phone.failStep("set alaverdi.pack");
    await app.sendAndWait({ type: "START" });
    await jest.advanceTimersByTimeAsync(60_000);
    expect(app.getStatus()).toBe("failed: disk");
    expect(failure).toHaveBeenCalledTimes(1);
    expect(app.getActiveVersion()).toBe(1);
    expect(phone.findMissingClips(firstPack)).toEqual([]);
  });

  it.each(["delete audio", "list packs"])("becomes ready even when the cleanup step %j fails", async (step) => {
    const failure = phone.failStep(step);
    await app.sendAndWait({ type: "START" });
    expect(failure).toHaveBeenCalled();
    expect(app.getStatus()).toBe("ready");
    expect(app.getActiveVersion()).toBe(2);
  });

  it("needs no audio again when its file is corrupted and then fetched anew", async () => {
    await app.sendAndWait({ type: "START" });
    phone.disk.packs.set("2.json", new Uint8Array(10));
    app = await phone.launchApp();
    await app.checkForUpdate();
    expect(app.getStatus()).toBe("ready");
    expect(app.getActiveVersion()).toBe(2);
    phone.expectExactClips(secondPack);
  });
});

it("fetches only the 20 changed clips of 1,000, which is under 1 MB", async () => {
  const size = { clipCount: 1000, clipBytes: 10_000 };
  const bundled = generatePack({ version: 1, ...size });
  const update = generatePack({
    version: 2,
    ...size,
    changedIndexes: Array.from({ length: 20 }, (_, index) => index * 50),
  });
  server.publishPack(bundled);
  app = await phone.launchApp({ bundled });
  await app.sendAndWait({ type: "START" });
  await receivePack(update);
  server.clearRequests();

  await app.sendAndWait({ type: "START" });
  const [{ start, end }] = update.pack.archiveEntries;
  expect(server.getSentArchiveBytes()).toBe(20 * (end - start));
  phone.expectExactClips(update);
});

it("keeps the clips of a downloaded pack that is unreadable for one launch", async () => {
  const largerPack = generatePack({ version: 2, clipCount: 25 });
  app = await phone.launchWithDownload();
  await receivePack(largerPack);
  await app.sendAndWait({ type: "START" });

  phone.failStep("read packs");
  expect((await phone.launchApp()).getActiveVersion()).toBe(1);
  phone.expectExactClips(largerPack);
});

describe("a pack published during a first download", () => {
  beforeEach(async () => {
    app = await phone.launchApp();
  });

  it("does not disturb a download that has not heard of it", async () => {
    await startAndInterrupt(() => server.publishPack(secondPack));
    expect(app.getStatus()).toBe("ready");
    phone.expectExactClips(firstPack);
  });

  it("is fetched by the running download once the check finds it", async () => {
    await startAndInterrupt(() => receivePack(secondPack));
    expect(app.getMessage().title).toBe("Ready for offline use");
    expect(app.getActiveVersion()).toBe(2);
    phone.expectExactClips(secondPack);
  });

  it("becomes active at once if no clip has arrived", async () => {
    server.setFaults(({ range }) => range && { type: "hang" });
    app.download.send({ type: "START" });
    await pollUntil(() => server.getArchiveRequests().length > 0);
    app.download.send({ type: "PAUSE" });
    await receivePack(secondPack);
    expect(app.getActiveVersion()).toBe(2);
  });
});
