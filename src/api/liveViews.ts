import type { Broadcast } from '../contract/competitionEvents';
import type { Board } from '../contract/competitions';
import type { LiveView } from './followCompetition';

interface BoardCache {
  getBoard(): Board | undefined;
  setBoard(board: Board): void;
  refetch(): Promise<unknown>;
}

function mergeBroadcast(board: Board, broadcast: Broadcast): Board {
  const entries = [...board.entries];
  for (const entry of broadcast.entries) {
    const index = entries.findIndex(({ id }) => id === entry.id);
    entries[index === -1 ? entries.length : index] = entry;
  }
  return { ...board, revision: broadcast.revision, entries };
}

/** Takes changed entries from the broadcasts themselves, so a score costs a viewer no request. */
export function createBoardView({
  getBoard,
  setBoard,
  refetch,
}: BoardCache): LiveView {
  return {
    getRevision: () => getBoard()?.revision ?? -1,
    applyBroadcast(name, broadcast) {
      const board = getBoard();
      if (!board || name === 'competition:update') {
        return false;
      }
      setBoard(mergeBroadcast(board, broadcast));
      return true;
    },
    refetch,
  };
}

/** For data that broadcasts do not carry: it is refetched after each one that affects it. */
export function createRefetchingView(
  isAffected: LiveView['applyBroadcast'],
  refetch: () => Promise<unknown>,
): LiveView {
  let revision = -1;
  return {
    getRevision: () => revision,
    applyBroadcast(name, broadcast) {
      if (isAffected(name, broadcast)) {
        return false;
      }
      revision = broadcast.revision;
      return true;
    },
    async refetch(minRevision) {
      await refetch();
      revision = minRevision;
    },
  };
}
