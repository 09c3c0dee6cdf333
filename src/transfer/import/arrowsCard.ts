import { sumBy } from '../../archery/arithmetic';
import type { Face } from '../../archery/face';
import type { Round } from '../../archery/round';
import { matchesRound } from '../../archery/roundDetection';
import { ROUNDS } from '../../archery/rounds';
import type { BowType, Stage } from '../../archery/session';
import { SESSION_LIMITS } from '../../contract/sessionSchema';
import { findRoundByName, isRoundVariant } from '../roundNames';
import type {
  ImportChoices,
  NameQuestion,
  ResolvedCard,
} from './importChoices';
import type { ArrowsEntry } from './scoreFile';
import {
  convertEnds,
  filterFacesByValues,
  scoreStage,
  type ScoredStage,
} from './stageScoring';

type Card = ResolvedCard['card'];

interface StageWithFace extends ScoredStage {
  face: Face;
}

function createStage({ face, distance, unit, ends }: StageWithFace): Stage {
  const arrowsPerEnd = Math.max(...ends.map(end => end.length));
  return {
    faceCode: face.code,
    distance,
    unit,
    arrowsPerEnd,
    plannedEnds: ends.length,
  };
}

/** Where the points fit several scoring styles, takes the one that `round` uses. */
function applyRoundFaces(
  stages: StageWithFace[],
  round: Round,
): StageWithFace[] {
  return stages.map(stage => {
    const face = stage.faces.find(({ code }) =>
      round.stages.some(({ faceCode }) => faceCode === code),
    );
    return face ? { ...stage, face } : stage;
  });
}

/** A name proves nothing: it only selects among the rounds whose faces, distances and ends were shot. */
function findCandidateRounds(
  stages: StageWithFace[],
  roundName: string,
  bowType: BowType,
): Round[] {
  const fittingRounds = ROUNDS.filter(
    round =>
      round.stages[0]?.distance === stages[0]?.distance &&
      matchesRound(applyRoundFaces(stages, round).map(createStage), round),
  );
  const roundsForBow = fittingRounds.filter(round =>
    round.bowTypes.includes(bowType),
  );
  const namedRound = findRoundByName(roundName, bowType);
  const namedVariant =
    namedRound &&
    [...roundsForBow, ...fittingRounds].find(round =>
      isRoundVariant(round, namedRound),
    );
  return namedVariant ? [namedVariant] : roundsForBow;
}

function createArrowsCard(
  stages: StageWithFace[],
  round: Round | undefined,
): Card {
  const cardStages = round ? applyRoundFaces(stages, round) : stages;
  return {
    roundCode: round?.code ?? null,
    stages: cardStages.map(createStage),
    ends: cardStages.flatMap((stage, stageIndex) =>
      convertEnds(stage, stage.face).map(arrows => ({
        stageIndex,
        isSighter: false,
        confirmed: true,
        arrows,
      })),
    ),
    declaredScore: null,
  };
}

function createTotalCard(stages: ScoredStage[], total: number): Card {
  const arrows = stages.flatMap(stage => stage.ends.flat());
  const declaredScore = {
    total,
    hitCount: arrows.filter(arrow => arrow.points !== 0).length,
    goldCount: null,
    xCount: arrows.filter(arrow => arrow.points === 'X').length,
  };
  return { roundCode: null, stages: [], ends: [], declaredScore };
}

function isWithinLimits(stages: ScoredStage[]): boolean {
  const ends = stages.flatMap(stage => stage.ends);
  return (
    stages.length <= SESSION_LIMITS.maxStages &&
    ends.length <= SESSION_LIMITS.maxEnds &&
    ends.every(end => end.length <= SESSION_LIMITS.maxArrowsPerEnd)
  );
}

/** A session on a face that is unknown and unmatched, or beyond a session's limits, keeps only its total. */
export function resolveArrowsCard(
  entry: ArrowsEntry,
  bowType: BowType,
  choices: ImportChoices,
): ResolvedCard {
  const questions: NameQuestion[] = [];

  function askArcher<Candidate extends Face | Round>(
    kind: NameQuestion['kind'],
    name: string,
    candidates: Candidate[],
  ): Candidate | undefined {
    if (candidates.length > 0) {
      questions.push({
        kind,
        name,
        candidateCodes: candidates.map(({ code }) => code),
      });
    }
    const answers = kind === 'face' ? choices.faceCodes : choices.roundCodes;
    return candidates.find(({ code }) => code === answers?.get(name));
  }

  const scoredStages = entry.stages.map(scoreStage);
  const values = scoredStages.flatMap(stage => stage.values);
  const total = sumBy(values, value => value);
  const result = { total, fingerprint: values.join(), questions };

  const stages = scoredStages.flatMap(stage => {
    const face =
      stage.faces[0] ??
      askArcher('face', stage.targetName, filterFacesByValues(stage.values));
    return face ? [{ ...stage, face }] : [];
  });
  if (stages.length < scoredStages.length || !isWithinLimits(stages)) {
    return { ...result, card: createTotalCard(scoredStages, total) };
  }
  const rounds = findCandidateRounds(stages, entry.roundName, bowType);
  const round =
    rounds.length === 1
      ? rounds[0]
      : askArcher('round', entry.roundName, rounds);
  return { ...result, card: createArrowsCard(stages, round) };
}
