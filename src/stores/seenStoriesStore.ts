import { isPast } from 'date-fns/isPast';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StoryTimes } from '../contract/stories';
import type { LocalDatabase } from '../sync/localDatabase';

const RECORD_ID = 'all';

type SeenStory = Pick<StoryTimes, 'id' | 'expiresAt'>;

export interface SeenStoriesState {
  seenStories: SeenStory[];
  markSeen(story: SeenStory): void;
}

export function isStorySeen(
  seenStories: SeenStory[],
  storyId: string,
): boolean {
  return seenStories.some(({ id }) => id === storyId);
}

/** Which stories the user has opened is known to this device only. */
export async function openSeenStoriesStore(
  database: LocalDatabase,
): Promise<StoreApi<SeenStoriesState>> {
  const records = database.getCollection<SeenStory[]>('seenStories');
  const storedStories = (await records.read(RECORD_ID)) ?? [];
  return createStore<SeenStoriesState>((setState, getState) => ({
    seenStories: storedStories,
    markSeen({ id, expiresAt }) {
      const otherStories = getState().seenStories.filter(
        story => story.id !== id && !isPast(story.expiresAt),
      );
      const seenStories = [...otherStories, { id, expiresAt }];
      records.set(RECORD_ID, seenStories);
      setState({ seenStories });
    },
  }));
}
