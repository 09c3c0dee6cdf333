import { randomUUID } from 'node:crypto';
import type { AccountClient } from '../../../dev/server/apiClient';
import type { Session } from '../../../src/archery/session';
import {
  createAssignment,
  getAssignment,
  type AssignmentDetails,
} from '../../../src/contract/clubCoaching';
import { leaveClub } from '../../../src/contract/clubJoining';
import { blockPerson } from '../../../src/contract/people';
import { buildAssignment, buildSessionTimes } from '../../clubFactory';
import {
  buildDeclaredSession,
  buildFinishedSession,
  repeatLabel,
} from '../../sessionFactory';
import { setUpTestServer } from '../harness';
import { createClubFixture, type ClubFixture } from './clubFixture';

const AFTER_DUE = '2027-01-25T00:00:00.000Z';
const IN_TIME = buildSessionTimes('2027-01-14T18:00:00.000Z');

const server = setUpTestServer();
let club: ClubFixture;
let athlete: AccountClient;
let memberId: string;
let teamId: string;

beforeEach(async () => {
  club = await createClubFixture(server);
  athlete = await server.signUp({ displayName: 'Ann' });
  teamId = await club.addTeam('Juniors');
  memberId = await club.addAccount(athlete, { teamId });
});

/** Resolves to a function that reads the assignment. */
async function setAssignment(details: Partial<AssignmentDetails>) {
  const { id } = await club.owner.call(createAssignment, {
    params: club.params,
    body: buildAssignment(details),
  });
  return (reader = club.owner) =>
    reader.call(getAssignment, {
      params: { ...club.params, assignmentId: id },
    });
}

/** 60 arrows. */
function buildPortsmouth(overrides: Partial<Session> = {}) {
  return buildFinishedSession('portsmouth', '9', { ...IN_TIME, ...overrides });
}

test('acceptance 10: 300 arrows before the due date make the assignment done', async () => {
  const readAssignment = await setAssignment({ memberId, target: 300 });
  const statuses = [];

  for (let sessionIndex = 0; sessionIndex < 5; sessionIndex++) {
    await athlete.saveSession(buildPortsmouth());
    statuses.push((await readAssignment()).status);
  }

  expect(statuses).toEqual(['open', 'open', 'open', 'open', 'done']);
});

test('an unmet assignment is overdue after dueAt', async () => {
  const readAssignment = await setAssignment({ memberId });

  server.clock.setTime(AFTER_DUE);

  expect((await readAssignment()).status).toBe('overdue');
});

test('a session entered in time counts when it syncs after dueAt', async () => {
  const readAssignment = await setAssignment({ memberId, target: 60 });
  server.clock.setTime(AFTER_DUE);

  await athlete.saveSession(buildPortsmouth());

  expect((await readAssignment()).status).toBe('done');
});

test.each<[string, Partial<Session>]>([
  ['entered before the start', buildSessionTimes('2027-01-10T23:59:00.000Z')],
  [
    'entered after dueAt and backdated',
    { ...buildSessionTimes(AFTER_DUE), shotDate: '2027-01-24' },
  ],
  [
    'backdated to before the start',
    {
      ...buildSessionTimes('2027-01-11T08:00:00.000Z'),
      shotDate: '2027-01-10',
    },
  ],
  ['backdated within the assignment', { shotDate: '2027-01-13' }],
  ['finished after dueAt', { finishedAt: AFTER_DUE }],
  ['imported', { origin: 'import' }],
  [
    "a guest's",
    { origin: 'guest', guest: { name: 'Ben', hostSessionId: randomUUID() } },
  ],
])('a session that is %s does not count', async (_description, overrides) => {
  const readAssignment = await setAssignment({ memberId });

  await athlete.saveSession(buildPortsmouth(overrides));

  expect((await readAssignment()).assignees).toMatchObject([{ progress: 0 }]);
});

test('a paper score does not count', async () => {
  const readAssignment = await setAssignment({ memberId });

  await athlete.saveSession(
    buildDeclaredSession('portsmouth', { total: 540 }, IN_TIME),
  );

  expect((await readAssignment()).assignees).toMatchObject([{ progress: 0 }]);
});

