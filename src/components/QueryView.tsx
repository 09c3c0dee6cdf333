import { CircleAlert, WifiOff } from '../icons';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isNetworkError, isPermanentError } from '../api/apiError';
import { useErrorText } from '../hooks/useErrorText';
import { Banner } from './Banner';
import { EmptyState, LoadingState } from './EmptyState';

interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch(): unknown;
}

/** Cached data is hidden once the server refuses it, for example after a block or a removal from a club. */
export function getVisibleData<Data>({
  data,
  error,
}: QueryState<Data>): Data | undefined {
  return isPermanentError(error) ? undefined : data;
}

/** The loading, offline or error state of a query that has nothing to show. */
export function QueryPlaceholder({
  query,
}: {
  query: QueryState<unknown>;
}): ReactElement {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const retryAction = { label: t('common.retry'), onPress: query.refetch };
  if (!query.error) {
    return <LoadingState />;
  }
  return isNetworkError(query.error) ? (
    <EmptyState
      icon={WifiOff}
      title={t('common.offlineTitle')}
      message={t('common.offlineMessage')}
      action={retryAction}
    />
  ) : (
    <EmptyState
      icon={CircleAlert}
      title={t('common.loadFailed')}
      message={getErrorText(query.error)}
      action={retryAction}
    />
  );
}

export function hasStaleData(query: QueryState<unknown>): boolean {
  return query.error !== null && getVisibleData(query) !== undefined;
}

/** Tells the user that the data on screen could not be refreshed. */
export function StaleDataBanner({
  query,
}: {
  query: QueryState<unknown>;
}): ReactElement | null {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  if (!hasStaleData(query)) {
    return null;
  }
  return isNetworkError(query.error) ? (
    <Banner icon={WifiOff} message={t('common.offlineCached')} />
  ) : (
    <Banner
      tone="error"
      message={getErrorText(query.error)}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
}

interface Props<Data> {
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}

/** Renders a query's data, or its loading, offline or error state. */
export function QueryView<Data>({
  query,
  children,
}: Props<Data>): ReactElement {
  const data = getVisibleData(query);
  if (data === undefined) {
    return <QueryPlaceholder query={query} />;
  }
  return (
    <>
      <StaleDataBanner query={query} />
      {children(data)}
    </>
  );
}
