import type { SocialClient } from '../../../dev/server/socialClient';
import { listReactors, setReaction } from '../../../src/contract/feed';
import {
  deleteStory,
  getStoryRail,
  listPersonStories,
} from '../../../src/contract/stories';
import { createPhoto, readVideo, saveRound } from '../../socialFixtures';
import { HOUR_MS } from '../harness';
import { getRelativeMediaPath, setUpSocialServer } from './support';

const { server, signUp, fetchMedia, listMediaPaths } = setUpSocialServer();
let author: SocialClient;
let follower: SocialClient;

beforeEach(async () => {
  [author, follower] = [await signUp(), await signUp()];
  await follower.followAccount(author);
});

async function listRailIds(viewer: SocialClient) {
  const { entries } = await viewer.call(getStoryRail);
  return entries.flatMap(entry => entry.stories.map(story => story.id));
}

async function listStories(viewer: SocialClient) {
  return (
    await viewer.call(listPersonStories, { params: { id: author.userId } })
  ).stories;
}

test.each([
  [24, 23, true],
  [24, 24, true],
  [24, 25, false],
  [48, 25, true],
  [48, 49, false],
] as const)(
  'a %i h story after %i h is in the rail: %s',
  async (durationH, elapsedH, isExpected) => {
    const storyId = await author.addStory(await createPhoto(), durationH);

    server.clock.advanceTime(elapsedH * HOUR_MS);

    expect(await listRailIds(follower)).toEqual(isExpected ? [storyId] : []);
    expect(await listStories(author)).toHaveLength(isExpected ? 1 : 0);
  },
);

test("the rail shows strangers' stories only to a user who follows nobody", async () => {
  const storyId = await (await signUp()).addStory(await createPhoto());

  expect(await listRailIds(await signUp())).toContain(storyId);
  expect(await listRailIds(follower)).not.toContain(storyId);
});

test("an expired story's photo cannot be fetched with a URL that is still valid", async () => {
  await author.addStory(await createPhoto());
  server.clock.advanceTime(24 * HOUR_MS);
  const { url } = (await listStories(follower))[0]!.media!;
  const statusBefore = (await fetchMedia(url)).status;

  server.clock.advanceTime(1);

  expect([statusBefore, (await fetchMedia(url)).status]).toEqual([200, 404]);
});

test('an expired story takes no reaction', async () => {
  const id = await author.addStory(await createPhoto());
  server.clock.advanceTime(25 * HOUR_MS);

  const { status } = await follower.send(setReaction, {
    params: { kind: 'story', id },
    body: { emoji: '👏' },
  });

  expect(status).toBe(404);
});

test('the daily job deletes expired stories and their files, and no others', async () => {
  await author.addStory(await createPhoto(), 24);
  await author.addStory(await saveRound(author), 24);
  await author.addStory(await createPhoto(), 48);
  const unexpiredStory = (await listStories(author))[2]!;
  server.clock.advanceTime(25 * HOUR_MS);

  await server.runCronJob('deleteExpiredStories');
  await server.runQueuedJobs();

  const rows = await server.db
    .selectFrom('stories')
    .select('id')
    .where('userId', '=', author.userId)
    .execute();
  const paths = (await listMediaPaths()).filter(path =>
    path.startsWith(`${author.userId}/`),
  );
  expect(rows).toEqual([{ id: unexpiredStory.id }]);
  expect(paths).toEqual([
    getRelativeMediaPath(author, unexpiredStory.media!.id),
  ]);
});

test('only the author sees who reacted', async () => {
  const target = {
    kind: 'story' as const,
    id: await author.addStory(await createPhoto()),
  };
  await follower.setReaction(target, '🎯');

  const { items } = await author.call(listReactors, {
    params: target,
    query: {},
  });

  expect(items).toMatchObject([
    { person: { id: follower.userId }, emoji: '🎯' },
  ]);
  expect((await follower.send(listReactors, { params: target })).status).toBe(
    403,
  );
  expect(await listStories(follower)).toMatchObject([
    { ownEmoji: '🎯', reactionCount: null },
  ]);
});

test('only the author may delete a story', async () => {
  const id = await author.addStory(await createPhoto());

  expect((await follower.send(deleteStory, { params: { id } })).status).toBe(
    403,
  );
});

test('a story cannot hold a video', async () => {
  await expect(author.addStory(readVideo('60s.mp4'))).rejects.toThrow('404');
});

test('a 21st unexpired story is refused', async () => {
  const round = await saveRound(author);
  await Promise.all(Array.from({ length: 20 }, () => author.addStory(round)));

  await expect(author.addStory(round)).rejects.toThrow(
    'feed.errors.tooManyStories',
  );
});
