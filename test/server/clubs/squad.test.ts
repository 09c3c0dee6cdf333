import type { AccountClient } from '../../../dev/server/apiClient';
import { setOccurrenceCancellation } from '../../../src/contract/clubCalendar';
import { listSquad } from '../../../src/contract/clubCoaching';
import { blockPerson } from '../../../src/contract/people';
import { buildSessionTimes } from '../../clubFactory';
import { buildFinishedSession } from '../../sessionFactory';
import { setUpTestServer } from '../harness';
import { createClubFixture, type ClubFixture } from './clubFixture';

const server = setUpTestServer();
let club: ClubFixture;
let athlete: AccountClient;
let memberId: string;

beforeEach(async () => {
  club = await createClubFixture(server);
  athlete = await server.signUp({ isPrivate: true });
  memberId = await club.addAccount(athlete);
});

async function readAthlete() {
  const { items } = await club.owner.call(listSquad, {
    params: club.params,
    query: {},
  });
  return items[0]!;
}

function saveRound(roundCode: string, label: string, date: string) {
  return athlete.saveSession(
    buildFinishedSession(
      roundCode,
      label,
      buildSessionTimes(`${date}T10:00:00.000Z`),
    ),
  );
}

test('volume covers the 28 days that end today', async () => {
  await saveRound('portsmouth', '9', '2026-12-18');
  await saveRound('portsmouth', '9', '2026-12-19');
  await saveRound('wa720_70', '9', '2027-01-15');

  expect((await readAthlete()).arrowCount).toBe(60 + 72);
});

test('best and recent scores are for the round shot most often', async () => {
  await saveRound('wa720_70', '10', '2027-01-14');
  for (const [dayIndex, label] of [
    '9',
    '3',
    '4',
    '5',
    '6',
    '7',
    '8',
  ].entries()) {
    await saveRound('portsmouth', label, `2027-01-0${dayIndex + 1}`);
  }

  expect((await readAthlete()).mainRound).toEqual({
    roundCode: 'portsmouth',
    bestScore: 540,
    recentScores: [180, 240, 300, 360, 420, 480],
  });
});

test('attendance leaves out canceled dates', async () => {
  const occurrence = await club.addOccurrence();
  const canceledOccurrence = { ...occurrence, date: '2027-01-26' };
  await club.markAttendance(occurrence, memberId, 'present');
  await club.markAttendance(
    { ...occurrence, date: '2027-01-19' },
    memberId,
    'absent',
  );
  await club.markAttendance(canceledOccurrence, memberId, 'absent');
  await club.owner.call(setOccurrenceCancellation, {
    params: canceledOccurrence,
    body: { isCanceled: true },
  });
  server.clock.setTime('2027-01-27T12:00:00.000Z');

  expect((await readAthlete()).attendance).toEqual({
    presentCount: 1,
    markedCount: 2,
  });
});

test('an athlete who has blocked the coach is left out', async () => {
  await club.addUnlinkedMember('Junior');
  await athlete.call(blockPerson, { params: { id: club.owner.userId } });

  const { items } = await club.owner.call(listSquad, {
    params: club.params,
    query: {},
  });

  expect(items).toMatchObject([{ name: 'Junior' }]);
});
