import { generatePack } from "@/test/generated-pack";
import { CAPTIVE_PORTAL } from "@/test/http-fault-proxy";
import { setUpPackServer } from "@/test/pack-server";
import { pollUntil } from "@/test/poll-until";
import { createSimulatedPhone, setUpPhoneEnvironment } from "@/test/simulated-phone";

import { STALL_TIMEOUT_MS } from "./archive-reader";
import { FIRST_RETRY_DELAY_MS } from "./download-setup";
import { MAX_PARALLEL_REQUESTS } from "./fetch-entries";

const firstPack = generatePack({ version: 1 });
const { archiveBytes } = firstPack;
const server = setUpPackServer(firstPack);
setUpPhoneEnvironment();
let phone;
let app;

beforeEach(async () => {
  phone = createSimulatedPhone(server);
  app = await phone.launchApp();
});

async function advanceAndWait(delayMs) {
  jest.advanceTimersByTime(delayMs);
  await app.waitForIdle();
}

/** Answers a range request from `bytes`, declaring `totalBytes` as the archive's size. */
function respondWithRange({ range }, bytes, totalBytes) {
  const [first, last] = range.match(/\d+/g).map(Number);
  const headers = { "content-range": `bytes ${first}-${last}/${totalBytes}` };
  return { type: "respond", status: 206, headers, body: bytes.subarray(first, last + 1) };
}

describe("a lost connection", () => {
  it.each([
    ["a reset", { type: "refuse" }],
    ["a body cut short", { type: "cut", offset: 100_000 }],
    ["an empty partial body", { type: "respond", status: 206 }],
    ["a hotel's login page", CAPTIVE_PORTAL],
    ["status 511", { type: "respond", status: 511 }],
    ["status 503", { type: "respond", status: 503 }],
  ])("pauses on %s and resumes by itself", async (_, fault) => {
    server.setFaults(() => fault);
    await app.sendAndWait({ type: "START" });
    expect(app.getStatus()).toBe("paused: connection");

    server.clearFaults();
    await advanceAndWait(FIRST_RETRY_DELAY_MS);
    expect(app.getStatus()).toBe("ready");
    phone.expectExactClips(firstPack);
  });

  it.each([
    ["before the headers", { type: "hang" }, 0],
    ["in the body", { type: "stall", offset: 50_000 }, MAX_PARALLEL_REQUESTS],
  ])("times out on a stall %s and resumes by itself", async (_, fault, storedClipCount) => {
    server.setFaults(() => fault);
    app.download.send({ type: "START" });
    await pollUntil(() => server.getArchiveRequests().length > 0 && phone.disk.audio.size === storedClipCount);
    await advanceAndWait(STALL_TIMEOUT_MS);
    expect(app.getStatus()).toBe("paused: connection");

    server.clearFaults();
    await advanceAndWait(FIRST_RETRY_DELAY_MS);
    phone.expectExactClips(firstPack);
  });

  it("times out on a body that ignores the abort signal, as on iOS", async () => {
    jest.spyOn(globalThis, "fetch").mockImplementation(async () => new Response(new ReadableStream(), { status: 206 }));
    app.download.send({ type: "START" });
    await pollUntil(() => fetch.mock.calls.length > 0);
    await advanceAndWait(STALL_TIMEOUT_MS);
    expect(app.getStatus()).toBe("paused: connection");
  });

  it("does not count a slow disk as a stall", async () => {
    // With two clips missing there is one request, which is idle during the write.
    phone.disk.audio = new Map([...firstPack.clips].slice(2));
    phone.interceptStep("write audio", 1, () => jest.advanceTimersByTime(2 * STALL_TIMEOUT_MS));
    await app.sendAndWait({ type: "START" });
    expect(app.getStatus()).toBe("ready");
  });

  it("doubles the delay between retries up to 15 s, and keeps its message meanwhile", async () => {
    server.goOffline();
    await app.sendAndWait({ type: "START" });
    for (const delayMs of [1000, 2000, 4000, 8000, 15_000, 15_000]) {
      jest.advanceTimersByTime(delayMs - 1);
      expect(app.getStatus()).toBe("paused: connection");
      jest.advanceTimersByTime(1);
      expect(app.getStatus()).toBe("downloading: connection");
      await app.waitForIdle();
    }
  });

  it("keeps the shortest retry delay while each attempt stores a clip", async () => {
    server.setFaults((request) => {
      const response = respondWithRange(request, archiveBytes, archiveBytes.length);
      return { ...response, body: response.body.subarray(0, 50_000) };
    });
    await app.sendAndWait({ type: "START" });
    for (let retryCount = 0; retryCount < 3; retryCount++) {
      const previousClipCount = phone.disk.audio.size;
      await advanceAndWait(FIRST_RETRY_DELAY_MS);
      expect(phone.disk.audio.size).toBeGreaterThan(previousClipCount);
    }
  });

  it("resumes without a delay on a network change or a return to the foreground", async () => {
    server.goOffline();
    await app.sendAndWait({ type: "START" });
    server.clearFaults();
    await app.sendAndWait({ type: "CONNECTION_CHANGED", isCellular: false });
    expect(app.getStatus()).toBe("ready");
  });
});

