import { randomUUID } from 'node:crypto';
import { simulateSession } from '../../dev/demo/simulateSession';
import { getSession } from '../../src/contract/sessions';
import { buildEnds, buildRingOfTaps } from '../groupFactory';
import {
  buildDeclaredSession,
  buildFinishedSession,
  buildPracticeSession,
  buildStage,
  enterArrows,
} from '../sessionFactory';
import { finishSession } from '../../src/archery/sessionEditing';
import { buyPro } from './support/analysis';
import { expect, test } from './support/fixtures';

test('a tapped round shows its heatmap and end chart', async ({
  openPhone,
  createAccount,
}) => {
  const account = await buyPro(await createAccount());
  await account.saveSession(
    simulateSession({
      roundCode: 'wa720_70',
      bowType: 'recurve',
      date: new Date(),
      spread: 0.13,
      offset: { x: -0.08, y: -0.04 },
      seed: 7,
    }),
  );
  const phone = await openPhone(account);

  await phone.tapButton(/^WA 70m/);

  await expect(
    phone.getByRole('img', /^Heatmap/).locator('canvas'),
  ).toBeVisible();
  await expect(phone.getText('72 arrows placed')).toBeVisible();
  await expect(phone.getByRole('img', /^Score of each end/)).toBeVisible();
  await phone.saveScreenshot('session-detail');
});

test('each distance has its own group center in cm, on the free tier too', async ({
  openPhone,
  createAccount,
}) => {
  const account = await createAccount();
  await account.saveSession(
    buildFinishedSession('york', [
      ...buildEnds(12, () => buildRingOfTaps({ x: -0.1, y: -0.2 }, 0.3)),
      ...buildEnds(8, () => buildRingOfTaps({ x: 0, y: 0.1 })),
    ]),
  );
  const phone = await openPhone(account, {
    viewport: { width: 320, height: 640 },
  });
  await phone.tapButton(/^York/);
  await expect(
    phone.getByRole('group', 'Group centre: 6.1 cm left, 12.2 cm low'),
  ).toBeVisible();
  await expect(phone.getByRole('group', 'Mean radius: 18.3 cm')).toBeVisible();
  await phone.saveScreenshot('session-detail-york-320');

  await phone.selectChip('80 yd');

  await expect(
    phone.getByRole('group', 'Group centre: 6.1 cm high'),
  ).toBeVisible();
});

test('two positioned arrows are not enough for a heatmap', async ({
  openPhone,
  createAccount,
}) => {
  const account = await createAccount();
  await account.saveSession(
    buildFinishedSession('portsmouth', [{ x: 0, y: 0 }, { x: 0.1, y: 0 }, '9']),
  );
  const phone = await openPhone(account);

  await phone.tapButton(/^Portsmouth/);

  await expect(phone.getText('Not enough positioned arrows')).toBeVisible();
});

test('ends of 27 and 24 give two bars, their distribution and their statistics', async ({
  openPhone,
  createAccount,
}) => {
  const account = await buyPro(await createAccount());
  await account.saveSession(
    buildFinishedSession('portsmouth', '10 9 8 9 8 7'.split(' ')),
  );
  const phone = await openPhone(account);
  await phone.tapButton(/^Portsmouth/);

  await phone.tapButton('Heatmap');
  await phone.tapButton('Distribution');
  await phone.tapButton('Statistics');

  await expect(phone.getText('Not enough positioned arrows')).toBeHidden();
  await expect(
    phone.getByRole('img', 'Score of each end: 27, 24'),
  ).toBeVisible();
  await expect(
    phone.getByRole('img', /10: 1, 9: 2, 8: 2, 7: 1, 6: 0/),
  ).toBeVisible();
  await expect(phone.getByRole('group', 'Average end: 25.5')).toBeVisible();
  await phone.saveScreenshot('session-detail-charts');
});

