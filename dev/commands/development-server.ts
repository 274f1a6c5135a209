import type { FastifyInstance } from "fastify";

import { buildContent } from "@/scripts/content/build-content";
import { buildServer } from "@/server/build-server";
import type { Environment } from "@/server/environment";

import { prepareDevelopmentDatabase } from "./development-database";

/** Builds the real server on the freshly built content. */
export async function buildDevelopmentServer(environment: Environment): Promise<FastifyInstance> {
  return buildServer({
    ...environment,
    CONTENT_DIR: await buildContent(),
    DATABASE_URL: await prepareDevelopmentDatabase(environment.DATABASE_URL),
    LOG_LEVEL: "error",
  });
}
