import type { Broadcast } from '../contract/competitionEvents';
import type { Board, BoardChanges } from '../contract/competitions';
import type { LiveView } from './followCompetition';

interface BoardCache {
  getBoard(): Board | undefined;
  setBoard(board: Board): void;
  fetchChanges(sinceRevision: number): Promise<BoardChanges>;
  reloadBoard(): Promise<unknown>;
}

/** Takes changed entries from the broadcasts themselves, so a score costs a viewer no request. */
export function createBoardView({
  getBoard,
  setBoard,
  fetchChanges,
  reloadBoard,
}: BoardCache): LiveView {
  let indexesById = new Map<string, number>();

  /** A new entry's index is the end of the list. The map is rebuilt only after the list's order changes. */
  function getEntryIndex(entries: Board['entries'], id: string): number {
    const cachedIndex = indexesById.get(id);
    if (cachedIndex === undefined || entries[cachedIndex]?.id !== id) {
      indexesById = new Map(entries.map((entry, index) => [entry.id, index]));
    }
    return indexesById.get(id) ?? entries.length;
  }

  function mergeChanges(
    board: Board,
    changes: Pick<Broadcast, 'revision' | 'entries'>,
  ): Board {
    const entries = [...board.entries];
    for (const entry of changes.entries) {
      entries[getEntryIndex(entries, entry.id)] = entry;
    }
    return { ...board, revision: changes.revision, entries };
  }

  return {
    getRevision: () => getBoard()?.revision ?? -1,
    applyBroadcast(name, broadcast) {
      const board = getBoard();
      if (!board || name === 'competition:update') {
        return false;
      }
      setBoard(mergeChanges(board, broadcast));
      return true;
    },
    // A whole hall reconnects at once, so each viewer fetches only what it missed.
    async refetch() {
      const staleBoard = getBoard();
      const changes = staleBoard && (await fetchChanges(staleBoard.revision));
      const board = getBoard();
      if (!board || !changes?.entries) {
        await reloadBoard();
      } else if (changes.revision >= board.revision) {
        setBoard(mergeChanges(board, { ...changes, entries: changes.entries }));
      }
    },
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
