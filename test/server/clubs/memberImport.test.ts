import fc from 'fast-check';
import { findNewPeople } from '../../../server/clubs/members/matchPeople';
import { getRoster, updateMember } from '../../../src/contract/clubMembers';
import { listTeams } from '../../../src/contract/clubs';
import { buildImportedMember } from '../../clubFactory';
import { setUpTestServer } from '../harness';
import { createClubFixture, type ClubFixture } from './clubFixture';

const server = setUpTestServer();
let club: ClubFixture;

beforeEach(async () => {
  club = await createClubFixture(server);
});

async function readMembers() {
  return (await club.owner.call(getRoster, { params: club.params })).members;
}

const FAMILY_EMAIL = { email: 'smiths@example.org' };

describe.each([
  [
    'a family with one e-mail address',
    [
      buildImportedMember('Ann Smith', FAMILY_EMAIL),
      buildImportedMember('Ben Smith', FAMILY_EMAIL),
    ],
  ],
  [
    'namesakes with different addresses',
    [
      buildImportedMember('John Smith', FAMILY_EMAIL),
      buildImportedMember('John Smith', { email: 'js@example.org' }),
    ],
  ],
  [
    'a father and son with one name and address',
    [
      buildImportedMember('John Smith', FAMILY_EMAIL),
      buildImportedMember('John Smith', FAMILY_EMAIL),
    ],
  ],
])('%s', (_description, people) => {
  test('are two members', async () => {
    await club.importMembers(people);

    expect(await readMembers()).toHaveLength(3);
  });

  test('are not added by a second import', async () => {
    await club.importMembers(people);

    expect((await club.importMembers(people)).newIndexes).toEqual([]);
  });

  test('are told apart when only one is a member', async () => {
    await club.importMembers(people.slice(0, 1));

    expect((await club.importMembers(people)).newIndexes).toEqual([1]);
  });
});

test('two simultaneous imports add each person once', async () => {
  const people = [buildImportedMember('Ann Smith', { teamName: 'Juniors' })];

  await Promise.all([club.importMembers(people), club.importMembers(people)]);

  expect(await readMembers()).toHaveLength(2);
});

test.each(['LUCIA FERRER', 'Ferrer, Lucía'])(
  '"%s" matches the member Lucía Ferrer',
  async name => {
    await club.addUnlinkedMember('Lucía Ferrer');

    const plan = await club.importMembers([
      buildImportedMember(name, { email: 'lucia@example.org' }),
    ]);

    expect(plan.newIndexes).toEqual([]);
  },
);

test('a membership number identifies a member whose address has changed', async () => {
  const details = { ...FAMILY_EMAIL, membershipNumber: '0042' };
  const memberId = await club.addUnlinkedMember('Ann Smith', details);
  await club.owner.call(updateMember, {
    params: { ...club.params, memberId },
    body: { email: 'ann@example.org' },
  });

  const plan = await club.importMembers([
    buildImportedMember('Ann Smith', details),
  ]);

  expect(plan.newIndexes).toEqual([]);
});

test('a preview changes nothing', async () => {
  const plan = await club.importMembers(
    [buildImportedMember('Ann Smith', { teamName: 'Juniors' })],
    true,
  );

  expect(plan).toEqual({ newIndexes: [0], newTeamNames: ['Juniors'] });
  expect(await readMembers()).toHaveLength(1);
});

test('spellings of a team name that differ in case are one team', async () => {
  await club.addTeam('Seniors');

  await club.importMembers(
    ['Juniors', 'JUNIORS', 'seniors'].map((teamName, index) =>
      buildImportedMember(`Archer ${index}`, { teamName }),
    ),
  );

  const { teams } = await club.owner.call(listTeams, { params: club.params });
  expect(teams).toMatchObject([
    { name: 'Juniors', memberCount: 2 },
    { name: 'Seniors', memberCount: 1 },
  ]);
});

test('no list adds anyone the second time, whoever the members were', () => {
  const people = fc.array(
    fc.record({
      name: fc.constant('John Smith'),
      email: fc.constantFrom('', 'a@example.org', 'b@example.org'),
      membershipNumber: fc.constantFrom('', '1', '2'),
      teamName: fc.constantFrom(null, 'Juniors'),
    }),
    { maxLength: 5 },
  );

  fc.assert(
    fc.property(people, people, (list, members) => {
      const addedMembers = findNewPeople(list, members).map(
        index => list[index]!,
      );

      expect(findNewPeople(list, [...addedMembers, ...members])).toEqual([]);
      expect(findNewPeople(list, [...members, ...addedMembers])).toEqual([]);
    }),
    { seed: 120, numRuns: 3000 },
  );
});

test('a new team takes its first spelling in the list', async () => {
  const plan = await club.importMembers([
    buildImportedMember('Ann', { teamName: 'Juniors' }),
    buildImportedMember('Bea', { teamName: 'juniors' }),
  ]);

  expect(plan.newTeamNames).toEqual(['Juniors']);
});

test('an email address without a dot in its domain is refused', async () => {
  await expect(
    club.importMembers([buildImportedMember('Tom', { email: 'tom@ex' })]),
  ).rejects.toThrow('body.members.0.email');
});
