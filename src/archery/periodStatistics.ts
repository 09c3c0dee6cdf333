import { faceByCode } from './faces';
import { handicap } from './handicap';
import { ALL_TIME, getPeriod, type Resolution } from './periods';
import { roundByCode } from './rounds';
import type { BowType, DistanceUnit } from './session';
import type { SessionSummary, TargetSummary } from './sessionSummary';

/** The arrows of one bow at one face and distance. */
export interface TargetStatistics {
  bowType: BowType;
  faceCode: string;
  distance: number;
  unit: DistanceUnit;
  arrowCount: number;
  total: number;
  /** Positioned arrows in sessions that have enough of them for a group. */
  groupedArrowCount: number;
  /** Their distances from their own session's group center, summed. */
  radiusSumCm: number;
}

export type BestScore = Pick<
  SessionSummary,
  'id' | 'total' | 'shotDate' | 'startedAt'
>;

/** The complete cards of one bow on one round. */
export interface RoundStatistics {
  bowType: BowType;
  roundCode: string;
  sessionCount: number;
  total: number;
  handicapCount: number;
  handicapSum: number;
  best: BestScore;
}

/** Sums rather than means, so that periods merge exactly. */
export interface PeriodStatistics {
  period: string;
  sessionCount: number;
  arrowCount: number;
  targets: Record<string, TargetStatistics>;
  rounds: Record<string, RoundStatistics>;
}

export function isFinishedRound(
  summary: SessionSummary,
): summary is SessionSummary & { roundCode: string } {
  return summary.isCompleteRound && summary.finishedAt !== null;
}

/** A declared total belongs to one face and distance only if its round has a single stage. */
function listTargets(summary: SessionSummary): TargetSummary[] {
  const { targets, stageCount, faceCode, distance, unit, arrowCount, total } =
    summary;
  if (targets.length > 0 || stageCount !== 1 || !faceCode || !unit)
    return targets;
  return [
    {
      faceCode,
      distance,
      unit,
      arrowCount,
      total,
      positionedCount: 0,
      meanRadius: null,
    },
  ];
}

function collectTargets(summary: SessionSummary): PeriodStatistics['targets'] {
  const { bowType } = summary;
  const targets: PeriodStatistics['targets'] = {};
  for (const { positionedCount, meanRadius, ...target } of listTargets(
    summary,
  )) {
    const { faceCode, distance, unit } = target;
    // Unmarked and walk-up targets mix distances.
    if (distance === null) continue;
    const face = faceByCode(faceCode);
    // An animal's diagram has no true scale.
    const hasGroup = meanRadius !== null && face.outline !== 'animal';
    targets[`${bowType} ${faceCode} ${distance} ${unit}`] = {
      ...target,
      distance,
      bowType,
      groupedArrowCount: hasGroup ? positionedCount : 0,
      radiusSumCm: hasGroup ? positionedCount * meanRadius * face.radiusCm : 0,
    };
  }
  return targets;
}

function collectRounds(summary: SessionSummary): PeriodStatistics['rounds'] {
  if (!isFinishedRound(summary)) return {};
  const { id, bowType, roundCode, total, shotDate, startedAt } = summary;
  const handicapValue = handicap(roundByCode(roundCode), total);
  return {
    [`${bowType} ${roundCode}`]: {
      bowType,
      roundCode,
      sessionCount: 1,
      total,
      handicapCount: handicapValue === null ? 0 : 1,
      handicapSum: handicapValue ?? 0,
      best: { id, total, shotDate, startedAt },
    },
  };
}

/** Null for a guest's card, and for a session without a score. */
export function computeSessionStatistics(
  summary: SessionSummary,
): PeriodStatistics | null {
  const hasScore = summary.arrowCount > 0 || summary.total > 0;
  if (summary.origin === 'guest' || !hasScore) return null;
  return {
    period: summary.shotDate,
    sessionCount: 1,
    arrowCount: summary.arrowCount,
    targets: collectTargets(summary),
    rounds: collectRounds(summary),
  };
}

/** Of equal totals, the one that was shot first stays the best. */
function selectBest(first: BestScore, second: BestScore): BestScore {
  if (first.total !== second.total)
    return first.total > second.total ? first : second;
  if (first.shotDate !== second.shotDate)
    return first.shotDate < second.shotDate ? first : second;
  return first.startedAt <= second.startedAt ? first : second;
}

function mergeTargets(
  first: TargetStatistics,
  second: TargetStatistics,
): TargetStatistics {
  return {
    ...first,
    arrowCount: first.arrowCount + second.arrowCount,
    total: first.total + second.total,
    groupedArrowCount: first.groupedArrowCount + second.groupedArrowCount,
    radiusSumCm: first.radiusSumCm + second.radiusSumCm,
  };
}

function mergeRounds(
  first: RoundStatistics,
  second: RoundStatistics,
): RoundStatistics {
  return {
    ...first,
    sessionCount: first.sessionCount + second.sessionCount,
    total: first.total + second.total,
    handicapCount: first.handicapCount + second.handicapCount,
    handicapSum: first.handicapSum + second.handicapSum,
    best: selectBest(first.best, second.best),
  };
}

function mergeInto<Value>(
  destination: Record<string, Value>,
  source: Record<string, Value>,
  mergeValues: (first: Value, second: Value) => Value,
): void {
  for (const [key, value] of Object.entries(source)) {
    const existing = destination[key];
    destination[key] = existing ? mergeValues(existing, value) : value;
  }
}

export function mergeStatistics(
  parts: readonly PeriodStatistics[],
  period = ALL_TIME,
): PeriodStatistics {
  const merged: PeriodStatistics = {
    period,
    sessionCount: 0,
    arrowCount: 0,
    targets: {},
    rounds: {},
  };
  for (const part of parts) {
    merged.sessionCount += part.sessionCount;
    merged.arrowCount += part.arrowCount;
    mergeInto(merged.targets, part.targets, mergeTargets);
    mergeInto(merged.rounds, part.rounds, mergeRounds);
  }
  return merged;
}

/** Merges `parts` into periods of `resolution`, oldest first. */
export function groupStatistics(
  parts: readonly PeriodStatistics[],
  resolution: Resolution,
): PeriodStatistics[] {
  const partsByPeriod: Record<string, PeriodStatistics[]> = {};
  for (const part of parts) {
    (partsByPeriod[getPeriod(part.period, resolution)] ??= []).push(part);
  }
  return Object.entries(partsByPeriod)
    .map(([period, periodParts]) => mergeStatistics(periodParts, period))
    .sort((first, second) => (first.period < second.period ? -1 : 1));
}
