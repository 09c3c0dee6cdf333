import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import {
  idSchema,
  timestampSchema,
  type Page,
} from '../../src/contract/common';
import type { Person } from '../../src/contract/people';
import type { ServerContext } from '../context';
import { executeWithIndexScans } from '../database/indexScans';
import type { Tables } from '../database/tables';
import { createPage, decodeCursor } from '../http/pagination';
import { attachPeople } from './people';

const PAGE_SIZE = 50;
const cursorSchema = z.object({ createdAt: timestampSchema, userId: idSchema });

/** One page of the people whom `relations` selects, latest relation first. */
export async function loadPersonPage<Table extends keyof Tables>(
  context: ServerContext,
  viewerId: string,
  relations: SelectQueryBuilder<Tables, Table, z.infer<typeof cursorSchema>>,
  cursor: string | undefined,
): Promise<Page<Person>> {
  const lastRow = decodeCursor(cursorSchema, cursor);
  const isAfterCursor = lastRow
    ? sql<boolean>`(created_at, user_id) < (${lastRow.createdAt}, ${lastRow.userId})`
    : sql.lit(true);
  const query = context.db
    .selectFrom(relations.as('relations'))
    .select(['createdAt', 'userId'])
    .where(isAfterCursor)
    .orderBy('createdAt', 'desc')
    .orderBy('userId', 'desc')
    .limit(PAGE_SIZE + 1);
  const rows = await executeWithIndexScans(context.db, query);
  const page = createPage(rows, PAGE_SIZE, row => row);
  const rowsWithPeople = await attachPeople(context, viewerId, page.items);
  return { ...page, items: rowsWithPeople.map(row => row.person) };
}
