import type { TFunction } from 'i18next';
import type { Session } from '../../archery/session';
import { isCardComplete } from '../../archery/sessionProgress';
import { getSessionTitle, joinDetails } from '../../i18n/archeryLabels';
import { layOutPage, type Cell, type CellRow, type Page } from './pageLayout';
import { createScoreRows } from './scoreRows';

/** Printed as given. An empty one leaves a line to fill in by hand. */
export interface SheetDetails {
  archerName: string;
  bow: string;
  category: string;
  club: string;
  venue: string;
  date: string;
}

const COLUMN_GAP: Cell = { text: '', flex: 0.1, fontSize: 0 };

function separateCells(cells: Cell[]): Cell[] {
  return cells.flatMap(cell => [COLUMN_GAP, cell]).slice(1);
}

/** Each value stands on a line, with its label below. */
function createFieldRows(
  fields: [label: string, value: string][],
  height = 22,
): CellRow[] {
  const values = fields.map(([, text]) => ({
    text,
    flex: 1,
    fontSize: 12,
    isBold: true,
    isUnderlined: true,
  }));
  const labels = fields.map(([text]) => ({ text, flex: 1, fontSize: 8 }));
  return [
    { height, cells: separateCells(values) },
    { height: 14, cells: separateCells(labels) },
  ];
}

export function createScoreSheetPage(
  t: TFunction,
  session: Session,
  details: SheetDetails,
): Page {
  const caption = joinDetails(
    t('transfer.sheet.caption'),
    t('common.appName'),
    !isCardComplete(session) && t('transfer.sheet.incomplete'),
  );
  return layOutPage([
    { height: 12, cells: [{ text: caption, flex: 1, fontSize: 10 }] },
    {
      height: 34,
      cells: [
        {
          text: getSessionTitle(t, session),
          flex: 1,
          fontSize: 22,
          isBold: true,
        },
      ],
    },
    ...createFieldRows([
      [t('transfer.sheet.archerName'), details.archerName],
      [t('common.bow'), details.bow],
      [t('transfer.sheet.category'), details.category],
    ]),
    ...createFieldRows([
      [t('transfer.sheet.club'), details.club],
      [t('transfer.sheet.venue'), details.venue],
      [t('train.setup.date'), details.date],
    ]),
    ...createScoreRows(t, session),
    ...createFieldRows(
      [
        [t('transfer.sheet.archerSignature'), ''],
        [t('transfer.sheet.witnessSignature'), ''],
        [t('transfer.sheet.witnessName'), ''],
      ],
      60,
    ),
  ]);
}
