import type { FastifyInstance } from 'fastify';
import type { ServerContext } from './context';
import type { DatabaseTransaction } from './database/tables';
import type { BoundRoute } from './http/bindRoute';
import type { Job } from './jobs/job';
import type { OperatorCommand } from './operator/operatorCommand';
import type { BoundSocketEvent } from './realtime/bindSocketEvent';
import type { SessionResultChange } from './sessions/sessionResult';

/** Everything that one subject adds to the server. */
export interface ServerModule {
  routes?: BoundRoute[];
  socketEvents?: BoundSocketEvent[];
  jobs?: Job[];
  operatorCommands?: OperatorCommand[];
  /**
   * Registers Fastify plugins and non-JSON routes in the scope of this module's routes.
   * Such a route requires a session token unless it sets `config: {isPublic: true}`.
   */
  configureApp?(app: FastifyInstance, context: ServerContext): Promise<void>;
  /** Runs in the transaction of a session write, after the row is written. */
  onSessionResultChange?(
    transaction: DatabaseTransaction,
    change: SessionResultChange,
    context: ServerContext,
  ): Promise<void>;
  /** Runs in the transaction of an account deletion, before the `users` row is deleted. */
  onAccountDelete?(
    transaction: DatabaseTransaction,
    userId: string,
    context: ServerContext,
  ): Promise<void>;
}
