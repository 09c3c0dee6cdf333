import { sql } from 'kysely';
import type { Person } from '../../src/contract/people';
import type { ServerContext } from '../context';
import { executeWithIndexScans } from '../database/indexScans';
import { attachPeople } from './people';
import { isListedAccount } from './visibility';

const MAX_RESULT_COUNT = 40;
const LAST_CODE_POINT = '\u{10FFFF}';

export async function findPeopleByName(
  context: ServerContext,
  viewerId: string,
  name: string,
): Promise<Person[]> {
  const prefix = sql<string>`nullif(normalize_name(${name}), '')`;
  const query = context.db
    .selectFrom('nameSuffixes')
    .innerJoin('users', 'users.id', 'nameSuffixes.userId')
    .select('userId')
    .where('suffix', '>=', prefix)
    .where('suffix', '<', sql<string>`${prefix} || ${LAST_CODE_POINT}`)
    .where(isListedAccount(viewerId))
    .orderBy('suffix')
    .orderBy('userId')
    .limit(MAX_RESULT_COUNT);
  const rows = await executeWithIndexScans(context.db, query);
  const matches = await attachPeople(context, viewerId, rows);
  // Several words of one name can match.
  return [...new Set(matches.map(match => match.person))];
}
