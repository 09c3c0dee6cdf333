import { sql, type SelectQueryBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Club, PublicClub } from '../../src/contract/clubs';
import type { Database, Tables } from '../database/tables';

export function selectPublicClubs(
  db: Database,
): SelectQueryBuilder<Tables, 'clubs', PublicClub> {
  return db.selectFrom('clubs').select([
    'clubs.id',
    'clubs.name',
    'clubs.verified',
    sql<number>`(
        select count(*) from club_members where club_id = clubs.id and left_at is null
      )`.as('memberCount'),
  ]);
}

/** In the order in which the user joined them. */
export async function readUserClubs(
  db: Database,
  userId: string,
): Promise<Club[]> {
  const rows = await selectPublicClubs(db)
    .innerJoin('clubMembers as member', 'member.clubId', 'clubs.id')
    .select(({ selectFrom }) => [
      'currency',
      'timeZone',
      'ownerId',
      'clubs.invitationCode',
      'member.id as memberId',
      'member.role',
      'member.teamId',
      jsonArrayFrom(
        selectFrom('clubTeams')
          .select(['clubTeams.id', 'clubTeams.name'])
          .whereRef('clubTeams.clubId', '=', 'clubs.id')
          .orderBy('clubTeams.searchName'),
      ).as('teams'),
      sql<number>`(
        select count(*) from club_join_requests as request join users on users.id = request.user_id
        where request.club_id = clubs.id and suspended_at is null
      )`.as('requestCount'),
    ])
    .where('member.userId', '=', userId)
    .orderBy('member.joinedAt')
    .orderBy('clubs.id')
    .execute();
  return rows.map(({ ownerId, ...club }) => ({
    ...club,
    isOwner: ownerId === userId,
    ...(club.role !== 'admin' && { invitationCode: null, requestCount: 0 }),
  }));
}
