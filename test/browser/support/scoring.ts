import type { Phone } from './phone';

export async function startRound(phone: Phone, roundName: string) {
  await phone.tapButton(/^New session/);
  await phone.selectChip('Official round');
  await phone.selectOption('Round', roundName);
  await phone.tapButton('Start scoring');
}

/** `labels` is a space-separated list of keys, such as "X 10 M". */
export async function pressKeys(phone: Phone, labels: string) {
  await phone.selectChip('Keypad');
  for (const name of labels.split(' ')) {
    await phone
      .getByTestId('keypad')
      .getByRole('button', { name, exact: true })
      .click();
  }
}

export async function scoreEnd(phone: Phone, labels: string) {
  await pressKeys(phone, labels);
  await phone.tapButton('Confirm end');
}

/** Page coordinates of a point on a round single-spot face; 1 is its radius and y grows up. */
export async function locateFacePoint(
  phone: Phone,
  x: number,
  y: number,
): Promise<[number, number]> {
  const box = (await phone.getByRole('img', /^Target face/).boundingBox())!;
  const radius = Math.min(box.width, box.height) / 2;
  return [
    box.x + box.width / 2 + x * radius,
    box.y + box.height / 2 - y * radius,
  ];
}

export async function tapFace(phone: Phone, x: number, y: number) {
  await phone.page.mouse.click(...(await locateFacePoint(phone, x, y)));
}

export async function finishEarly(phone: Phone) {
  await phone.tapButton('More actions');
  await phone.tapButton('Finish early');
  await phone.answerDialog('Finish');
  await phone.getButton('Confirm end').waitFor({ state: 'hidden' });
}
