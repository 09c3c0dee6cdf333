import { listNearbyPeople } from '../../src/contract/discover';
import {
  approveFollower,
  blockPerson,
  followPerson,
  getProfile,
  getSocialStatus,
  listBlockedPeople,
  listFollows,
  removeFollower,
  searchPeople,
  setProfilePhoto,
  unblockPerson,
  unfollowPerson,
} from '../../src/contract/people';
import {
  getSharedSession,
  listSharedSessions,
} from '../../src/contract/sharedSessions';
import { bindRoute } from '../http/bindRoute';
import { hasAcceptedTerms } from '../moderation/terms';
import type { ServerModule } from '../serverModule';
import { deleteBlock, insertBlock, loadBlockPage } from './blocks';
import { findNearbyPeople } from './discover';
import {
  approveFollow,
  countFollowing,
  countFollowRequests,
  deleteFollow,
  insertFollow,
  loadFollowPage,
} from './follows';
import { loadPerson } from './people';
import { loadProfile, replaceProfilePhoto } from './profile';
import { findPeopleByName } from './search';
import { loadSessionPage, loadSharedSession } from './sharedSessions';

const profileRoutes = [
  bindRoute(getProfile, ({ params, caller }, context) =>
    loadProfile(context, caller.userId, params.id),
  ),

  bindRoute(getSocialStatus, async ({ caller: { userId } }, context) => ({
    person: await loadPerson(context, userId, userId),
    hasAcceptedTerms: await hasAcceptedTerms(context.db, userId),
    followingCount: await countFollowing(context.db, userId),
    followRequestCount: await countFollowRequests(context.db, userId),
  })),

  bindRoute(setProfilePhoto, async ({ body, caller, writeOnce }) => {
    await writeOnce(transaction =>
      replaceProfilePhoto(transaction, caller.userId, body.mediaId),
    );
    return {};
  }),

  bindRoute(listSharedSessions, ({ params, query, caller }, { db }) =>
    loadSessionPage(db, caller.userId, params.id, query),
  ),

  bindRoute(getSharedSession, ({ params, caller }, { db }) =>
    loadSharedSession(db, caller.userId, params.id),
  ),

  bindRoute(searchPeople, async ({ query, caller }, context) => ({
    people: await findPeopleByName(context, caller.userId, query.name),
  })),

  bindRoute(listNearbyPeople, async ({ query, caller }, context) => ({
    people: await findNearbyPeople(context, caller.userId, query.role),
  })),
];

const followRoutes = [
  bindRoute(listFollows, ({ params, query, caller }, context) =>
    loadFollowPage(context, caller.userId, params, query.cursor),
  ),

  bindRoute(followPerson, async ({ params, caller, writeOnce }, { now }) => {
    await writeOnce(transaction =>
      insertFollow(transaction, caller.userId, params.id, now()),
    );
    return {};
  }),

  bindRoute(unfollowPerson, async ({ params, caller, writeOnce }) => {
    await writeOnce(transaction =>
      deleteFollow(transaction, caller.userId, params.id),
    );
    return {};
  }),

  bindRoute(approveFollower, async ({ params, caller, writeOnce }) => {
    await writeOnce(transaction =>
      approveFollow(transaction, params.id, caller.userId),
    );
    return {};
  }),

  bindRoute(removeFollower, async ({ params, caller, writeOnce }) => {
    await writeOnce(transaction =>
      deleteFollow(transaction, params.id, caller.userId),
    );
    return {};
  }),
];

const blockRoutes = [
  bindRoute(listBlockedPeople, ({ query, caller }, context) =>
    loadBlockPage(context, caller.userId, query.cursor),
  ),

  bindRoute(blockPerson, async ({ params, caller, writeOnce }, { now }) => {
    await writeOnce(transaction =>
      insertBlock(transaction, caller.userId, params.id, now()),
    );
    return {};
  }),

  bindRoute(unblockPerson, async ({ params, caller, writeOnce }) => {
    await writeOnce(transaction =>
      deleteBlock(transaction, caller.userId, params.id),
    );
    return {};
  }),
];

export const profilesModule: ServerModule = {
  routes: [...profileRoutes, ...followRoutes, ...blockRoutes],
};
