import { resolveDateRange } from '../../hooks/stats/statisticsPeriod';
import { computeVolume } from '../../hooks/stats/volume';

test('counter arrows within the range are included', () => {
  const volume = computeVolume(
    { firstDate: '2027-01-01', lastDate: '2027-01-02' },
    [{ period: '2027-01-02', arrowCount: 72 }],
    { '2026-12-31': 500, '2027-01-02': 30, '2027-01-03': 500 },
  );

  expect(volume.bins).toEqual([
    { firstDate: '2027-01-01', scoredCount: 0, counterCount: 0 },
    { firstDate: '2027-01-02', scoredCount: 72, counterCount: 30 },
  ]);
});

test('a week runs from Monday to Sunday', () => {
  const volume = computeVolume(
    { firstDate: '2027-01-06', lastDate: '2027-03-01' },
    [],
    { '2027-01-10': 6, '2027-01-11': 12 },
  );

  expect(volume.bins.slice(0, 2)).toMatchObject([
    { firstDate: '2027-01-04', counterCount: 6 },
    { firstDate: '2027-01-11', counterCount: 12 },
  ]);
});

test.each([
  ['month', '2026-01-15', '2026-02', '2026-02-01'],
  ['year', '2020-01-15', '2021', '2021-01-01'],
])(
  "a %s's arrows go into its own bin",
  (_name, firstDate, period, binStart) => {
    const volume = computeVolume(
      { firstDate, lastDate: '2027-01-14' },
      [{ period, arrowCount: 60 }],
      {},
    );

    expect(volume.bins[1]).toMatchObject({
      firstDate: binStart,
      scoredCount: 60,
    });
  },
);

test.each([
  ['month', '2020-01-01', '2027-01-01'],
  ['year', '2020-01-01', '2026-01-31'],
  ['year', '2026-11-05', '2026-11-05'],
  ['all', '2020-01-01', '2020-01-01'],
] as const)(
  'on 30 January 2027, the preset %s with a history from %s starts on %s',
  (preset, historyStart, firstDate) => {
    expect(resolveDateRange(preset, '2027-01-30', [historyStart])).toEqual({
      firstDate,
      lastDate: '2027-01-30',
    });
  },
);
