import { addDays } from 'date-fns/addDays';
import { listOccurrences } from '../../archery/club/calendar';
import { getOwedAmount, sumBalances } from '../../archery/club/dues';
import { listAssignments } from '../../contract/clubCoaching';
import { getDuesSummary, getMemberDues } from '../../contract/clubDues';
import { getRoster } from '../../contract/clubMembers';
import { isStaffRole, type Club } from '../../contract/clubs';
import { toCalendarDate } from '../../i18n/formatters';
import { useApiQuery, usePagedQuery } from '../useApiQuery';
import { useClubEvents } from './useClubEvents';

/** A figure is undefined while it is unknown. */
interface ClubOverview {
  weekEventCount?: number;
  /** To the club for an admin; otherwise by the user. */
  owedAmount?: number;
  openAssignmentCount?: number;
}

function useOwedAmount({
  id: clubId,
  memberId,
  role,
}: Club): number | undefined {
  const isAdmin = role === 'admin';
  const summary = useApiQuery(
    getDuesSummary,
    { params: { clubId } },
    { enabled: isAdmin },
  ).data;
  const ownDues = useApiQuery(
    getMemberDues,
    { params: { clubId, memberId } },
    { enabled: !isAdmin },
  ).data;
  return isAdmin
    ? summary && getOwedAmount(sumBalances(summary.periods))
    : ownDues?.owedAmount;
}

function useOpenAssignmentCount(clubId: string): number | undefined {
  const { data, hasNextPage } = usePagedQuery(listAssignments, {
    params: { clubId },
    query: {},
  });
  const lastDueAt = data?.at(-1)?.dueAt ?? '';
  const mayHaveMoreOpen = hasNextPage && lastDueAt > new Date().toISOString();
  return mayHaveMoreOpen
    ? undefined
    : data?.filter(({ status }) => status === 'open').length;
}

export function useClubOverview(club: Club): ClubOverview {
  const events = useClubEvents(club.id).data?.events;
  // Caches the roster, which taking attendance offline needs.
  useApiQuery(
    getRoster,
    { params: { clubId: club.id } },
    { enabled: isStaffRole(club.role) },
  );

  const today = new Date();
  const week = {
    from: toCalendarDate(today),
    to: toCalendarDate(addDays(today, 6)),
  };
  return {
    weekEventCount:
      events &&
      listOccurrences(events, week).filter(({ isCanceled }) => !isCanceled)
        .length,
    owedAmount: useOwedAmount(club),
    openAssignmentCount: useOpenAssignmentCount(club.id),
  };
}
