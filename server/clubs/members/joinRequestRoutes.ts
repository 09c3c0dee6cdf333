import { sql } from 'kysely';
import { z } from 'zod';
import {
  answerJoinRequest,
  listJoinRequests,
  requestToJoin,
  withdrawJoinRequest,
} from '../../../src/contract/clubJoining';
import { idSchema, timestampSchema } from '../../../src/contract/common';
import { createNotFoundError } from '../../http/apiError';
import { bindRoute } from '../../http/bindRoute';
import { createPage, decodeCursor } from '../../http/pagination';
import { ADMIN_ROLES, findMembership } from '../access';
import { bindClubRoute, lockClub } from '../bindClubRoute';
import { createClubError } from '../errors';
import {
  admitUser,
  deleteJoinRequest,
  requireClubAllowance,
} from './membership';

const PAGE_SIZE = 30;
const cursorSchema = z.tuple([timestampSchema, idSchema]);

export const joinRequestRoutes = [
  bindRoute(
    requestToJoin,
    ({ params: { clubId }, caller: { userId } }, { db, now }) =>
      db.transaction().execute(async transaction => {
        await lockClub(transaction, clubId);
        if (await findMembership(transaction, clubId, userId)) {
          throw createClubError('alreadyMember', 'The caller is a member');
        }
        await requireClubAllowance(transaction, clubId, userId);
        await transaction
          .insertInto('clubJoinRequests')
          .values({ clubId, userId, createdAt: now().toISOString() })
          .onConflict(conflict => conflict.doNothing())
          .execute();
        return {};
      }),
  ),

  bindRoute(withdrawJoinRequest, async ({ params, caller }, { db }) => {
    await deleteJoinRequest(db, params.clubId, caller.userId);
    return {};
  }),

  bindClubRoute(
    listJoinRequests,
    ADMIN_ROLES,
    async ({ db, club }, { query }) => {
      const cursor = decodeCursor(cursorSchema, query.cursor);
      let requests = db
        .selectFrom('clubJoinRequests as request')
        .innerJoin('users', 'users.id', 'request.userId')
        .select(['userId', 'displayName as name', 'request.createdAt'])
        .where('clubId', '=', club.id)
        .where('suspendedAt', 'is', null)
        .orderBy('request.createdAt')
        .orderBy('userId')
        .limit(PAGE_SIZE + 1);
      if (cursor) {
        requests = requests.where(
          sql<boolean>`(request.created_at, user_id) > (${sql.join(cursor)})`,
        );
      }
      return createPage(await requests.execute(), PAGE_SIZE, request => [
        request.createdAt,
        request.userId,
      ]);
    },
  ),

  bindClubRoute(
    answerJoinRequest,
    ADMIN_ROLES,
    async ({ db, now }, { params: { clubId, userId }, body }) => {
      if (!(await deleteJoinRequest(db, clubId, userId))) {
        throw createNotFoundError('Join request');
      }
      if (body.isApproved) {
        await admitUser(db, { clubId, userId, role: 'athlete' }, now);
      }
      return {};
    },
  ),
];
