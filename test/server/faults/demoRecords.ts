import { seedDemoData } from '../../../dev/demo/seedDemoData';
import {
  RECURVE_OPEN,
  setUpCompetition,
} from '../../../dev/server/competitionSetup';
import {
  createSocialClient,
  type SocialClient,
} from '../../../dev/server/socialClient';
import { createEvent } from '../../../src/contract/clubCalendar';
import { listAssignments } from '../../../src/contract/clubCoaching';
import { requestToJoin } from '../../../src/contract/clubJoining';
import { getRoster } from '../../../src/contract/clubMembers';
import {
  createClub,
  createTeam,
  listMyClubs,
} from '../../../src/contract/clubs';
import { askCoach } from '../../../src/contract/coach';
import {
  createBracket,
  getBracket,
  listBrackets,
  submitMatchEnd,
} from '../../../src/contract/competitionBrackets';
import { listCompetitions } from '../../../src/contract/competitions';
import { listBowSetups } from '../../../src/contract/equipment';
import { listSessionChanges } from '../../../src/contract/sessions';
import { buildEvent } from '../../clubFactory';
import { buildScores } from '../../competitionFactory';
import { createPhoto } from '../../socialFixtures';
import type { TestServer } from '../harness';

const LOGINS = [
  'admin',
  'athlete',
  'beginner',
  'coach',
  'referee',
  'applicant',
  'invitee',
] as const;
export type Login = (typeof LOGINS)[number];
type Accounts = Record<Login, SocialClient>;

export const CLUB_DETAILS = {
  name: 'Weald Archers',
  currency: 'GBP',
  timeZone: 'Europe/London',
} as const;
/** Seeds 2 and 3 of a bracket of three. */
export const TIED_MATCH_NUMBER = 3;

async function prepareAthlete({ athlete }: Accounts) {
  const photo = await createPhoto();
  const { changes } = await athlete.call(listSessionChanges, { query: {} });
  const postId = await athlete.addPost(photo);
  await athlete.call(askCoach, { params: { id: changes[0].id } });
  return {
    remoteSessions: changes,
    setupId: (await athlete.call(listBowSetups)).setups[0].id,
    postId,
    commentId: await athlete.addComment(postId, 'Shot at dawn'),
    storyId: await athlete.addStory(photo),
    unusedMediaId: (await athlete.uploadFile(photo)).id,
  };
}

async function prepareClub({ admin, athlete, referee, applicant }: Accounts) {
  const [club] = (await admin.call(listMyClubs)).clubs;
  const params = { clubId: club.id };
  const { members } = await admin.call(getRoster, { params });
  const getMemberId = (userId: string | null) =>
    members.find(member => member.userId === userId)!.id;
  const event = await admin.call(createEvent, { params, body: buildEvent() });
  const team = await admin.call(createTeam, {
    params,
    body: { name: 'Veterans' },
  });
  const assignments = await admin.call(listAssignments, { params, query: {} });
  await applicant.call(requestToJoin, { params });
  return {
    club,
    emptyClubId: (await admin.call(createClub, { body: CLUB_DETAILS })).id,
    refereeMemberId: getMemberId(referee.userId),
    unlinkedMemberId: getMemberId(null),
    params: {
      ...params,
      memberId: getMemberId(athlete.userId),
      userId: applicant.userId,
      teamId: team.id,
      eventId: event.id,
      date: buildEvent().firstDate,
      period: '2020-01',
      assignmentId: assignments.items[0].id,
    },
  };
}

/** Adds to the closed competition a bracket without arrows, and one whose semi-final is tied after its shoot-off. */
async function prepareBrackets({ admin, referee }: Accounts, clubId: string) {
  const { items } = await admin.call(listCompetitions, {
    params: { clubId },
    query: {},
  });
  const competitionId = items.find(({ status }) => status === 'closed')!.id;

  async function addBracket(bowType: 'barebow' | 'compound') {
    await admin.call(createBracket, {
      params: { competitionId },
      body: { ...RECURVE_OPEN, bowType, cutSize: 8, shootOffWinnerIds: [] },
    });
    const { brackets } = await admin.call(listBrackets, {
      params: { competitionId },
    });
    return {
      competitionId,
      bracketId: brackets.find(bracket => bracket.bowType === bowType)!.id,
    };
  }

  const params = await addBracket('barebow');
  const [topSeedEntryId, ...tiedEntryIds] = (
    await admin.call(getBracket, { params })
  ).seedEntryIds;
  for (const [endIndex, labels] of [...Array(5).fill('9 9 9'), '9'].entries()) {
    for (const entryId of tiedEntryIds) {
      await referee.call(submitMatchEnd, {
        params,
        body: {
          matchNumber: TIED_MATCH_NUMBER,
          entryId,
          endIndex,
          scores: buildScores(labels),
        },
      });
    }
  }
  return {
    bracketParams: params,
    emptyBracketParams: await addBracket('compound'),
    topSeedEntryId,
    tiedEntryId: tiedEntryIds[0],
  };
}

/** Seeds the demo data, adds what it lacks for every route to have a target, and resolves to the ids. */
export async function createDemoRecords(server: TestServer) {
  await seedDemoData(server);
  const accounts = {} as Accounts;
  for (const login of LOGINS) {
    accounts[login] = await createSocialClient(
      server.url,
      await server.signIn(login),
    );
  }
  const { params, ...clubRecords } = await prepareClub(accounts);
  const draft = await setUpCompetition(accounts.admin, params.clubId);
  return {
    accounts,
    ...clubRecords,
    ...(await prepareAthlete(accounts)),
    ...(await prepareBrackets(accounts, params.clubId)),
    /** The athlete, in the demo club and in a draft competition. */
    params: {
      ...params,
      ...(await draft.addMember(params.memberId)),
      id: accounts.athlete.userId,
    },
    guestParams: await draft.addGuest('Rhys Morgan'),
    emptyDraftParams: (await setUpCompetition(accounts.admin, params.clubId))
      .params,
  };
}

export type DemoRecords = Awaited<ReturnType<typeof createDemoRecords>>;
