import sharp from 'sharp';
import labels from '../scanPhotos/labels.json';
import { expect, test as base } from './support/fixtures';
import type { Phone, PhoneOptions } from './support/phone';
import { pressKeys, startRound } from './support/scoring';

/** A rendered 60 cm face with X, 9, 9, 8, 7 and 5. */
const WA60_PHOTO = 'test/scanPhotos/wa60.jpg';
const EMPTY_PHOTO = 'test/scanPhotos/empty.jpg';
/** Starts with ends of six on a 60 cm face. */
const WA60_ROUND = 'WA 1440 (VI)';
const PHOTO_SIDE = 1200;
const findTip = (score: number) =>
  labels.photos[0]!.arrows.find(arrow => arrow.score === score)!;

const test = base.extend<{
  openRound(name?: string, options?: PhoneOptions): Promise<Phone>;
}>({
  openRound: ({ openPhone, createAccount }, provideFixture) =>
    provideFixture(async (name = WA60_ROUND, options) => {
      const phone = await openPhone(await createAccount(), options);
      await startRound(phone, name);
      return phone;
    }),
});

async function takeFirstPhoto(
  phone: Phone,
  file: Parameters<Phone['pickFile']>[0],
) {
  await phone.tapButton('Scan target');
  await phone.tapButton('Take photo');
  await phone.pickFile(file, () => phone.answerDialog('Allow'));
}

async function scanFirstPhoto(
  phone: Phone,
  file: Parameters<Phone['pickFile']>[0],
) {
  await takeFirstPhoto(phone, file);
  await phone.getByRole('img', 'Photo of the target').waitFor();
}

async function locatePixel(
  phone: Phone,
  { x, y }: { x: number; y: number },
): Promise<[number, number]> {
  const box = (await phone.getByTestId('scanPhoto').first().boundingBox())!;
  return [
    box.x + (x / PHOTO_SIDE) * box.width,
    box.y + (y / PHOTO_SIDE) * box.height,
  ];
}

/** Leaves the button pressed. */
async function startDrag(
  phone: Phone,
  from: { x: number; y: number },
  to: { x: number; y: number },
) {
  await phone.page.mouse.move(...(await locatePixel(phone, from)));
  await phone.page.mouse.down();
  await phone.page.mouse.move(...(await locatePixel(phone, to)), { steps: 6 });
}

test('the real model scans a rendered photo into the end', async ({
  openRound,
}) => {
  const phone = await openRound('Vegas 300 Triple');
  await scanFirstPhoto(phone, 'test/scanPhotos/vegas.jpg');
  await phone.saveScreenshot('scan-review');

  await phone.tapButton('Add 3 arrows');

  await expect(phone.getByTestId('total')).toHaveText('27');
  await expect(phone.getByTestId('xCount')).toHaveText('1');
  await expect(phone.getButton('Confirm end')).toBeEnabled();
});

test('with more marks than the end has room for, the archer chooses', async ({
  openRound,
}) => {
  const phone = await openRound(WA60_ROUND, {
    viewport: { width: 320, height: 568 },
  });
  await pressKeys(phone, '9 9');
  await scanFirstPhoto(phone, WA60_PHOTO);
  await expect(phone.getText(/^2 marks too many/)).toBeVisible();
  await expect(phone.getButton('Add 6 arrows')).toBeDisabled();
  await phone.saveScreenshot('scan-too-many');

  for (const score of [9, 9]) {
    await phone.selectChip(`Mark 2: ${score}`);
    await phone.tapButton('Delete mark');
  }
  await phone.tapButton('Add 4 arrows');

  await expect(phone.getByTestId('total')).toHaveText('48');
});

test('a dragged mark is magnified and scored again', async ({ openRound }) => {
  const phone = await openRound();
  await scanFirstPhoto(phone, WA60_PHOTO);
  await phone.getByRole('checkbox', 'Zoom').click();
  await expect(phone.getByRole('radio', 'Mark 6: 5')).toBeVisible();

  await startDrag(phone, findTip(5), findTip(8));

  await expect(phone.getByTestId('magnifier')).toHaveText('8');
  await phone.saveScreenshot('scan-drag');
  await phone.page.mouse.up();
  await expect(phone.getByRole('radio', 'Mark 6: 8')).toBeVisible();
});

