/**
 * Calls `task` at once, then at most once more per `intervalMs` after the previous call settles.
 * A `run` during that time is remembered, so the last one always takes effect.
 */
export function throttle(intervalMs: number, task: () => Promise<unknown>) {
  let state: 'idle' | 'busy' | 'queued' | 'cancelled' = 'idle';
  let timer: ReturnType<typeof setTimeout> | undefined;

  function finishInterval(): void {
    const isQueued = state === 'queued';
    state = 'idle';
    if (isQueued) run();
  }

  function run(): void {
    if (state === 'busy') state = 'queued';
    if (state !== 'idle') return;
    state = 'busy';
    void task().finally(() => {
      if (state !== 'cancelled') timer = setTimeout(finishInterval, intervalMs);
    });
  }

  function cancel(): void {
    state = 'cancelled';
    clearTimeout(timer);
  }

  return { run, cancel };
}
