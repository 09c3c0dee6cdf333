import {
  acceptInvitation,
  previewInvitation,
  renewInvitationCode,
} from '../../../src/contract/clubJoining';
import type { Database } from '../../database/tables';
import { ApiError } from '../../http/apiError';
import { bindRoute } from '../../http/bindRoute';
import { ADMIN_ROLES } from '../access';
import { bindClubRoute, lockClub } from '../bindClubRoute';
import { selectPublicClubs } from '../clubQueries';
import { syncTeamAssignments } from '../coaching/assignees';
import { createClubError } from '../errors';
import {
  createInvitationCode,
  normalizeInvitationCode,
} from '../invitationCode';
import type { MemberRow } from '../tables';
import {
  admitUser,
  attachAccount,
  findUserMember,
  requireClubAllowance,
} from './membership';
import { mergeMembers } from './mergeMembers';

interface Invitation {
  clubId: string;
  /** The row that a personal code links to; undefined for the club's code. */
  member?: MemberRow;
}

/** A personal code grants a role, so it is valid only while its issuer is an admin. */
async function requireInvitation(
  db: Database,
  typedCode: string,
): Promise<Invitation> {
  const code = normalizeInvitationCode(typedCode);
  const member = await db
    .selectFrom('clubMembers as member')
    .innerJoin('clubMembers as inviter', 'inviter.id', 'member.inviterMemberId')
    .selectAll('member')
    .where('member.invitationCode', '=', code)
    .where('inviter.role', '=', 'admin')
    .where('inviter.leftAt', 'is', null)
    .executeTakeFirst();
  if (member) {
    return { clubId: member.clubId, member };
  }
  return db
    .selectFrom('clubs')
    .select('id as clubId')
    .where('invitationCode', '=', code)
    .executeTakeFirstOrThrow(
      () =>
        new ApiError(404, 'club.errors.unknownCode', 'Invitation not found'),
    );
}

async function redeemInvitation(
  db: Database,
  { clubId, member: invitedMember }: Invitation,
  userId: string,
  now: Date,
): Promise<MemberRow> {
  const existingMember = await findUserMember(db, clubId, userId);
  if (invitedMember && !existingMember) {
    const member = await attachAccount(db, invitedMember, userId);
    await syncTeamAssignments(db, member.id, now);
    return member;
  }
  if (!invitedMember && existingMember?.wasRemoved) {
    throw createClubError(
      'removedMember',
      "A removed member cannot join with the club's code",
    );
  }
  const member = await admitUser(db, { clubId, userId, role: 'athlete' }, now);
  if (invitedMember) {
    await mergeMembers(db, invitedMember, member, now);
  }
  return member;
}

export const invitationRoutes = [
  bindRoute(previewInvitation, async ({ body }, { db }) => {
    const { clubId, member } = await requireInvitation(db, body.code);
    return {
      club: await selectPublicClubs(db)
        .where('id', '=', clubId)
        .executeTakeFirstOrThrow(),
      memberName: member?.name ?? null,
    };
  }),

  bindRoute(acceptInvitation, ({ body, caller: { userId } }, { db, now }) =>
    db.transaction().execute(async transaction => {
      const { clubId } = await requireInvitation(transaction, body.code);
      await lockClub(transaction, clubId);
      // Another request can use or replace the code while this one waits for the lock.
      const invitation = await requireInvitation(transaction, body.code);
      await requireClubAllowance(transaction, clubId, userId);
      const member = await redeemInvitation(
        transaction,
        invitation,
        userId,
        now(),
      );
      return { clubId, memberId: member.id };
    }),
  ),

  bindClubRoute(renewInvitationCode, ADMIN_ROLES, async ({ db, club }) => {
    const code = createInvitationCode();
    await db
      .updateTable('clubs')
      .set({ invitationCode: code })
      .where('id', '=', club.id)
      .execute();
    return { code };
  }),
];
