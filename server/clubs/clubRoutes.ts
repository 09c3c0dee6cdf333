import {
  createClub,
  deleteClub,
  listMyClubs,
  searchClubs,
  transferClub,
  updateClub,
  type ClubDetails,
} from '../../src/contract/clubs';
import { normalizeText } from '../../src/contract/searchText';
import type { DatabaseTransaction } from '../database/tables';
import { createNotFoundError } from '../http/apiError';
import { bindRoute } from '../http/bindRoute';
import { lockUser } from '../users/lockUser';
import { ADMIN_ROLES, requireOwner } from './access';
import { bindClubRoute, type ClubScope } from './bindClubRoute';
import { readUserClubs, selectPublicClubs } from './clubQueries';
import { createClubError } from './errors';
import { createInvitationCode } from './invitationCode';
import { requireAccountMember } from './members/memberRows';
import { admitUser, requireClubAllowance } from './members/membership';
import { createNamePage, limitToNamePage } from './namePage';
import { findSuccessor, removeClub, setOwner } from './ownership';

async function insertClub(
  transaction: DatabaseTransaction,
  club: ClubDetails & { id: string; ownerId: string },
  now: Date,
): Promise<void> {
  // The lock keeps concurrent requests from passing the limit together.
  await lockUser(transaction, club.ownerId);
  await requireClubAllowance(transaction, club.id, club.ownerId);
  await transaction
    .insertInto('clubs')
    .values({
      ...club,
      searchName: normalizeText(club.name),
      invitationCode: createInvitationCode(),
      createdAt: now.toISOString(),
    })
    .execute();
  await admitUser(
    transaction,
    { clubId: club.id, userId: club.ownerId, role: 'admin' },
    now,
  );
}

async function requirePermittedChanges(
  { db, club }: ClubScope,
  details: ClubDetails,
): Promise<void> {
  if (club.verified && details.name !== club.name) {
    throw createClubError('nameLocked', 'A verified club cannot be renamed');
  }
  const billedPeriod = await db
    .selectFrom('clubDuePeriods')
    .select('period')
    .where('clubId', '=', club.id)
    .limit(1)
    .executeTakeFirst();
  if (billedPeriod && details.currency !== club.currency) {
    throw createClubError(
      'currencyLocked',
      'currency cannot change while the club has bills',
    );
  }
}

export const clubRoutes = [
  bindRoute(listMyClubs, async ({ caller }, { db }) => ({
    clubs: await readUserClubs(db, caller.userId),
    requestedClubs: await selectPublicClubs(db)
      .innerJoin('clubJoinRequests', 'clubJoinRequests.clubId', 'clubs.id')
      .where('userId', '=', caller.userId)
      .orderBy('searchName')
      .execute(),
  })),

  bindRoute(searchClubs, async ({ query }, { db }) =>
    createNamePage(
      await limitToNamePage(selectPublicClubs(db), 'clubs', query).execute(),
    ),
  ),

  bindRoute(
    createClub,
    async (
      { body, caller: { userId }, createRecordId, writeOnce },
      { db, now },
    ) => {
      const id = createRecordId();
      await writeOnce(transaction =>
        insertClub(transaction, { ...body, id, ownerId: userId }, now()),
      );
      const clubs = await readUserClubs(db, userId);
      const club = clubs.find(candidate => candidate.id === id);
      if (!club) {
        throw createNotFoundError('Club');
      }
      return club;
    },
  ),

  bindClubRoute(updateClub, ADMIN_ROLES, async (scope, { body }) => {
    await requirePermittedChanges(scope, body);
    await scope.db
      .updateTable('clubs')
      .set({ ...body, searchName: normalizeText(body.name) })
      .where('id', '=', scope.club.id)
      .execute();
    return {};
  }),

  bindClubRoute(deleteClub, ADMIN_ROLES, async scope => {
    requireOwner(scope);
    if (await findSuccessor(scope.db, scope.club)) {
      throw createClubError('clubInUse', 'Other members have accounts');
    }
    await removeClub(scope.db, scope.club.id);
    return {};
  }),

  bindClubRoute(transferClub, ADMIN_ROLES, async (scope, { body }) => {
    requireOwner(scope);
    await setOwner(scope.db, await requireAccountMember(scope, body.memberId));
    return {};
  }),
];
