import Papa from 'papaparse';
import {
  buildDeclaredSession,
  buildFinishedSession,
  buildRoundSession,
  enterArrows,
  repeatLabel,
} from '../../../test/sessionFactory';
import { sumBy } from '../../archery/arithmetic';
import type { Session } from '../../archery/session';
import { setSighter } from '../../archery/sessionEditing';
import { createI18n } from '../../i18n/i18n';
import { writeArrowCsv } from '../../transfer/arrowCsv';
import { previewImport } from '../../transfer/previewImport';
import { runTask } from '../../transfer/task';

async function exportRows(...sessions: Session[]) {
  const { t } = await createI18n('en');
  const text = runTask(writeArrowCsv(t, sessions));
  const { data, errors } = Papa.parse<Record<string, string>>(text, {
    header: true,
    skipEmptyLines: true,
  });
  expect(errors).toEqual([]);
  return data;
}

function sumScores(rows: Record<string, string>[]) {
  return sumBy(rows, row => Number(row.Score));
}

test('two 36-arrow sessions export as 72 rows that sum to their totals', async () => {
  const mixedArrows = repeatLabel('X 10 9 8 7 M', 6).flatMap(end =>
    end.split(' '),
  );
  const rows = await exportRows(
    buildFinishedSession('frostbite', mixedArrows),
    buildFinishedSession('frostbite', '8'),
  );
  expect(rows).toHaveLength(72);
  expect(sumScores(rows.filter(row => row.Session === '1'))).toBe(264);
  expect(sumScores(rows.filter(row => row.Session === '2'))).toBe(288);
});

test('a row describes its arrow', async () => {
  const [row] = await exportRows(
    buildFinishedSession('wa720_70', [{ x: -0.25, y: 0.02 }]),
  );
  expect(row).toEqual({
    Session: '1',
    Date: '2026-06-13',
    Round: 'WA 70m',
    Friend: '',
    Bow: 'Recurve',
    Distance: '70',
    Unit: 'm',
    Face: 'WA 122 cm',
    End: '1',
    Arrow: '1',
    Value: '8',
    Score: '8',
    x: '-0.25',
    y: '0.02',
    Spot: '',
    Notes: '',
  });
});

test.each([
  ['cold, wet', 'cold, wet'],
  ['68" bow', '68" bow'],
  ['first\nsecond', 'first\nsecond'],
  ['=SUM(A1:A9)', "'=SUM(A1:A9)"],
])('the note %j shifts no column and stays text', async (notes, expected) => {
  const rows = await exportRows(
    buildFinishedSession('frostbite', ['9', '8'], { notes }),
  );
  expect(rows).toMatchObject([
    { Score: '9', Notes: expected },
    { Score: '8', Notes: '' },
  ]);
});

test('sighters are exported but score nothing', async () => {
  const rows = await exportRows(
    enterArrows(setSighter(buildRoundSession(), true), ['9']),
  );
  expect(rows).toMatchObject([{ End: 'S', Value: '9', Score: '' }]);
});

test('the higher of two arrows in one spot scores 0', async () => {
  const rows = await exportRows(
    buildFinishedSession('wa18_triple', [
      { x: 0.15, y: 0, spot: 0 },
      { x: 0.3, y: 0, spot: 0 },
    ]),
  );
  expect(rows).toMatchObject([
    { Value: '10', Score: '0' },
    { Value: '9', Score: '9' },
  ]);
});

test('a paper score is one row with its total', async () => {
  const rows = await exportRows(
    buildDeclaredSession('portsmouth', { total: 550 }),
  );
  expect(rows).toMatchObject([
    { Round: 'Portsmouth', Arrow: '', Score: '550' },
  ]);
});

test('importing the export is refused with the advice to use a backup', async () => {
  const { t } = await createI18n('en');
  const text = runTask(
    writeArrowCsv(t, [buildFinishedSession('frostbite', '8')]),
  );

  expect(() => previewImport(text)).toThrow('unknownArrowFormat');
});
