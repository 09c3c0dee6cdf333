import { createTestReceipt } from '../../../dev/billing';
import type { AccountClient } from '../../../dev/server/apiClient';
import { submitReceipt } from '../../../src/contract/billing';

export async function buyPro(account: AccountClient) {
  await account.call(submitReceipt, {
    body: createTestReceipt('yearly', account.userId),
  });
  return account;
}
