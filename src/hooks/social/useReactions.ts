import { useMemo } from 'react';
import {
  setReaction,
  type ReactionEmoji,
  type ReactionTarget,
} from '../../contract/feed';
import { useAccount } from '../useAccount';
import { usePendingWrites } from '../usePendingWrites';

interface Reactable {
  id: string;
  ownEmoji: ReactionEmoji | null;
  reactionCount: number | null;
}

function applyReaction<Item extends Reactable>(
  item: Item,
  emoji: ReactionEmoji | null | undefined,
): Item {
  if (emoji === undefined || emoji === item.ownEmoji) {
    return item;
  }
  const countChange = Number(emoji !== null) - Number(item.ownEmoji !== null);
  return {
    ...item,
    ownEmoji: emoji,
    reactionCount:
      item.reactionCount === null ? null : item.reactionCount + countChange,
  };
}

/** A query's posts or stories, with the user's unsent reactions applied. */
export function usePendingReactions<Item extends Reactable>(
  items: Item[] | undefined,
  dataUpdatedAt: number,
): Item[] {
  const writes = usePendingWrites(setReaction, dataUpdatedAt);
  return useMemo(() => {
    const emojisById = new Map(
      writes.map(({ params, body }) => [params.id, body.emoji]),
    );
    return (items ?? []).map(item =>
      applyReaction(item, emojisById.get(item.id)),
    );
  }, [items, writes]);
}

/** Returns the function that sets the user's reaction to `target`, offline too. Null removes it. */
export function useSetReaction(
  target: ReactionTarget,
): (emoji: ReactionEmoji | null) => void {
  const { outbox } = useAccount();
  return emoji =>
    outbox.enqueueWrite(
      setReaction,
      { params: target, body: { emoji } },
      'feed.writes.reaction',
    );
}
