/**
 * Returns a function that requests a run of `write`. Runs never overlap, and requests made before
 * a run starts share that run and its result. `write` must not reject.
 */
export function createWriteQueue(write: () => Promise<boolean>): () => Promise<boolean> {
  let lastRun = Promise.resolve(true);
  let isRunQueued = false;

  return () => {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(() => {
        isRunQueued = false;
        return write();
      });
    }
    return lastRun;
  };
}
