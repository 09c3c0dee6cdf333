import { sql, type RawBuilder } from 'kysely';
import type { Page } from '../../src/contract/common';
import type {
  ReactionEmoji,
  ReactionTarget,
  Reactor,
} from '../../src/contract/feed';
import type { ServerContext } from '../context';
import { executeWithIndexScans } from '../database/indexScans';
import type { Database } from '../database/tables';
import { createForbiddenError } from '../http/apiError';
import { createPage } from '../http/pagination';
import { attachPeople } from '../profiles/people';
import { canSeePerson } from '../profiles/visibility';
import { decodeSerialCursor } from './serialCursor';
import { requireVisiblePost, requireVisibleStory } from './visibleContent';

const PAGE_SIZE = 50;
const TARGET_COLUMNS = { post: 'postId', story: 'storyId' } as const;

export function selectOwnEmoji(
  viewerId: string,
  targetIdColumn: string,
): RawBuilder<ReactionEmoji | null> {
  return sql`(select emoji from reactions where user_id = ${viewerId} and target_id = ${sql.ref(targetIdColumn)})`;
}

function requireVisibleTarget(
  db: Database,
  viewerId: string,
  { kind, id }: ReactionTarget,
  now: Date,
): Promise<{ userId: string }> {
  return kind === 'post'
    ? requireVisiblePost(db, viewerId, id)
    : requireVisibleStory(db, viewerId, id, now);
}

/** A user has one reaction to a target; a null `emoji` removes it. */
export async function saveReaction(
  db: Database,
  userId: string,
  target: ReactionTarget,
  emoji: ReactionEmoji | null,
  now: Date,
): Promise<void> {
  if (emoji === null) {
    await db
      .deleteFrom('reactions')
      .where('userId', '=', userId)
      .where('targetId', '=', target.id)
      .execute();
    return;
  }
  await requireVisibleTarget(db, userId, target, now);
  await db
    .insertInto('reactions')
    .values({
      [TARGET_COLUMNS[target.kind]]: target.id,
      userId,
      emoji,
      createdAt: now.toISOString(),
    })
    .onConflict(conflict =>
      conflict.columns(['userId', 'targetId']).doUpdateSet({ emoji }),
    )
    .execute();
}

export async function loadReactorPage(
  context: ServerContext,
  viewerId: string,
  target: ReactionTarget,
  cursor: string | undefined,
): Promise<Page<Reactor>> {
  const { db, now } = context;
  const serialBound = decodeSerialCursor(cursor);
  const { userId: authorId } = await requireVisibleTarget(
    db,
    viewerId,
    target,
    now(),
  );
  if (target.kind === 'story' && authorId !== viewerId) {
    throw createForbiddenError("Only a story's author may list its reactors");
  }
  const query = db
    .selectFrom('reactions')
    .innerJoin('users', 'users.id', 'reactions.userId')
    .select(['userId', 'emoji', 'serialNumber'])
    .where(TARGET_COLUMNS[target.kind], '=', target.id)
    .where('serialNumber', '<', serialBound)
    .where(canSeePerson(viewerId))
    .orderBy('serialNumber', 'desc')
    .limit(PAGE_SIZE + 1);
  const rows = await executeWithIndexScans(db, query);
  const page = createPage(rows, PAGE_SIZE, row => row.serialNumber);
  return { ...page, items: await attachPeople(context, viewerId, page.items) };
}
