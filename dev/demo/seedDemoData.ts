import type { DevServer } from '../server/startDevServer';
import { seedClubs } from './clubs';
import { seedCompetitions } from './competitions';
import { seedCounter } from './counter';
import { createDemoAccounts } from './demoAccounts';
import { seedEquipment } from './equipment';
import { seedFeed } from './feed';
import { seedProAthlete } from './pro';
import { seedSessions } from './sessions';
import { seedTransfers } from './transfer';

const SEED_STEPS = [
  seedEquipment,
  seedSessions,
  seedFeed,
  seedTransfers,
  seedClubs,
  seedCompetitions,
  seedProAthlete,
  seedCounter,
];

/** Fills an empty database through the server's own routes; leaves any other unchanged. */
export async function seedDemoData(server: DevServer): Promise<void> {
  const existingUser = await server.db
    .selectFrom('users')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  if (existingUser) {
    return;
  }
  const demo = await createDemoAccounts(server);
  for (const seedSubject of SEED_STEPS) {
    await seedSubject(demo);
  }
}