describe("a damaged archive", () => {
  it.each([
    ["an empty body", () => ({ type: "respond", status: 200 })],
    ["a short body", () => ({ type: "respond", status: 200, body: archiveBytes.subarray(0, 100_000) })],
    ["a short file on the server", (request) => respondWithRange(request, archiveBytes, 100_000)],
    ["status 416", () => ({ type: "respond", status: 416 })],
    [
      "a body of zeros",
      (request) => respondWithRange(request, new Uint8Array(archiveBytes.length), archiveBytes.length),
    ],
    ["a flipped byte", () => ({ type: "flip", offset: 1000 })],
  ])("fails on %s and stores none of it", async (_, selectFault) => {
    server.setFaults(selectFault);
    await app.sendAndWait({ type: "START" });
    expect(app.getStatus()).toBe("failed: damaged");
    expect(phone.disk.audio.size).toBe(0);
  });

  it("stays failed over time, a network change and a restart", async () => {
    server.setFaults(() => ({ type: "flip", offset: 1000 }));
    await app.sendAndWait({ type: "START" });
    app = await phone.launchApp();
    jest.advanceTimersByTime(60_000);
    expect(app.getStatus()).toBe("failed: damaged");
  });

  it("keeps the good clips for the retry", async () => {
    server.setFaults(() => ({ type: "flip", offset: 200_000 }));
    await app.sendAndWait({ type: "START" });
    const missingCount = phone.findMissingClips(firstPack).length;
    expect(missingCount).toBeLessThan(firstPack.clips.size);

    server.clearFaults();
    const steps = [];
    phone.onStep = (step) => steps.push(step);
    await app.sendAndWait({ type: "START" });
    expect(steps.filter((step) => step === "write audio")).toHaveLength(missingCount);
    phone.expectExactClips(firstPack);
  });
});

describe("a server with partial Range support", () => {
  it("gives the right files when a resume is answered with 200", async () => {
    phone.interceptStep("rename audio", 3, () => app.download.send({ type: "PAUSE" }));
    await app.sendAndWait({ type: "START" });
    server.setFaults(() => ({ type: "ignoreRange" }));
    await app.sendAndWait({ type: "START" });
    expect(app.getStatus()).toBe("ready");
    phone.expectExactClips(firstPack);
  });

  it("gives the right files when only one of the parallel requests is answered with 200", async () => {
    server.queueArchiveFaults(undefined, { type: "ignoreRange" });
    await app.sendAndWait({ type: "START" });
    expect(app.getStatus()).toBe("ready");
    phone.expectExactClips(firstPack);
  });

  it("has only one body read when every request is answered with 200", async () => {
    const fetchSpy = jest.spyOn(globalThis, "fetch");
    server.setFaults(() => ({ type: "ignoreRange" }));
    await app.sendAndWait({ type: "START" });
    const responses = await Promise.all(fetchSpy.mock.results.map(({ value }) => value));
    expect(responses.filter(({ bodyUsed }) => bodyUsed)).toHaveLength(1);
    phone.expectExactClips(firstPack);
  });

  it("may leave the archive's size out of Content-Range", async () => {
    server.setFaults((request) => respondWithRange(request, archiveBytes, "*"));
    await app.sendAndWait({ type: "START" });
    expect(app.getStatus()).toBe("ready");
  });
});
