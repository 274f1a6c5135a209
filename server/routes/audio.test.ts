import { writeOutputFiles } from "@/scripts/content/files";
import { sendRequest } from "@/test/http-request";
import { type ServerProcess, startServerProcess } from "@/test/server-process";
import { createTemporaryDirectory } from "@/test/temporary-directory";

const HASH = "0123456789abcdef0123";
const PRIVATE_HASH = "f".repeat(20);
const FILE_BYTES = Buffer.from(Array.from({ length: 1000 }, (_, index) => index % 251));

let server: ServerProcess;

beforeAll(async () => {
  const directory = createTemporaryDirectory();
  writeOutputFiles(
    {
      [`content/audio/${HASH}.mp3`]: FILE_BYTES,
      [`content/archives/${HASH}.zip`]: FILE_BYTES,
      "content/audio/notes.txt": "private",
      [`${PRIVATE_HASH}.mp3`]: "private",
      [`${PRIVATE_HASH}.zip`]: "private",
    },
    directory,
  );
  server = await startServerProcess({ CONTENT_DIR: `${directory}/content` });
});

afterAll(() => server.stop());

describe.each([
  { route: "/audio", extension: "mp3", contentType: "audio/mpeg" },
  { route: "/audio/archive", extension: "zip", contentType: "application/zip" },
])("GET $route/:key", ({ route, extension, contentType }) => {
  const filePath = `${route}/${HASH}.${extension}`;
  const requestFile = (headers = {}) => sendRequest(server.url, filePath, { headers });

  it("serves the whole file", async () => {
    expect(await requestFile()).toMatchObject({
      status: 200,
      bytes: FILE_BYTES,
      headers: { "content-type": contentType, "accept-ranges": "bytes" },
    });
  });

  it.each([{}, { range: "bytes=0-9" }])("marks the response to %j as immutable", async (headers) => {
    expect((await requestFile(headers)).headers["cache-control"]).toBe("public, max-age=31536000, immutable");
  });

  it("gives the length in answer to HEAD", async () => {
    const response = await sendRequest(server.url, filePath, { method: "HEAD" });

    expect(response).toMatchObject({ status: 200, headers: { "content-length": "1000" } });
  });

  it("answers a revalidation with 304", async () => {
    const { etag } = (await requestFile()).headers;

    expect((await requestFile({ "if-none-match": etag })).status).toBe(304);
  });

  it.each([
    ["0-1", 0, 1],
    ["100-199", 100, 199],
    ["999-999", 999, 999],
    ["900-", 900, 999],
    ["-50", 950, 999],
    ["900-5000", 900, 999],
  ])("serves the range %s as bytes %i to %i", async (range, start, end) => {
    expect(await requestFile({ range: `bytes=${range}` })).toMatchObject({
      status: 206,
      bytes: FILE_BYTES.subarray(start, end + 1),
      headers: { "content-range": `bytes ${start}-${end}/1000` },
    });
  });

  it.each(["1000-", "20-10", "-0", `${"9".repeat(30)}-`])(
    "answers the range %s with an uncached 416",
    async (range) => {
      expect(await requestFile({ range: `bytes=${range}` })).toMatchObject({
        status: 416,
        headers: { "content-range": "bytes */1000", "cache-control": "no-store" },
      });
    },
  );

  it.each(["bytes=a-b", "bytes=-", "lines=0-1", "bytes=0-1,5-6"])("names the malformed range %s", async (range) => {
    expect((await requestFile({ range })).parseJson()).toMatchObject({ statusCode: 400, fields: ["range"] });
  });

  it("answers an unknown key with an uncached 404", async () => {
    const response = await sendRequest(server.url, `${route}/${"0".repeat(20)}.${extension}`);

    expect(response).toMatchObject({ status: 404, headers: { "cache-control": "no-store" } });
  });

  it.each([HASH, `${HASH}.wav`, `${HASH.toUpperCase()}.${extension}`, `${HASH}.${extension}%00`, "notes.txt"])(
    "states the expected format for the key %s",
    async (key) => {
      const response = await sendRequest(server.url, `${route}/${key}`);

      expect(response.parseJson()).toEqual({
        statusCode: 400,
        message: expect.stringContaining(`.${extension}`),
        fields: ["key"],
      });
    },
  );

  it.each([
    ["../../", 404],
    ["..%2f..%2f", 400],
    ["%2e%2e%2f%2e%2e%2f", 400],
    ["..%252f..%252f", 400],
    ["..%5c..%5c", 400],
  ])("does not leave the content directory by %s", async (prefix, status) => {
    expect((await sendRequest(server.url, `${route}/${prefix}${PRIVATE_HASH}.${extension}`)).status).toBe(status);
  });

  it("lets a page on another origin read Content-Range", async () => {
    expect((await requestFile({ origin: "http://localhost:8081", range: "bytes=0-9" })).headers).toMatchObject({
      "access-control-allow-origin": "*",
      "access-control-expose-headers": "content-range",
    });
  });
});
