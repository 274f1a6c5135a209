import { addPreviewPages } from "@/dev/preview-pages";
import { buildServer } from "@/server/build-server";
import { type Environment, readEnvironment } from "@/server/environment";

/** Starts the real server with the browser build on a free loopback port. By default it has no database. */
export async function startPreviewServer(settings: Partial<Environment> = {}) {
  const server = await buildServer({
    ...readEnvironment(),
    DATABASE_URL: undefined,
    CONTENT_DIR: undefined,
    LOG_LEVEL: "error",
    ...settings,
  });
  addPreviewPages(server);
  return {
    url: await server.listen({ host: "127.0.0.1", port: 0 }),
    async stop() {
      server.server.close();
      server.server.closeAllConnections();
      await server.close();
    },
  };
}
