import { rmSync } from "node:fs";
import { gunzipSync, gzipSync } from "node:zlib";

import { writeOutputFiles } from "@/scripts/content/files";
import { sendRequest } from "@/test/http-request";
import { type ServerProcess, startServerProcess } from "@/test/server-process";
import { createTemporaryDirectory } from "@/test/temporary-directory";

const CONTENT_VERSION = {
  version: 3,
  publishedAt: "2027-01-08T00:00:00.000Z",
  audioArchiveBytes: 1000,
  audioArchiveKey: "0123456789abcdef0123.zip",
};

const contentDirectory = createTemporaryDirectory();
let server: ServerProcess;

beforeAll(async () => {
  server = await startServerProcess({ CONTENT_DIR: contentDirectory });
});

beforeEach(() => {
  const packFiles = [2, 3, 4].map((version) => [`packs/${version}.json.gz`, gzipSync(JSON.stringify({ version }))]);
  writeOutputFiles(
    { "version.json": JSON.stringify(CONTENT_VERSION), ...Object.fromEntries(packFiles) },
    contentDirectory,
  );
});

afterAll(() => server.stop());

describe("GET /content/version", () => {
  const requestVersion = () => sendRequest(server.url, "/content/version");

  it("describes the published pack", async () => {
    expect((await requestVersion()).parseJson()).toEqual(CONTENT_VERSION);
  });

  it("is never cached", async () => {
    expect((await requestVersion()).headers["cache-control"]).toBe("no-store");
  });

  it("answers 404 before the first publication", async () => {
    rmSync(contentDirectory, { recursive: true });

    expect((await requestVersion()).parseJson()).toEqual({ statusCode: 404, message: "No content is published." });
  });

  it("answers a damaged version file with an uncached 500 that reveals nothing", async () => {
    writeOutputFiles({ "version.json": "{" }, contentDirectory);

    const response = await requestVersion();

    expect(response.headers["cache-control"]).toBe("no-store");
    expect(response.parseJson()).toEqual({ statusCode: 500, message: "Internal server error." });
  });
});

describe("GET /content/pack/:version", () => {
  const requestPack = (version: number | string, headers = {}) =>
    sendRequest(server.url, `/content/pack/${version}`, { headers });

  it.each(["gzip", "br, gzip, deflate", "br;q=1.0, gzip;q=0.9"])(
    "compresses for Accept-Encoding: %s",
    async (value) => {
      const response = await requestPack(3, { "accept-encoding": value });

      expect(response.headers["content-encoding"]).toBe("gzip");
      expect(String(gunzipSync(response.bytes))).toBe('{"version":3}');
    },
  );

  it.each([{}, { "accept-encoding": "identity" }, { "accept-encoding": "gzip;q=0, identity" }])(
    "sends plain JSON for the headers %j",
    async (headers) => {
      const response = await requestPack(3, headers);

      expect(response.headers["content-encoding"]).toBeUndefined();
      expect(response.parseJson()).toEqual({ version: 3 });
    },
  );

  it("is immutable for each encoding", async () => {
    expect((await requestPack(3)).headers).toMatchObject({
      "cache-control": "public, max-age=31536000, immutable",
      vary: "accept-encoding",
    });
  });

  it("serves an older version", async () => {
    expect((await requestPack(2)).parseJson()).toEqual({ version: 2 });
  });

  it.each([
    ["a version without a file", 1],
    ["a version whose publication is unfinished", 4],
  ])("answers %s with an uncached 404", async (_description, version) => {
    expect(await requestPack(version)).toMatchObject({ status: 404, headers: { "cache-control": "no-store" } });
  });

  it.each(["latest", "-1", "2.5", "3e0", "9999999999", "..%2fversion.json"])(
    "rejects the version %s",
    async (version) => {
      expect((await requestPack(version)).parseJson()).toMatchObject({ statusCode: 400, fields: ["version"] });
    },
  );
});
