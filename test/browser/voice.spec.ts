import { expect, test as base } from './support/fixtures';
import type { Phone } from './support/phone';
import { pressKeys, startRound } from './support/scoring';

/** A signed-in phone on the first end of a WA 70m round. */
const test = base.extend<{ phone: Phone }>({
  async phone({ openPhone, createAccount }, provideFixture) {
    const phone = await openPhone(await createAccount());
    await startRound(phone, 'WA 70m');
    await provideFixture(phone);
  },
});

async function speakFirstPhrase(phone: Phone, phrase: string) {
  await phone.tapButton('Say your scores');
  await phone.answerDialog('Allow');
  await phone.fillField('Spoken phrase', phrase);
  await phone.page.keyboard.press('Enter');
}

test('a spoken end enters all six arrows', async ({ phone }) => {
  await speakFirstPhrase(phone, 'X ten nine nine eight miss');

  await expect(phone.getByTestId('total')).toHaveText('46');
  await expect(phone.getButton('Confirm end')).toBeEnabled();
});

test('a spoken score replaces the selected arrow', async ({ phone }) => {
  await pressKeys(phone, '10 5');
  await phone.tapButton(/^Arrow 2/);

  await speakFirstPhrase(phone, 'nine');

  await expect(phone.getByTestId('total')).toHaveText('19');
});

for (const [reason, phrase] of [
  ['a word left over', 'ten please'],
  ['a value that the face lacks', 'eleven'],
  ['more arrows than the end has room for', '1099'],
] as const) {
  test(`a call with ${reason} adds nothing`, async ({ phone }) => {
    await pressKeys(phone, '7 7 7 7');

    await speakFirstPhrase(phone, phrase);

    await expect(phone.getText("Didn't catch that")).toBeVisible();
    await expect(phone.getByTestId('total')).toHaveText('28');
  });
}

test('a refused microphone shows the Settings banner and is not asked for again', async ({
  phone,
}) => {
  await phone.tapButton('Say your scores');
  await phone.answerDialog('Deny');
  await expect(phone.getButton('Enable in Settings')).toBeVisible();
  await phone.launchApp();

  await phone.tapButton('Say your scores');

  await expect(phone.getButton('Enable in Settings')).toBeVisible();
  await expect(phone.getByRole('alertdialog')).toBeHidden();
  await phone.saveScreenshot('voice-denied');
});
