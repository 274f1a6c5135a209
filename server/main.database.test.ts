import { Client } from "pg";

import { writeOutputFiles } from "@/scripts/content/files";
import { startDatabaseProxy } from "@/test/database-proxy";
import { sendRequest } from "@/test/http-request";
import { pollUntil } from "@/test/poll-until";
import { createReportBody, postReport } from "@/test/report-requests";
import { type ServerProcess, startServerProcess } from "@/test/server-process";
import { createTemporaryDirectory } from "@/test/temporary-directory";
import { createTestDatabase } from "@/test/test-database";

let database: Awaited<ReturnType<typeof createTestDatabase>>;
let proxy: Awaited<ReturnType<typeof startDatabaseProxy>>;
const servers: ServerProcess[] = [];

beforeEach(async () => {
  database = await createTestDatabase();
  proxy = await startDatabaseProxy(database.url);
});

afterEach(async () => {
  await Promise.all(servers.splice(0).map((server) => server.stop()));
  await proxy.stop();
  await database.drop();
});

async function startServer(settings = {}) {
  const server = await startServerProcess({ DATABASE_URL: proxy.url, ...settings });
  servers.push(server);
  return server;
}

/** Starts a server and stores one report, which applies the migrations and leaves a pooled connection. */
async function startConnectedServer() {
  const server = await startServer();
  expect((await postReport(server.url)).status).toBe(201);
  return server;
}

/** Posts a report, and resolves once its INSERT is waiting for a table lock that `releaseLock` releases. */
async function postBlockedReport(server: ServerProcess) {
  const client = new Client(database.url);
  await client.connect();
  await client.query("BEGIN; LOCK TABLE reports");
  const response = postReport(server.url);
  const waitingLocksSql = `SELECT 1 FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))`;
  await pollUntil(async () => (await client.query(waitingLocksSql)).rows.length > 0);
  return { response, releaseLock: () => client.end() };
}

describe("a database outage", () => {
  it("does not stop audio", async () => {
    const clipPath = `audio/${"0".repeat(20)}.mp3`;
    const contentDirectory = createTemporaryDirectory();
    writeOutputFiles({ [clipPath]: "clip" }, contentDirectory);
    proxy.setMode("cut");
    const server = await startServer({ CONTENT_DIR: contentDirectory });

    expect((await sendRequest(server.url, `/${clipPath}`)).status).toBe(200);
  });

  describe.each(["cut", "stalled"] as const)("with connections %s", (mode) => {
    it("from startup gives 503 until the database returns", async () => {
      proxy.setMode(mode);
      const server = await startServer();
      expect((await postReport(server.url)).status).toBe(503);

      proxy.setMode("forwarding");

      expect((await postReport(server.url)).status).toBe(201);
    });

    it("after startup gives 503 until the database returns", async () => {
      const server = await startConnectedServer();
      proxy.setMode(mode);
      expect((await postReport(server.url)).status).toBe(503);

      proxy.setMode("forwarding");

      expect((await postReport(server.url)).status).toBe(201);
    });
  });

  it("during an INSERT is not acknowledged", async () => {
    const { response, releaseLock } = await postBlockedReport(await startConnectedServer());

    proxy.setMode("cut");
    await releaseLock();

    expect((await response).status).toBe(503);
  });
});

describe("two servers that start together on an empty database", () => {
  it("both accept a report and store it once", async () => {
    const report = createReportBody();

    const responses = await Promise.all([1, 2].map(async () => postReport((await startServer()).url, report)));

    expect(responses.map(({ status }) => status)).toEqual([201, 201]);
    expect(await database.runQuery("SELECT id FROM reports")).toEqual([{ id: report.id }]);
  });
});

describe("shutdown", () => {
  it("finishes a report in progress", async () => {
    const server = await startConnectedServer();
    const { response, releaseLock } = await postBlockedReport(server);

    const exitCode = server.stop();
    await pollUntil(async () => (await sendRequest(server.url, "/").catch(() => undefined)) === undefined);
    await releaseLock();

    expect((await response).status).toBe(201);
    expect(await exitCode).toBe(0);
  });
});

describe("the log", () => {
  it("holds no comment or e-mail address of a stored, invalid or failed report", async () => {
    const privateFields = { comment: "Confidential comment", email: "confidential@example.com" };
    const server = await startServer();
    await postReport(server.url, createReportBody(privateFields));
    await postReport(server.url, createReportBody({ ...privateFields, id: "confidential" }));
    await postReport(server.url, JSON.stringify(privateFields).slice(0, -1));
    // PostgreSQL quotes the whole row in the detail of a constraint violation.
    await database.runQuery("ALTER TABLE reports ADD CHECK (false) NOT VALID");
    await postReport(server.url, createReportBody(privateFields));
    await server.stop();

    expect(server.logs).toContain("Storing report");
    expect(server.logs).not.toMatch(/confidential/i);
  });
});
