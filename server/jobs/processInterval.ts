import type { FastifyInstance } from 'fastify';

/** Repeats `run` until `app` closes. Unlike a cron job, it runs in every process. */
export function startProcessInterval(
  app: FastifyInstance,
  intervalMs: number,
  run: () => Promise<void>,
): void {
  const timer = setInterval(() => {
    run().catch(error => app.log.warn({ err: error }, 'Periodic task failed'));
  }, intervalMs);
  app.addHook('onClose', async () => clearInterval(timer));
}
