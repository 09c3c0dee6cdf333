import { randomUUID } from 'node:crypto';
import { createTestReceipt } from '../../../dev/billing';
import { DEFAULT_SETUP } from '../../../dev/server/bowSetups';
import { createWriteMetadata } from '../../../dev/server/syncDevice';
import * as billing from '../../../src/contract/billing';
import * as coach from '../../../src/contract/coach';
import * as counter from '../../../src/contract/counter';
import * as discover from '../../../src/contract/discover';
import * as equipment from '../../../src/contract/equipment';
import * as feed from '../../../src/contract/feed';
import * as moderation from '../../../src/contract/moderation';
import * as people from '../../../src/contract/people';
import * as rankings from '../../../src/contract/rankings';
import * as sessions from '../../../src/contract/sessions';
import * as sharedSessions from '../../../src/contract/sharedSessions';
import * as stories from '../../../src/contract/stories';
import * as users from '../../../src/contract/users';
import type { DemoRecords } from './demoRecords';
import type { RequestSample } from './requestSample';

const MARKED_DISTANCE = { distance: 18, unit: 'm' };

function buildInput(id: string, body?: unknown) {
  return { params: { id }, body };
}

function buildSessionEdit({ id, session, updatedAt }: sessions.RemoteSession) {
  return buildInput(id, {
    ...createWriteMetadata({ baseUpdatedAt: updatedAt }),
    session: { ...session, bowType: 'barebow' },
  });
}

function buildSessionDeletion({ id, updatedAt }: sessions.RemoteSession) {
  return buildInput(id, createWriteMetadata({ baseUpdatedAt: updatedAt }));
}

const getSessionInput = ({ remoteSessions }: DemoRecords) =>
  buildInput(remoteSessions[0].id);
const getPostInput = ({ postId }: DemoRecords) => ({
  params: { kind: 'post', id: postId },
});
const getAttachment = ({ remoteSessions }: DemoRecords) => ({
  kind: 'session',
  sessionId: remoteSessions[0].id,
});
const getRankingInput = ({ club }: DemoRecords) => ({
  params: { roundCode: 'wa18' },
  query: { scope: club.id },
});
const getBeginnerInput = ({ accounts }: DemoRecords) =>
  buildInput(accounts.beginner.userId);

export const TRAINING_SAMPLES: RequestSample[] = [
  [users.getCurrentUser, 'athlete', 'allowed'],
  [
    users.updateProfile,
    'athlete',
    'allowed',
    () => ({ body: { displayName: 'Maya' } }),
  ],
  [sessions.listSessionChanges, 'athlete', 'allowed'],
  [sessions.getSession, 'athlete', 'refused', getSessionInput],
  [
    sessions.putSession,
    'athlete',
    'refused',
    ({ remoteSessions }) => buildSessionEdit(remoteSessions[0]),
  ],
  [
    sessions.deleteSession,
    'athlete',
    'refused',
    ({ remoteSessions }) => buildSessionDeletion(remoteSessions[1]),
  ],
  [
    counter.syncCounter,
    'athlete',
    'allowed',
    () => ({
      body: { taps: [{ id: randomUUID(), date: '2027-01-15', arrowCount: 6 }] },
    }),
  ],
  [equipment.listBowSetups, 'athlete', 'allowed'],
  [
    equipment.putSightMark,
    'athlete',
    'refused',
    ({ setupId }) => buildInput(setupId, { ...MARKED_DISTANCE, reading: 2 }),
  ],
  [
    equipment.deleteSightMark,
    'athlete',
    'allowed',
    ({ setupId }) => buildInput(setupId, MARKED_DISTANCE),
  ],
  [
    equipment.putBowSetup,
    'athlete',
    'allowed',
    ({ setupId }) => buildInput(setupId, DEFAULT_SETUP),
  ],
  [
    equipment.deleteBowSetup,
    'athlete',
    'allowed',
    ({ setupId }) => buildInput(setupId),
  ],
  [coach.askCoach, 'athlete', 'refused', getSessionInput],
  [coach.listCoachReplies, 'athlete', 'allowed', getSessionInput],
  [rankings.listRanking, 'athlete', 'refused', getRankingInput],
  [rankings.getOwnRank, 'athlete', 'refused', getRankingInput],
  [
    billing.submitReceipt,
    'coach',
    'notSent',
    ({ accounts }) => ({
      body: createTestReceipt('yearly', accounts.coach.userId),
    }),
  ],
];

export const SOCIAL_SAMPLES: RequestSample[] = [
  [moderation.acceptTerms, 'athlete', 'allowed'],
  [feed.listFeed, 'coach', 'allowed'],
  [feed.listPersonPosts, 'coach', 'refused'],
  [feed.getPost, 'coach', 'refused', getPostInput],
  [
    feed.createPost,
    'athlete',
    'refused',
    records =>
      buildInput(randomUUID(), {
        caption: '',
        attachment: getAttachment(records),
      }),
  ],
  [feed.listComments, 'coach', 'refused', getPostInput],
  [
    feed.createComment,
    'coach',
    'refused',
    ({ postId }) => buildInput(randomUUID(), { postId, text: 'Well shot' }),
  ],
  [
    feed.deleteComment,
    'athlete',
    'refused',
    ({ commentId }) => buildInput(commentId),
  ],
  [feed.listReactors, 'coach', 'refused', getPostInput],
  [
    feed.setReaction,
    'coach',
    'refused',
    records => ({ ...getPostInput(records), body: { emoji: '🎯' } }),
  ],
  [feed.deletePost, 'athlete', 'refused', getPostInput],
  [stories.getStoryRail, 'coach', 'allowed'],
  [stories.listPersonStories, 'coach', 'refused'],
  [
    stories.createStory,
    'athlete',
    'refused',
    records =>
      buildInput(randomUUID(), {
        durationH: 24,
        attachment: getAttachment(records),
      }),
  ],
  [
    moderation.createReport,
    'coach',
    'allowed',
    ({ storyId }) => ({
      body: { target: { kind: 'story', id: storyId }, reason: 'spam' },
    }),
  ],
  [
    stories.deleteStory,
    'athlete',
    'refused',
    ({ storyId }) => buildInput(storyId),
  ],
  [people.getProfile, 'coach', 'allowed'],
  [people.getSocialStatus, 'athlete', 'allowed'],
  [
    people.setProfilePhoto,
    'athlete',
    'refused',
    ({ unusedMediaId }) => ({ body: { mediaId: unusedMediaId } }),
  ],
  [people.searchPeople, 'coach', 'allowed', () => ({ query: { name: 'M' } })],
  [discover.listNearbyPeople, 'coach', 'allowed'],
  [sharedSessions.listSharedSessions, 'coach', 'allowed'],
  [sharedSessions.getSharedSession, 'coach', 'refused', getSessionInput],
  [
    people.listFollows,
    'coach',
    'refused',
    () => ({ params: { list: 'followers' } }),
  ],
  [people.followPerson, 'beginner', 'allowed'],
  [people.approveFollower, 'athlete', 'refused', getBeginnerInput],
  [people.removeFollower, 'athlete', 'allowed', getBeginnerInput],
  [people.unfollowPerson, 'referee', 'allowed'],
  [people.blockPerson, 'coach', 'allowed'],
  [people.listBlockedPeople, 'coach', 'allowed'],
  [people.unblockPerson, 'coach', 'allowed'],
];
