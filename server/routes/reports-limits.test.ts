import { sendRequest } from "@/test/http-request";
import { createReportBody, postReport } from "@/test/report-requests";
import { type ServerProcess, startServerProcess } from "@/test/server-process";

/** These servers have no database, so a report that passes every limit gets this status. */
const PASSED_STATUS = 503;

let server: ServerProcess;

describe("report validation", () => {
  beforeAll(async () => {
    server = await startServerProcess({ REPORTS_PER_MINUTE: "1000" });
  });

  afterAll(() => server.stop());

  it.each([
    ["id", "not a UUID", "42"],
    ["targetKind", "unknown", "topic"],
    ["targetId", "empty", ""],
    ["targetId", "NUL-terminated", "taxi\0"],
    ["type", "missing", undefined],
    ["comment", "4 emoji", "🍇".repeat(4)],
    ["comment", "4 Georgian letters", "ღორი"],
    ["comment", "4 letters and spaces", "   typo   "],
    ["comment", "501 emoji", "🍇".repeat(501)],
    ["comment", "501 Georgian letters", "ღ".repeat(501)],
    ["comment", "NUL-terminated", "Wrong word\0"],
    ["comment", "a number", 123_456],
    ["email", "without a domain", "nino@"],
    ["email", "followed by a second line", "nino@example.com\nBcc: x"],
    ["email", "255 characters long", `${"n".repeat(243)}@example.com`],
    ["contentVersion", "negative", -1],
    ["contentVersion", "fractional", 1.5],
    ["contentVersion", "beyond a 32-bit integer", 2 ** 31],
    ["installId", "null", null],
    ["createdAt", "30 February", "2027-02-30T10:00:00Z"],
    ["createdAt", "without a time zone", "2027-01-08T10:00:00"],
    ["createdAt", "a leap second", "2016-12-31T23:59:60Z"],
    ["createdAt", "in a six-digit year", "+275760-09-13T00:00:00Z"],
  ])("names %s when it is %s", async (field, _description, value) => {
    const response = await postReport(server.url, createReportBody({ [field]: value }));

    expect(response.parseJson()).toMatchObject({ statusCode: 400, fields: [field] });
  });

  it("names every invalid field with its reason", async () => {
    const response = await postReport(server.url, createReportBody({ comment: "Hm", email: "nino" }));

    expect(response.parseJson()).toEqual({
      statusCode: 400,
      message: expect.stringMatching(/^comment: .*at least 5.*; email: .*valid/),
      fields: ["comment", "email"],
    });
  });

  it.each(["", "{", "null", "[]", '"text"', '{"__proto__":{}}', Buffer.from([0x22, 0xff, 0x22])])(
    "answers the body %j with 400",
    async (body) => {
      expect((await postReport(server.url, body)).status).toBe(400);
    },
  );

  it("answers a form body with 415", async () => {
    const headers = { "content-type": "application/x-www-form-urlencoded" };

    expect((await postReport(server.url, "comment=wrong", headers)).status).toBe(415);
  });

  it.each([
    [16_384, PASSED_STATUS],
    [16_385, 413],
  ])("answers a body of %i bytes with %i", async (byteCount, status) => {
    expect((await postReport(server.url, JSON.stringify(createReportBody()).padEnd(byteCount))).status).toBe(status);
  });

  it("admits the longest comment with every character escaped", async () => {
    const body = JSON.stringify(createReportBody({ comment: "🍇".repeat(500) })).replaceAll("🍇", "\\ud83c\\udf47");

    expect((await postReport(server.url, body)).status).toBe(PASSED_STATUS);
  });
});

describe("the report rate limit", () => {
  afterEach(() => server.stop());

  async function startLimitedServer(trustedProxies = "") {
    server = await startServerProcess({ REPORTS_PER_MINUTE: "1", TRUSTED_PROXIES: trustedProxies });
  }

  async function postForwardedReport(forwardedFor: string) {
    return (await postReport(server.url, createReportBody(), { "x-forwarded-for": forwardedFor })).status;
  }

  it("answers with an uncached 429 and a time to retry", async () => {
    await startLimitedServer();
    await postReport(server.url);

    expect(await postReport(server.url)).toMatchObject({
      status: 429,
      headers: { "cache-control": "no-store", "retry-after": expect.stringMatching(/^\d+$/) },
    });
  });

  it("does not apply to audio", async () => {
    await startLimitedServer();
    const requestClip = () => sendRequest(server.url, `/audio/${"0".repeat(20)}.mp3`);
    await postReport(server.url);
    await requestClip();

    expect((await requestClip()).status).toBe(404);
  });

  it.each(["", "192.0.2.0/24"])("ignores X-Forwarded-For from a peer outside TRUSTED_PROXIES=%s", async (proxies) => {
    await startLimitedServer(proxies);
    await postForwardedReport("203.0.113.1");

    expect(await postForwardedReport("203.0.113.2")).toBe(429);
  });

  it("counts each client behind a chain of trusted proxies separately", async () => {
    await startLimitedServer("127.0.0.1, 192.0.2.0/24");
    await postForwardedReport("203.0.113.1, 192.0.2.7");

    expect(await postForwardedReport("203.0.113.2, 192.0.2.7")).toBe(PASSED_STATUS);
  });

  it("ignores an address that the client put before the proxy's entry", async () => {
    await startLimitedServer("127.0.0.1");
    await postForwardedReport("198.51.100.1, 203.0.113.1");

    expect(await postForwardedReport("198.51.100.2, 203.0.113.1")).toBe(429);
  });
});
