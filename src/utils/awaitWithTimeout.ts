/** Returns the result of `promise`, or null after `timeoutMs`. The work itself continues. */
export function awaitWithTimeout<Result>(promise: Promise<Result>, timeoutMs: number) {
  return new Promise<Result | null>((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
