import fc from "fast-check";

import { commentSchema } from "@/lib/reports/schema";
import { createReportBody, postReport } from "@/test/report-requests";
import { type ServerProcess, startServerProcess } from "@/test/server-process";
import { createTestDatabase } from "@/test/test-database";

let database: Awaited<ReturnType<typeof createTestDatabase>>;
let server: ServerProcess;

beforeAll(async () => {
  database = await createTestDatabase();
  // This zone's historical offsets include seconds, which exposes any conversion through local time.
  server = await startServerProcess({ DATABASE_URL: database.url, REPORTS_PER_MINUTE: "1000", TZ: "Asia/Tbilisi" });
});

afterAll(async () => {
  await server.stop();
  await database.drop();
});

const selectRows = (id: string) => database.runQuery("SELECT * FROM reports WHERE id = $1", [id]);

async function storeReport(overrides: Record<string, unknown>) {
  const report = createReportBody(overrides);
  expect((await postReport(server.url, report)).status).toBe(201);
  return (await selectRows(report.id))[0];
}

describe("POST /reports", () => {
  it("has committed every field when it answers 201", async () => {
    const report = createReportBody({ email: "nino@example.com" });

    expect(await storeReport(report)).toEqual({
      id: report.id,
      target_kind: "phrase",
      target_id: "taxi-01",
      type: "translation",
      comment: report.comment,
      email: "nino@example.com",
      content_version: 1,
      install_id: report.installId,
      created_at: new Date(report.createdAt),
      received_at: expect.any(Date),
      resolved_at: null,
    });
  });

  it("stores a report without an e-mail address", async () => {
    expect(await storeReport({ email: undefined })).toMatchObject({ email: null });
  });

  it("acknowledges each concurrent retry and stores one row", async () => {
    const report = createReportBody();

    const responses = await Promise.all(Array.from({ length: 5 }, () => postReport(server.url, report)));

    expect(responses.map(({ status }) => status)).toEqual(Array(5).fill(201));
    expect(await selectRows(report.id)).toHaveLength(1);
  });

  it("does not overwrite a stored report", async () => {
    const report = createReportBody({ comment: "First comment" });
    await postReport(server.url, report);

    expect(await storeReport({ ...report, comment: "Second comment" })).toMatchObject({ comment: "First comment" });
  });

  it.each([
    ["5 emoji", "🍇".repeat(5)],
    ["500 emoji", "🍇".repeat(500)],
    ["500 Georgian letters", "ღ".repeat(500)],
    ["quotes, backslashes and placeholders", `It's "wrong"; \\u0000 $1 --`],
    ["control characters", "One\r\ntwo\t\u001b[2J\uffff"],
  ])("stores a comment of %s unchanged", async (_description, comment) => {
    expect(await storeReport({ comment })).toMatchObject({ comment });
  });

  it("stores a lone surrogate as the replacement character", async () => {
    expect(await storeReport({ comment: "Half \ud83c emoji" })).toMatchObject({ comment: "Half \ufffd emoji" });
  });

  it.each([
    "0000-01-01T00:00:00Z",
    "0001-01-01T00:00:00Z",
    "1900-01-01T00:00:00Z",
    "1970-01-01T00:00:00Z",
    "2027-01-08T10:00:00.123456789+23:59",
    "9999-12-31T23:59:59-12:00",
  ])("stores the instant %s from a phone with a wrong clock", async (createdAt) => {
    expect(await storeReport({ createdAt })).toMatchObject({ created_at: new Date(createdAt) });
  });

  it("accepts exactly the comments that the app's form accepts", async () => {
    const character = fc.oneof(
      fc.string({ unit: "binary", minLength: 1, maxLength: 1 }),
      fc.constantFrom("\0", "\ud83c", "\udf47", " ", "\n", "\\", "'", "ღ", "\ufeff"),
    );
    const property = fc.asyncProperty(fc.string({ unit: character, maxLength: 12 }), async (comment) => {
      const { status } = await postReport(server.url, createReportBody({ comment }));

      expect(status).toBe(commentSchema.safeParse(comment).success ? 201 : 400);
    });

    await fc.assert(property, { seed: 1, numRuns: 150 });
  });
});