test('the free tier gets no end chart or distribution', async ({
  openPhone,
  createAccount,
}) => {
  const account = await createAccount();
  await account.saveSession(buildFinishedSession('portsmouth', '9'));
  const phone = await openPhone(account);

  await phone.tapButton(/^Portsmouth/);
  await phone.tapButton('Distribution');

  await expect(phone.getButton('Unlock with Pro')).toHaveCount(2);
  await expect(phone.getByRole('img', /each (end|score)/)).toHaveCount(0);
});

test('a note typed offline survives a restart and syncs', async ({
  openPhone,
  createAccount,
}) => {
  const account = await createAccount();
  const session = buildFinishedSession('portsmouth', '9');
  await account.saveSession(session);
  const phone = await openPhone(account);
  await phone.tapButton(/^Portsmouth/);
  await phone.setAirplaneMode(true);

  await phone.getByRole('textbox', 'Notes').pressSequentially('New string');
  // The Train list under this screen shows the save while the field still has focus.
  await expect(phone.page.getByTestId('sync-indicator')).toBeAttached();
  await phone.launchApp();

  await phone.tapButton(/^Portsmouth/);
  await expect(phone.getByRole('textbox', 'Notes')).toHaveValue('New string');
  await phone.setAirplaneMode(false);
  await expect
    .poll(() => account.call(getSession, { params: { id: session.id } }))
    .toMatchObject({ notes: 'New string' });
});

test('a paper score shows its total and notes, and no analysis', async ({
  openPhone,
  createAccount,
}) => {
  const account = await buyPro(await createAccount());
  await account.saveSession(
    buildDeclaredSession(
      'york',
      { total: 1008, hitCount: 144 },
      { notes: 'County shoot' },
    ),
  );
  const phone = await openPhone(account);

  await phone.tapButton(/^York/);

  await expect(phone.getByTestId('total')).toHaveText('1008');
  await expect(phone.getText(/saved as a total/)).toBeVisible();
  await expect(phone.getByRole('textbox', 'Notes')).toHaveValue('County shoot');
  await expect(
    phone.getButton(/^(Heatmap|Score sheet|Ask coach)$/),
  ).toHaveCount(0);
  await phone.saveScreenshot('session-detail-paper');
});

test("a guest's hit-or-miss card counts hits and misses", async ({
  openPhone,
  createAccount,
}) => {
  const account = await buyPro(await createAccount());
  const card = buildPracticeSession(
    [buildStage({ faceCode: 'puta', distance: 60, plannedEnds: 1 })],
    {
      bowType: 'traditional',
      origin: 'guest',
      guest: { name: 'Deniz', hostSessionId: randomUUID() },
    },
  );
  const arrows = [
    ...buildRingOfTaps({ x: 0, y: 0 }, 0.2).slice(0, 4),
    'Miss',
    'Miss',
  ];
  await account.saveSession(
    finishSession(enterArrows(card, arrows), card.startedAt),
  );
  const phone = await openPhone(account);

  await phone.tapButton(/^Practice, 60 m/);
  await phone.tapButton('Distribution');

  await expect(phone.getText(/Traditional · Guest: Deniz$/)).toBeVisible();
  await expect(phone.getByRole('img', /Hit: 4, Miss: 2$/)).toBeVisible();
  await phone.saveScreenshot('session-detail-puta');
});

test('a course has a heatmap for each target', async ({
  openPhone,
  createAccount,
}) => {
  const account = await buyPro(await createAccount());
  await account.saveSession(
    simulateSession({
      roundCode: 'wa_field_24_blue_marked',
      bowType: 'barebow',
      date: new Date(),
      spread: 0.25,
      seed: 3,
    }),
  );
  const phone = await openPhone(account);

  await phone.tapButton(/^WA Field/);

  await expect(phone.getButton(/^Distance and face: /)).toBeVisible();
  await expect(phone.getText('6 arrows placed')).toBeVisible();
  await phone.saveScreenshot('session-detail-course');
});
