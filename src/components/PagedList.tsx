import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { LoadingState } from './EmptyState';
import { List, type ListProps } from './List';
import {
  getVisibleData,
  hasStaleData,
  QueryPlaceholder,
  StaleDataBanner,
} from './QueryView';

interface Props<Item> extends Omit<ListProps<Item>, 'data'> {
  query: UseInfiniteQueryResult<Item[]>;
  /** Replaces the query's items, for example to include pending writes. */
  items?: Item[];
}

/** A List over usePagedQuery, with paging, pull to refresh, and loading, offline and error states. */
export function PagedList<Item>({
  query,
  items,
  header,
  emptyState,
  ...listProps
}: Props<Item>): ReactElement {
  const refreshProps = usePullToRefresh(query.refetch);
  const data = getVisibleData(query);

  function fetchNextPage(): void {
    if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage();
    }
  }

  return (
    <List
      data={items ?? data ?? []}
      header={
        (header || hasStaleData(query)) && (
          <>
            <StaleDataBanner query={query} />
            {header}
          </>
        )
      }
      emptyState={data ? emptyState : <QueryPlaceholder query={query} />}
      ListFooterComponent={
        query.isFetchingNextPage ? <LoadingState /> : undefined
      }
      onEndReached={fetchNextPage}
      {...refreshProps}
      {...listProps}
    />
  );
}
