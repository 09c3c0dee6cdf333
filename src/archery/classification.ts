import {
  getTableBowstyle,
  type Category,
  type TableBowstyle,
} from './category';
import {
  getThresholdRound,
  hasClassification,
  isMasterRound,
} from './classificationRounds';
import {
  AGE_STEP_COUNTS,
  CLASS_CODES,
  HANDICAP_STEPS,
  MASTER_BOWMAN_INDEX,
  MIN_DISTANCES,
  type ClassCode,
  type ClassSetting,
} from './classificationTables';
import { assertRoundScore, computeTableScore } from './handicap';
import type { Round } from './round';
import { maxScore } from './rounds';

/** `UC` is unclassified. */
export type Classification = ClassCode | 'UC';

export interface ClassThreshold {
  classCode: ClassCode;
  minScore: number;
}

type TableCategory = Category<TableBowstyle>;

function getGenderStep(
  setting: ClassSetting,
  { bowstyle, gender, ageGroup }: TableCategory,
): number {
  if (gender === 'open' || AGE_STEP_COUNTS[ageGroup] > AGE_STEP_COUNTS.U16)
    return 0;
  const { genderStep, ageStep } = HANDICAP_STEPS[setting][bowstyle];
  return ageGroup === 'U16' ? Math.min(genderStep, ageStep) : genderStep;
}

function computeClassHandicap(
  setting: ClassSetting,
  category: TableCategory,
  classIndex: number,
): number {
  const { datum, classStep, ageStep } =
    HANDICAP_STEPS[setting][category.bowstyle];
  return (
    datum +
    (classIndex - MASTER_BOWMAN_INDEX[setting]) * classStep +
    AGE_STEP_COUNTS[category.ageGroup] * ageStep +
    getGenderStep(setting, category)
  );
}

function isClassAvailable(
  round: Round,
  category: TableCategory,
  classIndex: number,
): boolean {
  if (round.setting === 'indoor' || isMasterRound(round, category)) return true;
  const minDistance =
    MIN_DISTANCES[category.gender][category.ageGroup][classIndex] ?? Infinity;
  return (
    classIndex > MASTER_BOWMAN_INDEX.outdoor &&
    round.stages.some(
      ({ distance }) => distance !== null && distance >= minDistance,
    )
  );
}

/** A table score that a worse handicap shares does not prove `classHandicap`; one more point does. */
function computeProvingScore(round: Round, classHandicap: number): number {
  const score = computeTableScore(round, classHandicap);
  const nextScore = computeTableScore(round, Math.floor(classHandicap) + 1);
  return score === nextScore ? score + 1 : score;
}

/** The classes that `category` can earn on `round`, lowest first. */
export function listClassThresholds(
  round: Round,
  category: Category,
): ClassThreshold[] {
  if (!hasClassification(round)) return [];
  const setting = round.setting === 'indoor' ? 'indoor' : 'outdoor';
  const tableCategory = {
    ...category,
    bowstyle: getTableBowstyle(category.bowstyle),
  };
  const thresholdRound = getThresholdRound(round, tableCategory.bowstyle);
  const classesFromLowest = [...CLASS_CODES[setting].entries()].reverse();

  const thresholds: ClassThreshold[] = [];
  for (const [classIndex, classCode] of classesFromLowest) {
    if (!isClassAvailable(round, tableCategory, classIndex)) break;
    const classHandicap = computeClassHandicap(
      setting,
      tableCategory,
      classIndex,
    );
    const lowerMinScore = thresholds.at(-1)?.minScore ?? 0;
    const minScore = Math.max(
      computeProvingScore(thresholdRound, classHandicap),
      lowerMinScore + 1,
    );
    if (minScore > maxScore(thresholdRound)) break;
    thresholds.push({ classCode, minScore });
  }
  return thresholds;
}

/** The level of one score; an award needs several. Null for a round that Archery GB does not classify. */
export function classification(
  round: Round,
  score: number,
  category: Category,
): Classification | null {
  assertRoundScore(round, score);
  if (!hasClassification(round)) return null;
  const reached = listClassThresholds(round, category).filter(
    ({ minScore }) => score >= minScore,
  );
  return reached.at(-1)?.classCode ?? 'UC';
}
