import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import * as z from "zod/mini";

export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
    /** The names of the invalid request fields. */
    readonly fields?: string[],
  ) {
    super(message);
  }
}

/** Validates one part of a request. Throws a 400 that names each invalid field. */
export function parseRequestPart<Data>(schema: z.ZodMiniType<Data>, value: unknown): Data {
  const result = z.safeParse(schema, value);
  if (result.success) {
    return result.data;
  }
  const issues = result.error.issues.map(({ path, message }) => ({ field: String(path[0] ?? "body"), message }));
  const summary = issues.map(({ field, message }) => `${field}: ${message}`).join("; ");
  throw new HttpError(400, summary, [...new Set(issues.map(({ field }) => field))]);
}

export function sendErrorResponse(error: FastifyError | HttpError, request: FastifyRequest, reply: FastifyReply): void {
  const statusCode = error.statusCode ?? 500;
  // The message of a 4xx can quote the request body, so only a 500 is logged.
  if (statusCode === 500) {
    request.log.error(error);
  }
  if ("headers" in error) {
    reply.headers(error.headers as Record<string, string>);
  }
  reply
    .code(statusCode)
    .header("cache-control", "no-store")
    .type("application/json")
    .send({
      statusCode,
      message: statusCode === 500 ? "Internal server error." : error.message,
      fields: error instanceof HttpError ? error.fields : undefined,
    });
}
