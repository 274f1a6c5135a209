import { expect, test as base } from "@playwright/test";

import { startPreviewServer } from "@/test/preview-server";
import { createTestDatabase } from "@/test/test-database";

import { installAudioProbe } from "./audio-probe";

export { expect };

/** Each test gets its own real server, and fails on an uncaught error in the page. */
export const test = base.extend<{ serverSettings: Parameters<typeof startPreviewServer>[0] }>({
  serverSettings: {},

  baseURL: async ({ serverSettings }, use) => {
    const server = await startPreviewServer(serverSettings);
    await use(server.url);
    await server.stop();
  },

  page: async ({ page }, use) => {
    const pageErrors: string[] = [];
    page.on("pageerror", (error) => pageErrors.push(error.message));
    await installAudioProbe(page);
    await use(page);
    expect(pageErrors).toEqual([]);
  },
});

/** Adds an empty PostgreSQL database behind the server. Tag such a test `@database`. */
export const databaseTest = test.extend<{ database: Awaited<ReturnType<typeof createTestDatabase>> }>({
  database: async ({}, use) => {
    const database = await createTestDatabase();
    await use(database);
    await database.drop();
  },
  serverSettings: ({ database }, use) => use({ DATABASE_URL: database.url }),
});