test("an evening session west of the club's time zone counts", async () => {
  const readAssignment = await setAssignment({ memberId });

  await athlete.saveSession(
    buildPortsmouth({
      ...buildSessionTimes('2027-01-15T03:00:00.000Z'),
      shotDate: '2027-01-14',
    }),
  );

  expect((await readAssignment()).assignees).toMatchObject([{ progress: 60 }]);
});

test('a deleted session stops counting', async () => {
  const readAssignment = await setAssignment({ memberId, target: 60 });
  const session = buildPortsmouth();
  await athlete.saveSession(session);

  await athlete.deleteSession(session.id);

  expect((await readAssignment()).status).toBe('open');
});

test('the same event on a smaller face counts for a round score', async () => {
  const readAssignment = await setAssignment({
    memberId,
    kind: 'roundScore',
    roundCode: 'wa720_50_c',
    target: 72 * 9,
  });

  await athlete.saveSession(
    buildFinishedSession('wa720_50_c_6ring', '9', IN_TIME),
  );

  expect((await readAssignment()).status).toBe('done');
});

describe('a score of 540 on a Portsmouth', () => {
  const details = {
    kind: 'roundScore',
    roundCode: 'portsmouth',
    target: 540,
  } as const;

  test.each([
    ['exactly 540', 'portsmouth', '9', 540, 'done'],
    ['480', 'portsmouth', '8', 480, 'open'],
    ['600 on another round', 'wa18', '10', 0, 'open'],
    ['570 from a short card', 'portsmouth', repeatLabel('10', 57), 0, 'open'],
  ])(
    'two sessions of %s',
    async (_description, roundCode, arrows, progress, status) => {
      const readAssignment = await setAssignment({ memberId, ...details });

      await athlete.saveSession(
        buildFinishedSession(roundCode, arrows, IN_TIME),
      );
      await athlete.saveSession(
        buildFinishedSession(roundCode, arrows, IN_TIME),
      );

      expect((await readAssignment()).assignees).toMatchObject([
        { progress, status },
      ]);
    },
  );

  test("a target above the round's maximum is refused", async () => {
    const body = buildAssignment({ memberId, ...details, target: 601 });

    const { error } = await club.owner.send(createAssignment, {
      params: club.params,
      body,
    });

    expect(error?.field).toBe('body.target');
  });
});

describe('a team assignment', () => {
  async function addTeammate() {
    await club.addAccount(await server.signUp({ displayName: 'Ben' }), {
      teamId,
    });
  }

  test('has progress for each athlete, including one who joins the team later', async () => {
    const readAssignment = await setAssignment({ teamId, target: 60 });
    await addTeammate();

    await athlete.saveSession(buildPortsmouth());

    expect(await readAssignment()).toMatchObject({
      status: 'open',
      assignees: [
        { name: 'Ann', progress: 60, status: 'done' },
        { name: 'Ben', progress: 0, status: 'open' },
      ],
    });
  });

  test('does not apply to someone who joins after dueAt', async () => {
    const readAssignment = await setAssignment({ teamId });
    server.clock.setTime(AFTER_DUE);

    await addTeammate();

    expect((await readAssignment()).assignees).toMatchObject([{ name: 'Ann' }]);
  });

  test('shows an athlete only their own progress', async () => {
    await addTeammate();
    const readAssignment = await setAssignment({ teamId });

    expect((await readAssignment(athlete)).assignees).toMatchObject([
      { name: 'Ann' },
    ]);
  });

  test('shows nothing of a member who has blocked the coach', async () => {
    const readAssignment = await setAssignment({ teamId });

    await athlete.call(blockPerson, { params: { id: club.owner.userId } });

    expect((await readAssignment()).assignees).toEqual([]);
  });

  test('shows nothing of a member who has left', async () => {
    const readAssignment = await setAssignment({ teamId });

    await athlete.call(leaveClub, { params: club.params });

    expect((await readAssignment()).assignees).toEqual([]);
  });
});
