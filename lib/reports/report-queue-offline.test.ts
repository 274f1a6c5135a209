import { createDeferred } from "@/test/deferred";
import { HOUR_MS, NETWORK_ERROR, openReportQueue, REPORT } from "@/test/report-queue-harness";

beforeEach(() => jest.useFakeTimers());

/** Opens a queue whose requests get no response. */
async function openDisconnectedQueue(hint: { isOnline: boolean }) {
  const harness = await openReportQueue();
  harness.connection.isOnline = hint.isOnline;
  harness.postReport.mockRejectedValue(NETWORK_ERROR);
  return harness;
}

describe("a report submitted offline", () => {
  it("spends no attempt", async () => {
    const { submitReport, emitConnectionEvent, getReport } = await openDisconnectedQueue({ isOnline: false });

    await submitReport(HOUR_MS);
    await emitConnectionEvent();

    expect(getReport()).toMatchObject({ status: "queued", attemptCount: 0 });
  });

  it("is sent on reconnecting", async () => {
    const { connection, postReport, submitReport, emitConnectionEvent, getReport } = await openDisconnectedQueue({
      isOnline: false,
    });
    await submitReport();

    connection.isOnline = true;
    postReport.mockResolvedValue(true);
    await emitConnectionEvent();

    expect(getReport()?.status).toBe("sent");
  });

  it("is sent after a restart", async () => {
    const { storage, submitReport } = await openDisconnectedQueue({ isOnline: false });
    await submitReport();
    jest.clearAllTimers();

    const { emitConnectionEvent, getReport } = await openReportQueue(storage);
    await emitConnectionEvent();

    expect(getReport()).toMatchObject({ ...REPORT, status: "sent" });
  });

  it("survives a burst of connection events that precedes a working connection", async () => {
    const { connection, postReport, submitReport, emitConnectionEvent, getReport } = await openDisconnectedQueue({
      isOnline: false,
    });
    await submitReport();

    connection.isOnline = true;
    for (let eventCount = 0; eventCount < 10; eventCount++) {
      await emitConnectionEvent();
    }
    postReport.mockResolvedValue(true);
    await jest.advanceTimersByTimeAsync(15_000);

    expect(getReport()?.status).toBe("sent");
  });
});

describe("a request that fails while the connection changes", () => {
  it.each([
    ["drops", true],
    ["returns", false],
  ])("spends no attempt when the connection %s", async (_description, wasOnline) => {
    const { connection, postReport, submitReport, getReport } = await openDisconnectedQueue({ isOnline: wasOnline });
    const response = createDeferred<boolean>();
    postReport.mockReturnValueOnce(response.promise);
    await submitReport();

    connection.isOnline = !wasOnline;
    response.reject(NETWORK_ERROR);
    await jest.advanceTimersByTimeAsync(0);

    expect(getReport()).toMatchObject({ status: "queued", attemptCount: 0 });
  });
});

describe("a connectivity hint stuck on false", () => {
  it("does not prevent sending", async () => {
    const { connection, submitReport, getReport } = await openReportQueue();
    connection.isOnline = false;

    await submitReport();

    expect(getReport()?.status).toBe("sent");
  });

  it("does not prevent a retry when the connection returns with no event", async () => {
    const { postReport, submitReport, getReport } = await openDisconnectedQueue({ isOnline: false });
    await submitReport(HOUR_MS);

    postReport.mockResolvedValue(true);
    await jest.advanceTimersByTimeAsync(15_000);

    expect(getReport()?.status).toBe("sent");
  });

  it("does not lift the limit of five refused attempts", async () => {
    const { connection, postReport, submitReport } = await openReportQueue();
    connection.isOnline = false;
    postReport.mockResolvedValue(false);

    await submitReport(HOUR_MS);

    expect(postReport).toHaveBeenCalledTimes(5);
  });
});

describe("a connectivity hint stuck on true", () => {
  it("leaves the report in the list for a manual retry", async () => {
    const { submitReport, getReport } = await openDisconnectedQueue({ isOnline: true });

    await submitReport(HOUR_MS);

    expect(getReport()).toMatchObject({ ...REPORT, status: "failed" });
  });
});

describe("a return to the foreground", () => {
  it.each([false, true])("sends a queued report at once when the hint is stuck on %s", async (isOnline) => {
    const { postReport, submitReport, emitConnectionEvent, getReport } = await openDisconnectedQueue({ isOnline });
    await submitReport(100_000);

    postReport.mockResolvedValue(true);
    await emitConnectionEvent();

    expect(getReport()?.status).toBe("sent");
  });
});
