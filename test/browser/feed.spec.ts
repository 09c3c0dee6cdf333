import { getPost, listFeed } from '../../src/contract/feed';
import { getVideoPath, saveRound } from '../socialFixtures';
import type { Phone } from './support/phone';
import {
  chooseFile,
  createPhotoFile,
  expect,
  expectLoadedImage,
  selectMenuAction,
  test,
} from './support/social';

function scrollToText(phone: Phone, text: string) {
  return expect(async () => {
    await phone.page.mouse.wheel(0, 10_000);
    await expect(phone.getText(text)).toBeInViewport({ timeout: 1000 });
  }).toPass({ timeout: 30_000 });
}

test('a first photo post asks for the terms, then appears in the feed', async ({
  createAccount,
  openFeed,
}) => {
  const phone = await openFeed(await createAccount({ displayName: 'Maya' }));
  await phone.getButton('New post').first().click();
  await chooseFile(phone, 'Choose a photo', await createPhotoFile());
  await phone.fillField('Caption', 'Perfect morning');
  await phone.saveScreenshot('feed-composer');

  await phone.tapButton('Share post');
  await phone.tapButton('Accept and continue');

  await expect(phone.getByRole('article')).toContainText('Perfect morning');
  await expectLoadedImage(phone.getByRole('img', 'Photo by Maya'), 1200);
});

test('acceptance 8: a 75 s video is rejected with the length message', async ({
  createArcher,
  openFeed,
}) => {
  const phone = await openFeed(await createArcher('Maya'));
  await phone.getButton('New post').first().click();

  await chooseFile(phone, /^Choose a video/, getVideoPath('75s.mp4'));

  await expect(phone.getText('Video must be 60 s or shorter')).toBeVisible();
  await expect(phone.getButton('Share post')).toBeDisabled();
  await phone.saveScreenshot('feed-video-rejected');
});

test('a 60 s video is posted and plays', async ({ createArcher, openFeed }) => {
  const phone = await openFeed(await createArcher('Maya'));
  await phone.getButton('New post').first().click();
  await chooseFile(phone, /^Choose a video/, getVideoPath('60s.mp4'));
  await phone.tapButton('Share post');

  await phone
    .getByRole('article')
    .getByRole('button', { name: 'Play video' })
    .click();

  await expect(phone.getText(/^0:\d\d$/)).toBeVisible();
});

test('a failed upload stays as a draft through a restart, and retries post it once', async ({
  createArcher,
  openFeed,
}) => {
  const archer = await createArcher('Maya');
  const phone = await openFeed(archer);
  await phone.page.route('**/media', route => route.abort(), { times: 1 });
  // The first retry reaches the server, but its response is lost.
  await phone.page.route(
    '**/posts/*',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await phone.getButton('New post').first().click();
  await chooseFile(phone, 'Choose a photo', await createPhotoFile());
  await phone.fillField('Caption', 'Perfect morning');
  await phone.tapButton('Share post');
  await expect(phone.getText('Post saved as a draft')).toBeVisible();
  await phone.saveScreenshot('feed-draft');

  await phone.launchApp();
  await phone.openTab('Feed');
  await phone.tapButton('Try again');
  await phone.tapButton('Try again');

  await expect(phone.getByRole('article')).toContainText('Perfect morning');
  await expect(phone.getButton('Discard draft')).toBeHidden();
  expect((await archer.call(listFeed, { query: {} })).items).toHaveLength(1);
});

test('an upload shows its progress and can be cancelled', async ({
  createArcher,
  openFeed,
}) => {
  const phone = await openFeed(await createArcher('Maya'));
  const devTools = await phone.page.context().newCDPSession(phone.page);
  await devTools.send('Network.enable');
  await devTools.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 8000,
  });
  await phone.getButton('New post').first().click();
  await chooseFile(phone, 'Choose a photo', await createPhotoFile());
  await phone.tapButton('Share post');
  await expect(
    phone.getByRole('progressbar', 'Upload progress'),
  ).toHaveAttribute('aria-valuenow', /^[1-9]\d?$/);
  await phone.saveScreenshot('feed-upload');
  const abortedRequest = phone.page.waitForEvent('requestfailed', request =>
    request.url().endsWith('/media'),
  );

  await phone.tapButton('Discard draft');
  await phone.answerDialog('Discard');

  await abortedRequest;
  await expect(phone.getButton('Discard draft')).toBeHidden();
});

