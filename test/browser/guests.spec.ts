import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import { pressKeys, scoreEnd } from './support/scoring';
import { readSharedFile } from './support/transfer';

async function addFriend(
  phone: Phone,
  name: string,
  bow = 'Recurve',
  face?: string,
) {
  await phone.tapButton(/^Score for a friend/);
  await phone.fillField('Name', name);
  await phone
    .getByRole('dialog', 'Friend')
    .getByRole('radio', { name: bow })
    .click();
  if (face) {
    await phone
      .getByRole('dialog', 'Friend')
      .getByRole('button', { name: /^Target face/ })
      .click();
    await phone
      .getByRole('dialog', 'Target face')
      .getByText(face, { exact: true })
      .click();
    await phone.saveScreenshot('guests-form');
  }
  await phone.tapButton('Done');
}

async function startPortsmouthForFour(phone: Phone) {
  await phone.tapButton(/^New session/);
  await phone.selectOption('Round', 'Portsmouth');
  await addFriend(phone, 'Bo', 'Compound', 'WA 60 cm, three-spot, compound');
  await addFriend(phone, 'Annabelle-Marie');
  await addFriend(phone, 'Cy', 'Barebow');
  await expect(phone.getButton(/^Score for a friend/)).toBeHidden();
  await phone.saveScreenshot('guests-setup');
  await phone.tapButton('Start scoring');
}

/** The owner scores 42 and Bo 60. */
async function finishPracticeWithFriend(phone: Phone) {
  await phone.tapButton(/^New session/);
  await phone.selectChip('Practice');
  await phone.fillField('Ends', '1');
  await addFriend(phone, 'Bo', 'Compound');
  await phone.tapButton('Start scoring');
  await scoreEnd(phone, '7 7 7 7 7 7');
  await scoreEnd(phone, 'X X X 10 10 10');
  await phone.tapButton('Finish');
  await expect(phone.getButton('Finish')).toBeHidden();
  await phone.tapButton('Back');
}

function getCurrentArcher(phone: Phone) {
  return phone.page.getByRole('tab', { selected: true });
}

test('four archers are scored in turn, each on their own face', async ({
  openPhone,
  createAccount,
}) => {
  const phone = await openPhone(await createAccount(), {
    viewport: { width: 320, height: 568 },
  });
  await startPortsmouthForFour(phone);

  await scoreEnd(phone, '9 9 8');
  await expect(phone.getByTestId('keypad').getByRole('button')).toHaveText([
    '10',
    '9',
    '8',
    '7',
    '6',
    'M',
  ]);
  await scoreEnd(phone, '10 10 9');
  await scoreEnd(phone, '8 7 5');
  await scoreEnd(phone, '6 3 M');

  await expect(phone.getByRole('tab')).toHaveText([
    'Me26',
    'Bo29',
    'Annabelle-Marie20',
    'Cy9',
  ]);
  await expect(getCurrentArcher(phone)).toHaveText('Me26');
  await phone.saveScreenshot('guests-scoring-small');
});

test('a killed app reopens on the same archer and arrow', async ({
  openPhone,
  createAccount,
}) => {
  const phone = await openPhone(await createAccount());
  await startPortsmouthForFour(phone);
  await scoreEnd(phone, '9 9 8');
  await pressKeys(phone, '10 9');

  await phone.launchApp();

  await expect(getCurrentArcher(phone)).toHaveText('Bo19');
  await phone.saveScreenshot('guests-scoring');
  await scoreEnd(phone, '9');
  await expect(getCurrentArcher(phone)).toHaveText('Annabelle-Marie0');
});

test("a friend's card is shared under their own name", async ({
  openPhone,
  createAccount,
}) => {
  const phone = await openPhone(await createAccount());
  await finishPracticeWithFriend(phone);

  await phone.tapButton(/Bo · Today.*60$/);
  await phone.tapButton('More actions');
  await phone.tapButton('Printable score sheet');
  const html = await readSharedFile(phone, 'Print or share as PDF');

  expect(html.replace(/<[^>]*>/g, '')).toMatch(/BoCompound.*Grand total60663/);
});

test("a friend's card touches neither the owner's statistics nor the free limit", async ({
  openPhone,
  createAccount,
}) => {
  const phone = await openPhone(await createAccount());
  await finishPracticeWithFriend(phone);

  await expect(phone.getButton(/^New session/)).toContainText('9 of 10 left');
  await phone.openTab('Stats');
  await expect(phone.getText('Scored: 6')).toBeVisible();
});
