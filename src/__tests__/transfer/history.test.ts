import { randomUUID } from 'node:crypto';
import { ROUNDS } from '../../archery/rounds';
import type { ImportChoices } from '../../transfer/import/importChoices';
import { previewImport } from '../../transfer/previewImport';
import { findRoundByName } from '../../transfer/roundNames';

const ARCHR_HEADER =
  'Archer,Round,Experience,Bowstyle,EventName,EventType,Date,Score,Hits,Golds,Xs,Handicap,Classification,HandicapAtScore,HandicapAllowance,HandicapAdjustedScore';
const ARCHR_FILE = `${ARCHR_HEADER}
Ada,WA 720 70m,Experienced,Recurve,Town &amp; Gown ,Competition,2022-06-12,580,72,14,4,35,Bowman,,,
Ada,Double Portsmouth,Experienced,Recurve,League,Competition,2022-02-05,1100,,,,36,C,,,
Ada,WA 18m,Experienced,Compound,Club night,Practice,2022-01-20,560,,,,30,C,,,
Ada,WA 18m,Experienced,Compound,Club night,Practice,2022-01-20,560,,,,30,C,,,
`;

function previewRows(rows: string[], choices?: ImportChoices) {
  return previewImport(['Date;Round;Score', ...rows].join('\n'), choices, {
    today: '2026-06-13',
  });
}

describe("Archr's history", () => {
  const preview = previewImport(ARCHR_FILE);

  test('counts unmatched and repeated rounds', () => {
    expect(preview).toMatchObject({
      sessionCount: 4,
      total: 2800,
      problems: [],
      needsAnswer: false,
    });
  });

  test('becomes totals with their counts, bows and events', () => {
    expect(preview.newSessions[0]).toMatchObject({
      origin: 'import',
      roundCode: 'wa720_70',
      bowType: 'recurve',
      shotDate: '2022-06-12',
      notes: 'Town & Gown',
      declaredScore: { total: 580, hitCount: 72, goldCount: 14, xCount: 4 },
    });
  });

  test('keeps empty counts unknown', () => {
    expect(preview.newSessions[2]!.declaredScore).toEqual({
      total: 560,
      hitCount: null,
      goldCount: null,
      xCount: null,
    });
  });

  test('lists the names that the archer must match', () => {
    expect(preview.unmatchedNames).toMatchObject([
      { kind: 'round', name: 'Double Portsmouth', count: 1 },
    ]);
  });

  test('reads an unquoted comma in an event name', () => {
    const { newSessions } = previewImport(
      ARCHR_FILE.replace('League', 'League, leg 2'),
    );
    expect(newSessions[1]).toMatchObject({
      notes: 'League, leg 2',
      declaredScore: { total: 1100 },
    });
  });
});

describe('importing again', () => {
  const userId = randomUUID();
  const storedIds = previewImport(ARCHR_FILE, {}, { userId }).newSessions.map(
    session => session.id,
  );
  const hasSession = (id: string) => storedIds.includes(id);

  test('adds nothing, whatever the archer matches', () => {
    const choices = {
      roundCodes: new Map([['Double Portsmouth', 'wa_indoor_combined']]),
    };
    expect(
      previewImport(ARCHR_FILE, choices, { userId, hasSession }).newSessions,
    ).toEqual([]);
  });

  test('adds only the new rows of a later export', () => {
    const text = ARCHR_FILE.replace(
      '\n',
      '\nAda,York,,Recurve,,,2022-07-01,900,,,,,,,,\n',
    );
    expect(
      previewImport(text, {}, { userId, hasSession }).newSessions,
    ).toMatchObject([{ roundCode: 'york' }]);
  });

  test('gives another account its own ids', () => {
    expect(
      previewImport(ARCHR_FILE, {}, { userId: randomUUID(), hasSession })
        .newSessions,
    ).toHaveLength(4);
  });
});

describe('round names', () => {
  test.each([
    ['portsmouth ', 'recurve', 'portsmouth'],
    ['Portsmouth', 'compound', 'portsmouth_compound'],
    ['WA 720 50m', 'barebow', 'wa720_50_b'],
    ['WA 1440 Gents', 'recurve', 'wa1440_90'],
    ['FITA 18', 'recurve', 'wa18'],
    ['Bristol I / Hereford', 'recurve', 'bristol_i'],
    ['Bristol 2', 'recurve', 'bristol_ii'],
    ['70m 122cm 10 Zone', 'recurve', 'misc_3_doz_70m_122cm'],
    ['WA 720 50m', 'recurve', undefined],
  ] as const)('"%s" with a %s is %s', (name, bowType, expected) => {
    expect(findRoundByName(name, bowType)?.code).toBe(expected);
  });

  test('every round is found by its own name', () => {
    const foundCodes = ROUNDS.map(
      round => findRoundByName(round.name, round.bowTypes[0]!)?.code,
    );
    expect(foundCodes).toEqual(ROUNDS.map(round => round.code));
  });

  test("the archer's match sets the round", () => {
    const { newSessions } = previewRows(['2024-03-25;Pompey;550'], {
      roundCodes: new Map([['Pompey', 'portsmouth']]),
    });
    expect(newSessions[0]).toMatchObject({
      roundCode: 'portsmouth',
      title: null,
    });
  });
});

