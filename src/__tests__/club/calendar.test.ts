import {
  getMonthRange,
  listEventDates,
  listOccurrences,
  shiftMonth,
} from '../../archery/club/calendar';

const TUESDAYS = {
  startTime: '18:30',
  firstDate: '2027-01-12',
  lastDate: null,
  canceledDates: [],
};

test.each([
  ['forward', '2027-03-23', '2027-03-30'],
  ['back', '2027-10-26', '2027-11-02'],
])(
  'a weekly event keeps its local time when the clocks go %s',
  (_direction, from, to) => {
    const startTimes = listOccurrences([TUESDAYS], { from, to }).map(
      ({ startsAt }) => startsAt,
    );

    expect(startTimes).toEqual([`${from}T18:30`, `${to}T18:30`]);
  },
);

test.each([
  [null, ['2027-01-12', '2027-01-19', '2027-01-26']],
  ['2027-01-25', ['2027-01-12', '2027-01-19']],
  ['2027-01-12', ['2027-01-12']],
])(
  'with lastDate %s the dates in January are %j',
  (lastDate, expectedDates) => {
    expect(
      listEventDates({ ...TUESDAYS, lastDate }, getMonthRange('2027-01')),
    ).toEqual(expectedDates);
  },
);

test('a canceled date is listed and flagged', () => {
  const occurrences = listOccurrences(
    [{ ...TUESDAYS, canceledDates: ['2027-01-19'] }],
    getMonthRange('2027-01'),
  );

  expect(occurrences.map(({ isCanceled }) => isCanceled)).toEqual([
    false,
    true,
    false,
  ]);
});

test('occurrences of several events are in order of their start', () => {
  const morningEvent = {
    ...TUESDAYS,
    startTime: '09:00',
    firstDate: '2027-01-19',
  };

  const occurrences = listOccurrences([TUESDAYS, morningEvent], {
    from: '2027-01-12',
    to: '2027-01-19',
  });

  expect(occurrences.map(({ startsAt }) => startsAt)).toEqual([
    '2027-01-12T18:30',
    '2027-01-19T09:00',
    '2027-01-19T18:30',
  ]);
});

test('February of a leap year ends on the 29th', () => {
  expect(getMonthRange('2028-02')).toEqual({
    from: '2028-02-01',
    to: '2028-02-29',
  });
});

test('the month before January is in the previous year', () => {
  expect(shiftMonth('2027-01', -1)).toBe('2026-12');
});
