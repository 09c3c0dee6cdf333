import { submitReceipt } from '../../src/contract/billing';
import { updateProfile } from '../../src/contract/users';
import { createTestReceipt } from '../billing';
import type { Demo } from './demoAccounts';

export async function seedProAthlete({
  logins: { athlete },
}: Demo): Promise<void> {
  await athlete.call(submitReceipt, {
    body: createTestReceipt('yearly', athlete.userId),
  });
  await athlete.call(updateProfile, {
    body: {
      category: { gender: 'female', ageGroup: 'adult', isLongbow: false },
    },
  });
}
