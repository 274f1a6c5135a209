import type { FastifyInstance } from "fastify";
import * as z from "zod/mini";

import { ARCHIVE_KEY_PATTERN, AUDIO_KEY_PATTERN } from "@/lib/pack/keys";

import type { ContentLayout } from "../content-layout";
import { parseRequestPart } from "../http-errors";

const headersSchema = z.object({
  range: z.optional(z.string().check(z.regex(/^bytes=(\d+-\d*|-\d+)$/, "Expected one range, as in bytes=0-1023."))),
});

export function addAudioRoutes(server: FastifyInstance, layout: ContentLayout): void {
  addFileRoute(server, "/audio/:key", AUDIO_KEY_PATTERN, layout.audioDirectory);
  addFileRoute(server, "/audio/archive/:key", ARCHIVE_KEY_PATTERN, layout.archiveDirectory);
}

function addFileRoute(server: FastifyInstance, url: string, keyPattern: RegExp, directory: string): void {
  const paramsSchema = z.object({ key: z.string().check(z.regex(keyPattern)) });
  server.get(url, (request, reply) => {
    const { key } = parseRequestPart(paramsSchema, request.params);
    parseRequestPart(headersSchema, request.headers);
    return reply.sendFile(key, directory, { maxAge: "365d", immutable: true });
  });
}
