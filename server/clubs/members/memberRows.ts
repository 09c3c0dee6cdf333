import type { NotNull, SelectQueryBuilder } from 'kysely';
import type {
  Member,
  MemberDetails,
  MemberQuery,
} from '../../../src/contract/clubMembers';
import { CLUB_LIMITS } from '../../../src/contract/clubs';
import { normalizeText } from '../../../src/contract/searchText';
import type { Database, Tables } from '../../database/tables';
import { createNotFoundError } from '../../http/apiError';
import type { ClubScope } from '../bindClubRoute';
import { createClubError, requireWithinLimit } from '../errors';
import { limitToNamePage } from '../namePage';
import type { MemberRow } from '../tables';

type MemberSelection<Row> = SelectQueryBuilder<Tables, 'clubMembers', Row>;

export const ANONYMOUS_DETAILS = {
  formerUserId: null,
  name: null,
  searchName: '',
  email: '',
  phone: '',
  membershipNumber: '',
};

/** The club's current members, with or without an account. */
export function selectMembers(
  db: Database,
  clubId: string,
): MemberSelection<Member> {
  return db
    .selectFrom('clubMembers')
    .select(['id', 'userId', 'name', 'role', 'teamId', 'isVerified'])
    .where('clubId', '=', clubId)
    .where('leftAt', 'is', null)
    .$narrowType<{ name: NotNull }>();
}

export function limitToMemberPage<Row>(
  members: MemberSelection<Row>,
  { teamId, ...pageQuery }: MemberQuery,
): MemberSelection<Row> {
  return limitToNamePage(
    teamId ? members.where('teamId', '=', teamId) : members,
    'clubMembers',
    pageQuery,
  );
}

/** Throws a 404 unless `memberId` is a current member of the club. */
export function requireMember(
  { db, club }: ClubScope,
  memberId: string,
): Promise<MemberRow & Member> {
  return selectMembers(db, club.id)
    .selectAll()
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Member'));
}

export async function requireAccountMember(
  scope: ClubScope,
  memberId: string,
): Promise<MemberRow & { userId: string }> {
  const member = await requireMember(scope, memberId);
  if (member.userId === null) {
    throw createClubError('needsAccount', 'The member has no account');
  }
  return { ...member, userId: member.userId };
}

export async function requireUnlinkedMember(
  scope: ClubScope,
  memberId: string,
): Promise<MemberRow> {
  const member = await requireMember(scope, memberId);
  if (member.userId !== null) {
    throw createClubError('alreadyLinked', 'The member already has an account');
  }
  return member;
}

/**
 * Points each change at the row that now holds its member's records, because a write queued
 * offline can name a member who has since left or been merged. Throws a 404 for any other id.
 */
export async function redirectMergedMembers<
  Change extends { memberId: string },
>({ db, club }: ClubScope, changes: Change[]): Promise<Change[]> {
  const rows = await db
    .selectFrom('clubMembers')
    .select(['id', 'mergedIntoId'])
    .where('clubId', '=', club.id)
    .where(
      'id',
      'in',
      changes.map(change => change.memberId),
    )
    .execute();
  const targetIds = new Map(
    rows.map(row => [row.id, row.mergedIntoId ?? row.id]),
  );
  return changes.map(change => {
    const memberId = targetIds.get(change.memberId);
    if (!memberId) {
      throw createNotFoundError('Member');
    }
    return { ...change, memberId };
  });
}

export async function requireMemberCapacity(
  db: Database,
  clubId: string,
  addedCount: number,
): Promise<void> {
  const { memberCount } = await selectMembers(db, clubId)
    .clearSelect()
    .select(({ fn }) => fn.countAll<number>().as('memberCount'))
    .executeTakeFirstOrThrow();
  requireWithinLimit(
    'tooManyMembers',
    memberCount + addedCount,
    CLUB_LIMITS.maxMembers,
  );
}

/** Adds members who have no account. */
export async function insertMembers(
  { db, club, now }: ClubScope,
  members: (MemberDetails & { id?: string })[],
): Promise<void> {
  await requireMemberCapacity(db, club.id, members.length);
  const rows = members.map(member => ({
    ...member,
    clubId: club.id,
    searchName: normalizeText(member.name),
    joinedAt: now.toISOString(),
  }));
  await db.insertInto('clubMembers').values(rows).execute();
}
