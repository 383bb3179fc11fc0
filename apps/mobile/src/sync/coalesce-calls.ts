/**
 * Returns a function that runs `task`, never concurrently. The calls made during a run share one further run, so
 * each call settles with a run that started after it.
 */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  let latestRun = Promise.resolve();
  let isQueued = false;
  function startRun(): Promise<void> {
    isQueued = false;
    return task();
  }
  return () => {
    if (!isQueued) latestRun = latestRun.then(startRun, startRun);
    isQueued = true;
    return latestRun;
  };
}
