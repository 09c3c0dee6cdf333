import { listEventRoundCodes, roundByCode } from '../../src/archery/rounds';
import { BOW_TYPES } from '../../src/archery/session';
import { definePreparedQuery } from '../database/preparedQuery';
import type { DatabaseTransaction } from '../database/tables';
import type { SessionResultChange } from '../sessions/sessionResult';

/** Parameters: user id, event code, the event's round codes, and every bow type. */
const replaceEntries = definePreparedQuery(`
  with archer as (
    -- The lock orders this write with a concurrent change of privacy or suspension.
    select is_listed_in_rankings(users) as is_listed from users where id = $1 for share
  ), bow_bests as (
    select distinct on (bow_type) best.*
    -- The subqueries hide the arrays' lengths, for which PostgreSQL would plan each execution again.
    from unnest((select $3::text[])) as code, unnest((select $4::text[])) as bow, lateral (
      select bow_type, total, shot_date from sessions
      where user_id = $1 and round_code = code and bow_type = bow and is_rankable
      order by total desc, shot_date limit 1
    ) as best
    order by bow_type, total desc, shot_date
  ), bests as (
    select bow_type as bow_filter, * from bow_bests
    union all
    (select 'all', * from bow_bests order by total desc, shot_date, bow_type limit 1)
  ), removed as (
    delete from ranking_entries
    where user_id = $1 and round_code = $2 and bow_filter not in (select bow_filter from bests)
  )
  insert into ranking_entries as stored
    (user_id, round_code, bow_filter, bow_type, best_score, shot_date, is_listed)
  select $1, $2, bow_filter, bow_type, total, shot_date, is_listed from bests, archer
  on conflict (user_id, round_code, bow_filter) do update
  set (bow_type, best_score, shot_date) = (excluded.bow_type, excluded.best_score, excluded.shot_date)
  where (stored.bow_type, stored.best_score, stored.shot_date)
    <> (excluded.bow_type, excluded.best_score, excluded.shot_date)
`);

/** Derives the archer's entries from their sessions again, so a deleted or corrected best is taken back. */
export async function updateRankingEntries(
  transaction: DatabaseTransaction,
  { userId, previous, current }: SessionResultChange,
): Promise<void> {
  const eventCodes = [previous, current].flatMap(result =>
    result?.isRankable && result.roundCode
      ? roundByCode(result.roundCode).eventCode
      : [],
  );
  for (const eventCode of new Set(eventCodes)) {
    await replaceEntries(transaction, [
      userId,
      eventCode,
      listEventRoundCodes(eventCode),
      BOW_TYPES,
    ]);
  }
}
