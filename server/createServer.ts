import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import type { IdentityProviders } from './auth/identityProviders';
import type { BillingOptions } from './billing/options';
import type { ServerContext } from './context';
import { createPool, createQueryBuilder } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { registerAccessControl } from './http/accessControl';
import { createApp, type AppOptions } from './http/createApp';
import { startProcessInterval } from './jobs/processInterval';
import { runQueuedJobs, startJobWorker, type JobWorker } from './jobs/worker';
import { DEFAULT_RATE_LIMITS, type RateLimits } from './limits';
import { SERVER_MODULES } from './modules';
import { registerHandshakeCheck } from './realtime/handshake';
import {
  disconnectRevokedSockets,
  REVOCATION_CHECK_INTERVAL_MS,
} from './realtime/revokedSockets';
import { registerSocketHandlers } from './realtime/socketHandlers';
import { createSocketServer } from './realtime/socketServer';
import type { ServerModule } from './serverModule';
import { loadSigningSecret } from './system/signingSecret';

const DEFAULT_POOL_SIZE = 10;

export interface ServerOptions extends AppOptions {
  databaseUrl: string;
  databasePoolSize?: number;
  mediaDirectory: string;
  identityProviders: IdentityProviders;
  billing: BillingOptions;
  now(): Date;
  /** Defaults to a generated secret that is stored in the database. */
  signingSecret?: string;
  rateLimits?: Partial<RateLimits>;
  /** Defaults to `SERVER_MODULES`. */
  modules?: readonly ServerModule[];
  /** Registers plugins whose hooks must run before authentication. */
  configureApp?(app: FastifyInstance): Promise<void>;
}

export interface Server {
  app: FastifyInstance;
  context: ServerContext;
  startJobWorker(): void;
  runQueuedJobs(): Promise<void>;
  /** Finishes the requests and jobs in progress, then closes all connections. */
  close(): Promise<void>;
}

async function createContext(
  app: FastifyInstance,
  pool: Pool,
  options: ServerOptions,
): Promise<ServerContext> {
  const db = createQueryBuilder(pool);
  return {
    db,
    now: options.now,
    log: app.log,
    identityProviders: options.identityProviders,
    billing: options.billing,
    mediaDirectory: options.mediaDirectory,
    modules: options.modules ?? SERVER_MODULES,
    signingSecret: options.signingSecret ?? (await loadSigningSecret(db)),
    io: await createSocketServer(app, options.databaseUrl),
  };
}

async function registerHandlers(
  app: FastifyInstance,
  context: ServerContext,
  options: ServerOptions,
): Promise<void> {
  const rateLimits = { ...DEFAULT_RATE_LIMITS, ...options.rateLimits };
  registerAccessControl(app, context, rateLimits);
  for (const serverModule of context.modules) {
    await app.register(async scope => {
      await serverModule.configureApp?.(scope, context);
      serverModule.routes?.forEach(route => route.register(scope, context));
    });
  }
  registerHandshakeCheck(context, rateLimits, options.trustedProxies);
  registerSocketHandlers(context, rateLimits);
  startProcessInterval(app, REVOCATION_CHECK_INTERVAL_MS, () =>
    disconnectRevokedSockets(context),
  );
}

/** Migrates the database and builds the server. The caller starts `app.listen` and the job worker. */
export async function createServer(options: ServerOptions): Promise<Server> {
  const app = await createApp(options);
  const pool = createPool(
    options.databaseUrl,
    options.databasePoolSize ?? DEFAULT_POOL_SIZE,
    error => app.log.warn({ err: error }, 'Database connection lost'),
  );
  let jobWorker: JobWorker | undefined;

  async function close(): Promise<void> {
    await Promise.all([app.close(), jobWorker?.stop()]);
    await pool.end();
  }

  try {
    await migrateDatabase(pool);
    const context = await createContext(app, pool, options);
    await options.configureApp?.(app);
    await registerHandlers(app, context, options);
    await app.ready();
    return {
      app,
      context,
      startJobWorker(): void {
        jobWorker ??= startJobWorker(pool, context);
      },
      runQueuedJobs: () => runQueuedJobs(pool, context),
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}
