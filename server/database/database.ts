import path from "node:path";

import { Pool, type QueryResultRow } from "pg";

const TIMEOUT_MS = 4000;

export interface Database {
  /** Applies the pending migrations. After a failure, the next call tries again. */
  applyMigrations(): Promise<void>;
  /** Runs one statement in its own transaction, after the migrations, and resolves once it is committed. */
  runQuery<Row extends QueryResultRow>(sql: string, parameters: unknown[]): Promise<Row[]>;
  close(): Promise<void>;
}

/** Connects on first use and reconnects after an outage. Without `databaseUrl`, every query rejects. */
export function openDatabase(databaseUrl: string | undefined): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: TIMEOUT_MS,
    query_timeout: TIMEOUT_MS,
  });
  // Without listeners, a lost connection is an uncaught exception. The pool discards the client either way.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));
  let migrationPromise: Promise<void> | undefined;

  async function applyMigrations(): Promise<void> {
    if (databaseUrl === undefined) {
      throw new Error("DATABASE_URL is not set.");
    }
    migrationPromise ??= runMigrations(pool).catch((error: unknown) => {
      migrationPromise = undefined;
      throw error;
    });
    await migrationPromise;
  }

  return {
    applyMigrations,
    async runQuery<Row extends QueryResultRow>(sql: string, parameters: unknown[]) {
      await applyMigrations();
      return (await pool.query<Row>(sql, parameters)).rows;
    },
    close: () => pool.end(),
  };
}

/** Returns the message or code alone, because the `detail` of a PostgreSQL error can quote a row. */
export function describeDatabaseError(error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException;
  return message === "" ? String(code) : message;
}

async function runMigrations(pool: Pool): Promise<void> {
  const { runner } = await import("node-pg-migrate");
  const client = await pool.connect();
  try {
    await runner({
      dbClient: client,
      dir: path.join(__dirname, "migrations"),
      direction: "up",
      migrationsTable: "migrations",
      // Servers that start together apply the migrations one after another.
      advisoryLockMode: "wait",
      log: () => {},
    });
  } finally {
    // Closing the connection releases the advisory lock even after a failure.
    client.release(true);
  }
}