test('with no arrows found, the screen says so and takes marks by hand', async ({
  openRound,
}) => {
  const phone = await openRound();
  await scanFirstPhoto(phone, EMPTY_PHOTO);
  await expect(phone.getText(/^No arrows found/)).toBeVisible();

  await phone.page.mouse.click(...(await locatePixel(phone, findTip(7))));
  await phone.tapButton('Add 1 arrow');

  await expect(phone.getButton('Arrow 1: 7')).toBeVisible();
});

test('a roughly placed outline snaps to the rings, and the arrows are read again', async ({
  openRound,
}) => {
  const phone = await openRound();
  await scanFirstPhoto(phone, WA60_PHOTO);
  await phone.selectChip('Mark 6: 5');
  await phone.tapButton('Delete mark');
  await phone.tapButton('Adjust outline');

  await startDrag(phone, { x: 600, y: 195 }, { x: 610, y: 235 });
  await expect(phone.getByTestId('magnifier')).toBeVisible();
  await phone.saveScreenshot('scan-outline');
  await phone.page.mouse.up();
  await phone.tapButton('Read arrows');

  await phone.getButton('Add 6 arrows').waitFor();
  await expect(phone.getByRole('radio', 'Mark 1: X')).toBeVisible();
  await expect(phone.getByRole('radio', 'Mark 6: 5')).toBeVisible();
});

test('a large photo with an EXIF rotation is read upright', async ({
  openRound,
}) => {
  const buffer = await sharp(WA60_PHOTO)
    .rotate(270)
    .resize(3000)
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const phone = await openRound();
  await scanFirstPhoto(phone, {
    name: 'rotated.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });

  await phone.page.mouse.click(...(await locatePixel(phone, findTip(5))));

  await expect(phone.getByRole('radio', 'Mark 6: 5')).toBeChecked();
});

test('a photo without a target asks for an outline or a new photo', async ({
  openRound,
}) => {
  const buffer = await sharp(WA60_PHOTO)
    .extract({ left: 0, top: 0, width: 180, height: 240 })
    .toBuffer();
  const phone = await openRound();

  await scanFirstPhoto(phone, {
    name: 'butt.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });

  await expect(phone.getText(/^Couldn't find this face/)).toBeVisible();
  await phone.tapButton('New photo');
  await expect(phone.getButton('Take photo')).toBeVisible();
});

test('a corrupt photo gets a message and leaves the end as it was', async ({
  openRound,
}) => {
  const phone = await openRound();
  await pressKeys(phone, '9');

  await takeFirstPhoto(phone, {
    name: 'corrupt.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('not a photo'),
  });

  await expect(phone.getText(/can't be opened as a photo/)).toBeVisible();
  await phone.tapButton('Back');
  await expect(phone.getByTestId('total')).toHaveText('9');
});

test('leaving the review asks first and adds nothing', async ({
  openRound,
}) => {
  const phone = await openRound();
  await scanFirstPhoto(phone, WA60_PHOTO);

  await phone.tapButton('Back');
  await phone.answerDialog('Discard');

  await expect(phone.getByTestId('total')).toHaveText('0');
});

test('offline, the scan button is disabled with a tooltip', async ({
  openRound,
}) => {
  const phone = await openRound();

  await phone.setAirplaneMode(true);

  await expect(phone.getButton('Scan target')).toBeDisabled();
  await phone.getButton('Scan target').click({ force: true });
  await expect(phone.getByRole('tooltip')).toHaveText(
    'Scanning needs a connection.',
  );
  await phone.saveScreenshot('scan-offline');
});

for (const { title, button, message } of [
  {
    title: 'acceptance 12: a denied camera',
    button: 'Take photo',
    message: "Linecutter can't use the camera.",
  },
  {
    title: 'a denied photo library',
    button: 'Choose photo',
    message: "Linecutter can't open your photos.",
  },
]) {
  test(`${title} shows the Settings banner and is not asked for again`, async ({
    openRound,
  }) => {
    const phone = await openRound();
    await phone.tapButton('Scan target');
    await phone.tapButton(button);
    await phone.answerDialog('Deny');
    await expect(phone.getButton('Enable in Settings')).toBeVisible();
    await phone.saveScreenshot('scan-denied');
    await phone.tapButton('Back');

    await phone.tapButton('Scan target');
    await phone.tapButton(button);

    await expect(phone.getText(message)).toBeVisible();
    await expect(phone.page.getByRole('alertdialog')).toBeHidden();
  });
}
