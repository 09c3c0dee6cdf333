import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';
import type { Post } from '../../contract/feed';
import { useAccount } from '../useAccount';

/** A ref for the feed's list, which scrolls to the top when its tab is tapped again or a draft appears there. */
export function useFeedScroll(): RefObject<FlashListRef<Post> | null> {
  const { drafts } = useAccount();
  const list = useRef<FlashListRef<Post>>(null);
  useScrollToTop(list);
  useEffect(
    () =>
      drafts.store.subscribe((state, previous) => {
        if (state.drafts.length > previous.drafts.length) {
          list.current?.scrollToTop();
        }
      }),
    [drafts],
  );
  return list;
}
