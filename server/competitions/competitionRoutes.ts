import { sql, type Updateable } from 'kysely';
import { z } from 'zod';
import { getClosingWarnings } from '../../src/archery/competition/entry';
import { CLUB_ROLES } from '../../src/contract/clubs';
import { dateSchema, idSchema } from '../../src/contract/common';
import {
  closeCompetition,
  createCompetition,
  deleteCompetition,
  getBoard,
  getBoardChanges,
  listCompetitions,
  setReferees,
  startCompetition,
  updateCompetition,
} from '../../src/contract/competitions';
import { ADMIN_ROLES } from '../clubs/access';
import { bindClubCreation, bindClubRoute } from '../clubs/bindClubRoute';
import { createInvalidRequestError } from '../http/apiError';
import { createPage, decodeCursor } from '../http/pagination';
import { getCurrentMembers, listEntries } from './entryRows';
import { createStateError } from './errors';
import { publishCardsJob } from './publishCards';
import {
  requireOrganizer,
  requireStatus,
  type CompetitionScope,
} from './scope';
import type { CompetitionsTables } from './tables';
import {
  bindCompetitionRead,
  bindCompetitionWrite,
  COMPETITION_CHANGE,
  type Change,
} from './transactions';

const PAGE_SIZE = 30;
const cursorSchema = z.tuple([dateSchema, idSchema]);

async function saveCompetition(
  { db, competition }: CompetitionScope,
  columns: Updateable<CompetitionsTables['competitions']>,
): Promise<Change> {
  await db
    .updateTable('competitions')
    .set(columns)
    .where('id', '=', competition.id)
    .execute();
  return COMPETITION_CHANGE;
}

export const competitionRoutes = [
  bindClubRoute(
    listCompetitions,
    CLUB_ROLES,
    async ({ db, club }, { query }) => {
      const cursor = decodeCursor(cursorSchema, query.cursor);
      const rows = await db
        .selectFrom('competitions')
        .selectAll()
        .where('clubId', '=', club.id)
        .where(
          cursor
            ? sql<boolean>`(date, id) < (${sql.join(cursor)})`
            : sql.lit(true),
        )
        .orderBy('date', 'desc')
        .orderBy('id', 'desc')
        .limit(PAGE_SIZE + 1)
        .execute();
      return createPage(rows, PAGE_SIZE, row => [row.date, row.id]);
    },
  ),

  bindClubCreation(
    createCompetition,
    ADMIN_ROLES,
    ({ db, club }, { body }, id) =>
      db
        .insertInto('competitions')
        .values({ ...body, id, clubId: club.id })
        .execute(),
  ),

  bindCompetitionRead(getBoard, async scope => ({
    ...scope.competition,
    entries: await listEntries(scope),
    referees: await scope.db
      .selectFrom('competitionReferees')
      .innerJoin('clubMembers', 'clubMembers.id', 'memberId')
      .select(['memberId', 'name'])
      .where('competitionId', '=', scope.competition.id)
      .where('leftAt', 'is', null)
      .orderBy('searchName')
      .execute(),
  })),

  bindCompetitionRead(getBoardChanges, async (scope, { query }) => {
    const { revision, reloadRevision } = await scope.db
      .selectFrom('competitions')
      .select(['revision', 'reloadRevision'])
      .where('id', '=', scope.competition.id)
      .executeTakeFirstOrThrow();
    const canCatchUp =
      reloadRevision <= query.sinceRevision && query.sinceRevision <= revision;
    return {
      revision,
      entries: canCatchUp ? await listEntries(scope, query) : null,
    };
  }),

  bindCompetitionWrite(updateCompetition, (scope, { body }) => {
    requireOrganizer(scope);
    const isSameRound = body.roundCode === scope.competition.roundCode;
    requireStatus(scope, isSameRound ? ['draft', 'live'] : ['draft']);
    return saveCompetition(scope, body);
  }),

  bindCompetitionWrite(deleteCompetition, async scope => {
    requireOrganizer(scope);
    requireStatus(scope, ['draft']);
    await scope.db
      .deleteFrom('competitions')
      .where('id', '=', scope.competition.id)
      .execute();
    return COMPETITION_CHANGE;
  }),

  // Allowed after closing, because matches need referees too.
  bindCompetitionWrite(
    setReferees,
    async (scope, { params: { competitionId }, body }) => {
      requireOrganizer(scope);
      const members = await getCurrentMembers(scope, body.memberIds);
      if (members.some(member => member.userId === null)) {
        throw createInvalidRequestError(
          'body.memberIds',
          'every referee must have an account',
        );
      }
      await scope.db
        .deleteFrom('competitionReferees')
        .where('competitionId', '=', competitionId)
        .execute();
      if (members.length > 0) {
        await scope.db
          .insertInto('competitionReferees')
          .values(members.map(({ id }) => ({ competitionId, memberId: id })))
          .execute();
      }
      return COMPETITION_CHANGE;
    },
  ),

  bindCompetitionWrite(startCompetition, async scope => {
    requireOrganizer(scope);
    requireStatus(scope, ['draft']);
    if ((await listEntries(scope)).length === 0) {
      throw createStateError('noEntries', 'The competition has no entries');
    }
    return saveCompetition(scope, {
      status: 'live',
      startedAt: scope.now.toISOString(),
    });
  }),

  bindCompetitionWrite(closeCompetition, async (scope, { params, body }) => {
    requireOrganizer(scope);
    requireStatus(scope, ['live']);
    const { unfinishedCardCount, disputeCount } = getClosingWarnings(
      await listEntries(scope),
      scope.competition.roundCode,
    );
    if (
      unfinishedCardCount > body.unfinishedCardCount ||
      disputeCount > body.disputeCount
    ) {
      throw createStateError(
        'warningsChanged',
        `The body must confirm unfinishedCardCount=${unfinishedCardCount} and disputeCount=${disputeCount}`,
        { unfinishedCardCount, disputeCount },
      );
    }
    await publishCardsJob.enqueue(scope.db, params);
    return saveCompetition(scope, {
      status: 'closed',
      closedAt: scope.now.toISOString(),
    });
  }),
];
