import { randomUUID } from 'node:crypto';
import {
  createEvent,
  getAttendance,
  listEvents,
  markAttendance,
  setOccurrenceCancellation,
  updateEvent,
  type OccurrenceParams,
} from '../../../src/contract/clubCalendar';
import { removeMember } from '../../../src/contract/clubMembers';
import { buildEvent } from '../../clubFactory';
import { setUpTestServer } from '../harness';
import { createClubFixture, type ClubFixture } from './clubFixture';

const server = setUpTestServer();
let club: ClubFixture;
let occurrence: OccurrenceParams;
let memberId: string;

beforeEach(async () => {
  club = await createClubFixture(server);
  occurrence = await club.addOccurrence();
  memberId = await club.addUnlinkedMember('Ann');
});

async function readEvents(month?: string) {
  return (
    await club.owner.call(listEvents, { params: club.params, query: { month } })
  ).events;
}

test('an event that has ended is listed only under its month', async () => {
  const body = buildEvent({
    title: 'Autumn shoot',
    firstDate: '2026-10-03',
    lastDate: '2026-10-03',
  });
  await club.owner.call(createEvent, { params: club.params, body });

  expect(await readEvents()).toMatchObject([{ title: 'Club night' }]);
  expect(await readEvents('2026-10')).toMatchObject([
    { title: 'Autumn shoot' },
  ]);
});

test('canceling a date twice cancels that date alone', async () => {
  const input = {
    params: { ...occurrence, date: '2027-01-19' },
    body: { isCanceled: true },
  };

  await club.owner.call(setOccurrenceCancellation, input);
  await club.owner.call(setOccurrenceCancellation, input);

  expect(await readEvents()).toMatchObject([{ canceledDates: ['2027-01-19'] }]);
});

test('an edit cannot drop a date that has attendance', async () => {
  await club.markAttendance(occurrence, memberId, 'present');

  const { error } = await club.owner.send(updateEvent, {
    params: occurrence,
    body: buildEvent({ firstDate: '2027-01-13' }),
  });

  expect(error?.key).toBe('club.errors.scheduleDropsAttendance');
});

test('a date on which the event does not occur has no attendance', async () => {
  await expect(
    club.markAttendance(
      { ...occurrence, date: '2027-01-13' },
      memberId,
      'present',
    ),
  ).rejects.toThrow('404');
});

test("two coaches' marks merge by member", async () => {
  const coach = await server.signUp();
  await club.addAccount(coach, { role: 'coach' });
  const otherMemberId = await club.addUnlinkedMember('Ben');

  await Promise.all([
    club.markAttendance(occurrence, memberId, 'present'),
    coach.call(markAttendance, {
      params: occurrence,
      body: {
        changes: [
          {
            memberId: otherMemberId,
            previousStatus: 'unmarked',
            status: 'absent',
          },
        ],
      },
    }),
  ]);

  expect(await club.getMarks(occurrence)).toMatchObject([
    { name: 'Ann', status: 'present' },
    { name: 'Ben', status: 'absent' },
  ]);
});

test.each([
  ['present', 'absent'],
  ['absent', 'present'],
] as const)(
  'independent marks %s then %s leave the member present',
  async (firstStatus, secondStatus) => {
    await club.markAttendance(occurrence, memberId, firstStatus);
    await club.markAttendance(occurrence, memberId, secondStatus);

    expect(await club.getMarks(occurrence)).toMatchObject([
      { status: 'present' },
    ]);
  },
);

test('a coach who saw a mark can clear it', async () => {
  await club.markAttendance(occurrence, memberId, 'present');

  await club.markAttendance(occurrence, memberId, 'unmarked', 'present');

  expect(await club.getMarks(occurrence)).toEqual([]);
});

test('a repeated write does not undo a later correction', async () => {
  const write = {
    params: occurrence,
    idempotencyKey: randomUUID(),
    body: {
      changes: [{ memberId, previousStatus: 'unmarked', status: 'present' }],
    },
  };
  await club.owner.send(markAttendance, write);
  await club.markAttendance(occurrence, memberId, 'absent', 'present');

  await club.owner.send(markAttendance, write);

  expect(await club.getMarks(occurrence)).toMatchObject([{ status: 'absent' }]);
});

test('a mark that syncs after the member was removed is kept', async () => {
  await club.owner.call(removeMember, { params: { ...club.params, memberId } });

  await club.markAttendance(occurrence, memberId, 'present');

  expect(await club.getMarks(occurrence)).toHaveLength(1);
});

test('an athlete reads only their own mark', async () => {
  const athlete = await server.signUp();
  const athleteId = await club.addAccount(athlete);
  await club.markAttendance(occurrence, memberId, 'present');
  await club.markAttendance(occurrence, athleteId, 'absent');

  const { marks } = await athlete.call(getAttendance, { params: occurrence });

  expect(marks).toMatchObject([{ memberId: athleteId, status: 'absent' }]);
});
