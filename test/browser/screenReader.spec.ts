import type { Locator } from '@playwright/test';
import { expect, test } from './support/fixtures';

/** As a screen reader does: by role and name, without a pointer. */
function activateControl(control: Locator) {
  return control.press('Enter');
}

test('a round is scored and read back through roles and names alone', async ({
  openPhone,
  createAccount,
}) => {
  const phone = await openPhone(await createAccount());
  await activateControl(phone.getButton(/^New session/));
  await activateControl(phone.getButton(/^Round: /));
  await phone.getByRole('searchbox').fill('Bray I');
  await activateControl(phone.getButton(/^Bray I 30 arrows/));
  await activateControl(phone.getButton('Start scoring'));
  await expect(phone.getByRole('img', /Use the keypad/)).toBeVisible();
  await activateControl(phone.getByRole('radio', 'Keypad'));

  for (let endNumber = 1; endNumber <= 10; endNumber++) {
    for (const score of ['10', '9', '7']) {
      await activateControl(phone.getButton(score));
    }
    await expect(phone.getButton('Arrow 3: 7')).toBeVisible();
    await activateControl(phone.getButton('Confirm end'));
    await expect(
      phone.getByRole('group', `End ${endNumber}: 10, 9, 7. Subtotal 26`),
    ).toBeVisible();
  }
  await activateControl(phone.getButton('Finish'));

  await expect(phone.getButton('Ask coach')).toBeVisible();
  await expect(phone.getByRole('group', 'Total 260 out of 300')).toBeVisible();
});
