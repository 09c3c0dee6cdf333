import { listSessionChanges } from '../../src/contract/sessions';
import { buildMyTargetsFile, buildMyTargetsRows } from '../myTargetsFile';
import { repeatLabel } from '../sessionFactory';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import { chooseTextFile, openTransfer } from './support/transfer';

const PORTSMOUTH_FILE = buildMyTargetsFile(
  buildMyTargetsRows(repeatLabel('X 9 8', 20), {
    roundName: 'Portsmouth',
    bow: '68" Hoyt',
    x: '5.0E-4',
    y: '0.125',
  }),
);

async function previewFile(phone: Phone, text: string) {
  await openTransfer(phone);
  await phone.tapButton(/^Import scores/);
  await chooseTextFile(phone, 'scores.csv', text);
}

test('a MyTargets export is previewed, imported and synced with its positions', async ({
  openPhone,
  createAccount,
}) => {
  const account = await createAccount();
  const phone = await openPhone(account);
  await previewFile(phone, PORTSMOUTH_FILE);
  await expect(phone.getByTestId('counts')).toContainText(
    '1Sessions60Arrows540Points',
  );
  await phone.selectOption('Bow “68" Hoyt”', 'Barebow');
  await phone.tapButton('Import 1 session');

  await expect(
    phone.getButton(/^Portsmouth.*4 Nov 2022 · Barebow.*540$/),
  ).toBeVisible();
  await expect
    .poll(async () => {
      const { changes } = await account.call(listSessionChanges, { query: {} });
      return changes[0]?.session?.ends[0]?.arrows[0];
    })
    .toMatchObject({ value: 10, isX: true, x: 0.0005, y: -0.125 });
});

test('importing a file twice adds nothing', async ({
  openPhone,
  createAccount,
}) => {
  const phone = await openPhone(await createAccount());
  await previewFile(phone, PORTSMOUTH_FILE);
  await phone.tapButton('Import 1 session');
  await previewFile(phone, PORTSMOUTH_FILE);

  await expect(
    phone.getText('1 session is already here and stays as it is.'),
  ).toBeVisible();
  await expect(phone.getButton(/^Import \d/)).toBeHidden();
});

test('a spreadsheet is imported after the archer settles its dates and matches a round', async ({
  openPhone,
  createAccount,
}) => {
  const phone = await openPhone(await createAccount());
  await previewFile(
    phone,
    'Indoor scores\nDate;Round;Score\n03/04/2024;Pompey;548\n10/04/2024;WA 18m;521\n11/04/2024;WA 18m;DNF\n',
  );
  await expect(phone.getText("“DNF” isn't a score.")).toBeVisible();
  await expect(phone.getButton('Import 2 sessions')).toBeDisabled();
  await phone.saveScreenshot('transfer-preview');

  await phone.selectChip('3 Apr 2024');
  await phone.tapButton(/^Pompey/);
  await phone.getByRole('searchbox').fill('Portsmouth');
  await phone.getText('Portsmouth').click();
  await phone.tapButton('Import 2 sessions');

  await expect(phone.getButton(/^Portsmouth.*3 Apr 2024.*548$/)).toBeVisible();
});

test('a cut-off file is refused with its cause and adds nothing', async ({
  openPhone,
  createAccount,
}) => {
  const phone = await openPhone(await createAccount());
  await previewFile(phone, PORTSMOUTH_FILE.slice(0, -30));

  await expect(phone.getText(/^The file is cut off at line 61/)).toBeVisible();
  await phone.saveScreenshot('transfer-cut-off');
  await phone.launchApp();
  await expect(phone.getText('No sessions yet')).toBeVisible();
});

async function enterPaperScore(phone: Phone, total: string) {
  await phone.tapButton(/^New session/);
  await phone.tapButton(/^Enter a paper score/);
  await phone.selectOption('Round', 'WA 70m');
  await phone.fillField('Score', total);
  await phone.fillField('Date', '2026-06-13');
  await phone.tapButton('Save');
}

test('a paper score becomes a personal best with a handicap', async ({
  openPhone,
  createAccount,
}) => {
  const phone = await openPhone(await createAccount());
  await enterPaperScore(phone, '600');
  await expect(phone.getButton(/^WA 70m.*13 Jun.*600$/)).toBeVisible();

  await phone.openTab('Stats');
  await phone.tapButton(/^Personal bests/);
  await expect(phone.getButton(/^WA 70m.*Handicap 30.*600/)).toBeVisible();
});

test("a paper score above the round's maximum is refused", async ({
  openPhone,
  createAccount,
}) => {
  const phone = await openPhone(await createAccount());
  await enterPaperScore(phone, '721');

  await expect(phone.getText('Enter 720 or less')).toBeVisible();
  await phone.saveScreenshot('transfer-paper');
});
