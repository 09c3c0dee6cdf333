/** Long synchronous work that yields its progress, from 0 to 1, wherever it can pause. */
export type Task<Result> = Generator<number, Result>;

/** Leaves part of a 16 ms frame for rendering and touches. */
const SLICE_DURATION_MS = 10;

export function runTask<Result>(task: Task<Result>): Result {
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
  }
}

/** Returns to the event loop after each slice. Rejects once `signal` is aborted. */
export async function runTaskInSlices<Result>(
  task: Task<Result>,
  onPause: (progress: number) => void | Promise<void>,
  signal?: AbortSignal,
): Promise<Result> {
  let deadlineMs = Date.now() + SLICE_DURATION_MS;
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
    if (Date.now() >= deadlineMs) {
      await onPause(step.value);
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      if (signal?.aborted) throw new Error('The task was aborted');
      deadlineMs = Date.now() + SLICE_DURATION_MS;
    }
  }
}
