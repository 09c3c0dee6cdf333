import { sql } from 'kysely';
import type { Entry } from '../../src/contract/competitions';
import { createNotFoundError } from '../http/apiError';
import type { CompetitionScope } from './scope';

interface EntryFilter {
  entryIds?: string[];
  /** Keeps the entries that changed after this revision. */
  sinceRevision?: number;
}

/** The competition's entries in slot order. */
export function listEntries(
  { db, competition }: CompetitionScope,
  { entryIds, sinceRevision = -1 }: EntryFilter = {},
): Promise<Entry[]> {
  return db
    .selectFrom('competitionArchers')
    .select([
      'id',
      'memberId',
      'userId',
      'name',
      'bowType',
      'gender',
      'ageGroup',
      'slotIndex',
      'status',
      'result',
    ])
    .where('competitionId', '=', competition.id)
    .where('revision', '>', sinceRevision)
    .$if(entryIds !== undefined, query =>
      query.where('id', '=', sql<string>`any(${entryIds})`),
    )
    .orderBy('slotIndex')
    .execute();
}

export async function getEntry(
  scope: CompetitionScope,
  entryId: string,
): Promise<Entry> {
  const [entry] = await listEntries(scope, { entryIds: [entryId] });
  if (!entry) {
    throw createNotFoundError('Entry');
  }
  return entry;
}

/** One statement, because slots are unique only at the end of it. */
export async function saveSlots(
  { db }: CompetitionScope,
  entries: Pick<Entry, 'id' | 'slotIndex'>[],
): Promise<void> {
  await sql`
    update competition_entries set slot_index = moved.slot_index
    from unnest(${entries.map(entry => entry.id)}::uuid[], ${entries.map(entry => entry.slotIndex)}::integer[])
      as moved (id, slot_index)
    where competition_entries.id = moved.id
  `.execute(db);
}

/** Throws a 404 unless every id is a current member of the competition's club. */
export async function getCurrentMembers(
  { db, competition }: CompetitionScope,
  memberIds: string[],
): Promise<{ id: string; userId: string | null }[]> {
  const members = await db
    .selectFrom('clubMembers')
    .select(['id', 'userId'])
    .where('clubId', '=', competition.clubId)
    .where('id', '=', sql<string>`any(${memberIds})`)
    .where('leftAt', 'is', null)
    .execute();
  if (members.length < new Set(memberIds).size) {
    throw createNotFoundError('Member');
  }
  return members;
}
