import { readFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import { gunzip } from "node:zlib";

import type { FastifyInstance } from "fastify";
import * as z from "zod/mini";

import { type ContentVersion, contentVersionSchema } from "@/lib/pack/schema";

import { type ContentLayout, getPackFileName } from "../content-layout";
import { HttpError, parseRequestPart } from "../http-errors";

/** Matches "gzip" in Accept-Encoding, unless its weight is zero. */
const ACCEPTS_GZIP_PATTERN = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/;

const paramsSchema = z.object({ version: z.string().check(z.regex(/^\d{1,9}$/, "Expected an integer.")) });

export function addContentRoutes(server: FastifyInstance, layout: ContentLayout): void {
  // The file is read on each request, so a published pack is live without a restart.
  async function readContentVersion(): Promise<ContentVersion> {
    const bytes = await readContentFile(layout.versionFile, "No content is published.");
    return contentVersionSchema.parse(JSON.parse(bytes.toString()));
  }

  server.get("/content/version", async (_request, reply) => {
    return reply.header("cache-control", "no-store").send(await readContentVersion());
  });

  server.get("/content/pack/:version", async (request, reply) => {
    const version = Number(parseRequestPart(paramsSchema, request.params).version);
    const notFoundMessage = `Pack version ${version} is not published.`;
    // An interrupted publication leaves a pack file that the next one may overwrite, so it must not be cached.
    if (version > (await readContentVersion()).version) {
      throw new HttpError(404, notFoundMessage);
    }
    const compressedPack = await readContentFile(
      path.join(layout.packDirectory, getPackFileName(version)),
      notFoundMessage,
    );
    reply
      .type("application/json")
      .headers({ "cache-control": "public, max-age=31536000, immutable", vary: "accept-encoding" });
    return ACCEPTS_GZIP_PATTERN.test(request.headers["accept-encoding"] ?? "")
      ? reply.header("content-encoding", "gzip").send(compressedPack)
      : reply.send(await promisify(gunzip)(compressedPack));
  });
}

async function readContentFile(filePath: string, notFoundMessage: string): Promise<Buffer> {
  try {
    return await readFile(filePath);
  } catch (error) {
    throw (error as NodeJS.ErrnoException).code === "ENOENT" ? new HttpError(404, notFoundMessage) : error;
  }
}
