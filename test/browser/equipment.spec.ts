import { createBowSetup } from '../../dev/server/bowSetups';
import { listBowSetups } from '../../src/contract/equipment';
import { buildPracticeSession, buildStage } from '../sessionFactory';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import { scoreEnd, tapFace } from './support/scoring';

async function openEquipment(phone: Phone) {
  await phone.openTab('Profile');
  await phone.tapButton('Settings');
  await phone.tapButton('Bows and arrows');
}

async function addSightMark(phone: Phone, distance: string, reading: string) {
  await phone.tapButton('Add a sight mark');
  await phone.fillField('Distance', distance);
  await phone.fillField('Mark', reading);
  await phone.tapButton('Save');
}

test('a set-up and its marks made offline give estimates, and sync on reconnect', async ({
  openPhone,
  createAccount,
}) => {
  const account = await createAccount();
  const phone = await openPhone(account);
  await openEquipment(phone);
  await phone.setAirplaneMode(true);

  await phone.tapButton('Add a set-up');
  await phone.fillField('Name', 'Field bow');
  await phone.fillField('Shaft diameter (mm)', '5,5');
  await phone.tapButton('Save');
  await addSightMark(phone, '30', '3');
  await addSightMark(phone, '50', '6');

  await expect(phone.getButton('Estimated mark for 40 m: 4.50')).toBeVisible();
  await phone.saveScreenshot('bow-setup');
  await phone.setAirplaneMode(false);
  await expect
    .poll(() => account.call(listBowSetups))
    .toMatchObject({
      setups: [
        {
          name: 'Field bow',
          shaftMm: 5.5,
          sightMarks: [{ reading: 3 }, { reading: 6 }],
        },
      ],
    });
});

test('an eye-to-sight distance typed in meters is refused until it is corrected', async ({
  openPhone,
  createAccount,
}) => {
  const account = await createAccount();
  await createBowSetup(account);
  const phone = await openPhone(account);
  await openEquipment(phone);
  await phone.tapButton(/^Outdoor recurve/);
  await phone.tapButton('Edit set-up');

  await phone.fillField('Eye to sight (cm)', '0.9');
  await phone.tapButton('Save');
  await expect(phone.getText('This is too small')).toBeVisible();
  await phone.saveScreenshot('bow-setup-form');
  await phone.fillField('Eye to sight (cm)', '90');
  await phone.tapButton('Save');

  await expect(phone.getText('Recurve · 90 cm eye to sight')).toBeVisible();
});

test('deleting a mark takes its estimates with it', async ({
  openPhone,
  createAccount,
}) => {
  const account = await createAccount();
  await createBowSetup(account, {}, { 30: 3, 50: 6 });
  const phone = await openPhone(account);
  await openEquipment(phone);
  await phone.tapButton(/^Outdoor recurve/);

  await phone.tapButton('Sight mark for 50 m: 6.00');
  await phone.saveScreenshot('sight-mark');
  await phone.tapButton('Delete mark');
  await phone.answerDialog('Delete');

  await expect(phone.getButton(/mark for/)).toHaveText(['30 m3.00']);
});

test('a deleted set-up leaves the list and the server', async ({
  openPhone,
  createAccount,
}) => {
  const account = await createAccount();
  await createBowSetup(account);
  const phone = await openPhone(account);
  await openEquipment(phone);
  await phone.tapButton(/^Outdoor recurve/);

  await phone.tapButton('Delete set-up');
  await phone.answerDialog('Delete');

  await expect(phone.getText('No set-ups yet')).toBeVisible();
  await expect.poll(() => account.call(listBowSetups)).toEqual({ setups: [] });
});

test("a tap 24 mm out on a 40 cm face is a 10 with the chosen set-up's 9.3 mm shaft", async ({
  openPhone,
  createAccount,
}) => {
  const account = await createAccount();
  await createBowSetup(account, { shaftMm: 5.5 });
  await createBowSetup(account, { name: 'Wide shafts', shaftMm: 9.3 });
  const phone = await openPhone(account);
  await phone.tapButton(/^New session/);
  await phone.selectOption('Round', 'WA 18m');
  await phone.selectOption('Set-up', 'Wide shafts');
  await phone.tapButton('Start scoring');

  await tapFace(phone, 24 / 200, 0);

  await expect(phone.getByTestId('total')).toHaveText('10');
});

test('Scoring shows the sight mark, and the estimate when the distance changes', async ({
  openPhone,
  createAccount,
}) => {
  const account = await createAccount();
  const bowSetupId = await createBowSetup(account, {}, { 30: 3, 50: 6 });
  const stages = [50, 40].map(distance =>
    buildStage({ distance, plannedEnds: 1 }),
  );
  await account.saveSession(buildPracticeSession(stages, { bowSetupId }));
  const phone = await openPhone(account, {
    viewport: { width: 320, height: 568 },
  });
  await phone.tapButton('Continue');
  await expect(phone.getText(/50 m.* Mark 6\.00$/)).toBeVisible();

  await scoreEnd(phone, '9 9 9 9 9 9');

  const announcement = phone.getText('Estimated mark for 40 m: 4.50');
  await expect(announcement).toBeVisible();
  await expect(announcement).toBeHidden();
  await expect(phone.getText(/40 m.* Estimated mark 4\.50$/)).toBeVisible();
  await phone.saveScreenshot('scoring-sight-mark-320');
});
