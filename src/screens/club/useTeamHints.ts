import { useMemo } from 'react';
import { getRoster } from '../../contract/clubMembers';
import type { Club } from '../../contract/clubs';
import { useApiQuery } from '../../hooks/useApiQuery';
import { getTeamName } from './TeamPickers';

/** Team names by member id, only for members who share a name. Reads the roster that the Club tab has cached. */
export function useTeamHints(club: Club): Map<string, string | undefined> {
  const { data: roster } = useApiQuery(
    getRoster,
    { params: { clubId: club.id } },
    { enabled: false },
  );
  return useMemo(() => {
    const members = roster?.members ?? [];
    const countsByName = new Map<string, number>();
    for (const { name } of members) {
      countsByName.set(name, (countsByName.get(name) ?? 0) + 1);
    }
    return new Map(
      members
        .filter(({ name }) => countsByName.get(name) !== 1)
        .map(({ id, teamId }) => [id, getTeamName(club, teamId)]),
    );
  }, [roster, club]);
}
