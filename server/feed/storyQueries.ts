import { sql } from 'kysely';
import type { Person } from '../../src/contract/people';
import type { RailEntry, Story } from '../../src/contract/stories';
import type { ServerContext } from '../context';
import { countFollowing } from '../profiles/follows';
import {
  attachPeople,
  loadPerson,
  requireVisibleAccount,
} from '../profiles/people';
import { canSeePerson, selectFollowedIds } from '../profiles/visibility';
import { loadAttachments } from './attachments';
import { selectOwnEmoji } from './reactions';
import { selectVisibleStories } from './visibleContent';

/** How many of the latest stories supply the rail's authors, for a viewer who follows nobody. */
const SUGGESTED_STORY_COUNT = 20;

async function listSuggestedAuthorIds(
  { db, now }: ServerContext,
  viewerId: string,
): Promise<string[]> {
  if ((await countFollowing(db, viewerId)) > 0) {
    return [];
  }
  const rows = await selectVisibleStories(db, viewerId, now())
    .select('stories.userId')
    .orderBy('serialNumber', 'desc')
    .limit(SUGGESTED_STORY_COUNT)
    .execute();
  return rows.map(row => row.userId);
}

export async function loadStoryRail(
  context: ServerContext,
  viewerId: string,
): Promise<RailEntry[]> {
  const suggestedIds = await listSuggestedAuthorIds(context, viewerId);
  const rows = await selectVisibleStories(context.db, viewerId, context.now())
    .select(['stories.id', 'stories.userId', 'stories.createdAt', 'expiresAt'])
    .where(
      sql<boolean>`stories.user_id = any(array${selectFollowedIds(viewerId)} || ${suggestedIds}::uuid[])`,
    )
    .orderBy('serialNumber', 'desc')
    .execute();
  const entries = new Map<string, RailEntry>();
  for (const { person, ...story } of await attachPeople(
    context,
    viewerId,
    rows,
  )) {
    const entry = entries.get(person.id) ?? { author: person, stories: [] };
    entry.stories.unshift(story);
    entries.set(person.id, entry);
  }
  return [...entries.values()];
}

export async function loadAuthorStories(
  context: ServerContext,
  viewerId: string,
  authorId: string,
): Promise<{ author: Person; stories: Story[] }> {
  await requireVisibleAccount(context.db, viewerId, authorId);
  const reactionCount = sql<
    number | null
  >`case when stories.user_id = ${viewerId} then (
    select count(*) from reactions join users on users.id = reactions.user_id
    where story_id = stories.id and ${canSeePerson(viewerId)}
  ) end`;
  const rows = await selectVisibleStories(context.db, viewerId, context.now())
    .selectAll('stories')
    .select([
      selectOwnEmoji(viewerId, 'stories.id').as('ownEmoji'),
      reactionCount.as('reactionCount'),
    ])
    .where('stories.userId', '=', authorId)
    .orderBy('serialNumber')
    .execute();
  return {
    author: await loadPerson(context, viewerId, authorId),
    stories: await loadAttachments(context, viewerId, rows),
  };
}
