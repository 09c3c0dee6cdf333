import { MemoryStorage } from '../../../test/memoryStorage';
import { buildFinishedSession } from '../../../test/sessionFactory';
import { readCardSubject } from '../../hooks/cards/cardSubject';
import { LocalDatabase } from '../../sync/localDatabase';
import { SessionRepository } from '../../sync/sessionRepository';

test("a season's arrows include those of the arrow counter within its dates", async () => {
  const database = await LocalDatabase.open(new MemoryStorage());
  const sessions = new SessionRepository(database, () => {});
  sessions.saveSession(
    buildFinishedSession('portsmouth', '9', { shotDate: '2026-06-13' }),
  );

  const subject = await readCardSubject(
    sessions,
    { '2026-06-30': 9, '2026-07-01': 6 },
    { range: { firstDate: '2026-06-01', lastDate: '2026-06-30' } },
  );

  expect(subject).toMatchObject({ arrowCount: 69 });
});
