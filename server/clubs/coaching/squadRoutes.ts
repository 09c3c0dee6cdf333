import { sql, type RawBuilder } from 'kysely';
import {
  listSquad,
  SQUAD_WINDOW_WEEKS,
  type SquadAthlete,
} from '../../../src/contract/clubCoaching';
import { STAFF_ROLES } from '../../../src/contract/clubs';
import { isHiddenPerson } from '../../profiles/visibility';
import { bindClubRoute } from '../bindClubRoute';
import { getLocalDate } from '../localDate';
import { limitToMemberPage, selectMembers } from '../members/memberRows';
import { createNamePage } from '../namePage';

const RECENT_SCORE_COUNT = 6;

/** The last date before a window of `weekCount` weeks that ends on `today`. */
function getWindowBoundary(
  today: string,
  weekCount: number,
): RawBuilder<string> {
  return sql`(${today}::date - ${weekCount * 7}::integer)`;
}

function selectAttendance(
  today: string,
): RawBuilder<SquadAthlete['attendance']> {
  return sql`(
    select json_build_object(
      'presentCount', count(*) filter (where is_present), 'markedCount', count(*)
    )
    from club_attendance join club_events on club_events.id = event_id
    where member_id = club_members.id
      and date > ${getWindowBoundary(today, SQUAD_WINDOW_WEEKS.attendance)}
      and date <> all(canceled_dates::date[])
  )`;
}

function selectArrowCount(today: string): RawBuilder<number> {
  return sql`(
    select coalesce(sum(arrow_count), 0) from sessions
    where sessions.user_id = club_members.user_id and origin <> 'guest'
      and shot_date > ${getWindowBoundary(today, SQUAD_WINDOW_WEEKS.volume)}
  )`;
}

/** Scores are comparable only on one round with one bow. */
function selectMainRound(today: string): RawBuilder<SquadAthlete['mainRound']> {
  return sql`(
    select json_build_object(
      'roundCode', round_code,
      'bestScore', max(total),
      'recentScores', (array_agg(total order by shot_date, started_at))[
        count(*)::integer - ${RECENT_SCORE_COUNT - 1}::integer:
      ]
    )
    from sessions
    where sessions.user_id = club_members.user_id and round_code is not null
      and origin <> 'guest' and finished_at is not null
      and (is_rankable or (summary ->> 'isCompleteRound')::boolean)
      and shot_date > ${getWindowBoundary(today, SQUAD_WINDOW_WEEKS.scores)}
    group by round_code, bow_type
    order by count(*) desc, max(shot_date) desc, round_code
    limit 1
  )`;
}

export const squadRoutes = [
  bindClubRoute(
    listSquad,
    STAFF_ROLES,
    async ({ db, club, userId, now }, { query }) => {
      const today = getLocalDate(now, club.timeZone);
      const athletes = selectMembers(db, club.id)
        .where('role', '=', 'athlete')
        .where(({ not }) => not(isHiddenPerson(userId, 'clubMembers.userId')))
        .select([
          selectAttendance(today).as('attendance'),
          selectArrowCount(today).as('arrowCount'),
          selectMainRound(today).as('mainRound'),
        ]);
      return createNamePage(await limitToMemberPage(athletes, query).execute());
    },
  ),
];
