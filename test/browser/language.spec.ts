import { buildFinishedSession } from '../sessionFactory';
import { expect, test } from './support/fixtures';

test('a language chosen in Settings holds after a restart', async ({
  openPhone,
  createAccount,
}) => {
  const phone = await openPhone(await createAccount());
  await phone.openTab('Profile');
  await phone.tapButton('Settings');

  await phone.selectOption('Language', 'Deutsch');
  await expect(phone.getByRole('heading', 'Einstellungen')).toBeVisible();
  await phone.launchApp();

  await expect(phone.getByRole('tab', 'Profil')).toBeVisible();
});

test("a share card switches from the user's language to English", async ({
  openPhone,
  createAccount,
}) => {
  const account = await createAccount({ language: 'de' });
  await account.saveSession(buildFinishedSession('portsmouth', '9'));
  const phone = await openPhone(account);
  await phone.tapButton(/^Portsmouth/);
  await phone.tapButton('Karte teilen');
  await expect(phone.getText('von 600')).toBeVisible();

  await phone.selectChip('English');

  await expect(phone.getText('out of 600')).toBeVisible();
});
