import {
  billMembers,
  cancelUnpaidBills,
  changeDue,
  exportDues,
  getDuesSummary,
  getMemberDues,
  listDueLog,
  listDues,
} from '../../../src/contract/clubDues';
import { CLUB_ROLES } from '../../../src/contract/clubs';
import { createForbiddenError } from '../../http/apiError';
import { ADMIN_ROLES, isAdminOrSelf, type Membership } from '../access';
import { bindClubRoute, bindQueuedClubRoute } from '../bindClubRoute';
import { redirectMergedMembers } from '../members/memberRows';
import {
  readAllDues,
  readDueLog,
  readDuesSummary,
  readDuesTable,
  readMemberDues,
} from './duesQueries';
import { deleteUnpaidBills, insertBills, saveDueChange } from './ledger';

function requireDuesAccess(
  membership: Membership,
  memberId: string | undefined,
): void {
  if (!isAdminOrSelf(membership, memberId)) {
    throw createForbiddenError("Only an admin may read another member's dues");
  }
}

export const duesRoutes = [
  bindClubRoute(getDuesSummary, ADMIN_ROLES, readDuesSummary),

  bindClubRoute(listDues, ADMIN_ROLES, (scope, { query }) =>
    readDuesTable(scope, query),
  ),

  bindClubRoute(exportDues, ADMIN_ROLES, async scope => ({
    dues: await readAllDues(scope),
  })),

  bindClubRoute(getMemberDues, CLUB_ROLES, (scope, { params }) => {
    requireDuesAccess(scope, params.memberId);
    return readMemberDues(scope, params.memberId);
  }),

  bindClubRoute(listDueLog, CLUB_ROLES, (scope, { query }) => {
    requireDuesAccess(scope, query.memberId);
    return readDueLog(scope, query);
  }),

  bindClubRoute(billMembers, ADMIN_ROLES, async (scope, { params, body }) => {
    const amounts = await insertBills(scope, params.period, body);
    return {
      billedCount: amounts.length,
      billedAmount: amounts.reduce((total, amount) => total + amount, 0),
    };
  }),

  bindClubRoute(cancelUnpaidBills, ADMIN_ROLES, async (scope, { params }) => ({
    canceledCount: (await deleteUnpaidBills(scope, params.period)).length,
  })),

  bindQueuedClubRoute(
    changeDue,
    ADMIN_ROLES,
    async (scope, { params: { memberId, period }, body }) => {
      const changes = [{ ...body, memberId, period }];
      for (const change of await redirectMergedMembers(scope, changes)) {
        await saveDueChange(scope, change);
      }
    },
  ),
];
