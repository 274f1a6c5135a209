import { Client, escapeIdentifier } from "pg";

/** The login of a default local PostgreSQL, for development and tests when `DATABASE_URL` is not set. */
export const LOCAL_POSTGRES_URL = "postgres://postgres:postgres@localhost:5432/postgres";

const CONNECTION_TIMEOUT_MS = 3000;

/** Runs one statement on a new connection to `databaseUrl`, and returns its rows. */
export async function runStatement(databaseUrl: string, sql: string, parameters: unknown[] = []): Promise<unknown[]> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect();
  try {
    return (await client.query<object>(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

/** Creates the database `name` on the server of `adminUrl` unless it exists, and returns its URL. */
export async function createDatabase(adminUrl: string, name: string): Promise<string> {
  const rows = await runStatement(adminUrl, "SELECT 1 FROM pg_database WHERE datname = $1", [name]);
  if (rows.length === 0) {
    await runStatement(adminUrl, `CREATE DATABASE ${escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE template0`);
  }
  const databaseUrl = new URL(adminUrl);
  databaseUrl.pathname = name;
  return databaseUrl.href;
}

export async function dropDatabase(adminUrl: string, name: string): Promise<void> {
  await runStatement(adminUrl, `DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`);
}
