import { CLUB_LIMITS, type ClubRole } from '../../../src/contract/clubs';
import { normalizeText } from '../../../src/contract/searchText';
import type { Database } from '../../database/tables';
import { createNotFoundError } from '../../http/apiError';
import { removeAssignee } from '../coaching/assignees';
import { createClubError, requireWithinLimit } from '../errors';
import type { ClubRow, MemberRow } from '../tables';
import { refreshBadges } from '../verification';
import { requireMemberCapacity } from './memberRows';

/** Throws if the user is in, or has asked to join, too many clubs besides `clubId`. */
export async function requireClubAllowance(
  db: Database,
  clubId: string,
  userId: string,
): Promise<void> {
  const rows = await db
    .selectFrom('clubMembers')
    .select('clubId')
    .where('userId', '=', userId)
    .union(
      db
        .selectFrom('clubJoinRequests')
        .select('clubId')
        .where('userId', '=', userId),
    )
    .execute();
  const clubIds = new Set([clubId, ...rows.map(row => row.clubId)]);
  requireWithinLimit('tooManyClubs', clubIds.size, CLUB_LIMITS.maxClubsPerUser);
}

/** The user's row in the club, as a current or a former member. */
export function findUserMember(
  db: Database,
  clubId: string,
  userId: string,
): Promise<MemberRow | undefined> {
  return db
    .selectFrom('clubMembers')
    .selectAll()
    .where('clubId', '=', clubId)
    .where(row =>
      row.or([row('userId', '=', userId), row('formerUserId', '=', userId)]),
    )
    .executeTakeFirst();
}

/** Resolves to whether there was a request. */
export async function deleteJoinRequest(
  db: Database,
  clubId: string,
  userId: string,
): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('clubJoinRequests')
    .where('clubId', '=', clubId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

/** Makes `member` the user's current membership. */
export async function attachAccount(
  db: Database,
  { id, clubId, role }: Pick<MemberRow, 'id' | 'clubId' | 'role'>,
  userId: string,
): Promise<MemberRow> {
  const member = await db
    .updateTable('clubMembers')
    .set({
      userId,
      role,
      formerUserId: null,
      invitationCode: null,
      leftAt: null,
      wasRemoved: false,
    })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await deleteJoinRequest(db, clubId, userId);
  return member;
}

/** Makes the user a member. A former member gets their row back, with its dues and attendance. */
export async function admitUser(
  db: Database,
  { clubId, userId, role }: { clubId: string; userId: string; role: ClubRole },
  now: Date,
): Promise<MemberRow> {
  const existingMember = await findUserMember(db, clubId, userId);
  if (existingMember?.userId) {
    return existingMember;
  }
  await requireMemberCapacity(db, clubId, 1);
  if (existingMember) {
    return attachAccount(db, { ...existingMember, role }, userId);
  }
  const { displayName } = await db
    .selectFrom('users')
    .select('displayName')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => createNotFoundError('User'));
  const newMember = await db
    .insertInto('clubMembers')
    .values({
      clubId,
      role,
      name: displayName,
      searchName: normalizeText(displayName),
      joinedAt: now.toISOString(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return attachAccount(db, newMember, userId);
}

export function requireNotOwner(club: ClubRow, member: MemberRow): void {
  if (member.userId === club.ownerId) {
    throw createClubError(
      'ownerMustStay',
      'The owner must remain an admin until the club is transferred',
    );
  }
}

export async function endMembership(
  db: Database,
  member: MemberRow,
  { now, wasRemoved = false }: { now: Date; wasRemoved?: boolean },
): Promise<void> {
  await db
    .updateTable('clubMembers')
    .set({
      userId: null,
      formerUserId: member.userId,
      teamId: null,
      isVerified: false,
      invitationCode: null,
      leftAt: now.toISOString(),
      wasRemoved,
    })
    .where('id', '=', member.id)
    .execute();
  if (member.userId) {
    await removeAssignee(db, member.id);
    await refreshBadges(db, [member.userId]);
  }
}
