import { generatePack } from "@/test/generated-pack";
import { setUpPackServer } from "@/test/pack-server";
import { createSimulatedPhone, setUpPhoneEnvironment } from "@/test/simulated-phone";

import { MAX_RETRY_DELAY_MS } from "./download-setup";

const firstPack = generatePack({ version: 1 });
/** Drops one phrase and adds no clip. */
const textOnlyPack = generatePack({ version: 2, clipCount: 19 });
const newAudioPack = generatePack({ version: 3, changedIndexes: [0, 5] });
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

describe("without a download", () => {
  beforeEach(async () => {
    app = await phone.launchApp();
  });

  it("activates a newer pack at once", async () => {
    await receivePack(newAudioPack);
    expect(app.getActiveVersion()).toBe(3);
    expect(app.getStatus()).toBe("none");
  });

  it("retries a failed activation only at the next launch", async () => {
    const failure = phone.failStep("set alaverdi.pack");
    await receivePack(newAudioPack);
    await app.sendAndWait({ type: "CONNECTION_CHANGED", isCellular: true });
    await app.setPremium(true);
    expect(failure).toHaveBeenCalledTimes(1);
    expect(app.getActiveVersion()).toBe(1);

    phone.clearFaults();
    expect((await phone.launchApp()).getActiveVersion()).toBe(3);
  });
});

describe("a pack that adds no clip", () => {
  it("completes by itself on mobile data, with no audio request and without leaving ready", async () => {
    app = await phone.launchWithDownload();
    const states = new Set();
    app.download.subscribe(({ value }) => states.add(value));
    app.download.send({ type: "CONNECTION_CHANGED", isCellular: true });
    await receivePack(textOnlyPack);

    expect(app.getActiveVersion()).toBe(2);
    expect([...states]).toEqual(["ready"]);
    expect(server.getArchiveRequests()).toEqual([]);
    phone.expectExactClips(textOnlyPack);
  });

  it("ignores a pause while ready is being verified", async () => {
    app = await phone.launchWithDownload();
    phone.onStep = () => app.download.send({ type: "PAUSE" });
    await receivePack(textOnlyPack);
    expect(app.getStatus()).toBe("ready");
    expect(app.getActiveVersion()).toBe(2);
  });

  it("counts a clip that is lost afterwards as missing, not as an update", async () => {
    app = await phone.launchWithDownload();
    await receivePack(textOnlyPack);
    phone.disk.audio.delete(textOnlyPack.pack.phrases[0].audioKey);
    expect((await phone.launchApp()).getStatus()).toBe("failed: missing");
  });

  it("leaves the download ready, after one attempt, when its activation fails", async () => {
    app = await phone.launchWithDownload();
    const failure = phone.failStep("set alaverdi.pack");
    await receivePack(textOnlyPack);
    await app.sendAndWait({ type: "VERIFY" });
    expect(failure).toHaveBeenCalledTimes(1);
    expect(app.getStatus()).toBe("ready");
    phone.expectExactClips(firstPack);
  });

  it.each([
    ["paused: user", () => app.download.send({ type: "PAUSE" })],
    ["paused: cellular", () => app.download.send({ type: "CONNECTION_CHANGED", isCellular: true })],
    ["failed: disk", () => Promise.reject(new Error("EIO"))],
  ])("is not held back by a download that is %j", async (status, interrupt) => {
    app = await phone.launchApp();
    phone.interceptStep("rename audio", 3, interrupt);
    await app.sendAndWait({ type: "START" });
    await receivePack(generatePack({ version: 2 }));
    expect(app.getActiveVersion()).toBe(2);
    expect(app.getStatus()).toBe(status);
  });
});

describe("a store update", () => {
  beforeEach(async () => {
    app = await phone.launchWithDownload();
    server.publishPack(newAudioPack);
  });

  it("plays the clips on disk, streams the new ones and offers them", async () => {
    app = await phone.launchApp({ bundled: newAudioPack });
    const [changedKey, unchangedKey] = newAudioPack.clips.keys();
    expect(await app.resolveClipUri(unchangedKey)).toMatch(/^file:/);
    expect(await app.resolveClipUri(changedKey)).toMatch(/^http:/);
    await app.waitForIdle();
    expect(app.getMessage().title).toBe("Update available");
  });

  it("fetches only the new clips and deletes the unused ones", async () => {
    app = await phone.launchApp({ bundled: newAudioPack });
    await app.sendAndWait({ type: "START" });
    expect(server.getArchiveRequests()).toHaveLength(2);
    phone.expectExactClips(newAudioPack);
  });

  it("completes by itself when no clip is missing", async () => {
    app = await phone.launchApp({ bundled: textOnlyPack });
    expect(app.getMessage().title).toBe("Ready for offline use");
    phone.expectExactClips(textOnlyPack);
  });
});

describe("a lapse", () => {
  it("pauses a running download until the user resumes it", async () => {
    app = await phone.launchApp();
    server.setFaults(() => ({ type: "hang" }));
    app.download.send({ type: "START" });
    await app.setPremium(false);
    jest.advanceTimersByTime(MAX_RETRY_DELAY_MS);
    expect(app.getStatus()).toBe("paused: user");
  });

  it("deletes nothing", async () => {
    app = await phone.launchWithDownload();
    await app.setPremium(false);
    expect((await phone.launchApp()).getStatus()).toBe("ready");
    phone.expectExactClips(firstPack);
  });

  it("activates a pending pack and leaves its clips on offer", async () => {
    app = await phone.launchWithDownload();
    await receivePack(newAudioPack);
    await app.setPremium(false);
    expect(app.getActiveVersion()).toBe(3);
    expect(app.getMessage().title).toBe("Update available");
    phone.expectExactClips(firstPack);
  });

  it("is not inferred from an entitlement that cannot be read", async () => {
    app = await phone.launchWithDownload();
    await receivePack(newAudioPack);
    phone.failStep("get alaverdi.entitlement");
    expect((await phone.launchApp()).getActiveVersion()).toBe(1);
  });
});
