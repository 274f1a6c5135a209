import { randomUUID } from "node:crypto";

import { parse } from "csv-parse/sync";

import { TAXI_FILE } from "@/test/content-fixture";
import { ContentProject } from "@/test/content-project";
import { runEditorCli } from "@/test/editor-process";
import { createReportBody, postReport } from "@/test/report-requests";
import { type ServerProcess, startServerProcess } from "@/test/server-process";
import { createTestDatabase } from "@/test/test-database";

let database: Awaited<ReturnType<typeof createTestDatabase>>;
let server: ServerProcess;
let project: ContentProject;

beforeAll(async () => {
  database = await createTestDatabase();
  server = await startServerProcess({ DATABASE_URL: database.url, REPORTS_PER_MINUTE: "1000" });
  // The table exists once a report is acknowledged.
  await submitReport();
});

beforeEach(async () => {
  project = new ContentProject();
  await database.runQuery("DELETE FROM reports");
});

afterAll(async () => {
  await server.stop();
  await database.drop();
});

async function submitReport(overrides = {}) {
  const report = createReportBody(overrides);
  expect((await postReport(server.url, report)).status).toBe(201);
  return report;
}

function runReports(...args: string[]) {
  return runEditorCli(["reports", ...args], { ...project, environment: { DATABASE_URL: database.url } });
}

async function listRows(...args: string[]): Promise<Record<string, string>[]> {
  return parse((await runReports("list", "--csv", ...args)).stdout, { bom: true, columns: true });
}

async function listColumn(column: string, ...args: string[]) {
  return (await listRows(...args)).map((row) => row[column]);
}

describe("editor reports list", () => {
  it("is the default command and shows a comment beside the text that it concerns", async () => {
    await submitReport({ comment: "Too formal." });

    expect((await runReports()).stdout).toContain(
      "phrase taxi-01: სად არის ტაქსი? | Where is the taxi?\n  comment: Too formal.\n",
    );
  });

  it("finds the text of each kind of target, oldest report first", async () => {
    await submitReport({ targetKind: "word", targetId: "dzma" });
    await submitReport({ targetKind: "situation", targetId: "taxi" });
    await submitReport({ targetId: "withdrawn-01" });

    expect(await listColumn("targetText")).toEqual(["ძმა | brother", "Hailing a taxi", "(not in the current content)"]);
  });

  it("works while the content has an error", async () => {
    const { id } = await submitReport();
    project.editSource(TAXI_FILE, "ტაქსით", "Taxi");

    expect(await listColumn("id")).toEqual([id]);
  });

  it.each([
    ["--type", "audio"],
    ["--kind", "word"],
    ["--target", "dzma"],
  ])("filters by %s", async (option, value) => {
    await submitReport();
    const { id } = await submitReport({ type: "audio", targetKind: "word", targetId: "dzma" });

    expect(await listColumn("id", option, value)).toEqual([id]);
  });

  it("escapes the characters in a comment that a terminal would act on", async () => {
    await submitReport({ comment: "ღვინო 🍇\u001b[2J\u009b\r\n\u202eend" });

    expect((await runReports()).stdout).toContain("comment: ღვინო 🍇\\u001b[2J\\u009b\\u000d\\n\\u202eend\n");
  });

  it("names the missing setting in one line", async () => {
    expect(await runEditorCli(["reports"], project)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/^.*DATABASE_URL.*\n$/),
    });
  });
});

describe("editor reports list --csv", () => {
  it("keeps every field, with quotes, commas and line breaks", async () => {
    const report = await submitReport({ comment: 'Say "ღვინო",\nplease', email: "nino@example.com" });

    expect(await listRows()).toMatchObject([{ ...report, contentVersion: "1", status: "open" }]);
  });

  it("keeps a comment that looks like a formula as text", async () => {
    const comments = ["=1+2+3", "+1+2+3", "-1+2+3", "@SUM(1)"];
    for (const comment of comments) {
      await submitReport({ comment });
    }

    expect(await listColumn("comment")).toEqual(comments.map((comment) => `'${comment}`));
  });
});

describe("editor reports resolve", () => {
  it.each([
    ["open", ["Unresolved"]],
    ["resolved", ["Corrected"]],
    ["all", ["Unresolved", "Corrected"]],
  ])("leaves the list of %s reports as %j", async (status, comments) => {
    await submitReport({ comment: "Unresolved" });
    const { id } = await submitReport({ comment: "Corrected" });

    await runReports("resolve", id);

    expect(await listColumn("comment", "--status", status)).toEqual(comments);
  });

  it("resolves the known ids and names the others", async () => {
    const { id } = await submitReport();

    expect(await runReports("resolve", "42", id)).toEqual({
      exitCode: 1,
      stdout: "Resolved: 1\n",
      stderr: "Unknown report ids: 42\n",
    });
  });
});

describe("editor reports erase", () => {
  const installId = randomUUID();

  it.each([
    ["e-mail address in any case", "NINO@example.com"],
    ["install id", installId],
  ])("deletes all of one person's reports by %s", async (_description, person) => {
    await submitReport({ installId, email: "nino@example.com" });
    await submitReport({ installId });
    const { id } = await submitReport({ email: "giorgi@example.com" });

    expect((await runReports("erase", person)).stdout).toBe("Erased: 2\n");
    expect(await database.runQuery("SELECT id FROM reports")).toEqual([{ id }]);
  });

  it.each(["", "%"])("deletes nothing for %j", async (person) => {
    await submitReport();

    expect((await runReports("erase", person)).stdout).toBe("Erased: 0\n");
  });
});
