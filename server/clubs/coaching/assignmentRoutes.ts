import { sql } from 'kysely';
import { z } from 'zod';
import { listEventRoundCodes, roundByCode } from '../../../src/archery/rounds';
import {
  createAssignment,
  deleteAssignment,
  getAssignment,
  listAssignments,
} from '../../../src/contract/clubCoaching';
import { CLUB_ROLES, STAFF_ROLES } from '../../../src/contract/clubs';
import { idSchema, timestampSchema } from '../../../src/contract/common';
import { createNotFoundError } from '../../http/apiError';
import { createPage, decodeCursor } from '../../http/pagination';
import { bindClubCreation, bindClubRoute } from '../bindClubRoute';
import { getLocalDate } from '../localDate';
import { requireAccountMember } from '../members/memberRows';
import { requireTeam } from '../teams';
import { addStatuses, selectAssignments } from './assignmentProgress';

const PAGE_SIZE = 15;
const cursorSchema = z.tuple([timestampSchema, idSchema]);

export const assignmentRoutes = [
  bindClubRoute(listAssignments, CLUB_ROLES, async (scope, { query }) => {
    const cursor = decodeCursor(cursorSchema, query.cursor);
    let assignments = selectAssignments(scope)
      .orderBy('dueAt', 'desc')
      .orderBy('id', 'desc')
      .limit(PAGE_SIZE + 1);
    if (cursor) {
      assignments = assignments.where(
        sql<boolean>`(due_at, id) < (${sql.join(cursor)})`,
      );
    }
    const rows = await assignments.execute();
    return createPage(
      rows.map(row => addStatuses(row, scope.now)),
      PAGE_SIZE,
      assignment => [assignment.dueAt, assignment.id],
    );
  }),

  bindClubRoute(getAssignment, CLUB_ROLES, async (scope, { params }) => {
    const row = await selectAssignments(scope)
      .where('id', '=', params.assignmentId)
      .executeTakeFirstOrThrow(() => createNotFoundError('Assignment'));
    return addStatuses(row, scope.now);
  }),

  bindClubCreation(
    createAssignment,
    STAFF_ROLES,
    async (scope, { body }, id) => {
      const { db, club } = scope;
      await requireTeam(scope, body.teamId);
      if (body.memberId) {
        await requireAccountMember(scope, body.memberId);
      }
      await db
        .insertInto('clubAssignments')
        .values({
          ...body,
          id,
          clubId: club.id,
          coachMemberId: scope.memberId,
          countedRoundCodes: body.roundCode
            ? listEventRoundCodes(roundByCode(body.roundCode).eventCode)
            : [],
          startDate: getLocalDate(body.startsAt, club.timeZone),
        })
        .execute();
      await sql`
      insert into club_assignees (assignment_id, member_id)
      select ${id}, id from club_members
      where (id = ${body.memberId} or team_id = ${body.teamId}) and user_id is not null
    `.execute(db);
    },
  ),

  bindClubRoute(
    deleteAssignment,
    STAFF_ROLES,
    async ({ db, club }, { params }) => {
      await db
        .deleteFrom('clubAssignments')
        .where('clubId', '=', club.id)
        .where('id', '=', params.assignmentId)
        .returning('id')
        .executeTakeFirstOrThrow(() => createNotFoundError('Assignment'));
      return {};
    },
  ),
];
