import type { RawBuilder } from 'kysely';
import type { Person } from '../../src/contract/people';
import type { ServerContext } from '../context';
import type { Database } from '../database/tables';
import { createNotFoundError } from '../http/apiError';
import { signMediaUrl } from '../media/signedUrls';
import type { UserRow } from '../users/tables';
import { canSeeAccount, canSeePerson } from './visibility';

/** Loads users by id in one query. It hides photos from `viewerId` as needed, and filters out nobody. */
async function loadPeople(
  context: ServerContext,
  viewerId: string,
  userIds: string[],
): Promise<Map<string, Person>> {
  const rows = await context.db
    .selectFrom('users')
    .leftJoin('profilePhotos', join =>
      join
        .onRef('profilePhotos.userId', '=', 'users.id')
        .on(canSeeAccount(viewerId)),
    )
    .select(['id', 'displayName', 'role', 'verifiedByClubId', 'mediaId'])
    .where(({ eb, fn, val }) => eb('id', '=', fn.any(val(userIds))))
    .execute();
  return new Map(
    rows.map(({ verifiedByClubId, mediaId, ...fields }) => [
      fields.id,
      {
        ...fields,
        verified: verifiedByClubId !== null,
        photoUrl: mediaId && signMediaUrl(context, viewerId, mediaId),
      },
    ]),
  );
}

/** Adds each row's `person`, and drops the rows of users who were deleted since they were read. */
export async function attachPeople<Row extends { userId: string }>(
  context: ServerContext,
  viewerId: string,
  rows: Row[],
): Promise<(Row & { person: Person })[]> {
  const people = await loadPeople(
    context,
    viewerId,
    rows.map(row => row.userId),
  );
  return rows.flatMap(row => {
    const person = people.get(row.userId);
    return person ? [{ ...row, person }] : [];
  });
}

export async function loadPerson(
  context: ServerContext,
  viewerId: string,
  userId: string,
): Promise<Person> {
  const person = (await loadPeople(context, viewerId, [userId])).get(userId);
  if (!person) {
    throw createNotFoundError('Person');
  }
  return person;
}

/** A hidden person gets the same answer as one who does not exist. */
function requireUser(
  db: Database,
  userId: string,
  isVisible: RawBuilder<boolean>,
): Promise<UserRow> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .where(isVisible)
    .executeTakeFirstOrThrow(() => createNotFoundError('Person'));
}

export function requireVisiblePerson(
  db: Database,
  viewerId: string,
  userId: string,
): Promise<UserRow> {
  return requireUser(db, userId, canSeePerson(viewerId));
}

export function requireVisibleAccount(
  db: Database,
  viewerId: string,
  userId: string,
): Promise<UserRow> {
  return requireUser(db, userId, canSeeAccount(viewerId));
}
