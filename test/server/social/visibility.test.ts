import type { SocialClient } from '../../../dev/server/socialClient';
import { getAttendance } from '../../../src/contract/clubCalendar';
import { getMemberDues } from '../../../src/contract/clubDues';
import { getMember } from '../../../src/contract/clubMembers';
import { askCoach, listCoachReplies } from '../../../src/contract/coach';
import { listNearbyPeople } from '../../../src/contract/discover';
import {
  getPost,
  listComments,
  listFeed,
  listPersonPosts,
} from '../../../src/contract/feed';
import {
  blockPerson,
  followPerson,
  getProfile,
  searchPeople,
  setProfilePhoto,
} from '../../../src/contract/people';
import { listRanking } from '../../../src/contract/rankings';
import { getSession } from '../../../src/contract/sessions';
import {
  getSharedSession,
  listSharedSessions,
} from '../../../src/contract/sharedSessions';
import { getStoryRail, listPersonStories } from '../../../src/contract/stories';
import { getCurrentUser, updateProfile } from '../../../src/contract/users';
import { createPhoto, saveRound } from '../../socialFixtures';
import { createClubFixture } from '../clubs/clubFixture';
import { setUpSocialServer } from './support';

/** `blocked` followed the owner until the owner blocked them; `blocker` has blocked the owner. */
const VIEWERS = [
  'owner',
  'follower',
  'requester',
  'stranger',
  'clubmate',
  'coach',
  'admin',
  'blocked',
  'blocker',
] as const;
type Viewer = (typeof VIEWERS)[number];

const NOT_BLOCKED = VIEWERS.filter(
  viewer => viewer !== 'blocked' && viewer !== 'blocker',
);
const FOLLOWERS = ['owner', 'follower'];
const CLUB_STAFF = ['coach', 'admin'];

/** What, who sees it of an open account, and who sees it of a private one. */
const EXPECTED_VIEWERS = [
  ['name', NOT_BLOCKED, NOT_BLOCKED],
  ['profile', NOT_BLOCKED, FOLLOWERS],
  ['photo', NOT_BLOCKED, FOLLOWERS],
  ['post', NOT_BLOCKED, FOLLOWERS],
  ['postComment', NOT_BLOCKED, FOLLOWERS],
  ['story', NOT_BLOCKED, FOLLOWERS],
  ['searchResult', NOT_BLOCKED, []],
  ['publicRanking', NOT_BLOCKED, []],
  [
    'discoverResult',
    NOT_BLOCKED.filter(viewer => viewer !== 'owner'),
    ['follower'],
  ],
  ['session', NOT_BLOCKED, [...FOLLOWERS, ...CLUB_STAFF]],
  ['attendance', ['owner', ...CLUB_STAFF], ['owner', ...CLUB_STAFF]],
  ['dues', ['owner', 'admin'], ['owner', 'admin']],
  ['notes', ['owner'], ['owner']],
  ['coachReply', ['owner'], ['owner']],
  ['age', ['owner'], ['owner']],
  ['savedLocation', ['owner'], ['owner']],
] as const;

const NAME = 'Maya Okafor';
const NOTES = 'Sore shoulder';
const COMMENT = 'Thanks, everyone';

async function createScenario(
  { server, signUp }: ReturnType<typeof setUpSocialServer>,
  isPrivate: boolean,
) {
  const signUpNearby = () => signUp({ locationGeo: { lat: 52, lon: 0 } });
  const accounts = Object.fromEntries(
    await Promise.all(
      VIEWERS.map(async viewer => [viewer, await signUpNearby()]),
    ),
  ) as Record<Viewer, SocialClient>;
  const { owner } = accounts;
  await owner.call(updateProfile, {
    body: {
      displayName: NAME,
      isPrivate,
      locationGeo: { lat: 52.37, lon: 0.41 },
    },
  });
  await accounts.follower.followAccount(owner);
  await accounts.blocked.followAccount(owner);
  await accounts.requester.call(followPerson, { params: { id: owner.userId } });
  await accounts.blocker.call(blockPerson, { params: { id: owner.userId } });
  await owner.call(blockPerson, { params: { id: accounts.blocked.userId } });

  const club = await createClubFixture(server);
  const memberId = await club.addAccount(owner);
  await club.addAccount(accounts.clubmate);
  await club.addAccount(accounts.coach, { role: 'coach' });
  await club.addAccount(accounts.admin, { role: 'admin' });
  const occurrence = await club.addOccurrence();
  await club.markAttendance(occurrence, memberId, 'present');
  await club.billMembers(4500);

  const { sessionId } = await saveRound(owner, { notes: NOTES });
  await server.grantPro(owner.userId);
  const { replies } = await owner.call(askCoach, { params: { id: sessionId } });
  const photo = await owner.uploadFile(await createPhoto());
  await owner.call(setProfilePhoto, { body: { mediaId: photo.id } });
  const postId = await owner.addPost({ sessionId });
  await owner.addComment(postId, COMMENT);
  return {
    accounts,
    occurrence,
    member: { ...club.params, memberId },
    ids: {
      ownerId: owner.userId,
      sessionId,
      postId,
      photoId: photo.id,
      replyId: replies[0]!.id,
      storyId: await owner.addStory({ sessionId }),
    },
  };
}

