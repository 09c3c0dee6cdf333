import type { StaticScreenProps } from '@react-navigation/native';
import type { ComponentType, ReactElement } from 'react';
import type { Board } from '../../../contract/competitions';
import { useBoard } from '../../../hooks/competition/useBoard';
import { ScreenLoader } from './ScreenLoader';

export interface BoardScreenProps<Params = unknown> {
  board: Board;
  /** The board may lack recent changes. */
  isStale: boolean;
  params: { competitionId: string } & Params;
}

/** Wraps a screen so that it receives the live board of `params.competitionId`. */
export function withBoard<Params>(
  BoardContent: ComponentType<BoardScreenProps<Params>>,
): (
  props: StaticScreenProps<{ competitionId: string } & Params>,
) => ReactElement {
  return function BoardLoader({ route: { params } }) {
    const { query, isReconnecting } = useBoard(params.competitionId);
    return (
      <ScreenLoader query={query}>
        {board => (
          <BoardContent
            board={board}
            isStale={isReconnecting || query.isError}
            params={params}
          />
        )}
      </ScreenLoader>
    );
  };
}
