import type { FastifyBaseLogger } from 'fastify';
import type { Server as SocketServer } from 'socket.io';
import type { IdentityProviders } from './auth/identityProviders';
import type { BillingOptions } from './billing/options';
import type { Database } from './database/tables';
import type { ServerModule } from './serverModule';

/** The dependencies of every route, socket event, job, operator command and hook. */
export interface ServerContext {
  db: Database;
  /** The clock for every time rule; neither `new Date()` nor SQL's `now()` is used for one. */
  now(): Date;
  /** Broadcasts reach the sockets of every process. */
  io: SocketServer;
  log: FastifyBaseLogger;
  identityProviders: IdentityProviders;
  billing: BillingOptions;
  mediaDirectory: string;
  /** HMAC key for signed URLs, equal in every process. */
  signingSecret: string;
  modules: readonly ServerModule[];
}
