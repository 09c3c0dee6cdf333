import { randomUUID } from 'node:crypto';
import Papa from 'papaparse';
import { sumBy } from '../../src/archery/arithmetic';
import { syncCounter } from '../../src/contract/counter';
import { listBowSetups, putBowSetup } from '../../src/contract/equipment';
import { listSessionChanges } from '../../src/contract/sessions';
import { buildFinishedSession } from '../sessionFactory';
import { expect, test } from './support/fixtures';
import {
  chooseTextFile,
  openTransfer,
  readSharedFile,
} from './support/transfer';

test('every arrow is exported in airplane mode', async ({
  openPhone,
  createAccount,
}) => {
  const account = await createAccount();
  await account.saveSession(buildFinishedSession('frostbite', '9'));
  await account.saveSession(buildFinishedSession('frostbite', '7'));
  const phone = await openPhone(account);
  await expect(phone.getButton(/^Frostbite/)).toHaveCount(2);
  await phone.setAirplaneMode(true);
  await openTransfer(phone);
  await phone.saveScreenshot('transfer');

  const text = await readSharedFile(phone, /^Export every arrow/);

  const { data } = Papa.parse<{ Score: string }>(text.trim(), { header: true });
  expect(data).toHaveLength(72);
  expect(sumBy(data, row => Number(row.Score))).toBe(324 + 252);
});

test('a backup restores sessions, counter days and set-ups into a new account', async ({
  openPhone,
  createAccount,
}) => {
  const day = { date: '2026-06-13', arrowCount: 96 };
  const setup = {
    name: 'Indoor',
    bowType: 'recurve',
    shaftMm: 9.3,
    eyeToSightCm: 90,
  } as const;
  const oldAccount = await createAccount();
  await oldAccount.saveSession(buildFinishedSession('york', '9'));
  await oldAccount.call(syncCounter, { body: { restoredDays: [day] } });
  await oldAccount.call(putBowSetup, {
    params: { id: randomUUID() },
    body: setup,
  });
  const oldPhone = await openPhone(oldAccount);
  await expect(oldPhone.getButton(/^York/)).toBeVisible();
  await openTransfer(oldPhone);
  const text = await readSharedFile(oldPhone, /^Save a backup/);

  const account = await createAccount();
  const phone = await openPhone(account);
  await openTransfer(phone);
  await phone.tapButton(/^Restore a backup/);
  await chooseTextFile(phone, 'backup.jsonl', text);
  await expect(
    phone.getText(/^This backup is from another account/),
  ).toBeVisible();
  await phone.saveScreenshot('transfer-restore');
  await phone.tapButton('Restore');

  await expect(phone.getButton(/^York.*1296$/)).toBeVisible();
  await expect
    .poll(async () => ({
      ...(await account.call(listSessionChanges, { query: {} })),
      ...(await account.call(syncCounter, { body: {} })),
      ...(await account.call(listBowSetups, {})),
    }))
    .toMatchObject({
      changes: [{ session: { roundCode: 'york' } }],
      days: [day],
      setups: [setup],
    });
});

test('a York of 144 nines prints on one A4 page', async ({
  openPhone,
  createAccount,
}) => {
  const account = await createAccount({
    displayName: '김서연',
    category: { gender: 'female', ageGroup: 'adult', isLongbow: false },
  });
  await account.saveSession(buildFinishedSession('york', '9'));
  const phone = await openPhone(account);
  await phone.tapButton(/^York/);
  await phone.tapButton('More actions');
  await phone.tapButton('Printable score sheet');
  await phone.fillField('Club', 'Стрела Забайкалья');
  const html = await readSharedFile(phone, 'Print or share as PDF');
  await phone.saveScreenshot('transfer-sheet');

  const page = await phone.page.context().newPage();
  await page.setViewportSize({ width: 794, height: 1123 });
  await page.setContent(html);
  await page.screenshot({ path: 'build/screenshots/transfer-a4.png' });
  const pdf = await page.pdf({ preferCSSPageSize: true });

  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
  await expect(page.locator('svg')).toContainText(
    'York김서연RecurveAdult, Female',
  );
  await expect(page.locator('svg')).toContainText('Стрела Забайкалья');
  await expect(page.locator('svg')).toContainText('Grand total1296144144');
});
