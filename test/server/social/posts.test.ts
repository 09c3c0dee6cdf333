import { randomUUID } from 'node:crypto';
import type { SocialClient } from '../../../dev/server/socialClient';
import {
  createComment,
  createPost,
  deletePost,
  listFeed,
  listPersonPosts,
  type AttachmentInput,
} from '../../../src/contract/feed';
import { createStory } from '../../../src/contract/stories';
import { createPhoto, saveRound } from '../../socialFixtures';
import { buildFinishedSession } from '../../sessionFactory';
import {
  fetchPost,
  getRelativeMediaPath,
  listFeedIds,
  readAllPages,
  setUpSocialServer,
} from './support';

const { server, signUp, listMediaPaths } = setUpSocialServer();
let author: SocialClient;
let viewer: SocialClient;
let round: { sessionId: string };

beforeEach(async () => {
  [author, viewer] = [await signUp(), await signUp()];
  round = await saveRound(author);
});

function buildPostInput(attachment: AttachmentInput) {
  return { params: { id: randomUUID() }, body: { caption: '', attachment } };
}

async function uploadAttachment(account: SocialClient) {
  const { id } = await account.uploadFile(await createPhoto());
  return { kind: 'media' as const, mediaId: id };
}

describe('the home feed', () => {
  test("shows everyone's posts to a user who follows nobody", async () => {
    const postId = await author.addPost(round);

    expect(await listFeedIds(viewer)).toContain(postId);
  });

  test('holds only own and followed posts once the user follows someone', async () => {
    await viewer.followAccount(author);
    const followedId = await author.addPost(round);
    const ownId = await viewer.addPost(await createPhoto());
    await (await signUp()).addPost(await createPhoto());

    expect(await listFeedIds(viewer)).toEqual([ownId, followedId]);
  });

  test('pages without gaps or repeats while new posts arrive', async () => {
    await viewer.followAccount(author);
    const ownRound = await saveRound(viewer);
    const expectedIds = [];
    for (let index = 0; index < 40; index++) {
      expectedIds.unshift(
        await (index % 5 === 0
          ? viewer.addPost(ownRound)
          : author.addPost(round)),
      );
    }

    const posts = await readAllPages(async cursor => {
      const page = await viewer.call(listFeed, { query: { cursor } });
      await author.addPost(round);
      return page;
    });

    expect(posts.map(post => post.id)).toEqual(expectedIds);
  });
});

describe('a session card', () => {
  test("shows the session's totals", async () => {
    const { sessionCard } = await fetchPost(
      viewer,
      await author.addPost(round),
    );

    expect(sessionCard).toMatchObject({
      roundCode: 'wa720_70',
      total: 648,
      maxTotal: 720,
      nineCount: 72,
      average: 9,
    });
  });

  test('follows a correction of the session', async () => {
    const postId = await author.addPost(round);

    await author.saveSession(
      buildFinishedSession('wa720_70', '8', { id: round.sessionId }),
    );

    expect((await fetchPost(viewer, postId)).sessionCard?.total).toBe(576);
  });

  test('is deleted with its session', async () => {
    const postId = await author.addPost(round);

    await author.deleteSession(round.sessionId);

    expect(await listFeedIds(viewer)).not.toContain(postId);
  });

  test("cannot show another user's session", async () => {
    const { status } = await viewer.send(
      createPost,
      buildPostInput({ kind: 'session', ...round }),
    );

    expect(status).toBe(404);
  });
});

test('retries with one id post once, also concurrently and with a new upload', async () => {
  const input = buildPostInput(await uploadAttachment(author));

  await Promise.all([
    author.call(createPost, input),
    author.call(createPost, input),
  ]);
  await author.call(createPost, {
    ...buildPostInput(await uploadAttachment(author)),
    params: input.params,
  });

  const { items } = await author.call(listPersonPosts, {
    params: { id: author.userId },
    query: {},
  });
  expect(items.map(post => post.id)).toEqual([input.params.id]);
});

test("a post cannot use another user's upload", async () => {
  const { status } = await viewer.send(
    createPost,
    buildPostInput(await uploadAttachment(author)),
  );

  expect(status).toBe(404);
});

test.each([createPost, createStory, createComment])(
  '$path requires the accepted terms',
  async route => {
    const newcomer = await server.signUp();
    const body = {
      caption: '',
      durationH: 24,
      attachment: { kind: 'session', ...round },
      text: 'Nice',
      postId: await author.addPost(round),
    };

    const { error } = await newcomer.send(route, {
      params: { id: randomUUID() },
      body,
    });

    expect(error?.key).toBe('feed.errors.termsRequired');
  },
);

test('deleting a post deletes its file', async () => {
  const { id, media } = await fetchPost(
    author,
    await author.addPost(await createPhoto()),
  );

  await author.call(deletePost, { params: { id } });
  await server.runQueuedJobs();

  expect(await listFeedIds(viewer)).not.toContain(id);
  expect(await listMediaPaths()).not.toContain(
    getRelativeMediaPath(author, media!.id),
  );
});

test('only the author may delete a post', async () => {
  const id = await author.addPost(round);

  expect((await viewer.send(deletePost, { params: { id } })).status).toBe(403);
});
