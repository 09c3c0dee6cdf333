import { sql, type SelectQueryBuilder } from 'kysely';
import { idSchema, type Page } from '../../src/contract/common';
import { normalizeText } from '../../src/contract/searchText';
import { createPage, decodeCursor } from '../http/pagination';

const PAGE_SIZE = 30;

/**
 * Narrows `query` to one page of `table` in name order, with every word of `search` in the name.
 * The cursor is a row's id, because a name in a multibyte script can exceed a cursor's length.
 */
export function limitToNamePage<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  table: 'clubs' | 'clubMembers',
  { search = '', cursor }: { search?: string; cursor?: string },
): SelectQueryBuilder<Tables, Table, Row> {
  const searchName = sql.ref(`${table}.searchName`);
  const id = sql.ref(`${table}.id`);
  const lastId = decodeCursor(idSchema, cursor);
  const conditions = normalizeText(search)
    .split(' ')
    .filter(word => word !== '')
    .map(word => sql<boolean>`strpos(${searchName}, ${word}) > 0`);
  if (lastId) {
    conditions.push(sql<boolean>`
      (${searchName}, ${id}) > ((select search_name from ${sql.table(table)} where id = ${lastId}), ${lastId})
    `);
  }
  return query
    .where(({ and }) => and(conditions))
    .orderBy(searchName)
    .orderBy(id)
    .limit(PAGE_SIZE + 1);
}

export function createNamePage<Row extends { id: string }>(
  rows: Row[],
): Page<Row> {
  return createPage(rows, PAGE_SIZE, row => row.id);
}
