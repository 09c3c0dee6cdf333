import { useMemo } from 'react';
import { findSide, resolveBracket } from '../../archery/competition/bracket';
import { setMatchEnd } from '../../archery/competition/match';
import {
  getBracket,
  submitMatchEnd,
  type BracketDetail,
} from '../../contract/competitionBrackets';
import type { RouteInput } from '../../contract/route';
import { useApiQuery } from '../useApiQuery';
import { usePendingWrites } from '../usePendingWrites';
import { useLiveRefetch } from './useLiveView';

interface BracketQuery {
  data: BracketDetail | undefined;
  error: Error | null;
  refetch(): unknown;
}

/** After the close, every broadcast concerns matches or referees. */
export function affectsBrackets(): boolean {
  return true;
}

function addPendingEnd(
  bracket: BracketDetail,
  { params, body }: RouteInput<typeof submitMatchEnd>,
): BracketDetail {
  const { matchNumber, entryId, endIndex, scores } = body;
  const match = resolveBracket(bracket).find(
    candidate => candidate.matchNumber === matchNumber,
  );
  const side = match && findSide(match, entryId);
  if (
    params.bracketId !== bracket.id ||
    side === undefined ||
    match?.record.ends[side].length !== endIndex
  ) {
    return bracket;
  }
  const otherMatches = bracket.matches.filter(
    other => other.matchNumber !== matchNumber,
  );
  return {
    ...bracket,
    matches: [
      ...otherMatches,
      { ...setMatchEnd(match.record, side, endIndex, scores), matchNumber },
    ],
  };
}

/** A live bracket, with the ends that are still in this device's outbox. */
export function useBracket(
  competitionId: string,
  bracketId: string,
): BracketQuery {
  const { data, error, refetch, dataUpdatedAt } = useApiQuery(getBracket, {
    params: { competitionId, bracketId },
  });
  const pendingEnds = usePendingWrites(submitMatchEnd, dataUpdatedAt);
  useLiveRefetch(competitionId, getBracket, affectsBrackets);
  return {
    data: useMemo(
      () => data && pendingEnds.reduce(addPendingEnd, data),
      [data, pendingEnds],
    ),
    error,
    refetch,
  };
}
