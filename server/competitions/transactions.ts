import type { z } from 'zod';
import type { emptyResponseSchema } from '../../src/contract/common';
import type {
  Broadcast,
  BroadcastName,
} from '../../src/contract/competitionEvents';
import { entrySchema, type Entry } from '../../src/contract/competitions';
import type {
  ParsedRouteInput,
  Route,
  RouteResponse,
} from '../../src/contract/route';
import type { SocketEvent } from '../../src/contract/socketEvent';
import type { ServerContext } from '../context';
import { definePreparedQuery } from '../database/preparedQuery';
import { bindRoute, type BoundRoute } from '../http/bindRoute';
import {
  bindSocketEvent,
  type BoundSocketEvent,
} from '../realtime/bindSocketEvent';
import { getCompetitionRoom } from './room';
import { openScope, type CompetitionScope } from './scope';

type CompetitionIdSchema = z.ZodType<{ competitionId: string }>;
type CompetitionRoute = Route & { params: CompetitionIdSchema };
type CompetitionEvent = SocketEvent & { payload: CompetitionIdSchema };

/** What a write broadcasts once it commits. */
export interface Change {
  name: BroadcastName;
  entries: Entry[];
}

export const COMPETITION_CHANGE: Change = {
  name: 'competition:update',
  entries: [],
};
export const MATCH_CHANGE: Change = { name: 'match:update', entries: [] };

/** Resolves to null if it changed nothing. */
type WriteHandler<Input> = (
  scope: CompetitionScope,
  input: Input,
) => Promise<Change | null>;

const lockCompetition = definePreparedQuery(
  'select from competitions where id = $1 for no key update',
);
const updateRevision = definePreparedQuery(`
  with changed_entries as (update competition_entries set revision = $2 where id = any ($3))
  update competitions set revision = $2, reload_revision = case when $4 then $2 else reload_revision end
  where id = $1
`);

/** The row lock serializes a competition's writes, so revisions have no gaps and no write overtakes a close. */
async function runWrite(
  { db, io, now }: ServerContext,
  competitionId: string,
  userId: string,
  write: (scope: CompetitionScope) => Promise<Change | null>,
): Promise<void> {
  const change = await db.transaction().execute(async transaction => {
    await lockCompetition(transaction, [competitionId]);
    const scope = await openScope(transaction, competitionId, userId, now());
    const result = await write(scope);
    if (!result) {
      return null;
    }
    const revision = scope.competition.revision + 1;
    await updateRevision(transaction, [
      competitionId,
      revision,
      result.entries.map(entry => entry.id),
      result.name === 'competition:update',
    ]);
    return { ...result, revision };
  });
  if (change) {
    const broadcast: Broadcast = {
      competitionId,
      revision: change.revision,
      // Parsing drops the properties that are outside the contract.
      entries: change.entries.map(entry => entrySchema.parse(entry)),
    };
    io.to(getCompetitionRoom(competitionId)).emit(change.name, broadcast);
  }
}

/** Binds a read for the club's members. It sees one snapshot, so its data matches the revision. */
export function bindCompetitionRead<R extends CompetitionRoute>(
  route: R,
  read: (
    scope: CompetitionScope,
    request: ParsedRouteInput<R>,
  ) => Promise<RouteResponse<R>>,
): BoundRoute {
  return bindRoute<CompetitionRoute>(route, (request, { db, now }) =>
    db
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute(async transaction => {
        const scope = await openScope(
          transaction,
          request.params.competitionId,
          request.caller.userId,
          now(),
        );
        return read(scope, request as ParsedRouteInput<R>);
      }),
  );
}

export function bindCompetitionWrite<
  R extends CompetitionRoute & { response: typeof emptyResponseSchema },
>(route: R, write: WriteHandler<ParsedRouteInput<R>>): BoundRoute {
  return bindRoute<CompetitionRoute>(route, async (request, context) => {
    await runWrite(
      context,
      request.params.competitionId,
      request.caller.userId,
      scope => write(scope, request as ParsedRouteInput<R>),
    );
    return {};
  });
}

export function bindCompetitionEvent<
  E extends CompetitionEvent & { response: typeof emptyResponseSchema },
>(event: E, write: WriteHandler<z.output<E['payload']>>): BoundSocketEvent {
  return bindSocketEvent<CompetitionEvent>(
    event,
    async ({ payload, caller }, context) => {
      await runWrite(context, payload.competitionId, caller.userId, scope =>
        write(scope, payload as z.output<E['payload']>),
      );
      return {};
    },
  );
}
