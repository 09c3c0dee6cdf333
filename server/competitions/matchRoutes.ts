import {
  findSide,
  hasNextMatchStarted,
  resolveBracket,
  type BracketMatch,
} from '../../src/archery/competition/bracket';
import { formatEndScores } from '../../src/archery/competition/card';
import {
  canScoreEnd,
  evaluateMatch,
  getMatchFormat,
  getMatchStage,
  setMatchEnd,
  type MatchResult,
  type Side,
} from '../../src/archery/competition/match';
import { createUnpositionedArrow } from '../../src/archery/scoring';
import type { ArrowScore, Stage } from '../../src/archery/session';
import {
  callNearestArrow,
  resolveMatchArrow,
  submitMatchEnd,
  type BracketDetail,
} from '../../src/contract/competitionBrackets';
import {
  createInvalidRequestError,
  createNotFoundError,
} from '../http/apiError';
import { getBracketDetail, saveMatch } from './bracketRows';
import { createEndError, createStateError } from './errors';
import { isRulingLogged, logRuling, requireFaceScore } from './rulings';
import { requireImpartialReferee, type CompetitionScope } from './scope';
import { bindCompetitionWrite, MATCH_CHANGE } from './transactions';

/** A match between two archers. */
interface PairedMatch extends BracketMatch {
  bracket: BracketDetail;
  archers: BracketDetail['archers'];
  result: MatchResult;
}

async function getPairedMatch(
  scope: CompetitionScope,
  bracketId: string,
  matchNumber: number,
): Promise<PairedMatch> {
  const bracket = await getBracketDetail(scope, bracketId);
  const match = resolveBracket(bracket).find(
    candidate => candidate.matchNumber === matchNumber,
  );
  if (!match?.result) {
    throw createNotFoundError('Match');
  }
  const archers = bracket.archers.filter(
    ({ id }) => findSide(match, id) !== undefined,
  );
  return { ...match, result: match.result, bracket, archers };
}

function getSide(match: BracketMatch, entryId: string): Side {
  const side = findSide(match, entryId);
  if (side === undefined) {
    throw createNotFoundError('Entry');
  }
  return side;
}

function validateScores(
  scores: ArrowScore[],
  { faceCode, arrowsPerEnd }: Stage,
): void {
  if (scores.length !== arrowsPerEnd) {
    throw createInvalidRequestError(
      'body.scores',
      `must hold ${arrowsPerEnd} scores`,
    );
  }
  scores.forEach((score, index) =>
    requireFaceScore(faceCode, score, `body.scores.${index}`),
  );
}

function formatScores(scores: ArrowScore[], stage: Stage): string {
  const arrows = scores.map(score => createUnpositionedArrow(score, 'keypad'));
  return formatEndScores({ stageIndex: 0, arrows }, [stage]);
}

export const matchRoutes = [
  bindCompetitionWrite(
    submitMatchEnd,
    async (
      scope,
      {
        params: { bracketId },
        body: { matchNumber, entryId, endIndex, scores },
      },
    ) => {
      const match = await getPairedMatch(scope, bracketId, matchNumber);
      const side = getSide(match, entryId);
      if (
        !match.archers.some(
          ({ id, userId }) => id === entryId && userId === scope.userId,
        )
      ) {
        requireImpartialReferee(scope, match.archers);
      }
      const stage = getMatchStage(
        scope.competition.roundCode,
        match.bracket.bowType,
        endIndex,
      );
      validateScores(scores, stage);
      const scoreText = formatScores(scores, stage);
      const storedScores = match.record.ends[side][endIndex];
      if (storedScores) {
        if (formatScores(storedScores, stage) !== scoreText) {
          throw createEndError('endAlreadyScored', endIndex, scoreText);
        }
        return null;
      }
      if (
        endIndex !== match.record.ends[side].length ||
        !canScoreEnd(match.result, endIndex)
      ) {
        throw createEndError('endOutOfOrder', endIndex, scoreText);
      }
      await saveMatch(
        scope,
        bracketId,
        matchNumber,
        setMatchEnd(match.record, side, endIndex, scores),
      );
      return MATCH_CHANGE;
    },
  ),

  bindCompetitionWrite(
    callNearestArrow,
    async (
      scope,
      { params: { bracketId }, body: { matchNumber, ...call } },
    ) => {
      const { archers, record, result } = await getPairedMatch(
        scope,
        bracketId,
        matchNumber,
      );
      requireImpartialReferee(scope, archers);
      const isRepeat = record.calls.some(
        ({ endIndex, nearestSide }) =>
          endIndex === call.endIndex && nearestSide === call.nearestSide,
      );
      if (isRepeat) {
        return null;
      }
      if (result.state !== 'measuring' || result.endIndex !== call.endIndex) {
        throw createStateError(
          'noCallNeeded',
          `endIndex ${call.endIndex} does not await a call`,
        );
      }
      await saveMatch(scope, bracketId, matchNumber, {
        ...record,
        calls: [...record.calls, call],
      });
      return MATCH_CHANGE;
    },
  ),

  bindCompetitionWrite(
    resolveMatchArrow,
    async (
      scope,
      { params: { bracketId }, body: { matchNumber, entryId, ...ruling } },
    ) => {
      const match = await getPairedMatch(scope, bracketId, matchNumber);
      const { bracket } = match;
      requireImpartialReferee(scope, match.archers);
      const side = getSide(match, entryId);
      if (await isRulingLogged(scope, entryId, ruling.id)) {
        return null;
      }
      const scores = match.record.ends[side][ruling.endIndex];
      const currentScore = scores?.[ruling.arrowIndex];
      if (!scores || !currentScore) {
        throw createNotFoundError('Arrow');
      }
      const record = setMatchEnd(
        match.record,
        side,
        ruling.endIndex,
        scores.with(ruling.arrowIndex, ruling.newScore),
      );
      const result = evaluateMatch(record, getMatchFormat(bracket.bowType));
      const keepsWinner =
        result.state === 'decided' && result.winnerSide === match.winnerSide;
      if (!keepsWinner && hasNextMatchStarted(bracket, matchNumber)) {
        throw createStateError(
          'nextMatchStarted',
          'The ruling would change the competitors of a match that has arrows',
        );
      }
      const { faceCode } = getMatchStage(
        scope.competition.roundCode,
        bracket.bowType,
        ruling.endIndex,
      );
      await logRuling(
        scope,
        { entryId, matchNumber, faceCode, currentScore },
        ruling,
      );
      await saveMatch(scope, bracketId, matchNumber, record);
      return MATCH_CHANGE;
    },
  ),
];
