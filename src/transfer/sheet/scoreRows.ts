import type { TFunction } from 'i18next';
import { faceByCode } from '../../archery/faces';
import type { SheetRow } from '../../archery/scoreSheet';
import { getScoreKey } from '../../archery/scoring';
import type { Session } from '../../archery/session';
import { computeEndTotals, type Totals } from '../../archery/totals';
import { getTargetLabel, translateLabel } from '../../i18n/archeryLabels';
import type { Cell, CellRow } from './pageLayout';
import { buildSheetTables, type SheetTable } from './sheetTables';

/** The ends of a line together are as wide as this many of the totals beside them. */
const ENDS_FLEX = 10;
const LINE_HEIGHT = 23;

function createCell(text: string | number, style: Partial<Cell> = {}): Cell {
  return { text: String(text), flex: 1, fontSize: 11, fill: 'paper', ...style };
}

/** An end has a cell for each arrow and one for its subtotal. */
function getArrowFlex({ arrowsPerEnd, endsPerLine }: SheetTable): number {
  return ENDS_FLEX / (endsPerLine * (arrowsPerEnd + 1));
}

/** An end that was not shot leaves its cells empty. */
function createEndCells(
  t: TFunction,
  table: SheetTable,
  end: SheetRow | undefined,
): Cell[] {
  const flex = getArrowFlex(table);
  const labels = end?.sortedScores.map(score =>
    translateLabel(t, getScoreKey(faceByCode(end.stage.faceCode), score)),
  );
  return [
    ...Array.from({ length: table.arrowsPerEnd }, (_, index) =>
      createCell(labels?.[index] ?? '', { flex }),
    ),
    createCell(end?.subtotal ?? '', { flex, fill: 'shade' }),
  ];
}

function createTotalCells(totals: Totals, style: Partial<Cell> = {}): Cell[] {
  return [
    createCell(totals.total, { ...style, isBold: true }),
    createCell(totals.hitCount, style),
    createCell(totals.goldCount, style),
    createCell(totals.xCount, style),
  ];
}

function createTotalRow(label: string, totals: Totals): CellRow {
  const style = { fill: 'shade', isBold: true } as const;
  return {
    height: LINE_HEIGHT,
    cells: [
      createCell(label, { ...style, flex: ENDS_FLEX }),
      ...createTotalCells(totals, style),
      createCell('', style),
    ],
  };
}

function createHeadingRow(t: TFunction, table: SheetTable): CellRow {
  const style = { fill: 'shade', fontSize: 8 } as const;
  const arrowFlex = getArrowFlex(table);
  const endHeadings = [
    createCell(t('transfer.arrows'), {
      ...style,
      flex: arrowFlex * table.arrowsPerEnd,
    }),
    createCell(t('transfer.sheet.endTotal'), { ...style, flex: arrowFlex }),
  ];
  const totalHeadings = [
    t(table.hasDozens ? 'transfer.sheet.dozen' : 'transfer.score'),
    t('archery.hits'),
    t('archery.golds'),
    t('transfer.xs'),
    t('archery.total'),
  ];
  return {
    height: 16,
    cells: [
      ...Array.from({ length: table.endsPerLine }, () => endHeadings).flat(),
      ...totalHeadings.map(heading => createCell(heading, style)),
    ],
  };
}

function createTableRows(t: TFunction, table: SheetTable): CellRow[] {
  const title = table.stage
    ? getTargetLabel(t, table.stage)
    : t('transfer.sheet.course');
  return [
    {
      height: 26,
      cells: [{ text: title, flex: 1, fontSize: 11, isBold: true }],
    },
    createHeadingRow(t, table),
    ...table.lines.map(({ ends, totals, runningTotal }) => ({
      height: LINE_HEIGHT,
      cells: [
        ...Array.from({ length: table.endsPerLine }, (_, index) =>
          createEndCells(t, table, ends[index]),
        ).flat(),
        ...createTotalCells(totals),
        createCell(runningTotal),
      ],
    })),
  ];
}

/** A table for each distance, then the grand total. */
export function createScoreRows(t: TFunction, session: Session): CellRow[] {
  const tables = buildSheetTables(session);
  return [
    ...tables.flatMap(table => [
      ...createTableRows(t, table),
      ...(tables.length > 1
        ? [createTotalRow(t('transfer.sheet.distanceTotal'), table.totals)]
        : []),
    ]),
    { height: 8, cells: [] },
    createTotalRow(
      t('transfer.sheet.grandTotal'),
      computeEndTotals(session.ends, session.stages),
    ),
  ];
}