describe('dates', () => {
  test.each([
    '2024-03-25',
    '2024/3/25',
    '2024-03-25T18:30:00Z',
    '20240325',
    '25/03/2024',
    '3/25/24',
    '25.03.2024 18:30',
    '25-Mar-24',
    'Monday 25th March 2024',
    'March 25, 2024',
    '25. März 2024',
    '25 марта 2024 г.',
    '2024년 3월 25일',
    '45376',
  ])('"%s" is 25 March 2024', text => {
    expect(previewRows([`${text};York;900`])).toMatchObject({
      needsAnswer: false,
      newSessions: [{ shotDate: '2024-03-25' }],
    });
  });

  test('a date that could be day-first or month-first is asked about', () => {
    expect(previewRows(['03/04/2024;York;900'])).toMatchObject({
      needsAnswer: true,
      ambiguousDate: {
        text: '03/04/2024',
        dayFirst: '2024-04-03',
        monthFirst: '2024-03-04',
      },
    });
  });

  test('the answer sets the date', () => {
    expect(
      previewRows(['03/04/2024;York;900'], { dateOrder: 'monthFirst' }),
    ).toMatchObject({
      needsAnswer: false,
      newSessions: [{ shotDate: '2024-03-04' }],
    });
  });

  test('another date in the file can prove the order', () => {
    expect(
      previewRows(['03/04/2024;York;900', '03/25/2024;York;910']),
    ).toMatchObject({ needsAnswer: false, dateRange: { first: '2024-03-04' } });
  });

  test('dates that contradict each other prove nothing', () => {
    expect(
      previewRows([
        '03/04/2024;York;900',
        '03/25/2024;York;910',
        '26/03/2024;York;920',
      ]).needsAnswer,
    ).toBe(true);
  });
});

test.each([
  '1008',
  '1,008',
  '1.008',
  '1 008',
  '1008.0',
  '1.008,00',
  '１００８',
])('the score "%s" is 1008', text => {
  expect(previewRows([`2024-03-25;York;${text}`]).total).toBe(1008);
});

test('columns are found in any order and letter case, below a title', () => {
  const text =
    'My scores\n\nTOTAL,Notes,round,Date (d/m/y)\n550,"cold, wet",Portsmouth,25/3/24\n';
  expect(previewImport(text).newSessions).toMatchObject([
    {
      roundCode: 'portsmouth',
      notes: 'cold, wet',
      declaredScore: { total: 550 },
    },
  ]);
});

describe('a file with several archers', () => {
  const text =
    'Archer,Date,Round,Score\nAda,2024-03-25,York,900\nBo,2024-03-25,York,700\n';

  test('is asked about', () => {
    expect(previewImport(text)).toMatchObject({
      needsAnswer: true,
      archerNames: ['Ada', 'Bo'],
    });
  });

  test('is not one where a name differs only in letter case', () => {
    expect(previewImport(text.replace('Bo', 'ADA')).needsAnswer).toBe(false);
  });

  test("gives only the chosen archer's rounds", () => {
    expect(previewImport(text, { archerName: 'Bo' })).toMatchObject({
      needsAnswer: false,
      total: 700,
    });
  });
});

test.each([
  ['2024-02-30;York;900', 'dateInvalid'],
  [';Total;900', 'dateMissing'],
  ['2026-06-14;York;900', 'futureDate'],
  ['2024-03-25;York;', 'scoreMissing'],
  ['2024-03-25;York;-5', 'scoreInvalid'],
  ['2024-03-25;York;900.5', 'scoreInvalid'],
  ['2024-03-25;Portsmouth;601', 'scoreTooHigh'],
  ['2024-03-25;Own round;9999999', 'scoreTooHigh'],
  ['2024-03-25;York;1;008', 'columnCount'],
])('the row "%s" is listed as %s, and the others are read', (row, reason) => {
  expect(previewRows([row, '2024-03-26;York;800'])).toMatchObject({
    sessionCount: 1,
    total: 800,
    problems: [{ lineNumber: 2, reason }],
  });
});

test.each([
  ['cutOff', ARCHR_FILE.slice(0, -14)],
  ['empty', ' \n'],
  ['empty', `${ARCHR_HEADER}\n`],
  ['archive', 'PK\u0003\u0004\u0014\u0000'],
  ['notText', Buffer.from(ARCHR_FILE, 'utf16le').toString('utf8')],
  ['noScoreColumn', 'Date,Round,Hits\n2024-03-25,York,144\n'],
  ['unknownFormat', 'Date,Payee,Amount\n2024-03-25,Archery shop,12\n'],
  ['unknownArrowFormat', 'Date,Round,End,Score\n2024-03-25,York,1,54\n'],
])('a file is refused as %s', (problem, text) => {
  expect(() => previewImport(text)).toThrow(
    expect.objectContaining({ problem }),
  );
});
