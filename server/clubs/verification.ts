import { sql } from 'kysely';
import type { Database } from '../database/tables';

/** A user keeps the badge while any of their clubs verifies them. */
export async function refreshBadges(
  db: Database,
  userIds: string[],
): Promise<void> {
  await sql`
    update users set verified_by_club_id = (
      select club_id from club_members
      where user_id = users.id and is_verified
      order by joined_at limit 1
    )
    where id = any(${userIds}::uuid[])
  `.execute(db);
}

export async function clearClubBadges(
  db: Database,
  clubId: string,
): Promise<void> {
  const members = await db
    .updateTable('clubMembers')
    .set({ isVerified: false })
    .where('clubId', '=', clubId)
    .where('isVerified', '=', true)
    .returning('userId')
    .execute();
  await refreshBadges(
    db,
    members.flatMap(({ userId }) => userId ?? []),
  );
}

/** Resolves to the club's name. */
export function setClubVerification(
  db: Database,
  clubId: string,
  verified: boolean,
): Promise<string> {
  return db.transaction().execute(async transaction => {
    const { name } = await transaction
      .updateTable('clubs')
      .set({ verified })
      .where('id', '=', clubId)
      .returning('name')
      .executeTakeFirstOrThrow(() => new Error(`No club has id ${clubId}`));
    if (!verified) {
      await clearClubBadges(transaction, clubId);
    }
    return name;
  });
}
