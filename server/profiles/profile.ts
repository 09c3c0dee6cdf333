import type { PersonProfile, ProfileDetails } from '../../src/contract/people';
import type { ServerContext } from '../context';
import type { DatabaseTransaction } from '../database/tables';
import { selectVisibleStories } from '../feed/visibleContent';
import { attachMedia, deleteMedia } from '../media/mediaRows';
import { lockUser } from '../users/lockUser';
import type { UserRow } from '../users/tables';
import { countFollowers, countFollowing, getRelationship } from './follows';
import { loadPerson, requireVisiblePerson } from './people';
import { loadSessionPage } from './sharedSessions';

const RECENT_SESSION_COUNT = 3;

async function loadDetails(
  { db, now }: ServerContext,
  viewerId: string,
  { id, bowType }: UserRow,
): Promise<ProfileDetails> {
  const [followerCount, followingCount, story] = await Promise.all([
    countFollowers(db, id),
    countFollowing(db, id),
    selectVisibleStories(db, viewerId, now())
      .select('stories.id')
      .where('userId', '=', id)
      .executeTakeFirst(),
  ]);
  return {
    bowType,
    followerCount,
    followingCount,
    hasStories: story !== undefined,
  };
}

/** A private account shows a stranger only its name and role, so that they can ask to follow it. */
export async function loadProfile(
  context: ServerContext,
  viewerId: string,
  userId: string,
): Promise<PersonProfile> {
  const [user, person, relationship, sessionPage] = await Promise.all([
    requireVisiblePerson(context.db, viewerId, userId),
    loadPerson(context, viewerId, userId),
    getRelationship(context.db, viewerId, userId),
    loadSessionPage(context.db, viewerId, userId, {
      pageSize: RECENT_SESSION_COUNT,
    }),
  ]);
  const { isPrivate } = user;
  const isApproved = relationship === 'self' || relationship === 'following';
  return {
    person,
    relationship,
    isPrivate,
    recentSessions: sessionPage.items,
    details:
      isPrivate && !isApproved
        ? null
        : await loadDetails(context, viewerId, user),
  };
}

/** Deletes the previous photo; a null `mediaId` leaves the profile without one. */
export async function replaceProfilePhoto(
  transaction: DatabaseTransaction,
  userId: string,
  mediaId: string | null,
): Promise<void> {
  await lockUser(transaction, userId);
  const currentPhoto = transaction
    .selectFrom('profilePhotos')
    .select('mediaId')
    .where('userId', '=', userId);
  if ((await currentPhoto.executeTakeFirst())?.mediaId === mediaId) {
    return;
  }
  await deleteMedia(transaction, currentPhoto);
  if (mediaId !== null) {
    await attachMedia(transaction, userId, mediaId, ['photo']);
    await transaction
      .insertInto('profilePhotos')
      .values({ userId, mediaId })
      .execute();
  }
}
