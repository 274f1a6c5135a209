import { once } from "node:events";
import { get } from "node:http";

import { writeOutputFiles } from "@/scripts/content/files";
import { sendRequest } from "@/test/http-request";
import { postReport } from "@/test/report-requests";
import { type ServerProcess, startServerProcess } from "@/test/server-process";
import { createTemporaryDirectory } from "@/test/temporary-directory";

let server: ServerProcess;

describe("a server without a database", () => {
  beforeAll(async () => {
    server = await startServerProcess();
  });

  afterAll(() => server.stop());

  it("answers a report with an uncached 503", async () => {
    expect(await postReport(server.url)).toMatchObject({ status: 503, headers: { "cache-control": "no-store" } });
  });

  it.each([
    ["GET", "/", 404],
    ["GET", "/version.json", 404],
    ["GET", "/reports", 404],
    ["DELETE", "/reports", 404],
    ["PUT", "/content/version", 404],
    ["GET", "/audio/", 400],
    ["GET", "/audio/%E0%A4%A", 400],
    ["GET", `/audio/${"a".repeat(101)}`, 414],
  ])("answers %s %s with an uncached JSON %i", async (method, path, statusCode) => {
    const response = await sendRequest(server.url, path, { method });

    expect(response).toMatchObject({ status: statusCode, headers: { "cache-control": "no-store" } });
    expect(response.parseJson()).toMatchObject({ statusCode });
  });

  it("allows a page on another origin to post a report", async () => {
    const headers = {
      origin: "http://localhost:8081",
      "access-control-request-method": "POST",
      "access-control-request-headers": "content-type",
    };

    expect(await sendRequest(server.url, "/reports", { method: "OPTIONS", headers })).toMatchObject({
      status: 204,
      headers: { "access-control-allow-origin": "*", "access-control-allow-headers": "content-type" },
    });
  });
});

describe("the server process", () => {
  afterEach(() => server?.stop());

  it.each([
    ["PORT", "http"],
    ["DATABASE_URL", "localhost"],
    ["REPORTS_PER_MINUTE", "0"],
    ["TRUSTED_PROXIES", "1"],
    ["TRUSTED_PROXIES", "true"],
  ])("exits with one line for %s=%s", async (name, value) => {
    await expect(startServerProcess({ [name]: value })).rejects.toThrow(new RegExp(`code 1: ${name}: .+\n$`));
  });

  it("logs only its address and the missing setting at startup", async () => {
    server = await startServerProcess();
    await sendRequest(server.url, "/content/version");
    await server.stop();

    expect(server.logs.trim().split("\n")).toEqual([
      expect.stringContaining(server.url),
      expect.stringContaining("DATABASE_URL is not set"),
    ]);
  });

  it.each(["SIGTERM", "SIGINT"] as const)("exits with code 0 on %s", async (signal) => {
    server = await startServerProcess();

    expect(await server.stop(signal)).toBe(0);
  });

  it("exits with code 0 although a client has stopped reading a download", async () => {
    const archiveKey = `${"0".repeat(20)}.zip`;
    const contentDirectory = createTemporaryDirectory();
    writeOutputFiles({ [`archives/${archiveKey}`]: Buffer.alloc(32_000_000) }, contentDirectory);
    server = await startServerProcess({ CONTENT_DIR: contentDirectory });
    const [response] = await once(get(`${server.url}/audio/archive/${archiveKey}`), "response");

    const exitCode = await server.stop();
    response.destroy();

    expect(exitCode).toBe(0);
  });
});
