import type { EventDetails } from '../src/contract/clubCalendar';
import type { AssignmentDetails } from '../src/contract/clubCoaching';
import type { ImportedMember } from '../src/contract/clubMembers';

/** By default, every Tuesday at 18:30 from 12 January 2027, for the whole club. */
export function buildEvent(
  overrides: Partial<EventDetails> = {},
): EventDetails {
  return {
    title: 'Club night',
    location: 'Sports hall',
    teamId: null,
    startTime: '18:30',
    firstDate: '2027-01-12',
    lastDate: null,
    ...overrides,
  };
}

/** By default, 300 arrows from 11 to 24 January 2027. `overrides` must set `memberId` or `teamId`. */
export function buildAssignment(
  overrides: Partial<AssignmentDetails>,
): AssignmentDetails {
  return {
    memberId: null,
    teamId: null,
    kind: 'arrowCount',
    target: 300,
    roundCode: null,
    note: '',
    startsAt: '2027-01-11T00:00:00.000Z',
    dueAt: '2027-01-24T23:59:59.999Z',
    ...overrides,
  };
}

export function buildImportedMember(
  name: string,
  overrides: Partial<ImportedMember> = {},
): ImportedMember {
  return {
    name,
    email: '',
    phone: '',
    membershipNumber: '',
    role: 'athlete',
    teamName: null,
    ...overrides,
  };
}

/** Named "<prefix> 01", "<prefix> 02" and so on. */
export function buildNumberedMembers(
  prefix: string,
  count: number,
  overrides?: Partial<ImportedMember>,
): ImportedMember[] {
  return Array.from({ length: count }, (_, index) =>
    buildImportedMember(
      `${prefix} ${String(index + 1).padStart(2, '0')}`,
      overrides,
    ),
  );
}

/** The fields of a session that was created, shot and finished at `timestamp`. */
export function buildSessionTimes(timestamp: string) {
  return {
    startedAt: timestamp,
    finishedAt: timestamp,
    shotDate: timestamp.slice(0, 10),
  };
}
