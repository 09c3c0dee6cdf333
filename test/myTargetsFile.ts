const HEADER = [
  'Title',
  'Date',
  'Standard round',
  'Indoor',
  'Bow',
  'Arrow',
  'Round',
  'Distance',
  'Target',
  'End',
  'Timestamp',
  'Points',
  'Arrow numbers',
  'x',
  'y',
];
/** The indexes that each older layout lacks. */
const OMITTED_COLUMNS: Record<number, number[]> = { 14: [12], 13: [10, 12] };

const DEFAULT_ROW = {
  title: 'Training',
  date: '2022-11-04',
  roundName: 'Practice',
  setting: 'Indoor',
  bow: 'Club Bow',
  arrowSet: '',
  stage: 1,
  distance: '20yd',
  target: 'WA Full (60cm)',
  end: 1,
  timestamp: '19:46:10.125',
  points: '9',
  arrowNumber: '',
  x: '0.0',
  y: '0.0',
};
export type MyTargetsRow = Partial<typeof DEFAULT_ROW>;

/** Each of `ends` is a space-separated list of points, such as "X 9 M". */
export function buildMyTargetsRows(
  ends: string[],
  overrides: MyTargetsRow = {},
): MyTargetsRow[] {
  return ends.flatMap((end, endIndex) =>
    end.split(' ').map(points => ({ end: endIndex + 1, points, ...overrides })),
  );
}

export function buildMyTargetsCells(
  rows: MyTargetsRow[],
  columnCount = 15,
): string[][] {
  const body = rows.map(row =>
    Object.values({ ...DEFAULT_ROW, ...row }).map(String),
  );
  return [HEADER, ...body].map(cells =>
    cells.filter((_, index) => !OMITTED_COLUMNS[columnCount]?.includes(index)),
  );
}

/** As MyTargets writes it: every field is quoted, and no quote is escaped. */
export function buildMyTargetsFile(
  rows: MyTargetsRow[],
  columnCount = 15,
): string {
  return buildMyTargetsCells(rows, columnCount)
    .map(cells => `"${cells.join('";"')}"\n`)
    .join('');
}
