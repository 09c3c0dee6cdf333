import { randomUUID } from 'node:crypto';
import type { SocialClient } from '../../../dev/server/socialClient';
import {
  createComment,
  deleteComment,
  listComments,
  listReactors,
} from '../../../src/contract/feed';
import { blockPerson } from '../../../src/contract/people';
import { saveRound } from '../../socialFixtures';
import { fetchPost, readAllPages, setUpSocialServer } from './support';

const { signUp } = setUpSocialServer();
let author: SocialClient;
let friend: SocialClient;
let post: { kind: 'post'; id: string };

beforeEach(async () => {
  [author, friend] = [await signUp(), await signUp({ displayName: 'Kenji' })];
  post = { kind: 'post', id: await author.addPost(await saveRound(author)) };
});

async function listCommentTexts(viewer: SocialClient) {
  const comments = await readAllPages(cursor =>
    viewer.call(listComments, { params: post, query: { cursor } }),
  );
  return comments.map(comment => comment.text);
}

async function listReactions(viewer: SocialClient) {
  const { items } = await viewer.call(listReactors, {
    params: post,
    query: {},
  });
  return items.map(({ person, emoji }) => [person.displayName, emoji]);
}

describe('a reaction', () => {
  test("replaces the same user's earlier one", async () => {
    await friend.setReaction(post, '👏');
    await friend.setReaction(post, '🔥');

    expect(await listReactions(author)).toEqual([['Kenji', '🔥']]);
    expect(await fetchPost(friend, post.id)).toMatchObject({
      reactionCount: 1,
      ownEmoji: '🔥',
    });
  });

  test('can be removed', async () => {
    await friend.setReaction(post, '👏');
    await friend.setReaction(post, null);

    expect(await fetchPost(friend, post.id)).toMatchObject({
      reactionCount: 0,
      ownEmoji: null,
    });
  });
});

describe('a comment', () => {
  test.each([
    ['1 character', 'a', 200],
    ['1,000 characters', '궁'.repeat(1000), 200],
    ['1,000 emojis', '🎯'.repeat(1000), 200],
    ['1,001 characters', 'a'.repeat(1001), 400],
    ['no characters', '', 400],
    ['only spaces', ' \n ', 400],
  ])(
    'of %s is judged by the length rule',
    async (_name, text, expectedStatus) => {
      const { status } = await friend.send(createComment, {
        params: { id: randomUUID() },
        body: { postId: post.id, text },
      });

      expect(status).toBe(expectedStatus);
    },
  );

  test('that is sent twice is stored once', async () => {
    const input = {
      params: { id: randomUUID() },
      body: { postId: post.id, text: 'Good end' },
    };

    await friend.call(createComment, input);
    await friend.call(createComment, input);

    expect(await fetchPost(author, post.id)).toMatchObject({
      commentCount: 1,
      latestComment: { name: 'Kenji', text: 'Good end' },
    });
  });

  test.each([
    ['its author', () => friend],
    ["the post's author", () => author],
  ])('can be deleted by %s', async (_name, getCaller) => {
    const id = await friend.addComment(post.id, 'Good end');

    await getCaller().call(deleteComment, { params: { id } });

    expect(await fetchPost(author, post.id)).toMatchObject({
      commentCount: 0,
      latestComment: null,
    });
  });

  test('cannot be deleted by anyone else', async () => {
    const id = await friend.addComment(post.id, 'Good end');

    expect(
      (await (await signUp()).send(deleteComment, { params: { id } })).status,
    ).toBe(403);
  });
});

test('comments page newest first', async () => {
  const texts = Array.from({ length: 35 }, (_, index) => `Comment ${index}`);
  for (const text of texts) {
    await friend.addComment(post.id, text);
  }

  expect(await listCommentTexts(author)).toEqual(texts.toReversed());
});

test.each(['blocker', 'blocked'])(
  "a block hides responses on a third person's post from the %s",
  async viewerSide => {
    const viewer = await signUp();
    await friend.addComment(post.id, 'Good end');
    await friend.setReaction(post, '👏');
    const [blocker, blocked] =
      viewerSide === 'blocker' ? [viewer, friend] : [friend, viewer];

    await blocker.call(blockPerson, { params: { id: blocked.userId } });

    expect(await listCommentTexts(viewer)).toEqual([]);
    expect(await listReactions(viewer)).toEqual([]);
    expect(await fetchPost(viewer, post.id)).toMatchObject({
      commentCount: 0,
      reactionCount: 0,
      recentEmojis: [],
      latestComment: null,
    });
    expect(await fetchPost(author, post.id)).toMatchObject({
      commentCount: 1,
      reactionCount: 1,
      recentEmojis: ['👏'],
    });
  },
);
