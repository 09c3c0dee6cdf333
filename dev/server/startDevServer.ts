import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import {
  createServer,
  type Server,
  type ServerOptions,
} from '../../server/createServer';
import type { Database } from '../../server/database/tables';
import { devBillingOptions } from './billingOptions';
import { devIdentityProviders } from './identityProviders';

const PREFLIGHT_CACHE_SECONDS = 7200;

export interface DevServerOptions extends Partial<ServerOptions> {
  databaseUrl: string;
  mediaDirectory: string;
  /** 0 takes any free port. */
  port: number;
  /** Defaults to true. */
  hasJobWorker?: boolean;
}

export interface DevServer extends Server {
  url: string;
  db: Database;
}

/** The browser build is served from another origin. */
async function registerCors(app: FastifyInstance): Promise<void> {
  await app.register(cors, {
    origin: true,
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after'],
    maxAge: PREFLIGHT_CACHE_SECONDS,
  });
}

/** Starts the real server with stand-ins for Apple and Google. It accepts any sign-in, so it listens on loopback only. */
export async function startDevServer({
  port,
  hasJobWorker = true,
  now = () => new Date(),
  ...options
}: DevServerOptions): Promise<DevServer> {
  const server = await createServer({
    identityProviders: devIdentityProviders,
    billing: devBillingOptions,
    log: { level: 'error' },
    configureApp: registerCors,
    now,
    ...options,
  });
  try {
    const url = await server.app.listen({ host: '127.0.0.1', port });
    if (hasJobWorker) {
      server.startJobWorker();
    }
    return { ...server, url, db: server.context.db };
  } catch (error) {
    await server.close();
    throw error;
  }
}
