import { randomUUID } from 'node:crypto';
import type { BowSetupDetails } from '../../src/archery/equipment';
import { putBowSetup, putSightMark } from '../../src/contract/equipment';
import type { Demo, DemoAccount } from './demoAccounts';

async function seedSetup(
  account: DemoAccount,
  details: BowSetupDetails,
  readingsByMeters: Record<number, number>,
): Promise<void> {
  const params = { id: randomUUID() };
  await account.call(putBowSetup, { params, body: details });
  for (const [meters, reading] of Object.entries(readingsByMeters)) {
    await account.call(putSightMark, {
      params,
      body: { distance: Number(meters), unit: 'm', reading },
    });
  }
}

export async function seedEquipment({ logins }: Demo): Promise<void> {
  await Promise.all([
    seedSetup(
      logins.athlete,
      {
        name: 'Competition recurve',
        bowType: 'recurve',
        shaftMm: 5.1,
        eyeToSightCm: 88,
      },
      { 18: 1.35, 30: 2.7, 50: 5.45, 70: 8.6 },
    ),
    seedSetup(
      logins.athlete,
      {
        name: 'Indoor recurve',
        bowType: 'recurve',
        shaftMm: 9.3,
        eyeToSightCm: 92,
      },
      { 18: 3.1, 25: 4.25 },
    ),
    seedSetup(
      logins.beginner,
      {
        name: 'Club barebow',
        bowType: 'barebow',
        shaftMm: 6.5,
        eyeToSightCm: null,
      },
      {},
    ),
  ]);
}
