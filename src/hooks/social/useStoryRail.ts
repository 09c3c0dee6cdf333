import { isPast } from 'date-fns/isPast';
import { useStore } from 'zustand';
import type { Person } from '../../contract/people';
import { getStoryRail } from '../../contract/stories';
import { isStorySeen } from '../../stores/seenStoriesStore';
import { useAccount } from '../useAccount';
import { useApiQuery } from '../useApiQuery';

const REFRESH_INTERVAL_MS = 60_000;

export interface RailItem {
  author: Person;
  isOwn: boolean;
  isSeen: boolean;
}

/** The user first, then authors with unseen stories, then the rest. */
export function useStoryRail(): RailItem[] {
  const { userId, seenStoriesStore } = useAccount();
  const { seenStories } = useStore(seenStoriesStore);
  const { data } = useApiQuery(
    getStoryRail,
    {},
    { refetchInterval: REFRESH_INTERVAL_MS },
  );

  return (data?.entries ?? [])
    .flatMap(({ author, stories }) => {
      // A cached response can hold stories that have expired since.
      const activeStories = stories.filter(story => !isPast(story.expiresAt));
      const isSeen = activeStories.every(({ id }) =>
        isStorySeen(seenStories, id),
      );
      return activeStories.length > 0
        ? [{ author, isOwn: author.id === userId, isSeen }]
        : [];
    })
    .sort(
      (first, second) =>
        Number(second.isOwn) - Number(first.isOwn) ||
        Number(first.isSeen) - Number(second.isSeen),
    );
}
