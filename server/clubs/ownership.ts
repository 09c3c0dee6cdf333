import { sql } from 'kysely';
import type { Database } from '../database/tables';
import type { ClubRow } from './tables';
import { clearClubBadges } from './verification';

interface Owner {
  id: string;
  clubId: string;
  userId: string;
}

/** The owner can neither leave nor lose the admin role, so a club always has an admin. */
export async function setOwner(db: Database, member: Owner): Promise<void> {
  await db
    .updateTable('clubMembers')
    .set({ role: 'admin' })
    .where('id', '=', member.id)
    .execute();
  await db
    .updateTable('clubs')
    .set({ ownerId: member.userId })
    .where('id', '=', member.clubId)
    .execute();
}

/** Prefers, in order: an account that can sign in, an admin, an adult, a coach, the earliest to join. */
export function findSuccessor(
  db: Database,
  club: Pick<ClubRow, 'id' | 'ownerId'>,
): Promise<Owner | undefined> {
  return db
    .selectFrom('clubMembers as member')
    .innerJoin('users', 'users.id', 'member.userId')
    .select(['member.id', 'member.clubId', 'users.id as userId'])
    .where('member.clubId', '=', club.id)
    .where('users.id', '<>', club.ownerId)
    .orderBy(sql`users.suspended_at is not null`)
    .orderBy(sql`member.role <> 'admin'`)
    .orderBy('users.isMinor')
    .orderBy(sql`member.role <> 'coach'`)
    .orderBy('member.joinedAt')
    .orderBy('member.id')
    .limit(1)
    .executeTakeFirst();
}

export async function removeClub(db: Database, clubId: string): Promise<void> {
  await clearClubBadges(db, clubId);
  await db.deleteFrom('clubs').where('id', '=', clubId).execute();
}
