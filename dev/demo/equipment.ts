import { createBowSetup } from '../server/bowSetups';
import type { Demo } from './demoAccounts';

export async function seedEquipment({ logins }: Demo): Promise<void> {
  await Promise.all([
    createBowSetup(
      logins.athlete,
      {
        name: 'Competition recurve',
        bowType: 'recurve',
        shaftMm: 5.1,
        eyeToSightCm: 88,
      },
      { 18: 1.35, 30: 2.7, 50: 5.45, 70: 8.6 },
    ),
    createBowSetup(
      logins.athlete,
      {
        name: 'Indoor recurve',
        bowType: 'recurve',
        shaftMm: 9.3,
        eyeToSightCm: 92,
      },
      { 18: 3.1, 25: 4.25 },
    ),
    createBowSetup(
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
