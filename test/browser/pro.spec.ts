import { createTestReceipt } from '../../dev/billing';
import type { AccountClient } from '../../dev/server/apiClient';
import type { Session } from '../../src/archery/session';
import {
  receiveAppStoreNotification,
  submitReceipt,
} from '../../src/contract/billing';
import { buildFinishedSession } from '../sessionFactory';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import { finishEarly, scoreEnd } from './support/scoring';

const LIMIT_REACHED = "You've used this month's free sessions";

async function saveSessions(
  account: AccountClient,
  count: number,
  overrides: Partial<Session> = {},
) {
  for (let index = 0; index < count; index++) {
    await account.saveSession(
      buildFinishedSession('portsmouth', ['9', '9', '9'], {
        startedAt: new Date().toISOString(),
        ...overrides,
      }),
    );
  }
}

async function startSession(phone: Phone) {
  await phone.tapButton(/^New session/);
  await phone.tapButton('Start scoring');
}

async function openPaywall(phone: Phone) {
  await phone.openTab('Profile');
  await phone.tapButton('Settings');
  await phone.tapButton(/^Linecutter Pro/);
}

async function buyPro(phone: Phone) {
  await phone.tapButton('Subscribe for £29.99 a year');
  await phone.answerDialog('Buy');
}

test('acceptance 6: the eleventh start of a month opens the Paywall', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  await saveSessions(account, 10);
  const phone = await openPhone(account);
  await expect(phone.getText('0 of 10 left')).toBeVisible();

  await startSession(phone);

  await expect(phone.getText(LIMIT_REACHED)).toBeVisible();
  await phone.saveScreenshot('paywall');
});

test('acceptance 6: offline, the tenth session starts and the eleventh does not', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  await saveSessions(account, 9);
  const phone = await openPhone(account);
  await expect(phone.getText('1 of 10 left')).toBeVisible();
  await phone.setAirplaneMode(true);
  await startSession(phone);
  await scoreEnd(phone, '9 9 9');
  await finishEarly(phone);
  await phone.tapButton('Back');

  await startSession(phone);

  await expect(phone.getText(LIMIT_REACHED)).toBeVisible();
});

for (const [timezoneId, utcOffset] of [
  ['Pacific/Auckland', '+13:00'],
  ['America/Los_Angeles', '-08:00'],
]) {
  test(`acceptance 6: the month ends at midnight in ${timezoneId}`, async ({
    createAccount,
    openPhone,
  }) => {
    const lastMinute = new Date(`2027-01-31T23:59:00${utcOffset}`);
    const account = await createAccount();
    await saveSessions(account, 10, { startedAt: lastMinute.toISOString() });
    const phone = await openPhone(account, { timezoneId });
    await phone.page.clock.setFixedTime(lastMinute);
    await phone.launchApp();
    await expect(phone.getText('0 of 10 left')).toBeVisible();
    await phone.setAirplaneMode(true);

    await phone.page.clock.setFixedTime(`2027-02-01T00:00:00${utcOffset}`);
    await startSession(phone);

    await expect(phone.getButton('Confirm end')).toBeVisible();
  });
}

test('buying Pro at the limit lets the session start', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  await saveSessions(account, 10);
  const phone = await openPhone(account);
  await expect(phone.getText('0 of 10 left')).toBeVisible();
  await startSession(phone);

  await buyPro(phone);
  await expect(phone.getText('You have Pro')).toBeVisible();
  await phone.saveScreenshot('paywall-active');
  await phone.tapButton('Done');
  await phone.tapButton('Start scoring');

  await expect(phone.getButton('Confirm end')).toBeVisible();
});

test('a purchase that missed the server unlocks Pro after a restart', async ({
  createAccount,
  openPhone,
}) => {
  const phone = await openPhone(await createAccount());
  await openPaywall(phone);
  await phone.setAirplaneMode(true);
  await buyPro(phone);
  await expect(phone.getText(/^Your purchase is safe/)).toBeVisible();

  await phone.launchApp();
  await expect(phone.getText('10 of 10 left')).toBeVisible();
  await phone.setAirplaneMode(false);

  await expect(phone.getText('Unlimited')).toBeVisible();
});

test('Pro is remembered offline', async ({ createAccount, openPhone }) => {
  const account = await createAccount();
  await account.call(submitReceipt, {
    body: createTestReceipt('monthly', account.userId),
  });
  const phone = await openPhone(account);
  await expect(phone.getText('Unlimited')).toBeVisible();

  await phone.setAirplaneMode(true);
  await phone.launchApp();

  await expect(phone.getText('Unlimited')).toBeVisible();
});

test('a refund returns the account to the free tier', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  const receipt = createTestReceipt('monthly', account.userId);
  await account.call(submitReceipt, { body: receipt });
  const phone = await openPhone(account);
  await expect(phone.getText('Unlimited')).toBeVisible();

  const refund = { ...JSON.parse(receipt.token), revocationDate: Date.now() };
  await account.call(receiveAppStoreNotification, {
    body: { signedPayload: JSON.stringify(refund) },
  });
  await phone.launchApp();

  await expect(phone.getText('10 of 10 left')).toBeVisible();
});

test('Restore recovers a purchase that the server lacks', async ({
  createAccount,
  openPhone,
  server,
}) => {
  const phone = await openPhone(await createAccount());
  await openPaywall(phone);
  await buyPro(phone);
  await phone.tapButton('Done');
  await server.db.deleteFrom('purchases').execute();
  await server.db.updateTable('users').set({ proExpiresAt: null }).execute();
  await phone.tapButton(/^Linecutter Pro/);

  await phone.tapButton('Restore purchases');

  await expect(phone.getText(/^Paid until/)).toBeVisible();
});

test("Restore refuses another account's purchase", async ({
  createAccount,
  openPhone,
}) => {
  const phone = await openPhone(await createAccount());
  await openPaywall(phone);
  await buyPro(phone);
  await phone.tapButton('Done');
  await phone.tapButton('Sign out');
  await phone.answerDialog('Sign out');
  await phone.signIn((await createAccount()).identityToken);
  await openPaywall(phone);

  await phone.tapButton('Restore purchases');

  await expect(
    phone.getText(/belongs to another Linecutter account/),
  ).toBeVisible();
});
