import type { Page } from '../../src/contract/common';
import {
  MAX_FOLLOWING_COUNT,
  type FollowList,
  type Person,
  type Relationship,
} from '../../src/contract/people';
import type { ServerContext } from '../context';
import type { Database } from '../database/tables';
import {
  ApiError,
  createForbiddenError,
  createInvalidRequestError,
  createNotFoundError,
} from '../http/apiError';
import { requireVisibleAccount, requireVisiblePerson } from './people';
import { loadPersonPage } from './personPage';
import { canSeeAccount, canSeePerson } from './visibility';

/** Suspended accounts are left out, as they are in the list. */
export async function countFollowing(
  db: Database,
  userId: string,
): Promise<number> {
  const suspendedIds = db
    .selectFrom('users')
    .select('id')
    .where('suspendedAt', 'is not', null);
  const { count } = await db
    .selectFrom('follows')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('followerId', '=', userId)
    .where('isApproved', '=', true)
    .where('followeeId', 'not in', suspendedIds)
    .executeTakeFirstOrThrow();
  return count;
}

export async function countFollowers(
  db: Database,
  userId: string,
): Promise<number> {
  const row = await db
    .selectFrom('followerCounts')
    .select('followerCount')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row?.followerCount ?? 0;
}

export async function countFollowRequests(
  db: Database,
  userId: string,
): Promise<number> {
  const { count } = await db
    .selectFrom('follows')
    .innerJoin('users', 'users.id', 'followerId')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('followeeId', '=', userId)
    .where('isApproved', '=', false)
    .where(canSeePerson(userId))
    .executeTakeFirstOrThrow();
  return count;
}

export async function getRelationship(
  db: Database,
  viewerId: string,
  userId: string,
): Promise<Relationship> {
  if (viewerId === userId) {
    return 'self';
  }
  const follow = await db
    .selectFrom('follows')
    .select('isApproved')
    .where('followerId', '=', viewerId)
    .where('followeeId', '=', userId)
    .executeTakeFirst();
  if (!follow) {
    return 'none';
  }
  return follow.isApproved ? 'following' : 'requested';
}

/** Open requests count too, because an approval does not check the limit. */
async function requireFollowQuota(
  db: Database,
  followerId: string,
  followeeId: string,
): Promise<void> {
  const { otherFollowCount } = await db
    .selectFrom('follows')
    .select(({ fn }) => fn.countAll<number>().as('otherFollowCount'))
    .where('followerId', '=', followerId)
    .where('followeeId', '<>', followeeId)
    .executeTakeFirstOrThrow();
  if (otherFollowCount >= MAX_FOLLOWING_COUNT) {
    throw new ApiError(
      422,
      'profile.errors.tooManyFollows',
      `Exceeds ${MAX_FOLLOWING_COUNT} follows and follow requests`,
      { values: { maximum: MAX_FOLLOWING_COUNT } },
    );
  }
}

export async function insertFollow(
  db: Database,
  followerId: string,
  followeeId: string,
  now: Date,
): Promise<void> {
  if (followerId === followeeId) {
    throw createInvalidRequestError('params.id', "must not be the caller's id");
  }
  const { isPrivate } = await requireVisiblePerson(db, followerId, followeeId);
  await requireFollowQuota(db, followerId, followeeId);
  const isApproved = !isPrivate;
  await db
    .insertInto('follows')
    .values({
      followerId,
      followeeId,
      isApproved,
      createdAt: now.toISOString(),
    })
    .onConflict(conflict =>
      conflict
        .columns(['followerId', 'followeeId'])
        .doUpdateSet({ isApproved })
        .where('follows.isApproved', '=', false),
    )
    .execute();
}

export async function approveFollow(
  db: Database,
  followerId: string,
  followeeId: string,
): Promise<void> {
  await db
    .updateTable('follows')
    .set({ isApproved: true })
    .where('followerId', '=', followerId)
    .where('followeeId', '=', followeeId)
    .returning('followerId')
    .executeTakeFirstOrThrow(() => createNotFoundError('Follow request'));
}

export async function deleteFollow(
  db: Database,
  followerId: string,
  followeeId: string,
): Promise<void> {
  await db
    .deleteFrom('follows')
    .where('followerId', '=', followerId)
    .where('followeeId', '=', followeeId)
    .execute();
}

/** Another person's lists leave out private accounts, which could otherwise be found through them. */
export async function loadFollowPage(
  context: ServerContext,
  viewerId: string,
  { id: ownerId, list }: { id: string; list: FollowList },
  cursor: string | undefined,
): Promise<Page<Person>> {
  const isOwnList = ownerId === viewerId;
  await requireVisibleAccount(context.db, viewerId, ownerId);
  if (list === 'requests' && !isOwnList) {
    throw createForbiddenError('Only their recipient may list follow requests');
  }
  const ownerColumn = list === 'following' ? 'followerId' : 'followeeId';
  const listedColumn = list === 'following' ? 'followeeId' : 'followerId';
  const relations = context.db
    .selectFrom('follows')
    .innerJoin('users', 'users.id', listedColumn)
    .select(['follows.createdAt', 'users.id as userId'])
    .where(ownerColumn, '=', ownerId)
    .where('isApproved', '=', list !== 'requests')
    .where(isOwnList ? canSeePerson(viewerId) : canSeeAccount(viewerId));
  return loadPersonPage(context, viewerId, relations, cursor);
}
