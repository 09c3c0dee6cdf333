import { sql } from 'kysely';
import type { Database } from '../../database/tables';
import { syncTeamAssignments } from '../coaching/assignees';
import { refreshPeriodTotals } from '../dues/ledger';
import type { MemberRow } from '../tables';
import { ANONYMOUS_DETAILS } from './memberRows';
import { endMembership } from './membership';

/** A person billed under both rows for one period owes the larger bill once, less both rows' payments. */
async function moveDues(
  db: Database,
  source: MemberRow,
  targetId: string,
): Promise<void> {
  const { rows } = await sql<{ period: string }>`
    with moved as (delete from club_dues where member_id = ${source.id} returning *)
    insert into club_dues as stored (club_id, member_id, period, amount, paid_amount, change_ids)
    select club_id, ${targetId}, period, amount, paid_amount, change_ids from moved
    on conflict (member_id, period) do update
    set amount = greatest(stored.amount, excluded.amount, stored.paid_amount + excluded.paid_amount),
      paid_amount = stored.paid_amount + excluded.paid_amount,
      change_ids = stored.change_ids || excluded.change_ids
    returning period
  `.execute(db);
  await db
    .updateTable('clubDueChanges')
    .set({ memberId: targetId })
    .where('memberId', '=', source.id)
    .execute();
  for (const { period } of rows) {
    await refreshPeriodTotals(db, source.clubId, period);
  }
}

async function moveAttendance(
  db: Database,
  sourceId: string,
  targetId: string,
): Promise<void> {
  await sql`
    with moved as (delete from club_attendance where member_id = ${sourceId} returning *)
    insert into club_attendance as stored (event_id, date, member_id, is_present)
    select event_id, date, ${targetId}, is_present from moved
    on conflict (event_id, date, member_id) do update
    set is_present = stored.is_present or excluded.is_present
  `.execute(db);
}

/**
 * Merges two rows of one person: `accountMember` takes the details and records of
 * `unlinkedMember`, whose emptied row remains so that writes queued offline can be redirected.
 */
export async function mergeMembers(
  db: Database,
  unlinkedMember: MemberRow,
  accountMember: MemberRow,
  now: Date,
): Promise<void> {
  await moveDues(db, unlinkedMember, accountMember.id);
  await moveAttendance(db, unlinkedMember.id, accountMember.id);
  await db
    .updateTable('clubMembers')
    .set({
      name: unlinkedMember.name,
      searchName: unlinkedMember.searchName,
      email: unlinkedMember.email || accountMember.email,
      phone: unlinkedMember.phone || accountMember.phone,
      membershipNumber:
        unlinkedMember.membershipNumber || accountMember.membershipNumber,
      teamId: unlinkedMember.teamId ?? accountMember.teamId,
      role:
        accountMember.role === 'athlete'
          ? unlinkedMember.role
          : accountMember.role,
    })
    .where('id', '=', accountMember.id)
    .execute();
  await endMembership(db, unlinkedMember, { now });
  await db
    .updateTable('clubMembers')
    .set({ ...ANONYMOUS_DETAILS, mergedIntoId: accountMember.id })
    .where('id', '=', unlinkedMember.id)
    .execute();
  await syncTeamAssignments(db, accountMember.id, now);
}
