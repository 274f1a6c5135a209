import { describeDatabaseError } from "@/server/database/database";

import { createDatabase, LOCAL_POSTGRES_URL, runStatement } from "../database";

const DATABASE_NAME = "alaverdi_development";

/** Returns `configuredUrl`, or creates a database on the local PostgreSQL. Prints one line if neither answers. */
export async function prepareDevelopmentDatabase(configuredUrl: string | undefined): Promise<string | undefined> {
  try {
    const databaseUrl = configuredUrl ?? (await createDatabase(LOCAL_POSTGRES_URL, DATABASE_NAME));
    await runStatement(databaseUrl, "SELECT 1");
    return databaseUrl;
  } catch (error) {
    console.warn(
      `Reports will not be stored: set DATABASE_URL to a running PostgreSQL (${describeDatabaseError(error)}).`,
    );
    return configuredUrl;
  }
}
