import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { getMonth } from '../../../src/archery/club/calendar';
import {
  getOwedAmount,
  sumBalances,
  type Due,
} from '../../../src/archery/club/dues';
import type {
  DueLogEntry,
  DuesFilter,
  DuesQuery,
  DuesSummary,
  ExportedDue,
  MemberDues,
} from '../../../src/contract/clubDues';
import type { Page } from '../../../src/contract/common';
import type { Tables } from '../../database/tables';
import { createNotFoundError } from '../../http/apiError';
import { createPage, decodeCursor } from '../../http/pagination';
import type { ClubScope } from '../bindClubRoute';
import { getLocalDate } from '../localDate';
import { limitToMemberPage } from '../members/memberRows';
import { createNamePage } from '../namePage';

const LOG_PAGE_SIZE = 30;

function getCurrentPeriod({ club, now }: ClubScope): string {
  return getMonth(getLocalDate(now, club.timeZone));
}

/** Current and former members, each with the dues that satisfy `dueCondition`. */
function selectMemberDues(
  { db, club }: ClubScope,
  dueCondition: RawBuilder<unknown>,
): SelectQueryBuilder<Tables, 'clubMembers', MemberDues> {
  return db
    .selectFrom('clubMembers')
    .select([
      'id',
      'name',
      sql<boolean>`left_at is not null`.as('hasLeft'),
      sql<Due[]>`(
        select coalesce(json_agg(json_build_object(
          'period', period, 'amount', amount, 'paidAmount', paid_amount, 'changeIds', change_ids
        ) order by period desc), '[]')
        from club_dues where member_id = club_members.id and ${dueCondition}
      )`.as('dues'),
      sql<number>`(
        select coalesce(sum(amount - paid_amount), 0)
        from club_dues where member_id = club_members.id and paid_amount < amount
      )`.as('owedAmount'),
    ])
    .where('clubId', '=', club.id);
}

function hasDue(condition: RawBuilder<unknown>): RawBuilder<boolean> {
  // A scalar subquery, unlike `exists`, is always evaluated for each member, so the scan stops at a full page.
  return sql<boolean>`(
    select true from club_dues where member_id = club_members.id and (${condition}) limit 1
  )`;
}

/** A former member is listed while they owe money or have a bill in the requested periods. */
export async function readDuesTable(
  scope: ClubScope,
  { from, to, filter, ...memberQuery }: DuesQuery,
): Promise<Page<MemberDues>> {
  const isInRange = sql`period between ${from} and ${to}`;
  const isOwed = sql`paid_amount < amount`;
  const conditions: Record<DuesFilter, RawBuilder<boolean>> = {
    all: sql`(left_at is null or ${hasDue(sql`${isOwed} or ${isInRange}`)})`,
    owing: hasDue(isOwed),
    arrears: hasDue(sql`${isOwed} and period < ${getCurrentPeriod(scope)}`),
  };
  const members = selectMemberDues(scope, isInRange).where(conditions[filter]);
  return createNamePage(
    await limitToMemberPage(members, memberQuery).execute(),
  );
}

export function readMemberDues(
  scope: ClubScope,
  memberId: string,
): Promise<MemberDues> {
  return selectMemberDues(scope, sql`true`)
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Member'));
}

export async function readDuesSummary(scope: ClubScope): Promise<DuesSummary> {
  const periods = await scope.db
    .selectFrom('clubDuePeriods')
    .select(['period', 'amount', 'paidAmount'])
    .where('clubId', '=', scope.club.id)
    .orderBy('period')
    .execute();
  const currentPeriod = getCurrentPeriod(scope);
  const pastPeriods = periods.filter(({ period }) => period < currentPeriod);
  return { periods, arrearsAmount: getOwedAmount(sumBalances(pastPeriods)) };
}

export async function readDueLog(
  { db, club }: ClubScope,
  { memberId, cursor }: { memberId?: string; cursor?: string },
): Promise<Page<DueLogEntry>> {
  const lastId = decodeCursor(z.int(), cursor);
  let entries = db
    .selectFrom('clubDueChanges as entry')
    .innerJoin('clubMembers as member', 'member.id', 'entry.memberId')
    .innerJoin('clubMembers as actor', 'actor.id', 'entry.actorMemberId')
    .select([
      'entry.id',
      'member.name as memberName',
      'actor.name as actorName',
      'period',
      'kind',
      'amount',
      'createdAt',
    ])
    .where('entry.clubId', '=', club.id)
    .orderBy('entry.id', 'desc')
    .limit(LOG_PAGE_SIZE + 1);
  if (memberId) {
    entries = entries.where('entry.memberId', '=', memberId);
  }
  if (lastId !== null) {
    entries = entries.where('entry.id', '<', lastId);
  }
  return createPage(await entries.execute(), LOG_PAGE_SIZE, entry => entry.id);
}

export function readAllDues({ db, club }: ClubScope): Promise<ExportedDue[]> {
  return db
    .selectFrom('clubDues as due')
    .innerJoin('clubMembers as member', 'member.id', 'due.memberId')
    .leftJoin('clubTeams as team', 'team.id', 'member.teamId')
    .select([
      'member.name',
      'membershipNumber',
      'email',
      'team.name as teamName',
      'period',
      'amount',
      'paidAmount',
    ])
    .where('due.clubId', '=', club.id)
    .orderBy('member.searchName')
    .orderBy('member.id')
    .orderBy('period')
    .execute();
}
