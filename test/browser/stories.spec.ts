import { createPhoto, saveRound } from '../socialFixtures';
import {
  chooseFile,
  createPhotoFile,
  expect,
  selectMenuAction,
  test,
} from './support/social';

const HOUR_MS = 3_600_000;

test('acceptance 7: a 24 h story is gone from the rail after 25 h', async ({
  createArcher,
  openFeed,
  serverClock,
}) => {
  await (await createArcher('Kenji')).addStory(await createPhoto(), 48);
  const phone = await openFeed(await createArcher('Maya'));
  await phone.tapButton('Add story');
  await chooseFile(phone, 'Choose a photo', await createPhotoFile());
  await phone.selectChip('24 hours');
  await phone.tapButton('Share story');
  await expect(phone.getButton('Your story')).toBeVisible();

  serverClock.offsetMs = 25 * HOUR_MS;
  await phone.openTab('Train');
  await phone.openTab('Feed');

  await expect(phone.getButton('New story by Kenji')).toBeVisible();
  await expect(phone.getButton('Your story')).toBeHidden();
});

test('an expired story also leaves the rail offline', async ({
  createArcher,
  openFeed,
}) => {
  await (await createArcher('Kenji')).addStory(await createPhoto(), 24);
  const phone = await openFeed(await createArcher('Maya'));
  await expect(phone.getButton('New story by Kenji')).toBeVisible();
  await phone.setAirplaneMode(true);

  await phone.page.clock.setSystemTime(Date.now() + 25 * HOUR_MS);
  await phone.openTab('Train');
  await phone.openTab('Feed');

  await expect(phone.getButton('Add story')).toBeVisible();
  await expect(phone.getButton('New story by Kenji')).toBeHidden();
});

test('holding pauses a story, and it advances after release', async ({
  createArcher,
  openFeed,
}) => {
  const author = await createArcher('Kenji');
  await author.addStory(await saveRound(author));
  await author.addStory(await createPhoto());
  const phone = await openFeed(await createArcher('Maya'));
  await phone.page.clock.install();
  await phone.tapButton('New story by Kenji');

  await phone.getButton('Next story').hover();
  await phone.page.mouse.down();
  await phone.page.clock.runFor(20_000);
  await expect(phone.getByRole('progressbar', 'Story 1 of 2')).toBeVisible();
  await phone.page.mouse.up();
  await expect(phone.getByRole('progressbar', 'Story 1 of 2')).toBeVisible();

  await expect(phone.getByRole('progressbar', 'Story 2 of 2')).toBeVisible();
});

test('the author sees who reacted to a story', async ({
  createArcher,
  openFeed,
}) => {
  const author = await createArcher('Kenji');
  await author.addStory((await createPhotoFile()).buffer);
  const viewerPhone = await openFeed(await createArcher('Maya'));
  await viewerPhone.tapButton('New story by Kenji');

  await viewerPhone.getByRole('checkbox', '🎯').click();

  const authorPhone = await openFeed(author);
  await authorPhone.tapButton('Your story');
  await authorPhone.tapButton('1 reaction');
  await expect(authorPhone.getButton('Maya Athlete')).toBeVisible();
});

test('an own story can be deleted', async ({ createArcher, openFeed }) => {
  const author = await createArcher('Kenji');
  await author.addStory(await createPhoto());
  const phone = await openFeed(author);
  await phone.tapButton('Your story');

  await selectMenuAction(phone, 'Delete story');
  await phone.answerDialog('Delete');

  await expect(phone.getText('This story has ended')).toBeVisible();
});
