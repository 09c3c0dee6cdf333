import { createBowSetup } from '../../dev/server/bowSetups';
import {
  buildEnds,
  buildRingOfTaps,
  FADING_SCORES,
  LEFT_TAPS,
} from '../groupFactory';
import {
  buildFinishedSession,
  buildRoundSession,
  enterArrows,
} from '../sessionFactory';
import { buyPro } from './support/analysis';
import { expect, test } from './support/fixtures';
import { finishEarly, scoreEnd, startRound } from './support/scoring';

test('the coach lists its findings by cost, with a sight correction and the usual average', async ({
  openPhone,
  createAccount,
}) => {
  const account = await buyPro(await createAccount());
  const bowSetupId = await createBowSetup(account, { eyeToSightCm: 90 });
  const taps = buildEnds(12, endIndex =>
    buildRingOfTaps({ x: -10 / 61, y: 0 }, endIndex < 8 ? 0.15 : 0.45),
  );
  await account.saveSession(
    buildFinishedSession('wa720_70', '8', { shotDate: '2026-06-01' }),
  );
  await account.saveSession(
    buildFinishedSession('wa720_70', taps, { bowSetupId }),
  );
  const phone = await openPhone(account);
  await phone
    .getButton(/^WA 70m/)
    .first()
    .click();

  await phone.tapButton('Ask coach');

  await expect(phone.getByTestId('finding')).toHaveText([
    /You faded late.*Drill/,
    /Your group is off centre.*10\.0 cm left.*1\.3 mm left.*Drill/,
  ]);
  await expect(phone.getByRole('group', 'Your usual: 8.00')).toBeVisible();
  await phone.saveScreenshot('coach');
});

test("a keypad session's reply can be read offline after a restart", async ({
  openPhone,
  createAccount,
}) => {
  const account = await buyPro(await createAccount());
  await account.saveSession(buildFinishedSession('wa720_70', FADING_SCORES));
  const phone = await openPhone(account, {
    viewport: { width: 320, height: 640 },
  });
  await phone.tapButton(/^WA 70m/);
  await phone.tapButton('Ask coach');
  await expect(phone.getText('You faded late')).toBeVisible();

  await phone.setAirplaneMode(true);
  await phone.launchApp();
  await phone.tapButton(/^WA 70m/);
  await phone.tapButton('Ask coach');

  await expect(phone.getText('Cost about 48 points · 70 m')).toBeVisible();
  await expect(
    phone.getText(
      'You averaged 7.00 an arrow in the last 4 ends, and 9.00 before that.',
    ),
  ).toBeVisible();
  await expect(phone.getText(/^Offline\./)).toBeVisible();
  await phone.saveScreenshot('coach-offline-320');
});

test('the coach says that one end is too little data', async ({
  openPhone,
  createAccount,
}) => {
  const phone = await openPhone(await buyPro(await createAccount()));
  await startRound(phone, 'WA 70m');
  await scoreEnd(phone, 'X 10 9 9 8 7');
  await finishEarly(phone);

  await phone.tapButton('Ask coach');

  await expect(phone.getText('Too little to go on')).toBeVisible();
});

test('the coach and sight advice open the Paywall on the free tier', async ({
  openPhone,
  createAccount,
}) => {
  const account = await createAccount();
  await account.saveSession(buildFinishedSession('wa720_70', LEFT_TAPS));
  const phone = await openPhone(account);
  await phone.tapButton(/^WA 70m/);

  for (const name of ['Ask coach', 'Sight advice']) {
    await phone.tapButton(name);
    await expect(phone.getByRole('heading', 'Linecutter Pro')).toBeVisible();
    await phone.tapButton('Back');
  }
});

test('sight advice between ends works offline, and is not repeated after the move', async ({
  openPhone,
  createAccount,
}) => {
  const account = await buyPro(await createAccount());
  const taps = buildEnds(2, () => buildRingOfTaps({ x: -10 / 61, y: -7 / 61 }));
  await account.saveSession(enterArrows(buildRoundSession('wa720_70'), taps));
  const phone = await openPhone(account);
  await phone.tapButton('Continue');
  await phone.setAirplaneMode(true);

  await phone.tapButton('More actions');
  await phone.tapButton('Sight advice');

  await expect(phone.getText('1.3 mm left')).toBeVisible();
  await expect(phone.getText('0.9 mm down')).toBeVisible();
  await phone.saveScreenshot('sight-advice');
  await phone.tapButton("I've moved my sight");
  await phone.tapButton('More actions');
  await phone.tapButton('Sight advice');
  await expect(phone.getText(/since your last adjustment/)).toBeVisible();
});

test('sight advice says to leave a group whose offset could be chance', async ({
  openPhone,
  createAccount,
}) => {
  const account = await buyPro(await createAccount());
  await account.saveSession(
    buildFinishedSession('wa720_70', buildRingOfTaps({ x: 0.05, y: 0 }, 0.2)),
  );
  const phone = await openPhone(account);
  await phone.tapButton(/^WA 70m/);

  await phone.tapButton('Sight advice');

  await expect(phone.getText('Leave it')).toBeVisible();
});

test('a barebow archer is told to aim away from the group', async ({
  openPhone,
  createAccount,
}) => {
  const account = await buyPro(await createAccount());
  await account.saveSession(
    buildFinishedSession('wa720_50_b', LEFT_TAPS, { bowType: 'barebow' }),
  );
  const phone = await openPhone(account);
  await phone.tapButton(/^WA 50m/);

  await phone.tapButton('Aiming advice');

  await expect(phone.getText('Move your point of aim')).toBeVisible();
  await expect(phone.getText('10.0 cm right')).toBeVisible();
});
