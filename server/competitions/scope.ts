import type {
  Competition,
  CompetitionStatus,
  Entry,
} from '../../src/contract/competitions';
import { definePreparedQuery } from '../database/preparedQuery';
import type { Database } from '../database/tables';
import { createForbiddenError, createNotFoundError } from '../http/apiError';
import { createPermissionError, createStateError } from './errors';

/** A competition as one member of its club sees it, with the request's database handle and time. */
export interface CompetitionScope {
  db: Database;
  now: Date;
  competition: Competition;
  userId: string;
  memberId: string;
}

const selectCompetition = definePreparedQuery<
  Competition & { memberId: string }
>(`
  select competition.id, competition.club_id, competition.name, date, round_code, status, revision,
    member.id as member_id, member.role = 'admin' as is_organizer,
    exists (
      select from competition_referees where competition_id = $1 and member_id = member.id
    ) as is_referee
  from competitions as competition
  join club_members as member on member.club_id = competition.club_id and member.user_id = $2
  where competition.id = $1
`);

/** Throws a 404 unless the user is a current member of the competition's club. */
export async function openScope(
  db: Database,
  competitionId: string,
  userId: string,
  now: Date,
): Promise<CompetitionScope> {
  const [row] = await selectCompetition(db, [competitionId, userId]);
  if (!row) {
    throw createNotFoundError('Competition');
  }
  const { memberId, ...competition } = row;
  return { db, now, competition, userId, memberId };
}

export function requireStatus(
  { competition: { status } }: CompetitionScope,
  allowedStatuses: CompetitionStatus[],
): void {
  if (!allowedStatuses.includes(status)) {
    throw createStateError(
      `status.${status}`,
      `Requires status ${allowedStatuses.join(' or ')}; status is ${status}`,
    );
  }
}

export function requireOrganizer({ competition }: CompetitionScope): void {
  if (!competition.isOrganizer) {
    throw createForbiddenError('Requires club role admin');
  }
}

/** Requires an appointed referee who is none of `archers`. */
export function requireImpartialReferee(
  { competition, userId }: CompetitionScope,
  archers: Pick<Entry, 'userId'>[],
): void {
  if (!competition.isReferee) {
    throw createPermissionError(
      'notReferee',
      'Requires a referee appointed to this competition',
    );
  }
  if (archers.some(archer => archer.userId === userId)) {
    throw createPermissionError(
      'ownCard',
      'A referee cannot rule on their own card or match',
    );
  }
}
