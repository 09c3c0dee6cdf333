import sharp from 'sharp';
import { simulateSession } from '../../dev/demo/simulateSession';
import { toCalendarDate } from '../../src/i18n/formatters';
import { buildFinishedSession } from '../sessionFactory';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

async function exportCard(phone: Phone, name: string) {
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tapButton('Share'),
  ]);
  const filePath = `build/screenshots/card-${name}.png`;
  await download.saveAs(filePath);
  return sharp(filePath);
}

test('every kind of card exports as a 1080 px PNG in both themes', async ({
  openPhone,
  createAccount,
}) => {
  const account = await createAccount({
    displayName: '대한민국 예천군청 양궁 선수단 김하늘별님구름햇님',
  });
  await account.saveSession(
    simulateSession({
      roundCode: 'wa1440_90',
      bowType: 'recurve',
      date: new Date(),
      spread: 0.17,
      seed: 1,
    }),
  );
  const phone = await openPhone(account);
  await phone.tapButton(/^WA 1440/);
  await phone.tapButton('Share card');

  for (const theme of ['Dark', 'Light']) {
    await phone.selectChip(theme);
    for (const kind of ['Score', 'Target', 'Scoresheet', 'Badge', 'Minimal']) {
      await phone.selectChip(kind);
      const image = await exportCard(phone, `${theme}-${kind}`);
      expect(await image.metadata()).toMatchObject({
        format: 'png',
        width: 1080,
        height: 1350,
      });
    }
  }
});

test("the user's photo is the exported card's background", async ({
  openPhone,
  createAccount,
}) => {
  const account = await createAccount();
  await account.saveSession(buildFinishedSession('portsmouth', '9'));
  const buffer = await sharp({
    create: { width: 8, height: 8, channels: 3, background: 'lime' },
  })
    .png()
    .toBuffer();
  const phone = await openPhone(account);
  await phone.tapButton(/^Portsmouth/);
  await phone.tapButton('Share card');

  await phone.pickFile(
    { name: 'green.png', mimeType: 'image/png', buffer },
    () =>
      phone.tapButton('Use my photo').then(() => phone.answerDialog('Allow')),
  );
  await phone
    .getByRole('group', 'Card preview')
    .locator('img')
    .waitFor({ state: 'attached' });

  const { dominant } = await (await exportCard(phone, 'photo')).stats();
  expect(dominant.g).toBeGreaterThan(dominant.r + dominant.b + 40);
});

test('a card is posted as a story', async ({
  openPhone,
  createAccount,
  server,
}) => {
  const account = await createAccount();
  await account.saveSession(buildFinishedSession('portsmouth', '9'));
  const phone = await openPhone(account);
  await phone.tapButton(/^Portsmouth/);
  await phone.tapButton('Share card');

  await phone.tapButton('Post as story');
  await phone.tapButton('Share story');
  await phone.tapButton('Accept and continue');

  await expect
    .poll(() => server.db.selectFrom('stories').select('userId').execute())
    .toEqual([{ userId: account.userId }]);
});

test("a season card shows the period's arrows and best scores", async ({
  openPhone,
  createAccount,
}) => {
  const account = await createAccount();
  const shotDate = toCalendarDate(new Date(Date.now() - 3 * 86_400_000));
  await account.saveSession(
    buildFinishedSession('portsmouth', '9', { shotDate }),
  );
  await account.saveSession(
    buildFinishedSession('portsmouth', '8', { shotDate }),
  );
  const phone = await openPhone(account);
  await expect(phone.getButton(/^Portsmouth/)).toHaveCount(2);
  await phone.openTab('Stats');

  await phone.tapButton('Season card');

  await expect(phone.getByRole('group', 'Card preview')).toContainText(
    /120Arrows2Sessions2Rounds540Portsmouth/,
  );
  await phone.saveScreenshot('share-card');
});
