import type { z } from 'zod';
import type { ClubRole, createdResponseSchema } from '../../src/contract/clubs';
import type { emptyResponseSchema } from '../../src/contract/common';
import type {
  ParsedRouteInput,
  Route,
  RouteResponse,
} from '../../src/contract/route';
import type { Database } from '../database/tables';
import {
  bindRoute,
  type BoundRoute,
  type RouteRequest,
} from '../http/bindRoute';
import { requireClubRole, type Membership } from './access';

interface ClubRoute extends Route {
  params: z.ZodType<{ clubId: string }>;
}

/** The caller's membership, with the request's database handle and time. */
export interface ClubScope extends Membership {
  /** For a write, a transaction that holds the club's lock. */
  db: Database;
  now: Date;
}

type ClubHandler<R extends ClubRoute, Result> = (
  scope: ClubScope,
  request: ParsedRouteInput<R>,
) => Promise<Result>;

/** Serializes the club's writes, so that checks of roles, limits and totals cannot race. */
export async function lockClub(
  transaction: Database,
  clubId: string,
): Promise<void> {
  await transaction
    .selectFrom('clubs')
    .select('id')
    .where('id', '=', clubId)
    .forNoKeyUpdate()
    .execute();
}

async function openScope(
  db: Database,
  { params: { clubId }, caller }: RouteRequest<ClubRoute>,
  roles: readonly ClubRole[],
  now: Date,
): Promise<ClubScope> {
  if (db.isTransaction) {
    await lockClub(db, clubId);
  }
  const membership = await requireClubRole(db, clubId, caller.userId, roles);
  return { ...membership, db, now };
}

/** Binds a route that only members of `params.clubId` with one of `roles` may call. */
export function bindClubRoute<R extends ClubRoute>(
  route: R,
  roles: readonly ClubRole[],
  handleRequest: ClubHandler<R, RouteResponse<R>>,
): BoundRoute {
  return bindRoute<ClubRoute>(route, (request, context) => {
    async function runHandler(db: Database): Promise<RouteResponse<R>> {
      const scope = await openScope(db, request, roles, context.now());
      return handleRequest(scope, request as ParsedRouteInput<R>);
    }
    return route.method === 'GET'
      ? runHandler(context.db)
      : context.db.transaction().execute(runHandler);
  });
}

/** Like `bindClubRoute` for a write from the outbox, which runs once for each `Idempotency-Key`. */
export function bindQueuedClubRoute<
  R extends ClubRoute & { response: typeof emptyResponseSchema },
>(
  route: R,
  roles: readonly ClubRole[],
  handleRequest: ClubHandler<R, void>,
): BoundRoute {
  return bindRoute<ClubRoute>(route, async (request, { now }) => {
    await request.writeOnce(async transaction => {
      const scope = await openScope(transaction, request, roles, now());
      await handleRequest(scope, request as ParsedRouteInput<R>);
    });
    return {};
  });
}

/** Like `bindClubRoute` for a write that creates the record `id`, once for each `Idempotency-Key`. */
export function bindClubCreation<
  R extends ClubRoute & { response: typeof createdResponseSchema },
>(
  route: R,
  roles: readonly ClubRole[],
  insertRecord: (
    scope: ClubScope,
    request: ParsedRouteInput<R>,
    id: string,
  ) => Promise<unknown>,
): BoundRoute {
  return bindRoute<ClubRoute>(route, async (request, { now }) => {
    const id = request.createRecordId();
    await request.writeOnce(async transaction => {
      const scope = await openScope(transaction, request, roles, now());
      await insertRecord(scope, request as ParsedRouteInput<R>, id);
    });
    return { id };
  });
}
