import { OFFSET_SIGNIFICANCE } from '../groupOffset';
import type { Point } from '../session';
import type { Target } from '../targets';

/** Each test's false-positive rate. With the 0.5% of `findVolumeJump`, they sum to 3%. */
export const SIGNIFICANCE = {
  offCenter: OFFSET_SIGNIFICANCE,
  spread: 0.006,
  fade: 0.003,
  slowStart: 0.003,
  strays: 0.002,
  drift: 0.003,
  trend: 0.003,
} as const;

/** What was found among the arrows shot at one target. */
export type TargetEvidence =
  | { kind: 'offCenter'; offsetCm: Point }
  | { kind: 'verticalSpread' | 'horizontalSpread'; spreadRatio: number }
  | {
      kind: 'fade' | 'slowStart';
      endCount: number;
      phaseAverage: number;
      otherAverage: number;
    }
  | {
      kind: 'strays';
      strayCount: number;
      strayAverage: number;
      otherAverage: number;
    }
  | { kind: 'drift'; driftCm: Point };

export type HistoryEvidence =
  | {
      kind: 'improving' | 'declining';
      sessionCount: number;
      averageChange: number;
    }
  | { kind: 'volumeJump'; weekArrowCount: number; usualArrowCount: number };

export type TargetFinding = TargetEvidence & { pointsLost: number };

export type Finding = (TargetEvidence | HistoryEvidence) & {
  /** In this session; 0 for a finding that has no cost in points. */
  pointsLost: number;
  /** Null for a finding about the archer's history. */
  target: Target | null;
};
