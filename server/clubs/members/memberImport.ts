import type { NotNull } from 'kysely';
import type {
  ImportedMember,
  ImportPlan,
} from '../../../src/contract/clubMembers';
import { CLUB_LIMITS } from '../../../src/contract/clubs';
import { normalizeText } from '../../../src/contract/searchText';
import type { ClubScope } from '../bindClubRoute';
import { requireWithinLimit } from '../errors';
import { insertTeam, readTeamIds } from '../teams';
import { findNewPeople } from './matchPeople';
import { insertMembers } from './memberRows';

export async function planImport(
  scope: ClubScope,
  people: ImportedMember[],
): Promise<ImportPlan> {
  const members = await scope.db
    .selectFrom('clubMembers as member')
    .leftJoin('clubTeams as team', 'team.id', 'member.teamId')
    .select([
      'member.name',
      'email',
      'membershipNumber',
      'team.name as teamName',
    ])
    .where('member.clubId', '=', scope.club.id)
    .where('leftAt', 'is', null)
    .orderBy('member.id')
    .$narrowType<{ name: NotNull }>()
    .execute();
  const newIndexes = findNewPeople(people, members);

  const knownTeamNames = new Set((await readTeamIds(scope)).keys());
  const newTeamNames = [];
  for (const name of newIndexes.flatMap(
    index => people[index]?.teamName ?? [],
  )) {
    if (!knownTeamNames.has(normalizeText(name))) {
      knownTeamNames.add(normalizeText(name));
      newTeamNames.push(name);
    }
  }
  requireWithinLimit('tooManyTeams', knownTeamNames.size, CLUB_LIMITS.maxTeams);
  return { newIndexes, newTeamNames };
}

export async function applyImport(
  scope: ClubScope,
  people: ImportedMember[],
  { newIndexes, newTeamNames }: ImportPlan,
): Promise<void> {
  if (newIndexes.length === 0) {
    return;
  }
  for (const name of newTeamNames) {
    await insertTeam(scope, name);
  }
  const teamIds = await readTeamIds(scope);
  const newMembers = newIndexes
    .flatMap(index => people[index] ?? [])
    .map(({ teamName, ...details }) => ({
      ...details,
      teamId: teamName && (teamIds.get(normalizeText(teamName)) ?? null),
    }));
  await insertMembers(scope, newMembers);
}
