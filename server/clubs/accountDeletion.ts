import type { ServerContext } from '../context';
import type { DatabaseTransaction } from '../database/tables';
import { ANONYMOUS_DETAILS } from './members/memberRows';
import { endMembership } from './members/membership';
import { findSuccessor, removeClub, setOwner } from './ownership';

/** Hands the user's clubs over, and keeps their dues and attendance under rows that name nobody. */
export async function removeUserFromClubs(
  transaction: DatabaseTransaction,
  userId: string,
  { now }: ServerContext,
): Promise<void> {
  const memberRows = transaction
    .selectFrom('clubMembers')
    .where(row =>
      row.or([row('userId', '=', userId), row('formerUserId', '=', userId)]),
    );
  const clubs = await transaction
    .selectFrom('clubs')
    .select(['id', 'ownerId'])
    .where('id', 'in', memberRows.select('clubId'))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

  for (const club of clubs.filter(({ ownerId }) => ownerId === userId)) {
    const successor = await findSuccessor(transaction, club);
    if (successor) {
      await setOwner(transaction, successor);
    } else {
      await removeClub(transaction, club.id);
    }
  }

  for (const member of await memberRows.selectAll().execute()) {
    if (member.leftAt === null) {
      await endMembership(transaction, member, { now: now() });
    }
    await transaction
      .updateTable('clubMembers')
      .set(ANONYMOUS_DETAILS)
      .where('id', '=', member.id)
      .execute();
  }
}
