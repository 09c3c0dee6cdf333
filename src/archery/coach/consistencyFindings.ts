// Findings that use positions where every arrow has one, and ring values otherwise.
import { getDistance, ORIGIN } from '../geometry';
import { computeMean } from '../sampleStatistics';
import { SIGNIFICANCE, type TargetFinding } from './finding';
import { isPositivelyCorrelated } from './randomization';
import { findStrays } from './strayFinding';
import { selectTestedArrows, type TargetSample } from './targetSample';

interface Phase {
  kind: 'fade' | 'slowStart';
  firstEndIndex: number;
  endCount: number;
}

const MIN_END_COUNT = 3;

/** The first sixth and the last third of the ends. */
function listPhases({ endCount }: TargetSample): Phase[] {
  if (endCount < MIN_END_COUNT) return [];
  const lateEndCount = Math.round(endCount / 3);
  return [
    { kind: 'slowStart', firstEndIndex: 0, endCount: Math.round(endCount / 6) },
    {
      kind: 'fade',
      firstEndIndex: endCount - lateEndCount,
      endCount: lateEndCount,
    },
  ];
}

function isInPhase(
  { firstEndIndex, endCount }: Phase,
  { endIndex }: { endIndex: number },
): boolean {
  return endIndex >= firstEndIndex && endIndex < firstEndIndex + endCount;
}

function findWeakPhase(
  sample: TargetSample,
  phase: Phase,
): TargetFinding | null {
  const { scores, positions } = sample;
  const errors = sample.isFullyPositioned
    ? positions.map(({ deviation }) => getDistance(ORIGIN, deviation))
    : scores.map(({ value }) => -value);
  const isWeak = isPositivelyCorrelated(
    selectTestedArrows(sample, scores).map(score =>
      Number(isInPhase(phase, score)),
    ),
    selectTestedArrows(sample, errors),
    SIGNIFICANCE[phase.kind] * sample.significanceShare,
  );
  if (!isWeak) return null;

  const phaseScores = scores.filter(score => isInPhase(phase, score));
  const otherScores = scores.filter(score => !isInPhase(phase, score));
  const phaseAverage = computeMean(phaseScores.map(score => score.value));
  const otherAverage = computeMean(otherScores.map(score => score.value));
  return {
    kind: phase.kind,
    endCount: phase.endCount,
    phaseAverage,
    otherAverage,
    pointsLost: (otherAverage - phaseAverage) * phaseScores.length,
  };
}

function excludePhase(sample: TargetSample, phase: Phase): TargetSample {
  return {
    ...sample,
    scores: sample.scores.filter(score => !isInPhase(phase, score)),
    positions: sample.positions.filter(position => !isInPhase(phase, position)),
  };
}

/** A slow start, fading and stray arrows. The wide arrows of a weak phase are not strays as well. */
export function findInconsistencies(sample: TargetSample): TargetFinding[] {
  const findings: TargetFinding[] = [];
  let steadySample = sample;
  for (const phase of listPhases(sample)) {
    const finding = findWeakPhase(sample, phase);
    if (finding) {
      findings.push(finding);
      steadySample = excludePhase(steadySample, phase);
    }
  }
  const strays = findStrays(steadySample);
  return strays ? [...findings, strays] : findings;
}
