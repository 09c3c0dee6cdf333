import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { followCompetition, type LiveView } from '../../api/followCompetition';
import { createRefetchingView } from '../../api/liveViews';
import type { Route } from '../../contract/route';
import { useAccount } from '../useAccount';
import { useIsOnline } from '../useIsOnline';

/** Follows the competition while the screen is on top. Returns whether a dropped connection is being restored. */
export function useLiveView(competitionId: string, view: LiveView): boolean {
  const { openConnection } = useAccount();
  const isOnline = useIsOnline();
  const [isConnected, setIsConnected] = useState(true);

  useFocusEffect(
    useCallback(() => {
      if (!isOnline) {
        return undefined;
      }
      return followCompetition({
        connection: openConnection(),
        competitionId,
        view,
        onConnectionChange: setIsConnected,
      });
    }, [isOnline, openConnection, competitionId, view]),
  );
  return !isOnline || !isConnected;
}

/** Refetches the queries of `route` after each broadcast that affects them. `isAffected` must be stable. */
export function useLiveRefetch(
  competitionId: string,
  route: Route,
  isAffected: LiveView['applyBroadcast'],
): void {
  const { queryClient } = useAccount();
  const view = useMemo(
    () =>
      createRefetchingView(isAffected, () =>
        queryClient.invalidateQueries(
          { queryKey: [route.path] },
          { throwOnError: true },
        ),
      ),
    [queryClient, route, isAffected],
  );
  useLiveView(competitionId, view);
}
