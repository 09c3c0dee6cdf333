import { randomUUID } from 'node:crypto';
import { syncCounter } from '../../src/contract/counter';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

const DAY_MS = 86_400_000;
const SYNC_TIMEOUT_MS = 30_000;
const IN_UTC = { timezoneId: 'UTC' };

function getPastDate(daysAgo: number) {
  return new Date(Date.now() - daysAgo * DAY_MS).toISOString().slice(0, 10);
}

function expectTodayTotal(phone: Phone, total: number) {
  return expect(
    phone.getByRole('status').filter({ hasText: 'Arrows today' }),
  ).toHaveText(`${total}Arrows today`, { timeout: SYNC_TIMEOUT_MS });
}

function readLockScreen(
  phone: Phone,
  key: 'lockScreenDisplay' | 'lockScreenTaps',
) {
  return phone.page.evaluate(
    name => JSON.parse(localStorage.getItem(name) ?? 'null'),
    key,
  );
}

test('+1, +3 and +6 add to today, and undo takes back the last tap', async ({
  openPhone,
  createAccount,
}) => {
  const phone = await openPhone(await createAccount());
  await phone.tapButton(/^Counter/);
  for (const name of ['Add 6 arrows', 'Add 1 arrow', 'Add 3 arrows']) {
    await phone.tapButton(name);
  }
  await expectTodayTotal(phone, 10);

  await phone.tapButton('Undo +3');

  await expectTodayTotal(phone, 7);
});

test('the bars cover the last seven days', async ({
  openPhone,
  createAccount,
}) => {
  const account = await createAccount();
  const restoredDays = [96, 144, 0, 72, 180, 60, 120, 500].map(
    (arrowCount, daysAgo) => ({
      date: getPastDate(daysAgo),
      arrowCount,
    }),
  );
  await account.call(syncCounter, { body: { restoredDays } });
  const phone = await openPhone(account, IN_UTC);

  await phone.tapButton(/^Counter\s*96 today/);

  await expect(phone.getText('672 arrows')).toBeVisible();
  await expect(phone.getByRole('img', /Yesterday · 144 arrows/)).toBeVisible();
  await phone.saveScreenshot('counter');
});

test("offline taps survive a restart and add up with a second device's", async ({
  openPhone,
  createAccount,
}) => {
  const account = await createAccount();
  const offlinePhone = await openPhone(account);
  await offlinePhone.setAirplaneMode(true);
  await offlinePhone.tapButton(/^Counter/);
  await offlinePhone.tapButton('Add 6 arrows');
  await expect(offlinePhone.getText('Saved on this phone')).toBeVisible();
  const onlinePhone = await openPhone(account);
  await onlinePhone.tapButton(/^Counter/);
  await onlinePhone.tapButton('Add 3 arrows');
  await offlinePhone.launchApp();
  await offlinePhone.tapButton(/^Counter\s*6 today/);

  await offlinePhone.setAirplaneMode(false);

  await expectTodayTotal(offlinePhone, 9);
  await onlinePhone.tapButton('Back');
  await onlinePhone.tapButton(/^Counter/);
  await expectTodayTotal(onlinePhone, 9);
});

test('lock-screen taps count once on their own dates, even when delivered twice', async ({
  openPhone,
  createAccount,
}) => {
  const account = await createAccount();
  const phone = await openPhone(account, IN_UTC);
  const taps = [6, 3].map((arrowCount, daysAgo) => ({
    id: randomUUID(),
    accountId: account.userId,
    date: getPastDate(daysAgo),
    arrowCount,
  }));

  for (let deliveryCount = 0; deliveryCount < 2; deliveryCount++) {
    await phone.page.evaluate(
      json => localStorage.setItem('lockScreenTaps', json),
      JSON.stringify(taps),
    );
    await phone.launchApp();
    await expect
      .poll(() => readLockScreen(phone, 'lockScreenTaps'))
      .toEqual([]);
  }

  await phone.tapButton(/^Counter/);
  await expectTodayTotal(phone, 6);
  await expect(phone.getByRole('img', /Yesterday · 3 arrows/)).toBeVisible();
});

test("the lock screen gets today's total once it is turned on", async ({
  openPhone,
  createAccount,
}) => {
  const account = await createAccount();
  const phone = await openPhone(account);
  await phone.tapButton(/^Counter/);
  await phone.getByRole('switch', 'Count from the lock screen').click();
  await phone.answerDialog('Allow');

  await phone.tapButton('Add 6 arrows');

  await expect
    .poll(() => readLockScreen(phone, 'lockScreenDisplay'))
    .toMatchObject({
      accountId: account.userId,
      total: 6,
      label: 'Arrows today',
    });
});
