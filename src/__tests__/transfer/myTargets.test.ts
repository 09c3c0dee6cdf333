import Papa from 'papaparse';
import {
  buildMyTargetsCells,
  buildMyTargetsFile,
  buildMyTargetsRows,
} from '../../../test/myTargetsFile';
import { repeatLabel } from '../../../test/sessionFactory';
import { previewImport } from '../../transfer/previewImport';
import { importArrow, importSession } from './importSession';

/** Six ends of X, 9 and M, for 114. */
const AWKWARD_ROWS = [1, 2, 2, 2, 3, 4].flatMap((end, index) =>
  [
    { points: 'X', x: '5.0E-4', y: '0.02' },
    { points: '9', x: '0.0', y: '0.0' },
    { points: 'M', x: '-1.25', y: '-0.5' },
  ].map(arrow => ({
    ...arrow,
    end,
    bow: '68" Hoyt',
    timestamp: `19:4${index}:10`,
  })),
);

describe.each([15, 14, 13])('the %i-column layout', columnCount => {
  const preview = previewImport(buildMyTargetsFile(AWKWARD_ROWS, columnCount));
  const session = preview.newSessions[0]!;

  test('counts every arrow', () => {
    expect(preview).toMatchObject({
      sessionCount: 1,
      arrowCount: 18,
      total: 114,
      problems: [],
    });
  });

  test('keeps the unescaped quote in a bow name', () => {
    expect(session.notes).toBe('Training · 68" Hoyt');
  });

  test('separates ends that share a number', () => {
    expect(session.ends.map(end => end.arrows.length)).toEqual([
      3, 3, 3, 3, 3, 3,
    ]);
  });

  test('flips y, reads an exponent and gives keypad arrows no position', () => {
    expect(session.ends[0]!.arrows).toMatchObject([
      { value: 10, isX: true, x: 0.0005, y: -0.02 },
      { value: 9, x: null, y: null },
      { value: 0, x: -1.25, y: 0.5 },
    ]);
  });
});

describe('the same sessions result from', () => {
  const original = buildMyTargetsFile(AWKWARD_ROWS);
  const cells = buildMyTargetsCells(AWKWARD_ROWS);
  const germanCells = cells.map(row =>
    row.map(cell =>
      cell
        .replace('2022-11-04', '04.11.2022')
        .replace(/^(-?\d)\.(\d+(E-4)?)$/, '$1,$2'),
    ),
  );

  test.each([
    ['a spreadsheet with commas', Papa.unparse(cells)],
    [
      'a spreadsheet with tabs and a byte-order mark',
      `\uFEFF${Papa.unparse(cells, { delimiter: '\t' })}`,
    ],
    [
      'a spreadsheet that quotes every field',
      Papa.unparse(cells, { delimiter: ';', quotes: true }),
    ],
    [
      'a spreadsheet with decimal commas and local dates',
      Papa.unparse(germanCells, { delimiter: ';' }),
    ],
    [
      "a column of the archer's own",
      Papa.unparse(cells.map(row => [...row, 'checked'])),
    ],
    ['CRLF line breaks', original.replaceAll('\n', '\r\n')],
    [
      'a title and blank lines',
      `My scores\n\n${original.replaceAll('\n', '\n\n')}`,
    ],
    [
      'translated headers',
      original
        .replace(/^.*"x"/, `${'"열";'.repeat(13)}"x"`)
        .replaceAll('WA Full', 'WA полный'),
    ],
  ])('%s', (_, text) => {
    expect(previewImport(text, { dateOrder: 'dayFirst' }).newSessions).toEqual(
      previewImport(original).newSessions,
    );
  });
});

test('a quote at the end of a field shifts no column', () => {
  expect(importSession([{ bow: 'Hoyt 68"' }]).notes).toBe(
    'Training · Hoyt 68"',
  );
});

test('points are not scored again from the position', () => {
  expect(importArrow({ points: '8', x: '0.314', y: '0.0' })).toMatchObject({
    value: 8,
    x: 0.314,
    y: 0,
  });
});

describe('sessions', () => {
  test('a restart of the numbering starts another session', () => {
    const rows = buildMyTargetsRows(['9 9 9', '8 8 8']);
    const { newSessions } = previewImport(
      buildMyTargetsFile([...rows, ...rows]),
    );
    expect(new Set(newSessions.map(session => session.id)).size).toBe(2);
  });

  test('each value of Round is a stage', () => {
    const { stages } = importSession([
      { stage: 1, distance: '50m' },
      { stage: 2, distance: '30ft' },
      { stage: 3, distance: 'Unbekannt' },
    ]);
    expect(stages).toMatchObject([
      { distance: 50, unit: 'm' },
      { distance: 10, unit: 'yd' },
      { distance: null },
    ]);
  });

  test('a session with more ends than a card holds keeps its total', () => {
    const session = importSession(buildMyTargetsRows(repeatLabel('9', 301)));
    expect(session.declaredScore?.total).toBe(2709);
  });
});

describe('unreadable input', () => {
  test('a row with bad points is listed and the others are read', () => {
    expect(
      previewImport(buildMyTargetsFile(buildMyTargetsRows(['9 nine 8']))),
    ).toMatchObject({
      total: 17,
      problems: [{ lineNumber: 3, reason: 'scoreInvalid', value: 'nine' }],
    });
  });

  test('an arrow whose position a spreadsheet garbled keeps its score', () => {
    expect(
      previewImport(buildMyTargetsFile([{ x: '-58.139.563' }])),
    ).toMatchObject({
      total: 9,
      problems: [{ lineNumber: 2, reason: 'position' }],
    });
  });

  test('half a position is no position', () => {
    expect(importArrow({ x: '0.2', y: '' })).toMatchObject({
      x: null,
      y: null,
    });
  });

  test('a file that is cut anywhere in its last row is refused', () => {
    const text = buildMyTargetsFile(AWKWARD_ROWS).trimEnd();
    for (
      let length = text.lastIndexOf('\n') + 2;
      length < text.length;
      length++
    ) {
      expect(() => previewImport(text.slice(0, length))).toThrow(
        expect.objectContaining({
          problem: 'cutOff',
          values: { lineNumber: 19 },
        }),
      );
    }
  });
});
