import { generatePack } from "@/test/generated-pack";
import { setUpPackServer } from "@/test/pack-server";
import { createSimulatedPhone, setUpPhoneEnvironment } from "@/test/simulated-phone";

const firstPack = generatePack({ version: 1 });
const audioKeys = [...firstPack.clips.keys()];
const server = setUpPackServer(firstPack);
setUpPhoneEnvironment();
let phone;
let app;

beforeEach(() => {
  phone = createSimulatedPhone(server);
});

const getFileUri = (audioKey) => `${phone.disk.documentsUri}/audio/${audioKey}`;
const getStreamUrl = (audioKey) => `${server.getUrl()}/audio/${audioKey}`;

it("streams when nothing is downloaded", async () => {
  app = await phone.launchApp();
  expect(await app.resolveClipUri(audioKeys[0])).toBe(getStreamUrl(audioKeys[0]));
});

it("plays every clip of a ready download from its file, with no request", async () => {
  await phone.launchWithDownload();
  const fetchSpy = jest.spyOn(globalThis, "fetch");
  app = await phone.launchApp();
  expect(await Promise.all(audioKeys.map(app.resolveClipUri))).toEqual(audioKeys.map(getFileUri));
  expect(fetchSpy).not.toHaveBeenCalled();
});

it("finds the files after the documents directory moves", async () => {
  await phone.launchWithDownload();
  phone.disk.documentsUri = "file:///container-2/documents";
  app = await phone.launchApp();
  expect(app.getStatus()).toBe("ready");
  expect(await app.resolveClipUri(audioKeys[0])).toBe(`file:///container-2/documents/audio/${audioKeys[0]}`);
});

it("plays the stored clips of an unfinished download and streams the others", async () => {
  app = await phone.launchApp();
  phone.interceptStep("rename audio", 3, () => app.download.send({ type: "PAUSE" }));
  await app.sendAndWait({ type: "START" });
  const [storedKey] = phone.disk.audio.keys();
  const [missingKey] = phone.findMissingClips(firstPack);
  expect(await app.resolveClipUri(storedKey)).toBe(getFileUri(storedKey));
  expect(await app.resolveClipUri(missingKey)).toBe(getStreamUrl(missingKey));
});

describe("when a file of a ready download is gone", () => {
  let resolvedUri;

  beforeEach(async () => {
    app = await phone.launchWithDownload();
    phone.disk.audio.delete(audioKeys[0]);
    resolvedUri = await app.resolveClipUri(audioKeys[0]);
    await app.waitForIdle();
  });

  it("streams that clip", () => {
    expect(resolvedUri).toBe(getStreamUrl(audioKeys[0]));
  });

  it("leaves ready", () => {
    expect(app.getStatus()).toBe("failed: missing");
  });

  it("still plays the other clips from their files", async () => {
    expect(await app.resolveClipUri(audioKeys[1])).toBe(getFileUri(audioKeys[1]));
  });
});
