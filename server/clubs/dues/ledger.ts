import { sql, type RawBuilder } from 'kysely';
import {
  applyDueChange,
  createEmptyDue,
  type DueChange,
} from '../../../src/archery/club/dues';
import type { Bill, DueLogKind } from '../../../src/contract/clubDues';
import type { Database } from '../../database/tables';
import { createNotFoundError } from '../../http/apiError';
import type { ClubScope } from '../bindClubRoute';
import { createClubError } from '../errors';

/** Must follow every write to `clubDues`, under the club's lock. */
export async function refreshPeriodTotals(
  db: Database,
  clubId: string,
  period: string,
): Promise<void> {
  await db
    .deleteFrom('clubDuePeriods')
    .where('clubId', '=', clubId)
    .where('period', '=', period)
    .execute();
  await sql`
    insert into club_due_periods (club_id, period, amount, paid_amount)
    select club_id, period, sum(amount), sum(paid_amount) from club_dues
    where club_id = ${clubId} and period = ${period}
    group by club_id, period
  `.execute(db);
}

/** Runs `statement`, which yields `member_id` and `amount`, and logs each row. Resolves to the amounts. */
async function runLoggedStatement(
  { db, club, memberId, now }: ClubScope,
  { period, kind }: { period: string; kind: DueLogKind },
  statement: RawBuilder<unknown>,
): Promise<number[]> {
  const { rows } = await sql<{ amount: number }>`
    with changed as (${statement})
    insert into club_due_changes (club_id, member_id, actor_member_id, period, kind, amount, created_at)
    select ${club.id}, member_id, ${memberId}, ${period}, ${kind}, amount, ${now.toISOString()}
    from changed
    returning amount
  `.execute(db);
  await refreshPeriodTotals(db, club.id, period);
  return rows.map(row => row.amount);
}

/** Leaves existing bills unchanged. Resolves to the amounts of the new ones. */
export function insertBills(
  scope: ClubScope,
  period: string,
  { amount, teamAmounts }: Bill,
): Promise<number[]> {
  const amountsByTeamId = JSON.stringify(
    Object.fromEntries(teamAmounts.map(team => [team.teamId, team.amount])),
  );
  return runLoggedStatement(
    scope,
    { period, kind: 'bill' },
    sql`
      insert into club_dues (club_id, member_id, period, amount)
      select club_id, id, ${period}, amount
      from club_members,
        coalesce((${amountsByTeamId}::jsonb ->> team_id::text)::bigint, ${amount}) as amount
      where club_id = ${scope.club.id} and left_at is null and amount > 0
      on conflict do nothing
      returning member_id, amount
    `,
  );
}

/** Resolves to the amounts of the deleted bills. A waiver, which is a bill of 0, is kept. */
export function deleteUnpaidBills(
  scope: ClubScope,
  period: string,
): Promise<number[]> {
  return runLoggedStatement(
    scope,
    { period, kind: 'cancelBill' },
    sql`
      delete from club_dues
      where club_id = ${scope.club.id} and period = ${period} and paid_amount = 0 and amount > 0
      returning member_id, amount
    `,
  );
}

export async function saveDueChange(
  { db, club, memberId: actorMemberId, now }: ClubScope,
  {
    memberId,
    period,
    ...change
  }: DueChange & { memberId: string; period: string },
): Promise<void> {
  const storedDue = await db
    .selectFrom('clubDues')
    .select(['period', 'amount', 'paidAmount', 'changeIds'])
    .where('memberId', '=', memberId)
    .where('period', '=', period)
    .executeTakeFirst();
  if (!storedDue && change.kind !== 'setAmount') {
    throw createNotFoundError('Bill');
  }
  const previousDue = storedDue ?? createEmptyDue(period);
  const due = applyDueChange(previousDue, change);
  if (!due) {
    throw createClubError('overpayment', 'paidAmount would exceed amount');
  }
  const key = { clubId: club.id, memberId, period };
  await db
    .insertInto('clubDues')
    .values({ ...key, ...due })
    .onConflict(conflict =>
      conflict.columns(['memberId', 'period']).doUpdateSet(due),
    )
    .execute();

  const paidDifference = Math.abs(due.paidAmount - previousDue.paidAmount);
  if (paidDifference === 0 && due.amount === storedDue?.amount) {
    return;
  }
  await db
    .insertInto('clubDueChanges')
    .values({
      ...key,
      actorMemberId,
      kind: storedDue ? change.kind : 'bill',
      amount: change.kind === 'setAmount' ? due.amount : paidDifference,
      createdAt: now.toISOString(),
    })
    .execute();
  await refreshPeriodTotals(db, club.id, period);
}
