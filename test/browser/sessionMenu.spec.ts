import { buildFinishedSession } from '../sessionFactory';
import { expect, test } from './support/fixtures';

test("a finished session's bow can be corrected", async ({
  openPhone,
  createAccount,
}) => {
  const account = await createAccount();
  await account.saveSession(buildFinishedSession('portsmouth', '9'));
  const phone = await openPhone(account);
  await phone.tapButton(/^Portsmouth/);

  await phone.tapButton('More actions');
  await phone.tapButton('Change bow');
  await phone.tapButton('Barebow');
  await phone.tapButton('Back');

  await expect(phone.getButton(/^Portsmouth.*Barebow/)).toBeVisible();
});
