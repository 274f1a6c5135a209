import { generatePack } from "@/test/generated-pack";
import { setUpPackServer } from "@/test/pack-server";
import { createSimulatedPhone, setUpPhoneEnvironment } from "@/test/simulated-phone";

import { DOWNLOAD_FORMAT } from "./download-record";

const firstPack = generatePack({ version: 1, clipCount: 60 });
const archiveBytes = firstPack.pack.audioArchiveBytes;
const server = setUpPackServer(firstPack);
setUpPhoneEnvironment();
let phone;
let app;

beforeEach(async () => {
  phone = createSimulatedPhone(server);
  app = await phone.launchApp();
});

describe("the free-space rule", () => {
  it("refuses exactly twice the archive's size, stating the megabytes, before any request", async () => {
    const fetchSpy = jest.spyOn(globalThis, "fetch");
    phone.disk.capacityBytes = 2 * archiveBytes;
    await app.sendAndWait({ type: "START" });
    expect(app.getStatus()).toBe("none: space");
    expect(app.getMessage().detail).toBe("The download needs more than 5.5 MB of free storage.");
    expect(fetchSpy).not.toHaveBeenCalled();
  });

  it("accepts one byte more", async () => {
    phone.disk.capacityBytes = 2 * archiveBytes + 1;
    await app.sendAndWait({ type: "START" });
    expect(app.getStatus()).toBe("ready");
  });

  it("applies when the directory holds only a temporary file", async () => {
    phone.disk.audio.set(`${firstPack.pack.phrases[0].audioKey}.partial`, new Uint8Array());
    phone.disk.capacityBytes = archiveBytes;
    await app.sendAndWait({ type: "START" });
    expect(app.getStatus()).toBe("none: space");
  });

  it("does not apply to a resume", async () => {
    phone.interceptStep("rename audio", 3, () => app.download.send({ type: "PAUSE" }));
    await app.sendAndWait({ type: "START" });
    phone.disk.capacityBytes = archiveBytes;
    await app.sendAndWait({ type: "START" });
    expect(app.getStatus()).toBe("ready");
  });

  it("does not repeat its refusal at the next launch", async () => {
    phone.disk.capacityBytes = 0;
    await app.sendAndWait({ type: "START" });
    expect((await phone.launchApp()).getStatus()).toBe("none");
  });
});

describe("a disk that fills midway", () => {
  beforeEach(async () => {
    phone.interceptStep("write audio", 1, () => (phone.disk.capacityBytes = archiveBytes / 2));
    await app.sendAndWait({ type: "START" });
  });

  it("fails with advice, and keeps every clip that fitted", () => {
    expect(app.getStatus()).toBe("failed: disk");
    expect(app.getMessage().detail).toContain("Free up some storage");
    expect(phone.findMissingClips(firstPack)).toHaveLength(30);
  });

  it("completes on a retry, leaving no temporary file", async () => {
    phone.clearFaults();
    await app.sendAndWait({ type: "START" });
    phone.expectExactClips(firstPack);
    expect(server.getSentArchiveBytes() - archiveBytes).toBeLessThan(1_000_000);
  });
});

describe("a kill", () => {
  it.each([
    ["write audio", 1],
    ["rename audio", 1],
    ["write audio", 17],
    ["rename audio", 31],
    ["write audio", 46],
    ["rename audio", 60],
    ["list audio", 2],
    ["set alaverdi.download", 2],
  ])("before step %j number %i resumes at launch and fetches at most 1 MB twice", async (step, occurrence) => {
    phone.interceptStep(step, occurrence, phone.killApp);
    await app.sendAndWait({ type: "START" });
    expect(phone.isKilled()).toBe(true);

    app = await phone.launchApp();
    await app.waitForIdle();
    expect(app.getStatus()).toBe("ready");
    phone.expectExactClips(firstPack);
    expect(server.getSentArchiveBytes() - archiveBytes).toBeLessThan(1_000_000);
  });

  it("shows the progress that is on disk before any request", async () => {
    phone.interceptStep("rename audio", 31, phone.killApp);
    await app.sendAndWait({ type: "START" });
    const storedShare = 1 - phone.findMissingClips(firstPack).length / firstPack.clips.size;
    const { bytesDone, bytesTotal } = (await phone.launchApp({ isCellular: null })).getContext();
    expect(bytesTotal).toBe(archiveBytes);
    expect(bytesDone / bytesTotal).toBeCloseTo(storedShare);
  });
});

describe("a ready download", () => {
  beforeEach(() => app.sendAndWait({ type: "START" }));

  it("leaves ready at launch when its files are gone", async () => {
    phone.disk.audio.clear();
    app = await phone.launchApp();
    expect(app.getStatus()).toBe("failed: missing");
    expect(app.getContext().bytesDone).toBe(0);
  });

  it("fetches only a lost clip on a retry", async () => {
    const { audioKey, start, end } = firstPack.pack.archiveEntries[7];
    phone.disk.audio.delete(audioKey);
    server.clearRequests();
    app = await phone.launchApp();
    expect(app.getStatus()).toBe("failed: missing");

    await app.sendAndWait({ type: "START" });
    expect(server.getSentArchiveBytes()).toBe(end - start);
    phone.expectExactClips(firstPack);
  });

  it.each([
    ["is corrupt", () => phone.storage.values.set(DOWNLOAD_FORMAT.key, "{")],
    ["cannot be read", () => phone.failStep(`get ${DOWNLOAD_FORMAT.key}`)],
  ])("is recovered from the files when its record %s", async (_, damageRecord) => {
    damageRecord();
    server.goOffline();
    expect((await phone.launchApp()).getStatus()).toBe("ready");
  });

  it("is ready again at the launch after a failed listing", async () => {
    phone.failStep("list audio");
    expect((await phone.launchApp()).getStatus()).toBe("failed: missing");
    phone.clearFaults();
    expect((await phone.launchApp()).getStatus()).toBe("ready");
  });
});

it("does not become ready when a clip disappears during the transfer", async () => {
  phone.interceptStep("write audio", 50, () => phone.disk.audio.delete([...phone.disk.audio.keys()][0]));
  await app.sendAndWait({ type: "START" });
  expect(app.getStatus()).toBe("failed: disk");
});