test('a session card that is shared offline is posted on reconnect', async ({
  createArcher,
  openFeed,
}) => {
  const archer = await createArcher('Maya');
  await saveRound(archer);
  const phone = await openFeed(archer);
  await phone.getButton('New post').first().click();
  await phone.tapButton(/^Session card/);
  await phone.tapButton(/^WA 70m/);
  await phone.setAirplaneMode(true);
  await phone.tapButton('Share post');
  await expect(
    phone.getText('It will be shared when you have a connection.'),
  ).toBeVisible();

  await phone.setAirplaneMode(false);

  await expect(phone.getByRole('article')).toContainText('648/ 720');
});

test('a reaction raises the count, which opens the list of reactors', async ({
  createArcher,
  openFeed,
}) => {
  const author = await createArcher('Kenji');
  await author.setReaction(
    { kind: 'post', id: await author.addPost(await saveRound(author)) },
    '💪',
  );
  const phone = await openFeed(await createArcher('Maya'));

  await phone.tapButton('React');
  await phone.getByRole('checkbox', '🔥').click();
  await phone.tapButton('2 reactions');

  await expect(phone.getButton(/Athlete$/)).toHaveText([/Maya/, /Kenji/]);
});

test('a comment can be added and deleted', async ({
  createArcher,
  openFeed,
}) => {
  const author = await createArcher('Kenji');
  const id = await author.addPost(await saveRound(author));
  const countComments = async () =>
    (await author.call(getPost, { params: { id } })).commentCount;
  const phone = await openFeed(await createArcher('Maya'));
  await phone.tapButton('Comment');

  await phone.fillField('Add a comment', 'Great shooting');
  await phone.tapButton('Send');
  await expect.poll(countComments).toBe(1);
  await selectMenuAction(phone, 'Delete comment');
  await phone.answerDialog('Delete');

  await expect(phone.getText('No comments yet')).toBeVisible();
  await expect.poll(countComments).toBe(0);
});

test('after a restart offline the feed can be read, and a reaction and comment are sent on reconnect', async ({
  createArcher,
  openFeed,
}) => {
  const author = await createArcher('Kenji');
  const id = await author.addPost(await saveRound(author), 'Steady day');
  const phone = await openFeed(await createArcher('Maya'));
  await expect(phone.getText('Steady day')).toBeVisible();
  await expect(phone.getButton('Find archers')).toBeVisible();
  await phone.setAirplaneMode(true);
  await phone.launchApp();
  await phone.openTab('Feed');

  await phone.tapButton('React');
  await phone.saveScreenshot('feed-offline');
  await phone.getByRole('checkbox', '👏').click();
  await phone.tapButton('Comment');
  await phone.fillField('Add a comment', 'Great shooting');
  await phone.tapButton('Send');
  await expect(phone.getText('Waiting to send')).toBeVisible();
  await phone.setAirplaneMode(false);

  await expect
    .poll(() => author.call(getPost, { params: { id } }))
    .toMatchObject({ reactionCount: 1, commentCount: 1 });
});

test('scrolling to the end loads older posts', async ({
  createArcher,
  openFeed,
}) => {
  const author = await createArcher('Kenji');
  const round = await saveRound(author);
  for (let number = 1; number <= 16; number++) {
    await author.addPost(round, `Post ${number}`);
  }
  const phone = await openFeed(author);
  await phone.getText('Post 16').hover();

  await scrollToText(phone, 'Post 1');

  await expect(phone.getText('Post 2')).toBeVisible();
});

test('an own post can be deleted', async ({ createArcher, openFeed }) => {
  const archer = await createArcher('Maya');
  await archer.addPost(await saveRound(archer));
  const phone = await openFeed(archer);

  await selectMenuAction(phone, 'Delete post');
  await phone.answerDialog('Delete');

  await expect(phone.getText('No posts yet')).toBeVisible();
});

test('new posts do not move the post that is being read', async ({
  createArcher,
  openFeed,
}) => {
  const author = await createArcher('Kenji');
  const round = await saveRound(author);
  const oldestId = await author.addPost(round, 'Oldest');
  await Promise.all([1, 2, 3, 4].map(() => author.addPost(round, 'Newer')));
  const phone = await openFeed(author);
  await phone.getText('Newer').first().hover();
  await scrollToText(phone, 'Oldest');
  await Promise.all([1, 2, 3].map(() => author.addPost(round, 'Newest')));
  await author.addComment(oldestId, 'Good round');

  // A reaction refetches the feed.
  await phone
    .getByRole('article')
    .filter({ hasText: 'Oldest' })
    .getByRole('button', { name: 'React' })
    .click();
  await phone.getByRole('checkbox', '🔥').click();

  await expect(phone.getText(/Good round/)).toBeInViewport();
});
