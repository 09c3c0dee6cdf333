import { sql } from 'kysely';
import type { z } from 'zod';
import type { ServerContext } from '../context';
import type { Database } from '../database/tables';

/** A job that throws is retried with exponential backoff, so `run` must be idempotent. */
export interface Job {
  name: string;
  /** Crontab schedule in UTC. */
  cron?: string;
  run(context: ServerContext, payload?: unknown): Promise<void>;
}

export interface QueuedJob<Payload> extends Job {
  /** Given a transaction, the job is queued only if that commits. */
  enqueue(db: Database, payload: Payload): Promise<void>;
}

export function defineCronJob(
  name: string,
  cron: string,
  run: (context: ServerContext) => Promise<void>,
): Job {
  return { name, cron, run };
}

export function defineQueuedJob<Payload>(
  name: string,
  payloadSchema: z.ZodType<Payload>,
  run: (payload: Payload, context: ServerContext) => Promise<void>,
): QueuedJob<Payload> {
  return {
    name,
    run: (context, payload) => run(payloadSchema.parse(payload), context),
    async enqueue(db, payload): Promise<void> {
      await sql`select graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json)`.execute(
        db,
      );
    },
  };
}
