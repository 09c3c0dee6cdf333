import { subDays } from 'date-fns/subDays';
import { setUpClub } from '../../dev/server/clubSetup';
import { syncCounter } from '../../src/contract/counter';
import { toCalendarDate } from '../../src/i18n/formatters';
import { buildPortsmouth } from '../portsmouth';
import { buildDeclaredSession, buildFinishedSession } from '../sessionFactory';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

function getDateDaysAgo(dayCount: number) {
  return toCalendarDate(subDays(new Date(), dayCount));
}

/** Waits for the first sync, because Rankings opens on the round that the archer shoots most. */
async function openPortsmouthRanking(phone: Phone) {
  await phone.getButton(/^Portsmouth/).waitFor();
  await phone.openTab('Stats');
  await phone.tapButton('Rankings');
}

test('each face and distance has its own average line', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  for (const [roundCode, label, daysAgo] of [
    ['wa720_70', '7', 9],
    ['portsmouth', '9', 7],
    ['wa720_70', '8', 5],
    ['portsmouth', '10', 3],
  ] as const) {
    await account.saveSession(
      buildFinishedSession(roundCode, label, {
        shotDate: getDateDaysAgo(daysAgo),
      }),
    );
  }
  const phone = await openPhone(account);
  await phone.openTab('Stats');
  await expect(
    phone.getByRole('img', /^Arrow average: 7\.00 .* to 8\.00 /),
  ).toBeVisible();
  await phone.saveScreenshot('stats');

  await phone.selectOption('Distance and face', '20 yd · WA 60 cm');

  await expect(
    phone.getByRole('img', /^Arrow average: 9\.00 .* to 10\.00 /),
  ).toBeVisible();
});

test("a date range totals its sessions and the counter's arrows", async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  await account.saveSession(
    buildPortsmouth(500, {
      shotDate: '2026-01-31',
      startedAt: '2026-02-01T10:00:00.000Z',
    }),
  );
  await account.saveSession(buildPortsmouth(510, { shotDate: '2026-02-01' }));
  await account.call(syncCounter, {
    body: { restoredDays: [{ date: '2026-01-10', arrowCount: 36 }] },
  });
  const phone = await openPhone(account);
  await phone.openTab('Stats');
  await expect(phone.getText('Nothing shot in this period')).toBeVisible();

  await phone.tapButton('Choose dates');
  await phone.fillField('From', '2026-01-01');
  await phone.fillField('To', '2026-01-31');

  await expect(phone.getByRole('group', 'Sessions: 1')).toBeVisible();
  await expect(phone.getByRole('group', 'Arrows: 96')).toBeVisible();
  await phone.saveScreenshot('stats-date-range');
});

test('the trophy and the personal bests go by round and bow', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  await account.saveSession(
    buildPortsmouth(570, { bowType: 'compound', shotDate: '2026-06-01' }),
  );
  await account.saveSession(
    buildPortsmouth(480, { bowType: 'barebow', shotDate: '2026-06-02' }),
  );
  await account.saveSession(
    buildPortsmouth(490, { bowType: 'barebow', shotDate: '2026-06-03' }),
  );
  const phone = await openPhone(account);
  await expect(phone.getButton(/Personal best/)).toHaveText([/490$/, /570$/]);

  await phone.openTab('Stats');
  await phone.tapButton('Personal bests');

  await expect(phone.getButton(/^Portsmouth/)).toHaveText([/570$/, /490$/]);
  await phone.saveScreenshot('personal-bests');
});

test('a round shows its handicap, and its class once a category is saved', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  await account.saveSession(buildDeclaredSession('wa720_70', { total: 600 }));
  const phone = await openPhone(account);
  await phone.tapButton(/^WA 70m/);
  await expect(phone.getByRole('group', 'Handicap: 30')).toBeVisible();

  await phone.tapButton('Add your category to see your class');
  await phone.tapButton('Save');

  await expect(phone.getText('Master Bowman')).toBeVisible();
  await expect(phone.getText('631 for Grand Master Bowman')).toBeVisible();
  await phone.saveScreenshot('session-standing');
});

test("rankings filter by club and bow, with the archer's own place", async ({
  createAccount,
  openPhone,
}) => {
  const ana = await createAccount({ displayName: 'Ana' });
  const ben = await createAccount({ displayName: 'Ben' });
  const cem = await createAccount({ displayName: 'Cem' });
  await ana.saveSession(buildPortsmouth(540));
  await ben.saveSession(buildPortsmouth(570, { bowType: 'compound' }));
  await cem.saveSession(buildPortsmouth(555));
  await (await setUpClub(ana)).addAccount(ben);
  const phone = await openPhone(ana);
  const rows = phone.getByTestId('ranking-row');

  await openPortsmouthRanking(phone);
  await expect(rows).toHaveText([
    /^1.*Ben.*95\.0%$/,
    /^2.*Cem.*92\.5%$/,
    /^3.*Ana.*90\.0%$/,
  ]);
  await expect(phone.getText('Your place: 3 of 3')).toBeVisible();
  await phone.saveScreenshot('rankings');

  await phone.selectChip('Ashdown Bowmen');
  await expect(phone.getText('Your place: 2 of 2')).toBeVisible();

  await phone.selectChip('Recurve');
  await expect(rows).toHaveText([/^1.*Ana/]);
});

test('a ranking that was seen can be read offline', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount();
  await account.saveSession(buildPortsmouth(540));
  const phone = await openPhone(account);
  await openPortsmouthRanking(phone);
  await expect(phone.getText('Your place: 1 of 1')).toBeVisible();
  await expect(phone.getByTestId('ranking-row')).toBeVisible();

  await phone.setAirplaneMode(true);
  await phone.launchApp();
  await openPortsmouthRanking(phone);

  await expect(phone.getText(/^Offline/)).toBeVisible();
  await expect(phone.getText('Your place: 1 of 1')).toBeVisible();
});
