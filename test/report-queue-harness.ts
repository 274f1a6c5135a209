import { createReportQueue, REPORTS_FORMAT } from "@/lib/reports/report-queue";
import type { Report } from "@/lib/reports/schema";
import { openPersistedStore } from "@/lib/storage/persisted-store";

import { createMemoryStorage } from "./memory-storage";

/** Longer than all the retry delays together. */
export const HOUR_MS = 3_600_000;
export const NETWORK_ERROR = new TypeError("Network request failed");

export const REPORT: Report = {
  id: "0b9f6c1e-5a0d-4c53-9a57-3f1d2e8b7c41",
  targetKind: "phrase",
  targetId: "taxi-01",
  type: "translation",
  comment: "The verb should be polite.",
  email: "nino@example.com",
  contentVersion: 1,
  installId: "7d3e2a90-1c4b-4f6e-8b2d-5a9c0e1f3b74",
  createdAt: "2027-03-01T12:00:00.000Z",
};

/** Opens a queue that is online and whose server stores every report, until a test changes either. */
export async function openReportQueue(storage = createMemoryStorage()) {
  const postReport = jest.fn<Promise<boolean>, [Report]>().mockResolvedValue(true);
  const connection = { isOnline: true };
  const store = await openPersistedStore(storage, REPORTS_FORMAT);
  const queue = createReportQueue(store, { postReport }, () => connection.isOnline);

  /** Adds `REPORT`, then advances the fake timers by `durationMs`. */
  async function submitReport(durationMs = 0): Promise<void> {
    await queue.addReport(REPORT);
    await jest.advanceTimersByTimeAsync(durationMs);
  }

  /** Does what the runtime does at launch, on a network change and on a return to the foreground. */
  async function emitConnectionEvent(): Promise<void> {
    queue.sendQueuedReports();
    await jest.advanceTimersByTimeAsync(0);
  }

  const getReport = () => queue.getState().find(({ id }) => id === REPORT.id);
  return { storage, postReport, connection, queue, submitReport, emitConnectionEvent, getReport };
}
