import { setTimeout as sleep } from 'node:timers/promises';
import {
  Logger,
  parseCronItems,
  run,
  runOnce,
  type Runner,
  type RunnerOptions,
} from 'graphile-worker';
import type { Pool } from 'pg';
import type { ServerContext } from '../context';
import type { Job } from './job';

const JOB_CONCURRENCY = 2;
const RESTART_DELAY_MS = 5000;
/** A cron job that fell due within this period while no process ran is run once at start. */
const CRON_BACKFILL_MS = 24 * 60 * 60_000;

export interface JobWorker {
  stop(): Promise<void>;
}

export function listJobs({ modules }: ServerContext): Job[] {
  return modules.flatMap(({ jobs = [] }) => jobs);
}

function createRunnerOptions(
  pool: Pool,
  context: ServerContext,
): RunnerOptions {
  return {
    pgPool: pool,
    noHandleSignals: true,
    // The metadata argument is dropped: it contains job payloads.
    logger: new Logger(
      () => (level, message) =>
        context.log[level === 'warning' ? 'warn' : level](message),
    ),
    taskList: Object.fromEntries(
      listJobs(context).map(job => [
        job.name,
        payload => job.run(context, payload),
      ]),
    ),
  };
}

/** Runs the queued jobs that are due, and resolves when none is left. */
export function runQueuedJobs(
  pool: Pool,
  context: ServerContext,
): Promise<void> {
  return runOnce(createRunnerOptions(pool, context));
}

function startRunner(pool: Pool, context: ServerContext): Promise<Runner> {
  const cronItems = listJobs(context).flatMap(({ name, cron }) =>
    cron
      ? [
          {
            task: name,
            match: cron,
            options: { backfillPeriod: CRON_BACKFILL_MS, jobKey: name },
          },
        ]
      : [],
  );
  return run({
    ...createRunnerOptions(pool, context),
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}

/** Runs queued and cron jobs until stopped. A runner that a database outage terminates is restarted. */
export function startJobWorker(pool: Pool, context: ServerContext): JobWorker {
  const controller = new AbortController();
  const { signal } = controller;
  const stopRequest = new Promise(resolve =>
    signal.addEventListener('abort', resolve),
  );

  async function superviseRunner(): Promise<void> {
    while (!signal.aborted) {
      try {
        const runner = await startRunner(pool, context);
        await Promise.race([runner.promise, stopRequest]);
        if (signal.aborted) {
          return await runner.stop();
        }
      } catch (error) {
        context.log.error({ err: error }, 'Job runner failed');
      }
      await Promise.race([
        sleep(RESTART_DELAY_MS, null, { ref: false }),
        stopRequest,
      ]);
    }
  }

  const supervision = superviseRunner();
  return {
    stop(): Promise<void> {
      controller.abort();
      return supervision;
    },
  };
}
