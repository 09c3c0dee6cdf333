import { useState } from 'react';
import { compareScores } from '../../archery/scoring';
import type { Point } from '../../archery/session';
import type { OpenEnd } from '../../archery/sessionProgress';
import type { Tip } from '../../scan/detectTips';
import { createReviewMarks, type ReviewMark } from '../../scan/review';
import type { ScanResult } from '../../scan/scanPhoto';

export interface ScanMarks {
  marks: ReviewMark[];
  selectedIndex: number | null;
  selectMark(index: number | null): void;
  addMark(pixel: Point): void;
  moveMark(index: number, pixel: Point): void;
  deleteSelectedMark(): void;
}

/** A mark that the archer placed is not in doubt. */
function createManualTip(pixel: Point): Tip {
  return { pixel, confidence: 1 };
}

/** The marks under review. They start highest first and keep their order while they are edited. */
export function useScanMarks(
  { fits, arrows }: ScanResult,
  openEnd: OpenEnd,
  shaftMm: number,
): ScanMarks {
  const [tips, setTips] = useState<Tip[]>(() =>
    [...arrows].sort(compareScores),
  );
  const [selectedIndex, selectMark] = useState<number | null>(null);
  return {
    marks: createReviewMarks(tips, fits, openEnd, shaftMm),
    selectedIndex,
    selectMark,
    addMark(pixel) {
      setTips([...tips, createManualTip(pixel)]);
      selectMark(tips.length);
    },
    moveMark(movedIndex, pixel) {
      setTips(
        tips.map((tip, index) =>
          index === movedIndex ? createManualTip(pixel) : tip,
        ),
      );
      selectMark(movedIndex);
    },
    deleteSelectedMark() {
      setTips(tips.filter((_, index) => index !== selectedIndex));
      selectMark(null);
    },
  };
}
