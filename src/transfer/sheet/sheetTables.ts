import { buildScoreSheet, type SheetRow } from '../../archery/scoreSheet';
import type { Session, Stage } from '../../archery/session';
import { computeEndTotals, type Totals } from '../../archery/totals';

const DOZEN = 12;
/** Each end adds a subtotal cell, so more ends than this do not fit the page's width. */
const MAX_ENDS_PER_LINE = 6;

/** A dozen arrows, or as many whole ends as fit in one. */
interface SheetLine {
  ends: SheetRow[];
  totals: Totals;
  runningTotal: number;
}

/** One distance, or a whole course. */
export interface SheetTable {
  /** Null on a course. */
  stage: Stage | null;
  arrowsPerEnd: number;
  endsPerLine: number;
  hasDozens: boolean;
  lines: SheetLine[];
  totals: Totals;
}

/** The scoring ends of `session` as a paper score sheet groups them. Sighters are left out. */
export function buildSheetTables(session: Session): SheetTable[] {
  const scoringEnds = session.ends.filter(end => !end.isSighter);
  return buildScoreSheet({ ...session, ends: scoringEnds }).map(
    ({ stage, rows, totals }) => {
      const arrowsPerEnd = Math.max(...rows.map(row => row.stage.arrowsPerEnd));
      const endsPerLine = Math.min(
        Math.max(Math.floor(DOZEN / arrowsPerEnd), 1),
        MAX_ENDS_PER_LINE,
      );
      const lines = Array.from(
        { length: Math.ceil(rows.length / endsPerLine) },
        (_, index) => {
          const ends = rows.slice(
            index * endsPerLine,
            (index + 1) * endsPerLine,
          );
          return {
            ends,
            totals: computeEndTotals(
              ends.map(row => row.end),
              session.stages,
            ),
            runningTotal: ends[ends.length - 1]?.runningTotal ?? 0,
          };
        },
      );
      const hasDozens = arrowsPerEnd * endsPerLine === DOZEN;
      return { stage, arrowsPerEnd, endsPerLine, hasDozens, lines, totals };
    },
  );
}
