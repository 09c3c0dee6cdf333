import { z } from 'zod';
import {
  emptyResponseSchema,
  idParamsSchema,
  idSchema,
  timestampSchema,
} from './common';
import { attachmentInputSchema, attachmentSchema, emojiSchema } from './feed';
import { personSchema } from './people';
import { defineRoute } from './route';

export const STORY_DURATIONS_H = [24, 48] as const;
export type StoryDurationH = (typeof STORY_DURATIONS_H)[number];

export const MAX_ACTIVE_STORY_COUNT = 20;

const storyTimesSchema = z.object({
  id: idSchema,
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
});
export type StoryTimes = z.infer<typeof storyTimesSchema>;

const storySchema = storyTimesSchema.extend({
  ...attachmentSchema.shape,
  ownEmoji: emojiSchema.nullable(),
  /** Null unless the caller is the author. */
  reactionCount: z.int().nullable(),
});
export type Story = z.infer<typeof storySchema>;

const railEntrySchema = z.object({
  author: personSchema,
  stories: z.array(storyTimesSchema),
});
export type RailEntry = z.infer<typeof railEntrySchema>;

export const getStoryRail = defineRoute({
  method: 'GET',
  path: '/stories',
  summary:
    "List the authors in the caller's home feed who have stories, latest first",
  response: z.object({ entries: z.array(railEntrySchema) }),
});

export const listPersonStories = defineRoute({
  method: 'GET',
  path: '/people/:id/stories',
  summary: "List a person's unexpired stories, oldest first",
  params: idParamsSchema,
  response: z.object({ author: personSchema, stories: z.array(storySchema) }),
});

export const createStory = defineRoute({
  method: 'PUT',
  path: '/stories/:id',
  summary:
    'Create a story of a photo or session; a repeat with the same id changes nothing',
  params: idParamsSchema,
  body: z.object({
    durationH: z.literal(STORY_DURATIONS_H),
    attachment: attachmentInputSchema,
  }),
  response: emptyResponseSchema,
});

export const deleteStory = defineRoute({
  method: 'DELETE',
  path: '/stories/:id',
  summary: "Delete one of the caller's stories",
  params: idParamsSchema,
  response: emptyResponseSchema,
});
