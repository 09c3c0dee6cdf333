import { z } from 'zod';
import {
  createPageSchema,
  createRequiredTextSchema,
  createTextSchema,
  emptyResponseSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from './common';
import { mediaSchema } from './media';
import { personSchema } from './people';
import { defineRoute } from './route';
import { sessionCardSchema } from './sharedSessions';

export const REACTION_EMOJIS = ['🎯', '👏', '🔥', '💪', '❤️'] as const;
export type ReactionEmoji = (typeof REACTION_EMOJIS)[number];
export const emojiSchema = z.enum(REACTION_EMOJIS);

/** `home` is the caller and the people they follow, or everyone while they follow nobody. */
export const FEED_SCOPES = ['home', 'everyone'] as const;
export type FeedScope = (typeof FEED_SCOPES)[number];

export const attachmentInputSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('media'), mediaId: idSchema }),
  z.object({ kind: z.literal('session'), sessionId: idSchema }),
]);
export type AttachmentInput = z.infer<typeof attachmentInputSchema>;

/** Exactly one of the two is set. */
export const attachmentSchema = z.object({
  media: mediaSchema.nullable(),
  sessionCard: sessionCardSchema.nullable(),
});
export type Attachment = z.infer<typeof attachmentSchema>;

const postSchema = attachmentSchema.extend({
  id: idSchema,
  author: personSchema,
  caption: z.string(),
  createdAt: timestampSchema,
  /** Both counts leave out what is hidden from the caller. */
  reactionCount: z.int(),
  commentCount: z.int(),
  /** The distinct emojis among other people's latest reactions. */
  recentEmojis: z.array(emojiSchema),
  ownEmoji: emojiSchema.nullable(),
  latestComment: z.object({ name: z.string(), text: z.string() }).nullable(),
});
export type Post = z.infer<typeof postSchema>;

const postPageSchema = createPageSchema(postSchema);

export const listFeed = defineRoute({
  method: 'GET',
  path: '/feed',
  summary: "List the posts of the caller's feed, newest first",
  query: pageQuerySchema.extend({ scope: z.enum(FEED_SCOPES).default('home') }),
  response: postPageSchema,
});

export const listPersonPosts = defineRoute({
  method: 'GET',
  path: '/people/:id/posts',
  summary: "List a person's posts, newest first",
  params: idParamsSchema,
  query: pageQuerySchema,
  response: postPageSchema,
});

export const getPost = defineRoute({
  method: 'GET',
  path: '/posts/:id',
  summary: 'Get a post',
  params: idParamsSchema,
  response: postSchema,
});

export const captionInputSchema = z.object({
  caption: createTextSchema(2000).trim(),
});

export const createPost = defineRoute({
  method: 'PUT',
  path: '/posts/:id',
  summary: 'Create a post; a repeat with the same id changes nothing',
  params: idParamsSchema,
  body: captionInputSchema.extend({ attachment: attachmentInputSchema }),
  response: emptyResponseSchema,
});

export const deletePost = defineRoute({
  method: 'DELETE',
  path: '/posts/:id',
  summary: "Delete one of the caller's posts",
  params: idParamsSchema,
  response: emptyResponseSchema,
});

const commentSchema = z.object({
  id: idSchema,
  author: personSchema,
  text: z.string(),
  createdAt: timestampSchema,
});
export type Comment = z.infer<typeof commentSchema>;

export const listComments = defineRoute({
  method: 'GET',
  path: '/posts/:id/comments',
  summary: "List a post's comments, newest first",
  params: idParamsSchema,
  query: pageQuerySchema,
  response: createPageSchema(commentSchema),
});

export const commentInputSchema = z.object({
  text: createRequiredTextSchema(1000),
});

export const createComment = defineRoute({
  method: 'PUT',
  path: '/comments/:id',
  summary: 'Comment on a post; a repeat with the same id changes nothing',
  params: idParamsSchema,
  body: commentInputSchema.extend({ postId: idSchema }),
  response: emptyResponseSchema,
});

export const deleteComment = defineRoute({
  method: 'DELETE',
  path: '/comments/:id',
  summary: "Delete the caller's comment, or a comment on the caller's post",
  params: idParamsSchema,
  response: emptyResponseSchema,
});

const reactionTargetSchema = idParamsSchema.extend({
  kind: z.enum(['post', 'story']),
});
export type ReactionTarget = z.infer<typeof reactionTargetSchema>;

export const setReaction = defineRoute({
  method: 'PUT',
  path: '/reactions/:kind/:id',
  summary: "Set or remove the caller's reaction to a post or story",
  params: reactionTargetSchema,
  body: z.object({ emoji: emojiSchema.nullable() }),
  response: emptyResponseSchema,
});

const reactorSchema = z.object({ person: personSchema, emoji: emojiSchema });
export type Reactor = z.infer<typeof reactorSchema>;

export const listReactors = defineRoute({
  method: 'GET',
  path: '/reactions/:kind/:id',
  summary: "List who reacted to a post, or to one of the caller's stories",
  params: reactionTargetSchema,
  query: pageQuerySchema,
  response: createPageSchema(reactorSchema),
});
