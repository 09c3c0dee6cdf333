import type { AccountClient } from '../../dev/server/apiClient';
import { billMembers } from '../../src/contract/clubDues';
import { importMembers } from '../../src/contract/clubMembers';
import { buildNumberedMembers } from '../clubFactory';
import {
  expect,
  expectFigures,
  readSharedText,
  tapMenuAction,
  test,
} from './support/club';

test('90 members at £95 and 30 at £45 bill £9,900, and a £40 payment leaves £55 and £9,860 owed', async ({
  club,
  openClubTab,
}) => {
  const members = [
    ...buildNumberedMembers('Archer', 89),
    ...buildNumberedMembers('Junior', 30, { teamName: 'Juniors' }),
  ];
  await club.owner.call(importMembers, {
    params: club.params,
    body: { members, isPreview: false },
  });
  const phone = await openClubTab(club.owner);

  await phone.tapButton(/^Dues/);
  await phone.tapButton('Bill everyone');
  await phone.fillField('Standard amount (GBP)', '95');
  await phone.fillField('Juniors', '45');
  await expectFigures(phone, { Members: '120', Total: '£9,900' });
  await phone.saveScreenshot('club-bill');
  await phone.tapButton('Create bills');
  await expectFigures(phone, { Billed: '£9,900' });
  await phone.tapButton(/^Archer 01/);
  await phone.tapButton(/Unpaid$/);
  await phone.tapButton('Record a part payment');
  await phone.fillField('Amount (GBP)', '40');
  await phone.saveScreenshot('club-payment');
  await phone.tapButton('Save');

  await expectFigures(phone, { Owed: '£55' });
  await phone.tapButton('Back');
  await expectFigures(phone, { Billed: '£9,900', Paid: '£40', Owed: '£9,860' });
});

test.describe('with everyone billed £95', () => {
  let athlete: AccountClient;

  test.beforeEach(async ({ club, createAccount }) => {
    athlete = await createAccount({ displayName: 'Maya Okafor' });
    await club.addAccount(athlete);
    await club.addUnlinkedMember('=1+2');
    await club.owner.call(billMembers, {
      params: { ...club.params, period: '2026-09' },
      body: { amount: 9500, teamAmounts: [] },
    });
  });

  test('a bill toggled offline syncs and is logged', async ({
    club,
    openClubTab,
  }) => {
    const phone = await openClubTab(club.owner);
    await phone.tapButton(/^Dues/);
    const toggle = phone.getByRole(
      'checkbox',
      'Maya Okafor paid for September 2026',
    );
    await expect(toggle).not.toBeChecked();

    await phone.setAirplaneMode(true);
    await toggle.click();
    await expect(toggle).toBeChecked();
    await phone.setAirplaneMode(false);

    await expectFigures(phone, { Paid: '£95', Owed: '£190' });
    await tapMenuAction(phone, 'Record of changes');
    await expect(phone.getText('Marked as paid')).toBeVisible();
  });

  test('unpaid bills can be withdrawn', async ({ club, openClubTab }) => {
    const phone = await openClubTab(club.owner);
    await phone.tapButton('Dues £285 owed');

    await tapMenuAction(phone, 'Withdraw unpaid bills');
    await phone.tapButton('September 2026');
    await phone.answerDialog('Withdraw');

    await expect(phone.getText('No bills yet')).toBeVisible();
  });

  test('the export keeps a name that starts with = as text', async ({
    club,
    openClubTab,
  }) => {
    const phone = await openClubTab(club.owner);
    await phone.tapButton(/^Dues/);

    const csv = await readSharedText(phone, () =>
      tapMenuAction(phone, 'Export as CSV'),
    );

    expect(csv).toContain(`\r\n"'=1+2",,,,2026-09,95,0,95,GBP\r\n`);
  });

  test('a member sees only their own dues and cannot change them', async ({
    openClubTab,
  }) => {
    const phone = await openClubTab(athlete);

    await phone.tapButton('Dues £95 owed');

    await expectFigures(phone, { Billed: '£95', Owed: '£95' });
    await expect(phone.getText('September 2026')).toBeVisible();
    await expect(phone.getButton(/September 2026/)).toBeHidden();
  });
});
