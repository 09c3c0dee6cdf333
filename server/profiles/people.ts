import type { Person } from '../../src/contract/people';
import type { ServerContext } from '../context';
import { signMediaUrl } from '../media/signedUrls';
import { canSeeAccount } from './visibility';

/** Loads users by id in one query. It hides photos from `viewerId` as needed, and filters out nobody. */
export async function loadPeople(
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
        photoUrl: mediaId && signMediaUrl(context, mediaId),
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
