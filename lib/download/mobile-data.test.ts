import { generatePack } from "@/test/generated-pack";
import { setUpPackServer } from "@/test/pack-server";
import { createSimulatedPhone, setUpPhoneEnvironment } from "@/test/simulated-phone";

import { FIRST_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS } from "./download-setup";

const CELLULAR = { type: "CONNECTION_CHANGED", isCellular: true };
const NOT_CELLULAR = { type: "CONNECTION_CHANGED", isCellular: false };

const firstPack = generatePack({ version: 1, clipCount: 40 });
const server = setUpPackServer(firstPack);
setUpPhoneEnvironment();
let phone;
let app;

beforeEach(async () => {
  phone = createSimulatedPhone(server);
  app = await phone.launchApp();
});

describe("a download that moves from Wi-Fi to mobile data", () => {
  let fetchSpy;

  beforeEach(async () => {
    phone.interceptStep("rename audio", 3, () => app.download.send(CELLULAR));
    await app.sendAndWait({ type: "START" });
    fetchSpy = jest.spyOn(globalThis, "fetch");
  });

  it("makes no request without consent", async () => {
    jest.advanceTimersByTime(MAX_RETRY_DELAY_MS);
    await app.sendAndWait(CELLULAR);
    await app.sendAndWait({ type: "START" });
    expect(app.getStatus()).toBe("paused: cellular");
    expect(fetchSpy).not.toHaveBeenCalled();
  });

  it("completes with consent", async () => {
    await app.sendAndWait({ type: "ALLOW_CELLULAR" });
    expect(app.getStatus()).toBe("ready");
  });

  it("completes by itself back on Wi-Fi", async () => {
    await app.sendAndWait(NOT_CELLULAR);
    expect(app.getStatus()).toBe("ready");
  });

  it("retries on Wi-Fi that does not work at first", async () => {
    server.goOffline();
    await app.sendAndWait(NOT_CELLULAR);
    server.clearFaults();
    jest.advanceTimersByTime(FIRST_RETRY_DELAY_MS);
    await app.waitForIdle();
    expect(app.getStatus()).toBe("ready");
  });

  it("does not ask again when the signal drops and returns", async () => {
    const reasons = new Set();
    app.download.subscribe(({ context }) => reasons.add(context.reason));
    server.goOffline();
    await app.sendAndWait(NOT_CELLULAR);
    await app.sendAndWait(CELLULAR);
    expect([...reasons]).toEqual(["cellular"]);
  });

  it("still waits for consent after a restart", async () => {
    app = await phone.launchApp({ isCellular: true });
    expect(app.getStatus()).toBe("paused: cellular");
    expect(fetchSpy).not.toHaveBeenCalled();
  });

  it("neither asks nor fetches after a restart until the network is known", async () => {
    app = await phone.launchApp({ isCellular: null });
    jest.advanceTimersByTime(MAX_RETRY_DELAY_MS);
    await app.waitForIdle();
    expect(app.getStatus()).toBe("paused: connection");
    expect(fetchSpy).not.toHaveBeenCalled();
  });

  it("keeps its consent across a restart", async () => {
    phone.interceptStep("rename audio", 1, phone.killApp);
    await app.sendAndWait({ type: "ALLOW_CELLULAR" });
    app = await phone.launchApp({ isCellular: true });
    await app.waitForIdle();
    expect(app.getStatus()).toBe("ready");
  });

  it("keeps its consent for a retry", async () => {
    phone.failStep("write audio");
    await app.sendAndWait({ type: "ALLOW_CELLULAR" });
    phone.clearFaults();
    await app.sendAndWait({ type: "START" });
    expect(app.getStatus()).toBe("ready");
  });

  it("does not pass its consent on to an update", async () => {
    await app.sendAndWait({ type: "ALLOW_CELLULAR" });
    server.publishPack(generatePack({ version: 2, clipCount: 40, changedIndexes: [0] }));
    await app.checkForUpdate();
    app.download.send(NOT_CELLULAR);
    app.download.send({ type: "START" });
    await app.sendAndWait(CELLULAR);
    expect(app.getStatus()).toBe("paused: cellular");
  });
});

it("treats a start on mobile data as consent", async () => {
  app.download.send(CELLULAR);
  await app.sendAndWait({ type: "START" });
  expect(app.getStatus()).toBe("ready");
});

it("asks, with the remaining size, when an app killed on Wi-Fi is launched on mobile data", async () => {
  phone.interceptStep("rename audio", 1, phone.killApp);
  await app.sendAndWait({ type: "START" });
  app = await phone.launchApp({ isCellular: true });
  expect(app.getStatus()).toBe("paused: cellular");
  expect(app.getContext()).toMatchObject({ bytesDone: 0, bytesTotal: firstPack.pack.audioArchiveBytes });
});

it("asks when a download that failed on Wi-Fi is retried on mobile data", async () => {
  phone.failStep("write audio");
  await app.sendAndWait({ type: "START" });
  app.download.send(CELLULAR);
  await app.sendAndWait({ type: "START" });
  expect(app.getStatus()).toBe("paused: cellular");
});

it("asks when a download that was paused on Wi-Fi is resumed on mobile data", async () => {
  app.download.send({ type: "START" });
  app.download.send({ type: "PAUSE" });
  app.download.send(CELLULAR);
  await app.sendAndWait({ type: "START" });
  expect(app.getStatus()).toBe("paused: cellular");
});
