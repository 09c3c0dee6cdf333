import type { ViewToken } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useCallback, useState, type ReactElement } from 'react';
import type { ListProps } from '../../../components/List';
import { PagedList } from '../../../components/PagedList';
import { getVisibleData } from '../../../components/QueryView';
import type { Post } from '../../../contract/feed';
import { usePendingReactions } from '../../../hooks/social/useReactions';
import { useAccount } from '../../../hooks/useAccount';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { PostCard } from './PostCard';

const VIEWABILITY_CONFIG = {
  itemVisiblePercentThreshold: 10,
  minimumViewTime: 0,
};

interface Props extends Pick<ListProps<Post>, 'ref' | 'header' | 'emptyState'> {
  query: UseInfiniteQueryResult<Post[]>;
}

/** Pulling down refreshes every query on the screen, including those of `header`. */
export function PostList({ query, ...listProps }: Props): ReactElement {
  const { queryClient } = useAccount();
  const posts = usePendingReactions(getVisibleData(query), query.dataUpdatedAt);
  const refreshProps = usePullToRefresh(() => queryClient.invalidateQueries());
  const [viewableIndexes, setViewableIndexes] = useState<(number | null)[]>([]);
  const handleViewabilityChange = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<Post>[] }) =>
      setViewableIndexes(viewableItems.map(token => token.index)),
    [],
  );
  const isScrolledDown =
    viewableIndexes.length > 0 && !viewableIndexes.includes(0);

  return (
    <PagedList
      query={query}
      items={posts}
      keyExtractor={post => post.id}
      getItemType={post => post.media?.kind ?? 'session'}
      renderItem={({ item, index }) => (
        <PostCard
          post={item}
          isInView={
            item.media?.kind === 'video' && viewableIndexes.includes(index)
          }
        />
      )}
      // A refetch can add posts above, which must not move the one being read.
      maintainVisibleContentPosition={{ disabled: !isScrolledDown }}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={handleViewabilityChange}
      {...refreshProps}
      {...listProps}
    />
  );
}
