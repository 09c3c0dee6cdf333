import type { Round, RoundStage } from './round';
import { roundByCode, ROUNDS } from './rounds';
import type { Session, Stage } from './session';
import { isCardComplete } from './sessionProgress';
import { countStageArrows } from './stages';

function isSameTarget(first: Stage, second: Stage): boolean {
  return (
    first.faceCode === second.faceCode &&
    first.distance === second.distance &&
    (first.unit === second.unit || first.distance === null) &&
    first.walkUpDistances?.join() === second.walkUpDistances?.join()
  );
}

/** Joins consecutive identical stages, so that two halves of 36 arrows match a round of 72. */
function mergeStages(stages: readonly Stage[]): Stage[] {
  const merged: Stage[] = [];
  for (const stage of stages) {
    const previous = merged[merged.length - 1];
    if (
      previous?.arrowsPerEnd === stage.arrowsPerEnd &&
      isSameTarget(previous, stage)
    ) {
      previous.plannedEnds += stage.plannedEnds;
    } else {
      merged.push({ ...stage });
    }
  }
  return merged;
}

function matchesStage(stage: Stage | undefined, expected: RoundStage): boolean {
  return (
    stage !== undefined &&
    isSameTarget(stage, expected) &&
    countStageArrows(stage) === countStageArrows(expected) &&
    (stage.arrowsPerEnd === expected.arrowsPerEnd ||
      stage.arrowsPerEnd === expected.alternativeArrowsPerEnd)
  );
}

export function matchesRound(stages: readonly Stage[], round: Round): boolean {
  const merged = mergeStages(stages);
  return (
    merged.length === round.stages.length &&
    round.stages.every((expected, index) =>
      matchesStage(merged[index], expected),
    )
  );
}

/** The rounds that a complete free practice could be, for its bow. Empty for a preset or a short card. */
export function detectRounds(session: Session): Round[] {
  if (session.roundCode !== null || !isCardComplete(session)) return [];
  return ROUNDS.filter(
    round =>
      round.bowTypes.includes(session.bowType) &&
      matchesRound(session.stages, round),
  );
}

/** Whether the card is complete and its stages are those of its round code. */
export function isCompleteRound(session: Session): boolean {
  return (
    session.roundCode !== null &&
    isCardComplete(session) &&
    matchesRound(session.stages, roundByCode(session.roundCode))
  );
}
