import { spawnSync } from "node:child_process";

import { buildContent } from "@/scripts/content/build-content";
import { describeDatabaseError } from "@/server/database/database";
import { runCommand } from "@/server/run-command";

import { createTestDatabase } from "./test-database";

runCommand(async () => {
  await buildContent();
  const databaseError = await createTestDatabase().then((database) => database.drop(), describeDatabaseError);

  const commands = [
    `jest ${databaseError ? "--ignoreProjects database" : ""}`,
    `npm run --silent preview:build && playwright test ${databaseError ? "--grep-invert @database" : ""}`,
  ];
  const failedCommands = commands.filter(
    (command) => spawnSync(command, { shell: true, stdio: "inherit" }).status !== 0,
  );

  if (databaseError) {
    throw new Error(`The database tests did not run: set DATABASE_URL to a running PostgreSQL (${databaseError}).`);
  }
  if (failedCommands.length > 0) {
    throw new Error(`Failed: ${failedCommands.join("; ")}`);
  }
});
