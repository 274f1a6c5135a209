import { randomUUID } from "node:crypto";

import type { Report } from "@/lib/reports/schema";

import { sendRequest } from "./http-request";

/** Returns a valid body for `POST /reports` with new ids, changed by `overrides`, which may be invalid. */
export function createReportBody(overrides: Record<string, unknown> = {}): Report {
  return {
    id: randomUUID(),
    targetKind: "phrase",
    targetId: "taxi-01",
    type: "translation",
    comment: "The translation is wrong.",
    contentVersion: 1,
    installId: randomUUID(),
    createdAt: "2027-01-08T10:00:00.000Z",
    ...overrides,
  };
}

/** Posts `body` to `/reports`: a string or a buffer as it is, and any other value as JSON. */
export function postReport(
  serverUrl: string,
  body: unknown = createReportBody(),
  headers: Record<string, string> = {},
) {
  return sendRequest(serverUrl, "/reports", {
    method: "POST",
    headers: { "content-type": "application/json", ...headers },
    body: typeof body === "string" || Buffer.isBuffer(body) ? body : JSON.stringify(body),
  });
}
