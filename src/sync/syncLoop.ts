const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 15_000;

/** Runs one sync task at a time: on request, with backoff after a failure, and on an optional interval. */
export class SyncLoop {
  private readonly task: () => Promise<void>;
  private readonly pollIntervalMs: number | null;
  private isEnabled = false;
  private retryDelayMs = MIN_RETRY_DELAY_MS;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private lastRun = Promise.resolve();
  private isRunQueued = false;

  constructor(task: () => Promise<void>, pollIntervalMs: number | null) {
    this.task = task;
    this.pollIntervalMs = pollIntervalMs;
  }

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    this.scheduleRun(0);
  }

  /** Replaces the scheduled run, so repeated calls debounce. */
  scheduleRun(delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = this.isEnabled
      ? setTimeout(() => this.runNow(), delayMs)
      : undefined;
  }

  /** Resolves after a run that started after this call. Never rejects. */
  runNow(): Promise<void> {
    if (!this.isRunQueued) {
      this.isRunQueued = true;
      this.lastRun = this.lastRun.then(() => this.runTask());
    }
    return this.lastRun;
  }

  private async runTask(): Promise<void> {
    this.isRunQueued = false;
    clearTimeout(this.timer);
    this.timer = undefined;
    if (!this.isEnabled) {
      return;
    }
    let nextDelayMs = this.pollIntervalMs;
    try {
      await this.task();
      this.retryDelayMs = MIN_RETRY_DELAY_MS;
    } catch {
      nextDelayMs = this.retryDelayMs;
      this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
    // A run that was scheduled during the task takes precedence.
    if (nextDelayMs !== null && this.timer === undefined) {
      this.scheduleRun(nextDelayMs);
    }
  }
}

/** An account's sync loops. They are independent, so a long one delays no other. */
export class SyncScheduler {
  private readonly loops: SyncLoop[] = [];
  private isEnabled = false;

  addLoop(
    task: () => Promise<void>,
    pollIntervalMs: number | null = null,
  ): SyncLoop {
    const loop = new SyncLoop(task, pollIntervalMs);
    loop.setEnabled(this.isEnabled);
    this.loops.push(loop);
    return loop;
  }

  /** Enabling also runs every loop. */
  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    this.loops.forEach(loop => loop.setEnabled(isEnabled));
  }

  async runAll(): Promise<void> {
    await Promise.all(this.loops.map(loop => loop.runNow()));
  }
}
