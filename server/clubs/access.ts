import { sql, type Expression, type RawBuilder } from 'kysely';
import { STAFF_ROLES, type ClubRole } from '../../src/contract/clubs';
import type { Database } from '../database/tables';
import { ApiError, createForbiddenError } from '../http/apiError';
import type { ClubRow } from './tables';

export const ADMIN_ROLES: readonly ClubRole[] = ['admin'];

/** An account's current membership of a club. */
export interface Membership {
  club: ClubRow;
  memberId: string;
  userId: string;
  role: ClubRole;
}

export async function findMembership(
  db: Database,
  clubId: string,
  userId: string,
): Promise<Membership | undefined> {
  const row = await db
    .selectFrom('clubMembers')
    .innerJoin('clubs', 'clubs.id', 'clubMembers.clubId')
    .selectAll('clubs')
    .select(['clubMembers.id as memberId', 'role'])
    .where('clubId', '=', clubId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!row) {
    return undefined;
  }
  const { memberId, role, ...club } = row;
  return { club, memberId, userId, role };
}

/** Throws a 403 unless the user is a current member with one of `roles`. */
export async function requireClubRole(
  db: Database,
  clubId: string,
  userId: string,
  roles: readonly ClubRole[],
): Promise<Membership> {
  const membership = await findMembership(db, clubId, userId);
  if (!membership) {
    throw new ApiError(
      403,
      'club.errors.notMember',
      'The caller is not a member of the club',
    );
  }
  if (!roles.includes(membership.role)) {
    throw createForbiddenError(`Requires club role ${roles.join(' or ')}`);
  }
  return membership;
}

export function requireOwner({ club, userId }: Membership): void {
  if (club.ownerId !== userId) {
    throw createForbiddenError("Requires the club's owner");
  }
}

export function isAdminOrSelf(
  membership: Membership,
  memberId: string | undefined,
): boolean {
  return membership.role === 'admin' || membership.memberId === memberId;
}

/** SQL predicate: the viewer is a coach or admin of one of the user's clubs. Pass a column as `sql.ref(…)`. */
export function isCoachOrAdminOf(
  viewerId: string | Expression<string>,
  userId: string | Expression<string>,
): RawBuilder<boolean> {
  return sql<boolean>`exists (
    select from club_members as viewer_member
    join club_members as viewed_member using (club_id)
    where viewer_member.user_id = ${viewerId}
      and viewer_member.role in (${sql.join(STAFF_ROLES)})
      and viewed_member.user_id = ${userId}
  )`;
}
