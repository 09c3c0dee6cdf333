import { listSessionChanges } from '../../src/contract/sessions';
import { buildRoundSession, enterArrows, repeatLabel } from '../sessionFactory';
import { expect, test } from './support/fixtures';
import {
  locateFacePoint,
  pressKeys,
  scoreEnd,
  startRound,
  tapFace,
} from './support/scoring';

test('acceptance 1: a tap on the exact center scores X', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await expect(phone.getButton('Sign in with Google')).toBeVisible();
  await phone.saveScreenshot('sign-in');
  await phone.signIn('first-run');
  await phone.fillField('Display name', 'Test Archer');
  await phone.selectChip('18 or over');
  await phone.saveScreenshot('profile-setup');
  await phone.tapButton('Get started');
  await expect(phone.getText('No sessions yet')).toBeVisible();
  await startRound(phone, 'WA 70m');

  await tapFace(phone, 0, 0);

  await expect(phone.getButton('Arrow 1: X')).toBeVisible();
  await expect(phone.getByTestId('total')).toHaveText('10');
  await expect(phone.getByTestId('xCount')).toHaveText('1');
});

test('acceptance 2: 9, 9, 8, M, 10, X on the keypad is 46 with an average of 7.67', async ({
  openPhone,
  createAccount,
}) => {
  const phone = await openPhone(await createAccount());
  await startRound(phone, 'WA 70m');

  await pressKeys(phone, '9 9 8 M 10 X');

  await expect(phone.getByTestId('end-subtotal')).toHaveText('46');
  await expect(phone.getByTestId('average')).toHaveText('7.67');
});

test('a slide shows the magnifier above the thumb and scores where it ends', async ({
  openPhone,
  createAccount,
}) => {
  const phone = await openPhone(await createAccount());
  await startRound(phone, 'WA 70m');
  const [releaseX, releaseY] = await locateFacePoint(phone, 0.25, 0);

  await phone.page.mouse.move(...(await locateFacePoint(phone, 0, 0)));
  await phone.page.mouse.down();
  await phone.page.mouse.move(releaseX, releaseY, { steps: 4 });
  const magnifier = (await phone.getByTestId('magnifier').boundingBox())!;
  await phone.saveScreenshot('scoring-magnifier');
  await phone.page.mouse.up();

  expect(magnifier.y + magnifier.height).toBeLessThan(releaseY - 40);
  await expect(phone.getByTestId('total')).toHaveText('8');
});

test('undo removes the last arrow of the open end', async ({
  openPhone,
  createAccount,
}) => {
  const phone = await openPhone(await createAccount());
  await startRound(phone, 'Portsmouth');
  await pressKeys(phone, '9 7');

  await phone.tapButton('Undo last arrow');

  await expect(phone.getByTestId('total')).toHaveText('9');
});

test('a selected arrow is replaced by the next entry', async ({
  openPhone,
  createAccount,
}) => {
  const phone = await openPhone(await createAccount());
  await startRound(phone, 'Portsmouth');
  await pressKeys(phone, '9 7 5');

  await phone.tapButton('Arrow 2: 7');
  await pressKeys(phone, '10');

  await expect(phone.getButton('Arrow 2: 10')).toBeVisible();
  await expect(phone.getByTestId('total')).toHaveText('24');
});

test('a confirmed end cannot be undone', async ({
  openPhone,
  createAccount,
}) => {
  const phone = await openPhone(await createAccount());
  await startRound(phone, 'Portsmouth');

  await scoreEnd(phone, '7 9 8');

  await expect(
    phone.getByRole('group', 'End 1: 9, 8, 7. Subtotal 24'),
  ).toBeVisible();
  await expect(phone.getButton('Undo last arrow')).toBeDisabled();
});

test('a killed app reopens on the same arrow', async ({
  openPhone,
  createAccount,
}) => {
  const phone = await openPhone(await createAccount());
  await phone.setAirplaneMode(true);
  await startRound(phone, 'WA 70m');
  await scoreEnd(phone, 'X 10 9 9 8 7');
  await pressKeys(phone, 'X 9 8');
  await phone.saveScreenshot('scoring-keypad');

  await phone.launchApp();

  await expect(phone.getText(/^End 2 of 12/)).toBeVisible();
  await expect(phone.getButton('Arrow 3: 8')).toBeVisible();
  await expect(phone.getByTestId('total')).toHaveText('80');
});

test('the display stays awake only while scoring', async ({
  openPhone,
  createAccount,
}) => {
  const phone = await openPhone(await createAccount());
  await startRound(phone, 'Portsmouth');
  await expect(phone.page.locator('body')).toHaveAttribute('data-keep-awake');

  await phone.tapButton('Back');

  await expect(phone.page.locator('body')).not.toHaveAttribute(
    'data-keep-awake',
  );
});

