import type { FastifyInstance, FastifyRequest } from 'fastify';
import { randomUUID } from 'node:crypto';
import { v5 as deriveUuid } from 'uuid';
import { errorResponseSchema, idSchema } from '../../src/contract/common';
import type {
  ParsedRouteInput,
  Route,
  RouteResponse,
} from '../../src/contract/route';
import type { Caller } from '../auth/caller';
import type { ServerContext } from '../context';
import type { DatabaseTransaction } from '../database/tables';
import { getCaller } from './accessControl';
import { runIdempotentWrite } from './idempotency';
import { parseInput } from './parseInput';

interface AuthenticatedRequest {
  caller: Caller;
  /**
   * Runs `write` in a transaction, once for each `Idempotency-Key`; a repeat resolves to
   * undefined. Existence and permission checks belong inside, so that a repeat cannot fail them.
   */
  writeOnce<Result>(
    write: (transaction: DatabaseTransaction) => Promise<Result>,
  ): Promise<Result | undefined>;
  /** The id for a record that this request creates. Repeats with one `Idempotency-Key` get the same id. */
  createRecordId(): string;
}

export type RouteRequest<R extends Route> = ParsedRouteInput<R> & {
  fastifyRequest: FastifyRequest;
} & (R extends { isPublic: true } ? unknown : AuthenticatedRequest);

export interface BoundRoute {
  route: Route;
  register(app: FastifyInstance, context: ServerContext): void;
}

const idempotencyKeySchema = idSchema.optional();

function createAuthenticatedRequest(
  request: FastifyRequest,
  { db }: ServerContext,
): AuthenticatedRequest {
  const caller = getCaller(request);
  const key = parseInput(
    idempotencyKeySchema,
    request.headers['idempotency-key'],
    'headers.idempotency-key',
  );
  return {
    caller,
    writeOnce: write => runIdempotentWrite(db, caller.userId, key, write),
    createRecordId: () => (key ? deriveUuid(key, caller.userId) : randomUUID()),
  };
}

/** Binds a contract route to its handler. Properties outside the response schema are not sent. */
export function bindRoute<R extends Route>(
  route: R,
  handleRequest: (
    request: RouteRequest<R>,
    context: ServerContext,
  ) => Promise<RouteResponse<R>>,
): BoundRoute {
  return {
    route,
    register(app, context): void {
      app.route({
        method: route.method,
        url: route.path,
        config: { isPublic: route.isPublic },
        schema: {
          summary: route.summary,
          ...(route.params && { params: route.params }),
          ...(route.query && { querystring: route.query }),
          ...(route.body && { body: route.body }),
          response: { 200: route.response, default: errorResponseSchema },
        },
        handler: request =>
          handleRequest(
            {
              params: request.params,
              query: request.query,
              body: request.body,
              fastifyRequest: request,
              ...(!route.isPublic &&
                createAuthenticatedRequest(request, context)),
            } as RouteRequest<R>,
            context,
          ),
      });
    },
  };
}
