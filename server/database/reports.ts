import type { Report } from "@/lib/reports/schema";

import type { Database } from "./database";

export type StoredReport = Omit<Report, "email" | "createdAt"> & {
  email: string | null;
  createdAt: Date;
  receivedAt: Date;
  status: "open" | "resolved";
};

export interface ReportFilter {
  status: StoredReport["status"] | "all";
  type?: Report["type"];
  kind?: Report["targetKind"];
  target?: string;
}

/** Stores `report` unless its id is stored, so that a retry after a lost response adds no row. */
export async function insertReport(database: Database, report: Report): Promise<void> {
  const { id, targetKind, targetId, type, comment, email, contentVersion, installId, createdAt } = report;
  await database.runQuery(
    `INSERT INTO reports (id, target_kind, target_id, type, comment, email, content_version, install_id, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, to_timestamp($9))
     ON CONFLICT (id) DO NOTHING`,
    [id, targetKind, targetId, type, comment, email, contentVersion, installId, Date.parse(createdAt) / 1000],
  );
}

/** Returns the reports that match `filter`, oldest first. */
export function listReports(database: Database, filter: ReportFilter): Promise<StoredReport[]> {
  return database.runQuery(
    `SELECT id, target_kind AS "targetKind", target_id AS "targetId", type, comment, email,
            content_version AS "contentVersion", install_id AS "installId", created_at AS "createdAt",
            received_at AS "receivedAt", CASE WHEN resolved_at IS NULL THEN 'open' ELSE 'resolved' END AS status
     FROM reports
     WHERE ($1 = 'all' OR (resolved_at IS NULL) = ($1 = 'open'))
       AND type = coalesce($2, type)
       AND target_kind = coalesce($3, target_kind)
       AND target_id = coalesce($4, target_id)
     ORDER BY received_at, id`,
    [filter.status, filter.type, filter.kind, filter.target],
  );
}

/** Marks the reports with `ids` as resolved, and returns the ids that exist. */
export async function resolveReports(database: Database, ids: string[]): Promise<string[]> {
  const rows = await database.runQuery<{ id: string }>(
    "UPDATE reports SET resolved_at = coalesce(resolved_at, now()) WHERE id::text = ANY($1) RETURNING id",
    [ids],
  );
  return rows.map(({ id }) => id);
}

/** Deletes every report from each install that has `emailOrInstallId`, and returns the row count. */
export async function eraseReports(database: Database, emailOrInstallId: string): Promise<number> {
  const rows = await database.runQuery(
    `DELETE FROM reports
     WHERE install_id IN (SELECT install_id FROM reports WHERE lower($1) IN (lower(email), install_id::text))
     RETURNING id`,
    [emailOrInstallId],
  );
  return rows.length;
}
