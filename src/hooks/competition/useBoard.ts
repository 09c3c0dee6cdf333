import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { isPermanentError } from '../../api/apiError';
import { createBoardView } from '../../api/liveViews';
import {
  getBoard,
  getBoardChanges,
  type Board,
} from '../../contract/competitions';
import { useAccount } from '../useAccount';
import { getQueryKey } from '../useApiQuery';
import { useLiveView } from './useLiveView';

interface LiveBoard {
  query: UseQueryResult<Board>;
  isReconnecting: boolean;
}

export function useBoard(competitionId: string): LiveBoard {
  const { api, queryClient } = useAccount();
  const queryKey = useMemo(
    () => getQueryKey(getBoard, { params: { competitionId } }),
    [competitionId],
  );
  const view = useMemo(() => {
    const reloadBoard = (): Promise<void> =>
      queryClient.invalidateQueries(
        { queryKey },
        { throwOnError: true, cancelRefetch: false },
      );
    return createBoardView({
      getBoard: () => queryClient.getQueryData(queryKey),
      setBoard: board => queryClient.setQueryData(queryKey, board),
      reloadBoard,
      async fetchChanges(sinceRevision) {
        try {
          return await api.call(getBoardChanges, {
            params: { competitionId },
            query: { sinceRevision },
          });
        } catch (error) {
          if (isPermanentError(error)) {
            // The query must fail too, so that the screen shows the refusal.
            await reloadBoard();
          }
          throw error;
        }
      },
    });
  }, [api, queryClient, competitionId, queryKey]);

  async function fetchBoard(signal: AbortSignal): Promise<Board> {
    const startRevision = view.getRevision();
    const board = await api.call(
      getBoard,
      { params: { competitionId } },
      { signal },
    );
    // Broadcasts during the request can take the cached board past the response.
    const cachedBoard = queryClient.getQueryData<Board>(queryKey);
    return cachedBoard &&
      cachedBoard.revision > Math.max(startRevision, board.revision)
      ? cachedBoard
      : board;
  }

  const query = useQuery({
    queryKey,
    queryFn: ({ signal }) => fetchBoard(signal),
    subscribed: useIsFocused(),
    // A broadcast already keeps the identity of unchanged entries.
    structuralSharing: false,
  });
  return { query, isReconnecting: useLiveView(competitionId, view) };
}
