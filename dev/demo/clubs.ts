import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { randomUUID } from 'node:crypto';
import {
  getMonth,
  listEventDates,
  shiftMonth,
} from '../../src/archery/club/calendar';
import {
  createEvent,
  markAttendance,
  setOccurrenceCancellation,
  type EventDetails,
  type MarkChange,
} from '../../src/contract/clubCalendar';
import {
  createAssignment,
  type AssignmentDetails,
} from '../../src/contract/clubCoaching';
import { billMembers, changeDue } from '../../src/contract/clubDues';
import { toCalendarDate } from '../../src/i18n/formatters';
import { seedMembers, type DemoClub } from './clubMembers';
import type { Demo, DemoAccount } from './demoAccounts';

const SENIOR_DUES = 1800;
const JUNIOR_DUES = 900;

function getDate(dayOffset: number): string {
  return toCalendarDate(addDays(new Date(), dayOffset));
}

async function seedCalendar(
  coach: DemoAccount,
  { clubId, teamIds, members }: DemoClub,
): Promise<void> {
  /** Takes attendance on each past date, and resolves to the event's id. */
  async function addEvent(body: EventDetails): Promise<string> {
    const { id: eventId } = await coach.call(createEvent, {
      params: { clubId },
      body,
    });
    const pastDates = listEventDates(body, {
      from: body.firstDate,
      to: getDate(-1),
    });
    const attendees = members.filter(
      ({ teamId }) => body.teamId === null || teamId === body.teamId,
    );
    for (const [dateIndex, date] of pastDates.entries()) {
      const changes = attendees.map(({ id }, memberIndex): MarkChange => ({
        memberId: id,
        previousStatus: 'unmarked',
        status:
          (dateIndex + memberIndex) % (3 + (memberIndex % 7)) === 0
            ? 'absent'
            : 'present',
      }));
      await coach.call(markAttendance, {
        params: { clubId, eventId, date },
        body: { changes },
      });
    }
    return eventId;
  }

  const weekly = { location: 'Sports hall', lastDate: null };
  await addEvent({
    ...weekly,
    title: 'Junior coaching',
    teamId: teamIds.juniors,
    startTime: '17:30',
    firstDate: getDate(-42),
  });
  await addEvent({
    ...weekly,
    title: 'Match practice',
    teamId: teamIds.matchTeam,
    startTime: '19:00',
    firstDate: getDate(-40),
  });
  await addEvent({
    title: 'Frostbite shoot',
    location: 'Top field',
    teamId: null,
    startTime: '10:00',
    firstDate: getDate(9),
    lastDate: getDate(9),
  });
  const eventId = await addEvent({
    ...weekly,
    title: 'Club night',
    teamId: null,
    startTime: '18:30',
    firstDate: getDate(-38),
  });
  await coach.call(setOccurrenceCancellation, {
    params: { clubId, eventId, date: getDate(11) },
    body: { isCanceled: true },
  });
}

async function seedDues(
  admin: DemoAccount,
  { clubId, teamIds, members }: DemoClub,
): Promise<void> {
  // Every `debtorInterval`th member has not paid in full.
  for (const [monthsAgo, debtorInterval] of [3, 9, 27].entries()) {
    const period = shiftMonth(getMonth(getDate(0)), -monthsAgo);
    await admin.call(billMembers, {
      params: { clubId, period },
      body: {
        amount: SENIOR_DUES,
        teamAmounts: [{ teamId: teamIds.juniors, amount: JUNIOR_DUES }],
      },
    });
    for (const [index, { id: memberId, teamId }] of members.entries()) {
      const params = { clubId, memberId, period };
      const id = randomUUID();
      if (index % debtorInterval !== 1) {
        const amount = teamId === teamIds.juniors ? JUNIOR_DUES : SENIOR_DUES;
        await admin.call(changeDue, {
          params,
          body: { id, kind: 'markPaid', amount },
        });
      } else if (index % 2 === 0) {
        await admin.call(changeDue, {
          params,
          body: { id, kind: 'addPayment', amount: 500 },
        });
      }
    }
  }
}

async function seedAssignments(
  { logins }: Demo,
  { clubId, teamIds, members }: DemoClub,
): Promise<void> {
  async function addAssignment(
    startOffset: number,
    dueOffset: number,
    details: Partial<AssignmentDetails> & { target: number },
  ): Promise<void> {
    await logins.coach.call(createAssignment, {
      params: { clubId },
      body: {
        memberId: null,
        teamId: null,
        kind: details.roundCode ? 'roundScore' : 'arrowCount',
        roundCode: null,
        note: '',
        startsAt: startOfDay(addDays(new Date(), startOffset)).toISOString(),
        dueAt: endOfDay(addDays(new Date(), dueOffset)).toISOString(),
        ...details,
      },
    });
  }

  const memberId = members.find(
    ({ userId }) => userId === logins.athlete.userId,
  )?.id;
  await addAssignment(-14, 7, {
    teamId: teamIds.matchTeam,
    target: 250,
    note: 'Build volume before the county match. Keep your shot routine on every arrow.',
  });
  await addAssignment(-10, 14, {
    teamId: teamIds.improvers,
    roundCode: 'portsmouth',
    target: 480,
  });
  await addAssignment(-30, -3, {
    memberId,
    roundCode: 'wa720_70',
    target: 600,
  });
  await addAssignment(-28, -15, { teamId: teamIds.matchTeam, target: 200 });
}

export async function seedClubs(demo: Demo): Promise<void> {
  const club = await seedMembers(demo);
  await seedCalendar(demo.logins.coach, club);
  await seedDues(demo.logins.admin, club);
  await seedAssignments(demo, club);
}
