import { leaveClub } from '../../../src/contract/clubJoining';
import {
  addMember,
  getMember,
  getRoster,
  importMembers,
  inviteMember,
  linkMember,
  listMembers,
  removeMember,
  setMemberVerification,
  updateMember,
  VERIFIABLE_ROLES,
} from '../../../src/contract/clubMembers';
import { CLUB_ROLES, STAFF_ROLES } from '../../../src/contract/clubs';
import { normalizeText } from '../../../src/contract/searchText';
import { ADMIN_ROLES, isAdminOrSelf } from '../access';
import { bindClubCreation, bindClubRoute } from '../bindClubRoute';
import { syncTeamAssignments } from '../coaching/assignees';
import { createClubError } from '../errors';
import { createInvitationCode } from '../invitationCode';
import { createNamePage } from '../namePage';
import { requireTeam } from '../teams';
import { refreshBadges } from '../verification';
import { applyImport, planImport } from './memberImport';
import {
  insertMembers,
  limitToMemberPage,
  requireAccountMember,
  requireMember,
  requireUnlinkedMember,
  selectMembers,
} from './memberRows';
import { endMembership, requireNotOwner } from './membership';
import { mergeMembers } from './mergeMembers';

export const memberRoutes = [
  bindClubRoute(listMembers, CLUB_ROLES, async ({ db, club }, { query }) =>
    createNamePage(
      await limitToMemberPage(selectMembers(db, club.id), query).execute(),
    ),
  ),

  bindClubRoute(getRoster, STAFF_ROLES, async ({ db, club }) => ({
    members: await selectMembers(db, club.id)
      .orderBy('searchName')
      .orderBy('id')
      .execute(),
  })),

  bindClubRoute(getMember, CLUB_ROLES, async (scope, { params }) => {
    const { email, phone, membershipNumber, ...member } = await requireMember(
      scope,
      params.memberId,
    );
    return {
      ...member,
      isOwner: member.userId === scope.club.ownerId,
      contact: isAdminOrSelf(scope, member.id)
        ? { email, phone, membershipNumber }
        : null,
    };
  }),

  bindClubCreation(addMember, ADMIN_ROLES, async (scope, { body }, id) => {
    await requireTeam(scope, body.teamId);
    await insertMembers(scope, [{ ...body, id }]);
  }),

  bindClubRoute(updateMember, ADMIN_ROLES, async (scope, { params, body }) => {
    const member = await requireMember(scope, params.memberId);
    if (body.role && body.role !== 'admin') {
      requireNotOwner(scope.club, member);
    }
    await requireTeam(scope, body.teamId);
    await scope.db
      .updateTable('clubMembers')
      .set({ ...body, searchName: normalizeText(body.name ?? member.name) })
      .where('id', '=', member.id)
      .execute();
    await syncTeamAssignments(scope.db, member.id, scope.now);
    return {};
  }),

  bindClubRoute(removeMember, ADMIN_ROLES, async (scope, { params }) => {
    const member = await requireMember(scope, params.memberId);
    requireNotOwner(scope.club, member);
    await endMembership(scope.db, member, { now: scope.now, wasRemoved: true });
    return {};
  }),

  bindClubRoute(leaveClub, CLUB_ROLES, async scope => {
    const member = await requireMember(scope, scope.memberId);
    requireNotOwner(scope.club, member);
    await endMembership(scope.db, member, { now: scope.now });
    return {};
  }),

  bindClubRoute(inviteMember, ADMIN_ROLES, async (scope, { params }) => {
    const member = await requireUnlinkedMember(scope, params.memberId);
    const code = createInvitationCode();
    await scope.db
      .updateTable('clubMembers')
      .set({ invitationCode: code, inviterMemberId: scope.memberId })
      .where('id', '=', member.id)
      .execute();
    return { code };
  }),

  bindClubRoute(linkMember, ADMIN_ROLES, async (scope, { params, body }) => {
    await mergeMembers(
      scope.db,
      await requireUnlinkedMember(scope, params.memberId),
      await requireAccountMember(scope, body.accountMemberId),
      scope.now,
    );
    return {};
  }),

  bindClubRoute(
    setMemberVerification,
    ADMIN_ROLES,
    async (scope, { params, body: { isVerified } }) => {
      if (!scope.club.verified) {
        throw createClubError('clubNotVerified', 'The club is not verified');
      }
      const member = await requireAccountMember(scope, params.memberId);
      if (isVerified && !VERIFIABLE_ROLES.includes(member.role)) {
        throw createClubError(
          'roleNotVerifiable',
          `Role ${member.role} cannot be verified`,
        );
      }
      await scope.db
        .updateTable('clubMembers')
        .set({ isVerified })
        .where('id', '=', member.id)
        .execute();
      await refreshBadges(scope.db, [member.userId]);
      return {};
    },
  ),

  bindClubRoute(importMembers, ADMIN_ROLES, async (scope, { body }) => {
    const plan = await planImport(scope, body.members);
    if (!body.isPreview) {
      await applyImport(scope, body.members, plan);
    }
    return plan;
  }),
];
