/** Aborts the signal and rejects after `timeoutMs`, also when `runTask` never settles. */
export function runWithTimeout<Result>(
  runTask: (signal: AbortSignal) => Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  const abortController = new AbortController();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new Error(`The task did not settle within timeoutMs ${timeoutMs}`));
      abortController.abort();
    }, timeoutMs);
    runTask(abortController.signal)
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}
