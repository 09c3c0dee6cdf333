import type { ComponentType } from 'react';
import type { Board, Entry } from '../../../../contract/competitions';
import { MissingScreen } from '../ScreenLoader';
import { withBoard } from '../withBoard';

export interface EntryScreenProps {
  board: Board;
  entry: Entry;
}

/** Wraps a screen so that it receives the entry of `params.entryId`. */
export function withEntry(
  EntryContent: ComponentType<EntryScreenProps>,
): ReturnType<typeof withBoard<{ entryId: string }>> {
  return withBoard<{ entryId: string }>(function EntryLoader({
    board,
    params,
  }) {
    const entry = board.entries.find(({ id }) => id === params.entryId);
    return entry ? (
      <EntryContent board={board} entry={entry} />
    ) : (
      <MissingScreen />
    );
  });
}
