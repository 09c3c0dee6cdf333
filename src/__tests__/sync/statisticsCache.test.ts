import fc from 'fast-check';
import { MemoryStorage } from '../../../test/memoryStorage';
import { buildDeclaredSession } from '../../../test/sessionFactory';
import { LocalDatabase } from '../../sync/localDatabase';
import { SessionRepository } from '../../sync/sessionRepository';

async function openRepository(storage = new MemoryStorage()) {
  const database = await LocalDatabase.open(storage);
  const sessions = new SessionRepository(database, () => {});
  const { statistics } = sessions.index;
  return {
    storage,
    database,
    sessions,
    statistics,
    saveScore: (id: string, shotDate: string, total: number) =>
      sessions.saveSession(
        buildDeclaredSession(
          'portsmouth',
          { total },
          { id, shotDate, startedAt: '2027-02-01T10:00:00.000Z' },
        ),
      ),
    readBest: async () =>
      (await statistics.readAllTime()).rounds['recurve portsmouth']?.best.total,
  };
}

test('a card shot on 31 January and entered on 1 February counts in January', async () => {
  const { saveScore, statistics } = await openRepository();
  saveScore('a', '2027-01-31', 500);

  const series = await statistics.readSeries(
    { firstDate: '2026-01-01', lastDate: '2027-12-31' },
    'month',
  );

  expect(series).toMatchObject([
    { period: '2027-01', sessionCount: 1, arrowCount: 60 },
  ]);
});

test('a best that was deleted before a restart stays deleted', async () => {
  const { saveScore, readBest, sessions, database, storage } =
    await openRepository();
  saveScore('a', '2025-05-01', 590);
  saveScore('b', '2026-05-01', 500);
  await readBest();
  sessions.deleteSession('a');
  await database.close();

  const restarted = await openRepository(storage);

  expect(await restarted.readBest()).toBe(500);
});

test('a correction at any step of a rebuild is in the next read', async () => {
  for (let stepCount = 0; stepCount < 80; stepCount++) {
    const { saveScore, readBest } = await openRepository();
    saveScore('a', '2026-05-01', 590);
    const interruptedRead = readBest();
    for (let step = 0; step < stepCount; step++) {
      await Promise.resolve();
    }

    saveScore('a', '2026-05-01', 509);

    await interruptedRead;
    expect(await readBest()).toBe(509);
  }
});

test('a corrupt record is rebuilt', async () => {
  const { saveScore, readBest, database, storage } = await openRepository();
  saveScore('a', '2026-05-01', 500);
  await readBest();
  await database.flush();

  storage.values.set('statistics:', '[{"per');

  expect(await readBest()).toBe(500);
});

test('personal bests read one record once they are stored', async () => {
  const { saveScore, readBest, storage } = await openRepository();
  saveScore('a', '2025-05-01', 500);
  saveScore('b', '2026-05-01', 510);
  await readBest();
  const getMany = jest.spyOn(storage, 'getMany');

  await readBest();

  expect(getMany.mock.calls.flat(2)).toHaveLength(1);
});

test('after any edits, every range holds exactly the scores shot in it', async () => {
  const dateArbitrary = fc.constantFrom(
    '2024-12-31',
    '2025-01-01',
    '2025-01-15',
    '2025-01-31',
    '2025-02-01',
    '2025-03-10',
    '2025-12-31',
    '2026-06-01',
  );
  const stepArbitrary = fc.record({
    id: fc.constantFrom('a', 'b', 'c', 'd', 'e'),
    score: fc.option(
      fc.record({
        shotDate: dateArbitrary,
        total: fc.integer({ min: 1, max: 600 }),
      }),
    ),
    rangeEnds: fc.tuple(dateArbitrary, dateArbitrary),
    resolution: fc.constantFrom('day', 'month', 'year'),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 12 }),
      async steps => {
        const { saveScore, sessions, statistics } = await openRepository();
        const scoresById = new Map<
          string,
          { shotDate: string; total: number }
        >();
        for (const { id, score, rangeEnds, resolution } of steps) {
          if (score) {
            saveScore(id, score.shotDate, score.total);
            scoresById.set(id, score);
          } else {
            sessions.deleteSession(id);
            scoresById.delete(id);
          }
          const [firstDate, lastDate] = [...rangeEnds].sort();
          const expectedTotals: Record<string, number> = {};
          for (const { shotDate, total } of scoresById.values()) {
            if (shotDate >= firstDate && shotDate <= lastDate) {
              const period = shotDate.slice(
                0,
                { year: 4, month: 7, day: 10 }[resolution],
              );
              expectedTotals[period] = (expectedTotals[period] ?? 0) + total;
            }
          }

          const series = await statistics.readSeries(
            { firstDate, lastDate },
            resolution,
          );

          expect(
            Object.fromEntries(
              series.map(({ period, rounds }) => [
                period,
                rounds['recurve portsmouth'].total,
              ]),
            ),
          ).toEqual(expectedTotals);
        }
      },
    ),
    { seed: 252, numRuns: 50 },
  );
});
