import { generatePack } from "@/test/generated-pack";
import { CAPTIVE_PORTAL } from "@/test/http-fault-proxy";
import { setUpPackServer } from "@/test/pack-server";
import { pollUntil } from "@/test/poll-until";
import { createSimulatedPhone, setUpPhoneEnvironment } from "@/test/simulated-phone";

import { PACK_FORMAT_VERSION } from "./schema";

const generateSmallPack = (version) => generatePack({ version, clipCount: version, clipBytes: 100 });
const firstPack = generateSmallPack(2);
const newerPack = generateSmallPack(3);
const server = setUpPackServer(firstPack);
setUpPhoneEnvironment();
let phone;
let app;

beforeEach(async () => {
  phone = createSimulatedPhone(server);
  app = await phone.launchApp();
});

async function receivePack(generated) {
  server.publishPack(generated);
  await app.checkForUpdate();
}

describe("a newer pack", () => {
  it("replaces the catalog and the phrasebook in one change", async () => {
    await app.packs.loadActivePack();
    const versionPairs = new Set();
    app.packs.subscribe(({ catalog, phrasebook }) => versionPairs.add(`${catalog.version}/${phrasebook.pack.version}`));
    await receivePack(newerPack);
    expect([...versionPairs]).toEqual(["2/2", "3/3"]);
  });

  it("is active, with its Georgian intact, at an offline launch", async () => {
    await receivePack(newerPack);
    server.goOffline();
    app = await phone.launchApp();
    expect(await app.packs.loadActivePack()).toEqual(newerPack.pack);
  });

  it("is fetched once by concurrent checks", async () => {
    server.publishPack(newerPack);
    await Promise.all([app.checkForUpdate(), app.checkForUpdate()]);
    expect(server.getRequestPaths()).toEqual(["/content/version", "/content/pack/3", "/content/version"]);
  });

  it("replaces the file of the pack before it", async () => {
    await receivePack(newerPack);
    await receivePack(generateSmallPack(10));
    expect([...phone.disk.packs.keys()]).toEqual(["10.json"]);
  });

  it("is deleted once a store update bundles a later one", async () => {
    await receivePack(newerPack);
    app = await phone.launchApp({ bundled: generateSmallPack(4) });
    expect(app.getActiveVersion()).toBe(4);
    expect(phone.disk.packs.size).toBe(0);
  });

  it("is fetched again after a kill during its write", async () => {
    phone.interceptStep("rename packs", 1, phone.killApp);
    void receivePack(newerPack);
    await pollUntil(phone.isKilled);
    app = await phone.launchApp();
    expect(app.getActiveVersion()).toBe(2);
    await app.checkForUpdate();
    expect(app.getActiveVersion()).toBe(3);
  });
});

it.each([1, 2])("does not fetch version %i when version 2 is active", async (version) => {
  await receivePack(generateSmallPack(version));
  expect(server.getRequestPaths()).toEqual(["/content/version"]);
  expect(app.getActiveVersion()).toBe(2);
});

it("does not activate an older pack", async () => {
  await app.packs.activatePack(generateSmallPack(1).pack);
  expect(app.getActiveVersion()).toBe(2);
});

it.each([
  ["/content/version", "a reset", { type: "refuse" }],
  ["/content/version", "a hotel's login page", CAPTIVE_PORTAL],
  ["/content/pack/3", "a hotel's login page", CAPTIVE_PORTAL],
  ["/content/pack/3", "a portal's JSON", { type: "respond", status: 200, body: '{"captive":true}' }],
  ["/content/pack/3", "status 500", { type: "respond", status: 500 }],
  ["/content/pack/3", "a cut body", { type: "cut", offset: 100 }],
  [
    "/content/pack/3",
    "another version",
    { type: "respond", status: 200, body: Buffer.from(JSON.stringify(firstPack.pack)) },
  ],
])("stores nothing when %s gives %s, and succeeds at the next check", async (faultyPath, _, fault) => {
  server.setFaults(({ path }) => (path === faultyPath ? fault : undefined));
  await expect(receivePack(newerPack)).rejects.toBeDefined();
  expect(app.getActiveVersion()).toBe(2);
  expect(phone.disk.packs.size).toBe(0);

  server.clearFaults();
  await app.checkForUpdate();
  expect(app.getActiveVersion()).toBe(3);
});

describe.each([
  ["a later format", { formatVersion: PACK_FORMAT_VERSION + 1 }],
  ["an audio key that is a path", { archiveEntries: [{ audioKey: "../clip.mp3", start: 0, end: 1 }] }],
])("a published pack with %s", (_, fields) => {
  beforeEach(() => expect(receivePack({ ...newerPack, pack: { ...newerPack.pack, ...fields } })).rejects.toBeDefined());

  it("is ignored, and not fetched again at the next launch", async () => {
    server.clearRequests();
    app = await phone.launchApp();
    await expect(app.checkForUpdate()).rejects.toThrow("Pack version 3 failed validation");
    expect(server.getRequestPaths()).toEqual(["/content/version"]);
    expect(app.getActiveVersion()).toBe(2);
  });

  it("does not block the next pack", async () => {
    await receivePack(generateSmallPack(4));
    expect(app.getActiveVersion()).toBe(4);
    expect([...phone.disk.packs.keys()]).toEqual(["4.json"]);
  });
});

it.each([
  ["is gone", () => phone.disk.packs.clear()],
  ["is truncated", () => phone.disk.packs.set("3.json", phone.disk.packs.get("3.json").slice(0, 100))],
  ["has an earlier format", () => phone.disk.packs.set("3.json", Buffer.from('{"version":3,"formatVersion":0}'))],
])("uses the bundled pack until the next check when the active pack's file %s", async (_, damageFile) => {
  await receivePack(newerPack);
  damageFile();
  app = await phone.launchApp();
  expect(await app.packs.loadActivePack()).toBe(firstPack.pack);

  await app.checkForUpdate();
  expect(app.getActiveVersion()).toBe(3);
});
