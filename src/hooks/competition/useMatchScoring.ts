import { useMemo } from 'react';
import { isArcher, type BracketMatch } from '../../archery/competition/bracket';
import { createCardSession } from '../../archery/competition/card';
import {
  canScoreEnd,
  getMatchStage,
  SIDES,
} from '../../archery/competition/match';
import {
  submitMatchEnd,
  type BracketDetail,
} from '../../contract/competitionBrackets';
import { useAccount } from '../useAccount';
import { useEndDraft, type EndDraft } from './useEndDraft';

/** One archer's end of a match. */
export interface MatchTurn {
  matchNumber: number;
  entryId: string;
  endIndex: number;
}

interface MatchRole {
  /** The user is a referee who is not in the match. */
  canRule: boolean;
  /** The end that the user scores next. A referee alternates between the archers. */
  turn: MatchTurn | undefined;
}

export function useMatchRole(
  { archers, competition }: BracketDetail,
  { matchNumber, competitors, record, result }: BracketMatch,
): MatchRole {
  const { userId } = useAccount();
  const turns = SIDES.flatMap(side => {
    const competitor = competitors[side];
    return isArcher(competitor)
      ? [
          {
            matchNumber,
            entryId: competitor.entryId,
            endIndex: record.ends[side].length,
          },
        ]
      : [];
  });
  const ownTurns = turns.filter(turn =>
    archers.some(
      archer => archer.id === turn.entryId && archer.userId === userId,
    ),
  );
  const canRule = competition.isReferee && ownTurns.length === 0;
  const [turn] = (canRule ? turns : ownTurns)
    .filter(({ endIndex }) => result && canScoreEnd(result, endIndex))
    .sort((first, second) => first.endIndex - second.endIndex);
  return { canRule, turn };
}

export function useMatchScoring(
  { id: bracketId, bowType, competition }: BracketDetail,
  turn: MatchTurn,
): EndDraft {
  const { outbox } = useAccount();
  const { endIndex } = turn;
  const draftKey = `${bracketId}_${turn.matchNumber}_${turn.entryId}`;
  const confirmedSession = useMemo(
    () => ({
      ...createCardSession(competition, { id: draftKey, bowType, ends: [] }),
      roundCode: null,
      stages: [getMatchStage(competition.roundCode, bowType, endIndex)],
    }),
    [competition, draftKey, bowType, endIndex],
  );
  return useEndDraft({
    confirmedSession,
    endIndex,
    onConfirm: ({ arrows }) =>
      outbox.enqueueWrite(
        submitMatchEnd,
        {
          params: { competitionId: competition.id, bracketId },
          body: {
            ...turn,
            scores: arrows.map(({ value, isX }) => ({ value, isX })),
          },
        },
        'competition.writes.end',
      ),
  });
}
