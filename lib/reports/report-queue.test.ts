import { randomUUID } from "node:crypto";

import { createMemoryStorage } from "@/test/memory-storage";
import { HOUR_MS, NETWORK_ERROR, openReportQueue, REPORT } from "@/test/report-queue-harness";

import { writeStoredValue } from "../storage/stored-format";
import { type QueuedReport, REPORTS_FORMAT } from "./report-queue";

beforeEach(() => jest.useFakeTimers({ now: 0 }));

function createStoredReport(status: QueuedReport["status"]): QueuedReport {
  return { ...REPORT, id: randomUUID(), status, attemptCount: 0 };
}

async function openQueueWithReports(reports: QueuedReport[]) {
  const storage = createMemoryStorage();
  await writeStoredValue(storage, REPORTS_FORMAT, reports);
  return openReportQueue(storage);
}

describe("sending a report", () => {
  it("marks it as sent once the server has stored it", async () => {
    const { submitReport, getReport } = await openReportQueue();

    await submitReport();

    expect(getReport()?.status).toBe("sent");
  });

  it("posts the report's fields without its status or attempt count", async () => {
    const { postReport, submitReport } = await openReportQueue();

    await submitReport();

    expect(postReport.mock.calls).toEqual([[REPORT]]);
  });

  it("starts no second request while one is in progress", async () => {
    const { postReport, submitReport, emitConnectionEvent } = await openReportQueue();
    postReport.mockReturnValue(new Promise(() => {}));
    await submitReport();

    await emitConnectionEvent();

    expect(postReport).toHaveBeenCalledTimes(1);
  });

  it.each(["sent", "failed"] as const)("does not post a %s report on a connection event", async (status) => {
    const { postReport, emitConnectionEvent } = await openQueueWithReports([createStoredReport(status)]);

    await emitConnectionEvent();

    expect(postReport).not.toHaveBeenCalled();
  });

  it("posts the same id again after a lost response", async () => {
    const { postReport, submitReport, getReport } = await openReportQueue();
    postReport.mockRejectedValueOnce(NETWORK_ERROR);

    await submitReport(HOUR_MS);

    expect(postReport.mock.calls).toEqual([[REPORT], [REPORT]]);
    expect(getReport()?.status).toBe("sent");
  });

  it("still sends it when it cannot be stored on the device", async () => {
    const { storage, queue, postReport } = await openReportQueue();
    jest.spyOn(storage, "setItem").mockRejectedValueOnce(new Error("The disk is full."));

    await expect(queue.addReport(REPORT)).rejects.toThrow("The disk is full.");

    expect(postReport).toHaveBeenCalledWith(REPORT);
  });
});

describe.each([
  ["refuses", () => Promise.resolve(false)],
  ["is unreachable", () => Promise.reject(NETWORK_ERROR)],
])("when the server %s", (_description, failRequest) => {
  it("makes five attempts with growing delays", async () => {
    const { postReport, submitReport } = await openReportQueue();
    const attemptTimesMs: number[] = [];
    postReport.mockImplementation(() => {
      attemptTimesMs.push(Date.now());
      return failRequest();
    });

    await submitReport(HOUR_MS);

    expect(attemptTimesMs).toEqual([0, 3000, 18_000, 78_000, 378_000]);
  });

  it("marks the report as failed at the fifth attempt", async () => {
    const { postReport, submitReport, getReport } = await openReportQueue();
    postReport.mockImplementation(failRequest);
    await submitReport(377_999);
    expect(getReport()?.status).toBe("queued");

    await jest.advanceTimersByTimeAsync(1);

    expect(getReport()?.status).toBe("failed");
  });

  it("makes five new attempts after retryReport", async () => {
    const { queue, postReport, submitReport } = await openReportQueue();
    postReport.mockImplementation(failRequest);
    await submitReport(HOUR_MS);

    queue.retryReport(REPORT.id);
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(postReport).toHaveBeenCalledTimes(10);
  });

  it("makes five attempts in all across a restart", async () => {
    const firstLaunch = await openReportQueue();
    firstLaunch.postReport.mockImplementation(failRequest);
    await firstLaunch.submitReport(3000);
    jest.clearAllTimers();

    const secondLaunch = await openReportQueue(firstLaunch.storage);
    secondLaunch.postReport.mockImplementation(failRequest);
    await secondLaunch.emitConnectionEvent();
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(firstLaunch.postReport).toHaveBeenCalledTimes(2);
    expect(secondLaunch.postReport).toHaveBeenCalledTimes(3);
  });
});

describe("retryReport", () => {
  it("sends a failed report at once", async () => {
    const failedReport = createStoredReport("failed");
    const { queue } = await openQueueWithReports([failedReport]);

    queue.retryReport(failedReport.id);
    await jest.advanceTimersByTimeAsync(0);

    expect(queue.getState()).toMatchObject([{ status: "sent" }]);
  });

  it("ignores a sent report", async () => {
    const sentReport = createStoredReport("sent");
    const { queue } = await openQueueWithReports([sentReport]);

    queue.retryReport(sentReport.id);

    expect(queue.getState()).toEqual([sentReport]);
  });
});

describe("the report list", () => {
  const sentReports = Array.from({ length: 120 }, () => createStoredReport("sent"));

  it("puts a new report before the 100 newest sent reports", async () => {
    const { queue, submitReport } = await openQueueWithReports(sentReports);

    await submitReport();

    expect(queue.getState()).toMatchObject([REPORT, ...sentReports.slice(0, 100)]);
  });

  it.each(["queued", "failed"] as const)("never drops an old %s report", async (status) => {
    const oldReport = createStoredReport(status);
    const { queue, submitReport } = await openQueueWithReports([...sentReports, oldReport]);

    await submitReport();

    expect(queue.getState()).toContainEqual(oldReport);
  });
});
