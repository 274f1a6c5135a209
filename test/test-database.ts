import { randomUUID } from "node:crypto";

import { createDatabase, dropDatabase, LOCAL_POSTGRES_URL, runStatement } from "@/dev/database";
import { readEnvironment } from "@/server/environment";

/** Creates an empty database on the server of `DATABASE_URL`. */
export async function createTestDatabase() {
  const adminUrl = readEnvironment().DATABASE_URL ?? LOCAL_POSTGRES_URL;
  const name = `alaverdi_test_${randomUUID().replaceAll("-", "")}`;
  const url = await createDatabase(adminUrl, name);
  return {
    url,
    runQuery: (sql: string, parameters?: unknown[]) => runStatement(url, sql, parameters),
    drop: () => dropDatabase(adminUrl, name),
  };
}
