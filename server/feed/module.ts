import {
  createComment,
  createPost,
  deleteComment,
  deletePost,
  getPost,
  listComments,
  listFeed,
  listPersonPosts,
  listReactors,
  setReaction,
} from '../../src/contract/feed';
import {
  createStory,
  deleteStory,
  getStoryRail,
  listPersonStories,
} from '../../src/contract/stories';
import { bindRoute } from '../http/bindRoute';
import type { ServerModule } from '../serverModule';
import { loadCommentPage, requireCommentControl } from './comments';
import { insertComment, insertPost, insertStory } from './createContent';
import {
  deleteContent,
  deleteExpiredStoriesJob,
  deleteOwnContent,
} from './deleteContent';
import { loadAuthorPage, loadFeedPage, loadPost } from './postQueries';
import { loadReactorPage, saveReaction } from './reactions';
import { loadAuthorStories, loadStoryRail } from './storyQueries';

const postRoutes = [
  bindRoute(listFeed, ({ query, caller }, context) =>
    loadFeedPage(context, caller.userId, query.scope, query.cursor),
  ),

  bindRoute(listPersonPosts, ({ params, query, caller }, context) =>
    loadAuthorPage(context, caller.userId, params.id, query.cursor),
  ),

  bindRoute(getPost, ({ params, caller }, context) =>
    loadPost(context, caller.userId, params.id),
  ),

  bindRoute(
    createPost,
    async ({ params, body, caller, writeOnce }, { now }) => {
      await writeOnce(transaction =>
        insertPost(transaction, {
          ...body,
          id: params.id,
          userId: caller.userId,
          createdAt: now().toISOString(),
        }),
      );
      return {};
    },
  ),

  bindRoute(deletePost, async ({ params, caller, writeOnce }) => {
    await writeOnce(transaction =>
      deleteOwnContent(transaction, caller.userId, 'post', params.id),
    );
    return {};
  }),
];

const storyRoutes = [
  bindRoute(getStoryRail, async ({ caller }, context) => ({
    entries: await loadStoryRail(context, caller.userId),
  })),

  bindRoute(listPersonStories, ({ params, caller }, context) =>
    loadAuthorStories(context, caller.userId, params.id),
  ),

  bindRoute(
    createStory,
    async ({ params, body, caller, writeOnce }, { now }) => {
      await writeOnce(transaction =>
        insertStory(transaction, {
          ...body,
          id: params.id,
          userId: caller.userId,
          createdAt: now().toISOString(),
        }),
      );
      return {};
    },
  ),

  bindRoute(deleteStory, async ({ params, caller, writeOnce }) => {
    await writeOnce(transaction =>
      deleteOwnContent(transaction, caller.userId, 'story', params.id),
    );
    return {};
  }),
];

const commentRoutes = [
  bindRoute(listComments, ({ params, query, caller }, context) =>
    loadCommentPage(context, caller.userId, params.id, query.cursor),
  ),

  bindRoute(
    createComment,
    async ({ params, body, caller, writeOnce }, { now }) => {
      await writeOnce(transaction =>
        insertComment(transaction, {
          ...body,
          id: params.id,
          userId: caller.userId,
          createdAt: now().toISOString(),
        }),
      );
      return {};
    },
  ),

  bindRoute(deleteComment, async ({ params, caller, writeOnce }) => {
    await writeOnce(async transaction => {
      await requireCommentControl(transaction, caller.userId, params.id);
      await deleteContent(transaction, 'comment', params.id);
    });
    return {};
  }),
];

const reactionRoutes = [
  bindRoute(listReactors, ({ params, query, caller }, context) =>
    loadReactorPage(context, caller.userId, params, query.cursor),
  ),

  bindRoute(
    setReaction,
    async ({ params, body, caller, writeOnce }, { now }) => {
      await writeOnce(transaction =>
        saveReaction(transaction, caller.userId, params, body.emoji, now()),
      );
      return {};
    },
  ),
];

export const feedModule: ServerModule = {
  routes: [...postRoutes, ...storyRoutes, ...commentRoutes, ...reactionRoutes],
  jobs: [deleteExpiredStoriesJob],
};
