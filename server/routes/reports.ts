import type { FastifyInstance } from "fastify";

import { reportSchema } from "@/lib/reports/schema";

import { type Database, describeDatabaseError } from "../database/database";
import { insertReport } from "../database/reports";
import { HttpError, parseRequestPart } from "../http-errors";

/** The largest valid report is under 9 kB, with every character escaped. */
const MAX_BODY_BYTES = 16 * 1024;

export function addReportRoutes(server: FastifyInstance, database: Database, reportsPerMinute: number): void {
  const options = {
    bodyLimit: MAX_BODY_BYTES,
    config: { rateLimit: { max: reportsPerMinute, timeWindow: "1 minute" } },
  };

  server.post("/reports", options, async (request, reply) => {
    const report = parseRequestPart(reportSchema, request.body);
    try {
      await insertReport(database, report);
    } catch (error) {
      request.log.warn(`Storing report ${report.id} failed: ${describeDatabaseError(error)}`);
      throw new HttpError(503, "The database is unavailable. Retry later.");
    }
    return reply.code(201).send({ id: report.id });
  });
}