/** Calls the routes that can mention the owner, and reports which facts any of the responses contain. */
async function observeOwner(
  viewer: SocialClient,
  { ids, occurrence, member }: Awaited<ReturnType<typeof createScenario>>,
) {
  const [person, session, post] = [ids.ownerId, ids.sessionId, ids.postId].map(
    id => ({ params: { id } }),
  );

  async function readBody(...request: Parameters<SocialClient['send']>) {
    const { status, body } = await viewer.send(...request);
    expect([200, 403, 404]).toContain(status);
    return status === 200 ? JSON.stringify(body) : '';
  }

  const bodies = {
    profile: await readBody(getProfile, person),
    search: await readBody(searchPeople, { query: { name: NAME } }),
    ranking: await readBody(listRanking, { params: { roundCode: 'wa720_70' } }),
    discover: await readBody(listNearbyPeople),
    attendance: await readBody(getAttendance, { params: occurrence }),
    dues: await readBody(getMemberDues, { params: member }),
    member: await readBody(getMember, { params: member }),
    homeFeed: await readBody(listFeed),
    openFeed: await readBody(listFeed, { query: { scope: 'everyone' } }),
    posts: await readBody(listPersonPosts, person),
    post: await readBody(getPost, post),
    comments: await readBody(listComments, post),
    rail: await readBody(getStoryRail),
    stories: await readBody(listPersonStories, person),
    sessions: await readBody(listSharedSessions, person),
    sharedSession: await readBody(getSharedSession, session),
    session: await readBody(getSession, session),
    replies: await readBody(listCoachReplies, session),
    account: await readBody(getCurrentUser),
  };
  const isInAnyBody = (...texts: string[]) =>
    Object.values(bodies).some(body =>
      texts.every(text => body.includes(text)),
    );
  return {
    name: isInAnyBody(NAME),
    profile: bodies.profile.includes('followerCount'),
    photo: isInAnyBody(ids.photoId),
    post: isInAnyBody(ids.postId),
    postComment: isInAnyBody(COMMENT),
    story: isInAnyBody(ids.storyId),
    searchResult: bodies.search.includes(ids.ownerId),
    publicRanking: bodies.ranking.includes(ids.ownerId),
    discoverResult: bodies.discover.includes(ids.ownerId),
    session: isInAnyBody(ids.sessionId),
    attendance: bodies.attendance.includes(member.memberId),
    dues: bodies.dues.includes('4500'),
    notes: isInAnyBody(NOTES),
    coachReply: isInAnyBody(ids.replyId),
    age: isInAnyBody(ids.ownerId, 'isMinor'),
    savedLocation: isInAnyBody(':52.37,'),
  };
}

describe.each([
  ['an open', false],
  ['a private', true],
])('of %s account', (_name, isPrivate) => {
  const socialServer = setUpSocialServer();
  let observations: Awaited<ReturnType<typeof observeOwner>>[];

  beforeAll(async () => {
    const scenario = await createScenario(socialServer, isPrivate);
    observations = await Promise.all(
      VIEWERS.map(viewer => observeOwner(scenario.accounts[viewer], scenario)),
    );
  });

  test.each(EXPECTED_VIEWERS)(
    'only the expected viewers see the %s',
    (fact, openViewers, privateViewers) => {
      const actualViewers = VIEWERS.filter(
        (_, index) => observations[index]![fact],
      );

      expect(actualViewers).toEqual(isPrivate ? privateViewers : openViewers);
    },
  );
});
