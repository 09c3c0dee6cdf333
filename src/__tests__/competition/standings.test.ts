import { buildEntry } from '../../../test/competitionFactory';
import { getRoundForBow } from '../../archery/competition/entry';
import {
  computeStandings,
  getTieBreaks,
} from '../../archery/competition/standings';
import { roundByCode } from '../../archery/rounds';
import type { Entry } from '../../contract/competitions';
import { createI18n } from '../../i18n/i18n';
import { formatResultsCsv } from '../../transfer/resultsCsv';

function listRanks(roundCode: string, entries: Entry[]) {
  return computeStandings(entries, roundCode)
    .flatMap(group => group.standings)
    .map(
      ({ entry, rank, isRankShared }) =>
        `${rank ?? '-'}${isRankShared ? '=' : ''} ${entry.name}`,
    );
}

test.each([
  ['wa720_70', ['X', '10']],
  ['wa18', ['10', '9']],
  ['wa18_compound', ['10', '9']],
  ['wa_field_24_red_marked', ['6', '5']],
  ['wa_3d_24_red', ['11', '10']],
  ['york', ['Hits', 'Golds']],
  ['portsmouth', ['Hits', 'Golds']],
  ['nfaa_300', ['X']],
  ['vegas_300', ['X']],
])('%s breaks ties on %j', (roundCode, expectedLabels) => {
  expect(
    getTieBreaks(roundByCode(roundCode)).map(count => count.label),
  ).toEqual(expectedLabels);
});

describe('equal totals', () => {
  const entries = [
    buildEntry('More tens', { total: 560, xCount: 5, tenCount: 30 }),
    buildEntry('More Xs', { total: 560, xCount: 6, tenCount: 29 }),
  ];

  test('go to the most Xs outdoors', () => {
    expect(listRanks('wa720_70', entries)).toEqual([
      '1 More Xs',
      '2 More tens',
    ]);
  });

  test('go to the most 10s indoors', () => {
    expect(listRanks('wa18', entries)).toEqual(['1 More tens', '2 More Xs']);
  });

  test('go to the second count when the first is equal', () => {
    const levelOnTens = [
      buildEntry('A', { total: 560, nineCount: 20 }),
      buildEntry('B', { total: 560, nineCount: 21 }),
    ];

    expect(listRanks('wa18', levelOnTens)).toEqual(['1 B', '2 A']);
  });
});

test('archers who are level on every count share a rank, and the next is skipped', () => {
  const entries = [570, 560, 560, 550].map((total, slotIndex) =>
    buildEntry('ABCD'[slotIndex]!, { total }, { slotIndex }),
  );

  expect(listRanks('wa18', entries)).toEqual(['1 A', '2= B', '2= C', '4 D']);
});

test('a retired archer is ranked; absent and disqualified archers are not', () => {
  const entries = [
    buildEntry('Disqualified', { total: 590 }, { status: 'disqualified' }),
    buildEntry('Absent', { arrowCount: 0 }, { status: 'absent' }),
    buildEntry('Retired', { total: 300 }, { status: 'retired' }),
    buildEntry('Active', { total: 200 }),
  ];

  expect(listRanks('wa18', entries)).toEqual([
    '1 Retired',
    '2 Active',
    '- Absent',
    '- Disqualified',
  ]);
});

test('each category is ranked apart', () => {
  const entries = [
    buildEntry('Compound', { total: 590 }, { bowType: 'compound' }),
    buildEntry('Junior', { total: 400 }, { ageGroup: 'U18' }),
    buildEntry('Adult', { total: 500 }),
  ];

  expect(listRanks('wa18', entries)).toEqual([
    '1 Adult',
    '1 Junior',
    '1 Compound',
  ]);
});

test.each([
  ['wa18', 'compound', 'wa18_compound'],
  ['wa18_compound_triple', 'barebow', 'wa18_triple'],
  ['wa720_70', 'compound', 'wa720_70'],
] as const)('in %s a %s shoots %s', (roundCode, bowType, expectedCode) => {
  expect(getRoundForBow(roundCode, bowType).code).toBe(expectedCode);
});

test('the results CSV escapes a formula and gives a disqualified archer no score', async () => {
  const { t } = await createI18n('en');
  const entries = [
    buildEntry('=SUM(A1)', { total: 560, tenCount: 30, nineCount: 20 }),
    buildEntry(
      'Lee, Sam',
      { total: 590 },
      { slotIndex: 47, status: 'disqualified' },
    ),
  ];

  expect(
    formatResultsCsv(t, { entries, roundCode: 'wa18' }).split('\r\n'),
  ).toEqual([
    'Bow,Competing in,Age group,Rank,Name,Target place,Status,Arrows,Total,10,9',
    'Recurve,Open,Adult,1,"\'=SUM(A1)",1A,,60,560,30,20',
    'Recurve,Open,Adult,,"Lee, Sam",12D,Disqualified,,,,',
    '',
  ]);
});
