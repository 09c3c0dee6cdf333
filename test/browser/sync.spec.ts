import {
  buildFinishedSession,
  buildRoundSession,
  enterArrows,
} from '../sessionFactory';
import { expect, test } from './support/fixtures';
import { pressKeys, scoreEnd, startRound } from './support/scoring';

test('acceptance 5: a round saved in airplane mode syncs on reconnect and appears on a second device', async ({
  openPhone,
  createAccount,
}) => {
  const account = await createAccount();
  const phone = await openPhone(account);
  await phone.setAirplaneMode(true);
  await startRound(phone, 'WA 70m');
  for (let endIndex = 0; endIndex < 12; endIndex++) {
    await scoreEnd(phone, 'X 10 9 9 8 7');
  }
  await phone.tapButton('Finish');
  await expect(phone.getButton('Finish')).toBeHidden();
  await phone.tapButton('Back');
  await expect(phone.getButton(/^WA 70m.*Not synced yet.*636$/)).toBeVisible();

  await phone.setAirplaneMode(false);

  await expect(phone.getByTestId('sync-indicator')).toBeHidden({
    timeout: 30_000,
  });
  const secondPhone = await openPhone(account);
  await expect(secondPhone.getButton(/^WA 70m.*636$/)).toBeVisible();
});

test('a conflict shows both versions with their devices and keeps the chosen one', async ({
  openPhone,
  createAccount,
}) => {
  const account = await createAccount();
  const session = enterArrows(buildRoundSession('portsmouth'), ['9', '9', '9']);
  await account.saveSession(session);
  const phone = await openPhone(account, { deviceName: 'Pixel 10' });
  await phone.tapButton('Continue');
  await phone.setAirplaneMode(true);
  await pressKeys(phone, '8');
  await phone.tapButton('Back');
  await account.saveSession(enterArrows(session, ['10', '10']));
  await phone.setAirplaneMode(false);

  await phone.tapButton('Review');
  await phone.tapButton(/Changed on two devices/);
  await expect(
    phone.getByRole('radio', /^This phone Pixel 10 35 4 arrows/),
  ).toBeVisible();
  await phone.selectChip(/^Other device iPhone 47 5 arrows/);
  await phone.saveScreenshot('conflict');
  await phone.tapButton('Keep the selected version');
  await phone.answerDialog('Keep');

  await expect(phone.getText('Everything is synced')).toBeVisible();
  await phone.tapButton('Back');
  await expect(phone.getText('47')).toBeVisible();
});

test('a deletion reaches a second device', async ({
  openPhone,
  createAccount,
}) => {
  const account = await createAccount();
  await account.saveSession(buildFinishedSession('portsmouth', '9'));
  const phone = await openPhone(account);
  const secondPhone = await openPhone(account);
  await expect(secondPhone.getButton(/^Portsmouth/)).toBeVisible();

  await phone.tapButton(/^Portsmouth/);
  await phone.tapButton('More actions');
  await phone.tapButton('Delete session');
  await Promise.all([
    phone.page.waitForResponse(
      response => response.request().method() === 'DELETE',
    ),
    phone.answerDialog('Delete'),
  ]);
  await secondPhone.launchApp();

  await expect(secondPhone.getText('No sessions yet')).toBeVisible();
});

test('a refused token returns to sign-in and keeps unsynced arrows', async ({
  openPhone,
  createAccount,
  server,
}) => {
  const account = await createAccount();
  const phone = await openPhone(account);
  await phone.setAirplaneMode(true);
  await startRound(phone, 'Portsmouth');
  await pressKeys(phone, '10 9');
  await server.db.deleteFrom('authTokens').execute();

  await phone.setAirplaneMode(false);
  await expect(phone.getText(/^Please sign in again/)).toBeVisible();
  await phone.signIn(account.identityToken);

  await phone.tapButton('Continue');
  await expect(phone.getByTestId('total')).toHaveText('19');
});

test("another account on the same phone does not see the first account's sessions", async ({
  openPhone,
  createAccount,
}) => {
  const account = await createAccount();
  await account.saveSession(buildFinishedSession('portsmouth', '9'));
  const phone = await openPhone(account);
  await expect(phone.getButton(/^Portsmouth/)).toBeVisible();
  await phone.openTab('Profile');
  await phone.tapButton('Settings');
  await phone.tapButton('Sign out');
  await phone.answerDialog('Sign out');

  await phone.signIn((await createAccount()).identityToken);

  await expect(phone.getText('No sessions yet')).toBeVisible();
});

test('a card shot on 31 January and entered on 1 February is listed under January', async ({
  openPhone,
  createAccount,
}) => {
  const account = await createAccount();
  await account.saveSession(
    buildFinishedSession('portsmouth', '9', {
      shotDate: '2026-01-31',
      startedAt: '2026-02-01T10:00:00.000Z',
    }),
  );

  const phone = await openPhone(account);

  await expect(phone.getByRole('heading', 'January 2026')).toBeVisible();
});
