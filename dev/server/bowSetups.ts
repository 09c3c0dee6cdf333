import { randomUUID } from 'node:crypto';
import type { BowSetupDetails } from '../../src/archery/equipment';
import { putBowSetup, putSightMark } from '../../src/contract/equipment';
import type { ApiClient } from './apiClient';

export const DEFAULT_SETUP: BowSetupDetails = {
  name: 'Outdoor recurve',
  bowType: 'recurve',
  shaftMm: null,
  eyeToSightCm: null,
};

/** Resolves to the new set-up's id. */
export async function createBowSetup(
  account: ApiClient,
  details: Partial<BowSetupDetails> = {},
  readingsByMeters: Record<number, number> = {},
): Promise<string> {
  const params = { id: randomUUID() };
  await account.call(putBowSetup, {
    params,
    body: { ...DEFAULT_SETUP, ...details },
  });
  for (const [meters, reading] of Object.entries(readingsByMeters)) {
    await account.call(putSightMark, {
      params,
      body: { distance: Number(meters), unit: 'm', reading },
    });
  }
  return params.id;
}
