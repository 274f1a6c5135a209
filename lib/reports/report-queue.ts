import * as z from "zod/mini";

import { logFailure } from "../log";
import type { ServerClient } from "../network/server-client";
import type { PersistedStore, ReadonlyStore } from "../storage/persisted-store";
import { createLenientListSchema, type StoredFormat } from "../storage/stored-format";
import { type Report, reportSchema } from "./schema";

/** The delay after each failed attempt but the last, which makes five attempts. */
const RETRY_DELAYS_MS = [3000, 15_000, 60_000, 300_000];
/** The connectivity hint can stay false after the connection returns, so a report also retries while offline. */
const OFFLINE_RETRY_DELAY_MS = 15_000;
/** Android limits a stored value to about 2 MB. */
const MAX_SENT_REPORT_COUNT = 100;

const queuedReportSchema = z.extend(reportSchema, {
  status: z.enum(["queued", "sent", "failed"]),
  attemptCount: z.int(),
});

export type QueuedReport = z.infer<typeof queuedReportSchema>;

/** The user's reports, newest first. */
export const REPORTS_FORMAT: StoredFormat<QueuedReport[]> = {
  key: "alaverdi.reports",
  schema: createLenientListSchema(queuedReportSchema),
  migrations: [],
  defaultValue: [],
};

export interface ReportQueue extends ReadonlyStore<QueuedReport[]> {
  /** Starts sending `report`, and resolves once it is stored on the device. */
  addReport(report: Report): Promise<void>;
  /** Gives a failed report five new attempts. */
  retryReport(id: string): void;
  /** Sends every queued report now, without waiting for its retry delay. */
  sendQueuedReports(): void;
}

export function createReportQueue(
  store: PersistedStore<QueuedReport[]>,
  server: Pick<ServerClient, "postReport">,
  isOnline: () => boolean,
): ReportQueue {
  const sendingIds = new Set<string>();
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();

  function updateReport(id: string, changes: Partial<QueuedReport>): void {
    store
      .updateValue((reports) => reports.map((report) => (report.id === id ? { ...report, ...changes } : report)))
      .catch(logFailure("Storing a report's status"));
  }

  function findReport(id: string): QueuedReport | undefined {
    return store.getState().find((report) => report.id === id);
  }

  async function sendReport(id: string): Promise<void> {
    const report = findReport(id);
    if (report?.status !== "queued" || sendingIds.has(id)) {
      return;
    }
    sendingIds.add(id);
    const wasOnline = isOnline();
    // Parsing removes the fields that stay on the device.
    const outcome = await server.postReport(reportSchema.parse(report)).then(
      (isStored) => (isStored ? "stored" : "refused"),
      () => (wasOnline && isOnline() ? "unreachable" : "offline"),
    );
    sendingIds.delete(id);

    if (outcome === "stored") {
      cancelRetry(id);
      updateReport(id, { status: "sent" });
    } else if (outcome === "refused") {
      recordFailedAttempt(report);
    } else if (retryTimers.has(id)) {
      // This request ran ahead of its retry. Counting it would let a burst of network events spend every attempt.
      return;
    } else if (outcome === "unreachable") {
      recordFailedAttempt(report);
    } else {
      scheduleRetry(id, OFFLINE_RETRY_DELAY_MS);
    }
  }

  function recordFailedAttempt({ id, attemptCount }: QueuedReport): void {
    const delayMs = RETRY_DELAYS_MS[attemptCount];
    updateReport(id, { attemptCount: attemptCount + 1, status: delayMs === undefined ? "failed" : "queued" });
    cancelRetry(id);
    if (delayMs !== undefined) {
      scheduleRetry(id, delayMs);
    }
  }

  function scheduleRetry(id: string, delayMs: number): void {
    const timer = setTimeout(() => {
      retryTimers.delete(id);
      void sendReport(id);
    }, delayMs);
    retryTimers.set(id, timer);
  }

  function cancelRetry(id: string): void {
    clearTimeout(retryTimers.get(id));
    retryTimers.delete(id);
  }

  return {
    ...store,
    addReport(report) {
      const writePromise = store.updateValue((reports) => [
        { ...report, status: "queued", attemptCount: 0 },
        ...removeOldSentReports(reports),
      ]);
      void sendReport(report.id);
      return writePromise;
    },
    retryReport(id) {
      if (findReport(id)?.status === "failed") {
        updateReport(id, { status: "queued", attemptCount: 0 });
        void sendReport(id);
      }
    },
    sendQueuedReports() {
      store.getState().forEach(({ id }) => void sendReport(id));
    },
  };
}

function removeOldSentReports(reports: QueuedReport[]): QueuedReport[] {
  const oldReports = new Set(reports.filter(({ status }) => status === "sent").slice(MAX_SENT_REPORT_COUNT));
  return reports.filter((report) => !oldReports.has(report));
}
