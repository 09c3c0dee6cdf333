import type { MatchRecord } from '../../src/archery/competition/match';
import type { BracketDetail } from '../../src/contract/competitionBrackets';
import { createNotFoundError } from '../http/apiError';
import { listEntries } from './entryRows';
import type { CompetitionScope } from './scope';

export async function getBracketDetail(
  scope: CompetitionScope,
  bracketId: string,
): Promise<BracketDetail> {
  const { db, competition } = scope;
  const bracket = await db
    .selectFrom('competitionBrackets')
    .selectAll()
    .where('id', '=', bracketId)
    .where('competitionId', '=', competition.id)
    .executeTakeFirstOrThrow(() => createNotFoundError('Bracket'));
  return {
    ...bracket,
    competition,
    archers: await listEntries(scope, { entryIds: bracket.seedEntryIds }),
    matches: await db
      .selectFrom('competitionMatches')
      .select(['matchNumber', 'ends', 'calls'])
      .where('bracketId', '=', bracketId)
      .execute(),
  };
}

export async function saveMatch(
  { db }: CompetitionScope,
  bracketId: string,
  matchNumber: number,
  { ends, calls }: MatchRecord,
): Promise<void> {
  const columns = { ends: JSON.stringify(ends), calls: JSON.stringify(calls) };
  await db
    .insertInto('competitionMatches')
    .values({ bracketId, matchNumber, ...columns })
    .onConflict(conflict =>
      conflict.columns(['bracketId', 'matchNumber']).doUpdateSet(columns),
    )
    .execute();
}
