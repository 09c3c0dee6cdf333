import type { Generated, Selectable } from 'kysely';
import type { AssignmentKind } from '../../src/archery/club/assignment';
import type { EventSchedule } from '../../src/archery/club/calendar';
import type { Currency } from '../../src/archery/club/money';
import type { DueLogKind } from '../../src/contract/clubDues';
import type { ClubRole } from '../../src/contract/clubs';

export interface ClubsTables {
  clubs: {
    id: Generated<string>;
    ownerId: string;
    name: string;
    searchName: string;
    verified: Generated<boolean>;
    currency: Currency;
    timeZone: string;
    invitationCode: string;
    createdAt: string;
  };
  clubTeams: {
    id: Generated<string>;
    clubId: string;
    name: string;
    searchName: string;
  };
  clubMembers: {
    id: Generated<string>;
    clubId: string;
    /** Set only for a current member who has an account. */
    userId: string | null;
    /** The account of a member who left; joining again restores this row. */
    formerUserId: string | null;
    /** Null once the person has deleted their account. */
    name: string | null;
    searchName: string;
    email: Generated<string>;
    phone: Generated<string>;
    membershipNumber: Generated<string>;
    role: ClubRole;
    teamId: string | null;
    isVerified: Generated<boolean>;
    /** Links the account that redeems it to this row. */
    invitationCode: string | null;
    /** The admin who issued `invitationCode`. */
    inviterMemberId: string | null;
    joinedAt: string;
    leftAt: string | null;
    wasRemoved: Generated<boolean>;
    /** The row of the same person that took over this one's records. */
    mergedIntoId: string | null;
  };
  clubJoinRequests: { clubId: string; userId: string; createdAt: string };
  clubEvents: EventSchedule & {
    id: Generated<string>;
    clubId: string;
    teamId: string | null;
    title: string;
    location: string;
    canceledDates: Generated<string[]>;
  };
  clubAttendance: {
    eventId: string;
    date: string;
    memberId: string;
    isPresent: boolean;
  };
  clubDues: {
    clubId: string;
    memberId: string;
    period: string;
    amount: number;
    paidAmount: Generated<number>;
    changeIds: Generated<string[]>;
  };
  clubDuePeriods: {
    clubId: string;
    period: string;
    amount: number;
    paidAmount: number;
  };
  clubDueChanges: {
    id: Generated<number>;
    clubId: string;
    memberId: string;
    actorMemberId: string;
    period: string;
    kind: DueLogKind;
    amount: number;
    createdAt: string;
  };
  clubAssignments: {
    id: Generated<string>;
    clubId: string;
    coachMemberId: string;
    memberId: string | null;
    teamId: string | null;
    kind: AssignmentKind;
    target: number;
    roundCode: string | null;
    countedRoundCodes: string[];
    note: string;
    startsAt: string;
    startDate: string;
    dueAt: string;
  };
  clubAssignees: { assignmentId: string; memberId: string };
}

export type ClubRow = Selectable<ClubsTables['clubs']>;
export type MemberRow = Selectable<ClubsTables['clubMembers']>;
