import { scoreEnd, type EndScore } from './endScore';
import type { End, Session, Stage } from './session';
import { isCourseSession } from './sessionProgress';
import { getStage } from './stages';
import { computeEndTotals, type Totals } from './totals';

export interface SheetRow extends EndScore {
  end: End;
  /** Index in `Session.ends`. */
  endIndex: number;
  /** From 1, across the session; null for sighters. */
  endNumber: number | null;
  stage: Stage;
  /** Across the session; null for sighters. */
  runningTotal: number | null;
}

/** One distance of a target round, or a whole course. */
export interface SheetSection {
  /** Null on a course, where each row has its own stage. */
  stage: Stage | null;
  rows: SheetRow[];
  totals: Totals;
}

/** A row for each end that has an arrow, the open end included. */
export function buildSheetRows(session: Session): SheetRow[] {
  const rows: SheetRow[] = [];
  let endNumber = 0;
  let runningTotal = 0;
  session.ends.forEach((end, endIndex) => {
    if (end.arrows.length === 0) return;
    const stage = getStage(session, end.stageIndex);
    const row = { ...scoreEnd(end, stage), end, endIndex, stage };
    if (end.isSighter) {
      rows.push({ ...row, endNumber: null, runningTotal: null });
    } else {
      endNumber++;
      runningTotal += row.subtotal;
      rows.push({ ...row, endNumber, runningTotal });
    }
  });
  return rows;
}

/** Stages without an arrow have no section. */
export function buildScoreSheet(session: Session): SheetSection[] {
  const rows = buildSheetRows(session);
  const sections: Omit<SheetSection, 'totals'>[] = isCourseSession(session)
    ? [{ stage: null, rows }]
    : session.stages.map((stage, stageIndex) => ({
        stage,
        rows: rows.filter(row => row.end.stageIndex === stageIndex),
      }));
  return sections
    .filter(section => section.rows.length > 0)
    .map(section => {
      const ends = section.rows.map(row => row.end);
      return { ...section, totals: computeEndTotals(ends, session.stages) };
    });
}
