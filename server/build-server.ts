import path from "node:path";

import fastifyCors from "@fastify/cors";
import fastifyRateLimit from "@fastify/rate-limit";
import fastifyStatic from "@fastify/static";
import fastify, { type FastifyInstance, LogController } from "fastify";

import { getContentLayout } from "./content-layout";
import { describeDatabaseError, openDatabase } from "./database/database";
import type { Environment } from "./environment";
import { HttpError, sendErrorResponse } from "./http-errors";
import { addAudioRoutes } from "./routes/audio";
import { addContentRoutes } from "./routes/content";
import { addReportRoutes } from "./routes/reports";

const BUILT_CONTENT_DIRECTORY = path.resolve(__dirname, "../build/content");
const REQUEST_TIMEOUT_MS = 30_000;
const PREFLIGHT_MAX_AGE_SECONDS = 86_400;

/** Builds the server without listening. */
export async function buildServer(environment: Environment): Promise<FastifyInstance> {
  const server = fastify({
    logger: { level: environment.LOG_LEVEL },
    // A request log would hold each user's address beside the phrases that they played.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: environment.TRUSTED_PROXIES ?? false,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // The default 503 bypasses the error handler, so a CDN could cache it.
    return503OnClosing: false,
    frameworkErrors: sendErrorResponse,
  });
  server.setErrorHandler(sendErrorResponse);
  server.setNotFoundHandler(() => {
    throw new HttpError(404, "Not found.");
  });
  await server.register(fastifyCors, { maxAge: PREFLIGHT_MAX_AGE_SECONDS, exposedHeaders: ["content-range"] });
  await server.register(fastifyRateLimit, { global: false });
  await server.register(fastifyStatic, { serve: false });

  const database = openDatabase(environment.DATABASE_URL);
  server.addHook("onListen", () =>
    database.applyMigrations().catch((error: unknown) => {
      server.log.warn(`POST /reports answers 503 until the database is available: ${describeDatabaseError(error)}`);
    }),
  );
  server.addHook("onClose", () => database.close());

  const layout = getContentLayout(environment.CONTENT_DIR ?? BUILT_CONTENT_DIRECTORY);
  addContentRoutes(server, layout);
  addAudioRoutes(server, layout);
  addReportRoutes(server, database, environment.REPORTS_PER_MINUTE);
  return server;
}
