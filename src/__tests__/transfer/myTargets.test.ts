import Papa from 'papaparse';
import {
  buildMyTargetsCells,
  buildMyTargetsFile,
  buildMyTargetsRows,
  type MyTargetsRow,
} from '../../../test/myTargetsFile';
import { repeatLabel } from '../../../test/sessionFactory';
import { findSessionViolation } from '../../archery/sessionViolation';
import { sessionSchema } from '../../contract/sessionSchema';
import type { ImportChoices } from '../../transfer/import/importChoices';
import { previewImport } from '../../transfer/previewImport';

function importSession(rows: MyTargetsRow[], choices?: ImportChoices) {
  const session = previewImport(buildMyTargetsFile(rows), choices)
    .newSessions[0]!;
  expect(findSessionViolation(sessionSchema.parse(session))).toBeNull();
  return session;
}

function importArrow(row: MyTargetsRow) {
  return importSession([row]).ends[0]!.arrows[0]!;
}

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

describe('faces', () => {
  test.each([
    ['WA Full (122cm)', 'wa122', 0.5],
    ['WA 6 Ring (80cm)', 'wa80_6ring', 0.5],
    ['WA 6 Ring (40cm)', 'wa40', 0.3],
    ['WA 5 Ring (80cm)', 'wa80_6ring', 10 / 24],
    ['WA 5 Ring (60cm)', 'wa60', 0.25],
    ['WA Vertical 3 Spot (40cm)', 'wa40_triple', 0.5],
    ['WA 3 Ring 3 Spot (40cm)', 'wa40_triple', 0.3],
    ['Vegas 3 Spot (40cm)', 'vegas3spot', 0.5],
    ['NFAA Indoor (40cm)', 'nfaa1', 0.5],
    ['NFAA Indoor 5 Spot (40cm)', 'nfaa5', 0.5],
    ['NFAA Hunter (35cm)', 'nfaa_hunter35', 0.5],
    ['Worcester (16in)', 'worcester', 0.5],
    ['WA Vollauflage (80cm)', 'wa80', 0.5],
    ['WA Campagne (60cm)', 'wa_field60', 0.5],
    ['WA Dikey 3 Nokta (60cm)', 'wa60_triple', 0.5],
    ['国际箭联六环靶 (80cm)', 'wa80_6ring', 0.5],
  ])('%s is %s, where x = 0.5 becomes %f', (target, faceCode, expectedX) => {
    const session = importSession([{ target, points: 'M', x: '0.5' }]);
    expect(session.stages[0]!.faceCode).toBe(faceCode);
    expect(session.ends[0]!.arrows[0]!.x).toBeCloseTo(expectedX);
  });

  test('arrows take the spots in turn', () => {
    const rows = buildMyTargetsRows(['9 9 9 9 9 9'], {
      target: 'Vegas 3 Spot (40cm)',
      x: '0.3',
    });
    expect(
      importSession(rows).ends[0]!.arrows.map(arrow => arrow.spot),
    ).toEqual([0, 1, 2, 0, 1, 2]);
  });

  test('an X is worth 5 on an NFAA face', () => {
    expect(
      importArrow({ target: 'NFAA Indoor (40cm)', points: 'X' }),
    ).toMatchObject({ value: 5, isX: true });
  });

  test('an X is worth 5 on a WA face that is scored from 5 to 1', () => {
    const file = buildMyTargetsFile(buildMyTargetsRows(['X 5 5', '4 4 3']));
    expect(previewImport(file).total).toBe(26);
  });

  test('an unknown face keeps its total until it is matched', () => {
    const rows = buildMyTargetsRows(['1 1 M'], {
      target: 'Hit or miss (30cm)',
    });
    expect(previewImport(buildMyTargetsFile(rows))).toMatchObject({
      total: 2,
      totalOnlyCount: 1,
      unmatchedNames: [{ kind: 'face', name: 'Hit or miss (30cm)' }],
    });
  });

  test('a matched face keeps its arrows', () => {
    const target = 'Hit or miss (30cm)';
    const session = importSession(buildMyTargetsRows(['1 1 M'], { target }), {
      faceCodes: new Map([[target, 'puta']]),
    });
    expect(session.ends[0]!.arrows.map(arrow => arrow.value)).toEqual([
      1, 1, 0,
    ]);
  });
});

describe('rounds', () => {
  function buildPortsmouth(overrides: MyTargetsRow = {}) {
    return buildMyTargetsRows(repeatLabel('9 9 9', 20), {
      roundName: 'Portsmouth',
      ...overrides,
    });
  }

  test('a real Portsmouth gets its round', () => {
    expect(importSession(buildPortsmouth()).roundCode).toBe('portsmouth');
  });

  test('a compound on a three-spot face gets that form of the round', () => {
    const rows = buildPortsmouth({
      bow: 'My compound',
      target: 'WA Vertical 3 Spot (60cm)',
    });
    expect(importSession(rows).roundCode).toBe('portsmouth_compound_triple');
  });

  test('a "Portsmouth" on a 40 cm face keeps only the name', () => {
    expect(
      importSession(buildPortsmouth({ target: 'WA Full (40cm)' })),
    ).toMatchObject({ roundCode: null, title: 'Portsmouth' });
  });

  test('60 arrows at 70 m without an 11 are no WA 660', () => {
    const rows = buildMyTargetsRows(repeatLabel('10 9 9 8 8 7', 10), {
      distance: '70m',
      target: 'WA Full (122cm)',
    });
    expect(importSession(rows)).toMatchObject({
      roundCode: null,
      stages: [{ faceCode: 'wa122' }],
    });
  });

  test('the archer chooses where several rounds fit', () => {
    const rows = buildMyTargetsRows(repeatLabel('10 9 9 8 8 7', 6), {
      distance: '30m',
      target: 'WA Full (80cm)',
    });
    expect(
      previewImport(buildMyTargetsFile(rows)).unmatchedNames,
    ).toMatchObject([
      {
        name: 'Practice',
        candidateCodes: expect.arrayContaining([
          'frostbite',
          'misc_3_doz_30m_80cm',
        ]),
      },
    ]);
  });

  test('five-zone points on "WA Full" make a York', () => {
    const rows = [
      [100, 12],
      [80, 8],
      [60, 4],
    ].flatMap(([yards, endCount], index) =>
      buildMyTargetsRows(repeatLabel('9 7 7 5 3 M', endCount!), {
        stage: index + 1,
        distance: `${yards}yd`,
        target: 'WA Full (122cm)',
        roundName: 'York',
      }),
    );
    expect(importSession(rows).roundCode).toBe('york');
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
