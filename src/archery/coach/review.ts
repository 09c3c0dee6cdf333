import { sumBy } from '../arithmetic';
import { groupEndsByTarget, type TargetGroup } from '../groups';
import { computeMean } from '../sampleStatistics';
import type { Session } from '../session';
import { isCourseSession } from '../sessionProgress';
import { summarizeSession, type SessionSummary } from '../sessionSummary';
import { hasTrueScale } from '../targets';
import { findInconsistencies } from './consistencyFindings';
import type { Finding } from './finding';
import { findDrift, findOffCenter, findSpread } from './groupFindings';
import {
  findTrend,
  findVolumeJump,
  HISTORY_SESSION_COUNT,
  isComparableSession,
  MIN_ARROW_COUNT,
} from './historyFindings';
import { createTargetSample, type TargetSample } from './targetSample';

export interface ArcherHistory {
  /** Sessions before the reviewed one, newest first. Those that are not comparable are ignored. */
  earlierSessions: SessionSummary[];
  /** Arrows in each seven days, starting with those that end on the session's date. */
  weeklyArrowCounts: number[];
}

/** This session's arrow average, and the mean of `sessionCount` comparable sessions before it. */
export interface Comparison {
  average: number;
  usualAverage: number;
  sessionCount: number;
}

export interface Review {
  /** What the session's arrows allowed: every test, those on ring values, or none. */
  basis: 'positions' | 'values' | 'tooFewArrows' | 'course';
  /** Most costly first. */
  findings: Finding[];
  /** Null without a comparable earlier session. */
  comparison: Comparison | null;
}

const MAX_FINDING_COUNT = 3;
/** A fault that costs less rounds to no points. */
const MIN_POINTS_LOST = 0.5;
/** As many as a target round has. More would divide the significance levels too finely to test. */
const MAX_TARGET_COUNT = 4;

function countArrows({ ends }: TargetGroup): number {
  return sumBy(ends, end => end.arrows.length);
}

/** On a course the distance, slope and light change at each target, so its ends are not samples of one group. */
function createSamples(session: Session): TargetSample[] {
  if (isCourseSession(session)) return [];
  const groups = groupEndsByTarget(session)
    .filter(group => countArrows(group) >= MIN_ARROW_COUNT)
    .sort((first, second) => countArrows(second) - countArrows(first))
    .slice(0, MAX_TARGET_COUNT);
  return groups.map(group =>
    createTargetSample(session, group, 1 / groups.length),
  );
}

function hasUsablePositions({ positions, face }: TargetSample): boolean {
  return positions.length >= MIN_ARROW_COUNT && hasTrueScale(face);
}

function findTargetFaults(sample: TargetSample): Finding[] {
  const groupFindings = hasUsablePositions(sample)
    ? [findOffCenter(sample), findSpread(sample), findDrift(sample)]
    : [];
  return [...groupFindings, ...findInconsistencies(sample)]
    .filter(finding => finding !== null)
    .filter(finding => finding.pointsLost >= MIN_POINTS_LOST)
    .map(finding => ({ ...finding, target: sample.target }));
}

/** A fault found at several distances is given once, where it cost most. */
function selectCostliestFindings(findings: Finding[]): Finding[] {
  const sorted = [...findings].sort(
    (first, second) => second.pointsLost - first.pointsLost,
  );
  return sorted
    .filter(
      finding => finding === sorted.find(({ kind }) => kind === finding.kind),
    )
    .slice(0, MAX_FINDING_COUNT);
}

function getBasis(session: Session, samples: TargetSample[]): Review['basis'] {
  if (isCourseSession(session)) return 'course';
  if (samples.length === 0) return 'tooFewArrows';
  return samples.some(hasUsablePositions) ? 'positions' : 'values';
}

export function reviewSession(
  session: Session,
  history: ArcherHistory,
): Review {
  const samples = createSamples(session);
  const summary = summarizeSession(session);
  const average = summary.average ?? 0;
  const earlierAverages = history.earlierSessions
    .filter(earlier => isComparableSession(summary, earlier))
    .slice(0, HISTORY_SESSION_COUNT)
    .map(earlier => earlier.total / earlier.arrowCount)
    .reverse();
  const findings = [
    ...samples.flatMap(findTargetFaults),
    findVolumeJump(history.weeklyArrowCounts),
    findTrend([...earlierAverages, average], summary.arrowCount),
  ].filter(finding => finding !== null);

  return {
    basis: getBasis(session, samples),
    findings: selectCostliestFindings(findings),
    comparison:
      earlierAverages.length > 0
        ? {
            average,
            usualAverage: computeMean(earlierAverages),
            sessionCount: earlierAverages.length,
          }
        : null,
  };
}
