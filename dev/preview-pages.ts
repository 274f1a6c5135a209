import type { FastifyInstance } from "fastify";

import { PREVIEW_DIRECTORY } from "@/scripts/paths";

/** Serves the browser build beside the API. Every route of the app gets the same page. */
export function addPreviewPages(server: FastifyInstance): void {
  server.get<{ Params: { "*": string } }>("/*", (request, reply) => {
    const urlPath = request.params["*"];
    if (/^(audio|content)\//.test(urlPath)) {
      return reply.callNotFound();
    }
    return reply.sendFile(urlPath.includes(".") ? urlPath : "index.html", PREVIEW_DIRECTORY);
  });
}
