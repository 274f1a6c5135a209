/**
 * Settles like `operation`, or rejects once `signal` aborts. On iOS, `fetch` stops listening to its signal when the
 * native request ends, and a body whose connection failed before the first read then never settles.
 */
export function rejectOnAbort<Result>(operation: Promise<Result>, signal: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    const rejectAborted = (): void => reject(new Error("The request was aborted."));
    signal.addEventListener("abort", rejectAborted);
    operation.finally(() => signal.removeEventListener("abort", rejectAborted)).then(resolve, reject);
    if (signal.aborted) {
      rejectAborted();
    }
  });
}

/** Runs `request`. After `timeoutMs`, aborts its signal and rejects. */
export async function runWithTimeout<Result>(
  timeoutMs: number,
  request: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    return await rejectOnAbort(request(controller.signal), controller.signal);
  } finally {
    clearTimeout(timer);
  }
}
