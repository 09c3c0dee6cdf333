// Matches are numbered as a binary heap: 1 is the final, and the winners of
// matches 2n and 2n + 1 meet in match n. The bronze match is 0.
import {
  EMPTY_MATCH_RECORD,
  evaluateMatch,
  getMatchFormat,
  getOpposingSide,
  SIDES,
  type MatchRecord,
  type MatchResult,
  type Pair,
  type Side,
} from './match';
import type { BowType } from '../session';

export const BRONZE_MATCH_NUMBER = 0;
export const FINAL_MATCH_NUMBER = 1;

export interface Bracket {
  bowType: BowType;
  /** Entry ids, the top seed first. */
  seedEntryIds: string[];
  /** Only the matches that have an arrow. */
  matches: (MatchRecord & { matchNumber: number })[];
}

export interface SeededArcher {
  entryId: string;
  seed: number;
}

/** `pending` waits for an earlier match. */
export type Competitor = SeededArcher | 'bye' | 'pending';

export interface BracketMatch {
  matchNumber: number;
  competitors: Pair<Competitor>;
  record: MatchRecord;
  /** Null unless both competitors are archers. */
  result: MatchResult | null;
  winnerSide: Side | null;
}

export function isArcher(competitor: Competitor): competitor is SeededArcher {
  return typeof competitor === 'object';
}

export function findSide(
  { competitors }: BracketMatch,
  entryId: string,
): Side | undefined {
  return SIDES.find(side => {
    const competitor = competitors[side];
    return isArcher(competitor) && competitor.entryId === entryId;
  });
}

/** Seeds from the top of a bracket whose `size` is a power of two. Neighbors meet in the first round. */
export function listSeedOrder(size: number): number[] {
  if (size <= 1) return [1];
  return listSeedOrder(size / 2).flatMap((seed, index) => {
    const opponent = size + 1 - seed;
    return index % 2 === 0 ? [seed, opponent] : [opponent, seed];
  });
}

/** 1 for the medal matches, 2 for a semi-final, 8 for the 1/8 round. */
export function getPhase(matchNumber: number): number {
  return 2 ** Math.floor(Math.log2(Math.max(matchNumber, FINAL_MATCH_NUMBER)));
}

function getWinner({ competitors, winnerSide }: BracketMatch): Competitor {
  return winnerSide === null ? 'pending' : competitors[winnerSide];
}

function getLoser({ competitors, winnerSide }: BracketMatch): Competitor {
  return winnerSide === null
    ? 'pending'
    : competitors[getOpposingSide(winnerSide)];
}

function findWinnerSide(
  competitors: Pair<Competitor>,
  result: MatchResult | null,
): Side | null {
  if (competitors[1] === 'bye') return 0;
  if (competitors[0] === 'bye') return 1;
  return result?.state === 'decided' ? result.winnerSide : null;
}

/** Every match with its competitors and result, the first round first and the final last. */
export function resolveBracket({
  bowType,
  seedEntryIds,
  matches,
}: Bracket): BracketMatch[] {
  const size = 2 ** Math.ceil(Math.log2(seedEntryIds.length));
  const seedOrder = listSeedOrder(size);
  const resolvedMatches: BracketMatch[] = [];

  function addMatch(
    matchNumber: number,
    competitors: Pair<Competitor>,
  ): BracketMatch {
    const record =
      matches.find(match => match.matchNumber === matchNumber) ??
      EMPTY_MATCH_RECORD;
    const result = competitors.every(isArcher)
      ? evaluateMatch(record, getMatchFormat(bowType))
      : null;
    const match = {
      matchNumber,
      competitors,
      record,
      result,
      winnerSide: findWinnerSide(competitors, result),
    };
    resolvedMatches.push(match);
    return match;
  }

  /** Heap nodes from `size` upwards are the seeds. */
  function resolveNode(nodeNumber: number): Competitor {
    const seed = seedOrder[nodeNumber - size];
    if (seed === undefined) {
      return getWinner(
        addMatch(nodeNumber, [
          resolveNode(2 * nodeNumber),
          resolveNode(2 * nodeNumber + 1),
        ]),
      );
    }
    const entryId = seedEntryIds[seed - 1];
    return entryId === undefined ? 'bye' : { entryId, seed };
  }

  resolveNode(FINAL_MATCH_NUMBER);
  const [upperSemifinal, lowerSemifinal] = resolvedMatches.filter(
    match => getPhase(match.matchNumber) === 2,
  );
  if (upperSemifinal && lowerSemifinal) {
    addMatch(BRONZE_MATCH_NUMBER, [
      getLoser(upperSemifinal),
      getLoser(lowerSemifinal),
    ]);
  }
  return resolvedMatches.sort(
    (first, second) =>
      getPhase(second.matchNumber) - getPhase(first.matchNumber) ||
      first.matchNumber - second.matchNumber,
  );
}

/** Whether a match that takes a competitor from `matchNumber` has an arrow. */
export function hasNextMatchStarted(
  { matches }: Bracket,
  matchNumber: number,
): boolean {
  const phase = getPhase(matchNumber);
  if (phase === 1) return false;
  const nextNumbers =
    phase === 2
      ? [FINAL_MATCH_NUMBER, BRONZE_MATCH_NUMBER]
      : [Math.floor(matchNumber / 2)];
  return matches.some(match => nextNumbers.includes(match.matchNumber));
}
