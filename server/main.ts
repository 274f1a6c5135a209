import { setTimeout } from "node:timers";

import closeWithGrace from "close-with-grace";

import { buildServer } from "./build-server";
import { readEnvironment } from "./environment";
import { runCommand } from "./run-command";

/** Requests in progress get this long to finish. A client resumes an archive download that is cut off. */
const DRAIN_TIMEOUT_MS = 5000;

runCommand(async () => {
  const environment = readEnvironment();
  const server = await buildServer(environment);
  closeWithGrace({ delay: 2 * DRAIN_TIMEOUT_MS }, async ({ err: error }) => {
    if (error) {
      server.log.error(error);
    }
    setTimeout(() => server.server.closeAllConnections(), DRAIN_TIMEOUT_MS).unref();
    await server.close();
  });
  await server.listen({ host: environment.HOST, port: environment.PORT });
});
