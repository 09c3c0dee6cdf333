import { sql } from 'kysely';
import {
  CLUB_LIMITS,
  CLUB_ROLES,
  createTeam,
  deleteTeam,
  listTeams,
  renameTeam,
} from '../../src/contract/clubs';
import { normalizeText } from '../../src/contract/searchText';
import { createNotFoundError } from '../http/apiError';
import { ADMIN_ROLES } from './access';
import { bindClubRoute, type ClubScope } from './bindClubRoute';
import { createClubError, requireWithinLimit } from './errors';

/** Throws a 404 if `teamId` is set and is not a team of the club. */
export async function requireTeam(
  { db, club }: ClubScope,
  teamId: string | null | undefined,
): Promise<void> {
  if (teamId) {
    await db
      .selectFrom('clubTeams')
      .select('id')
      .where('clubId', '=', club.id)
      .where('id', '=', teamId)
      .executeTakeFirstOrThrow(() => createNotFoundError('Team'));
  }
}

/** Keyed by normalized name. */
export async function readTeamIds({
  db,
  club,
}: ClubScope): Promise<Map<string, string>> {
  const teams = await db
    .selectFrom('clubTeams')
    .select(['id', 'searchName'])
    .where('clubId', '=', club.id)
    .execute();
  return new Map(teams.map(team => [team.searchName, team.id]));
}

export function insertTeam(
  { db, club }: ClubScope,
  name: string,
): Promise<{ id: string }> {
  return db
    .insertInto('clubTeams')
    .values({ clubId: club.id, name, searchName: normalizeText(name) })
    .returning('id')
    .executeTakeFirstOrThrow();
}

function requireUnusedName(
  teamIds: Map<string, string>,
  name: string,
  renamedTeamId?: string,
): void {
  const existingId = teamIds.get(normalizeText(name));
  if (existingId && existingId !== renamedTeamId) {
    throw createClubError('teamNameTaken', 'Another team has this name');
  }
}

export const teamRoutes = [
  bindClubRoute(listTeams, CLUB_ROLES, async ({ db, club }) => ({
    teams: await db
      .selectFrom('clubTeams')
      .select([
        'id',
        'name',
        sql<number>`(select count(*) from club_members where team_id = club_teams.id)`.as(
          'memberCount',
        ),
      ])
      .where('clubId', '=', club.id)
      .orderBy('searchName')
      .execute(),
  })),

  bindClubRoute(createTeam, ADMIN_ROLES, async (scope, { body }) => {
    const teamIds = await readTeamIds(scope);
    requireUnusedName(teamIds, body.name);
    requireWithinLimit('tooManyTeams', teamIds.size + 1, CLUB_LIMITS.maxTeams);
    return insertTeam(scope, body.name);
  }),

  bindClubRoute(renameTeam, ADMIN_ROLES, async (scope, { params, body }) => {
    await requireTeam(scope, params.teamId);
    requireUnusedName(await readTeamIds(scope), body.name, params.teamId);
    await scope.db
      .updateTable('clubTeams')
      .set({ name: body.name, searchName: normalizeText(body.name) })
      .where('id', '=', params.teamId)
      .execute();
    return {};
  }),

  bindClubRoute(deleteTeam, ADMIN_ROLES, async (scope, { params }) => {
    await requireTeam(scope, params.teamId);
    await scope.db
      .deleteFrom('clubTeams')
      .where('id', '=', params.teamId)
      .where(
        sql<boolean>`not exists (select from club_events where team_id = club_teams.id)
          and not exists (select from club_assignments where team_id = club_teams.id)`,
      )
      .returning('id')
      .executeTakeFirstOrThrow(() =>
        createClubError('teamInUse', 'The team has events or assignments'),
      );
    return {};
  }),
];
