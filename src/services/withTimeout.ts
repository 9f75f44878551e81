/** Rejects if `request` has not settled after `timeoutMs`. The request itself is not cancelled. */
export function withTimeout<Result>(request: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`The request did not settle within ${timeoutMs} ms`)),
      timeoutMs,
    );
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
