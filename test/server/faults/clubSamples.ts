import { randomUUID } from 'node:crypto';
import * as calendar from '../../../src/contract/clubCalendar';
import * as coaching from '../../../src/contract/clubCoaching';
import * as dues from '../../../src/contract/clubDues';
import * as joining from '../../../src/contract/clubJoining';
import * as members from '../../../src/contract/clubMembers';
import * as clubs from '../../../src/contract/clubs';
import {
  buildAssignment,
  buildEvent,
  buildImportedMember,
} from '../../clubFactory';
import { CLUB_DETAILS, type DemoRecords } from './demoRecords';
import type { RequestSample } from './requestSample';

const getCodeInput = ({ club }: DemoRecords) => ({
  body: { code: club.invitationCode },
});

export const CLUB_SAMPLES: RequestSample[] = [
  [clubs.listMyClubs, 'admin', 'allowed'],
  [clubs.searchClubs, 'admin', 'allowed'],
  [clubs.createClub, 'coach', 'allowed', () => ({ body: CLUB_DETAILS })],
  [
    clubs.updateClub,
    'admin',
    'refused',
    ({ club }) => ({ body: { ...CLUB_DETAILS, name: club.name } }),
  ],
  [
    clubs.deleteClub,
    'admin',
    'refused',
    ({ emptyClubId }) => ({ params: { clubId: emptyClubId } }),
  ],
  [clubs.listTeams, 'admin', 'refused'],
  [clubs.createTeam, 'admin', 'refused', () => ({ body: { name: 'Cadets' } })],
  [clubs.renameTeam, 'admin', 'refused', () => ({ body: { name: 'Masters' } })],

  [calendar.listEvents, 'coach', 'refused'],
  [
    calendar.createEvent,
    'coach',
    'refused',
    ({ club }) => ({ body: buildEvent({ teamId: club.teams[0].id }) }),
  ],
  [calendar.updateEvent, 'coach', 'refused', () => ({ body: buildEvent() })],
  [
    calendar.setOccurrenceCancellation,
    'coach',
    'refused',
    () => ({ body: { isCanceled: true } }),
  ],
  [calendar.getAttendance, 'coach', 'refused'],
  [
    calendar.markAttendance,
    'coach',
    'refused',
    ({ params: { memberId } }) => ({
      body: {
        changes: [{ memberId, previousStatus: 'unmarked', status: 'present' }],
      },
    }),
  ],
  [calendar.deleteEvent, 'coach', 'refused'],

  [dues.getDuesSummary, 'admin', 'refused'],
  [
    dues.listDues,
    'admin',
    'refused',
    () => ({ query: { from: '2020-01', to: '2999-12' } }),
  ],
  [dues.getMemberDues, 'admin', 'refused'],
  [dues.listDueLog, 'admin', 'refused'],
  [dues.exportDues, 'admin', 'refused'],
  [
    dues.billMembers,
    'admin',
    'refused',
    () => ({ body: { amount: 900, teamAmounts: [] } }),
  ],
  [
    dues.changeDue,
    'admin',
    'refused',
    () => ({ body: { id: randomUUID(), kind: 'addPayment', amount: 500 } }),
  ],
  [dues.cancelUnpaidBills, 'admin', 'refused'],

  [coaching.listSquad, 'coach', 'refused'],
  [coaching.listAssignments, 'coach', 'refused'],
  [coaching.getAssignment, 'coach', 'refused'],
  [
    coaching.createAssignment,
    'coach',
    'refused',
    ({ params: { memberId } }) => ({ body: buildAssignment({ memberId }) }),
  ],
  [coaching.deleteAssignment, 'coach', 'refused'],

  [joining.requestToJoin, 'invitee', 'allowed'],
  [joining.withdrawJoinRequest, 'invitee', 'allowed'],
  [joining.previewInvitation, 'invitee', 'notSent', getCodeInput],
  [joining.acceptInvitation, 'invitee', 'notSent', getCodeInput],
  [joining.leaveClub, 'invitee', 'refused'],
  [joining.renewInvitationCode, 'admin', 'refused'],
  [joining.listJoinRequests, 'admin', 'refused'],
  [
    joining.answerJoinRequest,
    'admin',
    'refused',
    () => ({ body: { isApproved: true } }),
  ],

  [members.listMembers, 'admin', 'refused'],
  [members.getRoster, 'admin', 'refused'],
  [members.getMember, 'admin', 'refused'],
  [
    members.addMember,
    'admin',
    'refused',
    ({ params: { teamId } }) => ({
      body: { ...members.EMPTY_MEMBER_DETAILS, name: 'Ada', teamId },
    }),
  ],
  [
    members.updateMember,
    'admin',
    'refused',
    ({ params: { teamId } }) => ({ body: { teamId } }),
  ],
  [
    members.importMembers,
    'admin',
    'refused',
    () => ({
      body: {
        members: [buildImportedMember('Bea', { teamName: 'Novices' })],
        isPreview: false,
      },
    }),
  ],
  [
    members.inviteMember,
    'admin',
    'refused',
    ({ unlinkedMemberId }) => ({ params: { memberId: unlinkedMemberId } }),
  ],
  [
    members.linkMember,
    'admin',
    'refused',
    ({ unlinkedMemberId, params }) => ({
      params: { memberId: unlinkedMemberId },
      body: { accountMemberId: params.memberId },
    }),
  ],
  [
    members.setMemberVerification,
    'admin',
    'refused',
    () => ({ body: { isVerified: true } }),
  ],
  [
    members.removeMember,
    'admin',
    'refused',
    ({ refereeMemberId }) => ({ params: { memberId: refereeMemberId } }),
  ],
  [clubs.deleteTeam, 'admin', 'refused'],
  [
    clubs.transferClub,
    'admin',
    'refused',
    ({ params: { memberId } }) => ({ body: { memberId } }),
  ],
];