test('a York has five-zone keys, hits, golds and distance totals', async ({
  openPhone,
  createAccount,
}) => {
  const account = await createAccount();
  await account.saveSession(
    enterArrows(buildRoundSession('york'), repeatLabel('7', 138)),
  );
  const phone = await openPhone(account);
  await phone.tapButton('Continue');
  await phone.selectChip('Keypad');
  await expect(phone.getByTestId('keypad').getByRole('button')).toHaveText([
    '9',
    '7',
    '5',
    '3',
    '1',
    'M',
  ]);

  await scoreEnd(phone, '7 7 7 7 7 7');

  await expect(phone.getByTestId('distance-total')).toHaveText([
    /504$/,
    /336$/,
    /168$/,
  ]);
  await expect(phone.getByTestId('total')).toHaveText('1008');
  await expect(phone.getByTestId('hitCount')).toHaveText('144');
  await expect(phone.getByTestId('goldCount')).toHaveText('0');
  await phone.saveScreenshot('scoring-complete');
});

test('a field course is scored in the order that the archer chooses', async ({
  openPhone,
  createAccount,
}) => {
  const phone = await openPhone(await createAccount());
  await startRound(phone, 'IFAA Field');

  await phone.selectOption('Which target is this?', '60 yd · IFAA field 65 cm');
  await phone.saveScreenshot('scoring-field');
  await scoreEnd(phone, '5 4 4 3');

  await expect(phone.getText(/^Target 2 of 28/)).toBeVisible();
  await expect(phone.getText('60 yd · IFAA field 65 cm')).toBeVisible();
});

test('a practice that matches several rounds asks which one it was', async ({
  openPhone,
  createAccount,
}) => {
  const account = await createAccount();
  await account.saveSession(
    enterArrows(
      buildRoundSession('hereford', { roundCode: null }),
      repeatLabel('9', 144),
    ),
  );
  const phone = await openPhone(account);
  await phone.tapButton('Continue');

  await phone.tapButton('Finish');
  await phone.tapButton('Bristol I');

  await expect(phone.getByRole('heading', 'Bristol I')).toBeVisible();
});

test('the practice form stores yards, a custom end length, several distances and a past date', async ({
  openPhone,
  createAccount,
}) => {
  const account = await createAccount();
  const phone = await openPhone(account);
  await phone.tapButton(/^New session/);
  await phone.selectChip('Practice');
  await phone.selectOption('Target face', 'WA 3D');
  await phone.fillField('Distance', '20');
  await phone.selectChip('yd');
  await phone.selectChip('Other');
  await phone.fillField('Arrows per end', '5');
  await phone.fillField('Ends', '2');
  await phone.saveScreenshot('new-session-practice');
  await phone.tapButton('Add a distance');
  await phone.getByRole('textbox', 'Distance').last().fill('15');
  await phone.fillField('Date', '2026-01-31');
  await phone.tapButton('Start scoring');
  await expect(phone.getText('End 1 of 4 · 20 yd')).toBeVisible();

  const stage = {
    faceCode: 'wa_3d',
    unit: 'yd',
    arrowsPerEnd: 5,
    plannedEnds: 2,
  };
  await expect
    .poll(
      async () =>
        (await account.call(listSessionChanges, { query: {} })).changes[0]
          ?.session,
    )
    .toMatchObject({
      shotDate: '2026-01-31',
      stages: [
        { ...stage, distance: 20 },
        { ...stage, distance: 15 },
      ],
    });
  await phone.saveScreenshot('scoring-3d');
});

test('the practice form shows an error beside an empty number of ends', async ({
  openPhone,
  createAccount,
}) => {
  const phone = await openPhone(await createAccount());
  await phone.tapButton(/^New session/);
  await phone.selectChip('Practice');
  await phone.fillField('Ends', '');

  await phone.tapButton('Start scoring');

  await expect(phone.getByRole('alert')).toHaveText('Fill this in');
});

test('sighters do not count', async ({ openPhone, createAccount }) => {
  const phone = await openPhone(await createAccount());
  await phone.tapButton(/^New session/);
  await phone.getByRole('switch', 'Start with sighters').click();
  await phone.saveScreenshot('new-session');
  await phone.tapButton('Start scoring');

  await pressKeys(phone, '9 9');
  await phone.tapButton('Confirm sighters');

  await expect(phone.getText(/^End 1 of 12/)).toBeVisible();
  await expect(phone.getByTestId('total')).toHaveText('0');
});
